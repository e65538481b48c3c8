import { RASTER_TILE_SIZE_PX } from '@forcella/core/api/tileSets';
import { expandBounds, intersectsBounds } from '@forcella/core/geometry/bounds';
import { getTileBounds, type TileAddress } from '@forcella/core/geometry/tiles';
import {
  expandWindow,
  getPixelWindow,
  type Grid,
  type GridWindow,
} from '@forcella/core/terrain/grid';
import sharp from 'sharp';
import type { ElevationModel } from '../elevation/elevationModel';
import { type Kernel, SPLINE_KERNEL } from '../elevation/kernels';
import { resampleGrid } from '../elevation/resample';

/** Tiles continue this far beyond the data, so a 3D view from inside it shows no edge. */
const EXTRAPOLATION_MARGIN_M = 30_000;
const EXTRAPOLATING_KERNEL: Kernel = { ...SPLINE_KERNEL, skipsUnknown: true };
const TERRARIUM_OFFSET_M = 32_768;
const TERRARIUM_UNITS_PER_METER = 256;
/**
 * Elevations are rounded to 1 m up to this zoom, and twice as finely at each zoom above. A step is
 * then under 1% of a pixel, too small to show in hillshade, and the PNG is half the size.
 */
const WHOLE_METER_ZOOM = 9;

function getParentWindow({ zoom, left, top, width, height }: GridWindow): GridWindow {
  const window = {
    zoom: zoom - 1,
    left: Math.floor(left / 2) + 0.5,
    top: Math.floor(top / 2) + 0.5,
    width: Math.ceil(width / 2) + 1,
    height: Math.ceil(height / 2) + 1,
  };
  return expandWindow(window, SPLINE_KERNEL.radius);
}

/**
 * Terrarium has no value for unknown, and a constant would draw a cliff. Gaps take the values of
 * the next lower zoom, so the terrain fades out smoothly and neighbouring tiles agree.
 */
async function readExtrapolatedGrid(model: ElevationModel, window: GridWindow): Promise<Grid> {
  const grid = await model.readGrid(window, EXTRAPOLATING_KERNEL);
  if (!grid.values.includes(NaN)) return grid;
  const parentGrid =
    window.zoom > 0 ? await readExtrapolatedGrid(model, getParentWindow(window)) : undefined;
  const fallbacksM = parentGrid && resampleGrid(parentGrid, window, SPLINE_KERNEL).values;
  const values = grid.values.map((value, index) =>
    Number.isNaN(value) ? (fallbacksM?.[index] ?? 0) : value,
  );
  return { ...window, values };
}

function encodeTerrarium(values: Float32Array, precisionM: number): Promise<Uint8Array> {
  const bytes = new Uint8Array(values.length * 3);
  for (let index = 0; index < values.length; index++) {
    const elevationM = Math.round(values[index] / precisionM) * precisionM;
    const code = (elevationM + TERRARIUM_OFFSET_M) * TERRARIUM_UNITS_PER_METER;
    bytes[index * 3] = code >> 16;
    bytes[index * 3 + 1] = code >> 8;
    bytes[index * 3 + 2] = code;
  }
  const raw = { width: RASTER_TILE_SIZE_PX, height: RASTER_TILE_SIZE_PX, channels: 3 } as const;
  return sharp(bytes, { raw }).png({ adaptiveFiltering: true }).toBuffer();
}

/** Renders a Terrarium PNG, for display only: unknown elevations are extrapolated. */
export async function renderElevationTile(
  model: ElevationModel,
  address: TileAddress,
): Promise<Uint8Array | null> {
  const coveredBounds = expandBounds(model.bounds, EXTRAPOLATION_MARGIN_M);
  if (!intersectsBounds(coveredBounds, getTileBounds(address))) return null;

  const { values } = await readExtrapolatedGrid(
    model,
    getPixelWindow(address, RASTER_TILE_SIZE_PX),
  );
  const precisionM = Math.min(1, 2 ** (WHOLE_METER_ZOOM - address.z));
  return encodeTerrarium(values, precisionM);
}

export function renderSeaLevelTile(): Promise<Uint8Array> {
  return encodeTerrarium(new Float32Array(RASTER_TILE_SIZE_PX ** 2), 1);
}
