import {
  filterFix,
  INITIAL_LOCATION_FILTER,
  type FilteredFix,
} from '@forcella/core/location/locationFilter';
import type { Fix } from '@forcella/core/model/fix';

/** Passes `fixes` through a new location filter. */
export function filterFixes(fixes: readonly Fix[]): FilteredFix[] {
  let filter = INITIAL_LOCATION_FILTER;
  return fixes.map((fix) => {
    const result = filterFix(filter, fix);
    filter = result.filter;
    return result.filteredFix;
  });
}
