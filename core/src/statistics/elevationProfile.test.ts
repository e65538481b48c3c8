import { createPoint, createTrack } from '@forcella/test/builders/track';
import { expect, it } from 'vitest';
import { getDistanceM } from '../geometry/sphere';
import { createElevationProfile, getDistanceAtTimeM, getNearestSample } from './elevationProfile';

const OUT_AND_BACK = createTrack(
  [
    [0, 0, 1000],
    [0, 1000, 1200],
    [0, 0, 1000],
  ],
  10,
);

it('has no profile for a track without elevations', () => {
  expect(createElevationProfile([createPoint([0, 0]), createPoint([0, 100])])).toBeNull();
});

it('has no profile for a track without length', () => {
  expect(createElevationProfile([createPoint([0, 0, 10]), createPoint([0, 0, 20])])).toBeNull();
});

it('reports the extreme elevations of the track, not of the samples', () => {
  expect(createElevationProfile(OUT_AND_BACK)).toMatchObject({
    minElevationM: 1000,
    maxElevationM: 1200,
  });
});

it('locates a sample on the track', () => {
  const sample = getNearestSample(createElevationProfile(OUT_AND_BACK), 1750);
  expect(getDistanceM(sample, createPoint([0, 250]))).toBeLessThan(5);
});

it('interpolates across points with no elevation', () => {
  const track = [createPoint([0, 0, 100]), createPoint([0, 500]), createPoint([0, 1000, 200])];
  expect(getNearestSample(createElevationProfile(track), 500).elevationM).toBeCloseTo(150, 0);
});

it('places a time on the return leg of an out-and-back', () => {
  const track = OUT_AND_BACK.map((point, index) => ({ ...point, timestampMs: index * 1000 }));
  expect(getDistanceAtTimeM(createElevationProfile(track), 150_000)).toBeCloseTo(1500, -2);
});
