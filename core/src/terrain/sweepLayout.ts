// A sweep visits the rows or the columns of a window, its scanlines, away from the sun. A position
// counts the samples along a scanline. Parallel lines toward the sun cross it one position apart.
import type { GridWindow } from './grid';
import type { SunRay } from './shadow';
import { getSampleSpacing } from './shadowMap';

export interface SweepLayout extends GridWindow {
  /** Whether the scanlines are rows. */
  isByRows: boolean;
  /** Whether the first scanline is the window's last row or column. */
  isReversed: boolean;
  scanlineCount: number;
  positionCount: number;
  lineCount: number;
  /** In cells of the heights grid. */
  spacing: number;
  /** The change of a position's line from one scanline to the next, from -1 to 1. */
  linesPerScanline: number;
  rayStepsPerScanline: number;
}

export function createSweepLayout(window: GridWindow, ray: SunRay): SweepLayout {
  const { zoom, left, top, width, height } = window;
  const isByRows = Math.abs(ray.rowStep) >= Math.abs(ray.columnStep);
  const [sunwardStep, lateralStep] = isByRows
    ? [ray.rowStep, ray.columnStep]
    : [ray.columnStep, ray.rowStep];
  const [scanlineCount, positionCount] = isByRows ? [height, width] : [width, height];
  const spacing = getSampleSpacing(window);
  return {
    zoom,
    left,
    top,
    width,
    height,
    isByRows,
    isReversed: sunwardStep > 0,
    scanlineCount,
    positionCount,
    lineCount: positionCount + 2 * scanlineCount + 1,
    spacing,
    linesPerScanline: lateralStep / Math.abs(sunwardStep),
    rayStepsPerScanline: spacing / Math.abs(sunwardStep),
  };
}

function getScanlineOffset(layout: SweepLayout, scanline: number): number {
  return layout.isReversed ? layout.scanlineCount - 1 - scanline : scanline;
}

export function getWindowColumn(layout: SweepLayout, scanline: number, position: number): number {
  return layout.isByRows ? position : getScanlineOffset(layout, scanline);
}

export function getWindowRow(layout: SweepLayout, scanline: number, position: number): number {
  return layout.isByRows ? getScanlineOffset(layout, scanline) : position;
}

export function getSurfaceColumn(layout: SweepLayout, scanline: number, position: number): number {
  return (layout.left + getWindowColumn(layout, scanline, position)) * layout.spacing;
}

export function getSurfaceRow(layout: SweepLayout, scanline: number, position: number): number {
  return (layout.top + getWindowRow(layout, scanline, position)) * layout.spacing;
}

/** Returns the fractional index of the line through position 0 of `scanline`. */
export function getFirstLine(layout: SweepLayout, scanline: number): number {
  return layout.scanlineCount + scanline * layout.linesPerScanline;
}
