import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { getErrorCode } from '../errors/getErrorCode';

/** Resolves to `null` for a missing file, and for an empty one, which a power loss can leave. */
export async function readTileFile(path: string): Promise<Uint8Array | null> {
  try {
    const tile = await readFile(path);
    return tile.length > 0 ? tile : null;
  } catch (error) {
    const code = getErrorCode(error);
    if (code === 'ENOENT' || code === 'ENOTDIR') return null;
    throw error;
  }
}

/** Writes atomically, because several processes share the directory. */
export async function writeTileFile(path: string, tile: Uint8Array): Promise<void> {
  const temporaryPath = `${path}.${randomUUID()}.tmp`;
  await mkdir(dirname(path), { recursive: true });
  try {
    await writeFile(temporaryPath, tile);
    await rename(temporaryPath, path);
  } catch (error) {
    await rm(temporaryPath, { force: true });
    throw error;
  }
}

/** Returns `undefined` for a missing file. It blocks, so it is for worker threads. */
export function readTileFileSync(path: string): Buffer | undefined {
  try {
    return readFileSync(path);
  } catch (error) {
    if (getErrorCode(error) === 'ENOENT') return undefined;
    throw error;
  }
}
