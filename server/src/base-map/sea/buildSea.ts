import type { Bounds } from '@forcella/core/model/bounds';
import type { Queryable } from '../../database/database';
import { openImportedElevation } from '../../elevation/importedElevation';
import type { ImportContext } from '../../import/importStep';
import { deriveSea } from './deriveSea';
import { loadSeaFile } from './loadSeaFile';

/** Adds the sea within `bounds` to the map's areas. An extract holds only coastlines. */
export async function buildSea(
  transaction: Queryable,
  { seaPath, directory, reportProgress }: ImportContext,
  bounds: Bounds,
): Promise<void> {
  await transaction.query('CREATE TEMPORARY TABLE sea (geom geometry)');
  if (seaPath) {
    await loadSeaFile(transaction, seaPath, bounds, directory);
  } else if ((await transaction.query('SELECT FROM map_coastlines LIMIT 1')).rowCount) {
    reportProgress(
      "Warning: sea is drawn only where the elevation is 0 m. For all of it, pass OpenStreetMap's water polygons as --sea",
    );
    await deriveSea(transaction, await openImportedElevation(directory), bounds);
  }
  await transaction.query(`
    INSERT INTO map_areas (kind, min_zoom, geom)
    SELECT 'sea', 0, (ST_Dump(ST_CollectionExtract(geom, 3))).geom FROM sea;
    DROP TABLE map_coastlines`);
}
