import { getDistanceM } from '../../geometry/sphere';
import type { ConnectionFinder } from '../../map-matching/connectionFinder';
import type { SampleMatch } from '../../map-matching/matchSamples';
import type { RoutePoint } from '../../route-index/routeIndex';
import { getManeuverPosition, type TurnaroundManeuver } from './maneuver';

/** A turnaround whose legs are shorter than 28 m gets no maneuver. */
const MIN_LEG_M = 28;
/** The two legs are sampled unevenly, so their ends lie up to 20 m apart along the path. */
const MAX_LEG_SEPARATION_M = 20;
/** Bounds the work per sample on a track that circles on one spot. */
const MAX_LEG_SAMPLE_COUNT = 10;
/** A track within 1 m of the path was planned on the map, and has no GPS error. */
const MAX_PLANNED_OFFSET_M = 1;
/** The route leads on if the second samples before and after one lie further apart than 36 m. */
const MAX_TIP_WIDTH_M = 36;

/** Indexes of a sample before and a sample after a turnaround. */
interface LegEnds {
  entryIndex: number;
  exitIndex: number;
}

/** The returned function extends both legs by `MIN_LEG_M`. It returns `null` if they part. */
function createLegExtender(matches: SampleMatch[], findConnection: ConnectionFinder) {
  function getPathDistanceM(fromIndex: number, toIndex: number): number {
    const from = matches[fromIndex]?.position;
    const to = matches[toIndex]?.position;
    return (from && to && findConnection(from, to))?.lengthM ?? Infinity;
  }

  function findLegEnd(startIndex: number, step: 1 | -1): number | null {
    for (let count = 1; count <= MAX_LEG_SAMPLE_COUNT; count++) {
      const index = startIndex + count * step;
      if (getPathDistanceM(startIndex, index) >= MIN_LEG_M) return index;
    }
    return null;
  }

  return (ends: LegEnds): LegEnds | null => {
    const entryIndex = findLegEnd(ends.entryIndex, -1);
    const exitIndex = findLegEnd(ends.exitIndex, 1);
    if (entryIndex === null || exitIndex === null) return null;
    const isRetraced = getPathDistanceM(entryIndex, exitIndex) <= MAX_LEG_SEPARATION_M;
    return isRetraced ? { entryIndex, exitIndex } : null;
  };
}

function isPlanned({ position }: SampleMatch): boolean {
  return position !== null && position.offsetM <= MAX_PLANNED_OFFSET_M;
}

/**
 * Finds where the route returns along the mapped path that it came on. The two legs of a hairpin
 * may lie just as close together, but they are connected only around the bend.
 */
export function listTurnaroundManeuvers(
  samples: RoutePoint[],
  matches: SampleMatch[],
  findConnection: ConnectionFinder,
): TurnaroundManeuver[] {
  const extendLegs = createLegExtender(matches, findConnection);
  const maneuvers: TurnaroundManeuver[] = [];
  for (let index = 2; index < samples.length - 2; index++) {
    if (getDistanceM(samples[index - 2], samples[index + 2]) > MAX_TIP_WIDTH_M) continue;
    const ends = extendLegs({ entryIndex: index, exitIndex: index });
    if (!ends) continue;
    // GPS error can mimic one leg's length, so a recording has to retrace two.
    const { entryIndex, exitIndex } = ends;
    if (!matches.slice(entryIndex, exitIndex).every(isPlanned) && !extendLegs(ends)) continue;

    const getDepthM = (sample: RoutePoint) => getDistanceM(samples[entryIndex], sample);
    const [tip] = samples
      .slice(index, exitIndex)
      .sort((first, second) => getDepthM(second) - getDepthM(first));
    const previousTipM = maneuvers.at(-1)?.distanceAlongM ?? -Infinity;
    if (tip.distanceAlongM - previousTipM < MIN_LEG_M) continue;
    maneuvers.push({ type: 'turnaround', ...getManeuverPosition(tip) });
  }
  return maneuvers;
}
