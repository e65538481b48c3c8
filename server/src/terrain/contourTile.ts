import type { TileAddress } from '@forcella/core/geometry/tiles';
import {
  type ContourSourceLayer,
  FINEST_CONTOUR_INTERVALS,
} from '@forcella/core/map-style/tileSchema';
import { METERS_PER_FOOT } from '@forcella/core/model/units';
import { expandWindow, getCornerWindow, type Grid } from '@forcella/core/terrain/grid';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import contour from 'maplibre-contour';
import type { ElevationModel } from '../elevation/elevationModel';
import { LINEAR_KERNEL, SPLINE_KERNEL } from '../elevation/kernels';
import { resampleGrid } from '../elevation/resample';
import { readSlopes } from './slopeTile';
import { traceHachures, traceSteepAreas } from './steepGround';
import {
  BUFFER_CELL_COUNT,
  GEOMETRY_TYPES,
  getUnitsPerCell,
  simplifyLine,
  TILE_EXTENT,
  type TileFeature,
  type TilePoint,
} from './tileGeometry';

/** Cells of about 13 m in the Alps. A finer grid adds vertices and no detail. */
const MAX_GRID_ZOOM = 13;
const MIN_STEEP_AREA_ZOOM = 12;
const MIN_HACHURE_ZOOM = 13;
const LINES_PER_INDEX_LINE = 5;

function getIntervals(zoom: number): { intervalM: number; intervalFt: number } {
  if (zoom >= 13) return FINEST_CONTOUR_INTERVALS;
  if (zoom === 12) return { intervalM: 50, intervalFt: 200 };
  return zoom === 11 ? { intervalM: 100, intervalFt: 400 } : { intervalM: 200, intervalFt: 800 };
}

/** `interval` has the unit of the grid's values. */
function traceContours(grid: Grid, interval: number, tags = {}): TileFeature[] {
  const { width, height, values } = grid;
  const unitsPerCell = getUnitsPerCell(grid);
  const offset = BUFFER_CELL_COUNT * unitsPerCell;
  const heightTile = contour.HeightTile.fromRawDem({ width, height, data: values });
  // The library's own buffer repeats the first column on the west side, so the grid brings its own.
  const isolines = contour.generateIsolines(interval, heightTile, (width - 1) * unitsPerCell, 0);

  function convertLine(flatCoordinates: number[]): TilePoint[] {
    const points: TilePoint[] = [];
    for (let index = 0; index < flatCoordinates.length; index += 2) {
      points.push([flatCoordinates[index] - offset, flatCoordinates[index + 1] - offset]);
    }
    return simplifyLine(points);
  }

  // The line at elevation 0 would trace the model's cells in the sea.
  const levels = Object.entries(isolines).filter(([key]) => Number(key) !== 0);
  return levels.map(([key, lines]) => {
    const ele = Number(key);
    return {
      type: GEOMETRY_TYPES.line,
      geometry: lines.map(convertLine),
      tags: { ele, level: ele % (interval * LINES_PER_INDEX_LINE) === 0 ? 1 : 0, ...tags },
    };
  });
}

/** A tile holds both units, so that a downloaded region works after the user changes them. */
export async function renderContourTile(
  model: ElevationModel,
  address: TileAddress,
): Promise<Uint8Array | null> {
  const { z } = address;
  const tileWindow = getCornerWindow(address, Math.min(z, MAX_GRID_ZOOM));
  const window = expandWindow(tileWindow, BUFFER_CELL_COUNT);
  const gridM = await model.readGrid(window, SPLINE_KERNEL);
  const gridFt = { ...gridM, values: gridM.values.map((value) => value / METERS_PER_FOOT) };
  const slopes =
    z >= MIN_STEEP_AREA_ZOOM
      ? resampleGrid(await readSlopes(model, address), window, LINEAR_KERNEL)
      : null;
  const { intervalM, intervalFt } = getIntervals(z);

  const featuresByLayer: Record<ContourSourceLayer, TileFeature[]> = {
    contours: traceContours(gridM, intervalM, { has_feet: true }),
    contours_ft: traceContours(gridFt, intervalFt),
    steep_areas: slopes ? traceSteepAreas(slopes) : [],
    hachures: slopes && z >= MIN_HACHURE_ZOOM ? traceHachures(slopes, gridM) : [],
  };
  const layers = Object.entries(featuresByLayer)
    .filter(([, features]) => features.length > 0)
    .map(([name, features]) => [name, { features }] as const);
  if (layers.length === 0) return null;
  return fromGeojsonVt(Object.fromEntries(layers), { version: 2, extent: TILE_EXTENT });
}
