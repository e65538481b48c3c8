import { z } from 'zod';

/**
 * A document is one head record. A small document's value is inside the head. A large one's is in
 * chunk records that the head names, so writing the head is the single step that commits it.
 */
const FORMAT_VERSION = 1;

const HEAD_PREFIX = 'document/';
const CHUNK_KEY_PATTERN = /^chunk\/\d+\/\d+\/(.+)$/;
const MAX_INLINE_LENGTH = 4000;
/** A UTF-16 code unit takes at most 3 bytes in UTF-8, so a chunk stays under 500 kB. */
const MAX_CHUNK_LENGTH = 160_000;
/** 1.6 GB of text. The limit keeps a corrupt count from exhausting memory. */
const MAX_CHUNK_COUNT = 10_000;

const chunkSetSchema = z.object({
  /** Differs between consecutive writes, so new chunks never replace the committed ones. */
  generation: z.int().positive(),
  count: z.int().positive().max(MAX_CHUNK_COUNT),
  /** Length of the joined chunks in UTF-16 code units. */
  length: z.int().positive(),
});
export type ChunkSet = z.infer<typeof chunkSetSchema>;

const headSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  value: z.unknown().optional(),
  chunks: chunkSetSchema.optional(),
  /** Set when a transaction has written the document. */
  transactionId: z.string().optional(),
  /** The text of the head that this transaction has replaced, for its rollback. */
  previousHead: z.string().optional(),
});
export type Head = z.infer<typeof headSchema>;

interface SerializedDocument {
  headText: string;
  chunkEntries: [key: string, text: string][];
}

export function getHeadKey(name: string): string {
  return HEAD_PREFIX + name;
}

/** Returns the name of the document to which a head key or a chunk key belongs. */
export function getDocumentName(key: string): string {
  return CHUNK_KEY_PATTERN.exec(key)?.[1] ?? key.slice(HEAD_PREFIX.length);
}

export function filterDocumentNames(keys: readonly string[], namePrefix: string): string[] {
  const keyPrefix = getHeadKey(namePrefix);
  return keys
    .filter((key) => key.startsWith(keyPrefix))
    .map((key) => key.slice(HEAD_PREFIX.length));
}

export function getChunkKeys(name: string, chunks: ChunkSet | undefined): string[] {
  if (!chunks) return [];
  return Array.from(
    { length: chunks.count },
    (_, index) => `chunk/${chunks.generation}/${index}/${name}`,
  );
}

export function groupChunkKeysByName(keys: readonly string[]): Map<string, string[]> {
  const chunkKeysByName = new Map<string, string[]>();
  for (const key of keys) {
    const name = CHUNK_KEY_PATTERN.exec(key)?.[1];
    if (name !== undefined) chunkKeysByName.set(name, [...(chunkKeysByName.get(name) ?? []), key]);
  }
  return chunkKeysByName;
}

/** Returns the newest generation among the `chunkKeys` of one document, or 0 with none. */
export function findLatestGeneration(chunkKeys: readonly string[]): number {
  return chunkKeys.reduce((latest, key) => Math.max(latest, Number(key.split('/')[1])), 0);
}

function isHighSurrogate(codeUnit: number): boolean {
  return codeUnit >= 0xd800 && codeUnit <= 0xdbff;
}

/** Never splits a surrogate pair: the conversion to UTF-8 would replace both halves. */
function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + MAX_CHUNK_LENGTH;
    if (isHighSurrogate(text.charCodeAt(end - 1))) end--;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

export function serializeDocument(
  name: string,
  json: string,
  previousGeneration: number,
  transactionFields?: Pick<Head, 'transactionId' | 'previousHead'>,
): SerializedDocument {
  const head = { version: FORMAT_VERSION, ...transactionFields };
  if (json.length <= MAX_INLINE_LENGTH) {
    return { headText: `${JSON.stringify(head).slice(0, -1)},"value":${json}}`, chunkEntries: [] };
  }
  const texts = splitIntoChunks(json);
  const generation = previousGeneration + 1;
  const chunks = { generation, count: texts.length, length: json.length };
  return {
    headText: JSON.stringify({ ...head, chunks }),
    chunkEntries: getChunkKeys(name, chunks).map((key, index) => [key, texts[index]]),
  };
}

/** Throws when `headText` is not a head of this format version. */
export function parseHead(headText: string): Head {
  return headSchema.parse(JSON.parse(headText));
}
