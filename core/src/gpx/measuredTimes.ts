import type { Track } from '../model/track';
import {
  getLowerMedian,
  getQuantile,
  measureShorterStep,
  measureStep,
  sampleIndexes,
} from './trackSteps';

/** The times at which a route's points were created give a speed outside this range. */
const MIN_MEDIAN_SPEED_MPS = 0.02;
const MAX_TYPICAL_SPEED_MPS = 60;
/** Below the median, since every second point can be an outlier. */
const TYPICAL_SPEED_QUANTILE = 0.4;
/** Converters invent one second per point, which makes most steps accelerate by more than this. */
const MAX_ACCELERATION_MPS2 = 1;
const MAX_ACCELERATING_STEP_FRACTION = 0.75;
/** Receiver noise changes the speed by several percent from one step to the next. */
const MIN_SPEED_VARIATION_FRACTION = 0.02;
/** A receiver ticks in whole seconds. With other intervals, a smooth speed is a model. */
const MAX_TICK_OFFSET_SEC = 0.15;
const MIN_OFF_TICK_SPEED_VARIATION_FRACTION = 0.1;
const MIN_TIMED_STEP_FRACTION = 0.5;

/** Compares the step to `index` with the slower of the two before it, to skip an outlier. */
function getAccelerationMps2(track: Track, index: number): number {
  const [step, previous, secondPrevious] = [0, 1, 2].map((offset) =>
    measureShorterStep(track, Math.max(1, index - offset)),
  );
  const previousSpeedMps = Math.min(previous.speedMps, secondPrevious.speedMps);
  return Math.abs(step.speedMps - previousSpeedMps) / step.intervalSec;
}

/**
 * Returns the start of the outing on which a device recorded `track`, or `undefined` when its times
 * are missing or invented. A planning app derives times from distances, so its intervals are
 * irregular while its speed is smooth. A device has a steady interval, or a noisy speed.
 */
export function findRecordingStartMs(track: Track): number | undefined {
  const indexes = sampleIndexes(track);
  const timedIndexes = indexes.filter(
    (index) => (track[index].timestampMs ?? NaN) > (track[index - 1].timestampMs ?? NaN),
  );
  if (timedIndexes.length < indexes.length * MIN_TIMED_STEP_FRACTION) return undefined;

  const getStep = (index: number) => measureStep(track[index - 1], track[index]);
  const stepPairs = timedIndexes
    .map((index) => [getStep(index), getStep(Math.max(1, index - 1))])
    .filter(([step]) => step.distanceM > 0);
  const medianSpeedMps = getLowerMedian(stepPairs.map(([step]) => step.speedMps));
  const typicalSpeedMps = getQuantile(
    timedIndexes.map((index) => measureShorterStep(track, index).speedMps || NaN),
    TYPICAL_SPEED_QUANTILE,
  );
  if (!(medianSpeedMps >= MIN_MEDIAN_SPEED_MPS && typicalSpeedMps <= MAX_TYPICAL_SPEED_MPS))
    return undefined;
  const accelerationMps2 = getQuantile(
    timedIndexes.map((index) => getAccelerationMps2(track, index)),
    1 - MAX_ACCELERATING_STEP_FRACTION,
  );
  if (accelerationMps2 > MAX_ACCELERATION_MPS2) return undefined;

  const getVariationFraction = (key: 'speedMps' | 'intervalSec') =>
    getLowerMedian(stepPairs.map(([step, previous]) => Math.abs(previous[key] / step[key] - 1)));
  const tickOffsetSec = getLowerMedian(
    stepPairs.map(([step]) => Math.abs(step.intervalSec - Math.round(step.intervalSec))),
  );
  const minVariationFraction =
    tickOffsetSec > MAX_TICK_OFFSET_SEC
      ? MIN_OFF_TICK_SPEED_VARIATION_FRACTION
      : MIN_SPEED_VARIATION_FRACTION;
  const isMeasured =
    getVariationFraction('intervalSec') === 0 ||
    getVariationFraction('speedMps') >= minVariationFraction;
  return isMeasured ? track.find((point) => 'timestampMs' in point)?.timestampMs : undefined;
}
