import type { FilteredFix } from '../location/locationFilter';
import type { Altimeter } from './altimeter';
import { createDriftEstimator, INITIAL_DRIFT_M } from './altitudeDrift';
import { createMultipathEstimator } from './multipath';
import { adaptSlope, advanceSlope, createSlope } from './slope';
import { createTerrainLimit, type GroundReader } from './terrainLimit';

/** The smoothing is adapted after this time or distance, since its inputs change slowly on foot. */
const ADAPTATION_INTERVAL_SEC = 2.5;
const ADAPTATION_DISTANCE_M = 5;

export type SlopeTracker = ReturnType<typeof createSlopeTracker>;

/** Updates `slope` in place, from `firstAltitudeM` on, with the smoothing that the errors need. */
export function createSlopeTracker(
  altimeter: Altimeter,
  readGround: GroundReader,
  firstAltitudeM: number,
  startSec: number,
) {
  const initialDriftM = INITIAL_DRIFT_M[altimeter.isBarometric() ? 'barometer' : 'gps'];
  const slope = createSlope(startSec, firstAltitudeM, initialDriftM);
  const updateDrift = createDriftEstimator(initialDriftM);
  const updateMultipath = createMultipathEstimator();
  // A barometer is more precise than the terrain, which lacks towers and wooded ravines.
  const { limitHeightM, takeOffsetM } = createTerrainLimit((coordinate) =>
    altimeter.isBarometric() ? undefined : readGround(coordinate),
  );
  let adaptedAtSec = startSec;
  let multipathM = 0;

  /** `minDriftM` is drift that `altitudeM` does not show. */
  function addAltitude(altitudeM: number, filteredFix: FilteredFix, minDriftM: number): void {
    const { timeSec } = filteredFix;
    const stepSec = timeSec - slope.timeSec;
    slope.timeSec = timeSec;
    slope.altitudeM = altitudeM;
    const driftM = updateDrift(altitudeM, filteredFix);
    const { speedMps } = filteredFix.motion;
    const ageSec = timeSec - adaptedAtSec;
    if (ageSec >= ADAPTATION_INTERVAL_SEC || ageSec * speedMps >= ADAPTATION_DISTANCE_M) {
      adaptedAtSec = timeSec;
      slope.driftM = Math.max(driftM, minDriftM);
      multipathM = altimeter.isBarometric() ? 0 : updateMultipath(altitudeM, filteredFix, ageSec);
      adaptSlope(slope, speedMps, ageSec, multipathM);
    }
    advanceSlope(slope, filteredFix, stepSec, limitHeightM);
  }

  return { slope, addAltitude, takeOffsetM, getMultipathM: () => multipathM };
}
