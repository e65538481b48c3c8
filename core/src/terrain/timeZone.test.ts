import { afterEach, expect, it, vi } from 'vitest';
import { getTimeZoneInfo } from './timeZone';

afterEach(() => vi.unstubAllEnvs());

it.each([
  ['Europe/Rome', '2027-03-28T00:45Z', 'UTC+1', false],
  ['Europe/Rome', '2027-03-28T01:00Z', 'UTC+2', true],
  ['Atlantic/Reykjavik', '2027-07-01T12:00Z', 'UTC', false],
  ['Atlantic/Azores', '2027-01-10T12:00Z', 'UTC−1', false],
  ['Australia/Adelaide', '2027-01-10T12:00Z', 'UTC+10:30', true],
])('describes %s at %s as %s', (zone, time, offset, isDaylightSaving) => {
  vi.stubEnv('TZ', zone);

  expect(getTimeZoneInfo(Date.parse(time))).toEqual({ offset, isDaylightSaving });
});
