import type { Closure } from '@forcella/core/ways/way';
import OpeningHours from 'opening_hours';

export type Period = Omit<Closure, 'mode'>;
type Rewrite = [pattern: string, replace: (...groups: string[]) => string];
type TimeTest = (time: Date) => boolean;
type DayTest = (day: Day) => boolean;

interface Day {
  date: string;
  weekday: number;
  times: Date[];
}

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const MONTH = `(${MONTHS.join('|')})`;
/** How each month's name starts in English, German and Italian. */
const MONTH_SPELLINGS =
  'j[aä]n|gen feb m[aä]r apr ma[yig] jun|giu jul|lug aug|ago se[pt] o[ckt]t nov de[cz]|dic'.split(
    ' ',
  );
const YEAR = /\b20\d\d\b/g;
/** Conditions that a route is taken not to meet: bad weather, darkness, and a vehicle's properties. */
const INAPPLICABLE_CONDITION =
  /^(wet|rain|snow|ice|flood(ing|ed)?|high[_ ](water|tide)|night|dark(ness)?)$|^(max)?(weight(rating)?|axleload|length|width|height) ?[<>=]/i;
/** Conditions are tested at these hours, so a ban at night closes no day. */
const DAYTIME_HOURS = [11, 13, 15];
/** No tag names these leap years. Between them, every date falls on every day of the week. */
const LEAP_YEARS = [1972, 1976, 1980, 1984, 1988, 1992, 1996];

const formatMonth = (number: string) => MONTHS[Number(number) - 1];
const countDays = (month: string) => new Date(2000, MONTHS.indexOf(month) + 1, 0).getDate();

/** Rewrites the dates that mappers commonly use into the syntax of `opening_hours`. */
const REWRITES: Rewrite[] = [
  ['\\bwinter\\b', () => 'Nov-Apr'],
  ['\\bsummer\\b', () => 'May-Oct'],
  // Holidays differ by country.
  [', ?[PS]H\\b|\\b[PS]H ?,', () => ''],
  ['; ?[PS]H\\b[^;]*', () => ''],
  ...MONTH_SPELLINGS.map((spelling, index): Rewrite => [
    `\\b(?:${spelling})[a-z]*`,
    () => MONTHS[index],
  ]),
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

/** `condition` can list alternatives, such as "snow; ice". */
function isInapplicable(condition: string): boolean {
  return condition
    .split(/;|,(?!\d)| OR /i)
    .every((item) => INAPPLICABLE_CONDITION.test(item.trim()));
}

export function isDatedTime(condition: string): boolean {
  return condition.match(YEAR) !== null && parseCondition(condition) !== undefined;
}

export function isSeasonal(condition: string): boolean {
  return new RegExp(MONTH).test(normalizeCondition(condition));
}

function listDays(firstYear: number, lastYear: number): Day[] {
  const days = [];
  for (let dayNumber = 1; ; dayNumber++) {
    const day = new Date(Date.UTC(firstYear, 0, dayNumber));
    if (day.getUTCFullYear() > lastYear) return days;
    const times = DAYTIME_HOURS.map((hour) => new Date(firstYear, 0, dayNumber, hour));
    days.push({ date: day.toISOString().slice(0, 10), weekday: day.getUTCDay(), times });
  }
}

/** Each date as `MM-DD`, once for each day of the week, in calendar order. */
const YEARLY_DAYS = LEAP_YEARS.flatMap((year) => listDays(year, year))
  .map(({ date, weekday, times }) => ({ date: date.slice('YYYY-'.length), weekday, times }))
  .sort((first, second) => first.date.localeCompare(second.date));

function groupClosedDays(days: Day[], isClosedOn: DayTest): Period[] {
  const periods: Period[] = [];
  const closedFlags = days.map(isClosedOn);
  days.forEach(({ date }, index) => {
    if (!closedFlags[index]) return;
    if (index > 0 && closedFlags[index - 1]) periods[periods.length - 1].lastDay = date;
    else periods.push({ firstDay: date, lastDay: date, weekdays: null });
  });
  return periods;
}

function joinAtNewYear(periods: Period[]): Period[] {
  const [first, last] = [periods[0], periods[periods.length - 1]];
  if (periods.length < 2 || first.firstDay !== '01-01' || last.lastDay !== '12-31') return periods;
  return [...periods.slice(1, -1), { ...last, lastDay: first.lastDay }];
}

function listYearlyPeriods(isClosedOn: DayTest): Period[] {
  const periodsByRange = new Map<string, Period>();
  for (let weekday = 0; weekday < 7; weekday++) {
    const periods = groupClosedDays(
      YEARLY_DAYS.filter((day) => day.weekday === weekday),
      isClosedOn,
    );
    for (const period of joinAtNewYear(periods)) {
      const range = `${period.firstDay}/${period.lastDay}`;
      const weekdays = [...(periodsByRange.get(range)?.weekdays ?? []), weekday];
      periodsByRange.set(range, { ...period, weekdays: weekdays.length < 7 ? weekdays : null });
    }
  }
  return [...periodsByRange.values()];
}

/**
 * Lists the days for most of which the condition `ban` holds, and on which no exception does. An
 * unparsable part of `ban` counts as always true, and an unparsable exception as never true.
 */
export function listClosedPeriods(ban: string, exceptions: readonly string[]): Period[] {
  const parts = ban.split(/ AND /i).map((part) => part.trim());
  if (parts.some(isInapplicable)) return [];
  const banTime = parts.filter((part) => parseCondition(part)).join(' AND ');
  const isBannedAt = parseCondition(banTime) ?? (() => true);
  const exceptionTests = exceptions.flatMap((exception) => parseCondition(exception) ?? []);
  const isClosedOn: DayTest = ({ times }) =>
    times.filter(isBannedAt).length > times.length / 2 &&
    !exceptionTests.some((isExceptedAt) => times.some(isExceptedAt));
  const years = banTime.match(YEAR)?.map(Number);
  return years
    ? groupClosedDays(listDays(Math.min(...years), Math.max(...years) + 1), isClosedOn)
    : listYearlyPeriods(isClosedOn);
}
