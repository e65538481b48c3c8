import { getDistanceM } from '../../geometry/sphere';
import type { ConnectionFinder } from '../map-matching/connectionFinder';
import type { SampleMatch } from '../map-matching/matchSamples';
import type { RoutePoint } from '../route-index/routeIndex';
import { getManeuverPosition, type TurnaroundManeuver } from './maneuver';

/** The positions this many samples before and after a turnaround are compared. */
const LEG_SAMPLE_COUNT = 3;
const MIN_LEG_M = 28;
/** The two legs are sampled unevenly, so their ends drift apart by up to this much per sample. */
const MAX_SEPARATION_PER_SAMPLE_M = 5;

/**
 * Finds where the route returns along the mapped path that it came on. The two legs of a hairpin
 * may lie just as close together, but they are connected only around the bend.
 */
export function listTurnaroundManeuvers(
  samples: RoutePoint[],
  matches: SampleMatch[],
  findConnection: ConnectionFinder,
): TurnaroundManeuver[] {
  function getPathDistanceM(fromIndex: number, toIndex: number): number {
    const from = matches[fromIndex]?.position;
    const to = matches[toIndex]?.position;
    return (from && to && findConnection(from, to))?.lengthM ?? Infinity;
  }

  function hasCommonLegs(tipIndex: number, sampleCount: number): boolean {
    const entryIndex = tipIndex - sampleCount;
    const exitIndex = tipIndex + sampleCount;
    return (
      getPathDistanceM(entryIndex, exitIndex) <= sampleCount * MAX_SEPARATION_PER_SAMPLE_M &&
      getPathDistanceM(entryIndex, tipIndex) >= MIN_LEG_M &&
      getPathDistanceM(tipIndex, exitIndex) >= MIN_LEG_M
    );
  }

  const maneuvers: TurnaroundManeuver[] = [];
  for (let index = LEG_SAMPLE_COUNT; index < samples.length - LEG_SAMPLE_COUNT; index++) {
    const entryIndex = index - LEG_SAMPLE_COUNT;
    const exitIndex = index + LEG_SAMPLE_COUNT;
    if (getPathDistanceM(entryIndex, exitIndex) > LEG_SAMPLE_COUNT * MAX_SEPARATION_PER_SAMPLE_M)
      continue;
    // On a noisy track, samples advance less, so longer legs are tried as well.
    if (!hasCommonLegs(index, LEG_SAMPLE_COUNT) && !hasCommonLegs(index, 2 * LEG_SAMPLE_COUNT))
      continue;

    const getDepthM = (sample: RoutePoint) => getDistanceM(samples[entryIndex], sample);
    const [tip] = samples
      .slice(index - 1, index + 2)
      .sort((first, second) => getDepthM(second) - getDepthM(first));
    maneuvers.push({ type: 'turnaround', ...getManeuverPosition(tip) });
    index = exitIndex;
  }
  return maneuvers;
}
