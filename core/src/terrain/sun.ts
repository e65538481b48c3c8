import { getPosition, getTimes } from 'suncalc';
import type { Coordinate } from '../model/track';

interface SunPosition {
  /** Clockwise from true north. */
  azimuthDeg: number;
  /** Apparent angle above the horizontal, with atmospheric refraction. */
  elevationDeg: number;
}

/** Times at a flat horizon. Each is `null` during polar day and polar night. */
export interface SunTimes {
  sunriseMs: number | null;
  sunsetMs: number | null;
}

export function getSunPosition({ lat, lon }: Coordinate, timestampMs: number): SunPosition {
  const { azimuth, altitude } = getPosition(new Date(timestampMs), lat, lon);
  return { azimuthDeg: azimuth, elevationDeg: altitude };
}

/** Returns the times of the local solar day that contains `timestampMs`. They may be in its past. */
export function getSunTimes({ lat, lon }: Coordinate, timestampMs: number): SunTimes {
  const { sunrise, sunset } = getTimes(new Date(timestampMs), lat, lon);
  return { sunriseMs: sunrise?.getTime() ?? null, sunsetMs: sunset?.getTime() ?? null };
}
