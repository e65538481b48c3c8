import { listBanFindings } from '../../analysis/banFindings';
import { MAX_INTERRUPTION_M } from '../../analysis/finding';
import { mergeRanges, type DistanceRange } from '../../analysis/ranges';
import type { RouteWays } from '../../analysis/wayRanges';
import type { RouteMatch } from '../../map-matching/matchRoute';
import { getRoutePointAt } from '../../route-index/routeIndex';
import type { SlicedTask } from '../../tasks/slicedTask';
import { isClosed } from '../../ways/closures';
import { getManeuverPosition, type RestrictionKind, type RestrictionManeuver } from './maneuver';

/** Warns of each section that is banned, or closed on `date`. A `date` of `null` ignores closures. */
export function* listRestrictionManeuvers(
  match: RouteMatch,
  ways: RouteWays,
  date: string | null,
): SlicedTask<RestrictionManeuver[]> {
  const { profile } = match.matcher;
  const createManeuvers = (kind: RestrictionKind, sections: DistanceRange[]) =>
    sections.map(({ startM, endM }): RestrictionManeuver => ({
      type: 'restriction',
      ...getManeuverPosition(getRoutePointAt(match.routeIndex, startM)),
      kind,
      lengthM: endM - startM,
    }));

  const closedRanges = ways.wayRanges.filter(
    ({ branch }) => date !== null && isClosed(branch.edge.way, profile, date),
  );
  const ban = (yield* listBanFindings(ways, match)).find(({ kind }) => kind === 'ban');
  return createManeuvers('closure', mergeRanges(closedRanges, MAX_INTERRUPTION_M)).concat(
    createManeuvers(profile === 'hike' ? 'walkingBan' : 'cyclingBan', ban?.sections ?? []),
  );
}
