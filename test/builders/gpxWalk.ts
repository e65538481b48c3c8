import { offsetCoordinate } from '@forcella/core/geometry/sphere';
import { importGpx } from '@forcella/core/gpx/importGpx';
import type { Track, TrackPoint } from '@forcella/core/model/track';
import { runToCompletion } from '@forcella/core/tasks/slicedTask';
import { createGpxText } from './gpx';
import { createPoint } from './track';

export const START_MS = Date.UTC(2024, 6, 1, 8);
export const NO_SKIPPED_VALUES = {
  pointCount: 0,
  elevationCount: 0,
  timeCount: 0,
  noisyProfileCount: 0,
};

/** 200 points, 10 s apart, heading east. */
export function createWalk(
  getElevationM = (index: number) => 1200 + index,
  getEastM = (index: number) => index * 10,
) {
  return Array.from({ length: 200 }, (_, index) => ({
    ...createPoint([getEastM(index), 0, getElevationM(index)]),
    timestampMs: START_MS + index * 10_000,
  }));
}

export const listIndexes = (start: number, count: number) =>
  Array.from({ length: count }, (_, index) => start + index);
export const clampIndex = (index: number, start: number, count: number) =>
  Math.min(count, Math.max(0, index - start));
export const omitTimes = (track: Track) =>
  track.map((point) => ({ ...point, timestampMs: undefined }));
export const changePoints = (
  track: Track,
  indexes: number[],
  getChanges: (point: TrackPoint) => Partial<TrackPoint>,
) =>
  track.map((point, index) =>
    indexes.includes(index) ? { ...point, ...getChanges(point) } : point,
  );
export const movePoints = (track: Track, indexes: number[], northM: number) =>
  changePoints(track, indexes, (point) => offsetCoordinate(point, 0, northM));
export const raisePoints = (track: Track, indexes: number[], riseM: number) =>
  changePoints(track, indexes, ({ ele = 0 }) => ({ ele: ele + riseM }));
export const delayPoints = (track: Track, startIndex: number, delaySec: number) =>
  changePoints(track, listIndexes(startIndex, track.length), ({ timestampMs = 0 }) => ({
    timestampMs: timestampMs + delaySec * 1000,
  }));

export function importTrack(track: Track) {
  const bytes = Buffer.from(createGpxText({ routes: [{ name: 'Walk', track }] }));
  const { routes, skipped } = runToCompletion(importGpx(bytes, 'walk.gpx'));
  return { track: routes[0].track, skipped };
}

export const WALK = createWalk();
