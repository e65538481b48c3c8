import { getDistanceM } from '../geometry/sphere';
import { sumValues } from '../math/sumValues';
import type { Track, TrackPoint } from '../model/track';
import { createStatisticsAccumulator } from '../statistics/trackStatistics';
import type { SlicedTask } from '../tasks/slicedTask';
import { getLowerMedian, sampleIndexes, visitPoints } from './trackSteps';

const WINDOW_M = 500;
/** Scatter is measured over steps of this length. Over longer ones, a bend can be terrain. */
const MIN_SCATTER_STEP_M = 9;
const MAX_SCATTER_STEP_M = 30;
/** A barometer or an elevation model stays below this. */
const MIN_GRADIENT_SCATTER = 0.1;
/** Satellite altitude stays below this, so more is a fault even in a track with no spike. */
const FAULTY_GRADIENT_SCATTER = 1;
/** Drift makes many small climbs. Where most are higher than this, they are real hills. */
const MAX_MEDIAN_CLIMB_M = 18;
const MIN_FALSE_ASCENT_M = 50;
const MIN_FALSE_ASCENT_FRACTION = 0.5;

/** Running totals at each point that has an elevation. */
interface ProfileTotals {
  distancesM: number[];
  /** The integral of the elevation over the distance. */
  areasM2: number[];
}

function* integrateProfile(track: Track): SlicedTask<ProfileTotals> {
  const totals: ProfileTotals = { distancesM: [], areasM2: [] };
  let previous: TrackPoint | undefined;
  let distanceM = 0;
  let areaM2 = 0;
  yield* visitPoints(track, (point) => {
    if (point.ele === undefined) return;
    if (previous?.ele !== undefined) {
      const stepM = getDistanceM(previous, point);
      distanceM += stepM;
      areaM2 += (stepM * (previous.ele + point.ele)) / 2;
    }
    totals.distancesM.push(distanceM);
    totals.areasM2.push(areaM2);
    previous = point;
  });
  return totals;
}

/** Averages each elevation over `WINDOW_M`. The window narrows toward the ends of the track. */
function* averageElevations(track: Track): SlicedTask<Track> {
  const { distancesM, areasM2 } = yield* integrateProfile(track);
  const lengthM = distancesM[distancesM.length - 1];
  const points: TrackPoint[] = [];
  let firstIndex = 0;
  let centerIndex = 0;
  let lastIndex = 0;
  yield* visitPoints(track, (point) => {
    if (point.ele === undefined) return void points.push(point);
    const centerM = distancesM[centerIndex++];
    const radiusM = Math.min(WINDOW_M / 2, centerM, lengthM - centerM);
    while (distancesM[firstIndex] < centerM - radiusM) firstIndex++;
    while (distancesM[lastIndex + 1] <= centerM + radiusM) lastIndex++;
    const spanM = distancesM[lastIndex] - distancesM[firstIndex];
    const meanM = spanM > 0 ? (areasM2[lastIndex] - areasM2[firstIndex]) / spanM : point.ele;
    points.push({ ...point, ele: Math.round(meanM * 10) / 10 + 0 });
  });
  return points;
}

/** Returns the median second difference of the gradient, which slopes and round tops leave at 0. */
function* measureGradientScatter(track: Track): SlicedTask<number> {
  const gradients: number[] = [];
  let sample: TrackPoint | undefined;
  yield* visitPoints(track, (point) => {
    if (point.ele === undefined) return;
    if (sample?.ele !== undefined) {
      const stepM = getDistanceM(sample, point);
      if (stepM < MIN_SCATTER_STEP_M) return;
      gradients.push(stepM > MAX_SCATTER_STEP_M ? NaN : (point.ele - sample.ele) / stepM);
    }
    sample = point;
  });
  const getScatter = (index: number) =>
    Math.abs(gradients[index - 1] - 2 * gradients[index] + gradients[index + 1]) || 0;
  return getLowerMedian(sampleIndexes(gradients).map(getScatter)) || 0;
}

/** Returns the ascent between each descent and the next. */
function* measureClimbsM(track: Track): SlicedTask<number[]> {
  const accumulator = createStatisticsAccumulator();
  const climbsM = [0];
  let previous = accumulator.getStatistics();
  yield* visitPoints(track, (point) => {
    accumulator.addPoint(point);
    const current = accumulator.getStatistics();
    climbsM[climbsM.length - 1] += current.ascentM - previous.ascentM;
    if (current.descentM > previous.descentM && climbsM[climbsM.length - 1] >= 1) climbsM.push(0);
    previous = current;
  });
  return climbsM;
}

/**
 * Between houses or rock walls, satellite altitude drifts by tens of metres, too slowly to be an
 * outlier. Returns `track` with averaged elevations, or `null` unless drift is most of its ascent.
 */
export function* smoothElevations(track: Track, hasSpike = true): SlicedTask<Track | null> {
  const minScatter = hasSpike ? MIN_GRADIENT_SCATTER : FAULTY_GRADIENT_SCATTER;
  if ((yield* measureGradientScatter(track)) < minScatter) return null;
  const climbsM = yield* measureClimbsM(track);
  if (getLowerMedian(climbsM) > MAX_MEDIAN_CLIMB_M) return null;
  // The second pass removes the ripple that a single moving average leaves.
  const smoothedTrack = yield* averageElevations(yield* averageElevations(track));
  const ascentM = sumValues(climbsM);
  const falseAscentM = ascentM - sumValues(yield* measureClimbsM(smoothedTrack));
  const minFalseAscentM = Math.max(MIN_FALSE_ASCENT_M, MIN_FALSE_ASCENT_FRACTION * ascentM);
  return falseAscentM > minFalseAscentM ? smoothedTrack : null;
}
