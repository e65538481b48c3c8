import { DEFAULT_VIA_RADIUS_M } from '@forcella/core/api/tourQuery';
import { getDistanceM } from '@forcella/core/geometry/sphere';
import { resolveArea } from './searchArea';

/** Close to the corner of a grid cell, where rounding moves a point furthest. */
const POSITION = { lat: 36.00249, lon: 11.00249 };

const resolveVia = (coordinate, isPublic) =>
  resolveArea(
    { kind: 'via', name: 'Spot', ...coordinate, isPublic },
    { position: null, viewport: null },
  );

it('sends the same query for all private points of a grid cell', () => {
  expect(resolveVia(POSITION, false)).toEqual(resolveVia({ lat: 35.999, lon: 10.998 }, false));
});

it('covers every tour that passes a private point', () => {
  const { via, radiusM } = resolveVia(POSITION, false);
  expect(radiusM).toBeGreaterThan(getDistanceM(via, POSITION) + DEFAULT_VIA_RADIUS_M);
});

it('sends the exact position of a public place', () => {
  expect(resolveVia(POSITION, true).via).toEqual(POSITION);
});
