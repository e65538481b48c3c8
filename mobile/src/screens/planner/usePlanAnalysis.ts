import type { Bounds } from '@forcella/core/model/bounds';
import { getPlanActivity, type Plan } from '@forcella/core/planner/plan';
import { getPlanTrack } from '@forcella/core/planner/planSummary';
import { useMemo } from 'react';
import { useStores } from '../../context/AppContext';
import type { MapOverlay } from '../../views/mapDescription';
import { useAnalysisView, type AnalysisView } from '../analysis/useAnalysisView';
import { createSteepOverlay } from './planOverlays';

export interface PlanAnalysis extends AnalysisView {
  /** The length that leaves the paths on ground steeper than 35 degrees. */
  steepLengthM: number;
  /** Marks that length. It goes below the plan's line. */
  steepOverlay: MapOverlay;
}

/** Analyses the plan once no segment is pending. */
export function usePlanAnalysis(
  plan: Plan,
  onSelectionChanged: (bounds: Bounds | null) => void,
): PlanAnalysis {
  const { segments } = plan;
  const track = useMemo(
    () => (segments.some(({ kind }) => kind === 'pending') ? null : getPlanTrack({ segments })),
    [segments],
  );
  const { date } = useStores().planner.getRules();
  const view = useAnalysisView(
    { track, activity: getPlanActivity(plan), date },
    onSelectionChanged,
  );
  const analysis = view.result?.status === 'loaded' ? view.result.analysis : undefined;
  const steepFinding = analysis?.findings.find(({ kind }) => kind === 'steepOffPath');
  const steepOverlay = useMemo(
    () => createSteepOverlay(analysis?.routeIndex, steepFinding?.sections ?? []),
    [analysis, steepFinding],
  );
  return { ...view, steepLengthM: steepFinding?.lengthM ?? 0, steepOverlay };
}
