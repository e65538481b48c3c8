import { interpolateCoordinate } from '../geometry/sphere';
import type { Moment } from '../model/route';
import type { Coordinate } from '../model/track';

/** A fix that comes later than this, as after a night's pause, says nothing about the moment. */
const MAX_CORRECTION_DELAY_MS = 2 * 3_600_000;

export interface RecordedMoment extends Moment {
  /** With an uncertain position: when the user was last known to be there. */
  lastFixAtMs?: number;
  /** Set while the camera is open for this moment. */
  isAwaitingPhoto?: boolean;
}

/**
 * Moves a moment from the last position before a loss of signal toward `position`, the first after
 * it, by its fraction of the time between them. Returns `null` when there is nothing to correct.
 */
export function correctMomentPosition(
  recordedMoment: RecordedMoment,
  position: Coordinate,
  nowMs: number,
): Moment | null {
  const { lastFixAtMs, isPositionUncertain, ...moment } = recordedMoment;
  if (!isPositionUncertain || lastFixAtMs === undefined) return null;
  const beforeMs = Math.max(0, moment.timestampMs - lastFixAtMs);
  const afterMs = nowMs - moment.timestampMs;
  if (afterMs <= 0 || afterMs > MAX_CORRECTION_DELAY_MS) return null;
  return { ...moment, ...interpolateCoordinate(moment, position, beforeMs / (beforeMs + afterMs)) };
}
