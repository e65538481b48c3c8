import type { Outing } from './outings';

/** Fractions this close count as equal, and the earlier start wins: it leaves more daylight. */
const EQUAL_FRACTION_TOLERANCE = 0.005;

type StartAdvice =
  | { kind: 'sunniestStart'; outing: Outing }
  | { kind: 'noStartInTime' | 'noStartToday' | 'noSun' | 'noSunKnown' };

/** `sunsetMs` is `null` on a day when the sun does not set. */
export function endsBeforeSunset({ endMs }: Outing, sunsetMs: number | null): boolean {
  return sunsetMs === null || endMs <= sunsetMs;
}

/**
 * Picks the outing with the most sun among those that end before sunset. While the day of
 * `outings` is under way, pass the time as `earliestStartMs`.
 */
export function getStartAdvice(
  outings: readonly Outing[],
  sunsetMs: number | null,
  earliestStartMs = -Infinity,
): StartAdvice {
  const sunnyOutings = outings.filter(({ sunlitFraction }) => sunlitFraction > 0);
  if (sunnyOutings.length === 0) {
    return {
      kind: outings.some(({ unknownFraction }) => unknownFraction > 0) ? 'noSunKnown' : 'noSun',
    };
  }
  const timelyOutings = sunnyOutings.filter((outing) => endsBeforeSunset(outing, sunsetMs));
  if (timelyOutings.length === 0) return { kind: 'noStartInTime' };

  const candidates = timelyOutings.filter(({ startMs }) => startMs >= earliestStartMs);
  const maxFraction = Math.max(...candidates.map(({ sunlitFraction }) => sunlitFraction));
  const outing = candidates.find(
    ({ sunlitFraction }) => sunlitFraction >= maxFraction - EQUAL_FRACTION_TOLERANCE,
  );
  return outing ? { kind: 'sunniestStart', outing } : { kind: 'noStartToday' };
}
