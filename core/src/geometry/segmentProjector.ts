import type { Coordinate } from '../model/track';
import { RADIANS_PER_DEGREE } from './angles';
import { METERS_PER_DEGREE } from './sphere';

interface SegmentProjection {
  /** The closest point of the segment: 0 is `from`, 1 is `to`. */
  fraction: number;
  offsetM: number;
}

/** Returns a function that projects `position` onto segments, on the tangent plane at `position`. */
export function createSegmentProjector({ lat, lon }: Coordinate) {
  const lonScale = Math.cos(lat * RADIANS_PER_DEGREE);
  return (from: Coordinate, to: Coordinate): SegmentProjection => {
    const segmentX = (to.lon - from.lon) * lonScale;
    const segmentY = to.lat - from.lat;
    const positionX = (lon - from.lon) * lonScale;
    const positionY = lat - from.lat;
    const squaredLength = segmentX * segmentX + segmentY * segmentY;
    const dotProduct = positionX * segmentX + positionY * segmentY;
    let fraction = 0;
    if (dotProduct > 0) fraction = dotProduct < squaredLength ? dotProduct / squaredLength : 1;
    const offsetX = positionX - segmentX * fraction;
    const offsetY = positionY - segmentY * fraction;
    return {
      fraction,
      offsetM: Math.sqrt(offsetX * offsetX + offsetY * offsetY) * METERS_PER_DEGREE,
    };
  };
}
