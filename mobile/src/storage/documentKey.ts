import type { z } from 'zod';

export interface DocumentKey<Value> {
  /** A path such as `settings` or `recording/points/12`. */
  name: string;
  /** Decodes on read and encodes on write, so it may hold codecs but no one-way `transform`. */
  schema: z.ZodType<Value>;
}

/** `corrupt` also covers a record that cannot be read and one of a newer format version. */
export type ReadResult<Value> =
  | { status: 'found'; value: Value }
  | { status: 'missing' }
  | { status: 'corrupt'; isReadFailure?: true };

/** Whether the device failed to read the document, which can then still be intact. */
export function hasReadFailed(result: ReadResult<unknown>): boolean {
  return result.status === 'corrupt' && result.isReadFailure === true;
}

/** Throws when the device failed the read, so that `corrupt` in the returned result is permanent. */
export function requireCompletedRead<Value>(result: ReadResult<Value>): ReadResult<Value> {
  if (hasReadFailed(result)) throw new Error('result must not have isReadFailure set');
  return result;
}

export interface EncodedDocument {
  name: string;
  json: string;
}

/** Throws when `value` violates the key's schema, since it could not be read back. */
export function encodeDocument<Value>(
  { name, schema }: DocumentKey<Value>,
  value: NoInfer<Value>,
): EncodedDocument {
  return { name, json: JSON.stringify(schema.encode(value)) };
}

/** A store's part of a transaction. `publishInsert` updates its state once `documents` are inserted. */
export interface PendingInsert {
  documents: EncodedDocument[];
  publishInsert: () => void;
}
