import type { RouteSummary } from '@forcella/core/model/route';
import type { Plan, SegmentMode } from '@forcella/core/planner/plan';
import type { PlanHistory } from '@forcella/core/planner/planHistory';
import type { PointOffset } from '@forcella/core/planner/routingResult';

/** What survives a kill. */
export interface Draft {
  plan: Plan;
  /** The mode of the next segment. */
  mode: SegmentMode;
  /** The route that is being edited. */
  source: Pick<RouteSummary, 'id' | 'name' | 'type' | 'activity'> | null;
}

export interface PlannerState extends Draft, PlanHistory {
  hasUnsavedChanges: boolean;
  hasDraftWriteFailed: boolean;
  /** Whether a route or elevations are being loaded. */
  isResolving: boolean;
  selectedPointIndex: number | null;
  /** The points that the router has found far from a path since the last edit. */
  pointOffsets: readonly PointOffset[];
}

/** Only a planned route is replaced. Others hold times, moments or a line that cannot be redone. */
export function isReplaceable(source: Draft['source']): boolean {
  return source?.type === 'planned';
}
