import { createGpxRoute, createGpxText, createGpxWaypoint } from '@forcella/test/builders/gpx';
import { openLibrary } from '@forcella/test/builders/library';
import { createIncomingFile } from '@forcella/test/fakes/fakeFiles';
import { createFakeKeyValueStorage } from '@forcella/test/fakes/fakeKeyValueStorage';

const ROUTE = createGpxRoute();
const WAYPOINTS = ['Spring', 'Hut'].map((name) => createGpxWaypoint({ name }));

const createFile = (content) => createIncomingFile('tour.gpx', createGpxText(content));
const FILE = createFile({ routes: [ROUTE], waypoints: WAYPOINTS });

function createRecording(dayOfMonth) {
  const startMs = Date.UTC(2024, 6, dayOfMonth);
  const addTime = (point, index) => ({ ...point, timestampMs: startMs + index * 90_000 });
  return { ...ROUTE, track: ROUTE.track.map(addTime) };
}

function getNames({ routes, pois }) {
  return [...routes.getState().summaries, ...pois.getState().pois].map(({ name }) => name);
}

function handlePrompts({ gpxImport }, onPrompt) {
  gpxImport.subscribe(({ running }) => running?.prompt && onPrompt(running.prompt));
}

it("adds a route and the POIs in the file's order", async () => {
  const library = await openLibrary();
  await library.gpxImport.importFiles([FILE]);
  expect(getNames(library)).toEqual(['Ridge loop', 'Spring', 'Hut']);
});

it('takes the activity from the default profile when the file names none', async () => {
  const { gpxImport, routes, settings } = await openLibrary();
  await settings.updateState({ defaultProfile: 'road' });
  await gpxImport.importFiles([createFile({ routes: [{ ...ROUTE, activity: undefined }] })]);
  expect(routes.getState().summaries).toMatchObject([
    { type: 'imported', activity: 'roadCycling' },
  ]);
});

it('imports a file that another app hands over', async () => {
  const { gpxImport, files } = await openLibrary();
  gpxImport.watchOpenedFiles();
  files.openFile(FILE);
  expect(await new Promise(gpxImport.subscribeToImportedItems)).toMatchObject({ poiCount: 2 });
});

it('keeps its result for a screen that mounts after the import', async () => {
  const { gpxImport } = await openLibrary();
  await gpxImport.importFiles([FILE]);
  expect(gpxImport.getState().importedItems).toMatchObject({ poiCount: 2 });
});

it('reports what it has left out of all files together', async () => {
  const { gpxImport } = await openLibrary();
  const tracks = [ROUTE.track, ROUTE.track.slice(1)].map((track) => [...track, { lat: 0, lon: 0 }]);
  await gpxImport.importFiles(tracks.map((track) => createFile({ routes: [{ ...ROUTE, track }] })));
  expect(gpxImport.getState().skipped).toEqual({
    pointCount: 2,
    elevationCount: 0,
    timeCount: 0,
    noisyProfileCount: 0,
  });
});

it('gives a recording its own date and duration', async () => {
  const { gpxImport, routes } = await openLibrary();
  await gpxImport.importFiles([createFile({ routes: [createRecording(1)] })]);
  expect(routes.getState().summaries).toMatchObject([
    { createdAtMs: Date.UTC(2024, 6, 1), durationSec: 900, hasMeasuredTimes: true },
  ]);
});

