import { createTrack } from '@forcella/test/builders/track';
import { describe, expect, it } from 'vitest';
import { getTrackStatistics } from '../statistics/trackStatistics';
import { findApproachDrives, findDrives, findFinalDriveStart, removeRanges } from './drives';

type Leg = [distanceM: number, durationSec: number, riseM?: number];

const WALK: Leg = [600, 500];
const DRIVE: Leg = [3000, 180];
const NIGHT: Leg = [10, 36_000];

/** Creates a track due east with ten points per leg. */
function createTimedTrack(legs: Leg[]) {
  const samples = [{ eastM: 0, timeSec: 0, elevationM: 1000 }];
  for (const [distanceM, durationSec, riseM = 0] of legs) {
    for (let count = 0; count < 10; count++) {
      const { eastM, timeSec, elevationM } = samples.at(-1);
      samples.push({
        eastM: eastM + distanceM / 10,
        timeSec: timeSec + durationSec / 10,
        elevationM: elevationM + riseM / 10,
      });
    }
  }
  return createTrack(samples.map(({ eastM, elevationM }) => [eastM, 0, elevationM])).map(
    (point, index) => ({ ...point, timestampMs: samples[index].timeSec * 1000 }),
  );
}

function measureWithoutDrives(legs: Leg[], activity = 'hiking', fromIndex = 0) {
  const track = createTimedTrack(legs);
  return getTrackStatistics(removeRanges(track, findDrives(track, fromIndex, activity)));
}

describe('a drive', () => {
  it('adds no distance, ascent or time', () => {
    expect(measureWithoutDrives([WALK, [3000, 180, 200], WALK])).toMatchObject({
      distanceM: expect.closeTo(1200, -1),
      ascentM: 0,
      durationSec: 1000,
    });
  });

  it('includes its slowdowns and a short last stretch', () => {
    const legs: Leg[] = [WALK, DRIVE, [300, 120], [400, 40], WALK];
    expect(measureWithoutDrives(legs).distanceM).toBeCloseTo(1200, -1);
  });

  it('includes the night before the next drive', () => {
    expect(measureWithoutDrives([WALK, DRIVE, NIGHT, DRIVE, WALK]).durationSec).toBe(1000);
  });

  it('does not include a walk before the next drive', () => {
    expect(measureWithoutDrives([DRIVE, WALK, DRIVE]).distanceM).toBeCloseTo(600, -1);
  });

  it('does not extend to a position that jumps by 20 m on the walk after it', () => {
    expect(measureWithoutDrives([DRIVE, [180, 150], [20, 2]]).distanceM).toBeCloseTo(200, -1);
  });

  it('does not extend to a descent on a bike that begins at the car', () => {
    const legs: Leg[] = [DRIVE, [5, 120], [995, 90, -100]];
    expect(measureWithoutDrives(legs, 'mountainBiking').distanceM).toBeCloseTo(1000, -1);
  });

  it('stays if it lies before fromIndex', () => {
    expect(measureWithoutDrives([DRIVE, WALK], 'hiking', 10).distanceM).toBeCloseTo(3600, -1);
  });

  it.each(['mountainBiking', 'roadCycling', 'skiTouring'])('is found after %s', (activity) => {
    expect(measureWithoutDrives([WALK, DRIVE], activity).distanceM).toBeCloseTo(600, -1);
  });

  it('is found downhill after a hike', () => {
    expect(measureWithoutDrives([WALK, [3000, 180, -200]]).distanceM).toBeCloseTo(600, -1);
  });
});

it.each<[string, string, Leg]>([
  ['running', 'a fast run', [3000, 500]],
  ['roadCycling', 'a fast level ride', [3000, 230]],
  ['roadCycling', 'a descent', [3000, 150, -200]],
  ['skiTouring', 'a descent', [3000, 150, -900]],
])('keeps the points of %s: %s', (activity, _, leg) => {
  expect(measureWithoutDrives([WALK, leg, WALK], activity).distanceM).toBeCloseTo(4200, -1);
});

const TRANSFER: Leg = [300, 400];

function removeApproachDrives(track, activity) {
  return removeRanges(track, findApproachDrives(track, activity));
}

describe('the way to a route', () => {
  it.each([
    ['a drive from home', [TRANSFER, DRIVE, TRANSFER], 20],
    ['two drives with an errand between them', [DRIVE, TRANSFER, DRIVE, TRANSFER], 30],
  ])('begins at the end of %s', (_, legs, startIndex) => {
    const track = createTimedTrack(legs);
    expect(removeApproachDrives(track, 'hiking')).toEqual(track.slice(startIndex));
  });

  it('keeps a walk before the drive', () => {
    const track = removeApproachDrives(createTimedTrack([WALK, DRIVE, TRANSFER]), 'hiking');
    expect(getTrackStatistics(track).distanceM).toBeCloseTo(900, -1);
  });

  it.each(['roadCycling', 'hiking'])('keeps a bike ride to a route for %s', (activity) => {
    const track = createTimedTrack([
      [5000, 500],
      [2000, 120, -150],
    ]);
    expect(findApproachDrives(track, activity)).toEqual([]);
  });

  it('includes the slow mountain road at the end of a drive', () => {
    const track = createTimedTrack([DRIVE, [4000, 600, 400], TRANSFER]);
    expect(removeApproachDrives(track, 'hiking')).toEqual(track.slice(20));
  });
});

describe('findFinalDriveStart', () => {
  it.each([
    ['a drive home', [WALK, DRIVE, TRANSFER]],
    ['two drives with an errand between them', [WALK, DRIVE, TRANSFER, DRIVE]],
  ])('returns the first point of %s', (_, legs) => {
    const track = createTimedTrack(legs);
    expect(findFinalDriveStart(track, 'hiking')).toBe(track[10]);
  });

  it.each([
    ['a walk', [WALK]],
    ['a walk after the drive', [WALK, DRIVE, WALK]],
    ['a drive with no walk before it', [TRANSFER, DRIVE]],
    ['an empty track', null],
  ])('returns undefined for %s', (_, legs) => {
    expect(findFinalDriveStart(legs ? createTimedTrack(legs) : [], 'hiking')).toBeUndefined();
  });
});
