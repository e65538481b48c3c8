import type { TrackPoint } from '../model/track';
import type { SlicedTask } from '../tasks/slicedTask';
import { GpxError } from './gpxError';
import { createCoordinateError, parsePosition } from './pointValues';
import { readElements } from './readElements';

function requireFinite(value: number, text: string): number {
  if (!Number.isFinite(value)) throw new GpxError('malformed', text);
  return value;
}

/** Reads back the one track that `writeGpx` wrote, with none of an import's limits and filters. */
export function* readExactTrack(bytes: Uint8Array): SlicedTask<TrackPoint[]> {
  const track: TrackPoint[] = [];
  let isAfterBreak = false;
  yield* readElements(bytes, ({ kind, fields }) => {
    if (kind === 'segment') isAfterBreak = true;
    if (kind !== 'point') return;
    const point = parsePosition(fields);
    if (!point) throw createCoordinateError(fields);
    const { ele, time } = fields;
    if (ele !== undefined) point.ele = requireFinite(Number(ele), ele);
    if (time !== undefined) point.timestampMs = requireFinite(Date.parse(time), time);
    if (isAfterBreak) point.isAfterBreak = true;
    isAfterBreak = false;
    track.push(point);
  });
  return track;
}