describe('failures', () => {
  it('imports the other files when one is not GPX', async () => {
    const library = await openLibrary();
    await library.gpxImport.importFiles([createIncomingFile('list.gpx', 'Milk'), FILE]);
    expect(library.gpxImport.getState().failedFiles).toMatchObject([
      { fileName: 'list.gpx', cause: 'notGpx' },
    ]);
    expect(getNames(library)).toHaveLength(3);
  });

  it.each([
    ['tooLarge', 21 * 1024 * 1024],
    ['unreadable', 100],
  ])('reports %s for a file of %i bytes that cannot be read', async (cause, sizeBytes) => {
    const { gpxImport } = await openLibrary();
    await gpxImport.importFiles([
      { ...FILE, sizeBytes, readBytes: () => Promise.reject(new Error()) },
    ]);
    expect(gpxImport.getState()).toMatchObject({ running: null, failedFiles: [{ cause }] });
  });

  it('releases the temporary copy of a refused file', async () => {
    const file = { ...createIncomingFile('list.gpx', 'Milk'), releaseFile: jest.fn() };
    await (await openLibrary()).gpxImport.importFiles([file]);
    expect(file.releaseFile).toHaveBeenCalledTimes(1);
  });

  it.each([0, 1])('adds nothing when the disk is full after %i writes', async (count) => {
    const records = createFakeKeyValueStorage();
    const library = await openLibrary(records);
    records.fillDiskAfterWrites(count);
    await library.gpxImport.importFiles([FILE]);
    expect(library.gpxImport.getState().failedFiles).toMatchObject([{ cause: 'notSaved' }]);
    expect([...getNames(library), ...records.entries]).toEqual([]);
  });

  it('adds and reports nothing when it is cancelled between two writes', async () => {
    const records = createFakeKeyValueStorage();
    const library = await openLibrary(records);
    const { setMany } = records;
    records.setMany = (valueByKey) => setMany(valueByKey).then(library.gpxImport.cancelImport);
    await library.gpxImport.importFiles([FILE, FILE]);
    expect(library.gpxImport.getState()).toEqual({
      running: null,
      failedFiles: [],
      importedItems: null,
      skipped: null,
    });
    expect([...getNames(library), ...records.entries]).toEqual([]);
  });
});

describe('duplicates', () => {
  const EXTENDED_FILE = createFile({
    routes: [
      { ...ROUTE, name: 'Copy' },
      { name: 'Way back', track: [...ROUTE.track].reverse() },
    ],
    waypoints: [WAYPOINTS[0]],
  });

  async function importTwice(onPrompt) {
    const library = await openLibrary();
    handlePrompts(library, (prompt) => onPrompt(prompt, library.gpxImport));
    await library.gpxImport.importFiles([FILE, EXTENDED_FILE]);
    return getNames(library).sort();
  }

  it('asks with the name under which the same line is stored', async () => {
    const onPrompt = jest.fn(({ submitChoice }) => submitChoice('skip'));
    await importTwice(onPrompt);
    expect(onPrompt.mock.calls[0][0].duplicates).toEqual({
      routeNames: ['Ridge loop'],
      poiCount: 1,
    });
  });

  it.each([
    ['imported', 'the same', 1, 1],
    ['imported', 'another', 2, 2],
    ['recorded', 'the same', 1, 1],
    ['recorded', 'another', 2, 2],
  ])('compares the date of an %s track with %s one', async (type, _, dayOfMonth, expectedCount) => {
    const library = await openLibrary();
    handlePrompts(library, ({ submitChoice }) => submitChoice('skip'));
    const importRecording = (day) =>
      library.gpxImport.importFiles([createFile({ routes: [createRecording(day)] })]);
    if (type === 'imported') await importRecording(1);
    else await library.routes.saveRoute({ ...createRecording(1), type });
    await importRecording(dayOfMonth);
    expect(getNames(library)).toHaveLength(expectedCount);
  });

  it('adds only the new items after skip', async () => {
    expect(await importTwice(({ submitChoice }) => submitChoice('skip'))).toEqual([
      'Hut',
      'Ridge loop',
      'Spring',
      'Way back',
    ]);
  });

  it('adds every item after importAgain', async () => {
    expect(await importTwice(({ submitChoice }) => submitChoice('importAgain'))).toHaveLength(6);
  });

  it('adds nothing from the file after cancel', async () => {
    expect(await importTwice((_, gpxImport) => gpxImport.cancelImport())).toHaveLength(3);
  });
});
