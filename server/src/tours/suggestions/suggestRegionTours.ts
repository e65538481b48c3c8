import { availableParallelism } from 'node:os';
import { Readable } from 'node:stream';
import type { Bounds } from '@forcella/core/geometry/bounds';
import {
  getTileBounds,
  getTileRange,
  listTiles,
  type TileAddress,
} from '@forcella/core/geometry/tiles';
import type { TourRecord } from '@forcella/core/tours/tourRecord';
import { Piscina } from 'piscina';
import type { Database } from '../../database/database';
import type { ElevationIndex } from '../../elevation/elevationIndex';
import { HIGHLIGHT_KINDS } from '../osm/landmarks';

/** A cell is a map tile of this zoom: 27 km wide in the Alps. */
const CELL_ZOOM = 10;
/** Results are yielded in order, so the threads work ahead of a slow cell. */
const PENDING_CELLS_PER_THREAD = 4;

async function hasHighlight(database: Database, cell: TileAddress): Promise<boolean> {
  const { rowCount } = await database.query(
    `SELECT FROM tour_landmarks
     WHERE geom && ST_MakeEnvelope($1, $2, $3, $4, 4326) AND kind = ANY($5) LIMIT 1`,
    [...getTileBounds(cell), HIGHLIGHT_KINDS],
  );
  return rowCount === 1;
}

/** Yields the suggestions of a region. Each core works on one cell at a time, which bounds memory. */
export async function* suggestRegionTours(
  database: Database,
  elevationIndex: ElevationIndex,
  bounds: Bounds,
): AsyncGenerator<TourRecord> {
  const { connectionString, options } = database.options;
  const pool = new Piscina<TileAddress, TourRecord[]>({
    filename: new URL('suggestionWorker.js', import.meta.url).href,
    workerData: { connectionConfig: { connectionString, options }, elevationIndex },
    execArgv: [],
    minThreads: 0,
    maxThreads: availableParallelism(),
    idleTimeout: Infinity,
  });
  const results: AsyncIterable<TourRecord[]> = Readable.from(
    listTiles(getTileRange(bounds, CELL_ZOOM)),
  ).map(async (cell: TileAddress) => ((await hasHighlight(database, cell)) ? pool.run(cell) : []), {
    concurrency: pool.maxThreads * PENDING_CELLS_PER_THREAD,
  });
  try {
    for await (const records of results) yield* records;
  } finally {
    await pool.destroy();
  }
}
