import { createLocationFilter, type FilteredFix } from '@forcella/core/location/locationFilter';
import type { Fix } from '@forcella/core/model/fix';

const TICK_INTERVAL_MS = 5000;

/**
 * Passes `fixes` through a new location filter, with ticks for the time between them. Without
 * `hasTicks`, a long interval is a change of the clock.
 */
export function filterFixes(fixes: readonly Fix[], { hasTicks = true } = {}): FilteredFix[] {
  const filter = createLocationFilter();
  let [lastFix] = fixes;
  return fixes.map((fix) => {
    const intervalMs = fix.timestampMs - lastFix.timestampMs;
    if (hasTicks && intervalMs >= TICK_INTERVAL_MS) filter.applyTick(intervalMs / 1000);
    const filteredFix = filter.filterFix(fix);
    if (filteredFix.quality !== 'late') lastFix = fix;
    return filteredFix;
  });
}
