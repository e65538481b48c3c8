import { createPoint, createTrack, ORIGIN } from '@forcella/test/builders/track';
import { describe, expect, it } from 'vitest';
import { getDistanceM } from '../geometry/sphere';
import { estimateDurationSec } from '../statistics/duration';
import { getTrackStatistics } from '../statistics/trackStatistics';
import { runToCompletion } from '../tasks/slicedTask';
import { RouteTooLongError, splitIntoSegments } from './routeSegments';

const splitTrack = (track) => runToCompletion(splitIntoSegments(track, 'hike'));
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

  it('adds up to the estimated time of the route', () => {
    const { distanceM, ascentM } = getTrackStatistics(FLAT_THEN_STEEP);

    const totalSec = splitTrack(FLAT_THEN_STEEP).reduce(
      (sum, { durationSec }) => sum + durationSec,
      0,
    );

    expect(totalSec).toBeCloseTo(estimateDurationSec('hike', distanceM, ascentM));
  });

  it('gives a climb more time than flat ground', () => {
    const segments = splitTrack(FLAT_THEN_STEEP);

    expect(segments[15].durationSec).toBeGreaterThan(4 * segments[5].durationSec);
  });

  it('refuses a track of over 400 km', () => {
    expect(() => splitTrack([ORIGIN, createPoint([0, 401_000])])).toThrow(RouteTooLongError);
  });
});
