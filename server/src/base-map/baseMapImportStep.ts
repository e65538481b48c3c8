import { readFile } from 'node:fs/promises';
import type { Database } from '../database/database';
import { runOnce } from '../import/checkpoints';
import type { ImportStep } from '../import/importStep';
import { readRegionBounds } from '../import/regionBounds';
import { prerenderTiles } from '../tiles/prerenderTiles';
import { createBaseTileSource } from './baseTileSource';
import { buildOverviews } from './buildOverviews';
import { rankPoints } from './rankPoints';
import { buildSea } from './sea/buildSea';
import { checkSeaFile } from './sea/loadSeaFile';

const MAX_PRERENDERED_ZOOM = 9;

async function runSqlFile(database: Database, fileName: string): Promise<void> {
  const statements = await readFile(new URL(fileName, import.meta.url), 'utf8');
  await runOnce(database, fileName, (transaction) => transaction.query(statements));
}

async function prepareAreas(database: Database): Promise<void> {
  await runSqlFile(database, 'closeTruncatedAreas.sql');
  await runSqlFile(database, 'prepareFeatures.sql');
}

async function preparePoints(database: Database): Promise<void> {
  await runSqlFile(database, 'prepareWinterFeatures.sql');
  await rankPoints(database);
}

export const baseMapImportStep: ImportStep = {
  title: 'Building the base map',
  luaModule: new URL('base_map.lua', import.meta.url),
  async checkInput({ seaPath }) {
    if (seaPath) await checkSeaFile(seaPath);
  },
  async runStep(context) {
    const { database } = context;
    const bounds = await readRegionBounds(context);
    await runOnce(database, 'sea', (transaction) => buildSea(transaction, context, bounds));
    await Promise.all([
      prepareAreas(database),
      preparePoints(database),
      runSqlFile(database, 'addWayHazards.sql'),
    ]);
    await database.query('VACUUM map_areas, map_lines, map_points');
    await buildOverviews(context, bounds);
    await prerenderTiles(
      context,
      bounds,
      'base',
      createBaseTileSource(database),
      MAX_PRERENDERED_ZOOM,
    );
  },
};
