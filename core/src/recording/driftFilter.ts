import { getDistanceM, interpolateCoordinate } from '../geometry/sphere';
import { clamp } from '../math/clamp';
import type { Fix } from '../model/fix';
import type { Coordinate } from '../model/track';
import { getSmoothingWeight, smoothValue } from './lowPass';
import { advanceMotion, createMotion, getErrorRadiusM, type Motion } from './motionDetector';

/** How far the position may be from the smoothed fixes, in multiples of the error radius. */
const HOLD_RADIUS_FACTORS = { measured: 2, inferred: 1, resting: 4 };
const MAX_HOLD_RADIUS_M = 60;
/** Lets a position that has fallen behind catch up. It also limits what drift adds. */
const CATCH_UP_FACTOR = 1.02;
/** Positions are smoothed over this share of the error radius, whatever the speed. */
const SMOOTHING_LENGTH_FACTOR = 0.15;
const ASSUMED_SPEEDS_MPS = { inferred: 0.7, resting: 0.1 };
const INFERRED_SPEED_TIME_CONSTANT_SEC = 15;

const ALTITUDE_TIME_CONSTANT_SEC = 25;
const ELEVATION_DEAD_BANDS_M = { measured: 5, inferred: 5, resting: 20 };

/**
 * Keeps GPS drift out of a recording. The position follows the fixes no faster than the sensor's
 * speed. With no such speed it is held until they leave a radius around it, and the elevation
 * until they leave a dead band. Both are wider during a rest.
 */
export interface DriftFilter {
  position: Coordinate;
  elevationM: number | null;
  speedMps: number;
  motion: Motion;
  smoothedPosition: Coordinate;
  smoothedAltitudeM: number | null;
}

interface FilterInput {
  fix: Fix;
  motion: Motion;
  elapsedSec: number;
}

export function createDriftFilter(fix: Fix): DriftFilter {
  const position = { lat: fix.lat, lon: fix.lon };
  return {
    position,
    elevationM: fix.altitudeM,
    speedMps: fix.speedMps ?? 0,
    motion: createMotion(fix),
    smoothedPosition: position,
    smoothedAltitudeM: fix.altitudeM,
  };
}

function filterAltitude(filter: DriftFilter, { fix, motion, elapsedSec }: FilterInput) {
  if (fix.altitudeM === null) return {};
  const smoothedAltitudeM = smoothValue(
    filter.smoothedAltitudeM ?? fix.altitudeM,
    fix.altitudeM,
    elapsedSec,
    ALTITUDE_TIME_CONSTANT_SEC,
  );
  const deadBandM = ELEVATION_DEAD_BANDS_M[motion.kind];
  const elevationM = clamp(
    filter.elevationM ?? fix.altitudeM,
    smoothedAltitudeM - deadBandM,
    smoothedAltitudeM + deadBandM,
  );
  return { elevationM, smoothedAltitudeM };
}

/** Returns how far the position moves toward a smoothed fix that is `gapM` away. */
function getStepM(gapM: number, { fix, motion, elapsedSec }: FilterInput): number {
  const radiusM = Math.min(
    MAX_HOLD_RADIUS_M,
    getErrorRadiusM(fix) * HOLD_RADIUS_FACTORS[motion.kind],
  );
  switch (motion.kind) {
    case 'measured':
      return clamp((fix.speedMps ?? 0) * CATCH_UP_FACTOR * elapsedSec, gapM - radiusM, gapM);
    case 'inferred':
      // Closing the whole gap would add drift, and closing none of the radius would cut hairpins.
      return gapM > radiusM ? gapM - radiusM / 2 : 0;
    case 'resting':
      return Math.max(0, gapM - radiusM);
  }
}

function filterPosition(filter: DriftFilter, input: FilterInput) {
  const { fix, motion, elapsedSec } = input;
  const speedMps =
    motion.kind === 'measured' ? motion.sensorSpeedMps : ASSUMED_SPEEDS_MPS[motion.kind];
  const timeConstantSec = (SMOOTHING_LENGTH_FACTOR * getErrorRadiusM(fix)) / speedMps;
  const weight = getSmoothingWeight(elapsedSec, timeConstantSec);
  const smoothedPosition = interpolateCoordinate(filter.smoothedPosition, fix, weight);
  const gapM = getDistanceM(filter.position, smoothedPosition);
  const stepM = getStepM(gapM, input);
  const position =
    stepM > 0
      ? interpolateCoordinate(filter.position, smoothedPosition, stepM / gapM)
      : filter.position;
  return { smoothedPosition, position, speedMps: getSpeedMps(filter, stepM, input) };
}

function getSpeedMps(filter: DriftFilter, stepM: number, { motion, elapsedSec }: FilterInput) {
  if (motion.kind === 'resting') return 0;
  if (motion.kind === 'measured') return motion.sensorSpeedMps;
  const stepSpeedMps = stepM / elapsedSec;
  return smoothValue(filter.speedMps, stepSpeedMps, elapsedSec, INFERRED_SPEED_TIME_CONSTANT_SEC);
}

export function advanceDriftFilter(filter: DriftFilter, fix: Fix, elapsedSec: number): DriftFilter {
  const motion = advanceMotion(filter.motion, fix, elapsedSec);
  const input = { fix, motion, elapsedSec };
  return { ...filter, motion, ...filterPosition(filter, input), ...filterAltitude(filter, input) };
}
