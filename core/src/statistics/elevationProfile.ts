import { getDistanceM, interpolateCoordinate } from '../geometry/sphere';
import { clamp } from '../math/clamp';
import { locateValue } from '../math/locateValue';
import type { Coordinate, Track } from '../model/track';

const SAMPLE_COUNT = 240;

export interface ProfileSample extends Coordinate {
  distanceM: number;
  elevationM: number;
  timestampMs?: number;
}

export interface ElevationProfile {
  /** Evenly spaced from the start to the end of the track. */
  samples: ProfileSample[];
  distanceM: number;
  minElevationM: number;
  maxElevationM: number;
}

/** Returns `null` for a track with no length, or with fewer than two elevations. */
export function createElevationProfile(track: Track): ElevationProfile | null {
  const distancesM: number[] = [];
  const elevationDistancesM: number[] = [];
  const elevationsM: number[] = [];
  let totalDistanceM = 0;
  track.forEach((point, index) => {
    if (index > 0 && !point.isAfterBreak) totalDistanceM += getDistanceM(track[index - 1], point);
    distancesM.push(totalDistanceM);
    if (point.ele === undefined) return;
    elevationDistancesM.push(totalDistanceM);
    elevationsM.push(point.ele);
  });
  if (elevationsM.length < 2 || totalDistanceM === 0) return null;

  function interpolateElevationM(distanceM: number): number {
    const { fromIndex, toIndex, fraction } = locateValue(elevationDistancesM, distanceM);
    return elevationsM[fromIndex] + (elevationsM[toIndex] - elevationsM[fromIndex]) * fraction;
  }

  const samples = Array.from({ length: SAMPLE_COUNT }, (_, sampleIndex) => {
    const distanceM = (totalDistanceM * sampleIndex) / (SAMPLE_COUNT - 1);
    const { fromIndex, toIndex, fraction } = locateValue(distancesM, distanceM);
    return {
      ...interpolateCoordinate(track[fromIndex], track[toIndex], fraction),
      distanceM,
      elevationM: interpolateElevationM(distanceM),
      timestampMs: track[toIndex].timestampMs,
    };
  });
  return {
    samples,
    distanceM: totalDistanceM,
    minElevationM: elevationsM.reduce((min, elevationM) => Math.min(min, elevationM)),
    maxElevationM: elevationsM.reduce((max, elevationM) => Math.max(max, elevationM)),
  };
}

export function getNearestSample(
  { samples, distanceM }: ElevationProfile,
  targetDistanceM: number,
): ProfileSample {
  return samples[Math.round(clamp(targetDistanceM / distanceM, 0, 1) * (samples.length - 1))];
}

/** Returns how far a recording had come at `timestampMs`. Unlike a position, a time names one leg. */
export function getDistanceAtTimeM(
  { samples, distanceM }: ElevationProfile,
  timestampMs: number,
): number {
  const sample = samples.find((candidate) => (candidate.timestampMs ?? -Infinity) >= timestampMs);
  return sample?.distanceM ?? distanceM;
}
