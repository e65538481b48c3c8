import type { TourRecord } from '@forcella/core/tours/tourRecord';
import type { ClientConfig } from 'pg';
import { openImportedElevation } from '../../elevation/importedElevation';
import { withWorkerConnection } from '../../import/workerConnection';
import { convertRelation } from './convertRelation';
import { readMappedRoutes, type RelationRow } from './readMappedRoutes';

/** A worker task. Resolves to the tours of those `rows` that qualify as one. */
export function convertRouteBatch(
  config: ClientConfig,
  importDirectory: string,
  rows: readonly RelationRow[],
): Promise<TourRecord[]> {
  return withWorkerConnection(config, async (connection) => {
    const elevationModel = await openImportedElevation(importDirectory);
    const records: TourRecord[] = [];
    for await (const relation of readMappedRoutes(connection, rows)) {
      const record = await convertRelation(relation, elevationModel);
      if (record) records.push(record);
    }
    return records;
  });
}
