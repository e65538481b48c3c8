import type { Coordinate } from '@forcella/core/model/track';
import type { TravelRules } from '@forcella/core/ways/access';
import type { Way } from '@forcella/core/ways/way';

export interface LegRequest {
  rules: TravelRules;
  from: Coordinate;
  to: Coordinate;
}

export interface Leg {
  line: Coordinate[];
  /** The way of each segment of `line`. */
  ways: Way[];
  /** Set when no closure had an effect on the leg, which saves a search for one. */
  isSameWithoutDate?: boolean;
}

export type LegResult =
  | ({ status: 'found' } & Leg)
  | { status: 'noPathNearby'; end: 'from' | 'to' }
  | { status: 'noConnection' };

/** Finds lines on the ways that `isWayAllowed` accepts. */
export interface Router {
  /** Moves both ends to the nearest such way, by at most `MAX_SNAP_DISTANCE_M`. */
  findLeg: (request: LegRequest) => Promise<LegResult>;
}
