import { getErrorCode } from './getErrorCode';

/** Returns the message of `error` as one line. A failed connection may have a code only. */
export function getErrorMessage(error: unknown): string {
  const message = error instanceof Error ? error.message || getErrorCode(error) : undefined;
  return (message ?? String(error)).trim().replaceAll('\n', ' ');
}
