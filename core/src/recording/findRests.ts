import { sumValues } from '../math/sumValues';
import {
  approachTarget,
  getSeparationM,
  MAX_DRIFT_RADII,
  type Offset,
  type PathSample,
} from './pathSample';

/** A shorter excursion that returns, in error radii, is an outlier and does not end a dwell. */
const DEPARTURE_RADII = 4;
/** A rest lasts at least as long as one error radius takes at this speed. */
const MIN_PROGRESS_MPS = 0.06;
/** Limit of the distance between the means of its two halves. Slow switchbacks exceed it. */
const MAX_TREND_RADII = 0.7;
/** Limit of the root mean square distance from its center, which is 0.94 for drift alone. */
const MAX_SPREAD_RADII = 1.25;
/** A larger error radius than this multiple of that distance is overstated, and would hide a trend. */
const MAX_RADIUS_PER_SPREAD = 1.15;

interface Rest {
  startIndex: number;
  /** Inclusive. */
  endIndex: number;
  center: Offset;
}

function getMeanPosition(samples: readonly PathSample[]): Offset {
  let eastM = 0;
  let northM = 0;
  for (const sample of samples) {
    eastM += sample.eastM;
    northM += sample.northM;
  }
  return { eastM: eastM / samples.length, northM: northM / samples.length };
}

function getMeanRadiusM(samples: readonly PathSample[]): number {
  let sumM = 0;
  for (const sample of samples) sumM += sample.errorRadiusM;
  return sumM / samples.length;
}

/** Returns the root mean square distance from `center`. */
function getSpreadM(samples: readonly PathSample[], center: Offset): number {
  const squares = samples.map((sample) => getSeparationM(center, sample) ** 2);
  return Math.sqrt(sumValues(squares) / samples.length);
}

/** Returns the samples from `startIndex` to the last that is within drift of their mean. */
function getDwell(samples: readonly PathSample[], startIndex: number): PathSample[] {
  const mean = { eastM: samples[startIndex].eastM, northM: samples[startIndex].northM };
  let endIndex = startIndex;
  for (let index = startIndex + 1; index < samples.length; index++) {
    const radii = getSeparationM(mean, samples[index]) / samples[index].errorRadiusM;
    if (radii > DEPARTURE_RADII) break;
    if (radii > MAX_DRIFT_RADII) continue;
    approachTarget(mean, samples[index], 1 / (index - startIndex + 1));
    endIndex = index;
  }
  return samples.slice(startIndex, endIndex + 1);
}

function isLongEnough(samples: readonly PathSample[], radiusM: number): boolean {
  return samples[samples.length - 1].timeSec - samples[0].timeSec >= radiusM / MIN_PROGRESS_MPS;
}

function getTrendM(dwell: readonly PathSample[]): number {
  const firstMean = getMeanPosition(dwell.slice(0, dwell.length >> 1));
  const secondMean = getMeanPosition(dwell.slice(dwell.length >> 1));
  return getSeparationM(firstMean, secondMean);
}

/** Returns the rest that holds `dwell`, which starts at `dwellIndex`. It starts at `minIndex` or later. */
function findRestAround(
  samples: readonly PathSample[],
  dwell: readonly PathSample[],
  dwellIndex: number,
  minIndex: number,
): Rest | null {
  const radiusM = getMeanRadiusM(dwell);
  if (!isLongEnough(dwell, radiusM)) return null;
  const minRadiusM = getTrendM(dwell) / MAX_TREND_RADII;
  if (radiusM < minRadiusM) return null;
  const center = getMeanPosition(dwell);
  if (MAX_RADIUS_PER_SPREAD * getSpreadM(dwell, center) < minRadiusM) return null;

  const getRadii = (sample: Offset) => getSeparationM(center, sample) / radiusM;
  let startIndex = dwellIndex;
  let endIndex = dwellIndex + dwell.length - 1;
  while (startIndex > minIndex && getRadii(samples[startIndex - 1]) <= DEPARTURE_RADII)
    startIndex--;
  // The arrival and the departure are left out, unless the samples begin or end in the rest.
  while (startIndex > 0 && startIndex < endIndex && getRadii(samples[startIndex]) > 1) startIndex++;
  while (endIndex < samples.length - 1 && endIndex > startIndex && getRadii(samples[endIndex]) > 1)
    endIndex--;

  const rest = samples.slice(startIndex, endIndex + 1);
  const isRest =
    isLongEnough(rest, radiusM) && getSpreadM(rest, center) <= MAX_SPREAD_RADII * radiusM;
  return isRest ? { startIndex, endIndex, center } : null;
}

/** Returns the runs of `samples` that scatter around one position like drift, with no trend. */
export function findRests(samples: readonly PathSample[]): Rest[] {
  const rests: Rest[] = [];
  for (let index = 0; index < samples.length;) {
    const dwell = getDwell(samples, index);
    const rest = findRestAround(samples, dwell, index, (rests.at(-1)?.endIndex ?? -1) + 1);
    if (rest) rests.push(rest);
    // A later start leaves out more of the arrival. Steps of a quarter keep the cost linear.
    index += rest ? dwell.length : Math.ceil(dwell.length / 4);
  }
  return rests;
}
