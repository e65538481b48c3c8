import { formatClock, stubTimeZone } from '@forcella/test/builders/timeZone';
import { ORIGIN } from '@forcella/test/builders/track';
import { describe, expect, it } from 'vitest';
import { createPlannerDay, findStepIndex, getInitialTimeMs } from './plannerDay';

stubTimeZone('Europe/Rome');

const TROMSO = { lat: 69.65, lon: 18.96 };

describe('createPlannerDay', () => {
  it.each([
    ['all daylight in June', ORIGIN, '2027-06-21', ['05:15', '21:15']],
    ['up to 18:00 in December', ORIGIN, '2027-12-21', ['07:45', '18:00']],
    ['the whole polar day', TROMSO, '2027-06-21', ['00:00', '23:45']],
    ['08:00 to 18:00 in the polar night', TROMSO, '2027-12-21', ['08:00', '18:00']],
  ])('offers %s', (_range, coordinate, date, expectedRange) => {
    const { selectableStepsMs } = createPlannerDay(coordinate, Date.parse(`${date}T12:00`));

    expect([selectableStepsMs[0], selectableStepsMs.at(-1)].map(formatClock)).toEqual(
      expectedRange,
    );
  });

  it('gives the sunset of the calendar day just after midnight', () => {
    const { sunsetMs } = createPlannerDay(ORIGIN, Date.parse('2027-06-21T00:05'));

    expect(new Date(sunsetMs).getDate()).toBe(21);
  });
});

describe('findStepIndex', () => {
  it.each([
    ['10:08', '10:15'],
    ['03:00', '07:45'],
    ['22:00', '18:00'],
  ])('moves %s to %s', (time, expectedTime) => {
    const timestampMs = Date.parse(`2027-12-21T${time}`);
    const day = createPlannerDay(ORIGIN, timestampMs);

    expect(formatClock(day.selectableStepsMs[findStepIndex(day, timestampMs)])).toBe(expectedTime);
  });
});

describe('getInitialTimeMs', () => {
  it.each([
    ['09:40', '09:40'],
    ['21:30', '12:00'],
  ])('at %s starts at %s', (time, expectedTime) => {
    expect(formatClock(getInitialTimeMs(ORIGIN, Date.parse(`2027-03-15T${time}`)))).toBe(
      expectedTime,
    );
  });
});
