/** Returns the `code` of a Node system error or the SQLSTATE of a PostgreSQL error. */
export function getErrorCode(error: unknown): string | undefined {
  return error instanceof Error && 'code' in error && typeof error.code === 'string'
    ? error.code
    : undefined;
}
