import { sampleTrack } from '../../geometry/sampleTrack';
import { simplifyLine } from '../../geometry/simplifyLine';
import type { SlicedTask } from '../../tasks/slicedTask';
import type { RouteIndex, RoutePoint } from '../route-index/routeIndex';

const SAMPLE_SPACING_M = 12;
/** Above the jitter of a recording. */
const CORNER_TOLERANCE_M = 10;
/** Also bounds the simplification, whose worst case is quadratic. */
const POINTS_PER_SLICE = 1000;

/** A part of the route with no gap. */
export interface RoutePart {
  /** About evenly spaced. */
  samples: RoutePoint[];
  /** The track points that give the part its shape. */
  corners: RoutePoint[];
}

function addSlice(
  part: RoutePart,
  { track, distancesM }: RouteIndex,
  fromIndex: number,
  toIndex: number,
): void {
  const points = track
    .slice(fromIndex, toIndex + 1)
    .map(({ lat, lon }, index) => ({ lat, lon, distanceAlongM: distancesM[fromIndex + index] }));
  const samples = sampleTrack(points, SAMPLE_SPACING_M).map(({ lat, lon, pointIndex }) => {
    const fromM = points[Math.floor(pointIndex)].distanceAlongM;
    const toM = points[Math.ceil(pointIndex)].distanceAlongM;
    return { lat, lon, distanceAlongM: fromM + (toM - fromM) * (pointIndex % 1) };
  });
  // Consecutive slices share a point.
  const skippedCount = part.samples.length > 0 ? 1 : 0;
  samples.slice(skippedCount).forEach((sample) => part.samples.push(sample));
  part.corners.push(...simplifyLine(points, CORNER_TOLERANCE_M).slice(skippedCount));
}

export function* splitRoute(routeIndex: RouteIndex): SlicedTask<RoutePart[]> {
  const { track, gaps } = routeIndex;
  const parts: RoutePart[] = [];
  let fromIndex = 0;
  for (const endIndex of gaps.map(({ pointIndex }) => pointIndex).concat(track.length)) {
    const part: RoutePart = { samples: [], corners: [] };
    do {
      yield fromIndex / track.length;
      const toIndex = Math.min(fromIndex + POINTS_PER_SLICE, endIndex - 1);
      addSlice(part, routeIndex, fromIndex, toIndex);
      fromIndex = toIndex;
    } while (fromIndex < endIndex - 1);
    parts.push(part);
    fromIndex = endIndex;
  }
  return parts;
}
