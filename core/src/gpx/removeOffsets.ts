import type { Track } from '../model/track';
import type { SlicedTask } from '../tasks/slicedTask';
import { createElevationSeries, hasElevation, type ElevatedPoint } from './elevationSeries';
import { getLowerMedian, sampleIndexes, visitPoints } from './trackSteps';

const MIN_OFFSET_M = 50;
const NEARBY_STEP_COUNT = 10;
/** The nearby changes differ by less than this fraction of an offset. A spike decays faster. */
const MAX_NEARBY_SPREAD_FRACTION = 1 / 8;
const MAX_RETURN_DEVIATION_FRACTION = 0.2;

interface IndexedJump {
  index: number;
  changeM: number;
  isRide: boolean;
}

/** Whether `other` stays and cancels `jump`. Removing only one of them would shift all beyond. */
const isReturnRide = (other: IndexedJump | undefined, jump: IndexedJump) =>
  other?.isRide && Math.abs(other.changeM / jump.changeM + 1) < MAX_RETURN_DEVIATION_FRACTION;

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
  const jumps: IndexedJump[] = [];
  yield* visitPoints(points, (_, index) => {
    const jump = findJump(Math.max(0, index - 1), index);
    const changeM = jump?.change.x ?? 0;
    if (jump && Math.abs(changeM) > MIN_OFFSET_M)
      jumps.push({ index, changeM, isRide: Math.abs(changeM) <= jump.maxLikelySize });
  });
  const stepsM = new Map<number, number>();
  yield* visitPoints(jumps, (jump, jumpIndex) => {
    const isRoundTrip =
      isReturnRide(jumps[jumpIndex - 1], jump) || isReturnRide(jumps[jumpIndex + 1], jump);
    if (!jump.isRide && !isRoundTrip && isLastingStep(points, jump.index))
      stepsM.set(jump.index, jump.changeM);
  });
  if (stepsM.size === 0) return null;
  let offsetM = 0;
  const offsetsM = points.map((_, index) => (offsetM += stepsM.get(index) ?? 0));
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
