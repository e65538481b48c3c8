import { createGpxWaypoint } from '@forcella/test/builders/gpx';
import { createRouteInput, openLibrary } from '@forcella/test/builders/library';
import { createTrack, ORIGIN } from '@forcella/test/builders/track';
import { createIncomingFile } from '@forcella/test/fakes/fakeFiles';
import { createFakeKeyValueStorage } from '@forcella/test/fakes/fakeKeyValueStorage';
import { shareGpxFiles } from './shareGpxFiles';

async function importOnNewPhone({ sharedFiles }) {
  const { gpxImport, routes, pois } = await openLibrary();
  await gpxImport.importFiles(sharedFiles.map(({ name, text }) => createIncomingFile(name, text)));
  return { ...routes.getState(), ...pois.getState(), getMoments: routes.getMoments };
}

async function openLibraryWithCorruptRoute() {
  const records = createFakeKeyValueStorage();
  const library = await openLibrary(records);
  for (const id of ['intact', 'corrupt'])
    await library.routes.saveRoute(createRouteInput({ id, name: id }));
  records.entries.set('document/routes/contents/corrupt/1', '');
  return library;
}

it('carries routes and POIs to a new phone', async () => {
  const library = await openLibrary();
  const { id, trackHash } = await library.routes.saveRoute(
    createRouteInput({ activity: 'skiTouring' }),
  );
  await shareGpxFiles({ title: 'All', routeIds: [id], waypoints: [createGpxWaypoint()] }, library);
  expect(await importOnNewPhone(library.files)).toMatchObject({
    summaries: [{ name: 'Ridge loop', activity: 'skiTouring', trackHash }],
    pois: [createGpxWaypoint()],
  });
});

it('brings moments back on their own route, with their times', async () => {
  const library = await openLibrary();
  const moments = ['Ibex\non the ridge', ''].map((note, index) => ({
    ...ORIGIN,
    timestampMs: Date.UTC(2024, 6, 1, index),
    note,
  }));
  await library.routes.saveRoute(createRouteInput({ id: 'plain', name: 'Plain' }));
  const storedMoments = moments.map((moment, index) => ({ ...moment, id: String(index) }));
  await library.routes.saveRoute(createRouteInput({ id: 'outing', moments: storedMoments }));
  await shareGpxFiles({ title: 'All', routeIds: ['plain', 'outing'] }, library);

  const { summaries, pois, getMoments } = await importOnNewPhone(library.files);
  expect(await Promise.all(summaries.map(({ id }) => getMoments(id)))).toMatchObject([[], moments]);
  expect(pois).toEqual([]);
});

describe('a track with irregular intervals at a steady speed', () => {
  const START_MS = Date.UTC(2024, 6, 1);
  const ELAPSED_SECS = [0, 5, 9, 14, 18, 23, 27, 32, 36, 41];
  const TRACK = createTrack(ELAPSED_SECS.map((elapsedSec) => [0, 1.2 * elapsedSec])).map(
    (point, index) => ({ ...point, timestampMs: START_MS + 1000 * ELAPSED_SECS[index] }),
  );

  async function exportTrack(type) {
    const library = await openLibrary();
    const { id } = await library.routes.saveRoute(createRouteInput({ type, track: TRACK }));
    await shareGpxFiles({ title: 'Walk', routeIds: [id] }, library);
    return library;
  }

  it('keeps its date and duration if it is a recording', async () => {
    const { files } = await exportTrack('recorded');
    expect((await importOnNewPhone(files)).summaries).toMatchObject([
      { createdAtMs: START_MS, durationSec: 41, hasMeasuredTimes: true },
    ]);
  });

  it('does not become a recording if its times were invented', async () => {
    const { files } = await exportTrack('imported');
    expect((await importOnNewPhone(files)).summaries[0].hasMeasuredTimes).toBeUndefined();
  });

  it('is a duplicate of the recording that it was exported from', async () => {
    const { files, gpxImport, routes } = await exportTrack('recorded');
    gpxImport.subscribe(({ running }) => running?.prompt?.submitChoice('skip'));
    await gpxImport.importFiles([createIncomingFile('Walk.gpx', files.sharedFiles[0].text)]);
    expect(routes.getState().summaries).toHaveLength(1);
  });
});

it('exports the other routes when one is corrupt, and counts it', async () => {
  const library = await openLibraryWithCorruptRoute();
  const result = await shareGpxFiles({ title: 'All', routeIds: ['corrupt', 'intact'] }, library);
  expect(result).toEqual({ unreadableCount: 1 });
  expect((await importOnNewPhone(library.files)).summaries).toMatchObject([{ name: 'intact' }]);
});

it('shares no empty file for a corrupt route', async () => {
  const library = await openLibraryWithCorruptRoute();
  await expect(shareGpxFiles({ title: 'One', routeIds: ['corrupt'] }, library)).rejects.toThrow(
    'corrupt',
  );
  expect(library.files.sharedFiles).toEqual([]);
});

it('exports a route without its corrupt moment, and counts that', async () => {
  const records = createFakeKeyValueStorage();
  const library = await openLibrary(records);
  const moments = ['Ibex', 'Marmot'].map((id) => ({ ...ORIGIN, id, timestampMs: 1, note: id }));
  await library.routes.saveRoute(createRouteInput({ id: 'outing', moments }));
  records.entries.set('document/routes/moments/outing/Ibex', '{');
  const result = await shareGpxFiles({ title: 'One', routeIds: ['outing'] }, library);
  expect(result).toEqual({ unreadableCount: 1 });
  expect(library.files.sharedFiles[0].text).toContain('Marmot');
});

describe.each(['routes/summaries/lost', 'pois/lost'])('with %s unreadable at launch', (name) => {
  const REQUEST = { title: 'All', collections: ['routes', 'pois'] };

  async function openWithUnreadableItem() {
    const records = createFakeKeyValueStorage();
    const { routes, pois } = await openLibrary(records);
    await routes.saveRoute(createRouteInput({ id: 'lost' }));
    await pois.savePoi({ ...createGpxWaypoint(), id: 'lost' });
    const key = `document/${name}`;
    const text = records.entries.get(key);
    records.entries.set(key, '{');
    return { ...(await openLibrary(records)), endFailure: () => records.entries.set(key, text) };
  }

  it('counts it in an export of everything', async () => {
    const library = await openWithUnreadableItem();
    expect(await shareGpxFiles(REQUEST, library)).toEqual({ unreadableCount: 1 });
  });

  it('exports it once it is readable again', async () => {
    const library = await openWithUnreadableItem();
    library.endFailure();
    await shareGpxFiles(REQUEST, library);
    expect(await importOnNewPhone(library.files)).toMatchObject({ summaries: [{}], pois: [{}] });
  });
});
