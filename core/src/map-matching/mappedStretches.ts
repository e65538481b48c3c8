import { createSegmentProjector } from '../geometry/segmentProjector';
import { areOpposite, type Branch } from '../junctions/pathGraph';
import { locateValue } from '../math/locateValue';
import type { RoutePoint } from '../route-index/routeIndex';
import type { SampleMatch } from './matchSamples';
import type { EdgePosition } from './pathNetwork';

/**
 * An excursion of less than 50 m into a branch and back counts as GPS error, and gets no maneuver.
 */
const MIN_EXCURSION_M = 50;
/** The match is uncertain within 30 m of where the route joins or leaves the mapped paths. */
const TRANSITION_MARGIN_M = 30;
/** Within 10 m of a track's ends, the samples do not determine the branch. */
export const END_MARGIN_M = 10;

/** The route's passage through a node. */
export interface NodeVisit {
  distanceAlongM: number;
  incoming: Branch;
  outgoing: Branch;
}

/** A stretch of the route that follows mapped paths. */
export interface MappedStretch {
  startM: number;
  endM: number;
  /** The matched samples. They reach beyond `startM` and `endM`, into the uncertain margins. */
  firstSampleIndex: number;
  lastSampleIndex: number;
  /** The branch at `startM`. */
  firstBranch: Branch;
  visits: NodeVisit[];
}

/** Appends `visit`, unless it ends a short excursion, which is then removed. */
function addVisit(visits: NodeVisit[], visit: NodeVisit): void {
  const last = visits.at(-1);
  let next = visit;
  if (
    last &&
    areOpposite(last.outgoing, visit.incoming) &&
    visit.distanceAlongM - last.distanceAlongM < MIN_EXCURSION_M
  ) {
    visits.pop();
    next = { ...last, outgoing: visit.outgoing };
  }
  if (!areOpposite(next.incoming, next.outgoing)) visits.push(next);
}

function listVisits(samples: RoutePoint[], matches: SampleMatch[]): NodeVisit[] {
  const visits: NodeVisit[] = [];
  matches.forEach(({ branches }, sampleIndex) => {
    for (let index = 1; index < branches.length; index++) {
      const from = samples[sampleIndex - 1];
      const to = samples[sampleIndex];
      const { fraction } = createSegmentProjector(branches[index].source.coordinate)(from, to);
      addVisit(visits, {
        distanceAlongM: from.distanceAlongM + (to.distanceAlongM - from.distanceAlongM) * fraction,
        incoming: branches[index - 1],
        outgoing: branches[index],
      });
    }
  });
  return visits;
}

/** Returns the branch of `first` that leads towards `later`, a position on the same edge. */
function getBranchTowards(first: EdgePosition, later: EdgePosition | null): Branch {
  return first.pair[later && later.distanceM < first.distanceM ? 1 : 0];
}

/** `onlyBranch` is the path of a stretch that visits no node. */
function trimVisits(
  visits: NodeVisit[],
  onlyBranch: Branch,
  startM: number,
  endM: number,
): Pick<MappedStretch, 'firstBranch' | 'visits'> {
  const remainingVisits = visits.filter(({ distanceAlongM }) => distanceAlongM >= startM);
  return {
    firstBranch: remainingVisits.at(0)?.incoming ?? visits.at(-1)?.outgoing ?? onlyBranch,
    visits: remainingVisits.filter(({ distanceAlongM }) => distanceAlongM <= endM),
  };
}

/** Joins the matches of consecutive samples into stretches, in route order. */
export function listMappedStretches(
  samples: RoutePoint[],
  matches: SampleMatch[],
): MappedStretch[] {
  const getMarginM = (index: number) =>
    index === 0 || index === samples.length ? END_MARGIN_M : TRANSITION_MARGIN_M;
  const stretches: MappedStretch[] = [];
  let startIndex = 0;
  for (let endIndex = 0; endIndex <= samples.length; endIndex++) {
    if (matches.at(endIndex)?.position) continue;
    const firstPosition = matches.at(startIndex)?.position;
    if (firstPosition) {
      const startM = samples[startIndex].distanceAlongM + getMarginM(startIndex);
      const endM = samples[endIndex - 1].distanceAlongM - getMarginM(endIndex);
      const visits = listVisits(
        samples.slice(startIndex, endIndex),
        matches.slice(startIndex, endIndex),
      );
      const middlePosition = matches[(startIndex + endIndex) >> 1].position;
      if (startM < endM) {
        stretches.push({
          startM,
          endM,
          firstSampleIndex: startIndex,
          lastSampleIndex: endIndex - 1,
          ...trimVisits(visits, getBranchTowards(firstPosition, middlePosition), startM, endM),
        });
      }
    }
    startIndex = endIndex + 1;
  }
  return stretches;
}

/** Returns a function that tells whether a distance along the route lies on one of `stretches`. */
export function createMappedPredicate(stretches: MappedStretch[]) {
  const limitsM = [-Infinity, ...stretches.flatMap(({ startM, endM }) => [startM, endM]), Infinity];
  // The ranges between the limits alternate, beginning with an unmapped one.
  return ({ distanceAlongM }: { distanceAlongM: number }) =>
    locateValue(limitsM, distanceAlongM).fromIndex % 2 === 1;
}
