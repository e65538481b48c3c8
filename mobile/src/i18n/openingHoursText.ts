import type { TextFormatters } from './localization';

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const WEEKDAYS = 'Su Mo Tu We Th Fr Sa'.split(' ');
/** A leap year, so that "Feb 29" is a valid date. */
const LEAP_YEAR = 2000;
const TEXT_KEYS_BY_KEYWORD = new Map(
  Object.entries({
    '24/7': 'always',
    open: 'open',
    off: 'closed',
    closed: 'closed',
    PH: 'publicHolidays',
    SH: 'schoolHolidays',
    easter: 'easter',
    sunrise: 'sunrise',
    sunset: 'sunset',
  } as const),
);

/** A quoted comment, a month with its day, a word, a range's hyphen, or a separator. */
const TOKEN_PATTERN = new RegExp(
  `"[^"]*"|24/7|(?:${MONTHS.join('|')}) ?\\d\\d?(?: ?- ?\\d\\d?)?(?![\\d:])|[A-Za-z]+|-|, ?`,
  'g',
);

function formatDays({ formatter }: TextFormatters, monthIndex: number, days: string[]): string {
  const dayCount = new Date(LEAP_YEAR, monthIndex + 1, 0).getDate();
  return days
    .map((day) => new Date(LEAP_YEAR, monthIndex, Math.min(Number(day), dayCount), 12).getTime())
    .map(formatter.formatDayOfYear)
    .join('–');
}

/** Returns `undefined` for a word that is not part of the syntax. */
function translateToken(formatters: TextFormatters, token: string): string | undefined {
  const { t, formatter } = formatters;
  if (token.startsWith('"')) return token;
  if (token.startsWith(',')) return ', ';
  if (token === '-') return '–';
  if (WEEKDAYS.includes(token)) return formatter.formatWeekday(WEEKDAYS.indexOf(token));
  if (MONTHS.includes(token)) return formatter.formatMonth(MONTHS.indexOf(token));
  const textKey = TEXT_KEYS_BY_KEYWORD.get(token);
  if (textKey) return t(`places.hours.${textKey}`);
  const days = token.match(/\d+/g);
  return days ? formatDays(formatters, MONTHS.indexOf(token.slice(0, 3)), days) : undefined;
}

/** Translates OpenStreetMap's `opening_hours` word by word. Free text stays as it was mapped. */
export function formatOpeningHours(formatters: TextFormatters, text: string): string {
  const tokens: string[] = text.match(TOKEN_PATTERN) ?? [];
  if (tokens.some((token) => translateToken(formatters, token) === undefined)) return text;
  return text.replace(TOKEN_PATTERN, (token) => translateToken(formatters, token) ?? token);
}
