import type { Logger } from 'pino';
import { createBaseTileSource } from './base-map/baseTileSource';
import type { AppDependencies } from './createApp';
import { openDatabase } from './database/database';
import { readImportedElevation } from './elevation/elevationImportStep';
import { redactError } from './errors/redactError';
import { assertImportReadable } from './import/importFormat';
import type { FinishedImport } from './import/importRecords';
import { createJunctionTileSource } from './junctions/junctionTileSource';
import { createDatabasePlaceRepository } from './places/databasePlaceRepository';
import { createPlaceTileSource } from './places/placeTileSource';
import { openValhallaRouter } from './routing/valhallaRouter';
import { openTerrain } from './terrain/openTerrain';
import { createTileCache } from './tiles/tileCache';

const STATEMENT_TIMEOUT_MS = 20_000;

/** The app's dependencies that read one import. */
interface OpenRegion {
  dependencies: Pick<
    AppDependencies,
    'region' | 'tileSources' | 'terrainOverlays' | 'elevationModel' | 'router' | 'placeRepository'
  >;
  close: () => Promise<void>;
}

export async function openRegion(
  databaseUrl: string,
  { schema, directory, bounds, elevationAttribution }: FinishedImport,
  logger: Logger,
): Promise<OpenRegion> {
  assertImportReadable(directory);
  // A pool connects on first use, so it needs no closing if one of the next two calls fails.
  const openPool = () =>
    openDatabase(databaseUrl, { schema, statementTimeoutMs: STATEMENT_TIMEOUT_MS });
  const database = openPool();
  // A search must not wait behind tiles.
  const searchDatabase = openPool();
  const elevationIndex = await readImportedElevation(directory);
  const router = await openValhallaRouter(directory, database);
  const tileCache = createTileCache({
    disk: {
      importDirectory: directory,
      onWriteFailed: (error) => logger.warn({ error: redactError(error) }, 'Cannot cache a tile'),
    },
  });
  const terrain = openTerrain(elevationIndex, tileCache);
  const { elevationModel } = terrain;

  return {
    dependencies: {
      region: { bounds, elevationAttribution, elevationResolutionM: elevationModel.resolutionM },
      tileSources: {
        ...terrain.tileSources,
        base: tileCache.cacheOnDisk('base', createBaseTileSource(database)),
        places: tileCache.cacheOnDisk('places', createPlaceTileSource(database)),
        junctions: tileCache.cacheOnDisk(
          'junctions',
          createJunctionTileSource(database, elevationModel),
        ),
      },
      terrainOverlays: terrain.overlays,
      elevationModel,
      router,
      placeRepository: createDatabasePlaceRepository(searchDatabase),
    },
    async close() {
      await Promise.all([database.end(), searchDatabase.end(), terrain.close()]);
    },
  };
}
