import type { FilteredFix } from '../location/locationFilter';
import type { TrackPoint } from '../model/track';
import { createElevationFilter } from './elevationFilter';
import { createPositionFilter, type PathRevision } from './positionFilter';
import type { TrackBuffer } from './trackBuffer';

const SAMPLING_DISTANCE_M = 5;
const SAMPLING_INTERVAL_SEC = 5;
/** After a gap this long, any position is within reach, so a wrong one passes the location filter. */
const MIN_GAP_SEC = 15;
/** The fixes of this time after a gap are skipped, unless no later ones follow. */
const REACQUISITION_SEC = 5;

export type SegmentRecorder = ReturnType<typeof createSegmentRecorder>;

/**
 * Turns the usable fixes of one uninterrupted stretch into a point every 5 m or 5 s. The first point
 * is at `first`, and takes its time and break from `start`.
 */
export function createSegmentRecorder(
  buffer: TrackBuffer,
  first: FilteredFix,
  start: Pick<TrackPoint, 'timestampMs' | 'isAfterBreak'>,
) {
  const positions = createPositionFilter(first);
  let elevations = createElevationFilter();
  let lastFix = first;
  let recordedFix = first;
  let sampledAtSec = first.timeSec;
  let gapEndedAtSec = -Infinity;

  function appendPoint(changes?: typeof start): void {
    const { lat, lon } = positions.getPosition();
    const point: TrackPoint = { lat, lon, timestampMs: recordedFix.fix.timestampMs, ...changes };
    const elevationM = elevations.getElevationM();
    if (elevationM !== null) point.ele = elevationM;
    buffer.appendPoint(point);
    sampledAtSec = recordedFix.timeSec;
  }

  function applyRevision(revision: PathRevision): void {
    buffer.revisePoints(revision.positions);
    buffer.finalizePoints(revision.provisionalCount);
  }

  function storeSample(): void {
    appendPoint();
    applyRevision(positions.addSample());
  }

  function storeFinalSample(): void {
    elevations.removeLag();
    if (recordedFix.timeSec > sampledAtSec) storeSample();
    applyRevision(positions.finalizePath());
  }

  function recordFix(filteredFix: FilteredFix): void {
    if (filteredFix === recordedFix) return;
    recordedFix = filteredFix;
    positions.addFix(filteredFix);
    if (elevations.addFix(filteredFix) === 'shifted') {
      // A break of no length and no duration keeps the shift out of the ascent.
      storeFinalSample();
      elevations = createElevationFilter();
      appendPoint({ isAfterBreak: true });
    } else if (
      filteredFix.timeSec - sampledAtSec >= SAMPLING_INTERVAL_SEC ||
      positions.getStepM() >= SAMPLING_DISTANCE_M
    ) {
      storeSample();
    }
  }

  function addFix(filteredFix: FilteredFix): void {
    if (filteredFix.timeSec - lastFix.timeSec >= MIN_GAP_SEC) {
      recordFix(lastFix);
      gapEndedAtSec = filteredFix.timeSec;
    }
    lastFix = filteredFix;
    if (filteredFix.timeSec - gapEndedAtSec >= REACQUISITION_SEC) recordFix(filteredFix);
  }

  /** Makes all points final, the last of them at the last fix. The segment can go on after that. */
  function finalizeSegment(): void {
    recordFix(lastFix);
    storeFinalSample();
  }

  elevations.addFix(first);
  appendPoint(start);
  return {
    addFix,
    finalize: finalizeSegment,
    getLastFix: () => lastFix,
    /** Whether the last fix was skipped, so that a jump away from it does not affect the points. */
    isReacquiring: () => lastFix !== recordedFix,
  };
}
