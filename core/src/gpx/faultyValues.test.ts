import { createGpxText, createGpxWaypoint } from '@forcella/test/builders/gpx';
import { createPoint } from '@forcella/test/builders/track';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { offsetCoordinate } from '../geometry/sphere';
import { getTrackStatistics } from '../statistics/trackStatistics';
import { runToCompletion } from '../tasks/slicedTask';
import { importGpx } from './importGpx';

const START_MS = Date.UTC(2024, 6, 1, 8);
const NO_SKIPPED_VALUES = { pointCount: 0, elevationCount: 0, timeCount: 0, noisyProfileCount: 0 };

/** 200 points, 10 s apart, heading east. */
function createWalk(getElevationM = (index) => 1200 + index, getEastM = (index) => index * 10) {
  return Array.from({ length: 200 }, (_, index) => ({
    ...createPoint([getEastM(index), 0, getElevationM(index)]),
    timestampMs: START_MS + index * 10_000,
  }));
}

const listIndexes = (start, count) => Array.from({ length: count }, (_, index) => start + index);
const clampIndex = (index, start, count) => Math.min(count, Math.max(0, index - start));
const omitTimes = (track) => track.map((point) => ({ ...point, timestampMs: undefined }));
const changePoints = (track, indexes, getChanges) =>
  track.map((point, index) =>
    indexes.includes(index) ? { ...point, ...getChanges(point) } : point,
  );
const movePoints = (track, indexes, northM) =>
  changePoints(track, indexes, (point) => offsetCoordinate(point, 0, northM));
const raisePoints = (track, indexes, riseM) =>
  changePoints(track, indexes, ({ ele }) => ({ ele: ele + riseM }));
const delayPoints = (track, startIndex, delaySec) =>
  changePoints(track, listIndexes(startIndex, track.length), ({ timestampMs }) => ({
    timestampMs: timestampMs + delaySec * 1000,
  }));

function importTrack(track) {
  const bytes = Buffer.from(createGpxText({ routes: [{ name: 'Walk', track }] }));
  const { routes, skipped } = runToCompletion(importGpx(bytes, 'walk.gpx'));
  return { track: routes[0].track, skipped };
}

const WALK = createWalk();

