import { runTool } from './runTool';

/**
 * Writes the file system of `directory` to its disk. Call it before the database records files as
 * complete, because a power loss keeps that record and truncates files that are only in memory.
 */
export async function flushFiles(directory: string): Promise<void> {
  await runTool('sync', ['-f', directory]);
}
