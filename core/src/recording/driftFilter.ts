import { getDistanceM, interpolateCoordinate } from '../geometry/sphere';
import { clamp } from '../math/clamp';
import type { Fix } from '../model/fix';
import type { Coordinate } from '../model/track';

/** Each setting moves from its first to its second value as a rest goes on. */
type RestRange = [moving: number, resting: number];

const POSITION_TIME_CONSTANT_SEC: RestRange = [1.5, 20];
/** In multiples of the fix's accuracy. */
const HOLD_RADIUS_FACTOR: RestRange = [1, 4];
const ELEVATION_DEAD_BAND_M: RestRange = [5, 20];

const MIN_HOLD_RADIUS_M = 5;
const MAX_HOLD_RADIUS_M = 60;
const ALTITUDE_TIME_CONSTANT_SEC = 25;
const SPEED_TIME_CONSTANT_SEC = 4;
const REST_START_SEC = 4;
const FULL_REST_SEC = 40;
/** The sensor measures speed by Doppler shift, which does not drift with the position. */
const MIN_MOVING_SPEED_MPS = 0.25;

/**
 * Keeps GPS drift out of a recording. The position is held until the low-passed fixes leave a
 * radius around it, and the elevation until they leave a dead band. Both widen during a rest.
 */
export interface DriftFilter {
  position: Coordinate;
  elevationM: number | null;
  speedMps: number;
  smoothedPosition: Coordinate;
  smoothedAltitudeM: number | null;
  /** Time since the last sign of movement. */
  stationarySec: number;
}

export function createDriftFilter({ lat, lon, altitudeM, speedMps }: Fix): DriftFilter {
  const position = { lat, lon };
  return {
    position,
    elevationM: altitudeM,
    speedMps: speedMps ?? 0,
    smoothedPosition: position,
    smoothedAltitudeM: altitudeM,
    stationarySec: 0,
  };
}

function getSmoothingWeight(elapsedSec: number, timeConstantSec: number): number {
  return 1 - Math.exp(-elapsedSec / timeConstantSec);
}

function getRestSetting([moving, resting]: RestRange, stationarySec: number): number {
  const restShare = clamp(
    (stationarySec - REST_START_SEC) / (FULL_REST_SEC - REST_START_SEC),
    0,
    1,
  );
  return moving + (resting - moving) * restShare;
}

function filterAltitude(
  filter: DriftFilter,
  altitudeM: number | null,
  elapsedSec: number,
  stationarySec: number,
) {
  if (altitudeM === null)
    return { elevationM: filter.elevationM, smoothedAltitudeM: filter.smoothedAltitudeM };
  const previousM = filter.smoothedAltitudeM ?? altitudeM;
  const smoothedAltitudeM =
    previousM +
    (altitudeM - previousM) * getSmoothingWeight(elapsedSec, ALTITUDE_TIME_CONSTANT_SEC);
  const deadBandM = getRestSetting(ELEVATION_DEAD_BAND_M, stationarySec);
  const elevationM = clamp(
    filter.elevationM ?? altitudeM,
    smoothedAltitudeM - deadBandM,
    smoothedAltitudeM + deadBandM,
  );
  return { elevationM, smoothedAltitudeM };
}

export function advanceDriftFilter(filter: DriftFilter, fix: Fix, elapsedSec: number): DriftFilter {
  const isMoving =
    (fix.speedMps ?? 0) >= MIN_MOVING_SPEED_MPS && filter.speedMps >= MIN_MOVING_SPEED_MPS;
  const stationarySec = isMoving ? 0 : filter.stationarySec + elapsedSec;
  // The interval that ends with this fix may be a signal gap, so it does not widen the limits yet.
  const restSec = Math.min(stationarySec, filter.stationarySec);

  const weight = getSmoothingWeight(
    elapsedSec,
    getRestSetting(POSITION_TIME_CONSTANT_SEC, restSec),
  );
  const smoothedPosition = interpolateCoordinate(filter.smoothedPosition, fix, weight);
  const holdRadiusM = Math.min(
    MAX_HOLD_RADIUS_M,
    Math.max(MIN_HOLD_RADIUS_M, fix.accuracyM) * getRestSetting(HOLD_RADIUS_FACTOR, restSec),
  );
  const hasLeftRadius = getDistanceM(filter.position, smoothedPosition) >= holdRadiusM;

  const derivedSpeedMps =
    restSec >= FULL_REST_SEC
      ? 0
      : getDistanceM(filter.smoothedPosition, smoothedPosition) / elapsedSec;
  const speedChangeMps = (fix.speedMps ?? derivedSpeedMps) - filter.speedMps;
  return {
    ...filterAltitude(filter, fix.altitudeM, elapsedSec, restSec),
    position: hasLeftRadius ? smoothedPosition : filter.position,
    speedMps:
      filter.speedMps + speedChangeMps * getSmoothingWeight(elapsedSec, SPEED_TIME_CONSTANT_SEC),
    smoothedPosition,
    stationarySec: hasLeftRadius ? 0 : stationarySec,
  };
}
