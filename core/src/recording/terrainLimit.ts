import { getTerrainToleranceM } from '../elevation/terrainTolerance';
import { clampToRange } from '../math/clampToRange';
import { smoothValue } from '../math/lowPass';
import type { Coordinate } from '../model/track';
import type { Ground } from '../terrain/heightTile';
import type { HeightLimit } from './slope';

/** Returns `undefined` where the terrain is unknown. */
export type GroundReader = (coordinate: Coordinate) => Ground | undefined;

/** One cell of the elevation model. */
const SAMPLING_DISTANCE_M = 25;
/** At climbing pace, the speed can be 0. */
const SAMPLING_INTERVAL_SEC = 10;
/** The model rounds off summits and valleys, so a slope can exceed its terrain by this factor. */
const MAX_RELIEF_FACTOR = 1.25;
/** The model's error on level ground. It is below `MIN_REVERSAL_M`, so no slope begins there. */
const LEVEL_TOLERANCE_M = 2;
/** Drift stays below this. A larger excess is real, as in a cable car or on a rock tower. */
const MAX_OFFSET_M = 50;
/** Drift also stays below this multiple of its estimate, which is 12 to 30 m for smooth altitudes. */
const MAX_OFFSET_DEVIATIONS = 30;
/** A real excess is added to the height at this rate, so that the profile has no step. */
const RELEASE_RATE_MPS = 0.5;
/** Time constant in which the height returns to the sensor's, if that also nears the terrain's. */
const FAST_DECAY_SEC = 120;
/** Otherwise the return flattens or raises real hills, and only corrects the absolute height. */
const SLOW_DECAY_SEC = 7200;

/**
 * GPS altitudes drift by 10 to 20 m within minutes, which looks like a hill. `limitHeightM`
 * takes from a slope's `sensorHeightM` what the terrain does not explain. The terrain never moves
 * the height by itself, so a bridge, a forest edge or a cliff beside the way adds no ascent.
 */
export function createTerrainLimit(readGround: GroundReader) {
  let sampledAtSec = -Infinity;
  let groundM: number | undefined;
  let toleranceM = 0;
  /** `groundM`, smoothed like the sensor's height, so that both lag alike. */
  let terrainM = 0;
  /** The sensor's height minus the limited one is the sum of these. Only `offsetM` decays. */
  let takenOffsetM = 0;
  let offsetM = 0;
  /** Over all readings of the ground. */
  let offsetSumM = 0;
  let readingCount = 0;

  /** 1 in a climb, and -1 in a descent. */
  let direction = 1;
  /** The limited height, and the terrain's, where the slope began. */
  let startHeightM = 0;
  let startTerrainM = 0;
  /** Their maxima in a climb, or their minima in a descent. */
  let extremeHeightM = 0;
  let extremeTerrainM = 0;
  /** Whether the offset has exceeded any drift, which lifts the limits for this slope. */
  let isOffGround = false;

  function startSlope(): void {
    startHeightM = extremeHeightM;
    startTerrainM = extremeTerrainM;
    isOffGround = false;
  }

  function updateGround(coordinate: Coordinate, heightM: number): void {
    const ground = readGround(coordinate);
    if (ground) toleranceM = LEVEL_TOLERANCE_M + getTerrainToleranceM(ground.gradient);
    if (ground && groundM === undefined) {
      extremeHeightM = heightM;
      extremeTerrainM = terrainM = ground.heightM;
      startSlope();
    }
    groundM = ground?.heightM;
    offsetSumM += offsetM;
    readingCount++;
  }

  function decayOffset(heightM: number, stepSec: number): void {
    const expectedHeightM = startHeightM + terrainM - startTerrainM;
    const isNearingTerrain = groundM !== undefined && offsetM * (expectedHeightM - heightM) > 0;
    const decaySec = isNearingTerrain ? FAST_DECAY_SEC : SLOW_DECAY_SEC;
    offsetM = smoothValue(offsetM, 0, stepSec, decaySec);
  }

  /** Adds to the offset what exceeds the rise and the fall that the terrain explains. */
  function absorbExcess(sensorHeightM: number, driftM: number): void {
    const reliefM = MAX_RELIEF_FACTOR * (extremeTerrainM - startTerrainM);
    const remainingM = (startHeightM + reliefM - extremeHeightM) * direction + toleranceM;
    const maxAdvanceM = Math.max(0, remainingM);
    const maxRetreatM = MAX_RELIEF_FACTOR * (extremeTerrainM - terrainM) * direction + toleranceM;
    const advanceM = (sensorHeightM - offsetM - extremeHeightM) * direction;
    if (advanceM <= maxAdvanceM && advanceM >= -maxRetreatM) return;
    const heightM = extremeHeightM + clampToRange(advanceM, -maxRetreatM, maxAdvanceM) * direction;
    offsetM = sensorHeightM - heightM;
    isOffGround = Math.abs(offsetM) > Math.min(MAX_OFFSET_M, MAX_OFFSET_DEVIATIONS * driftM);
  }

  /** Also counts the slope as terrain, so that the way back to the ground has no limit either. */
  function releaseExcess(stepSec: number): void {
    offsetM -= clampToRange(offsetM, -RELEASE_RATE_MPS * stepSec, RELEASE_RATE_MPS * stepSec);
    const reachedM = startTerrainM + extremeHeightM - startHeightM;
    if ((reachedM - extremeTerrainM) * direction > 0) extremeTerrainM = reachedM;
  }

  const limitHeightM: HeightLimit = (slope, { fix, motion, timeSec }, stepSec, weight) => {
    const sensorHeightM = slope.sensorHeightM - takenOffsetM;
    const lastHeightM = slope.heightM;
    const ageSec = timeSec - sampledAtSec;
    if (ageSec >= SAMPLING_INTERVAL_SEC || ageSec * motion.speedMps >= SAMPLING_DISTANCE_M) {
      sampledAtSec = timeSec;
      updateGround(fix, lastHeightM);
    }
    if (offsetM !== 0) decayOffset(lastHeightM, stepSec);
    if (groundM === undefined) return sensorHeightM - offsetM;

    if (slope.direction === -direction) {
      direction = -direction;
      startSlope();
    }
    terrainM += (groundM - terrainM) * weight;
    if ((terrainM - extremeTerrainM) * direction > 0) extremeTerrainM = terrainM;
    if ((lastHeightM - extremeHeightM) * direction > 0) extremeHeightM = lastHeightM;
    if (isOffGround) releaseExcess(stepSec);
    else absorbExcess(sensorHeightM, slope.driftM);
    return sensorHeightM - offsetM;
  };

  /**
   * Returns the part of the offset that has lasted, which is the error of the first altitude. The
   * height no longer returns by that much. To be called once.
   */
  function takeOffsetM(): number {
    if (offsetM === 0) return 0;
    takenOffsetM = offsetM * clampToRange(offsetSumM / readingCount / offsetM, 0, 1);
    offsetM -= takenOffsetM;
    return takenOffsetM;
  }

  return { limitHeightM, takeOffsetM };
}
