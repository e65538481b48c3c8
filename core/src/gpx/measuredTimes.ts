import type { Track } from '../model/track';
import type { GpxRoute } from './gpxModel';
import {
  getLowerMedian,
  getQuantile,
  measureShorterStep,
  measureStepTo,
  sampleIndexes,
} from './trackSteps';

/** The times at which a route's points were created give a speed outside this range. */
const MIN_MEDIAN_SPEED_MPS = 0.02;
const MAX_TYPICAL_SPEED_MPS = 60;
/** A slower step that is as short as this is a receiver at rest. */
const MAX_REST_INTERVAL_SEC = 60;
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

function findFirstTimestampMs(track: Track): number | undefined {
  return track.find((point) => 'timestampMs' in point)?.timestampMs;
}

function sampleTimedIndexes(track: Track): number[] {
  const getTimeMs = (index: number) => track[index].timestampMs ?? NaN;
  return sampleIndexes(track).filter((index) => getTimeMs(index) > getTimeMs(index - 1));
}

/** Whether the times of `track` fit its distances, as measured or modelled times do. */
export function hasTravelTimes(track: Track): boolean {
  const indexes = sampleTimedIndexes(track);
  const getStepQuantile = (fraction: number, getValue: (index: number) => number) =>
    getQuantile(indexes.map(getValue), fraction);
  return (
    indexes.length >= sampleIndexes(track).length * MIN_TIMED_STEP_FRACTION &&
    (getStepQuantile(0.5, (index) => measureStepTo(track, index).speedMps || NaN) >=
      MIN_MEDIAN_SPEED_MPS ||
      getStepQuantile(0.5, (index) => measureStepTo(track, index).intervalSec) <=
        MAX_REST_INTERVAL_SEC) &&
    getStepQuantile(
      TYPICAL_SPEED_QUANTILE,
      (index) => measureShorterStep(track, index).speedMps || NaN,
    ) <= MAX_TYPICAL_SPEED_MPS &&
    !(
      getStepQuantile(1 - MAX_ACCELERATING_STEP_FRACTION, (index) =>
        getAccelerationMps2(track, index),
      ) > MAX_ACCELERATION_MPS2
    )
  );
}

/**
 * Returns the start of the outing on which a device recorded `track`, or `undefined` when its times
 * are missing or invented. A planning app derives times from distances, so its intervals are
 * irregular while its speed is smooth. A device has a steady interval, or a noisy speed.
 */
export function findRecordingStartMs(track: Track): number | undefined {
  if (!hasTravelTimes(track)) return undefined;
  const stepPairs = sampleTimedIndexes(track)
    .map((index) => [measureStepTo(track, index), measureStepTo(track, Math.max(1, index - 1))])
    .filter(([step]) => step.distanceM > 0);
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
  return isMeasured ? findFirstTimestampMs(track) : undefined;
}

/** `hasMeasuredTimes` overrides the test, which the recorder's smoothed points can fail. */
export function findRouteStartMs({ track, hasMeasuredTimes }: GpxRoute): number | undefined {
  return hasMeasuredTimes ? findFirstTimestampMs(track) : findRecordingStartMs(track);
}
