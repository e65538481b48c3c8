import { createPoint, createTrack } from '@forcella/test/builders/track';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { reverseTrack } from '../model/track';
import { getTrackStatistics } from './trackStatistics';

function createTrackWithElevations(elevationsM) {
  return elevationsM.map((elevationM, index) => createPoint([0, index * 10, elevationM]));
}

it('sums the haversine distances', () => {
  const track = [
    { lat: 46, lon: 11 },
    { lat: 47, lon: 11 },
    { lat: 46, lon: 11 },
  ];
  expect(getTrackStatistics(track).distanceM).toBeCloseTo(2 * 111_195.08, 0);
});

it('counts a climb whose single steps are below 3 m', () => {
  const track = createTrack(
    [
      [0, 0, 1000],
      [0, 5000, 2000],
    ],
    2,
  );
  expect(getTrackStatistics(track).ascentM).toBeGreaterThan(997);
});

it('ignores elevation noise below 3 m after smoothing', () => {
  const track = createTrackWithElevations([100, 104, 98, 103, 97, 104, 100]);
  expect(getTrackStatistics(track)).toMatchObject({ ascentM: 0, descentM: 0 });
});

it('smooths elevations with a 3-point moving average', () => {
  expect(getTrackStatistics(createTrackWithElevations([100, 100, 130, 100, 100])).ascentM).toBe(10);
});

it('skips points with no elevation', () => {
  expect(getTrackStatistics(createTrackWithElevations([100, undefined, 150])).ascentM).toBe(50);
});

it('adds no distance, ascent or time across a break', () => {
  const track = [
    { ...createPoint([0, 0, 100]), timestampMs: 0 },
    { ...createPoint([0, 900, 700]), timestampMs: 60_000, isAfterBreak: true },
  ];
  expect(getTrackStatistics(track)).toEqual({
    distanceM: 0,
    ascentM: 0,
    descentM: 0,
    elevationCoverage: 'complete',
    durationSec: 0,
  });
});

it('keeps ascent minus descent within 3 m of the net elevation change', () => {
  const elevations = fc.array(fc.integer({ min: 0, max: 4000 }), { minLength: 2 });
  const property = fc.property(elevations, (elevationsM) => {
    const { ascentM, descentM } = getTrackStatistics(createTrackWithElevations(elevationsM));
    expect(Math.abs(ascentM - descentM - (elevationsM.at(-1) - elevationsM[0]))).toBeLessThan(
      3.001,
    );
  });
  fc.assert(property, { seed: 1 });
});

it('gives a reversed track with breaks the same distance', () => {
  const points = fc.array(fc.record({ northM: fc.nat(5000), isAfterBreak: fc.boolean() }));
  const property = fc.property(points, (records) => {
    const track = records.map(({ northM, isAfterBreak }) => ({
      ...createPoint([0, northM]),
      isAfterBreak,
    }));
    expect(getTrackStatistics(reverseTrack(track)).distanceM).toBeCloseTo(
      getTrackStatistics(track).distanceM,
    );
  });
  fc.assert(property, { seed: 1 });
});
