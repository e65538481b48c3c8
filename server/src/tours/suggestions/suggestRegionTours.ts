import { expandBounds } from '@forcella/core/geometry/bounds';
import { getTileBounds, getTileRange, listTiles } from '@forcella/core/geometry/tiles';
import { sumValues } from '@forcella/core/math/sumValues';
import type { Bounds } from '@forcella/core/model/bounds';
import type { TourRecord } from '@forcella/core/tours/tourRecord';
import type { Database } from '../../database/database';
import { createMemoryLimit } from '../../import/createMemoryLimit';
import type { ImportContext } from '../../import/importStep';
import { readRegionBounds } from '../../import/regionBounds';
import { getConnectionConfig } from '../../import/workerConnection';
import {
  createWorkerCaller,
  mapConcurrently,
  MAX_HEAP_MB,
  THREAD_COUNT,
} from '../../import/workers';
import { HIGHLIGHT_KINDS } from '../osm/landmarks';
import { ACTIVITY_RULES, type ActivityRules } from './activityRules';
import type * as cellTasks from './cellTasks';
import { CELL_MARGIN_M } from './suggestTours';

/** A cell is a map tile of this zoom: 27 km wide in the Alps. */
const CELL_ZOOM = 10;
/** An upper bound of the live heap of `listCellCandidates`, per way and per node of its input. */
const HEAP_BYTES_PER_WAY = 3500;
const HEAP_BYTES_PER_NODE = 200;

/** For a metropolitan cell that exceeds `MAX_HEAP_MB`. It runs alone. */
const LARGE_HEAP_MB = 5000;

const TASK_MODULE = new URL('cellTasks.ts', import.meta.url);
const runTask = createWorkerCaller<typeof cellTasks>(TASK_MODULE);
const runLargeTask = createWorkerCaller<typeof cellTasks>(TASK_MODULE, LARGE_HEAP_MB);

/** Resolves to the cells that hold a highlight. */
async function listCells(context: ImportContext) {
  const cells: { bounds: Bounds; highlightCount: number; heapMb: number }[] = [];
  for (const tile of listTiles(getTileRange(await readRegionBounds(context), CELL_ZOOM))) {
    const bounds = getTileBounds(tile);
    const { rowCount } = await context.database.query(
      'SELECT FROM tour_landmarks WHERE geom && ST_MakeEnvelope($1, $2, $3, $4, 4326) AND kind = ANY($5)',
      [...bounds, HIGHLIGHT_KINDS],
    );
    if (rowCount)
      cells.push({
        bounds,
        highlightCount: rowCount,
        heapMb: await estimateHeapMb(context.database, bounds),
      });
  }
  return cells;
}

async function estimateHeapMb(database: Database, bounds: Bounds): Promise<number> {
  const { rows } = await database.query<{ sizeMb: number }>(
    `SELECT coalesce(sum($5 + $6 * cardinality(node_ids)) / 1e6, 0)::int AS "sizeMb"
     FROM ways WHERE geometry && ST_MakeEnvelope($1, $2, $3, $4, 4326)`,
    [...expandBounds(bounds, CELL_MARGIN_M), HEAP_BYTES_PER_WAY, HEAP_BYTES_PER_NODE],
  );
  return rows[0].sizeMb;
}

/**
 * Divides the activities among the threads that a cell with `workFraction` of the region's work
 * gets. Each group reads the cell again, so a cell of a large region has one group.
 */
function groupActivities(workFraction: number): ActivityRules[][] {
  const groupSize = Math.ceil(ACTIVITY_RULES.length / Math.ceil(THREAD_COUNT * workFraction));
  return Array.from({ length: Math.ceil(ACTIVITY_RULES.length / groupSize) }, (_, index) =>
    ACTIVITY_RULES.slice(index * groupSize, (index + 1) * groupSize),
  );
}

/** Yields the suggestions of a region. The cells in progress share one memory budget. */
export async function* suggestRegionTours(context: ImportContext): AsyncGenerator<TourRecord> {
  const { database, directory } = context;
  const cells = await listCells(context);
  const totalHighlightCount = sumValues(cells.map(({ highlightCount }) => highlightCount));
  const runLimited = createMemoryLimit(MAX_HEAP_MB);
  const results = mapConcurrently(cells, async ({ bounds, highlightCount, heapMb }) => {
    const source = { config: getConnectionConfig(database), importDirectory: directory, bounds };
    const runCellTask = heapMb > MAX_HEAP_MB ? runLargeTask : runTask;
    const candidateGroups = await Promise.all(
      groupActivities(highlightCount / totalHighlightCount).map((activities) =>
        runLimited(heapMb, () => runCellTask('listCellCandidates', source, activities)),
      ),
    );
    return runTask('selectCellTours', source, candidateGroups.flat());
  });
  for await (const records of results) yield* records;
}
