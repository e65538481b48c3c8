import { requireCompletedRead, type DocumentKey } from '../../storage/documentKey';
import type { DocumentStorage } from '../../storage/documentStorage';

/** `intact`: the item has become readable, or is gone. `corrupt`: nothing of it can be recovered. */
export type RecoveryStatus = 'intact' | 'recovered' | 'corrupt';

/** Rejects when the device fails the read, since the document can then be intact. */
export async function readRecoveryStatus<Value>(
  storage: DocumentStorage,
  key: DocumentKey<Value>,
): Promise<RecoveryStatus> {
  const { status } = requireCompletedRead(await storage.readDocument(key));
  return status === 'corrupt' ? 'corrupt' : 'intact';
}
