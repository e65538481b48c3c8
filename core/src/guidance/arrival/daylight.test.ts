import { createFix } from '@forcella/test/builders/track';
import { expect, it } from 'vitest';
import { getSunTimes } from '../../terrain/sun';
import { updateDaylight } from './daylight';

const MINUTE_MS = 60_000;
const { sunsetMs } = getSunTimes(createFix(), Date.UTC(2027, 6, 10, 12));

function checkDaylight(minutesAfterSunset, remainingMinutes, previous = null) {
  const fix = createFix({ timestampMs: sunsetMs + minutesAfterSunset * MINUTE_MS });
  return updateDaylight(previous, fix, remainingMinutes * 60);
}

it('warns while the sun is up and the arrival falls after sunset', () => {
  expect(checkDaylight(-60, 90).missedSunsetMs).toBe(sunsetMs);
});

it.each([1, 120, 300])('does not warn %i min after sunset', (minutesAfterSunset) => {
  expect(checkDaylight(minutesAfterSunset, 90).missedSunsetMs).toBeNull();
});

it('keeps the warning until the arrival has 15 min to spare', () => {
  const warning = checkDaylight(-60, 90);
  expect(checkDaylight(-50, 40, warning).missedSunsetMs).toBe(sunsetMs);
  expect(checkDaylight(-50, 30, warning).missedSunsetMs).toBeNull();
});

it('ends the warning at sunset', () => {
  expect(checkDaylight(1, 30, checkDaylight(-60, 90)).missedSunsetMs).toBeNull();
});
