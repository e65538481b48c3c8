import { appendFile, rename, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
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

export interface DiskCacheOptions {
  importDirectory: string;
  maxBytes: number;
  onWriteFailed: (error: unknown) => void;
}

export interface DiskCache {
  readTile: (key: string) => Promise<Uint8Array | null>;
  /** Never rejects. */
  writeTile: (key: string, tile: Uint8Array) => Promise<void>;
}

/**
 * Keeps two generations of tiles. When the current one reaches half of `maxBytes`, it replaces the
 * previous one. A tile that is read from the previous generation is copied to the current one.
 */
export function createDiskCache({
  importDirectory,
  maxBytes,
  onWriteFailed,
}: DiskCacheOptions): DiskCache {
  const getPath = (directory: keyof typeof TILE_DIRECTORIES, key = '') =>
    join(importDirectory, TILE_DIRECTORIES[directory], key);
  const usagePath = getPath('current', USAGE_FILE_NAME);
  const isFull = async () => (await stat(usagePath)).size * DISK_BLOCK_BYTES >= maxBytes / 2;
  let rotation: Promise<void> | undefined;

  async function rotateGenerations(): Promise<void> {
    await rm(getPath('previous'), { recursive: true, force: true });
    // Another process can have rotated meanwhile.
    if (await isFull()) await rename(getPath('current'), getPath('previous'));
  }

  async function storeTile(key: string, tile: Uint8Array): Promise<void> {
    if (rotation) return;
    await writeTileFile(getPath('current', key), tile);
    await appendFile(usagePath, new Uint8Array(Math.ceil(tile.length / DISK_BLOCK_BYTES)));
    if (!(await isFull())) return;
    rotation ??= rotateGenerations().finally(() => (rotation = undefined));
    await rotation;
  }

  const writeTile = (key: string, tile: Uint8Array) => storeTile(key, tile).catch(onWriteFailed);

  return {
    writeTile,
    async readTile(key) {
      const currentTile = await readTileFile(getPath('current', key));
      if (currentTile) return currentTile;
      const previousTile = await readTileFile(getPath('previous', key));
      if (previousTile) void writeTile(key, previousTile);
      return previousTile ?? readTileFile(getPath('prerendered', key));
    },
  };
}
