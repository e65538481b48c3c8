import type { Logger } from 'pino';
import { createBaseTileSource } from './base-map/baseTileSource';
import type { ServerConfig } from './config';
import type { ServerDependencies } from './createApp';
import { MAX_CONNECTION_COUNT, openDatabase } from './database/database';
import { readImportedElevation } from './elevation/importedElevation';
import { redactError } from './errors/redactError';
import { createFairQueue } from './http/fairQueue';
import { assertImportReadable } from './import/importFormat';
import type { FinishedImport } from './import/importRecords';
import { createJunctionTileSource } from './junctions/junctionTileSource';
import { createDatabasePlaceRepository } from './places/databasePlaceRepository';
import { createPlaceTileSource } from './places/placeTileSource';
import { openValhallaRouter } from './routing/valhallaRouter';
import { openTerrain } from './terrain/openTerrain';
import { createTileCache } from './tiles/tileCache';
import type { TileSource } from './tiles/tileSource';

const STATEMENT_TIMEOUT_MS = 20_000;

/** The app's dependencies that read one import. */
interface OpenRegion {
  dependencies: Pick<
    ServerDependencies,
    'region' | 'tileSources' | 'terrainOverlays' | 'elevationModel' | 'router' | 'placeRepository'
  >;
  close: () => Promise<void>;
}

export async function openRegion(
  { databaseUrl, tileCacheBytes }: ServerConfig,
  { schema, directory, bounds, elevationAttribution }: FinishedImport,
  logger: Logger,
): Promise<OpenRegion> {
  assertImportReadable(directory);
  // A pool connects on first use, so it needs no closing if one of the next two calls fails.
  const openPool = () =>
    openDatabase(databaseUrl, { schema, statementTimeoutMs: STATEMENT_TIMEOUT_MS });
  const database = openPool();
  // A search or a route must not wait behind tiles.
  const searchDatabase = openPool();
  const elevationIndex = await readImportedElevation(directory);
  const router = await openValhallaRouter(directory, searchDatabase);
  const tileCache = createTileCache({
    disk: {
      importDirectory: directory,
      maxBytes: tileCacheBytes,
      onFailed: (error) => logger.warn({ error: redactError(error) }, 'Cannot use the tile cache'),
    },
  });
  const terrain = openTerrain(elevationIndex, tileCache);
  const { elevationModel } = terrain;
  const enqueueQuery = createFairQueue(MAX_CONNECTION_COUNT);
  const addDatabaseSource = (name: string, source: TileSource) =>
    tileCache.cacheOnDisk(name, {
      ...source,
      getTile: (address, requester) => enqueueQuery(() => source.getTile(address), requester, name),
    });

  return {
    dependencies: {
      region: { bounds, elevationAttribution, elevationResolutionM: elevationModel.resolutionM },
      tileSources: {
        ...terrain.tileSources,
        base: addDatabaseSource('base', createBaseTileSource(database)),
        places: addDatabaseSource('places', createPlaceTileSource(database)),
        junctions: addDatabaseSource(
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
