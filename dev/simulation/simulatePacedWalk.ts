import type { GuidedRoute } from '@forcella/core/guidance/session/guidedRoute';
import type { Fix } from '@forcella/core/model/fix';
import {
  getBearingDegAt,
  getCoordinateAt,
  getElevationMAt,
} from '@forcella/core/route-index/routeIndex';
import { getDurationsSec, sumDurationsSec } from '@forcella/core/statistics/timeProfile';
import type { GpsError } from './gpsError';

/** Returns one fix a second along `route`, at the speed of its activity on each gradient. */
export function simulatePacedWalk(
  { routeIndex, timeProfile }: GuidedRoute,
  startTimestampMs: number,
  addError: GpsError,
): Fix[] {
  const fixes: Fix[] = [];
  for (let distanceM = 0; distanceM + 1 <= routeIndex.totalDistanceM;) {
    const timestampMs = startTimestampMs + fixes.length * 1000;
    const speedMps = 1 / sumDurationsSec(getDurationsSec(timeProfile, distanceM, distanceM + 1));
    fixes.push({
      ...addError(getCoordinateAt(routeIndex, distanceM), timestampMs),
      timestampMs,
      speedMps,
      altitudeM: getElevationMAt(routeIndex, distanceM),
      headingDeg: getBearingDegAt(routeIndex, distanceM),
    });
    distanceM += speedMps;
  }
  return fixes;
}
