import type { Coordinate } from '../model/track';
import { densifyLine } from './densifyLine';

/** A segment of more than 60 m is subdivided, so that the profile follows the terrain. */
const MAX_POINT_SPACING_M = 60;

export interface WayPoint extends Coordinate {
  /** Whether the segment that ends here is a bridge or a tunnel. */
  isOffGround?: boolean;
}

/** Subdivides the segments of `line` to `MAX_POINT_SPACING_M`, except bridges and tunnels. */
export function densifyOnGround(line: readonly WayPoint[]): WayPoint[] {
  return line.flatMap((point, index) =>
    index === 0 || point.isOffGround
      ? point
      : densifyLine([line[index - 1], point], MAX_POINT_SPACING_M).slice(1),
  );
}
