import Flatbush from 'flatbush';
import { RADIANS_PER_DEGREE } from '../geometry/angles';
import { getDistanceM } from '../geometry/sphere';
import type { Track } from '../model/track';
import type { SlicedTask } from '../tasks/slicedTask';

/** No track point lies further than this from the segment that replaces it. */
const MAX_DEVIATION_M = 0.5;
const SEGMENTS_PER_SLICE = 100;

/**
 * The straight segments of a track in an R-tree. A segment spans all consecutive points that lie in
 * line, so a search costs the same however densely the track was sampled.
 */
export interface SegmentIndex {
  /** Index of each segment's first track point, ascending. */
  fromIndexes: Uint32Array;
  toIndexes: Uint32Array;
  /** Boxes in degrees, with longitudes multiplied by `lonScale` so that both axes are alike. */
  tree: Flatbush;
  lonScale: number;
}

function findSegmentEnd(track: Track, distancesM: Float64Array, fromIndex: number): number {
  let toIndex = fromIndex;
  while (toIndex + 1 < track.length && !track[toIndex + 1].isAfterBreak) {
    if (toIndex > fromIndex) {
      // A path lies within the ellipse that has its ends as foci and its length as major axis.
      const pathM = distancesM[toIndex + 1] - distancesM[fromIndex];
      const chordM = getDistanceM(track[fromIndex], track[toIndex + 1]);
      if (pathM * pathM - chordM * chordM > 4 * MAX_DEVIATION_M * MAX_DEVIATION_M) break;
    }
    toIndex++;
  }
  return toIndex;
}

/** No segment spans a break. A point between two breaks becomes a segment of length 0. */
export function* buildSegmentIndex(
  track: Track,
  distancesM: Float64Array,
): SlicedTask<SegmentIndex> {
  const fromIndexes: number[] = [];
  const toIndexes: number[] = [];
  for (let fromIndex = 0; fromIndex < track.length;) {
    if (fromIndexes.length % SEGMENTS_PER_SLICE === 0) yield fromIndex / track.length / 2;
    const toIndex = findSegmentEnd(track, distancesM, fromIndex);
    fromIndexes.push(fromIndex);
    toIndexes.push(toIndex);
    const isContinued = toIndex + 1 < track.length && !track[toIndex + 1].isAfterBreak;
    fromIndex = isContinued ? toIndex : toIndex + 1;
  }

  const lonScale = Math.cos(track[track.length >> 1].lat * RADIANS_PER_DEGREE);
  const tree = new Flatbush(fromIndexes.length);
  for (let index = 0; index < fromIndexes.length; index++) {
    if (index % SEGMENTS_PER_SLICE === 0) yield (1 + index / fromIndexes.length) / 2;
    const from = track[fromIndexes[index]];
    const to = track[toIndexes[index]];
    tree.add(
      Math.min(from.lon, to.lon) * lonScale,
      Math.min(from.lat, to.lat),
      Math.max(from.lon, to.lon) * lonScale,
      Math.max(from.lat, to.lat),
    );
  }
  tree.finish();
  return {
    fromIndexes: new Uint32Array(fromIndexes),
    toIndexes: new Uint32Array(toIndexes),
    tree,
    lonScale,
  };
}
