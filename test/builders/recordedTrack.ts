import { METERS_PER_DEGREE } from '@forcella/core/geometry/sphere';
import type { Fix } from '@forcella/core/model/fix';
import { createLiveTrack } from '@forcella/core/recording/liveTrack';
import type { GroundReader } from '@forcella/core/recording/terrainLimit';
import { createGpsError } from '@forcella/dev/simulation/gpsError';
import { simulateWalk, type WalkOptions } from '@forcella/dev/simulation/simulateWalk';
import { filterFixes } from './filteredFixes';
import { createTrack, ORIGIN } from './track';

/** Each sensor model maps the true speed to the speed that a fix reports. */
export const SPEED_SENSORS = {
  'a speed': (fix: Fix) => fix,
  'no speed': (fix: Fix) => ({ ...fix, speedMps: null }),
  'a speed of 0': (fix: Fix) => ({ ...fix, speedMps: 0 }),
  'a speed that drops out': (fix: Fix, index: number) =>
    index % 10 < 6 ? fix : { ...fix, speedMps: 0 },
};

export const readUnknownGround: GroundReader = () => undefined;

/** Passes `fixes` through the location filter to the recorder. */
export function recordFixes(fixes: Fix[], liveTrack = createLiveTrack([], readUnknownGround)) {
  for (const filteredFix of filterFixes(fixes))
    if (filteredFix.quality === 'usable') liveTrack.addFix(filteredFix, 0);
  return liveTrack;
}

/** Returns the statistics of a recording that is stopped after `fixes`. */
export function measureFixes(fixes: Fix[], readGround = readUnknownGround) {
  const liveTrack = recordFixes(fixes, createLiveTrack([], readGround));
  liveTrack.endSegment(0);
  return liveTrack.getLiveStatistics(0).statistics;
}

export function walkNorth(distanceM: number, options: WalkOptions = {}, climbM = 0): Fix[] {
  const path = createTrack([
    [0, 0, 1000],
    [0, distanceM, 1000 + climbM],
  ]);
  return simulateWalk(path, options);
}

/** Adds an error with the standard deviation `errorM` that drifts over `correlationSec`. */
export function addAltitudeError(
  fixes: Fix[],
  seed: number,
  { errorM = 4, correlationSec = 30 } = {},
): Fix[] {
  const addError = createGpsError(seed, { accuracyM: 1.5 * errorM, correlationSec });
  return fixes.map((fix) => {
    const driftM = (addError(ORIGIN, fix.timestampMs).lat - ORIGIN.lat) * METERS_PER_DEGREE;
    return { ...fix, altitudeM: (fix.altitudeM ?? 0) + driftM };
  });
}

/**
 * Adds the pressure at each fix's altitude, with the noise of a phone's barometer. `temperatureOffsetK` is the
 * air's temperature above the standard one, and `trendHpa` the weather's change in an hour.
 */
export function addPressure(
  fixes: Fix[],
  { seed = 1, noiseM = 0.3, temperatureOffsetK = 0, trendHpa = 0 } = {},
): Fix[] {
  const seaLevelK = 288.15 + temperatureOffsetK;
  const noisyFixes = addAltitudeError(fixes, seed, { errorM: noiseM, correlationSec: 1 });
  return fixes.map((fix, index) => {
    const elapsedHours = (fix.timestampMs - fixes[0].timestampMs) / 3_600_000;
    const lapseK = 0.0065 * (noisyFixes[index].altitudeM ?? 0);
    const pressureHpa = 1020 * (1 - lapseK / seaLevelK) ** 5.256 + trendHpa * elapsedHours;
    return { ...fix, pressureHpa };
  });
}
