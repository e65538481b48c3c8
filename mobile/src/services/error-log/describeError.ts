/** Causes that the platforms state only in an error's message. */
const KNOWN_CAUSES = [
  'ENOSPC',
  'No space left',
  'ENOENT',
  'EACCES',
  'SQLITE_FULL',
  'SQLITE_BUSY',
  'SQLITE_CORRUPT',
  'SQLITE_IOERR',
  'CursorWindow',
  'OutOfMemory',
  'Network request failed',
  'Content-Type text/html',
];
/** A class name or a native module's error code, such as `ENSCOCOAERRORDOMAIN640`. */
const IDENTIFIER_PATTERN = /^[A-Za-z_$]{1,40}\d{0,4}$/;
const STACK_FRAME_PATTERN = /^\s*at .*?([\w.]+:\d+:\d+)\)?$/m;

function findThrowSite(stack: unknown, message: string): string | undefined {
  if (typeof stack !== 'string') return undefined;
  return STACK_FRAME_PATTERN.exec(stack.replace(message, ''))?.[1];
}

/**
 * Returns the class, code, HTTP status and throw site of `error`. Its message is never copied: it
 * can hold a coordinate, a tile address, a file name or the user's text.
 */
export function describeError(error: unknown): string {
  const { name, code, status, message, stack } = Object(error) as Record<string, unknown>;
  const text = typeof message === 'string' ? message : '';
  const parts = [
    ...[name, code].filter((value) => typeof value === 'string' && IDENTIFIER_PATTERN.test(value)),
    ...KNOWN_CAUSES.filter((cause) => cause !== code && text.includes(cause)),
    Number.isInteger(status) && `HTTP ${String(status)}`,
    findThrowSite(stack, text),
  ];
  return parts.filter((part) => typeof part === 'string').join(', ');
}
