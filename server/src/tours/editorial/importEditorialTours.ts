import { open } from 'node:fs/promises';
import { dirname } from 'node:path';
import type { TourRecord } from '@forcella/core/tours/tourRecord';
import { withTransaction } from '../../database/database';
import type { StorageConfig } from '../../database/storageConfig';
import { openImportedElevation } from '../../elevation/importedElevation';
import type { ElevationModel } from '../../elevation/elevationModel';
import { getErrorMessage } from '../../errors/getErrorMessage';
import { findCurrentImport } from '../../import/importRecords';
import { withImportLock } from '../../import/withImportLock';
import { deleteTours, publishStagedTours, stageTours, vacuumCatalog } from '../catalog/writeTours';
import { convertEditorialRecord } from './editorialRecord';

interface EditorialImportOptions extends StorageConfig {
  /** A JSON Lines file with one tour per line. */
  filePath: string;
  /** Deletes the editorial tours that the file lacks, unless it has a rejected record. */
  shouldPrune?: boolean;
}

interface EditorialImportResult {
  importedCount: number;
  /** One line for each rejected record, with its line number, id and reason. */
  rejections: string[];
}

/** Exports from databases and spreadsheets write `null` or "" for a field that is not set. */
function parseRecord(json: string): unknown {
  if (json.includes('\uFFFD')) throw new Error('text must be saved as UTF-8');
  return JSON.parse(json, (_, value: unknown) =>
    value === null || value === '' ? undefined : value,
  );
}

/** Another format would have each of its lines rejected, with no hint at the cause. */
function checkFileFormat(firstLine: string, filePath: string): void {
  if (firstLine.includes('\0')) throw new Error(`${filePath} must be text that is saved as UTF-8`);
  if (firstLine === '{' || firstLine.startsWith('[')) {
    throw new Error(
      `${filePath} must hold one JSON object per line; jq -c '.[]' converts an array`,
    );
  }
}

async function* readRecords(
  filePath: string,
  elevationModel: ElevationModel | undefined,
  onRejected: (rejection: string) => void,
): AsyncGenerator<TourRecord> {
  const file = await open(filePath);
  const lineNumbersById = new Map<string, number>();
  let lineNumber = 0;
  for await (const line of file.readLines()) {
    lineNumber++;
    // This also removes a byte order mark.
    const json = line.trim();
    if (json === '') continue;
    if (lineNumber === 1) checkFileFormat(json, filePath);
    try {
      const record = await convertEditorialRecord(
        parseRecord(json),
        dirname(filePath),
        elevationModel,
      );
      const firstLineNumber = lineNumbersById.get(record.id);
      if (firstLineNumber) throw new Error(`id is already used on line ${firstLineNumber}`);
      lineNumbersById.set(record.id, lineNumber);
      yield record;
    } catch (error) {
      // The line may be malformed JSON.
      const id = /"id"\s*:\s*"([^"]{1,64})"/.exec(json)?.[1] ?? 'no id';
      onRejected(`line ${lineNumber} (${id}): ${getErrorMessage(error)}`);
    }
  }
}

/** Adds or replaces tours by id in one transaction. A rejected record keeps its earlier version. */
export function importEditorialTours(
  options: EditorialImportOptions,
): Promise<EditorialImportResult> {
  const { databaseUrl, dataDirectory, filePath, shouldPrune } = options;
  return withImportLock(databaseUrl, async (database) => {
    const region = await findCurrentImport(database, dataDirectory);
    const elevationModel = region && (await openImportedElevation(region.directory));
    const rejections: string[] = [];
    const records = readRecords(filePath, elevationModel, (rejection) =>
      rejections.push(rejection),
    );

    const importedCount = await withTransaction(database, async (transaction) => {
      const stagedCount = await stageTours(transaction, records);
      if (stagedCount + rejections.length === 0) throw new Error(`${filePath} holds no record`);
      if (shouldPrune && rejections.length === 0) await deleteTours(transaction, 'editorial');
      await publishStagedTours(transaction, 'editorial');
      return stagedCount;
    });
    await vacuumCatalog(database);
    return { importedCount, rejections };
  });
}
