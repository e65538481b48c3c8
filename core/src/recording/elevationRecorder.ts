import type { FilteredFix } from '../location/locationFilter';
import type { Altimeter } from './altimeter';
import { createElevationFilter } from './elevationFilter';
import { createElevationProfile, roundElevation } from './elevationProfile';
import type { GroundReader } from './terrainLimit';
import type { TrackBuffer } from './trackBuffer';

/** The terrain shows the error of the first GPS altitude within this time. */
const CALIBRATION_SEC = 600;
/** A smaller change of the offset is not worth rewriting the points. */
const MIN_OFFSET_CHANGE_M = 2;

/**
 * Gives the points in `buffer` their elevations. The filter's heights start at a receiver's first
 * altitude, which is its least accurate. As its error becomes known, all points move by it, which
 * changes no ascent.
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
  /** A point's elevation minus the filter's height. */
  let offsetM = 0;
  /** The part of it that the terrain has shown. `null` during the calibration. */
  let terrainOffsetM: number | null = null;

  const addOffset = (heightM: number) => roundElevation(heightM + offsetM);

  /** Returns the elevation of the next point. */
  function getElevationM(): number | undefined {
    const slope = filter.getSlope();
    return slope && addOffset(slope.extremeHeightM);
  }

  /** After the result `shifted`, later points need a break and a new recorder. */
  function addFix(filteredFix: FilteredFix) {
    const result = filter.addFix(filteredFix);
    if (result === 'restarted') {
      profile = createElevationProfile();
      const ele = getElevationM();
      buffer.revisePoints(Array.from({ length: pointCount }, () => ({ ele })));
    }
    return result;
  }

  function updateOffset(): void {
    const errorM = altimeter.getOffsetM() + (terrainOffsetM ?? 0) - offsetM;
    if (Math.abs(errorM) < MIN_OFFSET_CHANGE_M) return;
    const changeM = Math.round(errorM);
    offsetM += changeM;
    const points = buffer.getLastPoints(pointCount);
    buffer.revisePoints(
      points.map(({ ele }) => (ele === undefined ? {} : { ele: roundElevation(ele + changeM) })),
    );
  }

  /** To be called after each point that is stored. Returns the number of provisional points. */
  function addSample(timeSec: number): number {
    const slope = filter.getSlope();
    if (!slope) return 0;
    const { elevationsM, provisionalCount } = profile.addSample(slope);
    if (elevationsM.length > 0)
      buffer.revisePoints(elevationsM.map((heightM) => ({ ele: addOffset(heightM) })));
    pointCount++;
    startedAtSec ??= timeSec;
    if (timeSec - startedAtSec >= CALIBRATION_SEC) terrainOffsetM ??= filter.endCalibration();
    updateOffset();
    return terrainOffsetM === null ? pointCount : provisionalCount;
  }

  /** The last point must be that of the last fix. It gets the height by which the filter lags. */
  function finalizeSamples(): void {
    terrainOffsetM ??= filter.endCalibration();
    updateOffset();
    filter.removeLag();
    const ele = getElevationM();
    if (pointCount > 0 && ele !== buffer.getLastPoints(1)[0].ele) buffer.revisePoints([{ ele }]);
    profile.finalizeSamples();
  }

  return { addFix, getElevationM, addSample, finalizeSamples };
}
