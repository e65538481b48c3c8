import { execFileSync } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { RASTER_TILE_SIZE_PX } from '@forcella/core/api/tileSets';
import { RADIANS_PER_DEGREE } from '@forcella/core/geometry/angles';
import { getBoundsCenter } from '@forcella/core/geometry/bounds';
import { getTileBounds, type TileAddress } from '@forcella/core/geometry/tiles';
import { CELLS_PER_TILE } from '@forcella/core/terrain/grid';

/** In units of EPSG:3857. */
const WORLD_WIDTH = 2 * Math.PI * 6_378_137;
const MARGIN_CELL_COUNT = 4;

/** Returns the slope in degrees at each pixel of a tile, computed by GDAL alone. */
export async function computeGdalSlopes(
  demPath: string,
  address: TileAddress,
): Promise<Float32Array> {
  const tileWidth = WORLD_WIDTH / 2 ** address.z;
  const cellWidth = tileWidth / CELLS_PER_TILE;
  const west = address.x * tileWidth - WORLD_WIDTH / 2;
  const north = WORLD_WIDTH / 2 - address.y * tileWidth;
  const getExtent = (margin: number) => [
    '-te',
    west - margin,
    north - tileWidth - margin,
    west + tileWidth + margin,
    north + margin,
  ];
  const metersPerUnit = Math.cos(getBoundsCenter(getTileBounds(address)).lat * RADIANS_PER_DEGREE);

  const directory = await mkdtemp(join(tmpdir(), 'forcella-slope-'));
  const runGdal = (command: string, ...options: (string | number)[][]) =>
    execFileSync(command, [...options.flat().map(String), '-q'], { cwd: directory });
  try {
    runGdal(
      'gdalwarp',
      ['-t_srs', 'EPSG:3857', '-r', 'cubic', '-ot', 'Float32', '-tr', cellWidth, cellWidth],
      getExtent(MARGIN_CELL_COUNT * cellWidth),
      [resolve(demPath), 'grid.tif'],
    );
    runGdal('gdaldem', ['slope', 'grid.tif', 'slope.tif', '-s', metersPerUnit]);
    runGdal(
      'gdalwarp',
      ['-r', 'bilinear', '-of', 'ENVI', '-ts', RASTER_TILE_SIZE_PX, RASTER_TILE_SIZE_PX],
      getExtent(0),
      ['slope.tif', 'pixels.raw'],
    );
    return new Float32Array(new Uint8Array(await readFile(join(directory, 'pixels.raw'))).buffer);
  } finally {
    await rm(directory, { recursive: true });
  }
}
