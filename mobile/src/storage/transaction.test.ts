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
const listLogKeys = ({ entries }) =>
  [...entries.keys()].filter((key) => key.includes('undo-logs/'));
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

it('rolls back a document that an earlier transaction has replaced', async () => {
  const records = await createRecords();
  await openStorage(records).insertAll([encodeDocument(REPLACED_KEY, 'old'.padEnd(6000))]);
  const phones = await killAtEveryWrite(records, (copy) => openStorage(copy).insertAll(DOCUMENTS));
  const results = await Promise.all(phones.map((copy) => readNotes(openStorage(copy))));
  expect(results.join(' ')).toMatch(/^(old ){4,}new,new$/);
});

it('does not grow a head that many transactions replace', async () => {
  const records = createFakeKeyValueStorage();
  const storage = openStorage(records);
  for (let count = 0; count < 10; count++)
    await storage.insertAll([encodeDocument(REPLACED_KEY, 'new')]);
  expect(records.entries.get(`document/${REPLACED_KEY.name}`).length).toBeLessThan(200);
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
  /** Returns the records after a kill just before the commit. */
  async function createInterruptedRecords() {
    const records = await createRecords();
    const storage = openStorage(records);
    await storage.insertAll([encodeDocument({ ...ADDED_KEY, name: 'other' }, 'committed')]);
    await new Promise((onKilled) => {
      void runTransaction(storage, () => void records.killAfterWrites(0).then(onKilled));
    });
    records.entries.set(listLogKeys(records)[0], '{');
    return records.reopenStorage();
  }

  /** Launches while reading a key that contains `keyPart` rejects, and then ends that failure. */
  async function launchWithReadFailure(keyPart) {
    const records = await createInterruptedRecords();
    const getMany = (keys) =>
      keys.some((key) => key.includes(keyPart)) ? rejectCall() : records.getMany(keys);
    const faultyRecords = { ...records, getMany };
    const storage = openStorage(faultyRecords);
    await storage.readDocument(ADDED_KEY);
    faultyRecords.getMany = records.getMany;
    return { records, storage };
  }

  it('puts back the replaced documents and removes the added ones', async () => {
    expect(await readNotes(openStorage(await createInterruptedRecords()))).toBe('old');
  });

  it('keeps the documents of a committed transaction', async () => {
    const storage = openStorage(await createInterruptedRecords());
    expect(await storage.listNames('other')).toEqual(['other']);
  });

  it('rolls back with a second kill at any write', async () => {
    const phones = await killAtEveryWrite(await createInterruptedRecords(), (records) =>
      readNotes(openStorage(records)),
    );
    for (const records of phones) expect(await readNotes(openStorage(records))).toBe('old');
  });

  describe.each(['document/', ADDED_KEY.name, REPLACED_KEY.name])('nor %s', (keyPart) => {
    it('shows the old documents once reads work again', async () => {
      const { storage } = await launchWithReadFailure(keyPart);
      const results = await Promise.all(KEYS.map(storage.readDocument));
      expect(results.map(({ value }) => value?.trim())).toEqual(['old', undefined]);
    });

    it('lists no added document once reads work again', async () => {
      const { storage } = await launchWithReadFailure(keyPart);
      expect(await storage.listNames('notes/')).toEqual([REPLACED_KEY.name]);
    });

    it('finishes the rollback at the next launch', async () => {
      const records = (await launchWithReadFailure(keyPart)).records.reopenStorage();
      expect([await readNotes(openStorage(records)), ...listLogKeys(records)]).toEqual(['old']);
    });

    it('keeps a later write to one of its documents', async () => {
      const { records, storage } = await launchWithReadFailure(keyPart);
      await storage.writeDocument(REPLACED_KEY, 'later');
      expect(await readNotes(openStorage(records.reopenStorage()))).toBe('later');
    });

    it('keeps a retry that succeeds', async () => {
      const { records, storage } = await launchWithReadFailure(keyPart);
      await storage.insertAll(DOCUMENTS);
      expect(await readNotes(openStorage(records.reopenStorage()))).toBe('new,new');
    });
  });
});

it('rolls back the documents that an undo log of release 1.2.0 lists', async () => {
  const createHead = (value) => JSON.stringify({ version: 1, value });
  const records = createFakeKeyValueStorage([
    ...KEYS.map(({ name }) => [`document/${name}`, createHead('new')]),
    ['document/undo-logs/a', createHead([ADDED_KEY.name, [REPLACED_KEY.name, createHead('old')]])],
  ]);
  expect(await readNotes(openStorage(records))).toBe('old');
});
