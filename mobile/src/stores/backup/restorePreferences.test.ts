import { openBackupLibrary } from '@forcella/test/builders/backup';
import {
  CONTENT,
  createArchive,
  createLibrary,
  REGION,
  restoreArchive,
} from '@forcella/test/builders/backupContent';
import { flushPromises } from '@forcella/test/builders/stores';
import { createFakeKeyValueStorage } from '@forcella/test/fakes/fakeKeyValueStorage';

let archive;

beforeAll(async () => {
  archive = await createArchive(await createLibrary(CONTENT));
});

it('keeps a setting that was changed on this phone, and takes the others', async () => {
  const library = await createLibrary({ settings: { locale: 'de' } });
  await restoreArchive(library, archive);
  expect(library.settings.getState()).toMatchObject({ locale: 'de', units: 'imperial' });
});

it('keeps the map layers that were chosen on this phone', async () => {
  const library = await createLibrary({ mapLayers: { isShadowEnabled: true } });
  const expected = library.map.getState();
  await restoreArchive(library, archive);
  expect(library.map.getState()).toEqual(expected);
});

it('lists a complete region as paused, since its map is not in the backup', async () => {
  const dataTiles = { count: 9, sizeBytes: 1e6 };
  const regions = [{ ...REGION, state: 'complete', progress: 1, dataTiles }];
  const library = await openBackupLibrary();
  await restoreArchive(library, await createArchive(await createLibrary({ regions })));
  expect(library.regions.getState().regions).toEqual([REGION]);
});

it('recognizes a region that has another id on this phone', async () => {
  const library = await createLibrary({ regions: [{ ...REGION, id: 'other' }] });
  expect(await restoreArchive(library, archive)).toMatchObject({ regionCount: 0 });
});

it('keeps a setting that is changed during the restore, and takes the others', async () => {
  const records = createFakeKeyValueStorage();
  const library = await openBackupLibrary(records);
  const onProgress = () => void library.settings.updateState({ locale: 'de' });
  await restoreArchive(library, archive, { onProgress });
  await flushPromises();
  const { settings } = await openBackupLibrary(records.reopenStorage());
  expect(settings.getState()).toMatchObject({ locale: 'de', units: 'imperial' });
});
