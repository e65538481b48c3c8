import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { getErrorMessage } from '../errors/getErrorMessage';

/** Loads the optional package on first use: it has binaries for Linux and Apple silicon only. */
export async function loadValhalla() {
  try {
    return await import('@valhallajs/valhallajs');
  } catch (cause) {
    throw new Error(`Routing needs @valhallajs/valhallajs: ${getErrorMessage(cause)}`, { cause });
  }
}

export function resolveValhallaFile(relativePath: string): string {
  const entryPath = createRequire(import.meta.url).resolve('@valhallajs/valhallajs');
  return join(dirname(entryPath), relativePath);
}
