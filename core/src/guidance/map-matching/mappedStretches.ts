import { createSegmentProjector } from '../../geometry/segmentProjector';
import type { RoutePoint } from '../route-index/routeIndex';
import type { SampleMatch } from './matchSamples';
import { areOpposite, type Branch } from './pathGraph';

/** An excursion into a branch and back that is shorter than this is GPS error, or not worth a word. */
const MIN_EXCURSION_M = 50;
/** Where the route joins or leaves the mapped paths, the match is uncertain for this distance. */
const TRANSITION_MARGIN_M = 30;
/** The first and last metres of a track say too little about the branch that they lie on. */
const END_MARGIN_M = 10;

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

/** Joins the matches of consecutive samples into stretches, in route order. */
export function listMappedStretches(
  samples: RoutePoint[],
  matches: SampleMatch[],
): MappedStretch[] {
  const stretches: MappedStretch[] = [];
  let startIndex = 0;
  for (let endIndex = 0; endIndex <= samples.length; endIndex++) {
    if (endIndex < samples.length && matches[endIndex].position) continue;
    const firstPosition = matches.at(startIndex)?.position;
    if (firstPosition) {
      const startMarginM = startIndex === 0 ? END_MARGIN_M : TRANSITION_MARGIN_M;
      const endMarginM = endIndex === samples.length ? END_MARGIN_M : TRANSITION_MARGIN_M;
      const startM = samples[startIndex].distanceAlongM + startMarginM;
      const endM = samples[endIndex - 1].distanceAlongM - endMarginM;
      const allVisits = listVisits(
        samples.slice(startIndex, endIndex),
        matches.slice(startIndex, endIndex),
      );
      const firstBranch =
        allVisits.find(({ distanceAlongM }) => distanceAlongM >= startM)?.incoming ??
        allVisits.at(-1)?.outgoing ??
        firstPosition.pair[0];
      const visits = allVisits.filter(
        ({ distanceAlongM }) => distanceAlongM >= startM && distanceAlongM <= endM,
      );
      if (startM < endM) stretches.push({ startM, endM, firstBranch, visits });
    }
    startIndex = endIndex + 1;
  }
  return stretches;
}
