import { createCoverageAccumulator, type ElevationCoverage } from '../elevation/elevationCoverage';
import { getDistanceM } from '../geometry/sphere';
import type { Track, TrackPoint } from '../model/track';

/** A smoothed elevation counts once it differs by 3 m from the last counted elevation. */
const MIN_ELEVATION_CHANGE_M = 3;

export interface TrackStatistics {
  distanceM: number;
  ascentM: number;
  descentM: number;
  elevationCoverage: ElevationCoverage;
  /** Time between the points' timestamps, without breaks. 0 for a track with no timestamps. */
  durationSec: number;
}

interface StatisticsAccumulator {
  addPoint: (point: TrackPoint) => void;
  getDistanceM: () => number;
  /** Returns the statistics of the points added so far. */
  getStatistics: () => TrackStatistics;
  createCopy: () => StatisticsAccumulator;
}

interface Sums extends Pick<TrackStatistics, 'distanceM' | 'ascentM' | 'descentM'> {
  durationMs: number;
  previousPoint?: TrackPoint;
  previousTimestampMs?: number;
  countedElevationM?: number;
  lastElevationM?: number;
  secondLastElevationM?: number;
}

/**
 * Sums a track point by point in constant time per point. Elevations pass a 3-point moving
 * average; the first and last elevation of a segment have no two neighbours and stay as they are.
 */
export function createStatisticsAccumulator(
  sums: Sums = { distanceM: 0, ascentM: 0, descentM: 0, durationMs: 0 },
  coverage = createCoverageAccumulator(),
): StatisticsAccumulator {
  let { distanceM, ascentM, descentM, durationMs, previousPoint, previousTimestampMs } = sums;
  let { countedElevationM, lastElevationM, secondLastElevationM } = sums;

  function getCountableChangeM(elevationM: number | undefined): number {
    if (elevationM === undefined || countedElevationM === undefined) return 0;
    const changeM = elevationM - countedElevationM;
    return Math.abs(changeM) >= MIN_ELEVATION_CHANGE_M ? changeM : 0;
  }

  function countElevation(elevationM: number | undefined): void {
    const changeM = getCountableChangeM(elevationM);
    if (changeM === 0) return;
    if (changeM > 0) ascentM += changeM;
    else descentM -= changeM;
    countedElevationM = elevationM;
  }

  function addElevation(elevationM: number): void {
    countedElevationM ??= elevationM;
    if (lastElevationM !== undefined && secondLastElevationM !== undefined) {
      countElevation((secondLastElevationM + lastElevationM + elevationM) / 3);
    }
    secondLastElevationM = lastElevationM;
    lastElevationM = elevationM;
  }

  function addTimestamp(timestampMs: number): void {
    if (previousTimestampMs !== undefined && timestampMs > previousTimestampMs) {
      durationMs += timestampMs - previousTimestampMs;
    }
    previousTimestampMs = timestampMs;
  }

  function closeSegment(): void {
    countElevation(lastElevationM);
    previousPoint = undefined;
    previousTimestampMs = undefined;
    countedElevationM = undefined;
    lastElevationM = undefined;
    secondLastElevationM = undefined;
  }

  return {
    addPoint(point) {
      if (point.isAfterBreak) closeSegment();
      if (previousPoint) distanceM += getDistanceM(previousPoint, point);
      if (point.ele !== undefined) addElevation(point.ele);
      if (point.timestampMs !== undefined) addTimestamp(point.timestampMs);
      coverage.addPoint(point);
      previousPoint = point;
    },
    getDistanceM: () => distanceM,
    createCopy() {
      const totals = { distanceM, ascentM, descentM, durationMs };
      const elevations = { countedElevationM, lastElevationM, secondLastElevationM };
      const copy = { ...totals, ...elevations, previousPoint, previousTimestampMs };
      return createStatisticsAccumulator(copy, coverage.createCopy());
    },
    getStatistics() {
      const finalChangeM = getCountableChangeM(lastElevationM);
      return {
        distanceM,
        ascentM: ascentM + Math.max(0, finalChangeM),
        descentM: descentM + Math.max(0, -finalChangeM),
        elevationCoverage: coverage.getCoverage(),
        durationSec: durationMs / 1000,
      };
    },
  };
}

export function getTrackStatistics(track: Track): TrackStatistics {
  const accumulator = createStatisticsAccumulator();
  for (const point of track) accumulator.addPoint(point);
  return accumulator.getStatistics();
}
