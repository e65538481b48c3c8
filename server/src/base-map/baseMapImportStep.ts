import { readFile } from 'node:fs/promises';
import type { Bounds } from '@forcella/core/model/bounds';
import pLimit from 'p-limit';
import type { Database } from '../database/database';
import { runOnce } from '../import/checkpoints';
import type { ImportStep } from '../import/importStep';
import { readRegionBounds } from '../import/regionBounds';
import { sortTable } from '../import/sortTable';
import { THREAD_COUNT } from '../import/workers';
import { prerenderTiles } from '../tiles/prerenderTiles';
import { createBaseTileSource } from './baseTileSource';
import { buildOverviews } from './buildOverviews';
import { rankPoints } from './rankPoints';
import { buildSea } from './sea/buildSea';
import { checkSeaFile } from './sea/loadSeaFile';

const MAX_PRERENDERED_ZOOM = 9;
/** By default, the number of workers follows a table's size, whatever each row costs. */
const PARALLEL_SETTINGS = `
  SET LOCAL min_parallel_table_scan_size = 0;
  SET LOCAL parallel_tuple_cost = 0;
  SET LOCAL max_parallel_workers_per_gather = ${THREAD_COUNT - 1};`;

async function runSqlFile(database: Database, fileName: string): Promise<void> {
  const statements = await readFile(new URL(fileName, import.meta.url), 'utf8');
  await runOnce(database, fileName, (transaction) =>
    transaction.query(PARALLEL_SETTINGS + statements),
  );
}

async function prepareAreas(database: Database): Promise<void> {
  await runSqlFile(database, 'closeTruncatedAreas.sql');
  await runSqlFile(database, 'prepareFeatures.sql');
}

async function preparePoints(database: Database): Promise<void> {
  await runSqlFile(database, 'prepareWinterFeatures.sql');
  await rankPoints(database);
}

function sortBuildings(database: Database): Promise<void> {
  return runOnce(database, 'buildings', (transaction) =>
    sortTable(transaction, 'map_buildings', 'geom'),
  );
}

/** Starts the overviews of each layer as soon as its table is complete. */
async function buildTables(database: Database, bounds: Bounds): Promise<void> {
  const limit = pLimit(THREAD_COUNT);
  const buildLayer = buildOverviews.bind(null, database, limit, bounds);
  const areas = limit(prepareAreas, database);
  const points = limit(preparePoints, database);
  const hazards = limit(runSqlFile, database, 'addWayHazards.sql');
  await Promise.all([
    limit(sortBuildings, database),
    buildLayer('ways'),
    areas.then(() => buildLayer('areas')),
    Promise.all([areas, hazards]).then(() => buildLayer('lines')),
    Promise.all([points, hazards]).then(() => buildLayer('points')),
  ]).finally(() => limit.clearQueue());
}

export const baseMapImportStep: ImportStep = {
  title: 'Building the base map',
  luaModule: new URL('base_map.lua', import.meta.url),
  async checkInput({ seaPath }) {
    if (seaPath) await checkSeaFile(seaPath);
  },
  async runStep(context) {
    const { database, reportProgress } = context;
    const bounds = await readRegionBounds(context);
    await runOnce(database, 'sea', (transaction) => buildSea(transaction, context, bounds));
    reportProgress('Generalizing the map');
    await buildTables(database, bounds);
    await database.query('VACUUM map_areas, map_lines, map_points');
    await prerenderTiles(
      context,
      bounds,
      'base',
      createBaseTileSource(database),
      MAX_PRERENDERED_ZOOM,
    );
  },
};
