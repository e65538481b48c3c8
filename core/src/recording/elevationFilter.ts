import type { FilteredFix } from '../location/locationFilter';
import type { Altimeter } from './altimeter';
import { createDriftEstimator, INITIAL_DRIFT_M } from './altitudeDrift';
import { createAltitudeRamp } from './altitudeRamp';
import { createMovingMedian } from './movingMedian';
import { createMultipathEstimator } from './multipath';
import { adaptSlope, advanceSlope, createSlope, type Slope } from './slope';
import { createTerrainLimit, type GroundReader } from './terrainLimit';

/** A median over this time removes spikes, and the wrong altitudes of a receiver's first fixes. */
const MEDIAN_WINDOW_SEC = 6;
/** A faster change, beyond this tolerance, is a correction by the receiver and no climb. */
const MAX_VERTICAL_SPEED_MPS = 10;
const SHIFT_TOLERANCE_M = 10;
/** The smoothing is adapted after this time or distance, since its inputs change slowly on foot. */
const ADAPTATION_INTERVAL_SEC = 2.5;
const ADAPTATION_DISTANCE_M = 5;

/** Turns the altitudes of fixes into the current `Slope`. */
export function createElevationFilter(altimeter: Altimeter, readGround: GroundReader) {
  const ramp = createAltitudeRamp();
  const updateMedian = createMovingMedian(MEDIAN_WINDOW_SEC);
  const updateMultipath = createMultipathEstimator();
  // A barometer is more precise than the terrain, which lacks towers and wooded ravines.
  const terrainLimit = createTerrainLimit((coordinate) =>
    altimeter.isBarometric() ? undefined : readGround(coordinate),
  );
  let startedAtSec: number | undefined;
  let adaptedAtSec = 0;
  let slope: Slope | null = null;
  let updateDrift: ReturnType<typeof createDriftEstimator>;

  /** Returns `shifted`, and changes no elevation, when no movement explains the new altitude. */
  function addFix(filteredFix: FilteredFix): 'accepted' | 'shifted' {
    const { timeSec } = filteredFix;
    const altitudeM = altimeter.addFix(filteredFix);
    if (altitudeM === null) return 'accepted';
    startedAtSec ??= timeSec;
    const medianM = updateMedian(ramp.addAltitude(altitudeM, filteredFix), timeSec);
    if (slope) {
      const stepSec = timeSec - slope.timeSec;
      const maxChangeM = SHIFT_TOLERANCE_M + MAX_VERTICAL_SPEED_MPS * stepSec;
      if (Math.abs(medianM - slope.altitudeM) > maxChangeM) return 'shifted';
      slope.timeSec = timeSec;
      slope.altitudeM = medianM;
      const driftM = updateDrift(medianM, filteredFix);
      const { speedMps } = filteredFix.motion;
      const ageSec = timeSec - adaptedAtSec;
      if (ageSec >= ADAPTATION_INTERVAL_SEC || ageSec * speedMps >= ADAPTATION_DISTANCE_M) {
        adaptedAtSec = timeSec;
        slope.driftM = Math.max(driftM, ramp.getHiddenDriftM());
        const multipathM = altimeter.isBarometric()
          ? 0
          : updateMultipath(medianM, filteredFix, ageSec);
        adaptSlope(slope, speedMps, ageSec, multipathM);
      }
      advanceSlope(slope, filteredFix, stepSec, terrainLimit.limitHeightM);
    } else if (timeSec - startedAtSec >= MEDIAN_WINDOW_SEC) {
      const driftM = INITIAL_DRIFT_M[altimeter.isBarometric() ? 'barometer' : 'gps'];
      updateDrift = createDriftEstimator(driftM);
      slope = createSlope(timeSec, medianM, driftM);
      adaptedAtSec = timeSec;
    }
    return 'accepted';
  }

  /** Adds the part of the current climb or descent by which the elevation lags behind. */
  function removeLag(): void {
    if (!slope) return;
    const lagM = slope.altitudeM + ramp.getRemainingM(slope.timeSec) - slope.sensorHeightM;
    const heightM = slope.heightM + lagM;
    if ((heightM - slope.extremeHeightM) * slope.direction > 0) slope.extremeHeightM = heightM;
  }

  return {
    addFix,
    removeLag,
    getSlope: () => slope,
    /** Returns the error of the first altitude, which the heights keep from then on. */
    takeOffsetM: () => altimeter.getOffsetM() + terrainLimit.takeOffsetM(),
  };
}
