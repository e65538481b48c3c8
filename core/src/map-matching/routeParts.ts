import { simplifyLine } from '../geometry/simplifyLine';
import { getDistanceM, interpolateCoordinate } from '../geometry/sphere';
import { MAX_PATH_SEGMENT_M } from '../junctions/tilesAlongTrack';
import type { RouteIndex, RoutePoint } from '../route-index/routeIndex';
import type { SlicedTask } from '../tasks/slicedTask';
import type { RouteWindow } from './routeWindows';

const SAMPLE_SPACING_M = 12;
/** Bounds the memory. Routes of more than 1,200 km are sampled more sparsely. */
const MAX_SAMPLE_COUNT = 100_000;
/** The simplification tolerance for `corners`. 10 m exceeds the jitter of a recording. */
const CORNER_TOLERANCE_M = 10;
/** Also bounds the simplification, whose worst case is quadratic. */
const POINTS_PER_SLICE = 250;

/** A part of the route with no gap. */
export interface RoutePart {
  /** About evenly spaced in a straight line, so the jitter of a recorded rest gives none. */
  samples: RoutePoint[];
  /** The track points that give the part its shape. */
  corners: RoutePoint[];
}

function getSampleSpacingM(distancesM: Float64Array): number {
  let sampledM = 0;
  for (let index = 1; index < distancesM.length; index++) {
    const lengthM = distancesM[index] - distancesM[index - 1];
    if (lengthM <= MAX_PATH_SEGMENT_M) sampledM += lengthM;
  }
  return Math.max(SAMPLE_SPACING_M, sampledM / MAX_SAMPLE_COUNT);
}

/** `points` begin with the last point that `part` already covers. */
function extendPart({ samples, corners }: RoutePart, points: RoutePoint[], spacingM: number): void {
  corners.push(...simplifyLine(points, CORNER_TOLERANCE_M).slice(1));
  for (let index = 1; index < points.length; index++) {
    const from = points[index - 1];
    const to = points[index];
    if (getDistanceM(samples[samples.length - 1], to) < spacingM) continue;
    const lengthM = to.distanceAlongM - from.distanceAlongM;
    const stepCount =
      lengthM > MAX_PATH_SEGMENT_M ? 1 : Math.max(1, Math.round(lengthM / spacingM));
    for (let step = 1; step < stepCount; step++) {
      const { lat, lon } = interpolateCoordinate(from, to, step / stepCount);
      samples.push({
        lat,
        lon,
        distanceAlongM: from.distanceAlongM + (lengthM * step) / stepCount,
      });
    }
    samples.push(to);
  }
}

export function* splitRoute(
  { track, distancesM, gaps }: RouteIndex,
  window: RouteWindow,
): SlicedTask<RoutePart[]> {
  const spacingM = getSampleSpacingM(distancesM.subarray(window.startIndex, window.endIndex));
  const endIndexes = gaps
    .map(({ pointIndex }) => pointIndex)
    .filter((index) => index > window.startIndex && index < window.endIndex)
    .concat(window.endIndex);
  const slicePoints = (startIndex: number, endIndex: number) =>
    track
      .slice(startIndex, endIndex)
      .map(({ lat, lon }, index) => ({ lat, lon, distanceAlongM: distancesM[startIndex + index] }));

  const parts: RoutePart[] = [];
  let { startIndex } = window;
  for (const endIndex of endIndexes) {
    const [start] = slicePoints(startIndex, startIndex + 1);
    const part = { samples: [start], corners: [start] };
    for (let index = startIndex; index < endIndex - 1; index += POINTS_PER_SLICE) {
      yield index / track.length;
      extendPart(
        part,
        slicePoints(index, Math.min(index + POINTS_PER_SLICE + 1, endIndex)),
        spacingM,
      );
    }
    parts.push(part);
    startIndex = endIndex;
  }
  return parts;
}
