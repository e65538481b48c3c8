import { appendFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { PathNode } from '@forcella/core/junctions/splitWays';
import { ROUTING_PROFILES, type RoutingProfile } from '@forcella/core/model/activity';
import type { Queryable } from '../database/database';
import { readImportedElevation } from '../elevation/elevationImportStep';
import { createGeoTiffElevationModel } from '../elevation/geoTiffElevationModel';
import type { ImportContext } from '../import/importStep';
import { runTool } from '../import/runTool';
import { MIN_ADDED_NODE_ID, readAllWays } from '../ways/wayTable';
import { listGraphWays } from './graphWays';
import { measureSlopes, type SlopeSection } from './wayGradients';
import { createWayIndex } from './wayIndex';

// The formatters write OPL, osmium's format with one object per line.

function formatWay(id: number, { tags, nodes }: ReturnType<typeof listGraphWays>[number]): string {
  const tagTexts = Object.entries(tags).map((entry) => entry.join('='));
  return `w${id} T${tagTexts.join()} N${nodes.map((node) => `n${node.id}`).join()}\n`;
}

function formatNode({ id, lat, lon }: PathNode): string {
  return `n${id} x${lon} y${lat}\n`;
}

/** Writes one `.osm.pbf` file for each profile that has a way, and resolves to their paths. */
export async function writeGraphInputs(
  { directory, osmPath }: ImportContext,
  transaction: Queryable,
  workDirectory: string,
): Promise<Map<RoutingProfile, string>> {
  const elevationModel = createGeoTiffElevationModel(await readImportedElevation(directory));
  const addedNodesPath = join(workDirectory, 'added-nodes.opl');
  const wayIndex = createWayIndex(directory);
  const wayPaths = new Map<RoutingProfile, string>();
  for await (const ways of readAllWays(transaction)) {
    // Each added node starts exactly one way, so they come out once each.
    const addedNodes = ways
      .map(({ nodes }) => nodes[0])
      .filter(({ id }) => id >= MIN_ADDED_NODE_ID);
    await appendFile(addedNodesPath, addedNodes.map(formatNode).join(''));
    const sections: SlopeSection[][] = [];
    for (const { nodes } of ways) sections.push(await measureSlopes(nodes, elevationModel));
    for (const profile of ROUTING_PROFILES) {
      const graphWays = ways.flatMap((way, index) => listGraphWays(way, sections[index], profile));
      if (graphWays.length === 0) continue;
      const waysPath = join(workDirectory, `${profile}.opl`);
      wayPaths.set(profile, waysPath);
      const lines = graphWays.map((graphWay) =>
        formatWay(wayIndex.createGraphWayId(graphWay.way), graphWay),
      );
      await appendFile(waysPath, lines.join(''));
    }
  }
  await wayIndex.saveIndex();

  async function runOsmium(outputName: string, commandArguments: string[]): Promise<string> {
    const outputPath = join(workDirectory, `${outputName}.osm.pbf`);
    await runTool('osmium', [...commandArguments, '--output', outputPath]);
    return outputPath;
  }

  const highwaysPath = await runOsmium('highways', ['tags-filter', osmPath, 'w/highway']);
  const nodesPath = await runOsmium('nodes', ['cat', highwaysPath, '--object-type=node']);
  const sortedNodesPath = await runOsmium('added-nodes', ['sort', addedNodesPath]);
  const inputPaths = new Map<RoutingProfile, string>();
  for (const [profile, waysPath] of wayPaths) {
    inputPaths.set(
      profile,
      await runOsmium(profile, ['cat', nodesPath, sortedNodesPath, waysPath]),
    );
  }
  return inputPaths;
}
