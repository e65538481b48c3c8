import type { FilteredFix } from '../location/locationFilter';
import type { Altimeter } from './altimeter';
import { createAltitudeRamp } from './altitudeRamp';
import { createMovingMedian } from './movingMedian';
import { createSlopeTracker, type SlopeTracker } from './slopeTracker';
import type { GroundReader } from './terrainLimit';

/** A median over this time removes spikes, and the wrong altitudes of a receiver's first fixes. */
const MEDIAN_WINDOW_SEC = 6;
/** A faster change, beyond this tolerance, is a correction by the receiver and no climb. */
const MAX_VERTICAL_SPEED_MPS = 10;
const SHIFT_TOLERANCE_M = 10;
/** A receiver that has just found its satellites can correct its altitude for this long. */
const CONVERGENCE_SEC = 90;
/** That shows as a change which exceeds what the user can have climbed by this much. */
const MIN_CORRECTION_M = 15;

/**
 * After `restarted`, the earlier heights are wrong, and the slope begins anew. `shifted` changes no
 * height: no movement explains the altitude, and the earlier ones may be right.
 */
type FixResult = 'accepted' | 'restarted' | 'shifted';

/** Turns the altitudes of fixes into the current `Slope`. */
export function createElevationFilter(altimeter: Altimeter, readGround: GroundReader) {
  const ramp = createAltitudeRamp();
  const updateMedian = createMovingMedian(MEDIAN_WINDOW_SEC);
  let startedAtSec: number | undefined;
  let tracker: SlopeTracker | null = null;
  let canRestart = true;
  let isConverging = false;

  function addFix(filteredFix: FilteredFix): FixResult {
    const { timeSec } = filteredFix;
    const altitudeM = altimeter.addFix(filteredFix);
    if (altitudeM === null) return 'accepted';
    startedAtSec ??= timeSec;
    const medianM = updateMedian(ramp.addAltitude(altitudeM, filteredFix), timeSec);
    if (!tracker) {
      if (timeSec - startedAtSec >= MEDIAN_WINDOW_SEC)
        tracker = createSlopeTracker(altimeter, readGround, medianM, timeSec);
      return 'accepted';
    }

    const { slope } = tracker;
    const maxChangeM = SHIFT_TOLERANCE_M + MAX_VERTICAL_SPEED_MPS * (timeSec - slope.timeSec);
    const isShifted = Math.abs(medianM - slope.altitudeM) > maxChangeM;
    isConverging =
      canRestart &&
      timeSec - startedAtSec < CONVERGENCE_SEC &&
      (isConverging || isShifted || tracker.getMultipathM() > MIN_CORRECTION_M);
    if (isConverging) {
      tracker = createSlopeTracker(altimeter, readGround, medianM, timeSec);
      return 'restarted';
    }
    if (isShifted) return 'shifted';
    tracker.addAltitude(medianM, filteredFix, ramp.getHiddenDriftM());
    return 'accepted';
  }

  /** Adds the part of the current climb or descent by which the elevation lags behind. */
  function removeLag(): void {
    if (!tracker) return;
    const { slope } = tracker;
    const lagM = slope.altitudeM + ramp.getRemainingM(slope.timeSec) - slope.sensorHeightM;
    const heightM = slope.heightM + lagM;
    if ((heightM - slope.extremeHeightM) * slope.direction > 0) slope.extremeHeightM = heightM;
  }

  /** Rules out restarts. Returns the first altitude's error against the terrain, which all heights keep. */
  function endCalibration(): number {
    canRestart = false;
    return tracker?.takeOffsetM() ?? 0;
  }

  return { addFix, removeLag, endCalibration, getSlope: () => tracker?.slope };
}
