import { findRests } from './findRests';
import { moveSample, type PathSample } from './pathSample';
import { removeDrift } from './removeDrift';
import { removeReversals } from './removeReversals';

function fitMovement(path: readonly PathSample[], fixIntervalSec: number): void {
  removeDrift(path, fixIntervalSec);
  removeReversals(path);
}

/** Returns the user's position at each sample, judged from the positions alone. */
export function fitPath(samples: readonly PathSample[], fixIntervalSec: number): PathSample[] {
  const path = samples.map((sample) => moveSample(sample, sample));
  let departureIndex = 0;
  for (const { startIndex, endIndex, center } of findRests(samples)) {
    for (let index = startIndex; index <= endIndex; index++)
      path[index] = moveSample(path[index], center);
    fitMovement(path.slice(departureIndex, startIndex + 1), fixIntervalSec);
    departureIndex = endIndex;
  }
  fitMovement(path.slice(departureIndex), fixIntervalSec);
  return path;
}