describe.each([
  ['with times', WALK],
  ['without times', omitTimes(WALK)],
])('a walk %s', (_, walk) => {
  const cleanTrack = importTrack(walk).track;

  function expectPointsRemoved(track, indexes) {
    expect(importTrack(track)).toEqual({
      track: cleanTrack.filter((_, index) => !indexes.includes(index)),
      skipped: { ...NO_SKIPPED_VALUES, pointCount: indexes.length },
    });
  }

  function expectElevationsRemoved(track, indexes) {
    expect(importTrack(track)).toEqual({
      track: changePoints(cleanTrack, indexes, () => ({ ele: undefined })),
      skipped: { ...NO_SKIPPED_VALUES, elevationCount: indexes.length },
    });
  }

  it.each([[[0]], [[70]], [[199]], [listIndexes(0, 150)]])('loses its points at 0,0', (indexes) => {
    expectPointsRemoved(
      changePoints(walk, indexes, () => ({ lat: 0, lon: 0 })),
      indexes,
    );
  });

  it.each([[[0]], [[70, 71, 72]], [[199]]])(
    'loses the points %j that are 30 km away',
    (indexes) => {
      expectPointsRemoved(movePoints(walk, indexes, 30_000), indexes);
    },
  );

  it('loses up to three far points, wherever they are', () => {
    const indexSets = fc.uniqueArray(fc.nat(199), { maxLength: 3 });
    const property = fc.property(
      indexSets,
      fc.integer({ min: 6000, max: 2e6 }),
      (indexes, northM) => expectPointsRemoved(movePoints(walk, indexes, northM), indexes),
    );
    fc.assert(property, { seed: 1 });
  });

  it('loses a point 400 m aside', () => {
    expectPointsRemoved(movePoints(walk, [70], 400), [70]);
  });

  it('loses a stale fix that is repeated at its start', () => {
    const indexes = listIndexes(0, 8);
    expectPointsRemoved(
      changePoints(walk, indexes, () => createPoint([0, 30_000])),
      indexes,
    );
  });

  it('loses eight different stale points at its start', () => {
    const indexes = listIndexes(0, 8);
    expectPointsRemoved(movePoints(walk, indexes, 30_000), indexes);
  });

  it.each([
    ['builds up evenly', [100, 200, 300, 200, 100]],
    ['scatters for 25 points', listIndexes(0, 25).map((index) => 200 + ((index * 370) % 600))],
  ])('loses the elevations of a spike that %s', (_, risesM) => {
    const track = walk.map((point, index) => ({
      ...point,
      ele: point.ele + (risesM[index - 50] ?? 0),
    }));
    expectElevationsRemoved(track, listIndexes(50, risesM.length));
  });

  it('loses up to three altitude spikes, wherever they are', () => {
    const indexSets = fc.uniqueArray(fc.nat(199), { maxLength: 3 });
    const property = fc.property(
      indexSets,
      fc.constantFrom(-900, -150, 150, 3000),
      (indexes, riseM) => expectElevationsRemoved(raisePoints(walk, indexes, riseM), indexes),
    );
    fc.assert(property, { seed: 1 });
  });

  it.each([
    ['a small spike', [50], 40],
    ['a spike that lasts 30 points', listIndexes(50, 30), 400],
    ['a cold start', listIndexes(0, 15), -300],
  ])('loses the elevations of %s', (_, indexes, riseM) => {
    expectElevationsRemoved(raisePoints(walk, indexes, riseM), indexes);
  });

  it.each([200, -200, 100])(
    'counts no climb for a barometer that is recalibrated by %i m',
    (riseM) => {
      const { track, skipped } = importTrack(raisePoints(walk, listIndexes(100, 100), riseM));
      const changesM = track.slice(1).map(({ ele }, index) => ele - track[index].ele);
      expect(changesM).toEqual(listIndexes(0, 199).map((index) => (index === 99 ? 0 : 1)));
      expect(skipped).toEqual({ ...NO_SKIPPED_VALUES, noisyProfileCount: 1 });
    },
  );

  it('keeps the elevations on the longer side of a recalibration', () => {
    const { track } = importTrack(raisePoints(walk, listIndexes(0, 60), 150));
    expect(track.slice(60)).toEqual(cleanTrack.slice(60));
  });

  it('loses a stale first point that is 2 km away', () => {
    expectPointsRemoved(movePoints(walk, [0], 2000), [0]);
  });

  it('loses a long run of elevations at -1 m', () => {
    const indexes = listIndexes(0, 150);
    expectElevationsRemoved(
      changePoints(walk, indexes, () => ({ ele: -1 })),
      indexes,
    );
  });

  it.each([[[0]], [[20, 60, 61]], [listIndexes(10, 180)]])(
    'loses its zero elevations',
    (indexes) => {
      expectElevationsRemoved(
        changePoints(walk, indexes, () => ({ ele: 0 })),
        indexes,
      );
    },
  );
});

it('removes 20 points at a cell tower 800 m away', () => {
  expect(importTrack(movePoints(WALK, listIndexes(90, 20), 800)).skipped.pointCount).toBe(20);
});

it('removes a point that is 150 m aside for ten seconds', () => {
  expect(importTrack(movePoints(WALK, [90], 150)).skipped.pointCount).toBe(1);
});

it('removes 25 points at the start that no train connects with the rest', () => {
  expect(importTrack(movePoints(WALK, listIndexes(0, 25), 50_000)).skipped.pointCount).toBe(25);
});

it.each([0, 90, 192])('removes eight elevations that are 60 m off, from point %i', (index) => {
  expect(importTrack(raisePoints(WALK, listIndexes(index, 8), 60)).skipped.elevationCount).toBe(8);
});

it('smooths elevations that scatter throughout, and says so', () => {
  const { track, skipped } = importTrack(createWalk((index) => 200 + ((index * index) % 13)));
  expect(getTrackStatistics(track).ascentM).toBeLessThan(15);
  expect(skipped).toEqual({ ...NO_SKIPPED_VALUES, noisyProfileCount: 1 });
});

