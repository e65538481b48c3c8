const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const MONTH = `(${MONTHS.join('|')})`;
const DAY = '(\\d\\d?)(?!\\d|:\\d)';
const DATE_RANGE = new RegExp(`${MONTH}(?: ?${DAY})?(?: ?- ?${MONTH}?(?: ?${DAY})?)?`, 'g');
const YEAR = /\b20\d\d /g;
const CLOSED_SUFFIX = /\b(off|closed)\s*$/;
const WEEKDAYS_AND_TIMES = /^(Mo|Tu|We|Th|Fr|Sa|Su|[PS]H|\d\d?:\d\d|24\/7|open|[\s,:+-])*$/;

const getDayKey = (monthIndex: number, day: number) => monthIndex * 100 + day;

function containsDate(range: RegExpMatchArray, date: string): boolean {
  const [, month, day] = date.split('-').map(Number);
  const firstDay = range.at(2);
  const lastMonth = range.at(3);
  const lastDay = range.at(4) ?? (lastMonth ? undefined : firstDay);
  const key = getDayKey(month - 1, day);
  const firstKey = getDayKey(MONTHS.indexOf(range[1]), Number(firstDay ?? 1));
  const lastKey = getDayKey(MONTHS.indexOf(lastMonth ?? range[1]), Number(lastDay ?? 31));
  return firstKey <= lastKey
    ? key >= firstKey && key <= lastKey
    : key >= firstKey || key <= lastKey;
}

/**
 * Whether the date ranges of `season`, in the syntax of `opening_hours`, exclude `date`
 * (`YYYY-MM-DD`). Weekdays, times and free text are not evaluated, so `false` does not mean open.
 */
export function isOutOfSeason(season: string, date: string): boolean {
  const rules = season
    .replace(YEAR, '')
    .split(';')
    .filter((text) => text.trim() !== '')
    .map((text) => ({
      ranges: Array.from(text.matchAll(DATE_RANGE)),
      isClosing: CLOSED_SUFFIX.test(text),
      times: text.replace(DATE_RANGE, '').replace(CLOSED_SUFFIX, ''),
    }));
  if (rules.some(({ times }) => !WEEKDAYS_AND_TIMES.test(times))) return false;
  const lastMatch = rules
    .filter(({ isClosing, times }) => !isClosing || !/\w/.test(times))
    .filter(
      ({ ranges }) => ranges.length === 0 || ranges.some((range) => containsDate(range, date)),
    )
    .at(-1);
  return lastMatch ? lastMatch.isClosing : rules.some(({ isClosing }) => !isClosing);
}
