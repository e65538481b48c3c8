import type { PathNode } from '@forcella/core/junctions/splitWays';
import { ROUTING_PROFILES } from '@forcella/core/model/activity';
import type { ClientConfig } from 'pg';
import { openImportedElevation } from '../elevation/importedElevation';
import { withWorkerConnection } from '../import/workerConnection';
import { MIN_ADDED_NODE_ID, readWayBatch } from '../ways/wayTable';
import { listGraphWays } from './graphWays';
import { measureSlopes } from './wayGradients';
import { formatWayClass } from './wayIndex';

// The formatters write OPL, osmium's format with one object per line.

/** Leaves out the leading id, which only the main thread can assign. */
function formatWay({ tags, nodes }: ReturnType<typeof listGraphWays>[number]): string {
  const tagTexts = Object.entries(tags).map((entry) => entry.join('='));
  return `T${tagTexts.join()} N${nodes.map((node) => `n${node.id}`).join()}\n`;
}

function formatNode({ id, lat, lon }: PathNode): string {
  return `n${id} x${lon} y${lat}\n`;
}

/** A worker task. Resolves to the batch's added nodes, and to its graph ways for each profile. */
export async function formatWayBatch(
  config: ClientConfig,
  importDirectory: string,
  firstPage: number,
) {
  const ways = await withWorkerConnection(config, (connection) =>
    readWayBatch(connection, firstPage),
  );
  const sections = await measureSlopes(
    ways.map(({ nodes }) => nodes),
    await openImportedElevation(importDirectory),
  );
  // Each added node starts exactly one way.
  const addedNodes = ways.map(({ nodes }) => nodes[0]).filter(({ id }) => id >= MIN_ADDED_NODE_ID);
  return {
    addedNodeLines: addedNodes.map(formatNode).join(''),
    wayClasses: ways.map(({ way }) => formatWayClass(way)),
    graphs: ROUTING_PROFILES.map((profile) => ({
      profile,
      linesByWay: ways.map((way, index) =>
        listGraphWays(way, sections[index], profile).map(formatWay),
      ),
    })),
  };
}
