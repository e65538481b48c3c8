import type { z } from 'zod';
import { formatIssue } from '../validation/formatIssue';
import { HttpError } from './httpError';

/** Validates a request's parameters, query or body. Throws a 400 error that names the field. */
export function parseRequest<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw new HttpError(400, 'invalidRequest', formatIssue(result.error));
  return result.data;
}
