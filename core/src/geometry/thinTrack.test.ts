import { createPoint } from '@forcella/test/builders/track';
import { expect, it } from 'vitest';
import { splitAtBreaks } from '../model/track';
import { thinTrack } from './thinTrack';

const TRACK = Array.from({ length: 1001 }, (_, index) => createPoint([0, index]));

it('returns a short track as it is', () => {
  expect(thinTrack(TRACK, TRACK.length)).toBe(TRACK);
});

it.each([10, 333, 1000])('keeps about %i points', (targetCount) => {
  expect(Math.abs(thinTrack(TRACK, targetCount).length - targetCount)).toBeLessThanOrEqual(1);
});

it('keeps the ends of every segment', () => {
  const track = TRACK.map((point, index) =>
    index % 347 === 17 ? { ...point, isAfterBreak: true } : point,
  );
  const getEnds = (points) => splitAtBreaks(points).map((segment) => [segment[0], segment.at(-1)]);
  expect(getEnds(thinTrack(track, 10))).toEqual(getEnds(track));
});
