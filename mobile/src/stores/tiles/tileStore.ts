import { getTilePath, TILE_SETS } from '@forcella/core/api/tileSets';
import type { TileAddress } from '@forcella/core/geometry/tiles';
import { decodeJunctionTile } from '@forcella/core/junctions/tileCodec';
import { HEIGHT_TILE_BYTES } from '@forcella/core/terrain/heightTile';
import type { HttpClient } from '../../api/httpClient';
import type { Services } from '../../services/services';
import { createEmitter, type Unsubscribe } from '../observable';

const DATA_TILE_KINDS = ['junctions', 'heights'] as const;
export type DataTileKind = (typeof DATA_TILE_KINDS)[number];

export interface DataTile {
  kind: DataTileKind;
  address: TileAddress;
}

/** The junction and height tiles on the device. A tile with no data has zero bytes. */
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
  downloadTile: (kind: DataTileKind, address: TileAddress) => Promise<number>;
  deleteTile: (kind: DataTileKind, address: TileAddress) => Promise<void>;
  getSizeBytes: () => Promise<number>;
}

function getFilePath(kind: DataTileKind, { z, x, y }: TileAddress): string {
  return `${kind}/${z}-${x}-${y}`;
}

/** Throws unless `bytes` are a tile of `kind`, so that no invalid response replaces a stored tile. */
function validateTile(kind: DataTileKind, bytes: Uint8Array): void {
  if (bytes.length === 0) return;
  if (kind === 'junctions') decodeJunctionTile(bytes);
  else if (bytes.length !== HEIGHT_TILE_BYTES)
    throw new RangeError(`bytes.length must be ${HEIGHT_TILE_BYTES}, received ${bytes.length}`);
}

export function createTileStore(
  { tileFiles, connectivity }: Pick<Services, 'tileFiles' | 'connectivity'>,
  http: HttpClient,
): TileStore {
  const changes = createEmitter<DataTile>();
  const refreshedPaths = new Set<string>();
  const pendingDownloads = new Map<string, Promise<{ bytes: Uint8Array; isStored: boolean }>>();

  const readStoredTile: TileStore['readStoredTile'] = (kind, address) =>
    tileFiles.readFile(getFilePath(kind, address)).catch(() => null);

  async function fetchAndStoreTile(kind: DataTileKind, address: TileAddress) {
    const bytes = await http.getBytes(getTilePath(TILE_SETS[kind], address));
    validateTile(kind, bytes);
    const path = getFilePath(kind, address);
    const previousBytes = await readStoredTile(kind, address);
    const [write] = await Promise.allSettled([tileFiles.writeFile(path, bytes)]);
    refreshedPaths.add(path);
    const isEqual =
      previousBytes?.length === bytes.length &&
      previousBytes.every((byte, index) => byte === bytes[index]);
    if (write.status === 'fulfilled' && !isEqual) changes.emit({ kind, address });
    return { bytes, isStored: write.status === 'fulfilled' };
  }

  /** Concurrent calls for one tile share a request. */
  function refreshTile(kind: DataTileKind, address: TileAddress) {
    const path = getFilePath(kind, address);
    const download =
      pendingDownloads.get(path) ??
      fetchAndStoreTile(kind, address).finally(() => pendingDownloads.delete(path));
    pendingDownloads.set(path, download);
    return download;
  }

  return {
    readStoredTile,
    watchTileChanges: changes.subscribe,
    async getTile(kind, address) {
      const path = getFilePath(kind, address);
      const storedBytes = await readStoredTile(kind, address);
      if (!connectivity.getState() || (storedBytes && refreshedPaths.has(path))) return storedBytes;
      const freshBytes = refreshTile(kind, address).then(
        ({ bytes }) => bytes,
        () => null,
      );
      return storedBytes ?? freshBytes;
    },
    async downloadTile(kind, address) {
      const { bytes, isStored } = await refreshTile(kind, address);
      if (!isStored) throw new Error(`Writing the tile file ${getFilePath(kind, address)} failed`);
      return bytes.length;
    },
    deleteTile: (kind, address) => tileFiles.deleteFile(getFilePath(kind, address)),
    async getSizeBytes() {
      const files = await Promise.all(DATA_TILE_KINDS.map((kind) => tileFiles.listFiles(kind)));
      return files.flat().reduce((sum, file) => sum + file.sizeBytes, 0);
    },
  };
}
