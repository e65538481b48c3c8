import './installZipGlobals';
import type { SlicedTask } from '@forcella/core/tasks/slicedTask';
import { ERR_UNSUPPORTED_COMPRESSION } from '@zip.js/zip.js';
import { Inflate } from 'fflate';
import type { TransformStream as WebTransformStream } from 'web-streams-polyfill';
import { runInSlices } from '../../tasks/runInSlices';

declare const TransformStream: typeof WebTransformStream;

/** Inflates to about 130 kB of GPX, and to 17 MB at most. */
const SLICE_SIZE_BYTES = 16 * 1024;

function* pushChunk(inflate: Inflate, chunk: Uint8Array): SlicedTask<void> {
  for (let offset = 0; offset < chunk.length; offset += SLICE_SIZE_BYTES) {
    inflate.push(chunk.subarray(offset, offset + SLICE_SIZE_BYTES));
    yield offset / chunk.length;
  }
}

/**
 * A `DecompressionStream` for zip.js. Its own leaves a 32 kB window per entry until Hermes's next
 * full collection, which adds up to 800 MB for 10,000 routes.
 */
export class InflateStream extends TransformStream<Uint8Array, Uint8Array> {
  constructor(format?: string) {
    if (format !== 'deflate-raw') throw new TypeError(ERR_UNSUPPORTED_COMPRESSION);
    let inflate: Inflate | undefined;
    super({
      transform(chunk, controller) {
        inflate ??= new Inflate((bytes) => controller.enqueue(bytes));
        return runInSlices(pushChunk(inflate, chunk));
      },
      flush() {
        inflate?.push(new Uint8Array(0), true);
        // Releases the window before the stream itself is collected.
        inflate = undefined;
      },
    });
  }
}
