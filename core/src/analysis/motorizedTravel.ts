import { getRoutingProfile, type Activity } from '../model/activity';
import { isOnSnow } from './hazard';

/** No user holds these speeds over this distance under their own power. */
export const MIN_MOTORIZED_DISTANCE_M = 1000;
export const MOTORIZED_SPEEDS_MPS = { onFoot: 8, coasting: 14 };
/** On a descent steeper than this, a bike or skis can be as fast as a car. */
const MAX_LEVEL_GRADIENT = 0.01;

interface TravelSection {
  distanceM: number;
  durationSec: number;
  /** Negative downhill. `null` where a height is unknown. */
  riseM: number | null;
}

export function canCoast(activity: Activity): boolean {
  return isOnSnow(activity) || getRoutingProfile(activity) !== 'hike';
}

export function isDescent(distanceM: number, riseM: number): boolean {
  return -riseM > distanceM * MAX_LEVEL_GRADIENT;
}

/** Whether a section of at least `MIN_MOTORIZED_DISTANCE_M` was covered too fast for `activity`. */
export function isMotorized(
  activity: Activity,
  { distanceM, durationSec, riseM }: TravelSection,
): boolean {
  if (!canCoast(activity)) return distanceM > MOTORIZED_SPEEDS_MPS.onFoot * durationSec;
  const isFast = distanceM > MOTORIZED_SPEEDS_MPS.coasting * durationSec;
  return isFast && riseM !== null && !isDescent(distanceM, riseM);
}
