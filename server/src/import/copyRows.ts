import { pipeline } from 'node:stream/promises';
import { from as copyFrom } from 'pg-copy-streams';
import type { Queryable } from '../database/database';

type Value = string | number | boolean | null | undefined;

const SPECIAL_CHARACTERS = /[\\\t\n\r]/g;

function formatField(value: Value): string {
  if (typeof value === 'string') return value.replace(SPECIAL_CHARACTERS, '\\$&');
  return String(value ?? '\\N');
}

/** Returns a row in the text format of `COPY`. `values` are in the order of the table's columns. */
export function formatRow(values: readonly Value[]): string {
  return values.map(formatField).join('\t');
}

/** Appends `rows`, which are results of `formatRow`, to `table`. */
export async function copyRows(
  connection: Queryable,
  table: string,
  rows: readonly string[],
): Promise<void> {
  if (rows.length === 0) return;
  await pipeline([rows.join('\n'), '\n'], connection.query(copyFrom(`COPY ${table} FROM STDIN`)));
}