it.each([
  ['one cell tower', () => 3000],
  ['scattered positions', ({ ele }) => 3000 + ((ele * 7919) % 50_000)],
])('removes every second point when those are at %s', (_, getNorthM) => {
  const indexes = listIndexes(0, 100).map((index) => 2 * index + 1);
  const { track } = importTrack(
    changePoints(WALK, indexes, (point) => createPoint([500, getNorthM(point)])),
  );
  expect(track).toEqual(importTrack(WALK).track.filter((_, index) => index % 2 === 0));
});

describe('a flat walk with the ordinary scatter of a phone', () => {
  const walk = createWalk((index) => 200 + ((index * index) % 13) * 0.75);

  it('keeps them while it has no spike', () => {
    expect(importTrack(walk).track.map(({ ele }) => ele)).toEqual(walk.map(({ ele }) => ele));
  });

  it('is smoothed once it has a spike, and the import says so', () => {
    const { track, skipped } = importTrack(raisePoints(walk, [50], 200));
    expect(getTrackStatistics(track).ascentM).toBeLessThan(15);
    expect(skipped).toEqual({ ...NO_SKIPPED_VALUES, elevationCount: 1, noisyProfileCount: 1 });
  });
});

describe('the first point after a rest of two hours', () => {
  const walk = delayPoints(WALK, 170, 7200);

  it('is removed alone when it is at a cell tower', () => {
    expect(importTrack(movePoints(walk, [170], 3000)).skipped.pointCount).toBe(1);
  });

  it('loses its elevation alone when that is 300 m off', () => {
    expect(importTrack(raisePoints(walk, [170], 300)).skipped.elevationCount).toBe(1);
  });
});

it('removes a stale fix at the start of a later segment', () => {
  const track = movePoints(WALK, listIndexes(101, 99), 4000);
  track[100] = { ...track[100], isAfterBreak: true };
  expect(importTrack(track).skipped).toEqual({ ...NO_SKIPPED_VALUES, pointCount: 1 });
});

it('removes a time that is an hour ahead', () => {
  const track = changePoints(WALK, [80], ({ timestampMs }) => ({
    timestampMs: timestampMs + 3_600_000,
  }));
  expect(getTrackStatistics(importTrack(track).track).durationSec).toBe(1990);
});

it('removes a first point from before the drive to the trailhead', () => {
  const track = delayPoints(raisePoints(movePoints(WALK, [0], 30_000), [0], -700), 1, 2400);
  expect(importTrack(track).skipped).toEqual({ ...NO_SKIPPED_VALUES, pointCount: 1 });
});

it('removes a first point from the day before', () => {
  const track = movePoints(WALK, [0], 30_000);
  track[0].timestampMs -= 86_400_000;
  expect(importTrack(track).track[0].timestampMs).toBe(START_MS + 10_000);
});

it.each([0, 80, 199])('removes the time of a stale clock at point %i', (index) => {
  const { track, skipped } = importTrack(
    changePoints(WALK, [index], () => ({ timestampMs: Date.UTC(2004, 10) })),
  );
  expect(track[index].timestampMs).toBeUndefined();
  expect(skipped).toEqual({ ...NO_SKIPPED_VALUES, timeCount: 1 });
});

it('removes the peak of a spike that decays', () => {
  const risesM = { 50: 190, 51: 60, 52: 40, 53: 20 };
  const { track } = importTrack(createWalk((index) => 300 + index / 10 + (risesM[index] ?? 0)));
  expect(track[50].ele).toBeUndefined();
});

it('moves the break of a removed point to the next one', () => {
  const track = changePoints(WALK, [50], () => ({ lat: 0, lon: 0, isAfterBreak: true }));
  expect(importTrack(track).track[50].isAfterBreak).toBe(true);
});

it('treats a track of nothing but zeros as one without elevations', () => {
  expect(importTrack(createWalk(() => 0))).toEqual(importTrack(createWalk(() => undefined)));
});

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

it('skips a waypoint at 0,0', () => {
  const waypoints = [
    createGpxWaypoint({ lat: 0, lon: 0 }),
    createGpxWaypoint({ lat: 42.7, lon: 0 }),
  ];
  const bytes = Buffer.from(createGpxText({ waypoints }));
  expect(runToCompletion(importGpx(bytes, 'points.gpx'))).toMatchObject({
    waypoints: [{ lat: 42.7, lon: 0 }],
    skipped: { pointCount: 1 },
  });
});
