import { readFile } from 'node:fs/promises';
import { formatTileAddress } from '@forcella/core/geometry/tiles';
import { VECTOR_TILE_CONTENT_TYPE, type TileSource } from '@forcella/server/tiles/tileSource';
import { unzipSync } from 'fflate';
import { SAMPLE_FILES, type SampleTileSources } from '../sample-region/sampleFiles';

export async function readSampleTiles(): Promise<SampleTileSources> {
  const entries = unzipSync(await readFile(SAMPLE_FILES.tiles));
  const createSource = (name: keyof SampleTileSources, contentType: string): TileSource => ({
    contentType,
    getTile: (address) => Promise.resolve(entries[`${name}/${formatTileAddress(address)}`] ?? null),
  });
  return {
    base: createSource('base', VECTOR_TILE_CONTENT_TYPE),
    junctions: createSource('junctions', 'application/octet-stream'),
    places: createSource('places', 'application/json'),
    premium: createSource('premium', 'image/webp'),
  };
}
