import type { ErrorLog } from '../services/error-log/errorLog';
import type { KeyValueStorage } from '../services/storage/keyValueStorage';
import { createSerialQueue } from '../tasks/serialQueue';
import {
  encodeDocument,
  type DocumentKey,
  type EncodedDocument,
  type ReadResult,
} from './documentKey';
import { quarantineDocument, removeOrphanedCopies } from './quarantine';
import {
  measureDocumentsBytes,
  parseInlineValue,
  readDocument,
  readHeads,
  splitIntoBatches,
} from './readRecords';
import { filterDocumentNames, groupChunkKeysByName } from './recordFormat';
import { createTransactionManager, type TransactionBody } from './transaction';
import { removeDocument, removeOrphanedChunks, writeDocument } from './writeRecords';

interface Collection<Value> {
  documents: { name: string; value: Value }[];
  corruptNames: string[];
}

/** Validated JSON documents. Reads, writes and removals of one name run in the order of the calls. */
export interface DocumentStorage {
  /** Never rejects. */
  readDocument: <Value>(key: DocumentKey<Value>) => Promise<ReadResult<Value>>;
  /**
   * Replaces the document. After a kill it has its old or its new value; after a rejection, such as
   * on a full disk, the old one. A corrupt predecessor is first copied to the quarantine. `isNew`
   * says that no earlier process has written the name, which saves the read that looks for one.
   */
  writeDocument: <Value>(
    key: DocumentKey<Value>,
    value: NoInfer<Value>,
    options?: { isNew: boolean },
  ) => Promise<void>;
  removeDocument: (key: { name: string }) => Promise<void>;
  /**
   * Lets `body` add or replace the documents `names`, a few at a time. Readers see none of them
   * before it resolves, and none after a rejection or a kill.
   */
  runTransaction: (names: readonly string[], body: TransactionBody) => Promise<void>;
  /** Writes `documents` in one transaction. */
  insertAll: (
    documents: readonly EncodedDocument[],
    onProgress?: (progressFraction: number) => void,
  ) => Promise<void>;
  /** Returns the names that start with `prefix`, in no defined order. */
  listNames: (prefix: string) => Promise<string[]>;
  /** Returns the same names without `prefix`. */
  listIds: (prefix: string) => Promise<string[]>;
  /** Reads the documents whose names start with `prefix`, in no defined order. */
  readAll: <Value>(
    prefix: string,
    schema: DocumentKey<Value>['schema'],
  ) => Promise<Collection<Value>>;
  getSizeBytes: (prefix: string) => Promise<number>;
  /** Removes orphaned chunks and quarantined copies. It can run concurrently with other calls. */
  collectGarbage: () => Promise<void>;
}

export function createDocumentStorage(
  records: KeyValueStorage,
  errorLog: ErrorLog,
): DocumentStorage {
  const { committedRecords: storage, runTransaction } = createTransactionManager(records, errorLog);
  const { enqueue } = createSerialQueue();
  /** Whether a name was corrupt when last read. A write need not validate a known one again. */
  const isCorruptByName = new Map<string, boolean>();

  async function inspectDocument<Value>(key: DocumentKey<Value>): Promise<ReadResult<Value>> {
    const result = await readDocument(storage, key);
    isCorruptByName.set(key.name, result.status === 'corrupt');
    return result;
  }

  const enqueueRead: DocumentStorage['readDocument'] = (key) =>
    enqueue(key.name, () => inspectDocument(key));

  const enqueueWrite: DocumentStorage['writeDocument'] = async (key, value, options) => {
    const document = encodeDocument(key, value);
    await enqueue(key.name, async () => {
      const isMissing =
        !isCorruptByName.has(key.name) &&
        (options?.isNew || (await inspectDocument(key)).status === 'missing');
      if (isCorruptByName.get(key.name)) await quarantineDocument(storage, key.name);
      isCorruptByName.set(key.name, false);
      await writeDocument(storage, errorLog, document, { isMissing });
    });
  };

  async function listNames(prefix: string): Promise<string[]> {
    return filterDocumentNames(await storage.getAllKeys(), prefix);
  }

  async function readAll<Value>(prefix: string, schema: DocumentKey<Value>['schema']) {
    const collection: Collection<Value> = { documents: [], corruptNames: [] };
    for (const names of splitIntoBatches(await listNames(prefix))) {
      const heads = await readHeads(storage, names);
      for (let index = 0; index < names.length; index++) {
        const name = names[index];
        const head = heads[index];
        const result =
          head.status === 'found' && !head.value.chunks
            ? parseInlineValue(head.value, schema)
            : await enqueueRead({ name, schema });
        if (result.status === 'found') collection.documents.push({ name, value: result.value });
        if (result.status === 'corrupt') collection.corruptNames.push(name);
      }
    }
    return collection;
  }

  return {
    readDocument: enqueueRead,
    writeDocument: enqueueWrite,
    listNames,
    listIds: async (prefix) => (await listNames(prefix)).map((name) => name.slice(prefix.length)),
    readAll,
    removeDocument: ({ name }) => enqueue(name, () => removeDocument(storage, name)),
    runTransaction,
    insertAll: (documents, onProgress) =>
      runTransaction(
        documents.map(({ name }) => name),
        async (writeDocuments) => {
          let writtenCount = 0;
          for (const batch of splitIntoBatches(documents)) {
            await writeDocuments(batch);
            writtenCount += batch.length;
            onProgress?.(writtenCount / documents.length);
          }
        },
      ),
    getSizeBytes: async (prefix) => measureDocumentsBytes(storage, await listNames(prefix)),
    async collectGarbage() {
      const keys = await storage.getAllKeys();
      await removeOrphanedCopies(storage, keys);
      for (const [name, chunkKeys] of groupChunkKeysByName(keys)) {
        await enqueue(name, () => removeOrphanedChunks(storage, name, chunkKeys));
      }
    },
  };
}
