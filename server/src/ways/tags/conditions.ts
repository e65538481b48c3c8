import type { Closure } from '@forcella/core/ways/way';
import OpeningHours from 'opening_hours';

export type Period = Omit<Closure, 'mode'>;
type TimeTest = (time: Date) => boolean;

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const MONTH = `(${MONTHS.join('|')})`;
const YEAR = /\b20\d\d\b/g;
/** A day is closed if most of these hours are, so a ban at night closes none. */
const DAYTIME_HOURS = [10, 13, 16];
/** Between them, these leap years have every day of the year on every day of the week. */
const LEAP_YEARS = [2000, 2004, 2008, 2012, 2016, 2020, 2024];

const formatMonth = (number: string) => MONTHS[Number(number) - 1];
const countDays = (month: string) => new Date(2000, MONTHS.indexOf(month) + 1, 0).getDate();

/** Rewrites the dates that mappers commonly use into the syntax of `opening_hours`. */
const REWRITES: [pattern: string, replace: (...groups: string[]) => string][] = [
  ['\\bwinter\\b', () => 'Nov-Apr'],
  ['\\bsummer\\b', () => 'May-Oct'],
  // Holidays differ by country.
  [', ?[PS]H\\b|\\b[PS]H ?,', () => ''],
  [`\\b${MONTH}[a-z]*`, (month) => month[0].toUpperCase() + month.slice(1).toLowerCase()],
  ['(\\d{4})-(\\d\\d)-(\\d\\d)', (year, month, day) => `${year} ${formatMonth(month)} ${day}`],
  ['\\b(\\d\\d?)\\.(\\d\\d?)\\.', (day, month) => `${formatMonth(month)} ${day} `],
  [`(?<![\\d:])(\\d\\d?)\\.? ?${MONTH}`, (day, month) => `${month} ${day}`],
  [`${MONTH} (\\d\\d?),? (\\d{4})`, (month, day, year) => `${year} ${month} ${day}`],
  [`(?<=\\d ?- ?)${MONTH}(?! ?\\d)`, (month) => `${month} 31`],
  [`${MONTH}(?= ?- ?[a-z]{3} \\d\\d?(?![\\d:]))`, (month) => `${month} 01`],
  [`${MONTH} (3[01])\\b`, (month, day) => `${month} ${Math.min(Number(day), countDays(month))}`],
];

function normalizeCondition(condition: string): string {
  return REWRITES.reduce(
    (text, [pattern, replace]) =>
      text.replace(new RegExp(pattern, 'gi'), (_, ...groups: string[]) => replace(...groups)),
    condition,
  );
}

/** Returns `undefined` for a condition that is not a time, such as "wet" or "weight>3.5". */
function parseCondition(condition: string): TimeTest | undefined {
  try {
    const parts = normalizeCondition(condition)
      .split(/ AND /i)
      .map((part) => new OpeningHours(part));
    return (time) => parts.every((part) => part.getState(time) || part.getUnknown(time));
  } catch (error) {
    // The library throws its syntax errors as strings.
    if (typeof error === 'string') return undefined;
    throw error;
  }
}

export function isTimeCondition(condition: string): boolean {
  return parseCondition(condition) !== undefined;
}

export function isSeasonal(condition: string): boolean {
  return new RegExp(MONTH).test(normalizeCondition(condition));
}

function listDays(firstYear: number, lastYear: number, isClosedAt: TimeTest) {
  const days = [];
  for (let dayNumber = 1; ; dayNumber++) {
    const day = new Date(Date.UTC(firstYear, 0, dayNumber));
    if (day.getUTCFullYear() > lastYear) return days;
    const closedHours = DAYTIME_HOURS.filter((hour) =>
      isClosedAt(new Date(firstYear, 0, dayNumber, hour)),
    );
    const isClosed = closedHours.length > DAYTIME_HOURS.length / 2;
    days.push({ date: day.toISOString().slice(0, 10), weekday: day.getUTCDay(), isClosed });
  }
}

function groupClosedDays(days: { date: string; isClosed: boolean }[]): Period[] {
  const periods: Period[] = [];
  days.forEach(({ date, isClosed }, index) => {
    if (!isClosed) return;
    if (index > 0 && days[index - 1].isClosed) periods[periods.length - 1].lastDay = date;
    else periods.push({ firstDay: date, lastDay: date, weekdays: null });
  });
  return periods;
}

function joinAtNewYear(periods: Period[]): Period[] {
  const [first, last] = [periods[0], periods[periods.length - 1]];
  if (periods.length < 2 || first.firstDay !== '01-01' || last.lastDay !== '12-31') return periods;
  return [...periods.slice(1, -1), { ...last, lastDay: first.lastDay }];
}

function listYearlyPeriods(isClosedAt: TimeTest): Period[] {
  const days = LEAP_YEARS.flatMap((year) => listDays(year, year, isClosedAt))
    .map((day) => ({ ...day, date: day.date.slice('YYYY-'.length) }))
    .sort((first, second) => first.date.localeCompare(second.date));
  const periodsByRange = new Map<string, Period>();
  for (let weekday = 0; weekday < 7; weekday++) {
    const periods = groupClosedDays(days.filter((day) => day.weekday === weekday));
    for (const period of joinAtNewYear(periods)) {
      const range = `${period.firstDay}/${period.lastDay}`;
      const weekdays = [...(periodsByRange.get(range)?.weekdays ?? []), weekday];
      periodsByRange.set(range, { ...period, weekdays: weekdays.length < 7 ? weekdays : null });
    }
  }
  return [...periodsByRange.values()];
}

/** Lists the periods in which the condition `ban` holds and none of `exceptions` does. */
export function listClosedPeriods(ban: string, exceptions: readonly string[]): Period[] {
  const isBannedAt = parseCondition(ban);
  if (!isBannedAt) return [];
  const exceptionTests = exceptions.flatMap((exception) => parseCondition(exception) ?? []);
  const isClosedAt: TimeTest = (time) =>
    isBannedAt(time) && !exceptionTests.some((isExceptedAt) => isExceptedAt(time));
  const years = ban.match(YEAR)?.map(Number);
  return years
    ? groupClosedDays(listDays(Math.min(...years), Math.max(...years) + 1, isClosedAt))
    : listYearlyPeriods(isClosedAt);
}
