import { createReliefSurface, VALLEY } from '@forcella/test/builders/relief';
import { formatClock, stubTimeZone } from '@forcella/test/builders/timeZone';
import { ORIGIN } from '@forcella/test/builders/track';
import { describe, expect, it } from 'vitest';
import { runToCompletion } from '../tasks/slicedTask';
import { listDayStepsMs } from './daySteps';
import { illuminateSegments } from './routeIllumination';

stubTimeZone('Europe/Rome');

function illuminateOrigin(relief, date) {
  const stepsMs = listDayStepsMs(Date.parse(`${date}T12:00`));
  const segments = [{ line: [], center: ORIGIN, durationSec: 90 }];
  const [{ illuminations, sunlitFraction }] = runToCompletion(
    illuminateSegments(createReliefSurface(relief), segments, stepsMs),
  );
  const sunlitTimes = stepsMs
    .filter((_, index) => illuminations[index] === 'sunlit')
    .map(formatClock);
  return { sunlitFraction, sunlitTimes };
}

describe('illuminateSegments', () => {
  it('gives a plain in June a fraction of 1', () => {
    expect(illuminateOrigin(() => 500, '2027-06-21').sunlitFraction).toBe(1);
  });

  it('counts the 7 steps after a December sunset at 16:29 as shadow', () => {
    expect(illuminateOrigin(() => 500, '2027-12-21').sunlitFraction).toBe(34 / 41);
  });

  it('lights a valley floor only around noon', () => {
    const { sunlitTimes } = illuminateOrigin(VALLEY, '2027-03-15');

    expect(['08:00', '13:00', '17:00'].filter((time) => sunlitTimes.includes(time))).toEqual([
      '13:00',
    ]);
  });

  it('has no share when the morning sun comes over missing elevation', () => {
    expect(
      illuminateOrigin((eastM) => (eastM > 3000 ? NaN : 500), '2027-03-15').sunlitFraction,
    ).toBeNull();
  });
});
