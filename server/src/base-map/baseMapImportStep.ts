import { readFile } from 'node:fs/promises';
import { readImportedElevation } from '../elevation/elevationImportStep';
import { createGeoTiffElevationModel } from '../elevation/geoTiffElevationModel';
import { runOnce } from '../import/checkpoints';
import type { ImportStep } from '../import/importStep';
import { prerenderTiles } from '../tiles/prerenderTiles';
import { createBaseTileSource } from './baseTileSource';
import { buildOverviews } from './buildOverviews';
import { buildSea } from './buildSea';
import { rankPoints } from './rankPoints';

const MAX_PRERENDERED_ZOOM = 9;
const SQL_FILE_NAMES = [
  'closeTruncatedAreas.sql',
  'prepareFeatures.sql',
  'prepareWinterFeatures.sql',
  'addWayHazards.sql',
];

export const baseMapImportStep: ImportStep = {
  title: 'Building the base map',
  luaModule: new URL('base_map.lua', import.meta.url),
  async runStep(context) {
    const { database, demPaths, directory } = context;
    const elevationModel =
      demPaths.length > 0
        ? createGeoTiffElevationModel(await readImportedElevation(directory))
        : undefined;
    await runOnce(database, 'sea', (transaction) => buildSea(transaction, context, elevationModel));
    for (const fileName of SQL_FILE_NAMES) {
      const statements = await readFile(new URL(fileName, import.meta.url), 'utf8');
      await runOnce(database, fileName, (transaction) => transaction.query(statements));
    }
    await rankPoints(database);
    await database.query(
      'VACUUM ANALYZE map_areas, map_buildings, map_lines, map_ways, map_points, map_winter_lines',
    );
    await buildOverviews(context);
    await prerenderTiles(context, 'base', createBaseTileSource(database), MAX_PRERENDERED_ZOOM);
  },
};
