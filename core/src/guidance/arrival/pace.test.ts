import { describe, expect, it } from 'vitest';
import { INITIAL_PACE, estimatePacedDurationSec, updatePace } from './pace';

const HOUR_SEC = 3600;
const FORMULA_SPEED_MPS = 4000 / HOUR_SEC;

/** Feeds one sample per second through the phases, and returns the time for 4 flat kilometres. */
function estimateAfter(...phases) {
  let pace = INITIAL_PACE;
  const position = { timestampMs: 0, distanceRemainingM: 50_000, ascentRemainingM: 5000 };
  for (const { durationSec, speedMps = 0, gradient = 0, driftM = 0, isOffRoute } of phases) {
    for (let second = 0; second < durationSec; second++) {
      position.timestampMs += 1000;
      position.distanceRemainingM -= speedMps;
      position.ascentRemainingM -= speedMps * gradient;
      const distanceRemainingM = position.distanceRemainingM + driftM * Math.sin(second / 60);
      pace = updatePace('hike', pace, isOffRoute ? null : { ...position, distanceRemainingM });
    }
  }
  return estimatePacedDurationSec('hike', pace, 4000, 0) / HOUR_SEC;
}

const FORMULA_WALK = { durationSec: 1800, speedMps: FORMULA_SPEED_MPS };

describe('estimatePacedDurationSec', () => {
  it('starts at 3 h 30 min for 4 km with 900 m of ascent', () => {
    expect(estimatePacedDurationSec('hike', INITIAL_PACE, 4000, 900)).toBeCloseTo(12_600);
  });

  it('starts at the formula on a bike', () => {
    expect(estimatePacedDurationSec('mtb', INITIAL_PACE, 15_000, 600)).toBeCloseTo(7200);
  });
});

describe('updatePace', () => {
  it('approaches half the time for a user who is twice as fast', () => {
    const run = { durationSec: 2 * HOUR_SEC, speedMps: 2 * FORMULA_SPEED_MPS };
    expect(estimateAfter(run)).toBeCloseTo(0.5, 1);
  });

  it('approaches twice the time for a user who is half as fast', () => {
    const walk = { durationSec: 4 * HOUR_SEC, speedMps: FORMULA_SPEED_MPS / 2 };
    expect(estimateAfter(walk)).toBeCloseTo(2, 1);
  });

  it('changes little after one fast minute', () => {
    const run = { durationSec: 60, speedMps: 2 * FORMULA_SPEED_MPS };
    expect(estimateAfter(run)).toBeGreaterThan(0.9);
  });

  it('keeps the pace through a lunch break with GPS drift', () => {
    const lunchBreak = { durationSec: HOUR_SEC, driftM: 20 };
    expect(estimateAfter(FORMULA_WALK, lunchBreak, FORMULA_WALK)).toBeCloseTo(1, 1);
  });

  it('ignores the distance that a shortcut skips', () => {
    const shortcut = { durationSec: 1, speedMps: 800 };
    expect(estimateAfter(FORMULA_WALK, shortcut, FORMULA_WALK)).toBeCloseTo(1, 2);
  });

  it('does not expect a fast climber to be as much faster on the way down', () => {
    const climb = { durationSec: 2 * HOUR_SEC, speedMps: 0.7, gradient: 0.25 };
    expect(estimateAfter(climb)).toBe(1);
  });

  it('ignores a ride in a cable car', () => {
    const ride = { durationSec: 600, speedMps: 5, gradient: 0.4 };
    expect(estimateAfter(ride)).toBe(1);
  });

  it('ignores the time spent off the route', () => {
    const detour = { durationSec: 50, isOffRoute: true };
    expect(estimateAfter(FORMULA_WALK, detour, FORMULA_WALK)).toBeCloseTo(1, 2);
  });
});
