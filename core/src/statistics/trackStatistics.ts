import { createCoverageAccumulator, type ElevationCoverage } from '../elevation/elevationCoverage';
import { getDistanceM } from '../geometry/sphere';
import type { Track, TrackPoint } from '../model/track';
import { addElevation, getClosedSums, type ElevationSums } from './elevationSums';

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

interface Sums {
  distanceM: number;
  durationMs: number;
  elevations: ElevationSums;
  previousPoint?: TrackPoint;
  previousTimestampMs?: number;
}

/** Sums a track point by point in constant time per point. */
export function createStatisticsAccumulator(
  sums: Sums = { distanceM: 0, durationMs: 0, elevations: { ascentM: 0, descentM: 0 } },
  coverage = createCoverageAccumulator(),
): StatisticsAccumulator {
  let { distanceM, durationMs, elevations, previousPoint, previousTimestampMs } = sums;

  function addTimestamp(timestampMs: number): void {
    if (previousTimestampMs !== undefined && timestampMs > previousTimestampMs) {
      durationMs += timestampMs - previousTimestampMs;
    }
    previousTimestampMs = timestampMs;
  }

  function closeSegment(): void {
    elevations = getClosedSums(elevations);
    previousPoint = undefined;
    previousTimestampMs = undefined;
  }

  return {
    addPoint(point) {
      if (point.isAfterBreak) closeSegment();
      if (previousPoint) distanceM += getDistanceM(previousPoint, point);
      if (point.ele !== undefined) addElevation(elevations, point.ele);
      if (point.timestampMs !== undefined) addTimestamp(point.timestampMs);
      coverage.addPoint(point);
      previousPoint = point;
    },
    getDistanceM: () => distanceM,
    createCopy() {
      const copy = {
        distanceM,
        durationMs,
        elevations: { ...elevations },
        previousPoint,
        previousTimestampMs,
      };
      return createStatisticsAccumulator(copy, coverage.createCopy());
    },
    getStatistics() {
      const { ascentM, descentM } = getClosedSums(elevations);
      return {
        distanceM,
        ascentM,
        descentM,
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
