import { z } from 'zod';
import type { KeyValueStorage } from '../services/storage/keyValueStorage';
import { hasReadFailed } from './documentKey';
import { readDocument, readHeads, splitIntoBatches } from './readRecords';
import { filterDocumentNames } from './recordFormat';

/**
 * The document `undo-logs/ID` exists while the transaction ID is open, and removing it commits. It
 * is empty: each head names its transaction and the head that it replaces, so a rollback depends on
 * no other record.
 */
export const UNDO_LOG_PREFIX = 'undo-logs/';
export const EMPTY_LOG_JSON = '[]';

/** Releases up to 1.2.0 listed the name of each new document, and each replaced one with its head. */
const legacyLogSchema = z.array(z.string().or(z.tuple([z.string(), z.string()]))).min(1);

export interface UndoLog {
  transactionId: string;
  /** The head of each document before the transaction. `null` for a new document. */
  previousHeads: Map<string, string | null>;
  /** The documents that may belong to the transaction, since their heads are not read yet. */
  uncheckedNames: Set<string>;
}

/** Reads the heads of `names`. One that the device fails to read stays in `log.uncheckedNames`. */
export async function checkHeads(storage: KeyValueStorage, log: UndoLog, names: Iterable<string>) {
  const uncheckedNames = Array.from(names).filter((name) => log.uncheckedNames.has(name));
  for (const batch of splitIntoBatches(uncheckedNames)) {
    (await readHeads(storage, batch)).forEach((head, index) => {
      if (hasReadFailed(head) || !log.uncheckedNames.delete(batch[index])) return;
      if (head.status === 'found' && head.value.transactionId === log.transactionId)
        log.previousHeads.set(batch[index], head.value.previousHead ?? null);
    });
  }
}

/** Returns the logs of the transactions that an earlier process has left open. */
export async function readUndoLogs(storage: KeyValueStorage): Promise<UndoLog[]> {
  const keys = await storage.getAllKeys();
  const logs: UndoLog[] = [];
  for (const name of filterDocumentNames(keys, UNDO_LOG_PREFIX)) {
    const log: UndoLog = {
      transactionId: name.slice(UNDO_LOG_PREFIX.length),
      previousHeads: new Map(),
      uncheckedNames: new Set(),
    };
    const legacyLog = await readDocument(storage, { name, schema: legacyLogSchema });
    if (legacyLog.status === 'found') {
      for (const entry of legacyLog.value) {
        if (typeof entry === 'string') log.previousHeads.set(entry, null);
        else log.previousHeads.set(...entry);
      }
    } else {
      const names = filterDocumentNames(keys, '');
      log.uncheckedNames = new Set(names.filter((other) => !other.startsWith(UNDO_LOG_PREFIX)));
      await checkHeads(storage, log, log.uncheckedNames);
    }
    logs.push(log);
  }
  return logs;
}
