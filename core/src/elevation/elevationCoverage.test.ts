import { createPoint } from '@forcella/test/builders/track';
import { expect, it } from 'vitest';
import { getElevationCoverage } from './elevationCoverage';

const createLine = (elevationsM) =>
  elevationsM.map((ele, index) => createPoint([0, index * 40, ele ?? undefined]));

it.each([
  ['complete', 'all elevations', [1, 2, 3]],
  ['complete', 'several short gaps', [null, 1, null, 2, null, 3]],
  ['partial', 'a long gap', [1, null, null, 2]],
  ['partial', 'a long gap at the start', [null, null, null, 1]],
  ['partial', 'a long gap at the end', [1, null, null, null]],
  ['none', 'no elevation', [null, null]],
])('is %s for a track with %s', (expected, _title, elevationsM) => {
  expect(getElevationCoverage(createLine(elevationsM))).toBe(expected);
});

it('does not count the jump across a break as a gap', () => {
  const track = [createPoint([0, 0, 1]), { ...createPoint([0, 900]), isAfterBreak: true }];
  expect(getElevationCoverage(track)).toBe('complete');
});
