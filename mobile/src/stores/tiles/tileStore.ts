import type { TileAddress } from '@forcella/core/geometry/tiles';
import { type DataTile, type DataTileKind, getTileKey } from '@forcella/core/offline/dataTiles';
import type { HttpClient } from '../../api/httpClient';
import type { Observable, Unsubscribe } from '../../events/observable';
import type { Services } from '../../services/services';
import type { DocumentStorage } from '../../storage/documentStorage';
import { createTileIndex } from './tileIndex';
import { createTileLoader } from './tileLoader';
import { createTileRetention, type TileOwner } from './tileRetention';

/** The junction, height and place tiles on the device. A tile with no data has zero bytes. */
export interface TileStore {
  /**
   * Returns the stored tile, or else downloads and stores it. Resolves to `null` when it is neither
   * stored nor reachable. A stored tile is refreshed in the background once per launch.
   */
  getTile: (kind: DataTileKind, address: TileAddress) => Promise<Uint8Array | null>;
  /** Never uses the network. Resolves to `null` when the tile is not stored or cannot be read. */
  readStoredTile: (kind: DataTileKind, address: TileAddress) => Promise<Uint8Array | null>;
  /** Reports each tile that is stored for the first time or with other content. */
  watchTileChanges: (listener: (tile: DataTile) => void) => Unsubscribe;
  /** Downloads and stores a tile, and returns its size. Rejects when either step fails. */
  downloadTile: (key: string) => Promise<number>;

  /** Lists the files, which `hasTiles` and `needsDownload` depend on. Reading tiles does not. */
  loadIndex: () => Promise<void>;
  /** Stores the order of use and the progress of a refresh. Never rejects. */
  saveIndex: () => Promise<void>;
  /** Changes when a tile is stored or deleted. */
  index: Observable<unknown>;
  hasTiles: (keys: readonly string[]) => boolean;
  /** Whether the tile is missing, or has an earlier format and no request since the launch. */
  needsDownload: (key: string) => boolean;

  /** Protects the owner's tiles from eviction, in place of those that it retained before. */
  retainTiles: (owner: TileOwner) => void;
  releaseTiles: (owner: Pick<TileOwner, 'id'>) => void;
  /** Nothing is evicted while this is false, as it is at launch. True applies the size limit. */
  setAllOwnersKnown: (areKnown: boolean) => void;
  /** Deletes the tiles that no owner retains. */
  clearCache: () => Promise<void>;
  measureTiles: () => Promise<{ retainedBytes: number; cachedBytes: number }>;
}

export function createTileStore(
  services: Pick<Services, 'connectivity' | 'errorLog' | 'tileFiles' | 'visibility'>,
  storage: DocumentStorage,
  http: Pick<HttpClient, 'getBytes'>,
): TileStore {
  const index = createTileIndex(services, storage);
  const loader = createTileLoader(services, http, index);
  const { isCached, listCachedKeys, trimCache, ...retention } = createTileRetention(
    services,
    index,
  );
  const saveIndex = () =>
    services.errorLog.runBestEffort('tiles.saveIndex', () => index.saveIndex(listCachedKeys()));

  loader.watchTileChanges(({ kind, address }) => {
    if (isCached(getTileKey(kind, address))) void trimCache();
  });
  services.visibility.subscribe((isVisible) => {
    if (!isVisible) void saveIndex();
  });

  return {
    ...loader,
    ...retention,
    getTile: (kind, address) => loader.getTile(getTileKey(kind, address)),
    readStoredTile: (kind, address) => loader.readStoredTile(getTileKey(kind, address)),
    loadIndex: index.loadIndex,
    saveIndex,
    index,
    hasTiles: (keys) => keys.every((key) => index.getState().has(key)),
    needsDownload: index.needsDownload,
  };
}
