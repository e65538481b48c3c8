import { createGpxWaypoint } from '@forcella/test/builders/gpx';
import { createRouteInput, openLibrary } from '@forcella/test/builders/library';
import { ORIGIN } from '@forcella/test/builders/track';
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

it('brings moments back on their own route, with their times', async () => {
  const { routes, files } = await openLibrary();
  const moments = ['Ibex\non the ridge', ''].map((note, index) => ({
    ...ORIGIN,
    timestampMs: Date.UTC(2024, 6, 1, index),
    note,
  }));
  await routes.saveRoute(createRouteInput({ id: 'plain', name: 'Plain' }));
  const storedMoments = moments.map((moment, index) => ({ ...moment, id: String(index) }));
  await routes.saveRoute(createRouteInput({ id: 'outing', moments: storedMoments }));
  await shareGpxFiles({ title: 'All', routeIds: ['plain', 'outing'] }, routes, files);

  const { summaries, pois, getMoments } = await importOnNewPhone(files);
  expect(await Promise.all(summaries.map(({ id }) => getMoments(id)))).toMatchObject([[], moments]);
  expect(pois).toEqual([]);
});

it('exports the other routes when one is corrupt, and counts it', async () => {
  const { routes, files } = await openLibraryWithCorruptRoute();
  const result = await shareGpxFiles(
    { title: 'All', routeIds: ['corrupt', 'intact'] },
    routes,
    files,
  );
  expect(result).toEqual({ corruptCount: 1 });
  expect((await importOnNewPhone(files)).summaries).toMatchObject([{ name: 'intact' }]);
});

it('shares no empty file for a corrupt route', async () => {
  const { routes, files } = await openLibraryWithCorruptRoute();
  await expect(
    shareGpxFiles({ title: 'One', routeIds: ['corrupt'] }, routes, files),
  ).rejects.toThrow('corrupt');
  expect(files.sharedFiles).toEqual([]);
});
