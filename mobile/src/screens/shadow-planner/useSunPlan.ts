import { listDayStepsMs } from '@forcella/core/terrain/daySteps';
import { useCallback } from 'react';
import { useStores } from '../../context/AppContext';
import { type AsyncValue, useAsyncValue } from '../../hooks/useAsyncValue';
import type { ReferencedRoute } from '../../hooks/useReferencedRoute';
import { computeSunPlan, loadRouteTerrain, type SunPlan } from '../../stores/terrain/sunPlan';

/** Computes the plan for the day of `dayMs`. The terrain is loaded once per route. */
export function useSunPlan(
  route: ReferencedRoute | null,
  dayMs: number,
): AsyncValue<SunPlan | null> {
  const { heights } = useStores();
  const terrainRequest = useAsyncValue(
    useCallback(
      async () => route && loadRouteTerrain(heights, route.track, route.activity),
      [heights, route],
    ),
  );
  const terrain = terrainRequest.status === 'loaded' ? terrainRequest.value : null;
  const planRequest = useAsyncValue(
    useCallback(
      async () => terrain && computeSunPlan(terrain, listDayStepsMs(dayMs)),
      [terrain, dayMs],
    ),
  );
  return terrainRequest.status === 'loaded' ? planRequest : terrainRequest;
}
