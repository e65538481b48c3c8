import { createPoint } from '@forcella/test/builders/track';
import { expect, it } from 'vitest';
import { runToCompletion } from '../tasks/slicedTask';
import { fillElevationGaps, widenElevationGaps } from './elevationGaps';

const createProfile = (elevationsM) =>
  elevationsM.map((ele, index) => createPoint([index, 0, ele]));

function fillFromTerrain(elevationsM, terrainElevationsM) {
  const track = createProfile(elevationsM);
  const terrain = widenElevationGaps(track).map((point, index) => ({
    ele: terrainElevationsM[index],
    ...point,
  }));
  return runToCompletion(fillElevationGaps(track, terrain)).map(({ ele }) => ele);
}

it('takes the terrain heights for a track with no elevation', () => {
  expect(fillFromTerrain([undefined, undefined], [100, 120])).toEqual([100, 120]);
});

it('shifts a gap to meet the points on both sides', () => {
  expect(fillFromTerrain([140, undefined, 160], [100, 130, 100])).toEqual([140, 180, 160]);
});

it('shifts a gap at an end by the offset of its one neighbour', () => {
  expect(fillFromTerrain([undefined, 150, undefined], [90, 100, 110])).toEqual([140, 150, 160]);
});

it('returns the same track when the terrain is unknown', () => {
  const track = createProfile([100, undefined]);
  expect(runToCompletion(fillElevationGaps(track, widenElevationGaps(track)))).toBe(track);
});
