// Without their names, the ways of a region fall into few distinct classifications. A graph way's id
// refers to its own, so that a route is checked and graded without the database.
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Way } from '@forcella/core/ways/way';
import { packWay, unpackWay, type PackedWay } from '../ways/wayTable';
import { getRoutingDirectory } from './valhallaConfig';

const MAX_CLASS_COUNT = 2 ** 22;
const NO_NAMES = { name: null, hikingRouteNumber: null, cyclingRouteNumber: null };

function getIndexPath(importDirectory: string): string {
  return join(getRoutingDirectory(importDirectory), 'ways.json');
}

export function formatWayClass(way: Way): string {
  return JSON.stringify(packWay({ ...way, ...NO_NAMES }));
}

export function createWayIndex(importDirectory: string) {
  const indexesByClass = new Map<string, number>();
  let wayCount = 0;
  return {
    /** `classJson` is from `formatWayClass`. The ids rise, as Valhalla requires. */
    createGraphWayId(classJson: string): number {
      const classIndex = indexesByClass.get(classJson) ?? indexesByClass.size;
      indexesByClass.set(classJson, classIndex);
      return ++wayCount * MAX_CLASS_COUNT + classIndex;
    },
    saveIndex: () =>
      writeFile(getIndexPath(importDirectory), `[${[...indexesByClass.keys()].join()}]`),
  };
}

/** Resolves to a function that returns the classification of a graph way. */
export async function readWayIndex(importDirectory: string): Promise<(graphWayId: number) => Way> {
  const json = await readFile(getIndexPath(importDirectory), 'utf8');
  const ways = (JSON.parse(json) as PackedWay[]).map(unpackWay);
  return (graphWayId) => ways[graphWayId % MAX_CLASS_COUNT];
}
