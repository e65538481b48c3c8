import { reverseTrack, type Track, type TrackPoint } from '../../model/track';
import { locateValue } from '../../math/locateValue';
import { findPasses } from '../../route-index/projection';
import { buildRouteIndex, getElevationMAt, type RouteIndex } from '../../route-index/routeIndex';
import type { SlicedTask } from '../../tasks/slicedTask';

/** Two passages within 8 m are one spot. The legs of a switchback are so only at its bend. */
const MAX_LOOP_GAP_M = 8;
/** Tells a bridge from the path below it. */
const MAX_LOOP_RISE_M = 15;
/** A shorter loop is a bend, or the drift of a rest. */
const MIN_LOOP_LENGTH_M = 60;
const CHECK_SPACING_M = 10;
const POINTS_PER_SLICE = 100;

/** Returns the index at which the track goes on after its last return to point `index`. */
function findIndexAfterLoop(trackIndex: RouteIndex, index: number): number {
  const { track, distancesM } = trackIndex;
  const { ele } = track[index];
  const lastReturn = findPasses(trackIndex, track[index], MAX_LOOP_GAP_M)
    .filter(({ distanceAlongM }) => {
      if (distanceAlongM - distancesM[index] < MIN_LOOP_LENGTH_M) return false;
      const returnEle = getElevationMAt(trackIndex, distanceAlongM);
      return (
        ele === undefined || returnEle === null || Math.abs(returnEle - ele) <= MAX_LOOP_RISE_M
      );
    })
    .at(-1);
  return lastReturn ? locateValue(distancesM, lastReturn.distanceAlongM).toIndex : index + 1;
}

/** Returns a recording from its end to its start, without its loops and the dead ends it tried. */
export function* retraceTrack(recordedTrack: Track): SlicedTask<TrackPoint[]> {
  if (recordedTrack.length === 0) return [];
  const trackIndex = yield* buildRouteIndex(reverseTrack(recordedTrack));
  const { track, distancesM } = trackIndex;
  const points: TrackPoint[] = [];
  let checkedM = -Infinity;
  for (let index = 0; index < track.length;) {
    if (points.push(track[index]) % POINTS_PER_SLICE === 0) yield index / track.length;
    if (distancesM[index] - checkedM < CHECK_SPACING_M) {
      index++;
    } else {
      checkedM = distancesM[index];
      index = findIndexAfterLoop(trackIndex, index);
    }
  }
  return points;
}
