import { z } from 'zod';
import type { ErrorLog } from '../services/error-log/errorLog';
import type { KeyValueStorage } from '../services/storage/keyValueStorage';
import { createSerialQueue } from '../tasks/serialQueue';
import type { EncodedDocument } from './documentKey';
import { readDocument, readHeads, splitIntoBatches } from './readRecords';
import { filterDocumentNames, getDocumentName, getHeadKey } from './recordFormat';
import { removeDocument, restoreHeads, writeDocument, writeDocumentBatch } from './writeRecords';

/** An undo log lists the documents of an open transaction. Removing it commits them. */
const UNDO_LOG_PREFIX = 'undo-logs/';
/** An entry is the name of a new document, or a name with the head that is being replaced. */
const undoLogSchema = z.array(z.string().or(z.tuple([z.string(), z.string()])));

/** The head of each document before its transaction. `null` for a new document. */
type PreviousHeads = Map<string, string | null>;

export type TransactionBody = (
  writeDocuments: (documents: readonly EncodedDocument[]) => Promise<void>,
) => Promise<void>;

async function readLog(storage: KeyValueStorage, name: string): Promise<PreviousHeads | null> {
  const log = await readDocument(storage, { name, schema: undoLogSchema });
  if (log.status !== 'found') return null;
  return new Map<string, string | null>(
    log.value.map((entry) => (typeof entry === 'string' ? [entry, null] : entry)),
  );
}

/**
 * Finds the documents that the transaction of an unreadable log has added. Rejects while no document
 * can be read, so that the next call of the storage repeats the recovery.
 */
async function rebuildLog(storage: KeyValueStorage, logName: string): Promise<PreviousHeads> {
  const transactionId = logName.slice(UNDO_LOG_PREFIX.length);
  const names = filterDocumentNames(await storage.getAllKeys(), '').filter(
    (name) => name !== logName,
  );
  const previousHeads: PreviousHeads = new Map();
  let readableCount = 0;
  for (const batch of splitIntoBatches(names)) {
    (await readHeads(storage, batch)).forEach((head, index) => {
      if (head.status !== 'found') return;
      readableCount++;
      if (head.value.transactionId === transactionId) previousHeads.set(batch[index], null);
    });
  }
  if (readableCount > 0 || names.length === 0) return previousHeads;
  throw new Error(`None of ${names.length} documents is readable`);
}

/**
 * Runs transactions on `storage`. `committedRecords` is the view for all other access: it shows the
 * state before each transaction that is still running, was killed, or could not be rolled back.
 */
export function createTransactionManager(storage: KeyValueStorage, errorLog: ErrorLog) {
  const queue = createSerialQueue();
  const runExclusively = (operation: () => Promise<void>) => queue.enqueue('log', operation);
  const openLogs = new Map<string, PreviousHeads>();
  let recovery: Promise<void> | undefined;

  /** Returns `undefined` for a document that no open transaction covers. */
  function findPreviousHead(key: string): string | null | undefined {
    if (openLogs.size === 0) return undefined;
    const name = getDocumentName(key);
    return [...openLogs.values()].find((heads) => heads.has(name))?.get(name);
  }

  async function rollBackOpenLogs(): Promise<void> {
    for (const [logName, previousHeads] of openLogs) {
      await restoreHeads(storage, previousHeads);
      await removeDocument(storage, logName);
      openLogs.delete(logName);
    }
  }

  async function recoverTransactions(): Promise<void> {
    for (const name of filterDocumentNames(await storage.getAllKeys(), UNDO_LOG_PREFIX)) {
      openLogs.set(name, (await readLog(storage, name)) ?? (await rebuildLog(storage, name)));
    }
    await errorLog.runBestEffort('storage.recover', rollBackOpenLogs);
  }

  function recoverOnce(): Promise<void> {
    recovery ??= recoverTransactions().catch((error: unknown) => {
      recovery = undefined;
      throw error;
    });
    return recovery;
  }

  /** A later rollback would undo a write to a covered document, so the rollback comes first. */
  async function prepareWrite(keys: readonly string[]): Promise<void> {
    await recoverOnce();
    const isCovered = keys.some((key) => findPreviousHead(key) !== undefined);
    if (isCovered) await runExclusively(rollBackOpenLogs);
  }

  async function readPreviousHeads(names: readonly string[]): Promise<PreviousHeads> {
    const previousHeads: PreviousHeads = new Map();
    for (const batch of splitIntoBatches(names)) {
      const textByKey = await storage.getMany(batch.map(getHeadKey));
      for (const name of batch) previousHeads.set(name, textByKey[getHeadKey(name)]);
    }
    return previousHeads;
  }

  async function runTransaction(names: readonly string[], body: TransactionBody): Promise<void> {
    await recoverOnce();
    await rollBackOpenLogs();
    const previousHeads = await readPreviousHeads(names);
    const entries = Array.from(previousHeads, (entry) => (entry[1] === null ? entry[0] : entry));
    const id = Math.random().toString(36).slice(2);
    const logName = UNDO_LOG_PREFIX + id;
    await writeDocument(storage, errorLog, { name: logName, json: JSON.stringify(entries) });
    openLogs.set(logName, previousHeads);
    try {
      await body((documents) => writeDocumentBatch(storage, documents, previousHeads, id));
      await removeDocument(storage, logName);
      openLogs.delete(logName);
    } catch (error) {
      await errorLog.runBestEffort('storage.rollBack', rollBackOpenLogs);
      throw error;
    }
  }

  /** Documents read their heads with `getMany`, and only the chunks that those name otherwise. */
  const committedRecords: KeyValueStorage = {
    getItem: (key) => storage.getItem(key),
    async getMany(keys) {
      await recoverOnce();
      const previousHeads = keys.map(findPreviousHead);
      const textByKey = await storage.getMany(keys);
      previousHeads.forEach((head, index) => {
        if (head !== undefined) textByKey[keys[index]] = head;
      });
      return textByKey;
    },
    /** Lists no chunk of a covered document, so that garbage collection leaves those alone. */
    async getAllKeys() {
      await recoverOnce();
      return (await storage.getAllKeys()).filter((key) => {
        const head = findPreviousHead(key);
        return head === undefined || (head !== null && key === getHeadKey(getDocumentName(key)));
      });
    },
    setItem: (key, text) => prepareWrite([key]).then(() => storage.setItem(key, text)),
    setMany: (textByKey) =>
      prepareWrite(Object.keys(textByKey)).then(() => storage.setMany(textByKey)),
    removeMany: (keys) => prepareWrite(keys).then(() => storage.removeMany(keys)),
  };

  return {
    committedRecords,
    runTransaction: (names: readonly string[], body: TransactionBody) =>
      names.length === 0 ? Promise.resolve() : runExclusively(() => runTransaction(names, body)),
  };
}
