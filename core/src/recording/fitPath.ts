import { findRests } from './findRests';
import { moveSample, type PathSample } from './pathSample';
import { removeDrift } from './removeDrift';

/** Returns the user's position at each sample, judged from the positions alone. */
export function fitPath(samples: readonly PathSample[]): PathSample[] {
  const path = samples.slice();

  function fitMovement(startIndex: number, endIndex: number): void {
    removeDrift(path.slice(startIndex, endIndex + 1)).forEach((sample, offset) => {
      path[startIndex + offset] = sample;
    });
  }

  let departureIndex = 0;
  for (const { startIndex, endIndex, center } of findRests(samples)) {
    for (let index = startIndex; index <= endIndex; index++)
      path[index] = moveSample(path[index], center);
    fitMovement(departureIndex, startIndex);
    departureIndex = endIndex;
  }
  fitMovement(departureIndex, path.length - 1);
  return path;
}
