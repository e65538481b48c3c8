import type { PathNode } from '@forcella/core/junctions/splitWays';
import type { Tags } from './tags/tags';

export interface OsmWay {
  id: number;
  /** The input of `parseTags`. */
  tagList: string;
  /** The runs of nodes that the extract holds. A way that is cut by its edge can have several. */
  parts: PathNode[][];
  /** Whether the extract holds all its nodes. */
  isComplete: boolean;
}

function decodeText(text: string): string {
  if (!text.includes('%')) return text;
  return text.replace(/%([0-9a-f]+)%/g, (_, hex: string) =>
    String.fromCodePoint(parseInt(hex, 16)),
  );
}

export function parseTags(tagList: string): Tags {
  // With no prototype it is a hash table, so V8 creates no hidden class for each set of keys.
  const tags = Object.create(null) as Tags;
  for (const tagText of tagList.split(',')) {
    const index = tagText.indexOf('=');
    tags[decodeText(tagText.slice(0, index))] = decodeText(tagText.slice(index + 1));
  }
  return tags;
}

/** Returns the ids of the ways in `lines` and of their nodes, as PostgreSQL arrays. */
export function formatIdArrays(lines: readonly string[]): { wayIds: string; nodeIds: string } {
  const nodeLists = lines.map((line) => line.slice(line.indexOf(' N') + 2)).filter(Boolean);
  return {
    wayIds: `{${lines.map((line) => line.slice(1, line.indexOf(' '))).join()}}`,
    nodeIds: `{${nodeLists.join().replace(/n|x[^,]*/g, '')}}`,
  };
}

/** Parses a line of osmium's OPL format, such as `w7 Thighway=path Nn1x9.5y47.1,n2x9.6y47.1`. */
export function parseWay(line: string): OsmWay {
  const [tagsIndex, nodesIndex] = [line.indexOf(' T'), line.indexOf(' N')];
  const parts: PathNode[][] = [[]];
  for (const nodeText of line.slice(nodesIndex + 2).split(',')) {
    const xIndex = nodeText.indexOf('x');
    const yIndex = nodeText.indexOf('y');
    const lon = parseFloat(nodeText.slice(xIndex + 1, yIndex));
    const lat = parseFloat(nodeText.slice(yIndex + 1));
    if (Number.isNaN(lat)) parts.push([]);
    else parts[parts.length - 1].push({ id: parseFloat(nodeText.slice(1, xIndex)), lat, lon });
  }
  return {
    id: Number(line.slice(1, tagsIndex)),
    tagList: line.slice(tagsIndex + 2, nodesIndex),
    parts: parts.filter((nodes) => nodes.length > 1),
    isComplete: parts.length === 1,
  };
}
