import { TILE_SETS } from '@forcella/core/api/tileSets';
import type { PlaceQuery } from '@forcella/core/api/places';
import {
  formatTileAddress,
  getTileRange,
  listTiles,
  type TileAddress,
} from '@forcella/core/geometry/tiles';
import type { Bounds } from '@forcella/core/model/bounds';
import { localizePlace, type PlaceRecord } from '@forcella/core/places/placeRecord';
import { searchPlaces } from '@forcella/core/places/rankPlaces';
import type { ErrorLog } from '../../services/error-log/errorLog';
import { runInSlices } from '../../tasks/runInSlices';
import { decodePlaceTile } from '../tiles/placeTile';
import type { TileStore } from '../tiles/tileStore';

/** Searches the place tiles on the phone. Decoded tiles stay in memory until `releaseTiles`. */
export function createStoredPlaces(
  tileStore: Pick<TileStore, 'readStoredTile'>,
  errorLog: ErrorLog,
) {
  const recordsByAddress = new Map<string, Promise<PlaceRecord[] | undefined>>();

  function readRecords(address: TileAddress) {
    const key = formatTileAddress(address);
    const records =
      recordsByAddress.get(key) ??
      errorLog.runBestEffort('places.readTile', async () =>
        decodePlaceTile(await tileStore.readStoredTile('places', address)),
      );
    recordsByAddress.set(key, records);
    return records;
  }

  return {
    async searchRegions(
      regions: readonly { bounds: Bounds }[],
      { text, near, language }: PlaceQuery,
    ) {
      // Overlapping regions share tiles.
      const tiles = new Set<PlaceRecord[]>();
      for (const { bounds } of regions) {
        for (const address of listTiles(getTileRange(bounds, TILE_SETS.places.maxZoom)))
          tiles.add((await readRecords(address)) ?? []);
      }
      const records = await runInSlices(searchPlaces([...tiles].flat(), text, near));
      return records.map((record) => localizePlace(record, language));
    },
    releaseTiles: () => recordsByAddress.clear(),
  };
}
