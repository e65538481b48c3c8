import type { FilteredFix } from '../location/locationFilter';
import type { TrackPoint } from '../model/track';
import type { Altimeter } from './altimeter';
import { createElevationRecorder } from './elevationRecorder';
import { createPositionFilter } from './positionFilter';
import type { GroundReader } from './terrainLimit';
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
  altimeter: Altimeter,
  readGround: GroundReader,
  first: FilteredFix,
  start: Pick<TrackPoint, 'timestampMs' | 'isAfterBreak'>,
) {
  const positions = createPositionFilter(first);
  let elevations = createElevationRecorder(buffer, altimeter, readGround);
  let lastFix = first;
  let recordedFix = first;
  let sampledAtSec = first.timeSec;
  let gapEndedAtSec = -Infinity;

  function createPoint(): TrackPoint {
    const { lat, lon } = positions.advancePosition();
    const { timestampMs } = recordedFix.fix;
    const ele = elevations.getElevationM();
    return ele === undefined ? { lat, lon, timestampMs } : { lat, lon, timestampMs, ele };
  }

  function storeSample(): void {
    buffer.appendPoint(createPoint());
    sampledAtSec = recordedFix.timeSec;
    const path = positions.addSample();
    buffer.revisePoints(path.changes);
    buffer.finalizePoints(Math.max(path.provisionalCount, elevations.addSample(sampledAtSec)));
  }

  function storeFinalSample(): void {
    if (recordedFix.timeSec > sampledAtSec) storeSample();
    buffer.revisePoints(positions.finalizePath().changes);
    elevations.finalizeSamples();
    buffer.finalizePoints(0);
  }

  function recordFix(filteredFix: FilteredFix): void {
    if (filteredFix === recordedFix) return;
    recordedFix = filteredFix;
    positions.addFix(filteredFix);
    if (elevations.addFix(filteredFix) === 'shifted') {
      // A break of no length and no duration keeps the shift out of the ascent.
      storeFinalSample();
      elevations = createElevationRecorder(buffer, altimeter, readGround);
      buffer.appendPoint({ ...createPoint(), isAfterBreak: true });
    } else if (
      filteredFix.timeSec - sampledAtSec >= SAMPLING_INTERVAL_SEC ||
      positions.getStepM(filteredFix.motion.speedMps) >= SAMPLING_DISTANCE_M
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
  buffer.appendPoint({ ...createPoint(), ...start });
  return {
    addFix,
    finalize: finalizeSegment,
    getLastFix: () => lastFix,
    /** Whether the last fix was skipped, so that a jump away from it does not affect the points. */
    isReacquiring: () => lastFix !== recordedFix,
  };
}
