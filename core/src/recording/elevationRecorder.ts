import type { Altimeter } from './altimeter';
import { CALIBRATION_SEC } from './barometer';
import { createElevationFilter } from './elevationFilter';
import { createElevationProfile, roundElevation } from './elevationProfile';
import type { GroundReader } from './terrainLimit';
import type { TrackBuffer } from './trackBuffer';

/**
 * Gives the points in `buffer` their elevations. The filter's heights start from a receiver's first
 * altitude, which is its worst. So the points stay provisional for `CALIBRATION_SEC` or more, and then
 * all move by the error that has shown since, which changes no ascent.
 */
export function createElevationRecorder(
  buffer: TrackBuffer,
  altimeter: Altimeter,
  readGround: GroundReader,
) {
  const filter = createElevationFilter(altimeter, readGround);
  const profile = createElevationProfile();
  let startedAtSec: number | undefined;
  let sampleCount = 0;
  let isCalibrated = false;
  /** A point's elevation minus the filter's height. */
  let offsetM = 0;

  const getPointElevationM = (heightM: number) => roundElevation(heightM + offsetM);

  function calibratePoints(): void {
    if (isCalibrated) return;
    isCalibrated = true;
    offsetM = Math.round(filter.takeOffsetM());
    if (offsetM === 0) return;
    const points = buffer.getLastPoints(sampleCount);
    buffer.revisePoints(points.map(({ ele = 0 }) => ({ ele: getPointElevationM(ele) })));
  }

  /** Returns the elevation of the next point. */
  function getElevationM(): number | undefined {
    const slope = filter.getSlope();
    return slope ? getPointElevationM(slope.extremeHeightM) : undefined;
  }

  /** To be called after each point that is stored. Returns the number of provisional points. */
  function addSample(timeSec: number): number {
    const slope = filter.getSlope();
    if (!slope) return 0;
    const { elevationsM, provisionalCount } = profile.addSample(slope);
    if (elevationsM.length > 0)
      buffer.revisePoints(elevationsM.map((ele) => ({ ele: getPointElevationM(ele) })));
    if (isCalibrated) return provisionalCount;
    sampleCount++;
    startedAtSec ??= timeSec;
    if (timeSec - startedAtSec < CALIBRATION_SEC || altimeter.isCalibrating()) return sampleCount;
    calibratePoints();
    return provisionalCount;
  }

  function finalizeSamples(): void {
    calibratePoints();
    profile.finalizeSamples();
  }

  return {
    addFix: filter.addFix,
    removeLag: filter.removeLag,
    getElevationM,
    addSample,
    finalizeSamples,
  };
}
