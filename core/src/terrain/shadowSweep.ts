// Each line of a sweep keeps its occluder: the point on it that casts the highest shadow. A sample's
// ray is tested step by step up to the previous scanline, and beyond that against the occluders of
// the two lines beside it.
import type { GridWindow } from './grid';
import { getIllumination, RAY_STEP_COUNT, traceRay, type SunRay } from './shadow';
import {
  createShadowMap,
  getSunPatch,
  ILLUMINATION_CODES,
  listSunPatches,
  SUN_PATCH_WIDTH,
  traceShadowMap,
  type ShadowMap,
  type SunPatch,
} from './shadowMap';
import { getSurfaceHeightM, readSurfaceHeights, type TerrainSurface } from './surface';
import {
  createSweepLayout,
  getFirstLine,
  getSurfaceColumn,
  getSurfaceRow,
  getWindowColumn,
  getWindowRow,
  type SweepLayout,
} from './sweepLayout';

/** A sun 1.5° high. Below it, most occluders are near the end of the ray, and rays cost less. */
const MIN_SWEEP_RISE_M = 0.8;
/** A sample this close to the shadow's height, per cell of spacing, is tested with its own ray. */
const CLEARANCE_MARGIN_M = 1.5;
/** That test covers this many scanlines on both sides of an occluder. */
const OCCLUDER_RADIUS = 0.7;
/** The least number of ray steps between two searches for a line's occluder. */
const SEARCH_INTERVAL_STEPS = 30;

const { sunlit: SUNLIT, shadow: SHADOW } = ILLUMINATION_CODES;

interface Sweep {
  surface: TerrainSurface;
  layout: SweepLayout;
  patches: SunPatch[];
  /** Sunlit until they are set. */
  values: Uint8Array;
  scanline: number;
  /** The terrain of `scanline`, from position -1 to `positionCount`. */
  heightsM: Float64Array;
  /** For the same positions, the least height whose ray is clear up to the previous scanline. */
  clearHeightsM: Float64Array;
  /** A buffer for `readScanline`. */
  stepHeightsM: Float64Array;
  /** By line, the height of its occluder's shadow. NaN if the line has no known occluder. */
  shadowHeightsM: Float64Array;
  /** By line, in ray steps from the first scanline, away from the sun. */
  occluderSteps: Float64Array;
}

function createSweep(
  surface: TerrainSurface,
  layout: SweepLayout,
  patches: SunPatch[],
  values: Uint8Array,
): Sweep {
  return {
    surface,
    layout,
    patches,
    values,
    scanline: 0,
    heightsM: new Float64Array(layout.positionCount + 2),
    clearHeightsM: new Float64Array(layout.positionCount + 2),
    stepHeightsM: new Float64Array(layout.positionCount + 2),
    shadowHeightsM: new Float64Array(layout.lineCount).fill(NaN),
    occluderSteps: new Float64Array(layout.lineCount).fill(-Infinity),
  };
}

function getRay({ layout, patches, scanline }: Sweep, position: number): SunRay {
  const column = getWindowColumn(layout, scanline, position);
  return getSunPatch(patches, layout, column, getWindowRow(layout, scanline, position)).ray;
}

function readScanline(sweep: Sweep): void {
  const { surface, layout, scanline, heightsM, clearHeightsM, stepHeightsM } = sweep;
  const column = getSurfaceColumn(layout, scanline, -1);
  const row = getSurfaceRow(layout, scanline, -1);
  const ray = getRay(sweep, layout.positionCount >> 1);
  const columnStride = layout.isByRows ? layout.spacing : 0;
  const rowStride = layout.spacing - columnStride;
  readSurfaceHeights(surface, column, row, columnStride, rowStride, heightsM);
  clearHeightsM.set(heightsM);
  for (let step = 1; step < Math.round(layout.rayStepsPerScanline); step++) {
    const stepColumn = column + step * ray.columnStep;
    const stepRow = row + step * ray.rowStep;
    const riseM = step * ray.riseM;
    readSurfaceHeights(surface, stepColumn, stepRow, columnStride, rowStride, stepHeightsM);
    for (let index = 0; index < stepHeightsM.length; index++) {
      clearHeightsM[index] = Math.max(clearHeightsM[index], stepHeightsM[index] - riseM);
    }
  }
}

/** Tests a sample's ray around the occluders of `line` and `line + 1`, or in full without them. */
function testSample(sweep: Sweep, ray: SunRay, position: number, line: number): number {
  const { surface, layout, scanline, clearHeightsM, shadowHeightsM, occluderSteps } = sweep;
  const { columnStep, rowStep, riseM } = ray;
  const column = getSurfaceColumn(layout, scanline, position);
  const row = getSurfaceRow(layout, scanline, position);
  if (Number.isNaN(clearHeightsM[position + 1] + shadowHeightsM[line] + shadowHeightsM[line + 1])) {
    return ILLUMINATION_CODES[getIllumination(surface, ray, column, row)];
  }
  const startHeightM = sweep.heightsM[position + 1];
  const radius = OCCLUDER_RADIUS * Math.max(1, layout.rayStepsPerScanline);
  const nearerSide = occluderSteps[line] > occluderSteps[line + 1] ? 0 : 1;
  for (let side = 0, step = 1; side <= 1; side++) {
    const occluderStep =
      scanline * layout.rayStepsPerScanline - occluderSteps[line + (side ^ nearerSide)];
    step = Math.max(step, (occluderStep - radius + 1) | 0);
    for (; step <= occluderStep + radius && step <= RAY_STEP_COUNT; step++) {
      const heightM = getSurfaceHeightM(surface, column + step * columnStep, row + step * rowStep);
      if (heightM > startHeightM + step * riseM) return SHADOW;
    }
  }
  return SUNLIT;
}

