import { findEdgePositions, type PathNetwork } from '../guidance/map-matching/pathNetwork';
import type { RoutingProfile } from '../model/activity';
import { scaleProgress } from '../tasks/scaleProgress';
import type { SlicedTask } from '../tasks/slicedTask';
import { findPermanentRestriction, getAccess, type Restriction } from '../ways/access';
import { isClosureActive, listClosures } from '../ways/closures';
import type { Closure } from '../ways/way';
import { createFindings, groupFindings, type Finding } from './finding';
import { clipSamples, mapSamples, type SampleRange } from './sampleRanges';
import type { RouteWays, WayRange } from './wayRanges';

/** A recording cannot tell a street from a sidewalk or a carriageway that lies this close. */
const MAX_PARALLEL_OFFSET_M = 15;

function isExpired({ lastDay }: Closure, date: string): boolean {
  return lastDay.length === date.length && lastDay < date;
}

/** Lists each closure on the route, whether it holds on `date` or in another season. */
export function listClosureFindings(
  wayRanges: WayRange[],
  profile: RoutingProfile,
  date: string,
): Finding[] {
  return groupFindings(
    wayRanges.flatMap((range) =>
      listClosures(range.branch.edge.way, profile)
        .filter((closure) => !isExpired(closure, date))
        .map((closure) => ({
          subject: { kind: 'closure', closure, isActive: isClosureActive(closure, date) },
          range,
        })),
    ),
  );
}

/** Lists bans and one-way streets, except where a legal way runs right beside them. */
export function* listBanFindings(
  { samples, wayRanges }: RouteWays,
  network: PathNetwork,
  profile: RoutingProfile,
): SlicedTask<Finding[]> {
  const routeEdges = new Set(wayRanges.map(({ branch }) => branch.edge));
  function hasLegalParallel(sample: SampleRange): boolean {
    return findEdgePositions(network, sample).some(({ pair, distanceM, offsetM }) => {
      const [{ edge, lengthM }] = pair;
      const isAbreast = offsetM <= MAX_PARALLEL_OFFSET_M && distanceM > 0 && distanceM < lengthM;
      return isAbreast && !routeEdges.has(edge) && getAccess(edge.way, profile) !== 'none';
    });
  }

  function* listRestrictedSamples(restriction: Restriction): SlicedTask<SampleRange[]> {
    const ranges = wayRanges.filter(({ branch: { edge, isForward } }) => {
      const direction = isForward ? 'forward' : 'backward';
      return findPermanentRestriction(edge.way, direction, profile) === restriction;
    });
    const restrictedSamples = clipSamples(samples, ranges);
    const parallelFlags = yield* mapSamples(restrictedSamples, hasLegalParallel);
    return restrictedSamples.filter((_, index) => !parallelFlags[index]);
  }

  const banned = yield* scaleProgress(listRestrictedSamples('banned'), 0, 0.5);
  const oneWay = yield* scaleProgress(listRestrictedSamples('oneWay'), 0.5, 1);
  return createFindings({ kind: 'ban' }, banned).concat(createFindings({ kind: 'oneWay' }, oneWay));
}
