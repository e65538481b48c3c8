import {
  listProgressEvents,
  type ProgressEvent,
} from '@forcella/core/guidance/progress/progressEvents';
import { createProgressState } from '@forcella/core/guidance/progress/progressState';
import { updateProgress } from '@forcella/core/guidance/progress/updateProgress';
import type { Fix } from '@forcella/core/model/fix';
import type { TrackPoint } from '@forcella/core/model/track';
import { createRouteIndex, type RouteIndex } from '@forcella/core/route-index/routeIndex';
import { simulateWalk, type WalkOptions } from '@forcella/dev/simulation/simulateWalk';
import { filterFixes } from './filteredFixes';
import { createTrack, type LocalPoint } from './track';

/** Parses points in metres from `ORIGIN`, written as in an SVG polyline: `'0,0 500,0 500,200'`. */
export function parsePoints(text: string): LocalPoint[] {
  return text.split(' ').map((pair) => pair.split(',').map(Number) as LocalPoint);
}

export const SHAPES = {
  /** 2 km. */
  straight: '0,0 2000,0',
  /** 2 km, counterclockwise. */
  loop: '0,0 500,0 500,500 0,500 0,0',
  twoLaps: '0,0 500,0 500,500 0,500 0,0 500,0 500,500 0,500 0,0',
  outAndBack: '0,0 2000,0 0,0',
  /** 3.2 km. It crosses `ORIGIN` after 400 m and after 2,000 m. */
  figureEight: '-400,0 400,0 400,400 0,400 0,-400 -400,-400 -400,0',
  /** A loop of 1.6 km at the end of a stem of 500 m. */
  lollipop: '-500,0 400,0 400,400 0,400 0,0 -500,0',
  /** Twelve hairpins between legs of about 81 m. */
  switchbacks: Array.from({ length: 14 }, (_, index) => `${(index % 2) * 80},${index * 15}`).join(
    ' ',
  ),
};

export function createRoute(points: string): RouteIndex {
  return createRouteIndex(createTrack(parsePoints(points), 10));
}

export function replayProgress(
  routeIndex: RouteIndex,
  fixes: Fix[],
  initialState = createProgressState(routeIndex),
) {
  let state = initialState;
  const eventTypes: ProgressEvent[] = [];
  const states = filterFixes(fixes).map((filteredFix) => {
    const previous = state;
    state = updateProgress(routeIndex, previous, filteredFix);
    eventTypes.push(...listProgressEvents(previous, state));
    return state;
  });
  return {
    state,
    states,
    eventTypes,
    remainingM: routeIndex.totalDistanceM - state.distanceAlongM,
  };
}

/** Returns one fix per metre and second, unless `options` say otherwise. */
export function walkAlong(points: string, options: WalkOptions = {}): Fix[] {
  return simulateWalk(createTrack(parsePoints(points)), { speedMps: 1, ...options });
}

export function replayWalk(routePoints: string, walkPoints: string, options?: WalkOptions) {
  return replayProgress(createRoute(routePoints), walkAlong(walkPoints, options));
}

/** Joins `segments` into one track with a break before each but the first. */
export function createBrokenTrack(...segments: string[]): TrackPoint[] {
  return segments.flatMap((points, segmentIndex) =>
    createTrack(parsePoints(points), 10).map((point, index) =>
      segmentIndex > 0 && index === 0 ? { ...point, isAfterBreak: true } : point,
    ),
  );
}
