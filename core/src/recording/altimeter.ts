import type { FilteredFix } from '../location/locationFilter';
import { createBarometer, type Barometer } from './barometer';
import { getPressureAltitudeM } from './pressureFit';
import type { GroundReader } from './terrainLimit';

export type Altimeter = ReturnType<typeof createAltimeter>;

/** Gives the barometer's altitudes from its first reading until it fails, and otherwise those of GPS. */
export function createAltimeter(readGround: GroundReader) {
  /** `null` before the first reading. */
  let barometer: Barometer | null = null;

  const isBarometric = () => barometer !== null && !barometer.hasFailed();

  /** Returns `null` if the current sensor has no altitude for the fix. */
  function addFix(filteredFix: FilteredFix): number | null {
    const { altitudeM, pressureHpa } = filteredFix.fix;
    if (!barometer) {
      if (pressureHpa !== undefined && altitudeM !== null) {
        const pair = {
          pressureAltitudeM: getPressureAltitudeM(pressureHpa),
          gpsAltitudeM: altitudeM,
        };
        barometer = createBarometer(filteredFix.fix, pair, readGround);
      }
      return altitudeM;
    }
    if (!barometer.hasFailed()) return barometer.addFix(filteredFix);
    return altitudeM === null ? null : altitudeM - barometer.getOffsetM();
  }

  return {
    addFix,
    isBarometric,
    /** The height above sea level minus the result of `addFix`. */
    getOffsetM: () => barometer?.getOffsetM() ?? 0,
  };
}
