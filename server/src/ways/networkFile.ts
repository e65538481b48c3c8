// osm2pgsql uses one thread and cannot pair a way's node ids with positions, so osmium reads the ways.
import { createReadStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { ImportContext } from '../import/importStep';
import { runOsmium, runTool } from '../import/runTool';

/** The path network, and what else a tour can follow. */
const WAY_FILTERS = ['w/highway', 'w/piste:type', 'w/climbing', 'w/man_made=pier'];
/** About 10,000 ways. */
const BATCH_BYTES = 4e6;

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

/** Yields the text of an OPL file in batches of whole lines. */
export async function* readOplBatches(oplPath: string): AsyncGenerator<string> {
  const chunks = createReadStream(oplPath, { encoding: 'utf8', highWaterMark: BATCH_BYTES });
  let partialLine = '';
  for await (const chunk of chunks) {
    const text = partialLine + String(chunk);
    const endIndex = text.lastIndexOf('\n') + 1;
    partialLine = text.slice(endIndex);
    yield text.slice(0, endIndex);
  }
}
