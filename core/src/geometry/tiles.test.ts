import fc from 'fast-check';
import { expect, it } from 'vitest';
import { containsCoordinate, expandBounds } from './bounds';
import { countTiles, getTileAddress, getTileBounds, getTileRange, listTiles } from './tiles';

it('finds the tile of the Brandenburg Gate', () => {
  expect(getTileAddress({ lat: 52.51628, lon: 13.37771 }, 17)).toEqual({
    z: 17,
    x: 70406,
    y: 42987,
  });
});

it('clamps the corner of the world to the last tile', () => {
  expect(getTileAddress({ lat: -90, lon: 180 }, 2)).toEqual({ z: 2, x: 3, y: 3 });
});

it('gives a tile whose bounds contain the coordinate', () => {
  const coordinates = fc.record({
    lat: fc.double({ min: -80, max: 80, noNaN: true }),
    lon: fc.double({ min: -180, max: 180, noNaN: true }),
  });
  const property = fc.property(coordinates, fc.nat(16), (coordinate, zoom) => {
    const bounds = expandBounds(getTileBounds(getTileAddress(coordinate, zoom)), 0.001);
    expect(containsCoordinate(bounds, coordinate)).toBe(true);
  });
  fc.assert(property, { seed: 1 });
});

it('lists as many tiles as it counts', () => {
  const range = getTileRange([9.4, 47, 9.7, 47.3], 12);
  expect(listTiles(range)).toHaveLength(countTiles(range));
});
