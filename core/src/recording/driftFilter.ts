import { getDistanceM, interpolateCoordinate } from '../geometry/sphere';
import { clamp } from '../math/clamp';
import type { Fix } from '../model/fix';
import type { Coordinate } from '../model/track';

/** Each setting moves from its first to its second value as a rest goes on. */
type RestRange = [moving: number, resting: number];

const POSITION_TIME_CONSTANT_SEC: RestRange = [2.5, 20];
/** In multiples of the fix's accuracy. */
const HOLD_RADIUS_FACTOR: RestRange = [1, 4];
const ELEVATION_DEAD_BAND_M: RestRange = [5, 20];

const MIN_HOLD_RADIUS_M = 5;
const MAX_HOLD_RADIUS_M = 60;
/** After this time the hold center is fixed, so that even the slowest walker leaves its radius. */
const HOLD_CENTER_SETTLING_SEC = 120;
const ALTITUDE_TIME_CONSTANT_SEC = 25;
const SPEED_TIME_CONSTANT_SEC = 4;
const REST_START_SEC = 4;
const FULL_REST_SEC = 40;
/** The sensor measures speed by Doppler shift, which does not drift with the position. */
const MIN_MOVING_SPEED_MPS = 0.25;
/** From this speed, drift is small beside the movement, and filtering would only cut corners. */
const MIN_UNFILTERED_SPEED_MPS = 3;

/**
 * Keeps GPS drift out of a recording. The position is held until the low-passed fixes leave a
 * radius around it, and the elevation until they leave a dead band. Both widen during a rest.
 */
export interface DriftFilter {
  position: Coordinate;
  elevationM: number | null;
  speedMps: number;
  smoothedPosition: Coordinate;
  /** Starts at `position` and settles in the middle of the drifting fixes. */
  holdCenter: Coordinate;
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
    holdCenter: position,
    smoothedAltitudeM: altitudeM,
    stationarySec: 0,
  };
}

function getSmoothingWeight(elapsedSec: number, timeConstantSec: number): number {
  return 1 - Math.exp(-elapsedSec / timeConstantSec);
}

/** Both the sensor's speed and its recent mean must agree, since single readings can spike. */
function isAtLeastAsFast(filter: DriftFilter, fix: Fix, speedMps: number): boolean {
  return Math.min(fix.speedMps ?? 0, filter.speedMps) >= speedMps;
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

function filterPosition(filter: DriftFilter, fix: Fix, elapsedSec: number, restSec: number) {
  const isFast = isAtLeastAsFast(filter, fix, MIN_UNFILTERED_SPEED_MPS);
  const timeConstantSec = getRestSetting(POSITION_TIME_CONSTANT_SEC, restSec);
  const weight = isFast ? 1 : getSmoothingWeight(elapsedSec, timeConstantSec);
  const smoothedPosition = interpolateCoordinate(filter.smoothedPosition, fix, weight);
  const radiusM =
    Math.max(MIN_HOLD_RADIUS_M, fix.accuracyM) * getRestSetting(HOLD_RADIUS_FACTOR, restSec);
  if (
    isFast ||
    getDistanceM(filter.holdCenter, smoothedPosition) >= Math.min(MAX_HOLD_RADIUS_M, radiusM)
  ) {
    return { smoothedPosition, position: smoothedPosition, holdCenter: smoothedPosition };
  }
  const centerWeight =
    restSec < HOLD_CENTER_SETTLING_SEC
      ? getSmoothingWeight(elapsedSec, HOLD_CENTER_SETTLING_SEC)
      : 0;
  const holdCenter = interpolateCoordinate(filter.holdCenter, smoothedPosition, centerWeight);
  return { smoothedPosition, position: filter.position, holdCenter };
}

export function advanceDriftFilter(filter: DriftFilter, fix: Fix, elapsedSec: number): DriftFilter {
  const isMoving = isAtLeastAsFast(filter, fix, MIN_MOVING_SPEED_MPS);
  // The interval that ends with this fix may be a signal gap, so it does not count as rest yet.
  const restSec = isMoving ? 0 : filter.stationarySec;
  const positions = filterPosition(filter, fix, elapsedSec, restSec);
  const isHeld = positions.position === filter.position;

  const smoothedStepM = getDistanceM(filter.smoothedPosition, positions.smoothedPosition);
  const speedMps = fix.speedMps ?? (restSec >= FULL_REST_SEC ? 0 : smoothedStepM / elapsedSec);
  const speedWeight = getSmoothingWeight(elapsedSec, SPEED_TIME_CONSTANT_SEC);
  return {
    ...positions,
    ...filterAltitude(filter, fix.altitudeM, elapsedSec, restSec),
    speedMps: filter.speedMps + (speedMps - filter.speedMps) * speedWeight,
    stationarySec: isHeld && !isMoving ? restSec + elapsedSec : 0,
  };
}
