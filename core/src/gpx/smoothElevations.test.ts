import { createPoint } from '@forcella/test/builders/track';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getTrackStatistics } from '../statistics/trackStatistics';
import { runToCompletion } from '../tasks/slicedTask';
import { smoothElevations } from './smoothElevations';

const LENGTH_M = 12_000;

function createLine(getElevationM, stepM = 12) {
  return Array.from({ length: LENGTH_M / stepM }, (_, index) =>
    createPoint([index * stepM, 0, getElevationM(index * stepM)]),
  );
}

/** Each point keeps nine tenths of the previous error, and adds up to `stepErrorM`. */
function addDrift(track, stepErrorM, seed) {
  const fractions = fc.sample(fc.noBias(fc.integer({ min: -100, max: 100 })), {
    seed,
    numRuns: track.length,
  });
  let errorM = 0;
  return track.map((point, index) => {
    errorM = 0.9 * errorM + (stepErrorM * fractions[index]) / 100;
    return { ...point, ele: point.ele + errorM };
  });
}

const smoothTrack = (track) => runToCompletion(smoothElevations(track));
const getAscentM = (track) => getTrackStatistics(track).ascentM;
const FLAT_WALK = createLine(() => 220);
const SUMMIT_HIKE = createLine((distanceM) => 1300 - Math.abs(distanceM - 6000) / 20);

describe.each([1, 2, 3])('with the drift of seed %i', (seed) => {
  it('a flat walk loses nine tenths of its ascent', () => {
    const track = addDrift(FLAT_WALK, 7, seed);
    expect(getAscentM(smoothTrack(track))).toBeLessThan(getAscentM(track) / 10);
  });

  it('a climb of 300 m keeps its height', () => {
    const ascentM = getAscentM(smoothTrack(addDrift(SUMMIT_HIKE, 7, seed)));
    expect(Math.abs(ascentM - 300)).toBeLessThan(30);
  });

  it('a track whose ascent is mostly real stays as it is', () => {
    const track = createLine((distanceM) => 2500 - Math.abs(distanceM - 6000) / 4);
    expect(smoothTrack(addDrift(track, 7, seed))).toBeNull();
  });

  it('a smoothed track is not smoothed again', () => {
    expect(smoothTrack(smoothTrack(addDrift(SUMMIT_HIKE, 7, seed)))).toBeNull();
  });
});

it('adds no elevation to a point that has none', () => {
  const track = addDrift(FLAT_WALK, 7, 1);
  delete track[0].ele;
  expect(smoothTrack(track)[0]).toEqual(track[0]);
});

describe.each([2, 12, 25, 80])('with a barometer and points %i m apart', (stepM) => {
  it.each([
    ['dunes', (distanceM) => 25 + 25 * Math.sin(distanceM / 60)],
    ['hills of 12 m', (distanceM) => 25 + 6 * Math.sin(distanceM / 50)],
    ['hill repeats', (distanceM) => 500 + 0.2 * Math.abs((distanceM % 300) - 150)],
  ])('%s stay as they are', (_, getElevationM) => {
    expect(smoothTrack(addDrift(createLine(getElevationM, stepM), 0.3, 1))).toBeNull();
  });
});
