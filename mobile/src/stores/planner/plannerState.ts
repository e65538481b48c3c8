import type { RouteSummary } from '@forcella/core/model/route';
import type { HarderWay } from '@forcella/core/planner/harderWay';
import type { Plan, SegmentMode } from '@forcella/core/planner/plan';
import type { PlanHistory } from '@forcella/core/planner/planHistory';
import type { PointOffset } from '@forcella/core/planner/routingResult';

/** The part of the planner's state that is persisted. */
export interface Draft {
  plan: Plan;
  /** The mode of the next segment. */
  mode: SegmentMode;
}

export interface PlannerState extends Draft, PlanHistory {
  hasUnsavedChanges: boolean;
  hasDraftWriteFailed: boolean;
  /** Whether a segment is waiting for the router. Until then the plan cannot be saved. */
  isRouting: boolean;
  /** Set when the limit causes a refusal, a missed point or a long detour. */
  harderWay: HarderWay | null;
  selectedPointIndex: number | null;
  /** The points that the router has found far from a path since the last edit. */
  pointOffsets: readonly PointOffset[];
}

/** Only a planned route is replaced. Others hold times, moments or a line that cannot be redone. */
export function isReplaceable(source: RouteSummary | undefined): boolean {
  return source?.type === 'planned';
}
