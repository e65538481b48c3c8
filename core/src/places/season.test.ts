import { expect, it } from 'vitest';
import { isOutOfSeason } from './season';

it.each([
  ['Jun 15-Oct 10', '01-08', true],
  ['Jun 15-Oct 10', '06-14', true],
  ['Jun 15-Oct 10', '10-10', false],
  ['May-Oct 08:00-22:00', '10-20', false],
  ['May-Oct: Tu-Su 08:00-22:00; Mo off', '01-08', true],
  ['May-Oct; Mo off', '07-05', false],
  ['Jun-Sep,Dec 26-Mar 15', '01-08', false],
  ['Jun-Sep; Dec 26-30', '12-31', true],
  ['Jun-Sep; Sa,Su 10:00-16:00', '01-08', false],
  ['2026 Jun 15-2026 Oct 10', '01-08', true],
  ['24/7; Nov-Apr off', '01-08', true],
  ['Nov-Apr closed', '07-05', false],
  ['closed', '07-05', true],
  ['May to Oct', '07-05', false],
  ['', '01-08', false],
])('reads "%s" on %s as out of season: %s', (season, day, expected) => {
  expect(isOutOfSeason(season, `2027-${day}`)).toBe(expected);
});
