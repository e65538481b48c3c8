import { createPoint } from '@forcella/test/builders/track';
import { describe, expect, it } from 'vitest';
import { getTrackStatistics } from '../statistics/trackStatistics';
import { runToCompletion } from '../tasks/slicedTask';
import { getBounds } from './bounds';
import { createSectionThinner, createTrackSections, getDetailArea } from './trackSections';

const ZIGZAG = Array.from({ length: 20_000 }, (_, index) => ({
  ...createPoint([30 * Math.sin(index * 2), index * 20]),
  ...(index % 3001 === 500 && { isAfterBreak: true }),
}));
const SECTIONS = runToCompletion(createTrackSections(ZIGZAG));

it('covers the track with sections, and none of its breaks', () => {
  const lengthsM = SECTIONS.map(({ points }) => getTrackStatistics(points).distanceM);
  expect(lengthsM.reduce((sum, lengthM) => sum + lengthM)).toBeCloseTo(
    getTrackStatistics(ZIGZAG).distanceM,
    -1.5,
  );
});

describe('createSectionThinner', () => {
  const thinSection = createSectionThinner(SECTIONS, getBounds(ZIGZAG.slice(0, 100)), 2000);

  it('keeps every point in the detail area', () => {
    expect(thinSection(SECTIONS[0])).toEqual(SECTIONS[0].points);
  });

  it('leaves about the target count of points', () => {
    expect(SECTIONS.flatMap(thinSection).length / 2000).toBeCloseTo(1, 1);
  });
});

it('keeps the detail area during a small pan', () => {
  expect(getDetailArea([11.501, 46.501, 11.521, 46.521])).toEqual(
    getDetailArea([11.502, 46.502, 11.522, 46.522]),
  );
});
