import type { Queryable } from '../database/database';

/**
 * Replaces `unsorted_<table>` with `table`, which is sorted and indexed by the geometry `column`.
 * Nearby rows then share pages, so that a tile reads few of them.
 */
export async function sortTable(database: Queryable, table: string, column: string): Promise<void> {
  await database.query(`
    SET LOCAL work_mem = '128MB';
    CREATE TABLE ${table} AS SELECT * FROM unsorted_${table} ORDER BY ${column};
    DROP TABLE unsorted_${table};
    CREATE INDEX ON ${table} USING gist (${column}) WITH (fillfactor = 100);
    SET LOCAL default_statistics_target = 10;
    ANALYZE ${table} (${column})`);
}
