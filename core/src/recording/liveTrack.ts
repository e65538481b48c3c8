import type { Fix } from '../model/fix';
import type { TrackPoint } from '../model/track';
import { closeSegment, MAX_OUTLIER_COUNT, type RecorderState, recordFix } from './recorder';
import { createStatisticsAccumulator } from '../statistics/trackStatistics';

export type LiveTrack = ReturnType<typeof createLiveTrack>;

/** Appends fixes to `points` in place and keeps its figures, in constant time per fix. */
export function createLiveTrack(points: TrackPoint[]) {
  const accumulator = createStatisticsAccumulator();
  let recorder: RecorderState | null = null;
  points.forEach(accumulator.addPoint);

  function appendPoint(point: TrackPoint | null): void {
    if (!point) return;
    points.push(point);
    accumulator.addPoint(point);
  }

  function addFix(fix: Fix): void {
    if (recorder?.outlierCount === MAX_OUTLIER_COUNT) endSegment();
    const isResuming = recorder === null && points.length > 0;
    const { state, point } = recordFix(recorder, fix);
    recorder = state;
    appendPoint(point && isResuming ? { ...point, isAfterBreak: true } : point);
  }

  function endSegment(): void {
    appendPoint(recorder && closeSegment(recorder));
    recorder = null;
  }

  function getFigures() {
    const statistics = accumulator.getStatistics();
    statistics.durationSec += recorder?.sinceLastPointSec ?? 0;
    return { statistics, speedMps: recorder?.filter.speedMps ?? null, pointCount: points.length };
  }

  return { points, addFix, endSegment, getFigures };
}
