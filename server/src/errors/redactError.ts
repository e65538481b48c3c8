import { getErrorCode } from './getErrorCode';

interface RedactedError {
  type: string;
  code?: string;
  stackFrames?: string[];
}

/** Reduces `error` for the log. Its message can quote a coordinate, a tile path or search text. */
export function redactError(error: unknown): RedactedError {
  if (!(error instanceof Error)) return { type: typeof error };
  const stackFrames = error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).*/gm) ?? [];
  return { type: error.name, code: getErrorCode(error), stackFrames };
}
