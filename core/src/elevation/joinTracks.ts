import { getDistanceM } from '../geometry/sphere';
import type { Track, TrackPoint } from '../model/track';

/** A step below 3 m is not corrected, since the statistics do not count it as ascent. */
const MIN_STEP_M = 3;

/** Starts at the position where the part before it ends. */
interface TrackPart {
  track: Track;
  /** Whether its elevations must stay as they are, like those of a recording or a file. */
  isFixed: boolean;
}

function getStepM(from: TrackPoint | undefined, to: TrackPoint): number {
  const stepM = from?.ele === undefined || to.ele === undefined ? 0 : to.ele - from.ele;
  return Math.abs(stepM) < MIN_STEP_M ? 0 : stepM;
}

function shiftPoint(point: TrackPoint, offsetM: number): TrackPoint {
  return offsetM === 0 || point.ele === undefined ? point : { ...point, ele: point.ele + offsetM };
}

/** Shifts the end of `track` by `offsetM`, and earlier points by less, down to 0 at `pivotIndex`. */
function tiltEnd(track: TrackPoint[], pivotIndex: number, offsetM: number): void {
  const distancesM = [0];
  for (let index = pivotIndex + 1; index < track.length; index++) {
    distancesM.push(
      distancesM[distancesM.length - 1] + getDistanceM(track[index - 1], track[index]),
    );
  }
  const lengthM = distancesM[distancesM.length - 1];
  if (lengthM === 0) return;
  distancesM.forEach((distanceM, index) => {
    track[pivotIndex + index] = shiftPoint(
      track[pivotIndex + index],
      (offsetM * distanceM) / lengthM,
    );
  });
}

/**
 * Joins parts into one track, with each shared point once. A device's altitude can be tens of
 * metres off the terrain, so the parts that are not fixed are shifted to meet their neighbours.
 */
export function joinTracks(parts: readonly TrackPart[]): Track {
  let joined: TrackPoint[] = [];
  let lastFixedIndex: number | undefined;
  for (const { track, isFixed } of parts) {
    const stepM = getStepM(joined.at(-1), track[0]);
    if (isFixed && stepM !== 0) {
      if (lastFixedIndex === undefined) joined = joined.map((point) => shiftPoint(point, stepM));
      else tiltEnd(joined, lastFixedIndex, stepM);
    }
    const isShifted = !isFixed && stepM !== 0;
    for (let index = joined.length === 0 ? 0 : 1; index < track.length; index++) {
      joined.push(isShifted ? shiftPoint(track[index], -stepM) : track[index]);
    }
    if (isFixed) lastFixedIndex = joined.length - 1;
  }
  return joined;
}
