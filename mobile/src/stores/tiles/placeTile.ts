import { utf8toString } from '@exodus/bytes/utf8.js';
import { type PlaceRecord, placeRecordSchema } from '@forcella/core/places/placeRecord';
import type { SlicedTask } from '@forcella/core/tasks/slicedTask';

/** `bytes` must come from the tile store, which validates a tile before it stores it. */
export function decodePlaceTile(bytes: Uint8Array | null): PlaceRecord[] {
  return bytes?.length ? (JSON.parse(utf8toString(bytes)) as PlaceRecord[]) : [];
}

export function* validatePlaceTile(bytes: Uint8Array): SlicedTask<void> {
  const records = decodePlaceTile(bytes);
  for (const [index, record] of records.entries()) {
    placeRecordSchema.parse(record);
    yield index / records.length;
  }
}
