import type { Track } from '../model/track';

/** Keeps about `targetCount` evenly spread points, and the ends of every segment. For drawing only. */
export function thinTrack(track: Track, targetCount: number): Track {
  if (track.length <= targetCount) return track;
  const stride = track.length / targetCount;
  const lastIndex = track.length - 1;
  const points = [];
  for (let index = 0, nextIndex = 0; index < lastIndex; index++) {
    const isDue = index >= nextIndex;
    if (isDue) nextIndex += stride;
    if (isDue || track[index].isAfterBreak || track[index + 1].isAfterBreak)
      points.push(track[index]);
  }
  points.push(track[lastIndex]);
  return points;
}
