import { createReliefGrid } from '@forcella/test/builders/relief';
import { ORIGIN } from '@forcella/test/builders/track';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { RADIANS_PER_DEGREE } from '../geometry/angles';
import { convertLatToRow, convertLonToColumn } from './grid';
import { computeSlopes, getSlopeClassIndex, SLOPE_CLASSES } from './slope';

function createPlane(slopeDeg, aspectDeg, { lat, lon } = ORIGIN) {
  const gradient = Math.tan(slopeDeg * RADIANS_PER_DEGREE);
  const aspectRad = aspectDeg * RADIANS_PER_DEGREE;
  return createReliefGrid(
    (eastM, northM) => gradient * (eastM * Math.sin(aspectRad) + northM * Math.cos(aspectRad)),
    {
      zoom: 12,
      left: convertLonToColumn(lon, 12),
      top: convertLatToRow(lat, 12),
      width: 3,
      height: 3,
    },
  );
}

describe('computeSlopes', () => {
  it('gives the angle of a plane, whichever way it faces', () => {
    fc.assert(
      fc.property(fc.nat(70), fc.nat(359), (slopeDeg, aspectDeg) => {
        expect(computeSlopes(createPlane(slopeDeg, aspectDeg)).values[0]).toBeCloseTo(slopeDeg, 1);
      }),
      { seed: 1 },
    );
  });

  it('measures in metres at 69° N, where cells are half as wide', () => {
    expect(computeSlopes(createPlane(35, 0, { lat: 69, lon: 19 })).values[0]).toBeCloseTo(35, 0);
  });

  it.each([0, 4, 7])('is unknown when elevation %i of the nine is', (index) => {
    const elevations = createPlane(0, 0);
    elevations.values[index] = NaN;

    expect(computeSlopes(elevations).values[0]).toBeNaN();
  });
});

describe('getSlopeClassIndex', () => {
  it('has no class below 10°', () => {
    expect(getSlopeClassIndex(9.99)).toBe(-1);
  });

  it.each([
    [10, 10],
    [29.9, 20],
    [30, 30],
    [35, 35],
    [44.9, 40],
    [45, 45],
    [80, 45],
  ])('puts %d° into the class from %d°', (slopeDeg, expectedMinDeg) => {
    expect(SLOPE_CLASSES[getSlopeClassIndex(slopeDeg)].minDeg).toBe(expectedMinDeg);
  });
});
