import { moveSample, type PathSample } from './pathSample';

/**
 * A low-pass filter with no delay, for samples at any intervals. It keeps both ends and every
 * movement at constant velocity. Solves `result − timeConstantSec² · result'' = path` with the
 * Thomas algorithm.
 */
export function smoothPath(path: readonly PathSample[], timeConstantSec: number): PathSample[] {
  const result = path.map((sample) => moveSample(sample, sample));
  const nextFactors = [0];
  for (let index = 1; index < path.length - 1; index++) {
    const previous = result[index - 1];
    const sample = result[index];
    const beforeSec = sample.timeSec - previous.timeSec;
    const afterSec = path[index + 1].timeSec - sample.timeSec;
    const stiffnessSec = (2 * timeConstantSec * timeConstantSec) / (beforeSec + afterSec);
    const previousWeight = stiffnessSec / beforeSec;
    const nextWeight = stiffnessSec / afterSec;
    const pivot = 1 + nextWeight + previousWeight * (1 - nextFactors[index - 1]);
    nextFactors.push(nextWeight / pivot);
    sample.eastM = (sample.eastM + previousWeight * previous.eastM) / pivot;
    sample.northM = (sample.northM + previousWeight * previous.northM) / pivot;
  }
  for (let index = path.length - 2; index > 0; index--) {
    result[index].eastM += nextFactors[index] * result[index + 1].eastM;
    result[index].northM += nextFactors[index] * result[index + 1].northM;
  }
  return result;
}
