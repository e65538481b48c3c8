import { createPoint } from '@forcella/test/builders/track';
import { expect, it } from 'vitest';
import { joinTracks } from './joinTracks';

const createRecordedPart = (...elevationsM) => ({ elevationsM, isFixed: true });
const createRoutedPart = (...elevationsM) => ({ elevationsM, isFixed: false });

function joinElevations(...parts) {
  let northM = 0;
  const trackParts = parts.map(({ elevationsM, isFixed }) => ({
    isFixed,
    track: elevationsM.map((ele, index) => createPoint([0, (northM += index > 0 ? 100 : 0), ele])),
  }));
  return joinTracks(trackParts).map(({ ele }) => ele && Math.round(ele));
}

it('shifts routed parts to meet the recording before them', () => {
  expect(
    joinElevations(
      createRecordedPart(550, 560),
      createRoutedPart(510, 520),
      createRoutedPart(520, 500),
    ),
  ).toEqual([550, 560, 570, 550]);
});

it('shifts a routed part to meet the recording after it', () => {
  expect(joinElevations(createRoutedPart(490, 500), createRecordedPart(550, 560))).toEqual([
    540, 550, 560,
  ]);
});

it('spreads the drift between two recorded parts over the routed part', () => {
  expect(
    joinElevations(
      createRecordedPart(540, 540),
      createRoutedPart(500, 500, 500),
      createRecordedPart(560, 560),
    ),
  ).toEqual([540, 540, 550, 560, 560]);
});

it('shifts nothing for a difference that would not count as ascent', () => {
  expect(joinElevations(createRoutedPart(500, 510), createRoutedPart(512, 600))).toEqual([
    500, 510, 600,
  ]);
});

it('joins a part with no elevations', () => {
  expect(
    joinElevations(createRecordedPart(550, 560), createRoutedPart(undefined, undefined)),
  ).toEqual([550, 560, undefined]);
});
