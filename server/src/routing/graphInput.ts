import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { constants, createGzip } from 'node:zlib';
import type { Coordinate } from '@forcella/core/model/track';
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

const BARRIERS_QUERY =
  'SELECT node_id AS id, tags, ST_X(geom) AS lon, ST_Y(geom) AS lat FROM routing_barriers';
/** osmium replaces a node only with a later version of it. */
const BARRIER_VERSION = 1_000_000;

interface BarrierRow extends Coordinate {
  id: string;
  tags: Record<string, string>;
}

// The formatters write OPL, osmium's format with one object per line.

function formatTags(tags: Record<string, string>): string {
  const escapeValue = (value: string) =>
    value.replace(/[^\w/]/gu, (character) => `%${character.codePointAt(0)?.toString(16)}%`);
  const tagTexts = Object.entries(tags).map(([key, value]) => `${key}=${escapeValue(value)}`);
  return `T${tagTexts.join(',')}`;
}

function formatWay({ id, nodeIds, attributes }: RoutingWayRow): string {
  const tags = getGraphTags(attributes);
  return tags ? `w${id} ${formatTags(tags)} Nn${nodeIds.replaceAll(',', ',n')}\n` : '';
}

function formatBarrier({ id, tags, lon, lat }: BarrierRow): string {
  return `n${id} v${BARRIER_VERSION} ${formatTags(tags)} x${lon} y${lat}\n`;
}

async function* readLines<Row>(
  connection: Queryable,
  query: string,
  formatRow: (row: Row) => string,
): AsyncGenerator<string> {
  const cursor = connection.query(new Cursor<Row>(query));
  for (;;) {
    const rows = await cursor.read(BATCH_SIZE);
    if (rows.length === 0) return;
    yield rows.map(formatRow).join('');
  }
}

function writeLines(path: string, lines: AsyncGenerator<string>): Promise<void> {
  return pipeline(lines, createGzip({ level: constants.Z_BEST_SPEED }), createWriteStream(path));
}

/** Writes the retagged ways and their nodes to one `.osm.pbf` file, and resolves to its path. */
export async function writeGraphInput(
  { database, osmPath }: ImportContext,
  workDirectory: string,
): Promise<string> {
  const waysPath = join(workDirectory, 'ways.opl.gz');
  const barriersPath = join(workDirectory, 'barriers.opl.gz');
  await withConnection(database, async (connection) => {
    await writeLines(waysPath, readLines(connection, ROUTING_WAYS_QUERY, formatWay));
    await writeLines(barriersPath, readLines(connection, BARRIERS_QUERY, formatBarrier));
  });

  async function runOsmium(outputName: string, commandArguments: string[]): Promise<string> {
    const outputPath = join(workDirectory, `${outputName}.osm.pbf`);
    await runTool('osmium', [...commandArguments, '--output', outputPath]);
    return outputPath;
  }

  const highwaysPath = await runOsmium('highways', ['tags-filter', osmPath, 'w/highway']);
  const nodesPath = await runOsmium('nodes', ['cat', highwaysPath, '--object-type=node']);
  const retaggedPath = await runOsmium('retagged', ['apply-changes', nodesPath, barriersPath]);
  return runOsmium('graph', ['cat', retaggedPath, waysPath]);
}
