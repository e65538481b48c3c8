import { createGpsError, GPS_PROFILES } from '@forcella/dev/simulation/gpsError';
import { replayWalk, SHAPES } from '@forcella/test/builders/progress';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

describe('rest', () => {
  it('is not detected on a slow climb', () => {
    const { states } = replayWalk(SHAPES.straight, '0,0 500,0', { speedMps: 0.55 });
    expect(states.some(({ dwell }) => dwell.isRest)).toBe(false);
  });

  it('ends when the user walks on', () => {
    const rests = [{ distanceM: 100, durationSec: 600 }];
    expect(replayWalk(SHAPES.straight, '0,0 120,0', { rests }).state.dwell.isRest).toBe(false);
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
      expect(errorsM.filter((errorM) => errorM < 5).length).toBeGreaterThan(90);
    });
    fc.assert(property, { seed: 1, numRuns: 20 });
  });
});
