import { MAX_IGNORED_GAP_M } from '../elevation/elevationCoverage';
import { getDistanceM, interpolateCoordinate } from '../geometry/sphere';
import { clampToRange } from '../math/clampToRange';
import { locateValue } from '../math/locateValue';
import type { Coordinate, Track } from '../model/track';

const SAMPLE_COUNT = 240;

export interface ProfileSample extends Coordinate {
  distanceM: number;
  elevationM: number;
  /**
   * Whether the track has no elevations here, so that `elevationM` is interpolated across the gap.
   */
  isUnknown: boolean;
  timestampMs?: number;
}

export interface ElevationProfile {
  /** Evenly spaced from the start to the end of the track. */
  samples: ProfileSample[];
  distanceM: number;
  minElevationM: number;
  maxElevationM: number;
}

/** Takes one pass with no callbacks, since it runs during a render on up to 100,000 points. */
function measurePoints(track: Track) {
  const distancesM = new Float64Array(track.length);
  const elevationDistancesM = new Float64Array(track.length);
  const elevationsM = new Float64Array(track.length);
  let elevationCount = 0;
  let distanceM = 0;
  let minElevationM = Infinity;
  let maxElevationM = -Infinity;
  for (let index = 0; index < track.length; index++) {
    const point = track[index];
    if (index > 0 && !point.isAfterBreak) distanceM += getDistanceM(track[index - 1], point);
    distancesM[index] = distanceM;
    if (point.ele === undefined) continue;
    if (point.ele < minElevationM) minElevationM = point.ele;
    if (point.ele > maxElevationM) maxElevationM = point.ele;
    elevationDistancesM[elevationCount] = distanceM;
    elevationsM[elevationCount++] = point.ele;
  }
  return {
    distancesM,
    elevationDistancesM: elevationDistancesM.subarray(0, elevationCount),
    elevationsM,
    totals: { distanceM, minElevationM, maxElevationM },
  };
}

/** Returns `null` for a track with no length, or with fewer than two elevations. */
export function createElevationProfile(track: Track): ElevationProfile | null {
  const { distancesM, elevationDistancesM, elevationsM, totals } = measurePoints(track);
  if (elevationDistancesM.length < 2 || totals.distanceM === 0) return null;

  function interpolateElevationM(distanceM: number): number {
    const { fromIndex, toIndex, fraction } = locateValue(elevationDistancesM, distanceM);
    return elevationsM[fromIndex] + (elevationsM[toIndex] - elevationsM[fromIndex]) * fraction;
  }

  function isFarFromElevations(distanceM: number): boolean {
    const { fromIndex, toIndex } = locateValue(elevationDistancesM, distanceM);
    return [fromIndex, toIndex].every(
      (index) => Math.abs(elevationDistancesM[index] - distanceM) > MAX_IGNORED_GAP_M / 2,
    );
  }

  const samples = Array.from({ length: SAMPLE_COUNT }, (_, sampleIndex) => {
    const distanceM = (totals.distanceM * sampleIndex) / (SAMPLE_COUNT - 1);
    const { fromIndex, toIndex, fraction } = locateValue(distancesM, distanceM);
    const isInGap = track[fromIndex].ele === undefined || track[toIndex].ele === undefined;
    return {
      ...interpolateCoordinate(track[fromIndex], track[toIndex], fraction),
      distanceM,
      elevationM: interpolateElevationM(distanceM),
      isUnknown: isInGap && isFarFromElevations(distanceM),
      timestampMs: track[toIndex].timestampMs,
    };
  });
  return { samples, ...totals };
}

export function getNearestSample(
  { samples, distanceM }: ElevationProfile,
  targetDistanceM: number,
): ProfileSample {
  return samples[
    Math.round(clampToRange(targetDistanceM / distanceM, 0, 1) * (samples.length - 1))
  ];
}

/** Returns the profile's line from `startM` to `endM`, with interpolated ends. */
export function sliceProfile(
  { samples, distanceM }: ElevationProfile,
  startM: number,
  endM: number,
) {
  const getPosition = (atM: number) => clampToRange(atM / distanceM, 0, 1) * (samples.length - 1);
  function interpolatePoint(atM: number): Pick<ProfileSample, 'distanceM' | 'elevationM'> {
    const position = getPosition(atM);
    const fromM = samples[Math.floor(position)].elevationM;
    const toM = samples[Math.ceil(position)].elevationM;
    return { distanceM: atM, elevationM: fromM + (toM - fromM) * (position % 1) };
  }

  return [
    interpolatePoint(startM),
    ...samples.slice(Math.floor(getPosition(startM)) + 1, Math.ceil(getPosition(endM))),
    interpolatePoint(endM),
  ];
}

/**
 * Returns the distance at `timestampMs`, which unlike a position is unique on an out-and-back
 * track.
 */
export function getDistanceAtTimeM(
  { samples, distanceM }: ElevationProfile,
  timestampMs: number,
): number {
  const sample = samples.find((candidate) => (candidate.timestampMs ?? -Infinity) >= timestampMs);
  return sample?.distanceM ?? distanceM;
}
