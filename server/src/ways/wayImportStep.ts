import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { ImportContext, ImportStep } from '../import/importStep';
import { runOsm2pgsql } from '../import/runOsm2pgsql';
import { runOsmium } from '../import/runTool';
import { sortTable } from '../import/sortTable';
import { getConnectionConfig } from '../import/workerConnection';
import { createWorkerCaller, mapConcurrently } from '../import/workers';
import type * as wayTasks from './importWayBatch';
import { MAP_WAY_COLUMNS } from './mapWays';
import { extractNetwork, getWayDirectory, readOplBatches } from './networkFile';
import { ROUTE_VALUES } from './tags/routes';
import { WAY_COLUMNS } from './wayTable';

/** Selects the input of ways.lua: obstacles, via ferratas and outdoor routes. */
const LOOKUP_FILTERS = [
  'n/barrier,entrance,ford,ladder,rungs,safety_rope,assisted_trail',
  'n/highway=ford,ladder',
  'w/highway=via_ferrata',
  'w/via_ferrata_scale!=no',
  `r/route=${ROUTE_VALUES.join()}`,
];

/** `route_ways` holds the whole ways that a mapped tour can follow. */
const CREATE_TABLES = `
  DROP TABLE IF EXISTS ways, unsorted_ways, map_ways, unsorted_map_ways, route_ways;
  CREATE UNLOGGED TABLE unsorted_ways (${WAY_COLUMNS}) WITH (autovacuum_enabled = false);
  CREATE UNLOGGED TABLE unsorted_map_ways (${MAP_WAY_COLUMNS}) WITH (autovacuum_enabled = false);
  CREATE TABLE route_ways (way_id int8 PRIMARY KEY, attributes json, geometry geometry)`;

/** Per byte of the extract. */
const TEMPORARY_FILE_RATIO = 3;
const WAYS_PER_PROGRESS_REPORT = 1_000_000;

const runTask = createWorkerCaller<typeof wayTasks>(new URL('importWayBatch.ts', import.meta.url));

async function loadLookupTables(context: ImportContext): Promise<void> {
  const osmPath = join(getWayDirectory(context.directory), 'lookups.osm.pbf');
  await runOsmium(
    ['tags-filter', '--omit-referenced', context.osmPath, ...LOOKUP_FILTERS],
    osmPath,
  );
  await runOsm2pgsql({ ...context, osmPath }, [new URL('ways.lua', import.meta.url)]);
}

/** Precedes the steps of the base map, the routing graphs and the tours, which read its tables. */
export const wayImportStep: ImportStep = {
  title: 'Loading and classifying ways',
  estimateFileBytes: ({ osmBytes }) => TEMPORARY_FILE_RATIO * osmBytes,
  async runStep(context) {
    const { database, directory, reportProgress } = context;
    await rm(getWayDirectory(directory), { recursive: true, force: true });
    await mkdir(getWayDirectory(directory));
    await database.query(CREATE_TABLES);
    const [oplPath] = await Promise.all([extractNetwork(context), loadLookupTables(context)]);
    const batchSizes = mapConcurrently(readOplBatches(oplPath), (oplText) =>
      runTask('importWayBatch', getConnectionConfig(database), oplText),
    );
    let wayCount = 0;
    for await (const batchSize of batchSizes) {
      wayCount += batchSize;
      if (wayCount % WAYS_PER_PROGRESS_REPORT < batchSize)
        reportProgress(`Classified ${wayCount} ways`);
    }
    await rm(oplPath);
    await Promise.all([
      sortTable(database, 'ways', 'geometry'),
      sortTable(database, 'map_ways', 'geom'),
    ]);
  },
  async afterPublish({ database, directory }) {
    await database.query(
      'DROP TABLE route_relations, route_ways, way_route_members, way_obstacles',
    );
    await rm(getWayDirectory(directory), { recursive: true });
  },
};
