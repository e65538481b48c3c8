import { createElevationProfile } from '@forcella/core/statistics/elevationProfile';
import { createPoint } from '@forcella/test/builders/track';
import { clipToKnownRanges } from './knownRanges';

const RANGE = { startM: 100, endM: 1900 };

function clipRange(elevationsM) {
  const track = elevationsM.map((ele, index) => createPoint([0, index * 1000, ele]));
  return clipToKnownRanges(createElevationProfile(track), [RANGE]);
}

it('keeps a range between distant points that have elevations', () => {
  expect(clipRange([500, 600, 700])).toEqual([RANGE]);
});

it('ends a range just after the last elevation', () => {
  expect(clipRange([500, 600, undefined])).toEqual([
    { startM: 100, endM: expect.closeTo(1045, -1) },
  ]);
});
