import { METERS_PER_DEGREE } from '@forcella/core/geometry/sphere';
import type { Fix } from '@forcella/core/model/fix';
import type { Coordinate } from '@forcella/core/model/track';
import type { GroundReader } from '@forcella/core/recording/terrainLimit';
import { walkNorth } from './recordedTrack';
import { ORIGIN } from './track';

/** The height at a distance north of `ORIGIN`. */
type HeightProfile = (northM: number) => number;

/** An altitude error that is slow enough to pass for hills. */
export const SLOW_DRIFT = { errorM: 7, correlationSec: 300 };

export const getLevelM: HeightProfile = () => 1000;

export function createHills(heightM: number, periodM: number): HeightProfile {
  return (northM) => 1000 + (heightM / 2) * (1 - Math.cos((2 * Math.PI * northM) / periodM));
}

export const getNorthM = ({ lat }: Coordinate) => (lat - ORIGIN.lat) * METERS_PER_DEGREE;

export function walkProfile(profile: HeightProfile, distanceM: number, speedMps = 1.1): Fix[] {
  return walkNorth(distanceM, { speedMps }).map((fix) => ({
    ...fix,
    altitudeM: profile(getNorthM(fix)),
  }));
}

/** The terrain is unknown where `profile` gives `NaN`. */
export function createGroundReader(profile: HeightProfile, crossGradient = 0): GroundReader {
  return (coordinate) => {
    const northM = getNorthM(coordinate);
    const heightM = profile(northM);
    const gradient = Math.hypot(profile(northM + 1) - heightM, crossGradient);
    return Number.isNaN(heightM) ? undefined : { heightM, gradient };
  };
}
