import { createGpxWaypoint } from '@forcella/test/builders/gpx';
import { openLibrary } from '@forcella/test/builders/library';
import { createFakeKeyValueStorage } from '@forcella/test/fakes/fakeKeyValueStorage';

async function openLibraryWithPoi() {
  const records = createFakeKeyValueStorage();
  const library = await openLibrary(records);
  const poi = await library.pois.savePoi(createGpxWaypoint());
  const getRelaunchedState = async () =>
    (await openLibrary(records.reopenStorage())).pois.getState();
  return { ...library, records, poi, getRelaunchedState };
}

it('replaces an edited POI and keeps its creation time', async () => {
  const { pois, poi, clock, getRelaunchedState } = await openLibraryWithPoi();
  clock.advanceTime(1000);
  await pois.savePoi({ ...poi, name: 'Well' });
  expect((await getRelaunchedState()).pois).toEqual([{ ...poi, name: 'Well' }]);
});

it('deletes a POI from storage', async () => {
  const { pois, poi, getRelaunchedState } = await openLibraryWithPoi();
  await pois.deletePoi(poi.id);
  expect((await getRelaunchedState()).pois).toEqual([]);
});

it('keeps its state when the disk is full', async () => {
  const { pois, poi, records } = await openLibraryWithPoi();
  records.setDiskFull(true);
  await expect(pois.savePoi({ ...poi, name: 'Well' })).rejects.toThrow('full');
  expect(pois.getState().pois).toEqual([poi]);
});

it('counts a corrupt POI and lists the others', async () => {
  const { poi, records, getRelaunchedState } = await openLibraryWithPoi();
  records.entries.set('document/pois/corrupt', '');
  expect(await getRelaunchedState()).toEqual({ isLoaded: true, pois: [poi], corruptCount: 1 });
});
