import { execFile } from 'node:child_process';
import { appendFile, rename, stat, statfs } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { getErrorCode } from '../errors/getErrorCode';
import { readTileFile, writeTileFile } from './tileFiles';

/** Subdirectories of an import. Each holds tiles as `<name>/<z>/<x>/<y>`. */
export const TILE_DIRECTORIES = {
  current: 'tiles',
  previous: 'tiles-previous',
  /** Written by the import, and never evicted. */
  prerendered: 'tiles-prerendered',
};
/** Grows by one byte for each disk block that is written, so all processes share one count. */
const USAGE_FILE_NAME = 'usage';
const DISK_BLOCK_BYTES = 4096;
/** A full or broken disk fails for every tile. */
const MIN_REPORT_INTERVAL_MS = 60_000;

export interface DiskCacheOptions {
  importDirectory: string;
  maxBytes: number;
  /** Called at most once a minute. */
  onFailed: (error: unknown) => void;
}

/** Neither function rejects: a tile that cannot be read counts as missing. */
export interface DiskCache {
  readTile: (key: string) => Promise<Uint8Array | null>;
  writeTile: (key: string, tile: Uint8Array) => Promise<void>;
}

/** `fs.rm` queues all files on libuv's threads at once, which blocks tiles and routes until it ends. */
async function removeDirectory(path: string): Promise<void> {
  await promisify(execFile)('rm', ['-rf', '--', path]);
}

/**
 * Keeps two generations of tiles. When the current one reaches half of `maxBytes`, or the disk's
 * free space, it replaces the previous one. A tile that is read from the previous generation is
 * copied to the current one.
 */
export function createDiskCache({
  importDirectory,
  maxBytes,
  onFailed,
}: DiskCacheOptions): DiskCache {
  const getPath = (directory: keyof typeof TILE_DIRECTORIES, key = '') =>
    join(importDirectory, TILE_DIRECTORIES[directory], key);
  const usagePath = getPath('current', USAGE_FILE_NAME);
  let rotation: Promise<void> | undefined;
  let reportedAtMs = -Infinity;

  function reportFailure(error: unknown): void {
    // A rotation has moved the directory, or the operator has deleted it.
    if (getErrorCode(error) === 'ENOENT') return;
    if (performance.now() - reportedAtMs < MIN_REPORT_INTERVAL_MS) return;
    reportedAtMs = performance.now();
    onFailed(error);
  }

  async function isFull(): Promise<boolean> {
    const [usage, disk] = await Promise.all([stat(usagePath), statfs(usagePath)]);
    return usage.size * DISK_BLOCK_BYTES >= Math.min(maxBytes / 2, disk.bavail * disk.bsize);
  }

  async function rotateGenerations(): Promise<void> {
    // Another process can rotate meanwhile, which fails either operation.
    try {
      await removeDirectory(getPath('previous'));
      if (await isFull()) await rename(getPath('current'), getPath('previous'));
    } catch (error) {
      if (await isFull()) throw error;
    }
  }

  async function storeTile(key: string, tile: Uint8Array): Promise<void> {
    if (rotation) return;
    await writeTileFile(getPath('current', key), tile);
    await appendFile(usagePath, new Uint8Array(Math.ceil(tile.length / DISK_BLOCK_BYTES)));
    if (!(await isFull())) return;
    rotation ??= rotateGenerations().finally(() => (rotation = undefined));
    await rotation;
  }

  const writeTile = (key: string, tile: Uint8Array) => storeTile(key, tile).catch(reportFailure);

  async function findTile(key: string): Promise<Uint8Array | null> {
    const currentTile = await readTileFile(getPath('current', key));
    if (currentTile) return currentTile;
    const previousTile = await readTileFile(getPath('previous', key));
    if (previousTile) void writeTile(key, previousTile);
    return previousTile ?? readTileFile(getPath('prerendered', key));
  }

  return { writeTile, readTile: async (key) => (await findTile(key).catch(reportFailure)) ?? null };
}
