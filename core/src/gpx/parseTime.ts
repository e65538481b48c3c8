const CANONICAL_TIME_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d{3})?Z$/;
const FRACTION_AND_ZONE = String.raw`(?:[.,](\d+))? ?(?:Z|UTC|GMT)?(?:([-+])(\d\d?):?(\d\d)?)?$`;
const SEPARATED_TIME_PATTERN = new RegExp(
  String.raw`^(\d{4})[-/.](\d\d?)[-/.](\d\d?)[T ](\d\d?):(\d\d?)(?::(\d\d?))?${FRACTION_AND_ZONE}`,
  'i',
);
const COMPACT_TIME_PATTERN = new RegExp(
  String.raw`^(\d{4})-?(\d\d)-?(\d\d)[T ](\d\d):?(\d\d):?(\d\d)?${FRACTION_AND_ZONE}`,
  'i',
);
/** Seconds or milliseconds since 1970, for the years 2001 to 2033. */
const UNIX_TIME_PATTERN = /^1\d{9}(?:\d{3})?$/;
const UNIX_MILLISECONDS_LENGTH = 13;

const padNumber = (digits = '') => digits.padStart(2, '0');

/**
 * Reads a time whose date starts with the year. Returns NaN for other text, since `01/02/2024` is
 * ambiguous. GPX defines a time with no zone as UTC.
 */
export function parseTimestampMs(rawText: string): number {
  if (CANONICAL_TIME_PATTERN.test(rawText)) return Date.parse(rawText);
  const text = rawText.trim();
  if (UNIX_TIME_PATTERN.test(text)) return Number(text.padEnd(UNIX_MILLISECONDS_LENGTH, '0'));
  const match = SEPARATED_TIME_PATTERN.exec(text) ?? COMPACT_TIME_PATTERN.exec(text);
  if (!match) return NaN;
  const date = match.slice(1, 4).map(padNumber).join('-');
  const time = match.slice(4, 7).map(padNumber).join(':');
  const [fraction = '', zoneSign = '+', zoneHours, zoneMinutes] = match.slice(7);
  const zone = `${zoneSign}${padNumber(zoneHours)}:${padNumber(zoneMinutes)}`;
  return Date.parse(`${date}T${time}.${fraction.padEnd(3, '0').slice(0, 3)}${zone}`);
}
