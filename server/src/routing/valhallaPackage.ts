import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { getErrorMessage } from '../errors/getErrorMessage';
import { runTool } from '../import/runTool';

/** Loads the optional package on first use: it has binaries for Linux and Apple silicon only. */
export async function loadValhalla() {
  try {
    return await import('@valhallajs/valhallajs');
  } catch (cause) {
    throw new Error(`Routing needs @valhallajs/valhallajs: ${getErrorMessage(cause)}`, { cause });
  }
}

/** The package's own launcher exits with 0 when its program is killed, as it is when memory runs out. */
export async function findValhallaProgram(name: string): Promise<string> {
  const entryPath = createRequire(import.meta.url).resolve('@valhallajs/valhallajs');
  const launcherPath = join(dirname(entryPath), 'bin/valhalla-cli.js');
  return join((await runTool(process.execPath, [launcherPath, 'print_bin_path'])).trim(), name);
}
