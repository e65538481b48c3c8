import { createFormatter } from './formatter';

const normalizeSpaces = (text) => text.replace(/\s/g, ' ');

it.each([
  ['en-GB', 'metric', 999.4, '999 m'],
  ['en-GB', 'metric', 999.6, '1.0 km'],
  ['de-DE', 'metric', 8240, '8,2 km'],
  ['it-IT', 'metric', 123_400, '123 km'],
  ['en-US', 'imperial', 100, '328 ft'],
  ['en-US', 'imperial', 8047, '5.0 mi'],
])('formats a distance in %s and %s units: %d m is %s', (locale, units, distanceM, expected) => {
  expect(normalizeSpaces(createFormatter(locale, units).formatDistance(distanceM))).toBe(expected);
});

it.each([
  [2700, '45 min'],
  [3590, '1 h'],
  [12_600, '3 h 30 min'],
])('formats %i s as %s', (durationSec, expected) => {
  expect(normalizeSpaces(createFormatter('en-GB', 'metric').formatDuration(durationSec))).toBe(
    expected,
  );
});

it.each([
  ['2027-07-01T08:00', 6, '14:00'],
  ['2027-07-01T08:00', 30, '14:00 +1'],
  ['2027-07-01T23:00', 11, '10:00 +1'],
  ['2027-12-30T08:00', 78, '14:00 +3'],
])('formats an arrival from %s after %i h as %s', (localTime, durationHours, expected) => {
  const { formatArrivalTime } = createFormatter('de-DE', 'metric');
  const text = formatArrivalTime(Date.parse(localTime), durationHours * 3600);
  expect(normalizeSpaces(text)).toBe(expected);
});

it('joins PM to its time with a no-break space', () => {
  const { formatTime } = createFormatter('en-US', 'imperial');
  expect(formatTime(Date.parse('2027-07-01T14:30'))).toBe('2:30\u00a0PM');
});

it('formats an elapsed time with padded minutes and seconds', () => {
  expect(createFormatter('en-GB', 'metric').formatStopwatch(3909.7)).toBe('1:05:09');
});

it('formats elapsed hours with completed minutes only', () => {
  expect(normalizeSpaces(createFormatter('en-GB', 'metric').formatHours(3959))).toBe('1:05 h');
});

it('formats a small negative elevation without a sign', () => {
  expect(normalizeSpaces(createFormatter('en-GB', 'metric').formatElevation(-0.2))).toBe('0 m');
});

it.each([
  ['metric', 740, '500 m'],
  ['metric', 4999, '2 km'],
  ['imperial', 740, '2,000 ft'],
])('picks a round %s scale distance within %i m: %s', (units, maxDistanceM, expected) => {
  expect(normalizeSpaces(createFormatter('en-GB', units).getScaleDistance(maxDistanceM).text)).toBe(
    expected,
  );
});
