import { getDistanceM, interpolateCoordinate } from '../geometry/sphere';
import { sumValues } from '../math/sumValues';
import type { Coordinate } from '../model/track';
import type { Sample } from './straightenPath';

/** The samples are judged over the time in which the slowest walker covers five error radii. */
const WINDOW_SEC_PER_ERROR_M = 17;
/** Drift keeps them 0.7 error radii from their center on average, and slow switchbacks 1.2. */
const MAX_SPREAD_RADII = 0.8;

/**
 * Returns where, and from which sample on, the last samples scatter no more than drift does. The
 * location filter's rest would not do here: it also holds on slow, tight switchbacks.
 */
export function findStandstill(
  samples: readonly Sample[],
  errorRadiusM: number,
): { center: Coordinate; startIndex: number } | null {
  const startSec = samples[samples.length - 1].timeSec - WINDOW_SEC_PER_ERROR_M * errorRadiusM;
  if (samples[0].timeSec > startSec) return null;
  const startIndex = samples.findIndex(({ timeSec }) => timeSec > startSec) - 1;
  const window = samples.slice(startIndex);
  const center = window.reduce<Coordinate>(
    (mean, sample, index) => interpolateCoordinate(mean, sample, 1 / (index + 1)),
    window[0],
  );
  const spreadM = sumValues(window.map((sample) => getDistanceM(center, sample))) / window.length;
  return spreadM <= MAX_SPREAD_RADII * errorRadiusM ? { center, startIndex } : null;
}
