import type { TrackPoint } from '../model/track';
import { createStatisticsAccumulator, type TrackStatistics } from '../statistics/trackStatistics';

export type TrackBuffer = ReturnType<typeof createTrackBuffer>;

type PointChange = Partial<Pick<TrackPoint, 'lat' | 'lon' | 'ele'>>;

export interface Revision {
  /** New values for the last points. Empty when all stay as they are. */
  changes: readonly PointChange[];
  /** The number of last points that a later revision can still change. */
  provisionalCount: number;
}

/** Equals `{ ...point, ...change }`, which is several times slower on Hermes. */
function applyChange(point: TrackPoint, change: PointChange): TrackPoint {
  const { lat = point.lat, lon = point.lon, ele = point.ele } = change;
  const changedPoint: TrackPoint = { lat, lon, timestampMs: point.timestampMs };
  if (ele !== undefined) changedPoint.ele = ele;
  if (point.isAfterBreak) changedPoint.isAfterBreak = true;
  return changedPoint;
}

/**
 * Appends to `points` in place and keeps their statistics. A new point is provisional: it can be
 * revised until it is finalized. The points that are present at the start are final.
 */
export function createTrackBuffer(points: TrackPoint[]) {
  const final = { accumulator: createStatisticsAccumulator(), pointCount: 0 };
  /** Continues `final` over provisional points. `null` after a revision. */
  let provisional: typeof final | null = null;

  function accumulatePoints(sums: typeof final, pointCount: number): void {
    while (sums.pointCount < pointCount) sums.accumulator.addPoint(points[sums.pointCount++]);
  }

  /** Replaces the last points with new objects. A change of final points measures the track anew. */
  function revisePoints(changes: Revision['changes']): void {
    if (changes.length === 0) return;
    const startIndex = points.length - changes.length;
    changes.forEach((change, offset) => {
      points[startIndex + offset] = applyChange(points[startIndex + offset], change);
    });
    provisional = null;
    if (startIndex >= final.pointCount) return;
    final.accumulator = createStatisticsAccumulator();
    final.pointCount = 0;
  }

  function getStatistics(): TrackStatistics {
    if (final.pointCount === points.length) return final.accumulator.getStatistics();
    if (!provisional || provisional.pointCount < final.pointCount)
      provisional = { accumulator: final.accumulator.createCopy(), pointCount: final.pointCount };
    accumulatePoints(provisional, points.length);
    return provisional.accumulator.getStatistics();
  }

  accumulatePoints(final, points.length);
  return {
    revisePoints,
    getStatistics,
    appendPoint: (point: TrackPoint) => points.push(point),
    finalizePoints: (provisionalCount: number) =>
      accumulatePoints(final, points.length - provisionalCount),
    getLastPoints: (count: number) => points.slice(points.length - count),
    getFinalCount: () => final.pointCount,
  };
}
