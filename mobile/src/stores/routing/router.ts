import { createTileGraph, type TileGraph } from '@forcella/core/routing/tileGraph';
import { runTileTask, type ReadTile, type TileTask } from '@forcella/core/routing/tileTask';
import { runInSlices } from '../../tasks/runInSlices';

interface SearchOptions {
  /** Waits for no download. A tile that is not stored counts as missing. */
  isStoredOnly?: boolean;
  /** After an abort no further tile is read, so the search ends soon. Drop its result. */
  signal?: AbortSignal;
}

/** Runs the searches of `core/routing` on the phone's tiles. */
export interface DeviceRouter {
  /** The searches within one task share its graph, which is released when the task ends. */
  runSearch: <Result>(
    createTask: (graph: TileGraph) => TileTask<Result>,
    options?: SearchOptions,
  ) => Promise<Result>;
}

export function createRouter(
  tileStore: Record<'getTile' | 'readStoredTile', ReadTile>,
): DeviceRouter {
  return {
    runSearch(createTask, { isStoredOnly, signal } = {}) {
      const readTile = isStoredOnly ? tileStore.readStoredTile : tileStore.getTile;
      return runTileTask(
        createTask(createTileGraph()),
        (kind, address) => (signal?.aborted ? Promise.resolve(null) : readTile(kind, address)),
        runInSlices,
      );
    },
  };
}
