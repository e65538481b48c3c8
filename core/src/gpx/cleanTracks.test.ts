import {
  changePoints,
  clampIndex,
  createWalk,
  delayPoints,
  importTrack,
  listIndexes,
  movePoints,
  NO_SKIPPED_VALUES,
  omitTimes,
  raisePoints,
  WALK,
} from '@forcella/test/builders/gpxWalk';
import { createPoint } from '@forcella/test/builders/track';
import { expect, it } from 'vitest';

const createPlan = (offsetsM) => offsetsM.map(createPoint);
const getUnevenEastM = (index) => index * 20 + Math.floor(index / 4) * 60;

it.each([
  ['a catch-up after a tunnel', movePoints(WALK, listIndexes(120, 80), 900)],
  [
    'a second segment far away',
    changePoints(movePoints(WALK, [198, 199], 9e4), [198], () => ({ isAfterBreak: true })),
  ],
  ['a planned line that ends with a ferry', omitTimes(movePoints(WALK, [199], 3000))],
  [
    'a fix that is repeated in a tunnel near the end',
    createWalk(undefined, (index) => (index > 100 && index < 195 ? 100 : index) * 10),
  ],
  [
    'a planned line with a straight dead end',
    omitTimes([...WALK.slice(0, 71), createPoint([700, 600, 1270]), ...WALK.slice(70)]),
  ],
  ['a drive home', createWalk(undefined, (index) => index * 10 + clampIndex(index, 150, 50) * 300)],
  ['a walk along the shore', createWalk((index) => Math.max(0, 6 * Math.sin(index / 5)))],
  [
    'a cable car from the beach',
    createWalk(
      (index) => clampIndex(index, 50, 10) * 60,
      (index) => index * 10 + clampIndex(index, 50, 10) * 70,
    ),
  ],
  [
    'a steep cable car, up and straight down',
    createWalk(
      (index) => 900 + (clampIndex(index, 50, 10) - clampIndex(index, 61, 10)) * 59,
      (index) => index * 10 + clampIndex(index, 50, 21) * 27,
    ),
  ],
  ['a night in a hut', delayPoints(WALK, 150, 50_000)],
  ['a night in a hut before the last three points', delayPoints(WALK, 197, 50_000)],
  ['a last point after the drive home', delayPoints(movePoints(WALK, [199], 30_000), 199, 2400)],
  [
    'a level ferry that takes time, and returns to another pier',
    delayPoints(delayPoints(movePoints(WALK, listIndexes(90, 20), 800), 90, 300), 110, 300),
  ],
  [
    'a ferry without times before the last 20 points',
    omitTimes(movePoints(WALK, listIndexes(180, 20), 30_000)),
  ],
  [
    'a signal gap without times before the last 8 points',
    omitTimes(movePoints(WALK, listIndexes(192, 8), 600)),
  ],
  [
    'a cable car without times from its first point',
    omitTimes(raisePoints(movePoints(WALK, [0], 2000), [0], -800)),
  ],
  [
    'a stay on a tower without times, reached in a step of the usual length',
    omitTimes(
      createWalk(
        (index) => 1200 + (index >= 90 && index < 110 ? 150 : 0),
        (index) => index * 10 - clampIndex(index, 90, 19) * 9.9,
      ),
    ),
  ],
  [
    'a planned line with a straight leg of 8 km before its last two points',
    createPlan(listIndexes(0, 100).map((index) => [getUnevenEastM(index), index < 98 ? 0 : 8000])),
  ],
  [
    'a planned dead end that returns beside its start',
    createPlan([
      ...listIndexes(0, 50).map((index) => [getUnevenEastM(index) - 720, 0]),
      [1000, 2000],
      [1005, 10],
      [1050, 0],
      [1060, 0],
    ]),
  ],
  [
    'a planned line down a sea cliff',
    createPlan(listIndexes(0, 60).map((index) => [index * 80, 0, index < 40 ? 90 : 0])),
  ],
  [
    'a planned line that ends on a cliff',
    createPlan(
      listIndexes(0, 60).map((index) => [index * 25, 0, 900 + 90 * clampIndex(index, 57, 2)]),
    ),
  ],
  [
    'a single fix on a summit between two signal gaps',
    delayPoints(
      delayPoints(raisePoints(movePoints(WALK, [90], 900), [90], 600), 90, 5400),
      91,
      3600,
    ),
  ],
  [
    'a planned line of three points to a summit and back',
    [
      [0, 0, 1000],
      [0, 3000, 2000],
      [10, 0, 1000],
    ].map(createPoint),
  ],
  [
    'an altitude that is repeated and then catches up',
    createWalk((index) => 1200 + (index > 20 && index < 120 ? 20 : index)),
  ],
  [
    'an altitude error that fades over ten points',
    createWalk(
      (index) => 1200 + (index < 100 ? 0 : 60 - 6 * clampIndex(index, 100, 10)) + (index % 2) * 2,
    ),
  ],
])('leaves %s as it is', (_, track) => {
  expect(importTrack(track).skipped).toEqual(NO_SKIPPED_VALUES);
});
