import type { ImportStep } from '../import/importStep';
import { parsePermission } from '../ways/tags/permissions';
import type { Tags } from '../ways/tags/tags';

/** Junctions are found per tile when it is requested, so the import never groups a continent's nodes. */
export const junctionImportStep: ImportStep = {
  title: 'Indexing landmarks and sanctuaries',
  luaModule: new URL('junctions.lua', import.meta.url),
  async runStep({ database }) {
    const { rows } = await database.query<{ id: string; tags: Tags }>(
      'SELECT area_id AS id, tags FROM sanctuaries',
    );
    const seasons = rows.map(({ id, tags }) => ({ id, ...parsePermission(tags, 'foot', false) }));
    await database.query(
      `UPDATE sanctuaries SET closures = season.closures, geometry = ST_MakeValid(geometry)
       FROM json_to_recordset($1) AS season (id int8, closures jsonb) WHERE area_id = id`,
      [JSON.stringify(seasons)],
    );
    await database.query('VACUUM ANALYZE landmarks, sanctuaries');
  },
};
