import type { ElevationCoverage } from '@forcella/core/elevation/elevationCoverage';
import { type Formatter, getDayOffset } from './formatter';
import type { Localization } from './localization';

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

/** Formats an arrival for a screen reader, which would read the day offset `+1` as a sum. */
export function formatSpokenArrivalTime(
  { t, formatter }: Pick<Localization, 't' | 'formatter'>,
  nowMs: number,
  durationSec: number,
): string {
  const arrivalMs = nowMs + durationSec * 1000;
  const time = formatter.formatTime(arrivalMs);
  const count = getDayOffset(nowMs, arrivalMs);
  return count > 0 ? t('guidance.figure.laterDay', { time, count }) : time;
}
