import { createGpxText, createGpxWaypoint } from '@forcella/test/builders/gpx';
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
  START_MS,
  WALK,
} from '@forcella/test/builders/gpxWalk';
import { createPoint } from '@forcella/test/builders/track';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getTrackStatistics } from '../statistics/trackStatistics';
import { runToCompletion } from '../tasks/slicedTask';
import { importGpx } from './importGpx';

function createExpectations(walk) {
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

  return { expectPointsRemoved, expectElevationsRemoved };
}

describe.each([
  ['with times', WALK],
  ['without times', omitTimes(WALK)],
])('a walk %s', (_, walk) => {
  const { expectPointsRemoved, expectElevationsRemoved } = createExpectations(walk);

  it.each([[[0]], [[70]], [[199]], [listIndexes(0, 150)]])('loses its points at 0,0', (indexes) => {
    expectPointsRemoved(
      changePoints(walk, indexes, () => ({ lat: 0, lon: 0 })),
      indexes,
    );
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

  it.each([[[70]], [[70, 71, 72]], [[20, 90, 150]]])(
    'loses its inner points %j at any distance',
    (indexes) => {
      const property = fc.property(fc.integer({ min: 200, max: 2e6 }), (northM) =>
        expectPointsRemoved(movePoints(walk, indexes, northM), indexes),
      );
      fc.assert(property, { seed: 1, numRuns: 30 });
    },
  );

  it.each([
    ['longitude 0', { lon: 0 }],
    ['latitude 0', { lat: 0 }],
    ['90,180', { lat: 90, lon: 180 }],
  ])('loses a first and a last point at %s', (_, position) => {
    expectPointsRemoved(
      changePoints(walk, [0, 199], () => position),
      [0, 199],
    );
  });

  it('loses a run at 90,180 during a signal gap', () => {
    const indexes = listIndexes(70, 20);
    const walkWithGap = movePoints(walk, listIndexes(90, 110), 900);
    createExpectations(walkWithGap).expectPointsRemoved(
      changePoints(walkWithGap, indexes, () => ({ lat: 90, lon: 180 })),
      indexes,
    );
  });

  it('keeps a rest at its end that follows a spike', () => {
    const restingWalk = changePoints(walk, listIndexes(150, 50), () =>
      createPoint([1490, 0, 1349]),
    );
    createExpectations(restingWalk).expectPointsRemoved(
      movePoints(restingWalk, [160], 3000),
      [160],
    );
  });

  it.each([
    ['a dip', [50], -40],
    ['two small spikes', [50, 120], 40],
    ['a spike that is higher than any lift', [50], 400],
    ['a spike that lasts 30 points', listIndexes(50, 30), 400],
    ['a cold start that is lower than any lift', listIndexes(0, 15), -600],
  ])('loses the elevations of %s', (_, indexes, riseM) => {
    expectElevationsRemoved(raisePoints(walk, indexes, riseM), indexes);
  });

  it('counts no climb for a lasting step that is higher than any lift', () => {
    expect(
      getTrackStatistics(importTrack(raisePoints(walk, listIndexes(100, 100), 400)).track).ascentM,
    ).toBeLessThan(200);
  });

  it('loses a run of elevations at -500 m', () => {
    const indexes = listIndexes(0, 150);
    expectElevationsRemoved(
      changePoints(walk, indexes, () => ({ ele: -500 })),
      indexes,
    );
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

  it('loses a point 8 km away that also has another elevation', () => {
    expectPointsRemoved(raisePoints(movePoints(walk, [70], 8000), [70], -500), [70]);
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
    expect(track.slice(60)).toEqual(importTrack(walk).track.slice(60));
  });

  it('loses a stale first point that is 2 km away', () => {
    expectPointsRemoved(movePoints(walk, [0], 2000), [0]);
  });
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

it('removes a first point from last week that is only 2 km away', () => {
  const track = movePoints(WALK, [0], 2000);
  track[0].timestampMs -= 7 * 86_400_000;
  expect(importTrack(track).skipped).toEqual({ ...NO_SKIPPED_VALUES, pointCount: 1 });
});

it('removes a stale first point from a recording that is mostly at rest', () => {
  const walk = createWalk(undefined, (index) => index * 0.05 + clampIndex(index, 140, 60) * 10);
  expect(importTrack(movePoints(walk, [0], 30_000)).skipped.pointCount).toBe(1);
});

describe('a recording without times, with steps of 100 m', () => {
  const walk = omitTimes(createWalk(undefined, (index) => index * 100));
  const { expectPointsRemoved } = createExpectations(walk);

  it.each([
    ['that it visits twice', [40, 120]],
    ['while it advances', listIndexes(90, 4)],
  ])('loses the points at a cell tower %s', (_, indexes) => {
    expectPointsRemoved(
      changePoints(walk, indexes, ({ ele }) => createPoint([9000, 5000, ele])),
      indexes,
    );
  });
});

it('shifts no elevation where a ride cancels a step that is too high for a lift', () => {
  // The steps to points 100 and 140 are as short as those of a lift.
  const walk = createWalk(
    undefined,
    (index) => index * 10 - (clampIndex(index, 99, 1) + clampIndex(index, 139, 1)) * 8,
  );
  const track = omitTimes(
    raisePoints(raisePoints(walk, listIndexes(100, 100), 345), listIndexes(140, 60), -310),
  );
  expect(importTrack(track).skipped).toEqual(NO_SKIPPED_VALUES);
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
