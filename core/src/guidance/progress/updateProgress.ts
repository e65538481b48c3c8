import type { Fix } from '../../model/fix';
import { findPasses } from '../route-index/projection';
import type { RouteIndex } from '../route-index/routeIndex';
import { getDeviationDurationMs, updateDeviation } from './deviation';
import { updateDwell } from './dwell';
import { filterFix } from './fixFilter';
import { listProgressEvents } from './progressEvents';
import type { ProgressState, ProgressUpdate } from './progressState';
import { updatePosition } from './updatePosition';

/** Above the off-route distance, so that a user at that threshold keeps their part of the route. */
const SEARCH_RADIUS_M = 65;

/** Applies one fix. Time comes from the fixes' timestamps alone. `arrived` is final. */
export function updateProgress(
  routeIndex: RouteIndex,
  previous: ProgressState,
  fix: Fix,
): ProgressUpdate {
  if (previous.status === 'arrived') return { state: previous, events: [] };
  const { quality, intervalMs, unobservedM, fixFilter } = filterFix(previous.fixFilter, fix);
  if (quality === 'unusable') return { state: { ...previous, fixFilter }, events: [] };

  // An outlier moves nothing, but it starts the off-route timer in case later fixes confirm it.
  const passes = findPasses(routeIndex, fix, SEARCH_RADIUS_M);
  const deviationDurationMs = getDeviationDurationMs(
    previous.deviationDurationMs,
    intervalMs,
    passes,
  );
  let state: ProgressState = { ...previous, fixFilter, deviationDurationMs };
  if (quality === 'accepted') {
    const dwell = updateDwell(previous.dwell, fix, intervalMs);
    const observation = { fix, passes, unobservedM };
    if (dwell.isRest) {
      // The mean position stands still, whereas GPS drift would add up to steps and reversals.
      observation.fix = { ...fix, ...dwell.center };
      observation.passes = findPasses(routeIndex, dwell.center, SEARCH_RADIUS_M);
    }
    state = updatePosition(routeIndex, { ...state, dwell }, observation);
    state = updateDeviation(routeIndex, state, fix);
  }
  return { state, events: listProgressEvents(previous, state) };
}
