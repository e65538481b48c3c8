import {
  fitProfile,
  interpolateElevationM,
  type UncertainVertex,
  type Vertex,
} from '../elevation/fitProfile';
import { getDistanceM } from '../geometry/sphere';
import { sumValues } from '../math/sumValues';
import type { Track } from '../model/track';
import { createStatisticsAccumulator, type TrackStatistics } from '../statistics/trackStatistics';
import type { SlicedTask } from '../tasks/slicedTask';
import { getQuantile, sampleIndexes } from './trackSteps';

const ITEMS_PER_SLICE = 500;
const MIN_SAMPLE_SPACING_M = 10;
/** Between neighbours that are further apart, a bend in the profile can be terrain. */
const MAX_NEIGHBOUR_SPAN_M = 60;
const SCATTER_RADIUS_SAMPLE_COUNT = 10;
/** Satellite altitude drifts by about this multiple of its scatter from sample to sample. */
const DRIFT_FACTOR = 11;
/** A barometer or an elevation model stays below this. */
const MIN_SCATTER_M = 0.3;
const MIN_SCATTERED_FRACTION = 0.6;

/** A track is noisy only if its false ascent exceeds all three. */
const MIN_FALSE_ASCENT_M = 50;
const MIN_FALSE_ASCENT_FRACTION = 0.5;
const MIN_FALSE_ASCENT_GRADIENT = 0.02;

function* mapInSlices<Item, Result>(
  items: readonly Item[],
  convertItem: (item: Item, index: number) => Result,
): SlicedTask<Result[]> {
  const results: Result[] = [];
  for (let index = 0; index < items.length; index++) {
    if (index % ITEMS_PER_SLICE === 0) yield index / items.length;
    results.push(convertItem(items[index], index));
  }
  return results;
}

function* sampleProfile(track: Track): SlicedTask<{ distancesM: number[]; samples: Vertex[] }> {
  const samples: Vertex[] = [];
  let distanceM = 0;
  let nextSampleM = 0;
  const distancesM = yield* mapInSlices(track, (point, index) => {
    if (index > 0) distanceM += getDistanceM(track[index - 1], point);
    if (point.ele !== undefined && distanceM >= nextSampleM) {
      samples.push({ distanceM, elevationM: point.ele });
      nextSampleM = distanceM + MIN_SAMPLE_SPACING_M;
    }
    return distanceM;
  });
  return { distancesM, samples };
}

/** Replaces each elevation with its height above the line between its neighbours. */
function removeTrend(samples: readonly Vertex[]): SlicedTask<Vertex[]> {
  return mapInSlices(samples, ({ distanceM, elevationM }, index) => {
    const previous = samples[Math.max(0, index - 1)];
    const next = samples[Math.min(samples.length - 1, index + 1)];
    const isDense = next.distanceM - previous.distanceM <= MAX_NEIGHBOUR_SPAN_M;
    const trendM = isDense ? interpolateElevationM(previous, next, distanceM) : elevationM;
    return { distanceM, elevationM: elevationM - trendM };
  });
}

/** The first pass removes slopes and the second round tops and dips. What remains is scatter. */
function* measureScatter(samples: readonly Vertex[]): SlicedTask<number[]> {
  const residuals = yield* removeTrend(yield* removeTrend(samples));
  return residuals.map(({ elevationM }) => Math.abs(elevationM));
}

/** Sharp tops and dips scatter too, but only at some samples. */
function isScatteredThroughout(scattersM: readonly number[]): boolean {
  const sampledScattersM = sampleIndexes(scattersM).map((index) => scattersM[index]);
  return getQuantile(sampledScattersM, 1 - MIN_SCATTERED_FRACTION) >= MIN_SCATTER_M;
}

function estimateDrift(
  samples: readonly Vertex[],
  scattersM: readonly number[],
): SlicedTask<UncertainVertex[]> {
  return mapInSlices(samples, ({ distanceM, elevationM }, index) => {
    const nearbyScattersM = scattersM.slice(
      Math.max(0, index - SCATTER_RADIUS_SAMPLE_COUNT),
      index + SCATTER_RADIUS_SAMPLE_COUNT + 1,
    );
    const toleranceM = (DRIFT_FACTOR * sumValues(nearbyScattersM)) / nearbyScattersM.length;
    return { distanceM, elevationM, toleranceM };
  });
}

function applyProfile(
  track: Track,
  distancesM: readonly number[],
  profile: readonly Vertex[],
): SlicedTask<Track> {
  let toIndex = 1;
  return mapInSlices(track, (point, index) => {
    if (point.ele === undefined) return point;
    const distanceM = distancesM[index];
    while (toIndex < profile.length - 1 && profile[toIndex].distanceM < distanceM) toIndex++;
    const elevationM = interpolateElevationM(profile[toIndex - 1], profile[toIndex], distanceM);
    return { ...point, ele: Math.round(elevationM * 10) / 10 + 0 };
  });
}

function* measureTrack(track: Track): SlicedTask<TrackStatistics> {
  const accumulator = createStatisticsAccumulator();
  yield* mapInSlices(track, accumulator.addPoint);
  return accumulator.getStatistics();
}

/**
 * Between houses or rock walls, satellite altitude drifts by tens of metres, too slowly to be an
 * outlier. Returns `track` without the climbs that its own scatter explains, or `null` unless they
 * are most of its ascent.
 */
export function* smoothElevations(track: Track): SlicedTask<Track | null> {
  const { distancesM, samples } = yield* sampleProfile(track);
  const scattersM = yield* measureScatter(samples);
  if (!isScatteredThroughout(scattersM)) return null;

  const profile = yield* fitProfile(yield* estimateDrift(samples, scattersM));
  const smoothedTrack = yield* applyProfile(track, distancesM, profile);
  const { ascentM, distanceM } = yield* measureTrack(track);
  const falseAscentM = ascentM - (yield* measureTrack(smoothedTrack)).ascentM;
  const maxFalseAscentM = Math.max(
    MIN_FALSE_ASCENT_M,
    MIN_FALSE_ASCENT_FRACTION * ascentM,
    MIN_FALSE_ASCENT_GRADIENT * distanceM,
  );
  return falseAscentM > maxFalseAscentM ? smoothedTrack : null;
}
