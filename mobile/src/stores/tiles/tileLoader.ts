import { getTilePath, TILE_SETS } from '@forcella/core/api/tileSets';
import { decodeJunctionTileInSlices, hasEarlierFormat } from '@forcella/core/junctions/tileCodec';
import { type DataTile, type DataTileKind, parseTileKey } from '@forcella/core/offline/dataTiles';
import { HEIGHT_TILE_BYTES } from '@forcella/core/terrain/heightTile';
import pLimit from 'p-limit';
import { type HttpClient, MAX_CONCURRENT_REQUESTS } from '../../api/httpClient';
import { createEmitter } from '../../events/observable';
import type { Services } from '../../services/services';
import { runInSlices } from '../../tasks/runInSlices';
import { validatePlaceTile } from './placeTile';
import type { TileIndex } from './tileIndex';

/** Each throws unless the bytes are a tile, so that no invalid response replaces a stored one. */
const VALIDATORS: Record<DataTileKind, (bytes: Uint8Array) => unknown> = {
  junctions: (bytes) => runInSlices(decodeJunctionTileInSlices(bytes)),
  places: (bytes) => runInSlices(validatePlaceTile(bytes)),
  heights({ length }) {
    if (length !== HEIGHT_TILE_BYTES)
      throw new RangeError(`bytes.length must be ${HEIGHT_TILE_BYTES}, received ${length}`);
  },
};

interface Download {
  bytes: Uint8Array;
  isStored: boolean;
}

function areBytesEqual(first: Uint8Array, second: Uint8Array | null): boolean {
  if (first.length !== second?.length) return false;
  let index = first.length - 1;
  while (index >= 0 && first[index] === second[index]) index--;
  return index < 0;
}

/** Reads tiles from their files and from the server, and updates `index`. */
export function createTileLoader(
  { tileFiles, connectivity, errorLog }: Pick<Services, 'tileFiles' | 'connectivity' | 'errorLog'>,
  http: Pick<HttpClient, 'getBytes'>,
  index: TileIndex,
) {
  const { runBestEffort } = errorLog;
  const limitRequests = pLimit(MAX_CONCURRENT_REQUESTS);
  const changes = createEmitter<DataTile>();
  const pendingDownloads = new Map<string, Promise<Download>>();

  async function readStoredTile(key: string): Promise<Uint8Array | null> {
    const bytes = await runBestEffort('tiles.read', () => tileFiles.readFile(key));
    if (bytes !== undefined) index.updateEntry(key, bytes?.length);
    return bytes ?? null;
  }

  /** Resolves to whether the file now holds `bytes`. */
  async function storeTile(key: string, bytes: Uint8Array): Promise<boolean> {
    if (areBytesEqual(bytes, await readStoredTile(key))) return true;
    try {
      await tileFiles.writeFile(key, bytes);
    } catch (error) {
      errorLog.logError('tiles.write', error);
      // The write can fail after it has removed the previous file.
      await readStoredTile(key);
      return false;
    }
    index.updateEntry(key, bytes.length);
    changes.emit(parseTileKey(key));
    return true;
  }

  async function fetchAndStoreTile(key: string): Promise<Download> {
    const { kind, address } = parseTileKey(key);
    const bytes = await limitRequests(http.getBytes, getTilePath(TILE_SETS[kind], address));
    if (bytes.length > 0) await VALIDATORS[kind](bytes);
    const isStored = await storeTile(key, bytes);
    if (isStored) index.markDownloaded(key, kind === 'junctions' && hasEarlierFormat(bytes));
    return { bytes, isStored };
  }

  /** Concurrent calls for one tile share a request. */
  function refreshTile(key: string): Promise<Download> {
    const download =
      pendingDownloads.get(key) ??
      fetchAndStoreTile(key).finally(() => pendingDownloads.delete(key));
    pendingDownloads.set(key, download);
    return download;
  }

  async function getTile(key: string): Promise<Uint8Array | null> {
    const storedBytes = await readStoredTile(key);
    if (!connectivity.getState() || (storedBytes && index.isDownloadedSinceLaunch(key)))
      return storedBytes;
    const download = runBestEffort('tiles.download', () => refreshTile(key));
    return storedBytes ?? (await download)?.bytes ?? null;
  }

  async function downloadTile(key: string): Promise<number> {
    const { bytes, isStored } = await refreshTile(key);
    if (!isStored) throw new Error(`Writing the tile file ${key} failed`);
    return bytes.length;
  }

  return { readStoredTile, getTile, downloadTile, watchTileChanges: changes.subscribe };
}
