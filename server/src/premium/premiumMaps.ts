import { existsSync } from 'node:fs';
import { readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import {
  PREMIUM_MAP_IDS,
  premiumMapSchema,
  type PremiumMap,
  type PremiumMapId,
} from '@forcella/core/api/serverInfo';
import { formatTileAddress } from '@forcella/core/geometry/tiles';
import { z } from 'zod';
import { getErrorMessage } from '../errors/getErrorMessage';
import { readTileFile } from '../tiles/tileFiles';
import type { TileSource } from '../tiles/tileSource';
import { formatIssue } from '../validation/formatIssue';

/** The mean tile size is taken from this many columns, and as many tiles in each. */
const SAMPLES_PER_AXIS = 20;

const CONTENT_TYPES = { png: 'image/png', jpg: 'image/jpeg', webp: 'image/webp' };

const metadataSchema = premiumMapSchema
  .omit({ id: true, meanTileBytes: true })
  .extend({ format: z.enum(['png', 'jpg', 'webp']) })
  .refine(({ minZoom, maxZoom }) => minZoom <= maxZoom, 'minZoom must be at most maxZoom')
  .refine(
    ({ bounds: [west, south, east, north] }) => west < east && south < north,
    'bounds must be [west, south, east, north]',
  );

export interface PremiumMapSource {
  map: PremiumMap;
  tileSource: TileSource;
}

async function sampleDirectory(directory: string, namePattern: RegExp): Promise<string[]> {
  const names = (await readdir(directory)).filter((name) => namePattern.test(name));
  const stride = Math.ceil(names.length / SAMPLES_PER_AXIS);
  return names.filter((_, index) => index % stride === 0).map((name) => join(directory, name));
}

async function measureMeanTileBytes(zoomDirectory: string, format: string): Promise<number> {
  let tileCount = 0;
  let totalBytes = 0;
  for (const columnDirectory of await sampleDirectory(zoomDirectory, /^\d+$/)) {
    for (const path of await sampleDirectory(columnDirectory, new RegExp(`^\\d+\\.${format}$`))) {
      tileCount++;
      totalBytes += (await stat(path)).size;
    }
  }
  if (totalBytes === 0) throw new Error(`${zoomDirectory} holds no <x>/<y>.${format} tile`);
  return Math.ceil(totalBytes / tileCount);
}

async function loadPremiumMap(id: PremiumMapId, directory: string): Promise<PremiumMapSource> {
  const json: unknown = JSON.parse(await readFile(join(directory, 'metadata.json'), 'utf8'));
  const result = metadataSchema.safeParse(json);
  if (!result.success) throw new Error(`metadata.json: ${formatIssue(result.error)}`);
  const { format, ...metadata } = result.data;
  const meanTileBytes = await measureMeanTileBytes(join(directory, `${metadata.maxZoom}`), format);
  return {
    map: { id, ...metadata, meanTileBytes },
    tileSource: {
      contentType: CONTENT_TYPES[format],
      getTile: (address) =>
        readTileFile(join(directory, `${formatTileAddress(address)}.${format}`)),
    },
  };
}

/** Loads each `<directory>/<premium map id>` that exists. */
export async function loadPremiumMaps(directory: string): Promise<PremiumMapSource[]> {
  const ids = PREMIUM_MAP_IDS.filter((id) => existsSync(join(directory, id)));
  return Promise.all(
    ids.map((id) =>
      loadPremiumMap(id, join(directory, id)).catch((cause: unknown) => {
        throw new Error(`Premium map "${id}" is invalid: ${getErrorMessage(cause)}`, { cause });
      }),
    ),
  );
}
