import type { Coordinate } from '../model/track';
import { densifyLine } from './densifyLine';

/** A longer segment gets points in between, so that the profile follows the terrain. */
const MAX_POINT_SPACING_M = 60;

export interface WayPoint extends Coordinate {
  /** Whether the segment that ends here is a bridge or a tunnel. */
  isOffGround?: boolean;
}

/** Prepares a mapped line for its elevations. */
export function densifyOnGround(line: readonly WayPoint[]): WayPoint[] {
  return line.flatMap((point, index) =>
    index === 0 || point.isOffGround
      ? point
      : densifyLine([line[index - 1], point], MAX_POINT_SPACING_M).slice(1),
  );
}
