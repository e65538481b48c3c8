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

it('reduces a long zigzag to at most 40 points', () => {
  const line = Array.from({ length: 100_000 }, (_, index) =>
    createPoint([(index * 37) % 1009, index / 100]),
  );
  expect(createOutline(line).length).toBeLessThanOrEqual(40);
});

it('reduces identical points to the two endpoints', () => {
  expect(createOutline(Array(100).fill(ORIGIN))).toEqual([ORIGIN, ORIGIN]);
});
