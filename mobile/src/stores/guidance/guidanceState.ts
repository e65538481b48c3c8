import type { Reception } from '@forcella/core/location/availability';
import type { ReroutedGuidance } from '@forcella/core/guidance/rerouting/reroutingState';
import type { Checkpoint } from '@forcella/core/guidance/session/checkpoint';
import type { Motion } from '@forcella/core/location/motion';
import type { Fix } from '@forcella/core/model/fix';
import type { Route } from '@forcella/core/model/route';

/** A route or a tour. Guidance keeps its own copy, so editing or deleting the source is safe. */
export type GuidanceTarget = Pick<Route, 'name' | 'activity' | 'track' | 'limit'> & {
  /** Set for a change of plan or a trip to a place, whose direction is not in question. */
  startsAtUser?: true;
};

export interface GuidanceSnapshot {
  /** Distinguishes this run of guidance from earlier ones. */
  id: string;
  target: GuidanceTarget;
  isReversed: boolean;
  /** `null` when the app was killed before the first checkpoint was stored. */
  checkpoint: Checkpoint | null;
  /** The kinds of warning that the user has acknowledged. They outlast a change of the route. */
  dismissedWarnings: string[];
}

export interface ActiveGuidance extends Omit<GuidanceSnapshot, 'checkpoint'>, ReroutedGuidance {
  status: 'active';
  fix: Fix | null;
  motion: Motion | null;
  reception: Reception;
  /** True until the first attempt to load the route's tiles has ended. */
  isLoadingTiles: boolean;
  /** Whether junction tiles failed to load, so that some maneuvers come from geometry. */
  hasMissingTiles: boolean;
  /** Whether a route on snow lacks height tiles, so that a steep slope may get no warning. */
  hasUnknownSlopes: boolean;
}

export type GuidanceState =
  | { status: 'idle' }
  /** Guidance was found in storage at launch. */
  | ({ status: 'interrupted' } & GuidanceSnapshot)
  /** Guidance was found in storage at launch, but cannot be read. */
  | { status: 'corrupt' }
  | ActiveGuidance;
