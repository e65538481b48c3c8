import type { Plan } from '@forcella/core/planner/plan';
import { type PlanSummary, summarizePlan } from '@forcella/core/planner/planSummary';
import { useEffect, useState } from 'react';
import { runInSlices } from '../../tasks/runInSlices';

/** A long line takes several frames. Until then, the previous plan's summary is returned. */
export function usePlanSummary(plan: Plan): PlanSummary | null {
  const [summary, setSummary] = useState<PlanSummary | null>(null);
  useEffect(() => {
    let isCurrent = true;
    void runInSlices(summarizePlan(plan)).then((result) => isCurrent && setSummary(result));
    return () => {
      isCurrent = false;
    };
  }, [plan]);
  return summary;
}
