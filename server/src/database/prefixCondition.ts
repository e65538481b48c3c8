/** Tests the start of `column` by an index range. LIKE uses an index only for a constant `prefix`. */
export function getPrefixCondition(column: string, prefix: string): string {
  return `${column} >= ${prefix} AND ${column} < ${prefix} || chr(65535)`;
}
