import type { PathEdge } from '../junctions/junctionTile';
import type { Branch } from '../junctions/pathGraph';
import type { Coordinate } from '../model/track';
import { findRestriction, type Restriction, type TravelRules } from '../ways/access';

/** The rules that admit and weight an edge. */
export interface EdgeRules {
  rules: TravelRules;
  /**
   * Tiles of format 1 tell no bans, closures or grades other than T4 and above. Their ways are used
   * only with this flag, and the caller must then tell the user of `hasUnknownAccess`.
   */
  acceptsUnknownAccess?: boolean;
  /** Multiplies the cost of an edge. It must be at least 1, and `Infinity` excludes the edge. */
  getPenaltyFactor?: (edge: PathEdge, isForward: boolean) => number;
}

/** A cost of 1 is one level metre at `MIN_COST_FACTOR`. */
export interface PathQuery extends EdgeRules {
  from: Coordinate;
  /** How far the start and each target may lie from a usable way. */
  maxOffsetM: number;
  /** Stretches that cannot be passed. The rest of an edge that is partly blocked stays usable. */
  blockedLines?: readonly (readonly Coordinate[])[];
  /** Limits the length of a path. */
  maxDistanceM?: number;
}

export interface PathTarget extends Coordinate {
  /** The cost of what remains after this target. */
  terminalCost?: number;
}

/**
 * `noPathNearby` and `noWay` are definitive. After `tilesMissing`, `tilesOutdated` and
 * `limitReached`, a path may exist.
 */
export type PathFailure =
  | { status: 'noPathNearby'; end: 'from' | 'to' }
  | { status: 'noWay' | 'tilesMissing' | 'tilesOutdated' | 'limitReached' };

export function findEdgeRestriction(
  { rules, acceptsUnknownAccess }: EdgeRules,
  { way }: PathEdge,
  isForward: boolean,
): Restriction | null {
  const direction = isForward ? 'forward' : 'backward';
  const restriction = findRestriction(way, direction, rules);
  return restriction === 'unknown' && acceptsUnknownAccess
    ? findRestriction({ ...way, footAccess: 'both', bikeAccess: 'both' }, direction, rules)
    : restriction;
}

/** Whether the edge of `branch` may be used in at least one direction. */
export function isEdgeUsable(edgeRules: EdgeRules, { edge }: Branch): boolean {
  return [true, false].some(
    (isForward) =>
      !findEdgeRestriction(edgeRules, edge, isForward) &&
      edgeRules.getPenaltyFactor?.(edge, isForward) !== Infinity,
  );
}
