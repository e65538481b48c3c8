import { interpolateCoordinate } from '../geometry/sphere';
import type { Moment, MomentContent } from '../model/route';
import type { Coordinate, Track } from '../model/track';

/** A fix that comes later than this, as after a night's pause, says nothing about the moment. */
const MAX_CORRECTION_DELAY_MS = 2 * 3_600_000;
/** With no fix before the moment, one that comes later than this leaves its position uncertain. */
const MAX_FIRST_FIX_DELAY_MS = 60_000;

/** It has no coordinates while the recording has had no fix. */
export interface RecordedMoment extends MomentContent, Partial<Coordinate> {
  /** With an uncertain position: when the user was last known to be there. */
  lastFixAtMs?: number;
  /** Set while the camera is open for this moment. */
  isAwaitingPhoto?: boolean;
}

export function hasPosition(moment: RecordedMoment): moment is RecordedMoment & Coordinate {
  return moment.lat !== undefined && moment.lon !== undefined;
}

/**
 * Moves a moment from the last position before a loss of signal toward `position`, the first after
 * it, by its fraction of the time between them. A moment with no position gets `position`. Returns
 * `null` when there is nothing to correct.
 */
export function correctMomentPosition(
  recordedMoment: RecordedMoment,
  position: Coordinate,
  nowMs: number,
): Moment | null {
  const { lastFixAtMs, isPositionUncertain, ...moment } = recordedMoment;
  const afterMs = nowMs - moment.timestampMs;
  if (!hasPosition(moment)) {
    const isCertain = Math.abs(afterMs) <= MAX_FIRST_FIX_DELAY_MS;
    return { ...(isCertain ? moment : recordedMoment), lat: position.lat, lon: position.lon };
  }
  if (!isPositionUncertain || lastFixAtMs === undefined) return null;
  const beforeMs = Math.max(0, moment.timestampMs - lastFixAtMs);
  if (afterMs <= 0 || afterMs > MAX_CORRECTION_DELAY_MS) return null;
  return { ...moment, ...interpolateCoordinate(moment, position, beforeMs / (beforeMs + afterMs)) };
}

/** Returns the moments of a route along `track`. Those with no position get that of its start. */
export function locateMoments(moments: readonly RecordedMoment[], track: Track): Moment[] {
  const start = track.at(0);
  return moments
    .map((moment): RecordedMoment => ({ lat: start?.lat, lon: start?.lon, ...moment }))
    .filter(hasPosition);
}
