import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addBatterySample, isBatteryInsufficient } from './batteryForecast';

/** Returns the minute of the first warning, or `null`. The phone reports in steps of `stepPercent`. */
function findWarningMinute({ durationHours, getPercent, stepPercent = 1 }) {
  let discharge = null;
  for (let minute = 0; minute < durationHours * 60; minute++) {
    const level = (Math.ceil(getPercent(minute / 60) / stepPercent) * stepPercent) / 100;
    discharge = addBatterySample(discharge, { timeSec: minute * 60, level });
    if (isBatteryInsufficient(discharge, durationHours * 3600 - minute * 60)) return minute;
  }
  return null;
}

const outings = fc.record({
  durationHours: fc.integer({ min: 3, max: 6 }),
  percentPerHour: fc.integer({ min: 8, max: 14 }),
  stepPercent: fc.constantFrom(1, 5),
});

function findWarningWithCharge(outing, chargeFraction) {
  const { durationHours, percentPerHour } = outing;
  const getPercent = (hours) => percentPerHour * (durationHours * chargeFraction - hours);
  return findWarningMinute({ ...outing, getPercent });
}

it('warns at the start when 15% have to last five hours', () => {
  expect(findWarningMinute({ durationHours: 5, getPercent: () => 15 })).toBe(0);
});

it('warns within 80 minutes when the charge is a fifth short', () => {
  fc.assert(
    fc.property(outings, (outing) => (findWarningWithCharge(outing, 0.8) ?? Infinity) <= 80),
    { seed: 1 },
  );
});

it('never warns when the charge has 15% to spare', () => {
  fc.assert(
    fc.property(outings, (outing) => findWarningWithCharge(outing, 1.15) === null),
    { seed: 1 },
  );
});

it('does not take five minutes with the screen on for the rate of the day', () => {
  const getPercent = (hours) => 70 - 6 * hours - 24 * Math.min(hours, 5 / 60);
  expect(findWarningMinute({ durationHours: 6, getPercent })).toBeNull();
});

it('warns within an hour after the cold has tripled the drain', () => {
  const getPercent = (hours) => 80 - 6 * hours - 12 * Math.max(0, hours - 3);
  const minute = findWarningMinute({ durationHours: 8, getPercent });
  expect(minute).toBeGreaterThan(180);
  expect(minute).toBeLessThan(240);
});

it('does not warn of a route of several days while the battery is full', () => {
  expect(findWarningMinute({ durationHours: 40, getPercent: () => 100 })).toBeNull();
});
