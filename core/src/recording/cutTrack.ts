import type { Track } from '../model/track';

/** Returns `track` without the points at its end that are later than `timestampMs`. */
export function cutTrackAfter(track: Track, timestampMs: number): Track {
  let pointCount = track.length;
  while (pointCount > 1 && (track[pointCount - 1].timestampMs ?? 0) > timestampMs) pointCount--;
  return track.slice(0, pointCount);
}
