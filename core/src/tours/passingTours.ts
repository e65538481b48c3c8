import type { Tour } from '../api/tours';
import { createSegmentProjector } from '../geometry/segmentProjector';
import type { Coordinate } from '../model/track';
import { getTourTrack } from './tourRecord';

/** A lake or a village is one point, at its centre. */
export const MAX_PASSING_DISTANCE_M = 200;

export function passesCoordinate(tour: Pick<Tour, 'geometry'>, coordinate: Coordinate): boolean {
  const project = createSegmentProjector(coordinate);
  return getTourTrack(tour).some(
    (point, index, track) =>
      index > 0 && project(track[index - 1], point).offsetM <= MAX_PASSING_DISTANCE_M,
  );
}
