import { getTerrainToleranceM } from '../elevation/terrainTolerance';
import type { FilteredFix } from '../location/locationFilter';
import { clampToRange } from '../math/clampToRange';
import type { Coordinate } from '../model/track';
import type { Ground } from '../terrain/heightTile';
import { smoothValue } from './lowPass';
import type { HeightLimit, Slope } from './slope';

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
/** Time constant in which the height returns to the sensor's, if that also nears the terrain's. */
const FAST_DECAY_SEC = 120;
/** Otherwise the return flattens or raises real hills, and only corrects the absolute height. */
const SLOW_DECAY_SEC = 7200;

/** The terrain along the current slope. */
interface TerrainSlope {
  direction: number;
  /** The recorded height, and the terrain's, where the slope began. */
  startHeightM: number;
  startTerrainM: number;
  /** Smoothed like the sensor's height, so that both lag alike. */
  terrainM: number;
  /** The highest `terrainM` of a climb, or the lowest of a descent. */
  extremeTerrainM: number;
  /** Whether the offset has exceeded `MAX_OFFSET_M`, which lifts the limits for this slope. */
  isOffGround: boolean;
}

function createTerrainSlope(
  direction: number,
  startHeightM: number,
  startTerrainM: number,
  terrainM = startTerrainM,
): TerrainSlope {
  const extremeTerrainM = terrainM;
  return { direction, startHeightM, startTerrainM, terrainM, extremeTerrainM, isOffGround: false };
}

/** Returns `heightM`, limited to the rise and the fall that the terrain explains. */
function clampHeightM(
  heightM: number,
  extremeHeightM: number,
  { direction, startHeightM, startTerrainM, terrainM, extremeTerrainM }: TerrainSlope,
  toleranceM: number,
): number {
  const maxLengthM = MAX_RELIEF_FACTOR * (extremeTerrainM - startTerrainM) * direction + toleranceM;
  const maxAdvanceM = Math.max(0, maxLengthM - (extremeHeightM - startHeightM) * direction);
  const maxRetreatM = MAX_RELIEF_FACTOR * (extremeTerrainM - terrainM) * direction + toleranceM;
  const advanceM = clampToRange((heightM - extremeHeightM) * direction, -maxRetreatM, maxAdvanceM);
  return extremeHeightM + advanceM * direction;
}

/**
 * GPS altitudes drift by 10 to 20 m within minutes, which looks like a hill. The returned function
 * takes from a slope's `sensorHeightM` what the terrain does not explain. The terrain never moves
 * the height by itself, so a bridge, a forest edge or a cliff beside the way adds no ascent.
 */
export function createTerrainLimit(readGround: GroundReader): HeightLimit {
  let ground: Ground | undefined;
  let sampledAtSec = -Infinity;
  let terrain: TerrainSlope | undefined;
  let lastExtremeHeightM = 0;
  /** The sensor's height minus the limited one. */
  let offsetM = 0;

  function updateGround({ fix, motion, timeSec }: FilteredFix): void {
    const elapsedSec = timeSec - sampledAtSec;
    if (elapsedSec < SAMPLING_INTERVAL_SEC && elapsedSec * motion.speedMps < SAMPLING_DISTANCE_M)
      return;
    sampledAtSec = timeSec;
    ground = readGround(fix);
    if (!ground) terrain = undefined;
  }

  function followSlope(slope: Slope, groundHeightM: number, weight: number): TerrainSlope {
    const direction = slope.direction || 1;
    terrain ??= createTerrainSlope(direction, slope.extremeHeightM, groundHeightM);
    if (direction !== terrain.direction) {
      const { extremeTerrainM, terrainM } = terrain;
      terrain = createTerrainSlope(direction, lastExtremeHeightM, extremeTerrainM, terrainM);
    }
    lastExtremeHeightM = slope.extremeHeightM;
    terrain.terrainM += (groundHeightM - terrain.terrainM) * weight;
    if ((terrain.terrainM - terrain.extremeTerrainM) * direction > 0)
      terrain.extremeTerrainM = terrain.terrainM;
    return terrain;
  }

  function getDecaySec({ heightM }: Slope): number {
    if (!terrain) return SLOW_DECAY_SEC;
    const expectedHeightM = terrain.startHeightM + terrain.terrainM - terrain.startTerrainM;
    return offsetM * (expectedHeightM - heightM) > 0 ? FAST_DECAY_SEC : SLOW_DECAY_SEC;
  }

  return function limitHeightM(slope, filteredFix, stepSec, weight) {
    updateGround(filteredFix);
    const { sensorHeightM, extremeHeightM } = slope;
    if (offsetM !== 0) offsetM = smoothValue(offsetM, 0, stepSec, getDecaySec(slope));
    if (!ground) return sensorHeightM - offsetM;
    const terrainSlope = followSlope(slope, ground.heightM, weight);
    const toleranceM = LEVEL_TOLERANCE_M + getTerrainToleranceM(ground.gradient);
    const heightM = clampHeightM(sensorHeightM - offsetM, extremeHeightM, terrainSlope, toleranceM);
    terrainSlope.isOffGround ||= Math.abs(sensorHeightM - heightM) > MAX_OFFSET_M;
    offsetM = terrainSlope.isOffGround ? 0 : sensorHeightM - heightM;
    return sensorHeightM - offsetM;
  };
}
