import type { Track, TrackPoint } from '../model/track';
import type { SlicedTask } from '../tasks/slicedTask';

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
  for (let index = 0; index < points.length; index++) {
    if (!faultyPoints.has(points[index])) continue;
    points[index] = { ...points[index] };
    Reflect.deleteProperty(points[index], field);
    yield index / points.length;
  }
  return { track: points, faultyCount: faultyPoints.size };
}
