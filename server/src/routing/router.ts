import type { RoutingProfile } from '@forcella/core/model/activity';
import type { Grades } from '@forcella/core/model/grades';
import type { Coordinate } from '@forcella/core/model/track';

export interface LegRequest {
  profile: RoutingProfile;
  from: Coordinate;
  to: Coordinate;
}

export interface Leg {
  /** `isOffGround` marks the end of each segment on a bridge or in a tunnel. */
  line: (Coordinate & { isOffGround?: boolean })[];
  grades: Grades;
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
