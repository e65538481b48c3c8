// osm2pgsql uses one thread and cannot pair a way's node ids with positions, so osmium reads the ways.
import { createReadStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { ImportContext } from '../import/importStep';
import { runOsmium, runTool } from '../import/runTool';

/** The path network, and what else a tour can follow. */
const WAY_FILTERS = ['w/highway', 'w/piste:type', 'w/climbing', 'w/man_made=pier'];
const BATCH_SIZE = 10_000;

/** The directory exists until the import is published. */
export function getWayDirectory(importDirectory: string): string {
  return join(importDirectory, 'ways');
}

/** The file holds the ways of `WAY_FILTERS` and their nodes. */
export function getNetworkPath(importDirectory: string): string {
  return join(getWayDirectory(importDirectory), 'network.osm.pbf');
}

/** Writes the network file, and resolves to the path of an OPL copy with each way's positions. */
export async function extractNetwork({ osmPath, directory }: ImportContext): Promise<string> {
  const indexPath = join(getWayDirectory(directory), 'nodes.bin');
  const oplPath = join(getWayDirectory(directory), 'network.opl');
  await runOsmium(['tags-filter', osmPath, ...WAY_FILTERS], getNetworkPath(directory));
  await runTool('osmium', [
    'add-locations-to-ways',
    getNetworkPath(directory),
    '--ignore-missing-nodes',
    `--index-type=sparse_file_array,${indexPath}`,
    '--output-format=opl,add_metadata=false',
    `--output=${oplPath}`,
  ]);
  await rm(indexPath);
  return oplPath;
}

/** Yields the way lines of an OPL file in batches. */
export async function* readWayLines(oplPath: string): AsyncGenerator<string[]> {
  const lines: string[] = [];
  for await (const line of createInterface({ input: createReadStream(oplPath) })) {
    if (line.startsWith('w') && lines.push(line) === BATCH_SIZE) yield lines.splice(0);
  }
  if (lines.length > 0) yield lines;
}
