import type { TileAddress } from '@forcella/core/geometry/tiles';
import { expandWindow, getCornerWindow } from '@forcella/core/terrain/grid';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import contour from 'maplibre-contour';
import simplify from 'simplify-js';
import type { ElevationModel } from '../elevation/elevationModel';
import { SPLINE_KERNEL } from '../elevation/kernels';

const TILE_EXTENT = 4096;
const LINE_GEOMETRY_TYPE = 2;
/** Cells of about 13 m in the Alps. A finer grid adds vertices and no detail. */
const MAX_GRID_ZOOM = 13;
/** Lines continue past the tile's edge, so their caps are clipped away. */
const BUFFER_CELL_COUNT = 2;
/** In tile units, of which 8 make a pixel. Small enough for two levels of overzoom. */
const SIMPLIFY_TOLERANCE = 1.5;
const LINES_PER_INDEX_LINE = 5;

function getIntervalM(zoom: number): number {
  if (zoom >= 13) return 20;
  if (zoom === 12) return 50;
  return zoom === 11 ? 100 : 200;
}

function simplifyLine(flatCoordinates: number[], offset: number): [x: number, y: number][] {
  const points = [];
  for (let index = 0; index < flatCoordinates.length; index += 2) {
    points.push({ x: flatCoordinates[index] - offset, y: flatCoordinates[index + 1] - offset });
  }
  return simplify(points, SIMPLIFY_TOLERANCE).map(({ x, y }) => [x, y]);
}

/** Renders the layer `contours`. `ele` is in metres, and `level` is 1 on index lines, else 0. */
export async function renderContourTile(
  model: ElevationModel,
  address: TileAddress,
): Promise<Uint8Array | null> {
  const tileWindow = getCornerWindow(address, Math.min(address.z, MAX_GRID_ZOOM));
  const unitsPerCell = TILE_EXTENT / (tileWindow.width - 1);
  const { width, height, values } = await model.readGrid(
    expandWindow(tileWindow, BUFFER_CELL_COUNT),
    SPLINE_KERNEL,
  );
  const intervalM = getIntervalM(address.z);
  const heightTile = contour.HeightTile.fromRawDem({ width, height, data: values });
  // The library's own buffer repeats the first column on the west side, so the grid brings its own.
  const isolines = contour.generateIsolines(intervalM, heightTile, (width - 1) * unitsPerCell, 0);

  const features = Object.entries(isolines).map(([key, lines]) => {
    const ele = Number(key);
    return {
      type: LINE_GEOMETRY_TYPE,
      geometry: lines.map((line) => simplifyLine(line, BUFFER_CELL_COUNT * unitsPerCell)),
      tags: { ele, level: ele % (intervalM * LINES_PER_INDEX_LINE) === 0 ? 1 : 0 },
    } as const;
  });
  if (features.length === 0) return null;
  return fromGeojsonVt({ contours: { features } }, { version: 2, extent: TILE_EXTENT });
}
