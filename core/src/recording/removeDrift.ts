import { clampToRange } from '../math/clampToRange';
import { createCovarianceWindow, type PrincipalAxes, type TimedVector } from './localCovariance';
import { getSeparationM, type PathSample } from './pathSample';
import { splitBand, type TrendSample } from './splitBand';

/** Each low-pass filter splits one octave off the path. Slower movement is always kept. */
const BAND_TIME_CONSTANTS_SEC = [3, 6, 12, 24, 48];
/** Fixes that are this many time constants apart leave a band too little drift to measure it. */
const MAX_INTERVAL_TIME_CONSTANTS = 3;
/** The unit of a band: the standard deviation of drift in the octave where it is largest. */
const BAND_UNIT_RADII = 0.15;
/** Variances are means over this time on either side of a sample. */
export const WINDOW_RADIUS_SEC = 450;
/** Samples within this time share one window. */
const WINDOW_STEP_SEC = 30;
/** Limits the weight of a corner in a variance, in squared band units. White noise needs more. */
const MAX_SAMPLE_POWER = { fastestBand: 20, otherBands: 8 };
/** Range of the drift's variance in squared band units, if the reported accuracy is right. */
const MIN_DRIFT_VARIANCE = 0.01;
const MAX_DRIFT_VARIANCE = 1.1;
/** A winding path deviates by at most this fraction of the net distance in a band's time constant. */
const MAX_WINDING_FRACTION = 0.2;
/** For drift alone, the minor variance is about this factor below the true one, and the major one above. */
const MINOR_VARIANCE_BIAS = 1.3;
/** The variance of a random walk doubles from one octave to the next. Movement grows faster. */
const MAX_DRIFT_GROWTH_PER_BAND = 2.5;
/** A band has one independent value in this many time constants. */
const CORRELATION_TIME_CONSTANTS = 4;
/** Standard errors by which a log variance must exceed that of drift to be kept in part, or whole. */
const Z_SCORE = { min: 1.8, max: 2.3 };
/** An oscillation within 32° of the course is a change of pace, and adds no distance. */
const MAX_COURSE_COSINE = 0.85;
/** A single displacement is half kept at this multiple of the drift's variance. */
const DISPLACEMENT_POWER_RATIO = 22;

/** What a band and all faster ones show around one sample. */
interface Estimate {
  driftVariance: number;
  /** Unit vector along which the path swings to and fro, as on switchbacks. */
  axis: { x: number; y: number };
  /** Fractions that are movement: along `axis`, and in any direction, as on a winding path. */
  axialGain: number;
  isotropicGain: number;
}

/** The velocity of the movement that is slower than all bands. */
interface NetVelocity {
  courseRad: number;
  unitsPerSec: number;
}

const INITIAL_ESTIMATE: Estimate = {
  driftVariance: Infinity,
  axis: { x: 1, y: 0 },
  axialGain: 0,
  isotropicGain: 0,
};

/**
 * Drift has no preferred direction, so `minorVariance` measures it. That measure is noisy: below 1,
 * which the reported accuracy implies, the estimate is the geometric mean of the two. It stays
 * within the measure's confidence interval, since a phone can report too large an accuracy.
 * Above 1, up to `maxMovementVariance` is a winding path or hairpins, and the rest is drift, since a
 * phone can also report too small an accuracy.
 */
function estimateDriftVariance(
  minorVariance: number,
  standardError: number,
  fasterBandVariance: number,
  maxMovementVariance: number,
): number {
  const measuredVariance = Math.max(MIN_DRIFT_VARIANCE, minorVariance * MINOR_VARIANCE_BIAS);
  const upperBound = measuredVariance * Math.exp(Z_SCORE.max * standardError);
  const geometricMean = Math.sqrt(Math.abs(minorVariance));
  return Math.min(
    Math.max(measuredVariance, Math.min(geometricMean, upperBound)),
    Math.max(MAX_DRIFT_VARIANCE, fasterBandVariance, measuredVariance - maxMovementVariance),
    MAX_DRIFT_GROWTH_PER_BAND * fasterBandVariance,
  );
}

function getGain(varianceRatio: number, standardError: number): number {
  if (varianceRatio <= 1) return 0;
  const zScore = Math.log(varianceRatio) / standardError;
  return clampToRange((zScore - Z_SCORE.min) / (Z_SCORE.max - Z_SCORE.min), 0, 1);
}

function updateEstimate(
  faster: Estimate,
  { majorVariance, minorVariance, angleRad, spanSec }: PrincipalAxes,
  timeConstantSec: number,
  { courseRad, unitsPerSec }: NetVelocity,
): Estimate {
  const standardError = Math.sqrt((CORRELATION_TIME_CONSTANTS * timeConstantSec) / spanSec);
  const maxWinding = MAX_WINDING_FRACTION * unitsPerSec * timeConstantSec;
  const swingVariance = Math.max(
    0,
    majorVariance - minorVariance * MINOR_VARIANCE_BIAS * MINOR_VARIANCE_BIAS,
  );
  const driftVariance = estimateDriftVariance(
    minorVariance,
    standardError,
    faster.driftVariance,
    maxWinding * maxWinding + swingVariance,
  );
  const axialGain = getGain(majorVariance / driftVariance, standardError);
  // Chance rarely raises the variances of both axes.
  const isotropicGain = getGain(minorVariance / driftVariance, standardError / 2);
  const isNewAxis =
    axialGain > faster.axialGain && Math.abs(Math.cos(angleRad - courseRad)) < MAX_COURSE_COSINE;
  return {
    driftVariance,
    axis: isNewAxis ? { x: Math.cos(angleRad), y: Math.sin(angleRad) } : faster.axis,
    axialGain: isNewAxis ? axialGain : faster.axialGain,
    isotropicGain: Math.max(isotropicGain, faster.isotropicGain),
  };
}

