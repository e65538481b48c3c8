// The points of a line toward the sun share their ray's samples, so one pass away from the sun
// applies the shadow rule to all of them.
import type { GridWindow } from './grid';
import { HEIGHT_TILE_ZOOM } from './heightTile';
import { RAY_STEP_COUNT, traceRay, type SunRay } from './shadow';
import { getSurfaceHeightM, type TerrainSurface } from './surface';

/** Where samples are this many cells apart, a line has a point at every second ray step. */
const COARSE_SPACING = 4;

/** Parallel lines toward the sun that cover a window, one sample apart. */
export interface Sweep {
  /** The length of a line in the two arrays. */
  pointCount: number;
  /** The ray steps to a point's occluder: the terrain that is highest above, or least below, its ray. */
  occluderSteps: Int16Array;
  /** The ray's height above its occluder. Negative in shadow, and NaN where the sweep cannot tell. */
  clearancesM: Float32Array;
  /** The ray steps between two points of a line. */
  stride: number;
  /** The fractional line and point of the window's first sample, and their change per sample. */
  line: LinearFunction;
  point: LinearFunction;
}

interface LinearFunction {
  origin: number;
  perColumn: number;
  perRow: number;
}

/** Returns the steps at which a line enters and leaves the range of ±`radius` on one axis. */
function clipLine(offset: number, stepSize: number, radius: number): [entry: number, exit: number] {
  if (stepSize === 0) return [-Infinity, Infinity];
  const [first, second] = [(-radius - offset) / stepSize, (radius - offset) / stepSize];
  return [Math.min(first, second), Math.max(first, second)];
}

/** Returns the steps to the first sunlit point from a position toward the sun, or NaN if unknown. */
function findSunlitStep(
  surface: TerrainSurface,
  ray: SunRay,
  startColumn: number,
  startRow: number,
): number {
  for (let step = 0; ; step += ray.lastHitStep) {
    const [column, row] = [startColumn + step * ray.columnStep, startRow + step * ray.rowStep];
    const heightM = getSurfaceHeightM(surface, column, row);
    if (Number.isNaN(heightM)) return NaN;
    const illumination = traceRay(surface, ray, column, row, heightM, RAY_STEP_COUNT - step);
    if (illumination !== 'shadow') return illumination === 'sunlit' ? step : NaN;
  }
}

/** Fills the points from `firstIndex`, which lies at `column` and `row`, to before `endIndex`. */
function sweepLine(
  surface: TerrainSurface,
  ray: SunRay,
  { stride, occluderSteps, clearancesM }: Sweep,
  {
    column,
    row,
    firstIndex,
    endIndex,
  }: Record<'column' | 'row' | 'firstIndex' | 'endIndex', number>,
): void {
  const { columnStep, rowStep, riseM } = ray;
  const endStep = (endIndex - firstIndex) * stride;
  let occluderStep =
    endStep + findSunlitStep(surface, ray, column + endStep * columnStep, row + endStep * rowStep);
  if (Number.isNaN(occluderStep)) return;
  // Heights are taken above the slope of the rays, so that one maximum serves all points.
  let maxHeightM =
    getSurfaceHeightM(surface, column + occluderStep * columnStep, row + occluderStep * rowStep) -
    occluderStep * riseM;
  for (
    let index = endIndex - 1, step = endStep - stride;
    index >= firstIndex;
    index--, step -= stride
  ) {
    const heightM =
      getSurfaceHeightM(surface, column + step * columnStep, row + step * rowStep) - step * riseM;
    if (Number.isNaN(heightM)) return;
    occluderSteps[index] = occluderStep - step;
    if (occluderStep - step < RAY_STEP_COUNT - stride) clearancesM[index] = heightM - maxHeightM;
    if (heightM < maxHeightM) continue;
    maxHeightM = heightM;
    occluderStep = step;
  }
}

/** `ray` must rise. */
export function sweepWindow(surface: TerrainSurface, window: GridWindow, ray: SunRay): Sweep {
  const { columnStep, rowStep } = ray;
  const spacing = 2 ** (HEIGHT_TILE_ZOOM - window.zoom);
  const [halfWidth, halfHeight] = [(window.width - 1) / 2, (window.height - 1) / 2];
  const radius = (Math.max(halfWidth, halfHeight) + 1) * spacing;
  const stepLength = Math.hypot(columnStep, rowStep);
  const [sunwardColumn, sunwardRow] = [columnStep / stepLength, rowStep / stepLength];
  const rotatedRadius = radius * (Math.abs(sunwardColumn) + Math.abs(sunwardRow));
  const stride = spacing >= COARSE_SPACING ? 2 : 1;
  const centerLine = Math.ceil(rotatedRadius / spacing);
  const centerPoint = Math.ceil(rotatedRadius / stepLength / stride) + 1;
  const pointCount = 2 * centerPoint + 1;
  const pointsPerSample = spacing / stepLength / stride;
  const createFunction = (center: number, perColumn: number, perRow: number) => ({
    origin: center - halfWidth * perColumn - halfHeight * perRow,
    perColumn,
    perRow,
  });
  const sweep: Sweep = {
    pointCount,
    occluderSteps: new Int16Array((2 * centerLine + 1) * pointCount),
    clearancesM: new Float32Array((2 * centerLine + 1) * pointCount).fill(NaN),
    stride,
    line: createFunction(centerLine, -sunwardRow, sunwardColumn),
    point: createFunction(
      centerPoint,
      sunwardColumn * pointsPerSample,
      sunwardRow * pointsPerSample,
    ),
  };

  for (let line = -centerLine; line <= centerLine; line++) {
    const [columnOffset, rowOffset] = [
      -sunwardRow * line * spacing,
      sunwardColumn * line * spacing,
    ];
    const [columnEntry, columnExit] = clipLine(columnOffset, columnStep, radius);
    const [rowEntry, rowExit] = clipLine(rowOffset, rowStep, radius);
    const [entry, exit] = [Math.max(columnEntry, rowEntry), Math.min(columnExit, rowExit)];
    if (entry > exit) continue;
    const firstPoint = Math.floor(entry / stride);
    const centerIndex = (centerLine + line) * pointCount + centerPoint;
    sweepLine(surface, ray, sweep, {
      column: (window.left + halfWidth) * spacing + columnOffset + firstPoint * stride * columnStep,
      row: (window.top + halfHeight) * spacing + rowOffset + firstPoint * stride * rowStep,
      firstIndex: centerIndex + firstPoint,
      endIndex: centerIndex + Math.ceil(exit / stride) + 1,
    });
  }
  return sweep;
}

/** Returns the fractional index of a sample's point on the first of the two lines around it. */
export function getSweepIndex(
  { line, point, pointCount }: Sweep,
  column: number,
  row: number,
): number {
  const lineIndex = (line.origin + column * line.perColumn + row * line.perRow) | 0;
  return lineIndex * pointCount + point.origin + column * point.perColumn + row * point.perRow;
}
