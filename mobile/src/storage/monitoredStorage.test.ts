import { createFakeErrorLog } from '@forcella/test/fakes/fakeErrorLog';
import { createFakeKeyValueStorage } from '@forcella/test/fakes/fakeKeyValueStorage';
import { z } from 'zod';
import { createMonitoredStorage } from './monitoredStorage';

const KEY = { name: 'notes/a', schema: z.string() };

function openStorage(recordText = '{"version":1,"value":"a"}') {
  const records = createFakeKeyValueStorage([['document/notes/a', recordText]]);
  const errorLog = createFakeErrorLog();
  const storage = createMonitoredStorage(records, errorLog);
  return { records, errorLog, storage, getNames: () => [...storage.unreadableNames.getState()] };
}

it('names a corrupt document until it is replaced', async () => {
  const { storage, getNames } = openStorage('{');
  await storage.readAll('notes/', KEY.schema);
  expect(getNames()).toEqual([KEY.name]);
  await storage.writeDocument(KEY, 'b');
  expect(getNames()).toEqual([]);
});

it('names a prefix whose listing failed until a retry succeeds', async () => {
  const { records, storage, getNames } = openStorage();
  await storage.listNames('');
  jest.spyOn(records, 'getAllKeys').mockRejectedValueOnce(new Error('SQLITE_BUSY'));
  await expect(storage.readAll('notes/', KEY.schema)).rejects.toThrow();
  expect(getNames()).toEqual(['notes/']);
  await storage.readAll('notes/', KEY.schema);
  expect(getNames()).toEqual([]);
});

it('logs the cause of a failed read', async () => {
  const { records, storage, errorLog } = openStorage();
  jest.spyOn(records, 'getMany').mockRejectedValue(new Error('disk I/O error (SQLITE_IOERR)'));
  await storage.readDocument(KEY);
  expect((await errorLog.readEntries()).join()).toContain('storage.read Error, SQLITE_IOERR');
});
