import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createMovingMedian } from './movingMedian';

const WINDOW_SEC = 6;
const stepArbitrary = fc.record({
  value: fc.integer({ min: -5, max: 5 }),
  stepSec: fc.constantFrom(0.5, 1, 1, 1, 3, 7),
});

it('returns the middle of the sorted values of the window', () => {
  fc.assert(
    fc.property(fc.array(stepArbitrary, { size: 'medium' }), (steps) => {
      const updateMedian = createMovingMedian(WINDOW_SEC);
      const samples = [];
      let timeSec = 0;
      for (const { value, stepSec } of steps) {
        timeSec += stepSec;
        samples.push({ value, timeSec });
        const sortedValues = samples
          .filter((sample) => timeSec - sample.timeSec <= WINDOW_SEC)
          .map((sample) => sample.value)
          .sort((first, second) => first - second);
        expect(updateMedian(value, timeSec)).toBe(sortedValues[sortedValues.length >> 1]);
      }
    }),
    { seed: 1 },
  );
});
