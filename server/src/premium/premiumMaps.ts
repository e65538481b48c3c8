import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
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

const CONTENT_TYPES = { png: 'image/png', jpg: 'image/jpeg', webp: 'image/webp' };

const metadataSchema = premiumMapSchema
  .omit({ id: true })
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

/** The app must not offer a map whose tiles are missing or have another format. */
async function checkTiles(zoomDirectory: string, format: string): Promise<void> {
  const columns = (await readdir(zoomDirectory)).filter((name) => /^\d+$/.test(name));
  for (const column of columns) {
    const fileNames = await readdir(join(zoomDirectory, column));
    if (fileNames.some((name) => name.endsWith(`.${format}`))) return;
  }
  throw new Error(`${zoomDirectory} holds no <x>/<y>.${format} tile`);
}

async function loadPremiumMap(id: PremiumMapId, directory: string): Promise<PremiumMapSource> {
  const json: unknown = JSON.parse(await readFile(join(directory, 'metadata.json'), 'utf8'));
  const result = metadataSchema.safeParse(json);
  if (!result.success) throw new Error(`metadata.json: ${formatIssue(result.error)}`);
  const { format, ...metadata } = result.data;
  await checkTiles(join(directory, `${metadata.maxZoom}`), format);
  return {
    map: { id, ...metadata },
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
