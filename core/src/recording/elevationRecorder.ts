import type { FilteredFix } from '../location/locationFilter';
import type { Altimeter } from './altimeter';
import { CALIBRATION_SEC } from './barometer';
import { createElevationFilter } from './elevationFilter';
import { createElevationProfile, roundElevation } from './elevationProfile';
import type { GroundReader } from './terrainLimit';
import type { TrackBuffer } from './trackBuffer';

/**
 * Gives the points in `buffer` their elevations. A receiver's first altitude is its worst, so they
 * stay provisional for `CALIBRATION_SEC` or more. Then all move by the error that has shown since,
 * which changes no ascent.
 */
export function createElevationRecorder(
  buffer: TrackBuffer,
  altimeter: Altimeter,
  readGround: GroundReader,
) {
  const filter = createElevationFilter(altimeter, readGround);
  let profile = createElevationProfile();
  let startedAtSec: number | undefined;
  /** The number of points with an elevation. */
  let pointCount = 0;
  let isCalibrated = false;
  /** A point's elevation minus the filter's height. */
  let offsetM = 0;

  const addOffset = (heightM: number) => roundElevation(heightM + offsetM);

  /** Returns the elevation of the next point. */
  function getElevationM(): number | undefined {
    const slope = filter.getSlope();
    return slope && addOffset(slope.extremeHeightM);
  }

  function changeElevations(getChangedM: (elevationM: number) => number | undefined): void {
    const points = buffer.getLastPoints(pointCount);
    buffer.revisePoints(points.map(({ ele = 0 }) => ({ ele: getChangedM(ele) })));
  }

  /** After the result `shifted`, later points need a break and a new recorder. */
  function addFix(filteredFix: FilteredFix) {
    const result = filter.addFix(filteredFix);
    if (result === 'restarted') {
      profile = createElevationProfile();
      changeElevations(getElevationM);
    }
    return result;
  }

  function calibratePoints(): void {
    if (isCalibrated) return;
    isCalibrated = true;
    offsetM = Math.round(filter.takeOffsetM());
    if (offsetM !== 0) changeElevations(addOffset);
  }

  /** To be called after each point that is stored. Returns the number of provisional points. */
  function addSample(timeSec: number): number {
    const slope = filter.getSlope();
    if (!slope) return 0;
    const { elevationsM, provisionalCount } = profile.addSample(slope);
    if (elevationsM.length > 0)
      buffer.revisePoints(elevationsM.map((heightM) => ({ ele: addOffset(heightM) })));
    if (isCalibrated) return provisionalCount;
    pointCount++;
    startedAtSec ??= timeSec;
    if (timeSec - startedAtSec < CALIBRATION_SEC || altimeter.isCalibrating()) return pointCount;
    calibratePoints();
    return provisionalCount;
  }

  function finalizeSamples(): void {
    calibratePoints();
    profile.finalizeSamples();
  }

  return { addFix, getElevationM, addSample, finalizeSamples, removeLag: filter.removeLag };
}
