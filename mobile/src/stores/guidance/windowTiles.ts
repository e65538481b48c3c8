import { formatTileAddress, type TileAddress } from '@forcella/core/geometry/tiles';
import type { ErrorLog } from '../../services/error-log/errorLog';

const FIRST_BATCH_TILE_COUNT = 8;

/** Holds the decoded tiles of one kind for the current window of a route, and no others. */
export function createWindowTiles<Tile>(
  readTile: (address: TileAddress) => Promise<Uint8Array | null>,
  decodeTile: (bytes: Uint8Array, address: TileAddress) => Tile,
  errorLog: ErrorLog,
) {
  /** `tile` is `undefined` while it is missing, and `null` outside the server's data. */
  type Entry = { address: TileAddress; tile?: Tile | null };
  let entries = new Map<string, Entry>();
  const listMissingEntries = () => [...entries.values()].filter(({ tile }) => tile === undefined);

  async function loadEntry(entry: Entry): Promise<void> {
    const bytes = await readTile(entry.address);
    if (bytes) entry.tile = bytes.length > 0 ? decodeTile(bytes, entry.address) : null;
  }

  return {
    listTiles: () => [...entries.values()].flatMap(({ tile }) => (tile ? [tile] : [])),
    hasMissingTiles: () => listMissingEntries().length > 0,
    hasFullCoverage: () => [...entries.values()].every(({ tile }) => tile),
    /** Releases all other tiles, and ends a running load. */
    setAddresses(addresses: readonly TileAddress[]): void {
      entries = new Map(
        addresses.map((address) => {
          const key = formatTileAddress(address);
          return [key, entries.get(key) ?? { address }];
        }),
      );
    },
    /** Each batch doubles the number of tiles, so `onTilesAdded` is awaited only a few times. */
    async loadMissingTiles(onTilesAdded: () => Promise<void>): Promise<void> {
      const initialEntries = entries;
      const missingEntries = listMissingEntries();
      while (missingEntries.length > 0 && entries === initialEntries) {
        const loadedCount = entries.size - listMissingEntries().length;
        const batch = missingEntries.splice(0, Math.max(FIRST_BATCH_TILE_COUNT, loadedCount));
        // A tile that is unreachable or corrupt stays missing.
        await Promise.all(
          batch.map((entry) => errorLog.runBestEffort('guidance.addTile', () => loadEntry(entry))),
        );
        if (batch.some(({ tile }) => tile)) await onTilesAdded();
      }
    },
  };
}
