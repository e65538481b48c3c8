import { appendFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { RoutingProfile } from '@forcella/core/model/activity';
import type { ImportContext } from '../import/importStep';
import { runOsmium } from '../import/runTool';
import { getConnectionConfig } from '../import/workerConnection';
import { createWorkerCaller, mapConcurrently } from '../import/workers';
import { getNetworkPath } from '../ways/networkFile';
import { listWayBatches } from '../ways/wayTable';
import type * as graphTasks from './formatWayBatch';
import { createWayIndex } from './wayIndex';

const runTask = createWorkerCaller<typeof graphTasks>(
  new URL('formatWayBatch.ts', import.meta.url),
);

/** Writes one `.osm.pbf` file for each profile that has a way, and resolves to their paths. */
export async function writeGraphInputs(
  { database, directory }: ImportContext,
  workDirectory: string,
): Promise<Map<RoutingProfile, string>> {
  const addedNodesPath = join(workDirectory, 'added-nodes.opl');
  const wayIndex = createWayIndex(directory);
  const wayPaths = new Map<RoutingProfile, string>();
  const batches = mapConcurrently(await listWayBatches(database), (firstPage) =>
    runTask('formatWayBatch', getConnectionConfig(database), directory, firstPage),
  );
  for await (const { addedNodeLines, wayClasses, graphs } of batches) {
    await appendFile(addedNodesPath, addedNodeLines);
    for (const { profile, linesByWay } of graphs) {
      const lines = linesByWay.flatMap((wayLines, index) =>
        wayLines.map((line) => `w${wayIndex.createGraphWayId(wayClasses[index])} ${line}`),
      );
      if (lines.length === 0) continue;
      const waysPath = join(workDirectory, `${profile}.opl`);
      wayPaths.set(profile, waysPath);
      await appendFile(waysPath, lines.join(''));
    }
  }
  await wayIndex.saveIndex();

  async function writePbfFile(name: string, commandArguments: string[]): Promise<string> {
    const outputPath = join(workDirectory, `${name}.osm.pbf`);
    await runOsmium(commandArguments, outputPath);
    return outputPath;
  }

  const nodePaths = await Promise.all([
    writePbfFile('nodes', ['cat', getNetworkPath(directory), '--object-type=node']),
    writePbfFile('added-nodes', ['sort', addedNodesPath]),
  ]);
  const inputPaths = new Map<RoutingProfile, string>();
  for (const [profile, waysPath] of wayPaths)
    inputPaths.set(profile, await writePbfFile(profile, ['cat', ...nodePaths, waysPath]));
  return inputPaths;
}
