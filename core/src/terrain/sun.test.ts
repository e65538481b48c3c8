import { describe, expect, it } from 'vitest';
import { getSunPosition, getSunTimes } from './sun';

/** The worked example of Reda and Andreas, "Solar Position Algorithm", NREL/TP-560-34302. */
const NREL_EXAMPLE = {
  coordinate: { lat: 39.742476, lon: -105.1786 },
  timestampMs: Date.parse('2003-10-17T12:30:30-07:00'),
  zenithDeg: 50.11162,
  azimuthDeg: 194.34024,
  sunriseMs: Date.parse('2003-10-17T06:12:43-07:00'),
  sunsetMs: Date.parse('2003-10-17T17:20:19-07:00'),
};
const TROMSO = { lat: 69.65, lon: 18.96 };
const OBLIQUITY_DEG = 23.436;

describe('getSunPosition', () => {
  it('is within 0.05° of the position that NREL published', () => {
    const position = getSunPosition(NREL_EXAMPLE.coordinate, NREL_EXAMPLE.timestampMs);

    expect(position.azimuthDeg).toBeCloseTo(NREL_EXAMPLE.azimuthDeg, 1);
    expect(90 - position.elevationDeg).toBeCloseTo(NREL_EXAMPLE.zenithDeg, 1);
  });

  it.each([
    ['June', '2027-06-21T11:23:45Z', OBLIQUITY_DEG],
    ['December', '2027-12-22T11:20:20Z', -OBLIQUITY_DEG],
  ])('culminates over Vaduz at the height of the %s solstice', (_month, time, declinationDeg) => {
    const vaduz = { lat: 47.141, lon: 9.521 };

    const { azimuthDeg, elevationDeg } = getSunPosition(vaduz, Date.parse(time));

    expect(Math.abs(elevationDeg - (90 - vaduz.lat + declinationDeg))).toBeLessThan(0.1);
    expect(Math.abs(azimuthDeg - 180)).toBeLessThan(0.2);
  });
});

describe('getSunTimes', () => {
  it('is within 2 min of the times that NREL published', () => {
    const { sunriseMs, sunsetMs } = getSunTimes(NREL_EXAMPLE.coordinate, NREL_EXAMPLE.timestampMs);

    expect(Math.abs(sunriseMs - NREL_EXAMPLE.sunriseMs)).toBeLessThan(120_000);
    expect(Math.abs(sunsetMs - NREL_EXAMPLE.sunsetMs)).toBeLessThan(120_000);
  });

  it.each(['2027-06-21', '2027-12-21'])('has no times in Tromsø on %s', (date) => {
    expect(getSunTimes(TROMSO, Date.parse(`${date}T12:00Z`))).toEqual({
      sunriseMs: null,
      sunsetMs: null,
    });
  });
});
