import { z } from 'zod';
import type { KeyValueStorage } from '../services/storage/keyValueStorage';
import type { EncodedDocument } from './documentKey';
import { readDocument } from './readRecords';
import { filterDocumentNames } from './recordFormat';
import { removeDocument, removeDocuments, writeDocument } from './writeRecords';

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
  documents: readonly EncodedDocument[],
  onProgress?: (finishedShare: number) => void,
): Promise<void> {
  if (documents.length === 0) return;
  const names = documents.map(({ name }) => name);
  const undoLogName = UNDO_LOG_PREFIX + names[0];
  await writeDocument(storage, { name: undoLogName, json: JSON.stringify(names) });
  try {
    for (let index = 0; index < documents.length; index++) {
      await writeDocument(storage, documents[index]);
      onProgress?.((index + 1) / documents.length);
    }
    await removeDocument(storage, undoLogName);
  } catch (error) {
    // A failed rollback leaves the undo log, and the next launch repeats it.
    await Promise.allSettled([rollBackTransaction(storage, undoLogName)]);
    throw error;
  }
}
