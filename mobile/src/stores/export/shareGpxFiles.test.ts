import { createGpxWaypoint } from '@forcella/test/builders/gpx';
import { createRouteInput, openLibrary } from '@forcella/test/builders/library';
import { ORIGIN } from '@forcella/test/builders/track';
import { createIncomingFile } from '@forcella/test/fakes/fakeFiles';
import { createFakeKeyValueStorage } from '@forcella/test/fakes/fakeKeyValueStorage';
import { shareGpxFiles } from './shareGpxFiles';

async function importOnNewPhone({ sharedFiles }) {
  const { gpxImport, routes, pois } = await openLibrary();
  await gpxImport.importFiles(sharedFiles.map(({ name, text }) => createIncomingFile(name, text)));
  return { ...routes.getState(), ...pois.getState() };
}

async function openLibraryWithDamagedRoute() {
  const records = createFakeKeyValueStorage();
  const library = await openLibrary(records);
  for (const id of ['intact', 'damaged'])
    await library.routes.saveRoute(createRouteInput({ id, name: id }));
  records.entries.set('document/routes/contents/damaged/1', '');
  return library;
}

it('carries routes and POIs to a new phone', async () => {
  const { routes, files } = await openLibrary();
  const { id, trackHash } = await routes.saveRoute(createRouteInput({ activity: 'skiTouring' }));
  await shareGpxFiles(
    { title: 'All', routeIds: [id], waypoints: [createGpxWaypoint()] },
    routes,
    files,
  );
  expect(await importOnNewPhone(files)).toMatchObject({
    summaries: [{ name: 'Ridge loop', activity: 'skiTouring', trackHash }],
    pois: [createGpxWaypoint()],
  });
});

it('exports moments as waypoints, named after the note or the route', async () => {
  const { routes, files } = await openLibrary();
  const moments = ['Ibex\non the ridge', ''].map((note) => ({
    ...ORIGIN,
    id: note,
    timestampMs: 1,
    note,
  }));
  const { id } = await routes.saveRoute(createRouteInput({ moments }));
  await shareGpxFiles({ title: 'Tour', routeIds: [id] }, routes, files);
  expect((await importOnNewPhone(files)).pois).toMatchObject([
    { name: 'Ibex', note: 'Ibex\non the ridge' },
    { name: 'Ridge loop 2' },
  ]);
});

it('exports the other routes when one is damaged, and counts it', async () => {
  const { routes, files } = await openLibraryWithDamagedRoute();
  const result = await shareGpxFiles(
    { title: 'All', routeIds: ['damaged', 'intact'] },
    routes,
    files,
  );
  expect(result).toEqual({ damagedCount: 1 });
  expect((await importOnNewPhone(files)).summaries).toMatchObject([{ name: 'intact' }]);
});

it('shares no empty file for a damaged route', async () => {
  const { routes, files } = await openLibraryWithDamagedRoute();
  await expect(
    shareGpxFiles({ title: 'One', routeIds: ['damaged'] }, routes, files),
  ).rejects.toThrow('damaged');
  expect(files.sharedFiles).toEqual([]);
});
