import type { RegionDefinition } from '@forcella/core/offline/regionDefinition';
import { useCallback } from 'react';
import { useStores } from '../../context/AppContext';
import { type AsyncValue, useAsyncValue } from '../../hooks/useAsyncValue';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import type { RegionEstimate } from '../../stores/regions/regionStore';

/** An estimate sends dozens of requests, so `definition` is debounced by 500 ms. */
const ESTIMATE_DELAY_MS = 500;

/** Estimates the memoized `definition`. The result is never that of an earlier definition. */
export function useRegionEstimate(definition: RegionDefinition | null): AsyncValue<RegionEstimate> {
  const { regions } = useStores();
  const isOnline = useIsOnline();
  // A user who comes back to the screen may have freed storage.
  const canEstimate = useIsScreenActive() && isOnline;
  const settledDefinition = useDebouncedValue(definition, ESTIMATE_DELAY_MS);
  const estimate = useAsyncValue(
    useCallback(
      async () =>
        settledDefinition && canEstimate ? regions.estimateRegion(settledDefinition) : null,
      [regions, settledDefinition, canEstimate],
    ),
  );
  if (settledDefinition !== definition) return { status: 'loading' };
  if (estimate.status !== 'loaded') return estimate;
  return estimate.value ? { status: 'loaded', value: estimate.value } : { status: 'loading' };
}
