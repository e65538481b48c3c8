import { findMinimum } from '../findMinimum';
import type { NetworkWay } from '../network/layOutWays';
import type { Places } from '../network/locatePlaces';
import type { PlaceId } from '../network/places';
import { UNGRADED_PATH, WINTER_CLOSURE } from '../network/wayTypes';
import type { SampleOsmNode, SampleOsmWay, SampleTags } from '../osmData';

const GUIDEPOST = { tourism: 'information', information: 'guidepost' };

/** Each lies on the way from one place to the next, at this fraction of its nodes. */
const WAYSIDE_FEATURES: [from: PlaceId, to: PlaceId, fraction: number, tags: SampleTags][] = [
  ['oberlarch', 'valleyStation', 0.1, { highway: 'bus_stop', name: 'Oberlarch Post' }],
  ['stOswin', 'oswinSouth', 0.1, { highway: 'bus_stop', name: 'St. Oswin Kirche' }],
  ['pradell', 'southEnd', 0.1, { highway: 'bus_stop', name: 'Pradell Dorf' }],
  ['faldFork', 'innerfald', 0.98, { highway: 'bus_stop', name: 'Innerfald' }],
  ['gorgeMouth', 'lakeParking', 0.98, { highway: 'bus_stop', name: 'Zirmsee' }],
  ['chapel', 'pulpit', 0.5, { amenity: 'shelter', shelter_type: 'weather_shelter' }],
  ['lakeSaddle', 'oxSaddle', 0.5, { shelter_type: 'basic_hut', name: 'Falkenbiwak' }],
  ['stOswin', 'forestEdge', 0.5, { amenity: 'drinking_water' }],
  ['forcella', 'larchhorn', 0.8, { ladder: 'yes' }],
  ['zirmHut', 'zirmkofel', 0.7, { safety_rope: 'yes' }],
  ['waterfall', 'horseAlp', 0.1, { barrier: 'gate', ...WINTER_CLOSURE }],
  ['stOswin', 'forestEdge', 0.99, GUIDEPOST],
  ['pulpit', 'ferrataBase', 0.99, GUIDEPOST],
  ['topStation', 'pastureFork', 0.99, { ...GUIDEPOST, name: 'Almkreuz' }],
  ['horseAlp', 'hunterFork', 0.99, { ...GUIDEPOST, name: 'Jägerrast' }],
  ['chapel', 'larchHut', 0.4, { highway: 'emergency_access_point', ref: 'LT-12' }],
  ['innerfald', 'faldAlp', 0.5, { highway: 'emergency_access_point', ref: 'LT-20' }],
];

/** Keeps the ford off the junctions at the ends of its path. */
const FORD_MARGIN_POINTS = 5;
const SANCTUARY_RADIUS_M = 280;
const SANCTUARY_CORNER_COUNT = 9;

export function createWaysideNodes(ways: NetworkWay[], places: Places): SampleOsmNode[] {
  const isAt = ({ x, y }: SampleOsmNode['point'], id: PlaceId) =>
    Math.hypot(x - places[id].point.x, y - places[id].point.y) < 1;
  return WAYSIDE_FEATURES.map(([from, to, fraction, tags]) => {
    const way = ways.find(
      ({ points }) => isAt(points[0], from) && isAt(points[points.length - 1], to),
    );
    if (!way) throw new Error(`from and to must be the ends of a way, received ${from} and ${to}`);
    return { point: way.points[1 + Math.floor(fraction * (way.points.length - 2))], tags };
  });
}

/** Lies where an ungraded path comes nearest to a stream. */
export function createFord(ways: NetworkWay[], waterways: SampleOsmWay[]): SampleOsmNode {
  const waterPoints = waterways.flatMap(({ points }) => points);
  const pathPoints = ways.flatMap(({ link, points }) =>
    link.type === UNGRADED_PATH ? points.slice(FORD_MARGIN_POINTS, -FORD_MARGIN_POINTS) : [],
  );
  const point = findMinimum(pathPoints, ({ x, y }) =>
    waterPoints.reduce(
      (min, water) => Math.min(min, Math.hypot(water.x - x, water.y - y)),
      Infinity,
    ),
  );
  return { point, tags: { ford: 'yes' } };
}

/** Lies between the ends of the path that is closed in winter. */
export function createSanctuary({ waterfall, horseAlp }: Places): SampleOsmWay {
  const corners = Array.from({ length: SANCTUARY_CORNER_COUNT }, (_, index) => {
    const angleRad = (2 * Math.PI * index) / SANCTUARY_CORNER_COUNT;
    return {
      x: (waterfall.point.x + horseAlp.point.x) / 2 + SANCTUARY_RADIUS_M * Math.cos(angleRad),
      y: (waterfall.point.y + horseAlp.point.y) / 2 + SANCTUARY_RADIUS_M * Math.sin(angleRad),
    };
  });
  return {
    points: [...corners, corners[0]],
    tags: {
      boundary: 'protected_area',
      protect_class: '14',
      name: 'Wildruhezone Rossboden',
      ...WINTER_CLOSURE,
    },
  };
}
