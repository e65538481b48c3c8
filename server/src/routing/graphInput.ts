import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { constants, createGzip } from 'node:zlib';
import Cursor from 'pg-cursor';
import { withConnection, type Queryable } from '../database/database';
import type { ImportContext } from '../import/importStep';
import { runTool } from '../import/runTool';
import { getGraphTags } from './graphTags';
import type { WayAttributes } from './wayRules';

const BATCH_SIZE = 5000;

/** Valhalla needs ways in the order of their ids. */
export const ROUTING_WAYS_QUERY =
  'SELECT way_id AS id, node_ids AS "nodeIds", attributes FROM routing_ways ORDER BY way_id';

export interface RoutingWayRow {
  id: string;
  /** Separated by commas. */
  nodeIds: string;
  attributes: WayAttributes;
}

/** Formats a way in OPL, osmium's format with one object per line. */
function formatWay({ id, nodeIds, attributes }: RoutingWayRow): string {
  const tags = getGraphTags(attributes);
  if (!tags) return '';
  const escapeValue = (value: string) =>
    value.replace(/[^\w/]/gu, (character) => `%${character.codePointAt(0)?.toString(16)}%`);
  const tagTexts = Object.entries(tags).map(([key, value]) => `${key}=${escapeValue(value)}`);
  return `w${id} T${tagTexts.join(',')} Nn${nodeIds.replaceAll(',', ',n')}\n`;
}

async function* readWayLines(connection: Queryable): AsyncGenerator<string> {
  const cursor = connection.query(new Cursor<RoutingWayRow>(ROUTING_WAYS_QUERY));
  for (;;) {
    const rows = await cursor.read(BATCH_SIZE);
    if (rows.length === 0) return;
    yield rows.map(formatWay).join('');
  }
}

/** Writes the highway nodes and the retagged ways to one `.osm.pbf` file, and resolves to its path. */
export async function writeGraphInput(
  { database, osmPath }: ImportContext,
  workDirectory: string,
): Promise<string> {
  const [waysPath, highwaysPath, nodesPath, outputPath] = [
    'ways.opl.gz',
    'highways.osm.pbf',
    'nodes.osm.pbf',
    'graph.osm.pbf',
  ].map((name) => join(workDirectory, name));
  await withConnection(database, (connection) =>
    pipeline(
      readWayLines(connection),
      createGzip({ level: constants.Z_BEST_SPEED }),
      createWriteStream(waysPath),
    ),
  );
  await runTool('osmium', ['tags-filter', osmPath, 'w/highway', '--output', highwaysPath]);
  await runTool('osmium', ['cat', highwaysPath, '--object-type=node', '--output', nodesPath]);
  await runTool('osmium', ['cat', nodesPath, waysPath, '--output', outputPath]);
  return outputPath;
}
