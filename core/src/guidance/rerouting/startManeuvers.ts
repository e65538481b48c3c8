import { areOpposite, connectEdge, reverseBranch, type Branch } from '../../junctions/pathGraph';
import { END_MARGIN_M, type NodeVisit } from '../../map-matching/mappedStretches';
import { getRoutingProfile, type Activity } from '../../model/activity';
import type { PathStep } from '../../routing/foundPath';
import type { TileGraph } from '../../routing/tileGraph';
import { listJunctionManeuvers } from '../maneuvers/junctionManeuvers';
import type { Maneuver } from '../maneuvers/maneuver';
import { isSkiManeuver } from '../maneuvers/skiManeuvers';

/** A user within 3 m of a junction stands on it, and the direction of departure names the branch. */
const JUNCTION_RADIUS_M = 3;

/** Returns the graph's own object, since a junction's branches are compared by identity. */
function getStepBranch(graph: TileGraph, { edge, isForward }: PathStep): Branch {
  const forward = connectEdge(edge, graph.nodes);
  if (isForward) return forward;
  return (
    forward.target.branches.find((other) => areOpposite(forward, other)) ?? reverseBranch(forward)
  );
}

function listStartVisits(graph: TileGraph, steps: readonly PathStep[]): NodeVisit[] {
  const visits: NodeVisit[] = [];
  let distanceAlongM = 0;
  for (let index = 1; index < steps.length; index++) {
    distanceAlongM += steps[index - 1].lengthM;
    if (distanceAlongM >= END_MARGIN_M) break;
    if (distanceAlongM < JUNCTION_RADIUS_M) continue;
    visits.push({
      distanceAlongM,
      incoming: getStepBranch(graph, steps[index - 1]),
      outgoing: getStepBranch(graph, steps[index]),
    });
  }
  return visits;
}

/** Map matching finds no turn within `END_MARGIN_M` of a line's start. The router's `steps` do. */
export function addStartManeuvers(
  graph: TileGraph,
  steps: readonly PathStep[],
  activity: Activity,
  matchedManeuvers: readonly Maneuver[],
): Maneuver[] {
  const visits = listStartVisits(graph, steps);
  const startManeuvers = listJunctionManeuvers({ visits }, getRoutingProfile(activity)).filter(
    (maneuver) => activity !== 'skiTouring' || isSkiManeuver(maneuver),
  );
  const isDuplicate = (maneuver: Maneuver) =>
    'junction' in maneuver &&
    startManeuvers.some(
      ({ distanceAlongM }) =>
        Math.abs(distanceAlongM - maneuver.distanceAlongM) < JUNCTION_RADIUS_M,
    );
  return startManeuvers
    .concat(matchedManeuvers.filter((maneuver) => !isDuplicate(maneuver)))
    .sort((first, second) => first.distanceAlongM - second.distanceAlongM);
}
