import { createPoint, createTrack, ORIGIN } from '@forcella/test/builders/track';
import { describe, expect, it } from 'vitest';
import { getDistanceM } from '../geometry/sphere';
import { sumValues } from '../math/sumValues';
import { getTrackStatistics } from '../statistics/trackStatistics';
import { runToCompletion } from '../tasks/slicedTask';
import { RouteTooLongError, splitIntoSegments } from './routeSegments';

const splitTrack = (track) => runToCompletion(splitIntoSegments(track, 'hiking'));
const listLengthsM = (track) =>
  splitTrack(track).map(({ line }) => Math.round(getTrackStatistics(line).distanceM));
const FLAT_THEN_STEEP = createTrack(
  [
    [0, 0, 500],
    [0, 1000, 500],
    [0, 1950, 800],
  ],
  10,
);

describe('splitIntoSegments', () => {
  it.each([7, Infinity])('cuts every 100 m with points %d m apart', (spacingM) => {
    expect(
      listLengthsM(
        createTrack(
          [
            [0, 0],
            [0, 250],
          ],
          spacingM,
        ),
      ),
    ).toEqual([100, 100, 50]);
  });

  it('puts the center halfway along a segment', () => {
    const [{ center }] = splitTrack(
      createTrack([
        [0, 0],
        [0, 10],
        [0, 80],
      ]),
    );

    expect(getDistanceM(ORIGIN, center)).toBeCloseTo(40);
  });

  it('leaves out the jump across a break', () => {
    const afterBreak = { ...createPoint([0, 5000]), isAfterBreak: true };

    expect(
      listLengthsM([ORIGIN, createPoint([0, 30]), afterBreak, createPoint([0, 5040])]),
    ).toEqual([30, 40]);
  });

  it('has no segments for a track of no length', () => {
    expect(splitTrack([ORIGIN, ORIGIN])).toEqual([]);
  });

  it('adds up to three hours for 1,500 m of steep descent', () => {
    const segments = splitTrack([createPoint([0, 0, 2000]), createPoint([0, 7500, 500])]);

    expect(sumValues(segments.map(({ durationSec }) => durationSec))).toBeCloseTo(3 * 3600);
  });

  it('gives each segment the time of its own gradient', () => {
    const segments = splitTrack(FLAT_THEN_STEEP);

    expect([5, 15].map((index) => Math.round(segments[index].durationSec))).toEqual([90, 316]);
  });

  it('refuses a track of over 400 km', () => {
    expect(() => splitTrack([ORIGIN, createPoint([0, 401_000])])).toThrow(RouteTooLongError);
  });
});
