import {
  changePoints,
  createWalk,
  delayPoints,
  importTrack,
  listIndexes,
  movePoints,
  NO_SKIPPED_VALUES,
  omitTimes,
} from '@forcella/test/builders/gpxWalk';
import { createPoint } from '@forcella/test/builders/track';
import { expect, it } from 'vitest';

const TIMED_WALK = createWalk(undefined, (index) => index * 5);
const UNTIMED_WALK = omitTimes(TIMED_WALK);
const SIMPLIFIED_WALK = omitTimes(
  createWalk(undefined, (index) => index * 12 + Math.floor(index / 4) * 40),
);

const freezePoints = (track, indexes, eastM, northM) =>
  changePoints(track, indexes, ({ ele }) => createPoint([eastM, northM, ele]));

it.each([
  ['a last point 400 m aside', movePoints(UNTIMED_WALK, [199], 400), 1],
  ['three first points 400 m aside', movePoints(UNTIMED_WALK, [0, 1, 2], 400), 3],
  ['eight first points 2 km away', movePoints(UNTIMED_WALK, listIndexes(0, 8), 2000), 8],
  ['eight last points 2 km away', movePoints(UNTIMED_WALK, listIndexes(192, 8), 2000), 8],
  ['an end at a cell tower', freezePoints(UNTIMED_WALK, listIndexes(180, 20), 900, 800), 20],
])('removes %s from a dense recording without times', (_, track, pointCount) => {
  expect(importTrack(track).skipped).toEqual({ ...NO_SKIPPED_VALUES, pointCount });
});

it.each([
  ['a first point 30 km away', movePoints(SIMPLIFIED_WALK, [0], 30_000), 1],
  ['a last point 30 km away', movePoints(SIMPLIFIED_WALK, [199], 30_000), 1],
  ['three first points 300 km away', movePoints(SIMPLIFIED_WALK, [0, 1, 2], 300_000), 3],
  ['a repeated first fix 2 km away', freezePoints(SIMPLIFIED_WALK, [0, 1, 2], 0, 2000), 3],
])('removes %s from a simplified line', (_, track, pointCount) => {
  expect(importTrack(track).skipped).toEqual({ ...NO_SKIPPED_VALUES, pointCount });
});

it('removes a first point 2 km away that is four hours old', () => {
  const track = delayPoints(movePoints(TIMED_WALK, [0], 2000), 1, 4 * 3600);
  expect(importTrack(track).skipped).toEqual({ ...NO_SKIPPED_VALUES, pointCount: 1 });
});
