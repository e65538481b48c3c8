import type { Track } from '../model/track';
import type { SlicedTask } from '../tasks/slicedTask';
import {
  createElevationSeries,
  hasElevation,
  MAX_LIFT_DISTANCE_M,
  type ElevatedPoint,
} from './elevationSeries';
import { getLowerMedian, measureStepTo, sampleIndexes, visitPoints } from './trackSteps';

const MIN_OFFSET_M = 50;
const NEARBY_STEP_COUNT = 10;
/** The nearby changes differ by less than this fraction of an offset. A spike decays faster. */
const MAX_NEARBY_SPREAD_FRACTION = 1 / 8;

function isLastingStep(points: readonly ElevatedPoint[], index: number): boolean {
  const listChangesM = (run: ElevatedPoint[]) =>
    run.slice(1).map(({ ele }, runIndex) => ele - run[runIndex].ele);
  const beforeM = listChangesM(points.slice(Math.max(0, index - NEARBY_STEP_COUNT), index));
  const afterM = listChangesM(points.slice(index, index + NEARBY_STEP_COUNT));
  // After repeating its last altitude, a receiver reports the real climb in one step.
  if (!beforeM.some(Boolean) && afterM.some(Boolean)) return false;
  const spreadM = Math.max(...beforeM, ...afterM) - Math.min(...beforeM, ...afterM);
  return spreadM < MAX_NEARBY_SPREAD_FRACTION * Math.abs(points[index].ele - points[index - 1].ele);
}

/**
 * Removes each lasting step that no ride explains, such as a barometer's recalibration, by shifting
 * the elevations on the side with fewer points. Returns `null` if `track` has no such step.
 */
export function* removeOffsets(track: Track, hasMeasuredTimes: boolean): SlicedTask<Track | null> {
  const points = track.filter(hasElevation);
  const { findJump } = createElevationSeries(points, hasMeasuredTimes);
  const offsetsM: number[] = [];
  let offsetM = 0;
  yield* visitPoints(points, (_, index) => {
    const jump = findJump(Math.max(0, index - 1), index);
    const isUnlikely = jump && Math.abs(jump.change.x) > Math.max(MIN_OFFSET_M, jump.maxLikelySize);
    const canBeLift = () =>
      !hasMeasuredTimes && measureStepTo(points, index).distanceM <= MAX_LIFT_DISTANCE_M;
    if (isUnlikely && !canBeLift() && isLastingStep(points, index)) offsetM += jump.change.x;
    offsetsM.push(offsetM);
  });
  if (!offsetsM.some(Boolean)) return null;
  const medianM = getLowerMedian(sampleIndexes(offsetsM).map((index) => offsetsM[index]));
  let index = 0;
  const shiftElevation = (ele: number) =>
    Math.round((ele + medianM - offsetsM[index++]) * 100) / 100 + 0;
  const shiftedPoints = track.slice();
  yield* visitPoints(track, (point, trackIndex) => {
    if (hasElevation(point))
      shiftedPoints[trackIndex] = { ...point, ele: shiftElevation(point.ele) };
  });
  return shiftedPoints;
}
