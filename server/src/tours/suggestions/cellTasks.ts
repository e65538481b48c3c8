// The tasks of the worker threads. They read the cell themselves, so the main thread is no bottleneck.
import { expandBounds } from '@forcella/core/geometry/bounds';
import type { Bounds } from '@forcella/core/model/bounds';
import type { TourRecord } from '@forcella/core/tours/tourRecord';
import type { ClientConfig } from 'pg';
import type { Queryable } from '../../database/database';
import { openImportedElevation } from '../../elevation/importedElevation';
import { withWorkerConnection } from '../../import/workerConnection';
import { readWaysWithin } from '../../ways/wayTable';
import { readLandmarks } from '../osm/readLandmarks';
import type { ActivityRules } from './activityRules';
import type { Candidate } from './selectCandidates';
import { CELL_MARGIN_M, listCandidates, selectTours } from './suggestTours';

interface CellSource {
  config: ClientConfig;
  importDirectory: string;
  bounds: Bounds;
}

async function readCell(connection: Queryable, bounds: Bounds) {
  const outerBounds = expandBounds(bounds, CELL_MARGIN_M);
  const { rows } = await connection.query<{ id: string }>(
    'SELECT id FROM tour_search WHERE start_lon BETWEEN $1 AND $3 AND start_lat BETWEEN $2 AND $4',
    outerBounds,
  );
  return {
    bounds,
    publishedIds: new Set(rows.map(({ id }) => id)),
    landmarks: await readLandmarks(connection, [outerBounds]),
    ways: await readWaysWithin(connection, outerBounds),
  };
}

export async function listCellCandidates(
  { config, importDirectory, bounds }: CellSource,
  activities: readonly ActivityRules[],
): Promise<Candidate[][]> {
  const elevationModel = await openImportedElevation(importDirectory);
  const input = await withWorkerConnection(config, (connection) => readCell(connection, bounds));
  return listCandidates({ ...input, elevationModel }, activities);
}

export async function selectCellTours(
  { config, importDirectory, bounds }: CellSource,
  candidatesByActivity: readonly Candidate[][],
): Promise<TourRecord[]> {
  const elevationModel = await openImportedElevation(importDirectory);
  const landmarks = await withWorkerConnection(config, (connection) =>
    readLandmarks(connection, [expandBounds(bounds, CELL_MARGIN_M)]),
  );
  return selectTours(candidatesByActivity, { landmarks, elevationModel });
}
