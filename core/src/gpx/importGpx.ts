import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { getEncoding } from 'encoding-sniffer/sniffer';
import { normalizeName } from '../model/name';
import type { SlicedTask } from '../tasks/slicedTask';
import { createContentCollector, type GpxImport } from './contentCollector';
import { createElementReader } from './elementReader';
import { GpxError } from './gpxError';
import { MAX_GPX_SIZE_BYTES } from './gpxModel';

const BYTES_PER_SLICE = 16_384;
const DEFAULT_NAME = 'GPX';

/** Lets a caller refuse a file before it reads the bytes. */
export function checkGpxSize(sizeBytes: number): void {
  if (sizeBytes > MAX_GPX_SIZE_BYTES) throw new GpxError('tooLarge', String(sizeBytes));
}

function* decodePieces(bytes: Uint8Array): Generator<{ text: string; endOffset: number }> {
  const encoding = getEncoding(bytes, { defaultEncoding: 'UTF-8' });
  try {
    const decoder = new TextDecoder(encoding, { fatal: true });
    for (let offset = 0; offset < bytes.length; offset += BYTES_PER_SLICE) {
      const endOffset = Math.min(bytes.length, offset + BYTES_PER_SLICE);
      yield {
        text: decoder.decode(bytes.subarray(offset, endOffset), { stream: true }),
        endOffset,
      };
    }
  } catch {
    throw new GpxError('invalidEncoding', encoding);
  }
}

/**
 * Reads the tracks, routes and waypoints of a GPX 1.0 or 1.1 file, or throws a `GpxError`. An item
 * with no name takes the name in the file's metadata, or else `fileName`.
 */
export function* importGpx(bytes: Uint8Array, fileName: string): SlicedTask<GpxImport> {
  checkGpxSize(bytes.length);
  if (bytes.length === 0) throw new GpxError('empty');
  const reader = createElementReader();
  const collector = createContentCollector();
  for (const { text, endOffset } of decodePieces(bytes)) {
    reader.readPiece(text).forEach((element) => collector.addElement(element));
    yield endOffset / bytes.length;
  }
  reader.checkComplete();
  const baseName = normalizeName(fileName.replace(/(\.gpx|\.xml)+$/i, ''));
  return collector.finishContent(baseName || DEFAULT_NAME);
}
