import {
  applyTick,
  filterFix,
  INITIAL_LOCATION_FILTER,
  type FilteredFix,
} from '@forcella/core/location/locationFilter';
import type { Fix } from '@forcella/core/model/fix';

const TICK_INTERVAL_MS = 5000;

/**
 * Passes `fixes` through a new location filter, with ticks for the time between them. Without
 * `hasTicks`, a long interval is a change of the clock.
 */
export function filterFixes(fixes: readonly Fix[], { hasTicks = true } = {}): FilteredFix[] {
  let filter = INITIAL_LOCATION_FILTER;
  return fixes.map((fix) => {
    const intervalMs = fix.timestampMs - (filter.lastFix ?? fix).timestampMs;
    if (hasTicks && intervalMs >= TICK_INTERVAL_MS) filter = applyTick(filter, intervalMs / 1000);
    const result = filterFix(filter, fix);
    filter = result.filter;
    return result.filteredFix;
  });
}
