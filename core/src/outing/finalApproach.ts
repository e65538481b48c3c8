import { getDistanceM } from '../geometry/sphere';
import type { FilteredFix } from '../location/locationFilter';
import type { Coordinate } from '../model/track';

/** The approach goes on while the user gets this much closer within this time. */
const MIN_GAIN_M = 2;
const MAX_GAIN_DURATION_SEC = 20;

/** Guidance arrives some way before the finish. This is the closest that the user has come since. */
export interface FinalApproach {
  finish: Coordinate;
  distanceM: number;
  timeSec: number;
}

export function createFinalApproach(
  finish: Coordinate,
  { fix, timeSec }: FilteredFix,
): FinalApproach {
  return { finish, distanceM: getDistanceM(fix, finish), timeSec };
}

/** Returns `previous` itself unless `filteredFix` continues the approach. */
export function updateFinalApproach(
  previous: FinalApproach,
  filteredFix: FilteredFix,
): FinalApproach {
  const hasEnded = filteredFix.timeSec - previous.timeSec > MAX_GAIN_DURATION_SEC;
  if (hasEnded || filteredFix.quality !== 'usable') return previous;
  const next = createFinalApproach(previous.finish, filteredFix);
  return previous.distanceM - next.distanceM >= MIN_GAIN_M ? next : previous;
}
