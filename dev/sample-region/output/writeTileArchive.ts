import { writeFile } from 'node:fs/promises';
import { getPremiumTileSet } from '@forcella/core/api/serverInfo';
import { TILE_SETS, type TileSet } from '@forcella/core/api/tileSets';
import { formatTileAddress, getTileRange, listTiles } from '@forcella/core/geometry/tiles';
import type { Bounds } from '@forcella/core/model/bounds';
import { zipSync } from 'fflate';
import { getSquareBounds, TERRAIN_RADIUS_M } from '../plane';
import { SAMPLE_FILES, SAMPLE_PREMIUM_MAP, type SampleTileSources } from '../sampleFiles';

/** A fixed date keeps the archive's bytes equal while its tiles are. */
const ENTRY_DATE = '2026-01-01T12:00:00';

export async function writeTileArchive(sources: SampleTileSources): Promise<void> {
  const entries: Record<string, Uint8Array> = {};

  async function addTiles(
    name: keyof SampleTileSources,
    { minZoom, maxZoom }: TileSet,
    bounds: Bounds,
  ) {
    for (let zoom = minZoom; zoom <= maxZoom; zoom++) {
      for (const address of listTiles(getTileRange(bounds, zoom))) {
        const tile = await sources[name].getTile(address);
        if (tile) entries[`${name}/${formatTileAddress(address)}`] = tile;
      }
    }
  }

  const terrainBounds = getSquareBounds(TERRAIN_RADIUS_M);
  await addTiles('base', TILE_SETS.base, terrainBounds);
  await addTiles('junctions', TILE_SETS.junctions, terrainBounds);
  await addTiles('places', TILE_SETS.places, terrainBounds);
  await addTiles('premium', getPremiumTileSet(SAMPLE_PREMIUM_MAP), SAMPLE_PREMIUM_MAP.bounds);
  await writeFile(SAMPLE_FILES.tiles, zipSync(entries, { level: 9, mtime: ENTRY_DATE }));
}
