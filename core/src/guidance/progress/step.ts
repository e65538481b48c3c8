import { getDistanceM } from '../../geometry/sphere';
import { clamp } from '../../math/clamp';
import type { Fix } from '../../model/fix';
import type { Coordinate } from '../../model/track';
import type { Projection } from '../route-index/projection';
import { MAX_STEP_WEIGHT_M, MIN_STEP_M } from './candidateCost';
import type { ProgressState } from './progressState';

/** Well below the off-route distance, so that the status cannot flap at either threshold. */
export const JOIN_DISTANCE_M = 30;
/** A night's rest in a recording passes one spot thousands of times. The passes just ahead matter. */
const MAX_PASS_COUNT = 64;

/** An accepted fix and the passes of the route near it. */
export interface Observation {
  fix: Fix;
  passes: Projection[];
  unobservedM: number;
}

/** The user's move since the candidates were last advanced. */
export interface Step {
  position: Coordinate;
  lengthM: number;
  /** Whether `position` is the mean of a rest's fixes. */
  isRest: boolean;
  /** Distance that the user may have covered while no usable fix arrived. */
  unobservedM: number;
  /** The passes of the route near `position`. */
  passes: Projection[];
}

function limitPasses(passes: Projection[], distanceAlongM: number): Projection[] {
  if (passes.length <= MAX_PASS_COUNT) return passes;
  const behindCount = passes.filter((pass) => pass.distanceAlongM < distanceAlongM).length;
  const startIndex = clamp(behindCount - MAX_PASS_COUNT / 4, 0, passes.length - MAX_PASS_COUNT);
  return passes.slice(startIndex, startIndex + MAX_PASS_COUNT);
}

export function createStep(state: ProgressState, { fix, passes, unobservedM }: Observation): Step {
  const isOnLine =
    state.snappedPosition !== null || passes.some(({ offsetM }) => offsetM <= JOIN_DISTANCE_M);
  return {
    position: { lat: fix.lat, lon: fix.lon },
    lengthM: state.stepPosition ? getDistanceM(state.stepPosition, fix) : Infinity,
    isRest: state.dwell?.isRest === true,
    unobservedM,
    passes: isOnLine ? limitPasses(passes, state.distanceAlongM) : [],
  };
}

/** Tells a move of the user from GPS noise. */
export function isComplete({ unobservedM, isRest, lengthM }: Step, { accuracyM }: Fix): boolean {
  return unobservedM > 0 || (!isRest && lengthM >= Math.max(MIN_STEP_M, accuracyM));
}

export function getWeightM({ lengthM }: Step): number {
  return Math.min(lengthM, MAX_STEP_WEIGHT_M);
}