/**
 * Sets the occluder of `line` to the first sunlit point from `position` toward the sun. Returns the
 * height of its shadow at `position`, or NaN if it is unknown or about to leave the ray's range.
 */
function searchOccluder(sweep: Sweep, ray: SunRay, position: number, line: number): number {
  const { surface, layout, scanline, occluderSteps } = sweep;
  const startColumn = getSurfaceColumn(layout, scanline, position);
  const startRow = getSurfaceRow(layout, scanline, position);
  const scanlineStep = scanline * layout.rayStepsPerScanline;
  const maxStep = RAY_STEP_COUNT - SEARCH_INTERVAL_STEPS;
  for (let step = 0; step < maxStep; step += ray.lastHitStep) {
    const column = startColumn + step * ray.columnStep;
    const row = startRow + step * ray.rowStep;
    const heightM = getSurfaceHeightM(surface, column, row);
    if (Number.isNaN(heightM)) break;
    const illumination = traceRay(surface, ray, column, row, heightM, RAY_STEP_COUNT - step);
    if (illumination === 'unknown') break;
    if (illumination === 'shadow') continue;
    occluderSteps[line] = scanlineStep - step;
    return heightM - step * ray.riseM;
  }
  occluderSteps[line] = scanlineStep - maxStep;
  return NaN;
}

/** Sets the value of each sample of the scanline, and then updates the line before it. */
function shadeScanline(sweep: Sweep): void {
  const { layout, values, scanline, heightsM, clearHeightsM, shadowHeightsM, occluderSteps } =
    sweep;
  const { positionCount, rayStepsPerScanline } = layout;
  const scanlineStep = scanline * rayStepsPerScanline;
  const minOccluderStep = scanlineStep + rayStepsPerScanline - RAY_STEP_COUNT;
  const firstLine = getFirstLine(layout, scanline) | 0;
  const lineOffset = getFirstLine(layout, scanline) - firstLine;
  const marginM = CLEARANCE_MARGIN_M * layout.spacing;
  const firstIndex =
    getWindowRow(layout, scanline, 0) * layout.width + getWindowColumn(layout, scanline, 0);
  const indexStride = layout.isByRows ? 1 : layout.width;
  for (let position = 0; position <= positionCount;) {
    const ray = getRay(sweep, Math.min(position, positionCount - 1));
    const dropM = rayStepsPerScanline * ray.riseM;
    const endPosition = Math.min(position + SUN_PATCH_WIDTH, positionCount + 1);
    for (; position < endPosition; position++) {
      const line = firstLine + position;
      const clearHeightM = clearHeightsM[position + 1];
      let shadowHeightM = shadowHeightsM[line];

      const heightM = heightsM[position + 1];
      const clearanceM =
        heightM - shadowHeightM - (shadowHeightsM[line + 1] - shadowHeightM) * lineOffset;
      const isSunlit = clearanceM > marginM && heightM >= clearHeightM;
      if (!isSunlit && position < positionCount) {
        const isShadow = clearanceM < -marginM || heightM < clearHeightM;
        values[firstIndex + position * indexStride] = isShadow
          ? SHADOW
          : testSample(sweep, ray, position, line);
      }

      const lineHeightM = clearHeightM + (clearHeightsM[position] - clearHeightM) * lineOffset;
      if (lineHeightM >= shadowHeightM || Number.isNaN(lineHeightM)) {
        shadowHeightM = lineHeightM;
        occluderSteps[line] = scanlineStep;
      } else if (occluderSteps[line] < minOccluderStep) {
        shadowHeightM = searchOccluder(sweep, ray, position - lineOffset, line);
      }
      shadowHeightsM[line] = shadowHeightM - dropM;
    }
  }
}

/** Approximates `traceShadowMap` with one sweep. Under 1% of the samples differ. */
export function computeShadowMap(
  surface: TerrainSurface,
  window: GridWindow,
  timestampMs: number,
): ShadowMap {
  const patches = listSunPatches(window, timestampMs);
  if (patches.some(({ ray }) => ray.riseM < MIN_SWEEP_RISE_M)) {
    return traceShadowMap(surface, window, timestampMs);
  }
  const map = createShadowMap(window);
  const { ray: centerRay } = getSunPatch(patches, window, window.width / 2, window.height / 2);
  const layout = createSweepLayout(window, centerRay);
  const sweep = createSweep(surface, layout, patches, map.values);
  for (; sweep.scanline < layout.scanlineCount; sweep.scanline++) {
    readScanline(sweep);
    shadeScanline(sweep);
  }
  return map;
}
