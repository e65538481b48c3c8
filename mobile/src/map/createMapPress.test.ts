import { createPoint, ORIGIN } from '@forcella/test/builders/track';
import { createMapPress } from './createMapPress';
import { createPointFeature } from './overlays/features';

const LINE = {
  geometry: { type: 'LineString', coordinates: [] },
  properties: { routeId: 'route' },
};
const HUT = createPointFeature(createPoint([10, 0]), { kind: 'hut', min_zoom: 11 });
const PEAK = createPointFeature(createPoint([30, 0]), { kind: 'peak', min_zoom: 9 });
const POI = createPointFeature(createPoint([20, 0]), { poiId: 'poi' });

it.each([
  ['a point to a line', HUT, LINE],
  ['the nearer of two points', HUT, PEAK],
  ["the user's POI to the base map", POI, HUT],
])('prefers %s in either order', (_, expected, other) => {
  expect(createMapPress(ORIGIN, [expected, other]).featureProperties).toBe(expected.properties);
  expect(createMapPress(ORIGIN, [other, expected]).featureProperties).toBe(expected.properties);
});
