import { createGpsError, GPS_PROFILES } from '@forcella/dev/simulation/gpsError';
import { replayWalk, SHAPES } from '@forcella/test/builders/progress';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

describe('rest', () => {
  it('ends at once when the receiver reports a walking speed', () => {
    const rests = [{ distanceM: 100, durationSec: 600 }];
    const { state } = replayWalk(SHAPES.straight, '0,0 105,0', { rests });
    expect(state.distanceAlongM).toBeCloseTo(105, 0);
  });

  it('keeps the outward leg on a bench that is closer to the recorded return leg', () => {
    const rests = [{ distanceM: 530, durationSec: 600 }];
    const { state } = replayWalk('0,0 2000,0 2000,15 0,15', '0,0 500,0 500,30', { rests });
    expect(state.distanceAlongM).toBeCloseTo(500, 0);
  });

  it('finds its own leg of a hairpin, although single fixes fit the next one too', () => {
    const property = fc.property(fc.nat(), (seed) => {
      const { state } = replayWalk('0,0 300,0 300,15 0,15', '0,0 270,0', {
        intervalSec: 3,
        rests: [{ distanceM: 270, durationSec: 1200 }],
        addError: createGpsError(seed, GPS_PROFILES.forest),
      });
      expect(state.distanceAlongM).toBeLessThan(290);
    });
    fc.assert(property, { seed: 1, numRuns: 20 });
  });

  it('holds the position more precisely than single fixes do', () => {
    const property = fc.property(fc.nat(), (seed) => {
      const { states } = replayWalk(SHAPES.outAndBack, '0,0 400,0', {
        intervalSec: 3,
        rests: [{ distanceM: 400, durationSec: 1800 }],
        addError: createGpsError(seed, GPS_PROFILES.bike),
      });
      const errorsM = states
        .slice(-100)
        .map(({ distanceAlongM }) => Math.abs(distanceAlongM - 400));
      expect(errorsM.filter((errorM) => errorM < 5).length).toBeGreaterThan(97);
    });
    fc.assert(property, { seed: 1, numRuns: 20 });
  });
});
