import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Queryable } from '../../database/database';
import { projectBounds } from '../../database/webMercator';
import { openImportedElevation } from '../../elevation/importedElevation';
import { getErrorMessage } from '../../errors/getErrorMessage';
import type { ImportContext } from '../../import/importStep';
import { readHeaderBounds } from '../../import/regionBounds';
import { runOsmium, runTool } from '../../import/runTool';
import { removeUnconfirmedSea } from './removeUnconfirmedSea';

/**
 * A zone is one closed part of a country, without its enclaves. A boundary that closes beyond the
 * extract's bounds was completed by the cutting tool, and an open end in a zone is a cut enclave.
 */
const CREATE_ZONES = `
  CREATE TEMPORARY TABLE zones AS
  SELECT row_number() OVER () AS zone_id, coalesce(name, 'an unnamed country') AS name, zone.geom
  FROM map_countries country,
    ST_BuildArea(ST_UnaryUnion(country.geom)) territory,
    ST_Boundary(country.geom) open_ends,
    ST_Dump(territory) zone
  WHERE ST_Covers(ST_MakeEnvelope($1, $2, $3, $4, 3857), territory)
    AND NOT ST_Intersects(zone.geom, open_ends)
    AND EXISTS (SELECT FROM map_coastlines coastline WHERE coastline.geom && zone.geom)`;

/** osm2pgsql joins the remaining nodes of such a way, and that line can cross land. */
async function hasMissingNodes({ osmPath, directory }: ImportContext): Promise<boolean> {
  const linePath = join(directory, 'coastlines.osm.pbf');
  const filters = ['w/natural=coastline', 'r/admin_level=2'];
  await runOsmium(['tags-filter', '--overwrite', osmPath, ...filters], linePath);
  try {
    await runTool('osmium', ['check-refs', linePath]);
    return false;
  } catch (error) {
    if (getErrorMessage(error).includes('Nodes in ways missing')) return true;
    throw error;
  } finally {
    await rm(linePath);
  }
}

/**
 * Fills the table `sea` inside the national boundaries that the extract holds whole. They include
 * the territorial waters. Resolves to a description of what is left out.
 */
export async function deriveSea(transaction: Queryable, context: ImportContext): Promise<string> {
  const bounds = await readHeaderBounds(context.osmPath);
  if (!bounds) return "no sea is drawn, because the extract's header has no bounding box";
  const { rowCount } = await transaction.query(CREATE_ZONES, projectBounds(bounds));
  if (!rowCount) return 'no sea is drawn, because no coast lies in a complete national boundary';
  if (await hasMissingNodes(context))
    return 'no sea is drawn, because coastlines or boundaries lack nodes';

  await transaction.query(await readFile(new URL('splitZones.sql', import.meta.url), 'utf8'));
  const { rows } = await transaction.query<{ names: string | null }>(
    `SELECT string_agg(DISTINCT name, ', ') AS names FROM zones JOIN rejected_zones USING (zone_id)`,
  );
  const model = await openImportedElevation(context.directory);
  const gap = await removeUnconfirmedSea(transaction, model);
  return [
    'sea is drawn only inside complete national boundaries',
    rows[0].names &&
      `is missing in ${rows[0].names}, where a coastline is broken or reversed, or no path confirms its land side`,
    gap &&
      `is missing where the elevation is unknown or not 0 m, such as at ${gap.lat.toFixed(3)}, ${gap.lon.toFixed(3)}`,
  ]
    .filter(Boolean)
    .join(', and ');
}
