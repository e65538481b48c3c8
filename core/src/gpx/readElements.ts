import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { getEncoding } from 'encoding-sniffer/sniffer';
import type { SlicedTask } from '../tasks/slicedTask';
import { createElementReader, type GpxElement } from './elementReader';
import { GpxError } from './gpxError';

const BYTES_PER_SLICE = 16_384;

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

/** Reports the elements of a GPX file, each after its children, or throws a `GpxError`. */
export function* readElements(
  bytes: Uint8Array,
  onElement: (element: GpxElement) => void,
): SlicedTask<void> {
  const reader = createElementReader();
  for (const { text, endOffset } of decodePieces(bytes)) {
    reader.readPiece(text).forEach(onElement);
    yield endOffset / bytes.length;
  }
  reader.checkComplete();
}
