import { availableParallelism } from 'node:os';
import { Readable } from 'node:stream';
import {
  getTileBounds,
  getTileRange,
  listTiles,
  type TileAddress,
} from '@forcella/core/geometry/tiles';
import type { TourRecord } from '@forcella/core/tours/tourRecord';
import type { Database } from '../../database/database';
import { createWorkerCaller } from '../../import/createWorkerCaller';
import type { ImportContext } from '../../import/importStep';
import { HIGHLIGHT_KINDS } from '../osm/landmarks';
import type * as cellTasks from './suggestCellTours';

/** A cell is a map tile of this zoom: 27 km wide in the Alps. */
const CELL_ZOOM = 10;
/** Results are yielded in order, so the threads work ahead of a slow cell. */
const PENDING_CELLS_PER_CORE = 4;

const runTask = createWorkerCaller<typeof cellTasks>(
  new URL('suggestCellTours.ts', import.meta.url),
);

async function hasHighlight(database: Database, cell: TileAddress): Promise<boolean> {
  const { rowCount } = await database.query(
    `SELECT FROM tour_landmarks
     WHERE geom && ST_MakeEnvelope($1, $2, $3, $4, 4326) AND kind = ANY($5) LIMIT 1`,
    [...getTileBounds(cell), HIGHLIGHT_KINDS],
  );
  return rowCount === 1;
}

/** Yields the suggestions of a region. A thread works on one cell at a time, which bounds memory. */
export async function* suggestRegionTours({
  database,
  directory,
  bounds,
}: ImportContext): AsyncGenerator<TourRecord> {
  const { connectionString, options } = database.options;
  const cells = listTiles(getTileRange(bounds, CELL_ZOOM));
  const results: AsyncIterable<TourRecord[]> = Readable.from(cells).map(
    async (cell: TileAddress) =>
      (await hasHighlight(database, cell))
        ? runTask('suggestCellTours', { connectionString, options }, directory, cell)
        : [],
    { concurrency: availableParallelism() * PENDING_CELLS_PER_CORE },
  );
  for await (const records of results) yield* records;
}
