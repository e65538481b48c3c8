import { execFileSync } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { RASTER_TILE_SIZE_PX } from '@forcella/core/api/tileSets';
import { RADIANS_PER_DEGREE } from '@forcella/core/geometry/angles';
import { expandBounds, getBoundsCenter } from '@forcella/core/geometry/bounds';
import { getTileBounds, type TileAddress } from '@forcella/core/geometry/tiles';
import { CELLS_PER_TILE } from '@forcella/core/terrain/grid';

/** In units of EPSG:3857. */
const WORLD_WIDTH = 2 * Math.PI * 6_378_137;
const UTM_NORTH_EPSG_BASE = 32_600;
const UTM_ZONE_WIDTH_DEG = 6;
const MARGIN_M = 600;

type GdalOptions = (string | number)[];

/** The grid on which `gdaldem slope` takes the gradient. */
interface SlopeGrid {
  warpOptions: GdalOptions;
  metersPerUnit: number;
}

/** Returns the Web Mercator cells that the server uses for `address`. */
export function getTileGrid(address: TileAddress): SlopeGrid {
  const cellWidth = WORLD_WIDTH / 2 ** address.z / CELLS_PER_TILE;
  return {
    warpOptions: ['-t_srs', 'EPSG:3857', '-tr', cellWidth, cellWidth, '-tap'],
    metersPerUnit: Math.cos(getBoundsCenter(getTileBounds(address)).lat * RADIANS_PER_DEGREE),
  };
}

/** Returns cells in the UTM zone of `address` plus `zoneOffset`. GDAL chooses their size. */
export function getUtmGrid(address: TileAddress, zoneOffset = 0): SlopeGrid {
  const { lon } = getBoundsCenter(getTileBounds(address));
  const zone = Math.ceil((lon + 180) / UTM_ZONE_WIDTH_DEG) + zoneOffset;
  return { warpOptions: ['-t_srs', `EPSG:${UTM_NORTH_EPSG_BASE + zone}`], metersPerUnit: 1 };
}

/** Returns the slope in degrees at each pixel of a tile, computed by GDAL alone. */
export async function computeGdalSlopes(
  demPath: string,
  address: TileAddress,
  { warpOptions, metersPerUnit }: SlopeGrid,
): Promise<Float32Array> {
  const bounds = getTileBounds(address);
  const directory = await mkdtemp(join(tmpdir(), 'forcella-slope-'));
  const runGdal = (command: string, ...options: GdalOptions[]) =>
    execFileSync(command, [...options.flat().map(String), '-q'], { cwd: directory });
  try {
    runGdal(
      'gdalwarp',
      [...warpOptions, '-r', 'cubic', '-ot', 'Float32', '-et', 0],
      ['-te_srs', 'EPSG:4326', '-te', ...expandBounds(bounds, MARGIN_M)],
      [resolve(demPath), 'grid.tif'],
    );
    runGdal('gdaldem', ['slope', 'grid.tif', 'slope.tif', '-s', metersPerUnit]);
    runGdal(
      'gdalwarp',
      ['-t_srs', 'EPSG:3857', '-r', 'bilinear', '-of', 'ENVI', '-et', 0],
      ['-te_srs', 'EPSG:4326', '-te', ...bounds, '-ts', RASTER_TILE_SIZE_PX, RASTER_TILE_SIZE_PX],
      ['slope.tif', 'pixels.raw'],
    );
    return new Float32Array(new Uint8Array(await readFile(join(directory, 'pixels.raw'))).buffer);
  } finally {
    await rm(directory, { recursive: true });
  }
}
