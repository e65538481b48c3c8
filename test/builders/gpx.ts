import type { GpxContent, GpxRoute, GpxWaypoint } from '@forcella/core/gpx/gpxModel';
import { writeGpx } from '@forcella/core/gpx/writeGpx';
import { runToCompletion } from '@forcella/core/tasks/slicedTask';
import { createTrack, ORIGIN } from './track';

export function createGpxRoute(overrides: Partial<GpxRoute> = {}): GpxRoute {
  const track = createTrack(
    [
      [0, 0, 1000],
      [0, 1000, 1100],
    ],
    100,
  );
  return { name: 'Ridge loop', activity: 'hiking', track, ...overrides };
}

export function createGpxWaypoint(overrides: Partial<GpxWaypoint> = {}): GpxWaypoint {
  return { ...ORIGIN, name: 'Spring', category: 'water', note: '', ...overrides };
}

export function createGpxText({ routes = [], waypoints = [] }: Partial<GpxContent>): string {
  return runToCompletion(writeGpx({ routes, waypoints })).join('');
}
