import { killAtEveryWrite } from '@forcella/test/builders/killPoints';
import { createFakeErrorLog } from '@forcella/test/fakes/fakeErrorLog';
import { createFakeKeyValueStorage } from '@forcella/test/fakes/fakeKeyValueStorage';
import { z } from 'zod';
import { encodeDocument } from './documentKey';
import { createDocumentStorage } from './documentStorage';

const schema = z.string();
const KEY = { name: 'notes/a', schema };
const OTHER_KEY = { name: 'notes/b', schema };
const LENGTHS = { small: 10, large: 400_000 };
const LARGE_TEXT = 'a'.repeat(LENGTHS.large);

const openStorage = (records) => createDocumentStorage(records, createFakeErrorLog());

async function createStorageWith(value) {
  const records = createFakeKeyValueStorage();
  await openStorage(records).writeDocument(KEY, value);
  return { records, storage: openStorage(records) };
}

describe('reading and writing', () => {
  it('reports an unwritten document as missing', async () => {
    const { storage } = await createStorageWith('a');
    expect(await storage.readDocument(OTHER_KEY)).toEqual({ status: 'missing' });
  });

  it.each(['🏔', '€'])("reads back text of %s above Android's value limit", async (character) => {
    const value = character.repeat(700_000);
    const { storage } = await createStorageWith(value);
    expect((await storage.readDocument(KEY)).value === value).toBe(true);
  });

  it('applies concurrent writes to one key in the order of the calls', async () => {
    const { storage } = await createStorageWith('a');
    await Promise.all([storage.writeDocument(KEY, LARGE_TEXT), storage.writeDocument(KEY, 'last')]);
    expect(await storage.readDocument(KEY)).toEqual({ status: 'found', value: 'last' });
  });

  it('writes a new document with no read', async () => {
    const { storage, records } = await createStorageWith('a');
    const getMany = jest.spyOn(records, 'getMany');
    await storage.writeDocument(OTHER_KEY, 'b', { isNew: true });
    expect(getMany).not.toHaveBeenCalled();
  });

  it('rejects a value that could not be read back', async () => {
    const { storage } = await createStorageWith('a');
    await expect(storage.writeDocument({ name: 'count', schema: z.number() }, NaN)).rejects.toThrow(
      'NaN',
    );
  });

  it('removes a document with its chunks', async () => {
    const { storage, records } = await createStorageWith(LARGE_TEXT);
    await storage.removeDocument(KEY);
    expect(records.entries.size).toBe(0);
  });

  it('reads more documents than one SQL statement can name', async () => {
    const { storage } = await createStorageWith(LARGE_TEXT);
    for (let index = 0; index < 1200; index++)
      await storage.writeDocument({ name: `notes/${index}`, schema }, '');
    expect((await storage.readAll('notes/', schema)).documents).toHaveLength(1201);
  });

  it('measures only the documents under a prefix', async () => {
    const { storage } = await createStorageWith(LARGE_TEXT);
    await storage.writeDocument({ name: 'other', schema }, LARGE_TEXT);
    expect(await storage.getSizeBytes('notes/')).toBeCloseTo(LENGTHS.large, -3);
  });
});

describe.each([
  ['small', 'large'],
  ['large', 'large'],
  ['large', 'small'],
])('a kill while a %s value is replaced by a %s one', (oldSize, newSize) => {
  const values = ['a'.repeat(LENGTHS[oldSize]), 'b'.repeat(LENGTHS[newSize])];

  async function killWrite() {
    const { records } = await createStorageWith(values[0]);
    return killAtEveryWrite(records, (copy) => openStorage(copy).writeDocument(KEY, values[1]));
  }

  it('leaves the old value up to one write, and the new value from then on', async () => {
    const results = await Promise.all(
      (await killWrite()).map((records) => openStorage(records).readDocument(KEY)),
    );
    expect(results.map(({ value }) => values.indexOf(value)).join('')).toMatch(/^0+1+$/);
  });

  it('leaves no orphaned chunk after garbage collection', async () => {
    for (const records of await killWrite()) {
      const storage = openStorage(records);
      await storage.collectGarbage();
      const expected = await createStorageWith((await storage.readDocument(KEY)).value);
      expect(records.entries.size).toBe(expected.records.entries.size);
    }
  });
});

it('keeps the old value when the head is unreadable and the disk fills during a write', async () => {
  const { storage, records } = await createStorageWith(LARGE_TEXT);
  await storage.readDocument(KEY);
  jest.spyOn(records, 'getMany').mockRejectedValueOnce(new Error('SQLITE_IOERR'));
  records.fillDiskAfterWrites(1);
  await expect(storage.writeDocument(KEY, 'b'.repeat(LENGTHS.large))).rejects.toThrow('full');
  expect((await storage.readDocument(KEY)).value === LARGE_TEXT).toBe(true);
});

