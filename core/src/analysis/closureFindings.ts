import type { RoutingProfile } from '../model/activity';
import { isClosureActive, listClosures } from '../ways/closures';
import type { Closure } from '../ways/way';
import { groupFindings, type Finding } from './finding';
import type { WayRange } from './ranges';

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
          subject: { kind: 'closure', closure, date, isActive: isClosureActive(closure, date) },
          range,
        })),
    ),
  );
}
