import type { ErrorLog } from '../services/error-log/errorLog';
import type { KeyValueStorage } from '../services/storage/keyValueStorage';
import { createSerialQueue } from '../tasks/serialQueue';
import type { EncodedDocument } from './documentKey';
import { splitIntoBatches } from './readRecords';
import { getDocumentName, getHeadKey } from './recordFormat';
import { checkHeads, EMPTY_LOG_JSON, readUndoLogs, UNDO_LOG_PREFIX, type UndoLog } from './undoLog';
import { removeDocument, restoreHeads, writeDocument, writeDocumentBatch } from './writeRecords';

export type TransactionBody = (
  writeDocuments: (documents: readonly EncodedDocument[]) => Promise<void>,
) => Promise<void>;

/**
 * Runs transactions on `storage`. `committedRecords` is the view for all other access: it shows the
 * state before each transaction that is still running, was killed, or could not be rolled back.
 */
export function createTransactionManager(storage: KeyValueStorage, errorLog: ErrorLog) {
  const queue = createSerialQueue();
  const runExclusively = (operation: () => Promise<void>) => queue.enqueue('log', operation);
  const openLogs = new Set<UndoLog>();
  let recovery: Promise<void> | undefined;
  let isRecovered = false;

  /** The usual case, which needs none of the checks below. */
  const isAllCommitted = () => isRecovered && openLogs.size === 0;

  /** Returns `undefined` for a document that no open transaction covers. */
  function findPreviousHead(key: string): string | null | undefined {
    if (openLogs.size === 0) return undefined;
    const name = getDocumentName(key);
    const log = [...openLogs].find(({ previousHeads }) => previousHeads.has(name));
    return log?.previousHeads.get(name);
  }

  async function removeLog(log: UndoLog): Promise<void> {
    await removeDocument(storage, UNDO_LOG_PREFIX + log.transactionId);
    openLogs.delete(log);
  }

  /** A log stays while a head is unchecked, since removing it would commit that head. */
  async function rollBackOpenLogs(): Promise<void> {
    for (const log of openLogs) {
      const isComplete = log.uncheckedNames.size === 0;
      const previousHeads = new Map(log.previousHeads);
      await restoreHeads(storage, previousHeads);
      if (isComplete) await removeLog(log);
      else for (const name of previousHeads.keys()) log.previousHeads.delete(name);
    }
  }

  async function recoverTransactions(): Promise<void> {
    for (const log of await readUndoLogs(storage)) openLogs.add(log);
    await errorLog.runBestEffort('storage.recover', rollBackOpenLogs);
    isRecovered = true;
  }

  function recoverOnce(): Promise<void> {
    recovery ??= recoverTransactions().catch((error: unknown) => {
      recovery = undefined;
      throw error;
    });
    return recovery;
  }

  /** Rejects while it is unknown whether an open transaction has written one of `keys`. */
  async function requireCheckedHeads(keys: readonly string[]): Promise<void> {
    await recoverOnce();
    for (const log of openLogs) {
      if (log.uncheckedNames.size === 0) continue;
      const names = keys.map(getDocumentName);
      await checkHeads(storage, log, names);
      const uncheckedName = names.find((name) => log.uncheckedNames.has(name));
      if (uncheckedName) throw new Error(`Reading the head of ${uncheckedName} failed`);
    }
  }

  /** A later rollback would undo a write to a covered document, so the rollback comes first. */
  async function prepareWrite(keys: readonly string[]): Promise<void> {
    await requireCheckedHeads(keys);
    const isCovered = keys.some((key) => findPreviousHead(key) !== undefined);
    if (isCovered) await runExclusively(rollBackOpenLogs);
  }

  function runWrite(keys: readonly string[], writeRecords: () => Promise<void>): Promise<void> {
    return isAllCommitted() ? writeRecords() : prepareWrite(keys).then(writeRecords);
  }

  async function readCommittedHeads(keys: Parameters<KeyValueStorage['getMany']>[0]) {
    await requireCheckedHeads(keys);
    const previousHeads = keys.map(findPreviousHead);
    const textByKey = await storage.getMany(keys);
    previousHeads.forEach((head, index) => {
      if (head !== undefined) textByKey[keys[index]] = head;
    });
    return textByKey;
  }

  async function readPreviousHeads(names: readonly string[]): Promise<UndoLog['previousHeads']> {
    const previousHeads: UndoLog['previousHeads'] = new Map();
    for (const batch of splitIntoBatches(names)) {
      const textByKey = await storage.getMany(batch.map(getHeadKey));
      for (const name of batch) previousHeads.set(name, textByKey[getHeadKey(name)]);
    }
    return previousHeads;
  }

  async function runTransaction(names: readonly string[], body: TransactionBody): Promise<void> {
    for (const batch of splitIntoBatches(names)) await requireCheckedHeads(batch.map(getHeadKey));
    await rollBackOpenLogs();
    const previousHeads = await readPreviousHeads(names);
    const id = Math.random().toString(36).slice(2);
    const log: UndoLog = { transactionId: id, previousHeads, uncheckedNames: new Set() };
    await writeDocument(storage, errorLog, { name: UNDO_LOG_PREFIX + id, json: EMPTY_LOG_JSON });
    openLogs.add(log);
    try {
      await body((documents) => writeDocumentBatch(storage, documents, previousHeads, id));
      await removeLog(log);
    } catch (error) {
      await errorLog.runBestEffort('storage.rollBack', rollBackOpenLogs);
      throw error;
    }
  }

  /** Documents read their heads with `getMany`, and only the chunks that those name otherwise. */
  const committedRecords: KeyValueStorage = {
    getItem: (key) => storage.getItem(key),
    getMany: (keys) => (isAllCommitted() ? storage.getMany(keys) : readCommittedHeads(keys)),
    /** Lists no chunk of a covered document, so that garbage collection leaves those alone. */
    async getAllKeys() {
      await recoverOnce();
      for (const log of openLogs) await checkHeads(storage, log, log.uncheckedNames);
      return (await storage.getAllKeys()).filter((key) => {
        const head = findPreviousHead(key);
        return head === undefined || (head !== null && key === getHeadKey(getDocumentName(key)));
      });
    },
    setItem: (key, text) => runWrite([key], () => storage.setItem(key, text)),
    setMany: (textByKey) => runWrite(Object.keys(textByKey), () => storage.setMany(textByKey)),
    removeMany: (keys) => runWrite(keys, () => storage.removeMany(keys)),
  };

  return {
    committedRecords,
    runTransaction: (names: readonly string[], body: TransactionBody) =>
      names.length === 0 ? Promise.resolve() : runExclusively(() => runTransaction(names, body)),
  };
}
