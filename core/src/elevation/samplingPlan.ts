import type { WayPoint } from '../geometry/densifyOnGround';
import { getDistanceM, offsetCoordinate } from '../geometry/sphere';
import type { Coordinate, TrackPoint } from '../model/track';
import type { SlicedTask } from '../tasks/slicedTask';

/** The gradient is sampled 30 m around a point, which is one cell of the elevation model. */
export const NEIGHBOUR_DISTANCE_M = 30;
/**
 * Points less than 20 m from the last sample are interpolated, as the model cannot resolve them.
 */
const MIN_SAMPLE_SPACING_M = 20;
/** Repeated points count as 1 mm apart, which avoids a division by zero in their gradient. */
const MIN_POINT_SPACING_M = 0.001;
const POINTS_PER_SLICE = 500;

export type LinePoint = TrackPoint & WayPoint;

interface SampledPoint {
  pointIndex: number;
  /** Index of the point in the plan's `coordinates`. Its west, east, south and north follow. */
  coordinateIndex: number;
}

/** Where the terrain has to be read for the points of a line that have no elevation. */
export interface SamplingPlan {
  line: readonly LinePoint[];
  /** Each point's distance from the start of the line, counted within gaps only. */
  distancesM: Float64Array;
  /** A gap is a run of points with no elevation and no break, with the point on either side. */
  gaps: SampledPoint[][];
  coordinates: Coordinate[];
}

function addSampledPoint({ line, gaps, coordinates }: SamplingPlan, pointIndex: number): void {
  const point = line[pointIndex];
  gaps[gaps.length - 1].push({ pointIndex, coordinateIndex: coordinates.length });
  const southWest = offsetCoordinate(point, -NEIGHBOUR_DISTANCE_M, -NEIGHBOUR_DISTANCE_M);
  const northEast = offsetCoordinate(point, NEIGHBOUR_DISTANCE_M, NEIGHBOUR_DISTANCE_M);
  coordinates.push(
    point,
    { lat: point.lat, lon: southWest.lon },
    { lat: point.lat, lon: northEast.lon },
    { lat: southWest.lat, lon: point.lon },
    { lat: northEast.lat, lon: point.lon },
  );
}

/** Whether the segment that ends at `index` is part of a gap. */
function isGapSegment(line: readonly LinePoint[], index: number): boolean {
  if (index === 0 || index === line.length || line[index].isAfterBreak) return false;
  return line[index - 1].ele === undefined || line[index].ele === undefined;
}

/** Lists the coordinates whose terrain elevations `applyTerrainElevations` needs for `line`. */
export function* planSampling(line: readonly LinePoint[]): SlicedTask<SamplingPlan> {
  const distancesM = new Float64Array(line.length);
  const plan: SamplingPlan = { line, distancesM, gaps: [], coordinates: [] };
  let sampledM = 0;
  for (let index = 0; index < line.length; index++) {
    if (index % POINTS_PER_SLICE === 0) yield index / line.length;
    const point = line[index];
    const hasElevation = point.ele !== undefined;
    const isGapBehind = isGapSegment(line, index);
    const isGapAhead = isGapSegment(line, index + 1);
    if (index > 0) distancesM[index] = distancesM[index - 1];

    if (isGapBehind) {
      distancesM[index] += Math.max(MIN_POINT_SPACING_M, getDistanceM(line[index - 1], point));
      const isEnd = hasElevation || !isGapAhead;
      const isDue = !point.isOffGround && distancesM[index] - sampledM >= MIN_SAMPLE_SPACING_M;
      if (isEnd || isDue || !point.isOffGround !== !line[index + 1].isOffGround) {
        addSampledPoint(plan, index);
        sampledM = distancesM[index];
      }
    }
    if (hasElevation ? isGapAhead : !isGapBehind) {
      plan.gaps.push([]);
      addSampledPoint(plan, index);
    }
  }
  return plan;
}
