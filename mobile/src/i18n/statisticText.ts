import type { ElevationCoverage } from '@forcella/core/elevation/elevationCoverage';
import type { Formatter } from './formatter';

/** Prefixes `text` with "≥" unless `coverage` is `complete`. */
export function markAsMinimum(text: string, coverage: ElevationCoverage): string {
  return coverage === 'complete' ? text : `≥${text}`;
}

/** Formats an ascent or a descent. With no elevations it is unknown, not 0. */
export function formatClimb(
  formatter: Formatter,
  climbM: number,
  coverage: ElevationCoverage,
): string {
  const isUnknown = coverage !== 'complete' && climbM === 0;
  return isUnknown ? '–' : markAsMinimum(formatter.formatElevation(climbM), coverage);
}
