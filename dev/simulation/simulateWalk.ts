import { clampToRange } from '@forcella/core/math/clampToRange';
import type { Fix } from '@forcella/core/model/fix';
import type { Track } from '@forcella/core/model/track';
import {
  createRouteIndex,
  getBearingDegAt,
  getCoordinateAt,
  getElevationMAt,
} from '@forcella/core/route-index/routeIndex';
import { GPS_PROFILES, type GpsError } from './gpsError';

interface Rest {
  /** Distance along the walked path. */
  distanceM: number;
  durationSec: number;
}

export interface WalkOptions {
  speedMps?: number;
  intervalSec?: number;
  startTimestampMs?: number;
  /** In the order of their distances. */
  rests?: Rest[];
  /** Without it, the fixes are exact. */
  addError?: GpsError;
}

function getWalkedDistanceM(elapsedSec: number, speedMps: number, rests: Rest[]): number {
  const movingSec = rests.reduce(
    (remainingSec, { distanceM, durationSec }) =>
      remainingSec - clampToRange(remainingSec - distanceM / speedMps, 0, durationSec),
    elapsedSec,
  );
  return movingSec * speedMps;
}

/** Returns the fixes of a walk or ride along `path`, from its first point to its last. */
export function simulateWalk(
  path: Track,
  {
    speedMps = 1.1,
    intervalSec = 1,
    startTimestampMs = 0,
    rests = [],
    addError = (position) => ({ ...position, accuracyM: GPS_PROFILES.open.accuracyM }),
  }: WalkOptions = {},
): Fix[] {
  const pathIndex = createRouteIndex(path);
  const restSec = rests.reduce((sum, { durationSec }) => sum + durationSec, 0);
  const intervalCount = Math.ceil((pathIndex.totalDistanceM / speedMps + restSec) / intervalSec);
  return Array.from({ length: intervalCount + 1 }, (_, index) => {
    const timestampMs = startTimestampMs + index * intervalSec * 1000;
    const distanceM = getWalkedDistanceM(index * intervalSec, speedMps, rests);
    const previousDistanceM = getWalkedDistanceM((index - 1) * intervalSec, speedMps, rests);
    const isMoving = distanceM - previousDistanceM > (speedMps * intervalSec) / 2;
    return {
      ...addError(getCoordinateAt(pathIndex, distanceM), timestampMs),
      timestampMs,
      altitudeM: getElevationMAt(pathIndex, distanceM),
      speedMps: isMoving ? speedMps : 0,
      headingDeg: isMoving ? getBearingDegAt(pathIndex, distanceM) : null,
    };
  });
}
