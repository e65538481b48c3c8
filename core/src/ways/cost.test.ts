import { wayArbitrary } from '@forcella/test/builders/wayArbitrary';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ROUTING_PROFILES } from '../model/activity';
import { getCostFactor, MIN_COST_FACTOR } from './cost';

const profileArbitrary = fc.constantFrom(...ROUTING_PROFILES);
const gradientArbitrary = fc.integer({ min: -200, max: 200 }).map((percent) => percent / 100);

it('never costs less than the minimum that searches rely on', () => {
  const property = fc.property(
    wayArbitrary,
    profileArbitrary,
    gradientArbitrary,
    (way, profile, gradient) => {
      expect(getCostFactor(way, profile, gradient)).toBeGreaterThanOrEqual(MIN_COST_FACTOR);
    },
  );
  fc.assert(property, { seed: 1 });
});

it('never costs less on a steeper climb', () => {
  const property = fc.property(
    wayArbitrary,
    profileArbitrary,
    gradientArbitrary.map(Math.abs),
    (way, profile, gradient) => {
      expect(getCostFactor(way, profile, gradient + 0.01)).toBeGreaterThanOrEqual(
        getCostFactor(way, profile, gradient),
      );
    },
  );
  fc.assert(property, { seed: 2 });
});
