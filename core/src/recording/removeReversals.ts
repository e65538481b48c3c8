import { clampToRange } from '../math/clampToRange';
import { approachTarget, getSeparationM, type Offset, type PathSample } from './pathSample';

/** A reversal is a new leg from this many error radii on, or from this fraction of the recent legs. */
const MIN_LEG_RADII = 2;
const MIN_LEG_FRACTION = 0.25;
/** A step within 66° of the course is progress. */
const MIN_PROGRESS_COSINE = 0.4;
/** Smoothing and sampling cut a hairpin by about this many error radii. */
const HAIRPIN_CUT_RADII = 0.04;

function holdSamples(samples: readonly PathSample[], position: Offset): void {
  for (const sample of samples) {
    sample.eastM = position.eastM;
    sample.northM = position.northM;
  }
}

/**
 * Holds `path` at its farthest position, in place, from a short reversal until the next progress.
 * Drift along the course adds no distance while the user moves, but goes to and fro in a halt.
 * The ends stay as they are.
 */
export function removeReversals(path: readonly PathSample[]): void {
  let farthestIndex = 0;
  /** The course runs from this sample to the farthest one. */
  let courseIndex = 0;
  let legStart = path[0];
  let previousLegM = 0;
  for (let index = 1; index < path.length - 1; index++) {
    const sample = path[index];
    const farthest = path[farthestIndex];
    const legM = getSeparationM(legStart, farthest);
    const minLegM = clampToRange(
      MIN_LEG_FRACTION * legM,
      MIN_LEG_FRACTION * previousLegM,
      MIN_LEG_RADII * sample.errorRadiusM,
    );
    while (courseIndex < farthestIndex && getSeparationM(path[courseIndex + 1], farthest) > minLegM)
      courseIndex++;
    const courseStart = path[courseIndex];
    const courseM = getSeparationM(courseStart, farthest);
    const stepM = getSeparationM(farthest, sample);
    const dotProduct =
      (sample.eastM - farthest.eastM) * (farthest.eastM - courseStart.eastM) +
      (sample.northM - farthest.northM) * (farthest.northM - courseStart.northM);
    if (stepM < minLegM && dotProduct <= MIN_PROGRESS_COSINE * stepM * courseM) continue;
    if (dotProduct < 0) {
      approachTarget(farthest, courseStart, (-HAIRPIN_CUT_RADII * sample.errorRadiusM) / courseM);
      courseIndex = farthestIndex;
      legStart = farthest;
      previousLegM = legM;
    } else if (index > farthestIndex + 1) {
      holdSamples(path.slice(farthestIndex + 1, index), farthest);
    }
    farthestIndex = index;
  }
}