it('collects no chunk of a write that is in progress', async () => {
  const { storage, records } = await createStorageWith('a');
  const writing = storage.writeDocument(KEY, LARGE_TEXT);
  while (records.entries.size === 1) await Promise.resolve();
  await Promise.all([storage.collectGarbage(), writing]);
  expect((await storage.readDocument(KEY)).status).toBe('found');
});

it.each([0, 1, 2, 3])('changes no record when the disk is full after %i writes', async (count) => {
  const { storage, records } = await createStorageWith('a');
  const expectedEntries = new Map(records.entries);
  records.fillDiskAfterWrites(count);
  await expect(storage.writeDocument(KEY, LARGE_TEXT)).rejects.toThrow('full');
  expect(records.entries).toEqual(expectedEntries);
});

describe.each([
  ['invalid JSON', 'document/notes/a', '{"version":1,"val', LARGE_TEXT],
  ['a newer format version', 'document/notes/a', '{"version":2,"value":"a"}', LARGE_TEXT],
  ['a value of the wrong type', 'document/notes/a', '{"version":1,"value":5}', 'a'],
  ['a truncated chunk', 'chunk/1/1/notes/a', 'aaa', LARGE_TEXT],
])('a document with %s', (_, recordKey, recordText, originalValue) => {
  async function createCorruptStorage() {
    const { storage, records } = await createStorageWith(originalValue);
    records.entries.set(recordKey, recordText);
    return { storage, records };
  }

  it('is reported and hides no other', async () => {
    const { storage } = await createCorruptStorage();
    await storage.writeDocument(OTHER_KEY, 'b');
    expect(await storage.readAll('notes/', schema)).toEqual({
      documents: [{ name: OTHER_KEY.name, value: 'b' }],
      corruptNames: [KEY.name],
    });
  });

  it('keeps all its records through garbage collection and a write', async () => {
    const { storage, records } = await createCorruptStorage();
    const corruptEntries = [...records.entries];
    await storage.collectGarbage();
    await storage.writeDocument(KEY, 'new');
    const isQuarantined = ([key, text]) => records.entries.get(`quarantine/${key}`) === text;
    expect(corruptEntries.every(isQuarantined)).toBe(true);
  });
});

describe('the quarantine', () => {
  async function createQuarantine() {
    const records = createFakeKeyValueStorage([
      [`quarantine/0/document/${KEY.name}`, 'copy by release 1.1.0'],
      [`document/${KEY.name}`, 'corrupt head'],
    ]);
    const storage = createDocumentStorage(records, createFakeErrorLog());
    await storage.writeDocument(KEY, 'new');
    const readCopies = () =>
      [...records.entries].filter(([key]) => key.startsWith('quarantine/')).map(([, text]) => text);
    return { storage, readCopies };
  }

  it('holds only the latest copy of a document', async () => {
    const { storage, readCopies } = await createQuarantine();
    await storage.collectGarbage();
    expect(readCopies()).toEqual(['corrupt head']);
  });

  it('holds no copy of a removed document after garbage collection', async () => {
    const { storage, readCopies } = await createQuarantine();
    await storage.removeDocument(KEY);
    await storage.collectGarbage();
    expect(readCopies()).toEqual([]);
  });
});

describe('a record that fails on read', () => {
  async function createUnreadableStorage() {
    const { storage, records } = await createStorageWith('a');
    records.entries.set('document/notes/b', 'b'.repeat(3e6));
    return storage;
  }

  it('hides no other record of its batch', async () => {
    const { documents } = await (await createUnreadableStorage()).readAll('notes/', schema);
    expect(documents).toEqual([{ name: KEY.name, value: 'a' }]);
  });

  it('is not overwritten', async () => {
    await expect((await createUnreadableStorage()).writeDocument(OTHER_KEY, 'b')).rejects.toThrow(
      'too big',
    );
  });
});

describe('insertAll', () => {
  const documents = ['x', LARGE_TEXT, 'z'].map((value, index) =>
    encodeDocument({ name: `new/${index}`, schema }, value),
  );

  it('lists none of the documents after a kill at any write', async () => {
    const storages = await killAtEveryWrite(createFakeKeyValueStorage(), (records) =>
      openStorage(records).insertAll(documents),
    );
    const listings = await Promise.all(
      storages.map((records) => openStorage(records).listNames('')),
    );
    expect(listings.map(({ length }) => length).join('')).toMatch(/^0{5,}3$/);
  });

  it('removes what it has written when the disk becomes full', async () => {
    const records = createFakeKeyValueStorage();
    records.fillDiskAfterWrites(3);
    await expect(openStorage(records).insertAll(documents)).rejects.toThrow('full');
    expect(records.entries.size).toBe(0);
  });
});
