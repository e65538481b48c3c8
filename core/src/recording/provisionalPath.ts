import { fitPath } from './fitPath';
import { getSeparationM, moveSample, type Offset, type PathSample } from './pathSample';

/**
 * Holds the samples of the points that a fit can still revise. An interval is the time from one
 * `startInterval` to the next. The current and the previous one are provisional, and the one before
 * them only gives the fit its context, so that each point is fitted with an interval on either side.
 */
export function createProvisionalPath(first: PathSample) {
  /** At least one final sample, then the provisional ones. */
  let samples = [first];
  let provisionalCount = 0;
  /** The number of `samples` in the current interval. */
  let recentCount = 0;
  /** The last point before the current interval, and the last final one. */
  let intervalStart = first;
  let lastFinalPosition: Offset = first;

  function addSample(sample: PathSample): void {
    samples.push(sample);
    provisionalCount++;
    recentCount++;
  }

  /** Returns the fit of the last final point and the provisional ones, which must then be stored. */
  function fitProvisionalPoints(fixIntervalSec: number): PathSample[] {
    const path = fitPath(samples, fixIntervalSec).slice(-provisionalCount - 1);
    // The center of a rest moves a little with each fit, so a rest with a final point stays there.
    const start = path[0];
    for (let index = 0; index < path.length && getSeparationM(start, path[index]) === 0; index++)
      path[index] = moveSample(path[index], lastFinalPosition);
    intervalStart = path[provisionalCount - recentCount];
    return path;
  }

  /** Makes the previous interval final. `position` is that of the last point. */
  function startInterval(position: Offset): void {
    samples = samples.slice(-provisionalCount - 1);
    provisionalCount = recentCount;
    recentCount = 0;
    lastFinalPosition = intervalStart;
    intervalStart = moveSample(samples[samples.length - 1], position);
  }

  /** Makes all points final. `position` is that of the last one. */
  function finalizePoints(position: Offset): void {
    lastFinalPosition = intervalStart = moveSample(samples[samples.length - 1], position);
    samples = [intervalStart];
    provisionalCount = recentCount = 0;
  }

  return {
    addSample,
    fitProvisionalPoints,
    startInterval,
    finalizePoints,
    getProvisionalCount: () => provisionalCount,
    getIntervalStartSec: () => intervalStart.timeSec,
  };
}
