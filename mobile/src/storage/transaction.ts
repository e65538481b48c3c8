import { z } from 'zod';
import type { ErrorLog } from '../services/error-log/errorLog';
import type { KeyValueStorage } from '../services/storage/keyValueStorage';
import type { EncodedDocument } from './documentKey';
import { readDocument, splitIntoBatches } from './readRecords';
import { filterDocumentNames } from './recordFormat';
import { removeDocument, removeDocuments, writeDocument, writeNewDocuments } from './writeRecords';

/** An undo log lists the documents of an open transaction. Removing it commits them. */
const UNDO_LOG_PREFIX = 'undo-logs/';
const undoLogSchema = z.array(z.string());

async function rollBackTransaction(storage: KeyValueStorage, undoLogName: string): Promise<void> {
  const undoLog = await readDocument(storage, { name: undoLogName, schema: undoLogSchema });
  if (undoLog.status !== 'found') return;
  await removeDocuments(storage, undoLog.value);
  await removeDocument(storage, undoLogName);
}

export async function rollBackOpenTransactions(storage: KeyValueStorage): Promise<void> {
  for (const name of filterDocumentNames(await storage.getAllKeys(), UNDO_LOG_PREFIX)) {
    await rollBackTransaction(storage, name);
  }
}

export async function insertDocuments(
  storage: KeyValueStorage,
  errorLog: ErrorLog,
  documents: readonly EncodedDocument[],
  onProgress?: (finishedShare: number) => void,
): Promise<void> {
  if (documents.length === 0) return;
  const names = documents.map(({ name }) => name);
  const undoLogName = UNDO_LOG_PREFIX + names[0];
  await writeDocument(storage, errorLog, { name: undoLogName, json: JSON.stringify(names) });
  try {
    let writtenCount = 0;
    for (const batch of splitIntoBatches(documents)) {
      await writeNewDocuments(storage, batch);
      writtenCount += batch.length;
      onProgress?.(writtenCount / documents.length);
    }
    await removeDocument(storage, undoLogName);
  } catch (error) {
    // A failed rollback leaves the undo log, and the next launch repeats it.
    await errorLog.runBestEffort('storage.rollBack', () =>
      rollBackTransaction(storage, undoLogName),
    );
    throw error;
  }
}
