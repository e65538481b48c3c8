import type { ImportStep } from '../import/importStep';

/**
 * Stores each way with its node ids. Shared nodes are found per tile when it is requested, so the
 * import never has to group all nodes of a continent.
 */
export const junctionImportStep: ImportStep = {
  title: 'Indexing junctions',
  luaModule: new URL('junctions.lua', import.meta.url),
  async run({ database }) {
    await database.query(
      'CREATE INDEX ON junction_route_members (way_id, activity, rank, route_number)',
    );
    await database.query(
      'VACUUM ANALYZE junction_ways, junction_route_members, junction_landmarks',
    );
  },
};
