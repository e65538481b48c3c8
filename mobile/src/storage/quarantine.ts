import type { KeyValueStorage } from '../services/storage/keyValueStorage';
import { getDocumentName, getHeadKey, groupChunkKeysByName } from './recordFormat';
import { removeKeys } from './writeRecords';

/** Captures the original key. Releases up to 1.1.0 wrote a sequence number before it. */
const QUARANTINE_KEY_PATTERN = /^quarantine\/(?:\d+\/)?(.+)$/;

function filterQuarantineKeys(keys: readonly string[], matchesName: (name: string) => boolean) {
  return keys.filter((key) => {
    const originalKey = QUARANTINE_KEY_PATTERN.exec(key)?.[1];
    return originalKey !== undefined && matchesName(getDocumentName(originalKey));
  });
}

/** Copies the records of a corrupt document, in place of any earlier copy of that document. */
export async function quarantineDocument(storage: KeyValueStorage, name: string): Promise<void> {
  const allKeys = await storage.getAllKeys();
  const earlierCopyKeys = filterQuarantineKeys(allKeys, (copiedName) => copiedName === name);
  await removeKeys(storage, earlierCopyKeys);
  for (const key of [getHeadKey(name), ...(groupChunkKeysByName(allKeys).get(name) ?? [])]) {
    const text = await storage.getItem(key);
    if (text !== null) await storage.setItem(`quarantine/${key}`, text);
  }
}

/** Removes the copies of the documents that have been removed, since a copy can hold positions. */
export async function removeOrphanedCopies(storage: KeyValueStorage, allKeys: readonly string[]) {
  const orphanedKeys = filterQuarantineKeys(allKeys, (name) => !allKeys.includes(getHeadKey(name)));
  await removeKeys(storage, orphanedKeys);
}
