import { getBearingDeg, getDistanceM } from '../geometry/sphere';
import type { Landmark } from '../junctions/junctionTile';
import { findMinimum } from '../math/findMinimum';
import type { Fix } from '../model/fix';

/** A hut or a summit is about this wide. */
const MIN_DIRECTION_DISTANCE_M = 25;

export type NamedLandmark = Landmark & { name: string };

export interface NearestLandmark {
  landmark: NamedLandmark;
  distanceM: number;
  /** From the landmark to the fix, as a caller tells it. `null` when the fix is at the landmark. */
  bearingDeg: number | null;
}

export function findNearestLandmark(
  landmarks: readonly NamedLandmark[],
  fix: Fix,
): NearestLandmark | null {
  const landmark = findMinimum(landmarks, (candidate) => getDistanceM(candidate, fix));
  if (!landmark) return null;
  const distanceM = getDistanceM(landmark, fix);
  const bearingDeg = distanceM < MIN_DIRECTION_DISTANCE_M ? null : getBearingDeg(landmark, fix);
  return { landmark, distanceM, bearingDeg };
}
