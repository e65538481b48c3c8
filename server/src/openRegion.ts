import { existsSync } from 'node:fs';
import type { Logger } from 'pino';
import type { AppDependencies } from './createApp';
import { openDatabase } from './database/database';
import { readImportedElevation } from './elevation/elevationImportStep';
import { redactError } from './errors/redactError';
import type { FinishedImport } from './import/importRecords';
import { openTerrain } from './terrain/openTerrain';
import { createTileCache } from './tiles/tileCache';

const TILE_STATEMENT_TIMEOUT_MS = 20_000;

/** The app's dependencies that read one import. */
export interface OpenRegion {
  dependencies: Pick<AppDependencies, 'region' | 'tileSources' | 'terrainOverlays'>;
  close: () => Promise<void>;
}

export async function openRegion(
  databaseUrl: string,
  { schema, directory, bounds, elevationAttribution }: FinishedImport,
  logger: Logger,
): Promise<OpenRegion> {
  if (!existsSync(directory)) {
    throw new Error(`${directory} is missing: DATA_DIRECTORY must be the one that the import used`);
  }
  const database = openDatabase(databaseUrl, {
    schema,
    statementTimeoutMs: TILE_STATEMENT_TIMEOUT_MS,
  });
  const tileCache = createTileCache({
    disk: {
      importDirectory: directory,
      onWriteFailed: (error) => logger.warn({ error: redactError(error) }, 'Cannot cache a tile'),
    },
  });
  const terrain = openTerrain(await readImportedElevation(directory), tileCache);
  const { elevationModel } = terrain;

  return {
    dependencies: {
      region: { bounds, elevationAttribution, elevationResolutionM: elevationModel.resolutionM },
      tileSources: {
        ...terrain.tileSources,
      },
      terrainOverlays: terrain.overlays,
    },
    async close() {
      await Promise.all([database.end(), terrain.close()]);
    },
  };
}