/** Subtracts from each of `samples`, in place, the part of its vector that is no movement. */
function subtractDrift(
  samples: readonly PathSample[],
  vectors: readonly TimedVector[],
  { driftVariance, axis: { x: axisX, y: axisY }, axialGain, isotropicGain }: Estimate,
): void {
  for (let index = 0; index < samples.length; index++) {
    const sample = samples[index];
    const vector = vectors[index];
    const keptLength = axialGain * (vector.x * axisX + vector.y * axisY);
    const x = vector.x - keptLength * axisX;
    const y = vector.y - keptLength * axisY;
    const ratio = (x * x + y * y) / (DISPLACEMENT_POWER_RATIO * driftVariance);
    const driftFraction = (1 - isotropicGain) / (1 + ratio * ratio * ratio);
    const scaleM = driftFraction * sample.errorRadiusM * BAND_UNIT_RADII;
    sample.eastM -= x * scaleM;
    sample.northM -= y * scaleM;
  }
}

/**
 * Gives `estimate` the gains of the next `slower` band, since the hairpins of an oscillation lie one
 * octave above it, unless white noise hides them there. Of the axial gain it takes over `fraction`.
 */
function addHairpinGains(estimate: Estimate, slower: Estimate, fraction: number): Estimate {
  const { driftVariance, axialGain } = estimate;
  if (slower.driftVariance < driftVariance) return estimate;
  return {
    driftVariance,
    axis: slower.axis,
    axialGain: axialGain + fraction * (slower.axialGain - axialGain),
    isotropicGain: slower.isotropicGain,
  };
}

function createTrendSample({ eastM, northM, timeSec, errorRadiusM }: PathSample): TrendSample {
  return { eastM, northM, timeSec, unitM: errorRadiusM * BAND_UNIT_RADII, nextFactor: 0 };
}

function getNetVelocity(trend: readonly TrendSample[], index: number): NetVelocity {
  const from = trend[Math.max(0, index - 1)];
  const to = trend[Math.min(trend.length - 1, index + 1)];
  return {
    courseRad: Math.atan2(to.northM - from.northM, to.eastM - from.eastM),
    unitsPerSec: getSeparationM(from, to) / trend[index].unitM / (to.timeSec - from.timeSec),
  };
}

/**
 * Corrects the `path` of a moving user in place, except for its ends. Of each octave it keeps what
 * drift cannot explain: a large displacement, such as a corner, or a small one that recurs for minutes.
 */
export function removeDrift(path: readonly PathSample[], fixIntervalSec: number): void {
  if (path.length <= 2) return;
  const trend = path.map(createTrendSample);
  const bands = BAND_TIME_CONSTANTS_SEC.filter(
    (timeConstantSec) => fixIntervalSec < MAX_INTERVAL_TIME_CONSTANTS * timeConstantSec,
  ).map((timeConstantSec, bandIndex) => {
    const vectors = splitBand(trend, timeConstantSec);
    const maxPower = MAX_SAMPLE_POWER[bandIndex === 0 ? 'fastestBand' : 'otherBands'];
    const getAxes = createCovarianceWindow(vectors, WINDOW_RADIUS_SEC, maxPower);
    // Sparse fixes are not smoothed, so the faster drift is aliased into this band.
    const unaliasedFraction = Math.min(1, (timeConstantSec / fixIntervalSec) ** 2);
    return { timeConstantSec, vectors, getAxes, unaliasedFraction, estimate: INITIAL_ESTIMATE };
  });

  function correctSamples(startIndex: number, endIndex: number): void {
    const netVelocity = getNetVelocity(trend, startIndex);
    let faster = INITIAL_ESTIMATE;
    for (const band of bands) {
      const axes = band.getAxes(path[startIndex].timeSec);
      faster = band.estimate = updateEstimate(faster, axes, band.timeConstantSec, netVelocity);
    }
    const samples = path.slice(startIndex, endIndex);
    bands.forEach(({ vectors, unaliasedFraction, estimate }, bandIndex) => {
      const slower = bandIndex + 1 < bands.length ? bands[bandIndex + 1].estimate : estimate;
      const gains = addHairpinGains(estimate, slower, unaliasedFraction);
      subtractDrift(samples, vectors.slice(startIndex, endIndex), gains);
    });
  }

  let startIndex = 0;
  for (let index = 1; index < path.length; index++) {
    if (path[index].timeSec - path[startIndex].timeSec <= WINDOW_STEP_SEC) continue;
    correctSamples(startIndex, index);
    startIndex = index;
  }
  correctSamples(startIndex, path.length);
}
