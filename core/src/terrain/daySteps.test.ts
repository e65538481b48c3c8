import { formatClock, stubTimeZone } from '@forcella/test/builders/timeZone';
import { describe, expect, it } from 'vitest';
import { isSunlitFractionStep, listDayStepsMs, moveToDay } from './daySteps';

stubTimeZone('Europe/Rome');

describe.each([
  ['an ordinary day', '2027-03-15T12:00', 96],
  ['the day that daylight saving starts', '2027-03-28T12:00', 92],
  ['the day that daylight saving ends', '2027-10-31T12:00', 100],
])('on %s', (_day, time, expectedCount) => {
  it(`has ${expectedCount} steps`, () => {
    expect(listDayStepsMs(Date.parse(time))).toHaveLength(expectedCount);
  });

  it('takes the sunlit fraction from the 41 steps from 08:00 to 18:00', () => {
    const clockTimes = listDayStepsMs(Date.parse(time))
      .filter(isSunlitFractionStep)
      .map(formatClock);

    expect([clockTimes[0], clockTimes.at(-1), clockTimes.length]).toEqual(['08:00', '18:00', 41]);
  });
});

describe('moveToDay', () => {
  it('keeps the clock time across a change to daylight saving', () => {
    const movedMs = moveToDay(Date.parse('2027-03-27T09:15'), Date.parse('2027-03-28T00:30'));

    expect(movedMs).toBe(Date.parse('2027-03-28T09:15+02:00'));
  });
});
