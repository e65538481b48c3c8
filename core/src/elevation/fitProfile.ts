import type { SlicedTask } from '../tasks/slicedTask';

const VERTICES_PER_SLICE = 1000;
/** An extremum's `toleranceM` is reduced by 25% of its prominence, which restores its elevation. */
const RESTORED_PROMINENCE_FRACTION = 0.25;

/** A point of an elevation profile. */
export interface Vertex {
  distanceM: number;
  elevationM: number;
}

export interface UncertainVertex extends Vertex {
  /** The true elevation can lie this far above or below `elevationM`. */
  toleranceM: number;
}

/** The upper or lower limit of the sample at `sampleIndex`. */
interface ToleranceLimit extends Vertex {
  sampleIndex: number;
}

function getGradient(from: Vertex, to: Vertex): number {
  return (to.elevationM - from.elevationM) / (to.distanceM - from.distanceM);
}

export function interpolateElevationM(from: Vertex, to: Vertex, distanceM: number): number {
  if (distanceM >= to.distanceM) return to.elevationM;
  return from.elevationM + (distanceM - from.distanceM) * getGradient(from, to);
}

/** Whether an upper (`sign` 1) limit lies below the line through two others, or a lower one above. */
function isInside(limit: Vertex, sign: 1 | -1, from: Vertex, to: Vertex): boolean {
  return sign * getGradient(from, limit) < sign * getGradient(from, to);
}

/**
 * Returns the corners of the shortest profile within all tolerances, which is also the one with the
 * least ascent. This is the funnel algorithm: it keeps the convex hulls of the lower and the upper
 * limits since the last corner, and adds corners where a new limit crosses the opposite hull.
 */
function* findShortestProfile(samples: readonly UncertainVertex[]): SlicedTask<ToleranceLimit[]> {
  const corners: ToleranceLimit[] = [{ ...samples[0], sampleIndex: 0 }];
  const lowerHull = corners.slice();
  const upperHull = corners.slice();

  function addLimit(
    sampleIndex: number,
    sign: 1 | -1,
    hull: ToleranceLimit[],
    oppositeHull: ToleranceLimit[],
  ): void {
    const { distanceM, elevationM, toleranceM } = samples[sampleIndex];
    const offsetM = sampleIndex === samples.length - 1 ? 0 : sign * toleranceM;
    const limit = { distanceM, elevationM: elevationM + offsetM, sampleIndex };
    while (hull.length > 1 && isInside(limit, sign, hull[hull.length - 2], hull[hull.length - 1]))
      hull.pop();
    while (
      hull.length === 1 &&
      oppositeHull.length > 1 &&
      isInside(limit, sign, oppositeHull[0], oppositeHull[1])
    ) {
      oppositeHull.shift();
      hull[0] = oppositeHull[0];
      corners.push(hull[0]);
    }
    hull.push(limit);
  }

  for (let index = 1; index < samples.length; index++) {
    if (index % VERTICES_PER_SLICE === 0) yield index / samples.length;
    addLimit(index, -1, lowerHull, upperHull);
    addLimit(index, 1, upperHull, lowerHull);
  }
  if (samples.length > 1) corners.push(upperHull[upperHull.length - 1]);
  return corners;
}

/** Returns the ends of the profile, and each corner at which it starts or stops climbing. */
function listExtrema(corners: readonly ToleranceLimit[]): ToleranceLimit[] {
  const isAscendingTo = (index: number) =>
    corners[index].elevationM > corners[index - 1].elevationM;
  return corners.filter(
    (_, index) =>
      index === 0 ||
      index === corners.length - 1 ||
      isAscendingTo(index) !== isAscendingTo(index + 1),
  );
}

/**
 * Returns a profile without the climbs that the samples' tolerances explain. A climb that clearly
 * exceeds them keeps its full height, and both ends keep their elevation. `samples` is not empty,
 * and its distances increase strictly.
 */
export function* fitProfile(samples: readonly UncertainVertex[]): SlicedTask<Vertex[]> {
  const extrema = listExtrema(yield* findShortestProfile(samples));
  const narrowedSamples = samples.slice();
  for (let index = 1; index < extrema.length - 1; index++) {
    const { elevationM, sampleIndex } = extrema[index];
    const prominenceM = Math.min(
      Math.abs(elevationM - extrema[index - 1].elevationM),
      Math.abs(elevationM - extrema[index + 1].elevationM),
    );
    const maxToleranceM = Math.max(
      0,
      samples[sampleIndex].toleranceM - prominenceM * RESTORED_PROMINENCE_FRACTION,
    );
    // Both neighbours are narrowed too, so that the 3-point moving average does not lower the
    // extremum.
    for (const narrowedIndex of [sampleIndex - 1, sampleIndex, sampleIndex + 1]) {
      const sample = narrowedSamples[narrowedIndex];
      narrowedSamples[narrowedIndex] = {
        ...sample,
        toleranceM: Math.min(sample.toleranceM, maxToleranceM),
      };
    }
  }
  return yield* findShortestProfile(narrowedSamples);
}
