import { createSearchText } from '@forcella/core/tours/searchText';
import { getTourRank } from '@forcella/core/tours/tourOrder';
import type { TourRecord } from '@forcella/core/tours/tourRecord';
import type { Database, Queryable } from '../../database/database';

/** Bounds the memory of one INSERT. */
const MAX_BATCH_POINT_COUNT = 50_000;

type TourSource = 'osm' | 'editorial';
type DetailField = 'description' | 'geometry' | 'attribution';

/** The JSON columns of the table `tours`. */
export interface TourDocuments {
  summary: Omit<TourRecord, DetailField>;
  details: Pick<TourRecord, DetailField>;
}

async function insertBatch(database: Queryable, records: readonly TourRecord[]): Promise<void> {
  const rows = records.map(({ description, geometry, attribution, ...summary }) => ({
    id: summary.id,
    rank: getTourRank(summary),
    search_text: createSearchText(summary),
    summary,
    details: { description, geometry, attribution },
  }));
  await database.query(
    'INSERT INTO staged_tours SELECT * FROM json_populate_recordset(NULL::staged_tours, $1)',
    [JSON.stringify(rows)],
  );
}

/** Writes `records` to a table that no search reads, and resolves to their number. */
export async function stageTours(
  database: Queryable,
  records: AsyncIterable<TourRecord> | Iterable<TourRecord>,
): Promise<number> {
  await database.query(
    `DROP TABLE IF EXISTS staged_tours;
     CREATE TABLE staged_tours
     (id text COLLATE "C", rank integer, search_text text, summary json, details json)`,
  );
  const batch: TourRecord[] = [];
  let batchPointCount = 0;
  let tourCount = 0;
  for await (const record of records) {
    tourCount++;
    batch.push(record);
    batchPointCount += record.geometry.coordinates.length;
    if (batchPointCount < MAX_BATCH_POINT_COUNT) continue;
    await insertBatch(database, batch.splice(0));
    batchPointCount = 0;
  }
  await insertBatch(database, batch);
  return tourCount;
}

export async function deleteTours(transaction: Queryable, source: TourSource): Promise<void> {
  await transaction.query('DELETE FROM tours WHERE source = $1', [source]);
}

/** Moves the staged tours into the catalog, where they replace those with the same id. */
export async function publishStagedTours(
  transaction: Queryable,
  source: TourSource,
): Promise<void> {
  await transaction.query('DELETE FROM tours WHERE id IN (SELECT id FROM staged_tours)');
  await transaction.query('INSERT INTO tours SELECT id, $1, summary, details FROM staged_tours', [
    source,
  ]);
  await transaction.query(`
    INSERT INTO tour_search
    SELECT id, rank, figures.*, search_text
    FROM staged_tours, json_to_record(summary) AS figures (
      activity text, difficulty text, "distanceM" float8, "ascentM" float8, "durationMin" float8,
      "ratingAvg" float8, "startLat" float8, "startLon" float8
    )
    ORDER BY rank, id;

    DELETE FROM tour_words;
    INSERT INTO tour_words
    SELECT DISTINCT ' ' || unnest(string_to_array(ltrim(search_text), ' ')) FROM tour_search;

    DROP TABLE staged_tours;`);
}

/** Run after publishing: index-only scans need a current visibility map. */
export async function vacuumCatalog(database: Database): Promise<void> {
  await database.query('VACUUM (ANALYZE) tours, tour_search, tour_words');
}
