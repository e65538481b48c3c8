import { createPoint, createTrack, ORIGIN } from '@forcella/test/builders/track';
import { expect, it } from 'vitest';
import { createOutline } from './outline';

it('keeps the corners of a line', () => {
  expect(
    createOutline(
      createTrack(
        [
          [0, 0],
          [0, 1000],
          [1000, 1000],
        ],
        10,
      ),
    ),
  ).toHaveLength(3);
});

it('reduces a long spiral to between 30 and 40 points', () => {
  const line = Array.from({ length: 100_000 }, (_, index) =>
    createPoint([(index / 50) * Math.cos(index / 3000), (index / 50) * Math.sin(index / 3000)]),
  );

  const pointCount = createOutline(line).length;

  expect(pointCount).toBeGreaterThanOrEqual(30);
  expect(pointCount).toBeLessThanOrEqual(40);
});

it('reduces identical points to the two endpoints', () => {
  expect(createOutline(Array(100).fill(ORIGIN))).toEqual([ORIGIN, ORIGIN]);
});
