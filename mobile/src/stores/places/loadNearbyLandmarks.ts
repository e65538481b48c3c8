import { TILE_SETS } from '@forcella/core/api/tileSets';
import { expandBounds, getBounds } from '@forcella/core/geometry/bounds';
import { getTileRange, listTiles } from '@forcella/core/geometry/tiles';
import { decodeJunctionTileInSlices } from '@forcella/core/junctions/tileCodec';
import type { Coordinate } from '@forcella/core/model/track';
import type { NamedLandmark } from '@forcella/core/places/nearestLandmark';
import type { ErrorLog } from '../../services/error-log/errorLog';
import { runInSlices } from '../../tasks/runInSlices';
import type { TileStore } from '../tiles/tileStore';

/** Stored tiles come first, because a weak connection holds a download up for 10 s. */
const ATTEMPTS = [
  { reader: 'readStoredTile', radiusM: 1500 },
  { reader: 'getTile', radiusM: 1500 },
  { reader: 'getTile', radiusM: 4000 },
] as const;

/** Resolves to the named landmarks of the path tiles around `center`. Never rejects. */
export async function loadNearbyLandmarks(
  tileStore: Pick<TileStore, 'getTile' | 'readStoredTile'>,
  errorLog: ErrorLog,
  center: Coordinate,
): Promise<NamedLandmark[]> {
  const landmarks: NamedLandmark[] = [];
  for (const { reader, radiusM } of ATTEMPTS) {
    const bounds = expandBounds(getBounds([center]), radiusM);
    const addresses = listTiles(getTileRange(bounds, TILE_SETS.junctions.maxZoom));
    const tiles = await Promise.all(
      addresses.map((address) => tileStore[reader]('junctions', address)),
    );
    for (const bytes of tiles) {
      if (!bytes?.length) continue;
      const tile = await errorLog.runBestEffort('position.decodeTile', () =>
        runInSlices(decodeJunctionTileInSlices(bytes)),
      );
      for (const { name, ...landmark } of tile?.landmarks ?? []) {
        if (name !== null) landmarks.push({ ...landmark, name });
      }
    }
    if (landmarks.length > 0) break;
  }
  return landmarks;
}
