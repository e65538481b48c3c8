import { describe, expect, it } from 'vitest';
import { getStartAdvice } from './startAdvice';

/** Outing n starts at time n and ends at n + 10. */
function createOutings(sunlitFractions, unknownFraction = 0) {
  return sunlitFractions.map((sunlitFraction, startMs) => ({
    startMs,
    endMs: startMs + 10,
    sunlitFraction,
    unknownFraction,
  }));
}

describe('getStartAdvice', () => {
  it('picks the start with the most sun', () => {
    expect(getStartAdvice(createOutings([0.2, 0.9, 0.5]), 100).outing.startMs).toBe(1);
  });

  it('skips a sunnier start that ends after sunset', () => {
    expect(getStartAdvice(createOutings([0.2, 0.5, 0.9]), 11).outing.startMs).toBe(1);
  });

  it('prefers the earliest of equally sunny starts', () => {
    expect(getStartAdvice(createOutings([0.5, 0.998, 1]), 100).outing.startMs).toBe(1);
  });

  it('skips starts that have passed', () => {
    expect(getStartAdvice(createOutings([0.9, 0.5, 0.2]), 100, 1).outing.startMs).toBe(1);
  });

  it('takes any start when the sun does not set', () => {
    expect(getStartAdvice(createOutings([0.2, 0.9]), null).outing.startMs).toBe(1);
  });

  it('reports noStartInTime for a route longer than the day', () => {
    expect(getStartAdvice(createOutings([0.5]), 5).kind).toBe('noStartInTime');
  });

  it('reports noStartToday once the last start in time has passed', () => {
    expect(getStartAdvice(createOutings([0.5, 0.5]), 10, 1).kind).toBe('noStartToday');
  });

  it('reports noSun for a route that is in shadow all day', () => {
    expect(getStartAdvice(createOutings([0, 0]), 100).kind).toBe('noSun');
  });

  it('reports noSunKnown where elevation is missing', () => {
    expect(getStartAdvice(createOutings([0, 0], 1), 100).kind).toBe('noSunKnown');
  });
});
