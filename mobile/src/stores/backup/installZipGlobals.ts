import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { ReadableStream, TransformStream, WritableStream } from 'web-streams-polyfill';

// zip.js needs these when it is imported, and Hermes has none of them.
if (!('TransformStream' in globalThis)) {
  Object.assign(globalThis, { ReadableStream, TransformStream, WritableStream });
}
if (!('TextDecoder' in globalThis)) Object.assign(globalThis, { TextDecoder });
