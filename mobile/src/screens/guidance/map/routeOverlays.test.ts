import { createRoute, SHAPES } from '@forcella/test/builders/progress';
import { featureFilter } from '@maplibre/maplibre-gl-style-spec';
import { MAP_COLORS } from '../../../styles/theme';
import { createRouteOverlay, createRouteSource, getChunkIndex } from './routeOverlays';

it('draws the way home on top of the walked way out on the same path', () => {
  const routeIndex = createRoute(SHAPES.outAndBack);
  const { layers } = createRouteOverlay(
    createRouteSource(routeIndex),
    getChunkIndex(routeIndex, 2000),
  );
  const chunksOnPath = [1100, 2900].map((distanceAlongM) => ({
    type: 'LineString',
    properties: { index: getChunkIndex(routeIndex, distanceAlongM) },
  }));
  const colors = layers
    .filter(({ type, filter }) => type === 'line' && filter)
    .filter(({ filter }) =>
      chunksOnPath.some((chunk) => featureFilter(filter).filter({ zoom: 15 }, chunk)),
    )
    .map(({ paint }) => paint['line-color']);
  expect(colors).toEqual([MAP_COLORS.walked, MAP_COLORS.route]);
});
