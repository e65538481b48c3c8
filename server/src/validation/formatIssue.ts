import type { z } from 'zod';

/** Returns the first issue of `error` as one line that names the field. */
export function formatIssue({ issues: [{ path, message }] }: z.ZodError): string {
  return path.length === 0 ? message : `${path.join('.')}: ${message}`;
}
