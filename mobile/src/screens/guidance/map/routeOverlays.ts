import { OVERLAY_SLOTS } from '@forcella/core/map-style/overlaySlots';
import type { RouteIndex } from '@forcella/core/route-index/routeIndex';
import { sliceRoute } from '@forcella/core/route-index/sliceRoute';
import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import { createFeatureSource } from '../../../map/overlays/features';
import { createLineLayers, createTrackFeature } from '../../../map/overlays/lineOverlay';
import { MAP_COLORS } from '../../../styles/theme';
import type { MapOverlay, OverlaySource } from '../../../views/mapDescription';

// The route goes to the map once, in chunks, and an expression grays those that are walked. A fix
// resends only the current chunk. A line gradient would not do: on the phone it has 256 steps.
const MIN_CHUNK_LENGTH_M = 250;
const MAX_CHUNK_COUNT = 2000;
/** Only the chunks just ahead carry arrows, which settles overlaps and crossings. */
const UPCOMING_CHUNK_COUNT = 4;

const ROUTE_ID = 'guidance-route';
const [, CURRENT_CHUNK_LAYER] = createLineLayers('guidance-chunk', {
  'line-color': MAP_COLORS.route,
});
const CURRENT_CHUNK_LAYERS = [CURRENT_CHUNK_LAYER];

function getChunkLengthM({ totalDistanceM }: RouteIndex): number {
  return Math.max(MIN_CHUNK_LENGTH_M, totalDistanceM / MAX_CHUNK_COUNT);
}

export function getChunkIndex(routeIndex: RouteIndex, distanceAlongM: number): number {
  return Math.floor(distanceAlongM / getChunkLengthM(routeIndex));
}

export function createRouteSource(routeIndex: RouteIndex): OverlaySource {
  const lengthM = getChunkLengthM(routeIndex);
  const chunkCount = getChunkIndex(routeIndex, routeIndex.totalDistanceM) + 1;
  return createFeatureSource(
    Array.from({ length: chunkCount }, (_, index) =>
      createTrackFeature(sliceRoute(routeIndex, index * lengthM, (index + 1) * lengthM), { index }),
    ),
  );
}

/** What remains lies on top of what is walked, since the way home may use the same path. */
export function createRouteOverlay(source: OverlaySource, chunkIndex: number): MapOverlay {
  const isRemaining: ExpressionSpecification = ['>', ['get', 'index'], chunkIndex];
  const isUpcoming: ExpressionSpecification = [
    'all',
    ['>=', ['get', 'index'], chunkIndex],
    ['<', ['get', 'index'], chunkIndex + UPCOMING_CHUNK_COUNT],
  ];
  const [casing, line, arrows] = createLineLayers(ROUTE_ID, { 'line-color': MAP_COLORS.route });
  const [, walkedLine] = createLineLayers(`${ROUTE_ID}-walked`, {
    'line-color': MAP_COLORS.walked,
  });
  const layers = [
    casing,
    { ...walkedLine, filter: ['!', isRemaining] satisfies ExpressionSpecification },
    { ...line, filter: isRemaining },
    { ...arrows, filter: isUpcoming },
  ];
  return { id: ROUTE_ID, source, layers, beforeLayerId: OVERLAY_SLOTS.lines };
}

/** Draws the part of the current chunk that lies ahead. */
export function createCurrentChunkOverlay(
  routeIndex: RouteIndex,
  distanceAlongM: number,
): MapOverlay {
  const lengthM = getChunkLengthM(routeIndex);
  const endM = (getChunkIndex(routeIndex, distanceAlongM) + 1) * lengthM;
  const source = createFeatureSource([
    createTrackFeature(sliceRoute(routeIndex, distanceAlongM, endM)),
  ]);
  return {
    id: 'guidance-chunk',
    source,
    layers: CURRENT_CHUNK_LAYERS,
    beforeLayerId: `${ROUTE_ID}-arrows`,
  };
}
