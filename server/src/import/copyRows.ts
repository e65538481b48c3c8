import { pipeline } from 'node:stream/promises';
import { from as copyFrom } from 'pg-copy-streams';
import type { Queryable } from '../database/database';

type Value = string | number | boolean | null | undefined;

/** In PostgreSQL's CSV format, only an unquoted empty field is NULL. */
function formatField(value: Value): string {
  return typeof value === 'string' ? `"${value.replaceAll('"', '""')}"` : String(value ?? '');
}

/** Appends `rows` to `table`. All rows have the same keys, which are column names, in one order. */
export async function copyRows(
  connection: Queryable,
  table: string,
  rows: readonly Record<string, Value>[],
): Promise<void> {
  if (rows.length === 0) return;
  const csv = rows.map((row) => `${Object.values(row).map(formatField).join()}\n`).join('');
  const statement = `COPY ${table} (${Object.keys(rows[0]).join()}) FROM STDIN (FORMAT csv)`;
  await pipeline([csv], connection.query(copyFrom(statement)));
}
