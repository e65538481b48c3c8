import { TILE_SETS } from '@forcella/core/api/tileSets';
import { getTileRange, listTiles } from '@forcella/core/geometry/tiles';
import type { Bounds } from '@forcella/core/model/bounds';
import {
  localizePlace,
  type PlaceRecord,
  placeRecordSchema,
} from '@forcella/core/places/placeRecord';
import { searchPlaces } from '@forcella/core/places/rankPlaces';
import { runToCompletion } from '@forcella/core/tasks/slicedTask';
import type { PlaceRepository } from '@forcella/server/places/placeRepository';
import type { TileSource } from '@forcella/server/tiles/tileSource';

export async function readPlaceRecords(source: TileSource, bounds: Bounds): Promise<PlaceRecord[]> {
  const addresses = listTiles(getTileRange(bounds, TILE_SETS.places.maxZoom));
  const tiles = await Promise.all(addresses.map((address) => source.getTile(address)));
  return tiles
    .filter((tile) => tile !== null)
    .flatMap((tile) => placeRecordSchema.array().parse(JSON.parse(Buffer.from(tile).toString())));
}

export function createMemoryPlaceRepository(records: readonly PlaceRecord[]): PlaceRepository {
  return {
    searchPlaces: ({ text, near, language }) =>
      Promise.resolve(
        runToCompletion(searchPlaces(records, text, near)).map((record) =>
          localizePlace(record, language),
        ),
      ),
  };
}
