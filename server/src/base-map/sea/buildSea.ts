import type { Bounds } from '@forcella/core/model/bounds';
import type { Queryable } from '../../database/database';
import type { ImportContext } from '../../import/importStep';
import { deriveSea } from './deriveSea';
import { loadSeaFile } from './loadSeaFile';

/** Adds the sea within `bounds` to the map's areas. An extract holds only coastlines. */
export async function buildSea(
  transaction: Queryable,
  context: ImportContext,
  bounds: Bounds,
): Promise<void> {
  await transaction.query('CREATE TEMPORARY TABLE sea (geom geometry)');
  if (context.seaPath) {
    await loadSeaFile(transaction, context.seaPath, bounds, context.directory);
  } else if ((await transaction.query('SELECT FROM map_coastlines LIMIT 1')).rowCount) {
    const limitation = await deriveSea(transaction, context);
    context.reportProgress(
      `Warning: ${limitation}. For the whole sea, pass OpenStreetMap's water polygons as --sea`,
    );
  }
  await transaction.query(`
    INSERT INTO map_areas (kind, min_zoom, geom)
    SELECT 'sea', 0, (ST_Dump(ST_CollectionExtract(geom, 3))).geom FROM sea;
    DROP TABLE map_coastlines, map_countries`);
}
