import { createReadStream } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { PathNode } from '@forcella/core/junctions/splitWays';
import { runTool } from '../import/runTool';
import type { Tags } from './tags/tags';

/** The path network, and what else a tour can follow. */
const WAY_FILTERS = ['w/highway', 'w/piste:type', 'w/climbing', 'w/man_made=pier'];
const BATCH_SIZE = 5000;

export interface OsmWay {
  id: number;
  tags: Tags;
  /** The runs of nodes that the extract holds. A way that is cut by its edge can have several. */
  parts: PathNode[][];
}

function decodeText(text: string): string {
  return text.replace(/%([0-9a-f]+)%/g, (_, hex: string) =>
    String.fromCodePoint(parseInt(hex, 16)),
  );
}

/** Parses a line of osmium's OPL format, such as `w7 Thighway=path Nn1x9.5y47.1,n2x9.6y47.1`. */
function parseWay(line: string): OsmWay {
  const [id, tagList, nodeList] = line.split(' ').map((field) => field.slice(1));
  const parts: PathNode[][] = [[]];
  for (const nodeText of nodeList.split(',')) {
    const [, nodeId, lon, lat] = nodeText.split(/[nxy]/);
    if (lat)
      parts[parts.length - 1].push({ id: Number(nodeId), lat: Number(lat), lon: Number(lon) });
    else parts.push([]);
  }
  return {
    id: Number(id),
    tags: Object.fromEntries(
      tagList.split(',').map((tag) => tag.split('=').map(decodeText)),
    ) as Tags,
    parts: parts.filter((nodes) => nodes.length > 1),
  };
}

/** Yields the ways in batches, by rising id. osm2pgsql cannot pair a way's node ids with positions. */
export async function* readOsmWays(
  osmPath: string,
  workDirectory: string,
): AsyncGenerator<OsmWay[]> {
  await rm(workDirectory, { recursive: true, force: true });
  await mkdir(workDirectory, { recursive: true });
  const filteredPath = join(workDirectory, 'ways.osm.pbf');
  const textPath = join(workDirectory, 'ways.opl');
  await runTool('osmium', ['tags-filter', osmPath, ...WAY_FILTERS, '--output', filteredPath]);
  await runTool('osmium', [
    'add-locations-to-ways',
    filteredPath,
    '--ignore-missing-nodes',
    `--index-type=sparse_file_array,${join(workDirectory, 'nodes.bin')}`,
    '--output-format=opl,add_metadata=false',
    `--output=${textPath}`,
  ]);
  let batch: OsmWay[] = [];
  for await (const line of createInterface({ input: createReadStream(textPath) })) {
    if (!line.startsWith('w') || batch.push(parseWay(line)) < BATCH_SIZE) continue;
    yield batch;
    batch = [];
  }
  yield batch;
  await rm(workDirectory, { recursive: true });
}
