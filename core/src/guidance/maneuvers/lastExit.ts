import { getHazard, isHarder, type Hazard } from '../../analysis/hazard';
import type { DistanceRange, WayRange } from '../../analysis/ranges';
import { createTileLookup } from '../../analysis/tileLookup';
import type { JunctionTile } from '../../junctions/junctionTile';
import {
  areOpposite,
  connectEdge,
  reverseBranch,
  type Branch,
  type GraphNode,
} from '../../junctions/pathGraph';
import { locateValue } from '../../math/locateValue';
import { getRoutingProfile, type Activity } from '../../model/activity';
import { findPermanentRestriction } from '../../ways/access';
import { PROMINENCE } from './prominence';
import type { HazardLabel } from './maneuver';

export type HazardSection = DistanceRange & HazardLabel;

/** Closer to the start, the announcement at the start is the last one. */
const MIN_DISTANCE_FROM_START_M = 100;

function getTargetId({ edge, isForward }: Branch): number {
  return isForward ? edge.toNodeId : edge.fromNodeId;
}

/** The returned function lists the ways on from a branch's end, or `null` outside of `tiles`. */
function createBranchLookup(tiles: readonly JunctionTile[]) {
  const findTile = createTileLookup(tiles);
  const nodes = new Map<number, GraphNode>();
  const connectedTiles = new Set<JunctionTile>();
  return (branch: Branch): Branch[] | null => {
    const tile = findTile(branch.target.coordinate);
    if (!tile) return null;
    if (!connectedTiles.has(tile)) tile.edges.forEach((edge) => connectEdge(edge, nodes));
    connectedTiles.add(tile);
    return nodes.get(getTargetId(branch))?.branches ?? [];
  };
}

/**
 * The returned function finds the last junction before a section at which easier ways lead around
 * it, to a street, or out of the loaded tiles. A dead end or a way back onto the approach is no exit.
 */
export function createLastExitFinder(
  wayRanges: WayRange[],
  tiles: readonly JunctionTile[],
  activity: Activity,
): (section: HazardSection) => number | null {
  const listOnwardBranches = createBranchLookup(tiles);
  const startsM = wayRanges.map(({ startM }) => startM).concat(Infinity);
  const firstVisitsM = new Map<number, number>();
  for (const { branch, endM } of wayRanges) {
    if (!firstVisitsM.has(getTargetId(branch))) firstVisitsM.set(getTargetId(branch), endM);
  }

  function isEasier({ edge }: Branch, hazard: Hazard): boolean {
    return isHarder(hazard, getHazard(edge.way, activity));
  }

  function isUsable({ edge, isForward }: Branch): boolean {
    const direction = isForward ? 'forward' : 'backward';
    const restriction = findPermanentRestriction(edge.way, direction, getRoutingProfile(activity));
    return restriction === null || restriction === 'unknown';
  }

  /** `searchedIds` holds the nodes from which no exit was found, and grows. */
  function hasExit(approach: Branch, section: HazardSection, searchedIds: Set<number>): boolean {
    const pendingBranches = [approach];
    for (const branch of pendingBranches) {
      const onwardBranches = listOnwardBranches(branch);
      if (!onwardBranches) return true;
      for (const next of onwardBranches) {
        const id = getTargetId(next);
        const visitM = firstVisitsM.get(id) ?? NaN;
        if (visitM <= section.startM || searchedIds.has(id)) continue;
        if (!isEasier(next, section.hazard) || !isUsable(next)) continue;
        if (visitM >= section.endM || PROMINENCE[next.edge.way.kind] >= PROMINENCE.street)
          return true;
        searchedIds.add(id);
        pendingBranches.push(next);
      }
    }
    return false;
  }

  return (section) => {
    const searchedIds = new Set([getTargetId(reverseBranch(wayRanges[0].branch))]);
    for (let index = locateValue(startsM, section.startM).fromIndex; index > 0; index--) {
      const { branch: approach, endM } = wayRanges[index - 1];
      if (endM < MIN_DISTANCE_FROM_START_M || !isEasier(approach, section.hazard)) break;
      const { branch } = wayRanges[index];
      const isAtNode = approach.target === branch.source && !areOpposite(approach, branch);
      if (isAtNode && hasExit(approach, section, searchedIds)) return endM;
    }
    return null;
  };
}
