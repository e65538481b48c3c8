import type { ErrorLog } from '../services/error-log/errorLog';
import type { KeyValueStorage } from '../services/storage/keyValueStorage';
import type { EncodedDocument } from './documentKey';
import { readHead, splitIntoBatches, tryParseHead } from './readRecords';
import {
  findLatestGeneration,
  getChunkKeys,
  getHeadKey,
  groupChunkKeysByName,
  serializeDocument,
} from './recordFormat';

export async function removeKeys(storage: KeyValueStorage, keys: readonly string[]): Promise<void> {
  for (const batch of splitIntoBatches(keys)) await storage.removeMany(batch);
}

/** Removes those of `chunkKeys` that the stored head does not name. A corrupt head keeps all. */
export async function removeOrphanedChunks(
  storage: KeyValueStorage,
  name: string,
  chunkKeys: readonly string[],
): Promise<void> {
  const head = await readHead(storage, name);
  if (head.status === 'corrupt') return;
  const liveKeys = head.status === 'found' ? getChunkKeys(name, head.value.chunks) : [];
  await removeKeys(
    storage,
    chunkKeys.filter((key) => !liveKeys.includes(key)),
  );
}

/** Lists the chunks that a write must not replace. An unreadable head can name any stored one. */
async function listChunkKeys(storage: KeyValueStorage, name: string): Promise<string[]> {
  const head = await readHead(storage, name);
  if (head.status === 'found') return getChunkKeys(name, head.value.chunks);
  if (head.status === 'missing') return [];
  return groupChunkKeysByName(await storage.getAllKeys()).get(name) ?? [];
}

/** `isMissing` says that the caller has just read the head and found none. */
export async function writeDocument(
  storage: KeyValueStorage,
  errorLog: ErrorLog,
  { name, json }: EncodedDocument,
  { isMissing = false } = {},
): Promise<void> {
  const previousKeys = isMissing ? [] : await listChunkKeys(storage, name);
  const { headText, chunkEntries } = serializeDocument(
    name,
    json,
    findLatestGeneration(previousKeys),
  );
  try {
    for (const [key, text] of chunkEntries) await storage.setItem(key, text);
    await storage.setItem(getHeadKey(name), headText);
  } finally {
    const chunkKeys = [...previousKeys, ...chunkEntries.map(([key]) => key)];
    // A failed clean-up does not change the outcome; garbage collection repeats it.
    if (chunkKeys.length > 0) {
      await errorLog.runBestEffort('storage.removeChunks', () =>
        removeOrphanedChunks(storage, name, chunkKeys),
      );
    }
  }
}

/** Nested heads would grow exponentially with each transaction, since JSON escapes them again. */
function omitPreviousHead(headText: string): string {
  const head = tryParseHead(headText);
  if (head.status !== 'found' || head.value.previousHead === undefined) return headText;
  return JSON.stringify({ ...head.value, previousHead: undefined });
}

/**
 * Writes documents with few calls, since each is a disk transaction. The chunks that
 * `previousHeads` name stay for a rollback, until garbage collection.
 */
export async function writeDocumentBatch(
  storage: KeyValueStorage,
  documents: readonly EncodedDocument[],
  previousHeads: ReadonlyMap<string, string | null>,
  transactionId: string,
): Promise<void> {
  for (const batch of splitIntoBatches(documents)) {
    const headTextByKey: Record<string, string> = {};
    for (const { name, json } of batch) {
      if (!previousHeads.has(name)) throw new RangeError(`name must be declared, received ${name}`);
      const previousHead = previousHeads.get(name) ?? undefined;
      const generation = previousHead
        ? findLatestGeneration(await listChunkKeys(storage, name))
        : 0;
      const fields = {
        transactionId,
        previousHead: previousHead && omitPreviousHead(previousHead),
      };
      const { headText, chunkEntries } = serializeDocument(name, json, generation, fields);
      for (const [key, text] of chunkEntries) await storage.setItem(key, text);
      headTextByKey[getHeadKey(name)] = headText;
    }
    await storage.setMany(headTextByKey);
  }
}

export async function removeDocument(storage: KeyValueStorage, name: string): Promise<void> {
  const head = await readHead(storage, name);
  const chunkKeys = head.status === 'found' ? getChunkKeys(name, head.value.chunks) : [];
  await removeKeys(storage, [getHeadKey(name), ...chunkKeys]);
}

/**
 * Puts back the given heads, and removes the documents whose head is `null`. Removals come first and
 * an unchanged head is not written, because the disk may be full. A kill leaves orphaned chunks.
 */
export async function restoreHeads(
  storage: KeyValueStorage,
  headByName: ReadonlyMap<string, string | null>,
): Promise<void> {
  const newNames = [...headByName.keys()].filter((name) => headByName.get(name) === null);
  const chunkKeysByName = groupChunkKeysByName(await storage.getAllKeys());
  const chunkKeys = newNames.flatMap((name) => chunkKeysByName.get(name) ?? []);
  await removeKeys(storage, newNames.map(getHeadKey).concat(chunkKeys));
  for (const [name, head] of headByName) {
    const key = getHeadKey(name);
    if (head !== null && head !== (await storage.getItem(key))) await storage.setItem(key, head);
  }
}
