import fc from 'fast-check';
import { expect, it } from 'vitest';
import { sumValues } from '../math/sumValues';
import { runToCompletion } from '../tasks/slicedTask';
import { fitProfile, interpolateElevationM } from './fitProfile';

const profiles = fc
  .array(fc.record({ elevationM: fc.nat(100), toleranceM: fc.nat(30) }), {
    minLength: 1,
    maxLength: 60,
    size: 'max',
  })
  .map((samples) => samples.map((sample, index) => ({ ...sample, distanceM: index * 20 })));

function fitElevations(samples) {
  const corners = runToCompletion(fitProfile(samples));
  return samples.map(({ distanceM }) => {
    const index = corners.findIndex((corner) => corner.distanceM >= distanceM);
    return interpolateElevationM(corners[index - 1], corners[index], distanceM);
  });
}

const createSamples = (elevationsM, toleranceM) =>
  elevationsM.map((elevationM, index) => ({ distanceM: index * 20, elevationM, toleranceM }));
const sumAscentM = (elevationsM) =>
  sumValues(
    elevationsM.slice(1).map((elevationM, index) => Math.max(0, elevationM - elevationsM[index])),
  );

it('removes ups and downs within the tolerance', () => {
  expect(fitElevations(createSamples([100, 119, 111, 139, 140], 10))).toEqual([
    100, 110, 120, 130, 140,
  ]);
});

it('keeps the full height of tops and dips that clearly exceed the tolerance', () => {
  expect(fitElevations(createSamples([100, 200, 120, 200, 100], 10))).toEqual([
    100, 200, 120, 200, 100,
  ]);
});

it('stays within every tolerance, and keeps both ends', () => {
  const property = fc.property(profiles, (samples) => {
    fitElevations(samples).forEach((elevationM, index) => {
      const isEnd = index === 0 || index === samples.length - 1;
      const toleranceM = isEnd ? 0 : samples[index].toleranceM;
      expect(Math.abs(elevationM - samples[index].elevationM)).toBeLessThan(toleranceM + 1e-9);
    });
  });
  fc.assert(property, { seed: 1 });
});

it('never adds ascent', () => {
  const property = fc.property(profiles, (samples) => {
    const sampledAscentM = sumAscentM(samples.map(({ elevationM }) => elevationM));
    expect(sumAscentM(fitElevations(samples))).toBeLessThan(sampledAscentM + 1e-9);
  });
  fc.assert(property, { seed: 1 });
});
