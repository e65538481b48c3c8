import { createMemoryPlaceRepository } from '@forcella/dev/fake-server/memoryPlaceRepository';
import { createMemoryTourRepository } from '@forcella/dev/fake-server/memoryTourRepository';
import { createApp, type ServerDependencies } from '@forcella/server/createApp';
import type { TileSource } from '@forcella/server/tiles/tileSource';
import { pino } from 'pino';

const EMPTY_TILE_SOURCE: TileSource = { contentType: 'image/png', getTile: async () => null };

/** Creates the real app on data sources that are empty, unless `overrides` replace them. */
export function createTestApp(overrides: Partial<ServerDependencies> = {}) {
  return createApp({
    logger: pino({ enabled: false }),
    region: { bounds: [11, 46, 12, 47], elevationResolutionM: 30, elevationAttribution: '' },
    tourRepository: createMemoryTourRepository([]),
    placeRepository: createMemoryPlaceRepository([]),
    tileSources: {},
    terrainOverlays: { slope: EMPTY_TILE_SOURCE, getShadowSource: () => EMPTY_TILE_SOURCE },
    router: { findLeg: async () => ({ status: 'noConnection' }) },
    elevationModel: { getElevations: async (coordinates) => coordinates.map(() => undefined) },
    checkHealth: async () => {},
    ...overrides,
  });
}
