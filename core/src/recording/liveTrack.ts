import type { FilteredFix } from '../location/locationFilter';
import type { TrackPoint } from '../model/track';
import { createAltimeter } from './altimeter';
import { createSegmentRecorder, type SegmentRecorder } from './segmentRecorder';
import type { GroundReader } from './terrainLimit';
import { createTrackBuffer } from './trackBuffer';

/** After a longer pause, the weather has outdated the barometer's fit. */
const MAX_FIT_AGE_MS = 3_600_000;
/** After a pause that spans more height, as on a lift, the error of its scale would be a hill. */
const MAX_PAUSED_RISE_M = 200;

function isFitOutdated({ timestampMs = 0, ele = 0 }: TrackPoint, { fix }: FilteredFix): boolean {
  return (
    Math.abs(fix.timestampMs - timestampMs) > MAX_FIT_AGE_MS ||
    Math.abs((fix.altitudeM ?? ele) - ele) > MAX_PAUSED_RISE_M
  );
}

/** Also notices a change that was reported with an unusable fix in between. */
function hasClockChanged(previous: FilteredFix, current: FilteredFix): boolean {
  const clockStepSec = (current.fix.timestampMs - previous.fix.timestampMs) / 1000;
  return Math.abs(clockStepSec - (current.timeSec - previous.timeSec)) >= 1;
}

/**
 * Records usable fixes into `points`, in place, and keeps their statistics. The points' timestamps are
 * the recording's only clock. So that it also runs with no signal, the methods take `fixAgeSec`:
 * the time since the last usable fix, or since the start or resume if there has been none.
 */
export function createLiveTrack(points: TrackPoint[], readGround: GroundReader) {
  const buffer = createTrackBuffer(points);
  let segment: SegmentRecorder | null = null;
  /** Outlasts a pause, since the barometer's scale takes an hour to fit. */
  let altimeter = createAltimeter(readGround);
  /** Time that was paused before there was a point to hold it. */
  let carriedSec = 0;

  function getTimeSinceLastPointSec(fixAgeSec: number): number {
    const lastPointMs = points.at(-1)?.timestampMs ?? 0;
    const lastFixMs = segment?.getLastFix().fix.timestampMs ?? lastPointMs;
    return (lastFixMs - lastPointMs) / 1000 + carriedSec + fixAgeSec;
  }

  /** Returns the point that brings the track's time up to now, unless the last point does. */
  function getClosingPoint(fixAgeSec: number): TrackPoint | null {
    const lastPoint = points.at(-1);
    const elapsedMs = Math.round(getTimeSinceLastPointSec(fixAgeSec) * 1000);
    if (lastPoint?.timestampMs === undefined || elapsedMs === 0) return null;
    const { lat, lon, ele } = lastPoint;
    const timestampMs = lastPoint.timestampMs + elapsedMs;
    return ele === undefined ? { lat, lon, timestampMs } : { lat, lon, timestampMs, ele };
  }

  function startSegment(first: FilteredFix, fixAgeSec: number): void {
    const lastPoint = points.at(-1);
    if (lastPoint && (!altimeter.isBarometric() || isFitOutdated(lastPoint, first)))
      altimeter = createAltimeter(readGround);
    segment = createSegmentRecorder(buffer, altimeter, readGround, first, {
      timestampMs: first.fix.timestampMs - Math.round((carriedSec + fixAgeSec) * 1000),
      ...(points.length > 0 && { isAfterBreak: true }),
    });
    carriedSec = 0;
  }

  function endSegment(fixAgeSec: number): void {
    segment?.finalize();
    const closingPoint = getClosingPoint(fixAgeSec);
    if (closingPoint) buffer.appendPoint(closingPoint);
    if (points.length === 0) carriedSec += fixAgeSec;
    buffer.finalizePoints(0);
    segment = null;
  }

  function addFix(filteredFix: FilteredFix, fixAgeSec: number): void {
    if (!segment) return startSegment(filteredFix, fixAgeSec);
    const lastFix = segment.getLastFix();
    const isJump = filteredFix.isAfterJump && !segment.isReacquiring();
    if (!isJump && !hasClockChanged(lastFix, filteredFix)) return segment.addFix(filteredFix);
    const { lat, lon } = filteredFix.fix;
    // A wrong first fix would stay on the map as a point far from the track.
    if (isJump && points.length === 1) buffer.revisePoints([{ lat, lon }]);
    else endSegment(0);
    startSegment(filteredFix, filteredFix.timeSec - lastFix.timeSec);
  }

  function getLiveStatistics(fixAgeSec: number) {
    const statistics = buffer.getStatistics();
    statistics.durationSec += getTimeSinceLastPointSec(fixAgeSec);
    return {
      statistics,
      speedMps: segment?.getLastFix().motion.speedMps ?? null,
      pointCount: points.length,
      finalPointCount: buffer.getFinalCount(),
    };
  }

  return {
    points,
    addFix,
    endSegment,
    getClosingPoint,
    getLiveStatistics,
    finalizePoints: () => segment?.finalize(),
  };
}
