/* eslint-disable no-restricted-syntax -- A failure becomes `corrupt`, which monitoredStorage logs. */
import type { KeyValueStorage } from '../services/storage/keyValueStorage';
import type { DocumentKey, ReadResult } from './documentKey';
import { getChunkKeys, getHeadKey, parseHead, type ChunkSet, type Head } from './recordFormat';

/** SQLite before 3.32 (Android 11) binds at most 999 parameters in one statement. */
const MAX_KEYS_PER_CALL = 250;

const MISSING = { status: 'missing' } as const;
const CORRUPT = { status: 'corrupt' } as const;
const READ_FAILURE = { status: 'corrupt', isReadFailure: true } as const;

export function splitIntoBatches<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / MAX_KEYS_PER_CALL) }, (_, index) =>
    items.slice(index * MAX_KEYS_PER_CALL, (index + 1) * MAX_KEYS_PER_CALL),
  );
}

function tryParseRecord<Value>(parseValue: () => Value): ReadResult<Value> {
  try {
    return { status: 'found', value: parseValue() };
  } catch {
    return CORRUPT;
  }
}

export function tryParseHead(headText: string): ReadResult<Head> {
  return tryParseRecord(() => parseHead(headText));
}

/** Reads one batch of heads. One unreadable record fails the batch, so it is retried key by key. */
export async function readHeads(
  storage: KeyValueStorage,
  names: readonly string[],
): Promise<ReadResult<Head>[]> {
  const keys = names.map(getHeadKey);
  try {
    const textByKey = await storage.getMany(keys);
    return keys.map((key) => {
      const text = textByKey[key];
      return text === null ? MISSING : tryParseHead(text);
    });
  } catch {
    if (names.length === 1) return [READ_FAILURE];
    return Promise.all(names.map((name) => readHead(storage, name)));
  }
}

export async function readHead(storage: KeyValueStorage, name: string): Promise<ReadResult<Head>> {
  const [head] = await readHeads(storage, [name]);
  return head;
}

async function readChunkedValue<Value>(
  storage: KeyValueStorage,
  { name, schema }: DocumentKey<Value>,
  chunks: ChunkSet,
): Promise<ReadResult<Value>> {
  try {
    const texts = await Promise.all(getChunkKeys(name, chunks).map((key) => storage.getItem(key)));
    const json = texts.join('');
    if (json.length !== chunks.length) return CORRUPT;
    return tryParseRecord(() => schema.parse(JSON.parse(json)));
  } catch {
    return READ_FAILURE;
  }
}

export function parseInlineValue<Value>(
  head: Head,
  schema: DocumentKey<Value>['schema'],
): ReadResult<Value> {
  return head.value === undefined ? CORRUPT : tryParseRecord(() => schema.parse(head.value));
}

export async function readDocument<Value>(
  storage: KeyValueStorage,
  key: DocumentKey<Value>,
): Promise<ReadResult<Value>> {
  const head = await readHead(storage, key.name);
  if (head.status !== 'found') return head;
  const { chunks } = head.value;
  return chunks ? readChunkedValue(storage, key, chunks) : parseInlineValue(head.value, key.schema);
}

/** Reads heads only. Counts one byte per character, which is exact for tracks. */
export async function measureDocumentsBytes(
  storage: KeyValueStorage,
  names: readonly string[],
): Promise<number> {
  let sizeBytes = 0;
  for (const batch of splitIntoBatches(names)) {
    for (const head of await readHeads(storage, batch)) {
      if (head.status !== 'found') continue;
      sizeBytes += JSON.stringify(head.value).length + (head.value.chunks?.length ?? 0);
    }
  }
  return sizeBytes;
}
