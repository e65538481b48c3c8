import type { Track, TrackPoint } from '../model/track';
import type { SlicedTask } from '../tasks/slicedTask';
import { visitPoints } from './trackSteps';

export interface CleanedTrack {
  track: Track;
  faultyCount: number;
}

/** Makes `field` unknown at `faultyPoints`, which stay in the track. */
export function* omitValues(
  track: Track,
  field: 'ele' | 'timestampMs',
  faultyPoints: ReadonlySet<TrackPoint>,
): SlicedTask<CleanedTrack> {
  if (faultyPoints.size === 0) return { track, faultyCount: 0 };
  const points = track.slice();
  yield* visitPoints(track, (point, index) => {
    if (!faultyPoints.has(point)) return;
    points[index] = { ...point };
    Reflect.deleteProperty(points[index], field);
  });
  return { track: points, faultyCount: faultyPoints.size };
}
