import { killAtEveryWrite } from '@forcella/test/builders/killPoints';
import { createFakeErrorLog } from '@forcella/test/fakes/fakeErrorLog';
import { createFakeKeyValueStorage } from '@forcella/test/fakes/fakeKeyValueStorage';
import { z } from 'zod';
import { encodeDocument } from './documentKey';
import { createDocumentStorage } from './documentStorage';

const REPLACED_KEY = { name: 'notes/replaced', schema: z.string() };
const ADDED_KEY = { name: 'notes/added', schema: z.string() };
const KEYS = [REPLACED_KEY, ADDED_KEY];
const DOCUMENTS = KEYS.map((key) => encodeDocument(key, 'new'.padEnd(5000)));

const openStorage = (records) => createDocumentStorage(records, createFakeErrorLog());
const rejectCall = () => Promise.reject(new Error('disk I/O error'));
const FAILING_WRITES = { setItem: rejectCall, setMany: rejectCall, removeMany: rejectCall };

async function createRecords() {
  const records = createFakeKeyValueStorage();
  await openStorage(records).writeDocument(REPLACED_KEY, 'old'.padEnd(5000));
  return records;
}

async function readNotes(storage) {
  await storage.collectGarbage();
  const { documents } = await storage.readAll('notes/', z.string());
  return documents.map(({ value }) => value.trim()).join();
}

function runTransaction(storage, afterWriting) {
  const names = KEYS.map(({ name }) => name);
  return storage.runTransaction(names, (write) => write(DOCUMENTS).then(afterWriting));
}

/** The disk fails before the commit, and works again after the rollback has failed too. */
async function failCommitAndRollback() {
  const records = await createRecords();
  const faultyRecords = { ...records };
  const storage = openStorage(faultyRecords);
  const transaction = runTransaction(storage, () => Object.assign(faultyRecords, FAILING_WRITES));
  await expect(transaction).rejects.toThrow('disk I/O');
  Object.assign(faultyRecords, records);
  return { records, storage };
}

it('adds and replaces all or nothing with a kill at any write', async () => {
  const phones = await killAtEveryWrite(await createRecords(), (records) =>
    openStorage(records).insertAll(DOCUMENTS),
  );
  const results = await Promise.all(phones.map((records) => readNotes(openStorage(records))));
  expect(results.join(' ')).toMatch(/^(old ){4,}new,new$/);
});

it('shows the old documents while it runs', async () => {
  const storage = openStorage(await createRecords());
  await runTransaction(storage, async () => expect(await readNotes(storage)).toBe('old'));
  expect(await readNotes(storage)).toBe('new,new');
});

describe('after a rollback has failed', () => {
  it('shows the old documents', async () => {
    expect(await readNotes((await failCommitAndRollback()).storage)).toBe('old');
  });

  it('shows the old documents on a launch whose rollback fails again', async () => {
    const { records } = await failCommitAndRollback();
    expect(await readNotes(openStorage({ ...records.reopenStorage(), ...FAILING_WRITES }))).toBe(
      'old',
    );
  });

  it('keeps a later write to one of its documents', async () => {
    const { records, storage } = await failCommitAndRollback();
    await storage.writeDocument(REPLACED_KEY, 'later');
    expect(await readNotes(openStorage(records.reopenStorage()))).toBe('later');
  });

  it('keeps a retry that succeeds', async () => {
    const { records, storage } = await failCommitAndRollback();
    await storage.insertAll([...DOCUMENTS].reverse());
    expect(await readNotes(openStorage(records.reopenStorage()))).toBe('new,new');
  });
});

describe('on a launch that cannot read the undo log', () => {
  async function openWithCorruptLog() {
    const records = createFakeKeyValueStorage();
    const storage = openStorage(records);
    await storage.insertAll([encodeDocument(REPLACED_KEY, 'committed')]);
    void storage.insertAll([encodeDocument(ADDED_KEY, 'uncommitted')]);
    await records.killAfterWrites(2);
    const logKey = [...records.entries.keys()].find((key) => key.includes('undo-logs/'));
    records.entries.set(logKey, '{');
    return openStorage(records.reopenStorage());
  }

  it('removes the documents of that transaction, and of no other', async () => {
    expect(await readNotes(await openWithCorruptLog())).toBe('committed');
  });

  it('rolls back once a failure of all reads has ended', async () => {
    const { records } = await failCommitAndRollback();
    const faultyRecords = { ...records, getMany: rejectCall };
    const storage = openStorage(faultyRecords);
    await storage.readDocument(ADDED_KEY);
    faultyRecords.getMany = records.getMany;
    expect(await readNotes(storage)).toBe('old');
  });
});
