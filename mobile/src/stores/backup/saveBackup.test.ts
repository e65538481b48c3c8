import { openBackupLibrary } from '@forcella/test/builders/backup';
import {
  CONTENT,
  createLibrary,
  readLibrary,
  restoreArchive,
} from '@forcella/test/builders/backupContent';
import { createRouteInput } from '@forcella/test/builders/library';
import { flushPromises } from '@forcella/test/builders/stores';
import { createFakeKeyValueStorage } from '@forcella/test/fakes/fakeKeyValueStorage';
import { saveBackup } from './saveBackup';

it('counts a corrupt route and a missing photo, and saves the rest', async () => {
  const records = createFakeKeyValueStorage();
  const library = await createLibrary(CONTENT, records);
  records.entries.set('document/routes/contents/plan/1', '{');
  await library.photos.deletePhoto('photo-1.jpg');
  expect(await saveBackup(library)).toMatchObject({ routeCount: 1, unreadableCount: 2 });
  const result = await restoreArchive(
    await openBackupLibrary(),
    library.files.savedArchives[0].bytes,
  );
  expect(result).toMatchObject({ routeCount: 1, photoCount: 0, poiCount: 1 });
});

it('counts a corrupt moment, and saves its route and its photo', async () => {
  const records = createFakeKeyValueStorage();
  const library = await createLibrary(CONTENT, records);
  records.entries.set('document/routes/moments/outing/1', '{');
  const expected = { routeCount: 2, photoCount: 1, unreadableCount: 1 };
  expect(await saveBackup(library)).toMatchObject(expected);
});

it.each(['summaries', 'details'])('counts a tour whose %s are corrupt', async (name) => {
  const records = createFakeKeyValueStorage();
  const library = await createLibrary(CONTENT, records);
  records.entries.set(`document/tours/${name}/t1`, '{');
  expect(await saveBackup(library)).toMatchObject({ unreadableCount: 1 });
});

const rejectRead = () => Promise.reject(new Error('EIO'));
const readFirstChunkOnly = (offset, length) =>
  offset === 0 ? Promise.resolve(new Uint8Array(length)) : rejectRead();

it.each([
  ['opened', rejectRead],
  ['read to its end', async () => ({ sizeBytes: 1e6, readRange: readFirstChunkOnly })],
])('counts a photo that cannot be %s, and saves the rest', async (_, openPhoto) => {
  const moments = ['Ibex', 'Marmot'].map((note) => ({ note, photoBytes: Buffer.from(note) }));
  const library = await createLibrary({ routes: [createRouteInput({ moments })] });
  jest.spyOn(library.photos, 'openPhoto').mockImplementationOnce(openPhoto);
  expect(await saveBackup(library)).toMatchObject({ photoCount: 1, unreadableCount: 1 });
  const restored = await openBackupLibrary();
  await restoreArchive(restored, library.files.savedArchives[0].bytes);
  expect((await readLibrary(restored)).photos).toEqual(new Map([['photo-2.jpg', 'Marmot']]));
});

it('fails when the archive cannot be written during a photo', async () => {
  const library = await createLibrary(CONTENT);
  const append = jest.fn().mockRejectedValueOnce(new Error('ENOSPC')).mockResolvedValue();
  library.files.saveArchive = (_, writeContent) => writeContent(append);
  await expect(saveBackup(library)).rejects.toThrow('ENOSPC');
});

it('refuses to start without room for the photos', async () => {
  const library = await createLibrary(CONTENT);
  library.files.freeSpaceBytes = 1e6;
  await expect(saveBackup(library)).rejects.toMatchObject({ code: 'noSpace' });
});

it('opens the save dialog only once the app is visible', async () => {
  const library = await openBackupLibrary();
  library.visibility.setState(false);
  const saving = saveBackup(library);
  await flushPromises();
  expect(library.files.savedArchives).toEqual([]);
  library.visibility.setState(true);
  expect(await saving).toMatchObject({ routeCount: 0 });
});
