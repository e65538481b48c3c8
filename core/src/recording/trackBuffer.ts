import { getDistanceM } from '../geometry/sphere';
import type { Coordinate, TrackPoint } from '../model/track';
import { createStatisticsAccumulator, type TrackStatistics } from '../statistics/trackStatistics';

export type TrackBuffer = ReturnType<typeof createTrackBuffer>;

/**
 * Appends to `points` in place and keeps their statistics. A new point is provisional: its position
 * can be revised until it is finalized. The points that are present at the start are final.
 */
export function createTrackBuffer(points: TrackPoint[]) {
  const allPoints = createStatisticsAccumulator();
  const finalPoints = createStatisticsAccumulator();
  let finalCount = 0;
  let provisionalDistanceM = 0;

  function getStepM(index: number): number {
    const isSegmentStart = index === 0 || points[index].isAfterBreak;
    return isSegmentStart ? 0 : getDistanceM(points[index - 1], points[index]);
  }

  function appendPoint(point: TrackPoint): void {
    points.push(point);
    allPoints.addPoint(point);
    provisionalDistanceM += getStepM(points.length - 1);
  }

  /** Replaces the last points with new objects at `positions`. The distance follows at `finalizePoints`. */
  function revisePoints(positions: readonly Coordinate[]): void {
    const startIndex = points.length - positions.length;
    positions.forEach(({ lat, lon }, offset) => {
      points[startIndex + offset] = { ...points[startIndex + offset], lat, lon };
    });
  }

  function finalizePoints(provisionalCount: number): void {
    while (finalCount < points.length - provisionalCount)
      finalPoints.addPoint(points[finalCount++]);
    provisionalDistanceM = 0;
    for (let index = finalCount; index < points.length; index++)
      provisionalDistanceM += getStepM(index);
  }

  function getStatistics(): TrackStatistics {
    if (finalCount === points.length) return finalPoints.getStatistics();
    const statistics = allPoints.getStatistics();
    statistics.distanceM = finalPoints.getDistanceM() + provisionalDistanceM;
    return statistics;
  }

  points.forEach(allPoints.addPoint);
  finalizePoints(0);
  return {
    appendPoint,
    revisePoints,
    finalizePoints,
    getStatistics,
    getFinalCount: () => finalCount,
  };
}
