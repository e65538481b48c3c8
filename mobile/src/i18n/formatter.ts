import { METERS_PER_FOOT, METERS_PER_MILE, type UnitSystem } from '@forcella/core/model/units';
import { memoizeFactory } from './memoizeFactory';

export const UNITS = {
  metric: { short: 'm', shortM: 1, long: 'km', longM: 1000, speed: 'km/h' },
  imperial: {
    short: 'ft',
    shortM: METERS_PER_FOOT,
    long: 'mi',
    longM: METERS_PER_MILE,
    speed: 'mph',
  },
};

/** From this many metres or feet, a distance is given in kilometres or miles. */
export const LONG_UNIT_THRESHOLD = 1000;
const NO_BREAK_SPACE = '\u00a0';

export type Formatter = ReturnType<typeof createFormatter>;

const DATE_FORMAT_OPTIONS = {
  time: { hour: 'numeric', minute: '2-digit' },
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  dayOfYear: { day: 'numeric', month: 'long' },
  month: { month: 'long' },
  weekday: { weekday: 'short' },
} as const;

/** Formats an elapsed time as `1:05:09`. */
function formatStopwatch(durationSec: number): string {
  const padDigits = (value: number) => String(Math.floor(value)).padStart(2, '0');
  return `${Math.floor(durationSec / 3600)}:${padDigits((durationSec / 60) % 60)}:${padDigits(durationSec % 60)}`;
}

/** Formats an elapsed time as `1:05 h`. */
function formatHours(durationSec: number): string {
  return `${formatStopwatch(durationSec).replace(/:\d\d$/, '')}${NO_BREAK_SPACE}h`;
}

/** Formats a duration as `45 min` or `3 h 30 min`. */
function formatDuration(durationSec: number): string {
  const totalMinutes = Math.round(durationSec / 60);
  const hoursText = `${Math.floor(totalMinutes / 60)}${NO_BREAK_SPACE}h`;
  const minutesText = `${totalMinutes % 60}${NO_BREAK_SPACE}min`;
  if (totalMinutes < 60) return minutesText;
  return totalMinutes % 60 === 0 ? hoursText : `${hoursText} ${minutesText}`;
}

/** Returns the number of the local calendar day, counted from 1 January 1970. */
function getLocalDayIndex(timestampMs: number): number {
  const date = new Date(timestampMs);
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / (24 * 3_600_000);
}

/** Counts the local midnights from `fromMs` to `toMs`. */
export function getDayOffset(fromMs: number, toMs: number): number {
  return getLocalDayIndex(toMs) - getLocalDayIndex(fromMs);
}

export function createFormatter(locale: string, unitSystem: UnitSystem) {
  const units = UNITS[unitSystem];
  // Constructing an `Intl` format takes milliseconds on Hermes, so each is built once, on demand.
  const getNumberFormat = memoizeFactory(
    (digitCount: number) =>
      new Intl.NumberFormat(locale, {
        minimumFractionDigits: digitCount,
        maximumFractionDigits: digitCount,
      }),
  );
  const getDateFormat = memoizeFactory(
    (kind: keyof typeof DATE_FORMAT_OPTIONS) =>
      new Intl.DateTimeFormat(locale, DATE_FORMAT_OPTIONS[kind]),
  );

  function formatNumber(value: number, fractionDigitCount = 0): string {
    const isRoundedToZero = Math.abs(value) < 0.5 / 10 ** fractionDigitCount;
    return getNumberFormat(fractionDigitCount).format(isRoundedToZero ? 0 : value);
  }

  function formatQuantity(value: number, unit: string, fractionDigitCount = 0): string {
    return `${formatNumber(value, fractionDigitCount)}${NO_BREAK_SPACE}${unit}`;
  }

  function formatDistance(distanceM: number): string {
    const shortValue = Math.round(distanceM / units.shortM);
    if (shortValue < LONG_UNIT_THRESHOLD) return formatQuantity(shortValue, units.short);
    const longValue = distanceM / units.longM;
    return formatQuantity(longValue, units.long, longValue < 99.95 ? 1 : 0);
  }

  /** Returns the longest round distance (1, 2 or 5 times a power of ten) within `maxDistanceM`. */
  function getScaleDistance(maxDistanceM: number): { distanceM: number; text: string } {
    const [unit, unitM] =
      maxDistanceM >= units.longM ? [units.long, units.longM] : [units.short, units.shortM];
    const magnitude = 10 ** Math.floor(Math.log10(maxDistanceM / unitM));
    const factor = [5, 2].find((candidate) => candidate * magnitude * unitM <= maxDistanceM) ?? 1;
    return {
      distanceM: factor * magnitude * unitM,
      text: formatQuantity(factor * magnitude, unit),
    };
  }

  function formatBytes(sizeBytes: number): string {
    if (sizeBytes < 999_500) return formatQuantity(sizeBytes / 1e3, 'kB');
    if (sizeBytes < 999.5e6)
      return formatQuantity(sizeBytes / 1e6, 'MB', sizeBytes < 9.95e6 ? 1 : 0);
    return formatQuantity(sizeBytes / 1e9, 'GB', 1);
  }

  // The space before AM or PM differs between ICU versions, and can be a breaking one.
  const formatTime = (timestampMs: number) =>
    getDateFormat('time').format(timestampMs).replace(/\s/g, NO_BREAK_SPACE);

  /** Formats the time `durationSec` after `nowMs`, as `14:30 +1` if it is on the next day. */
  function formatArrivalTime(nowMs: number, durationSec: number): string {
    const arrivalMs = nowMs + durationSec * 1000;
    const dayCount = getDayOffset(nowMs, arrivalMs);
    return formatTime(arrivalMs) + (dayCount > 0 ? `${NO_BREAK_SPACE}+${dayCount}` : '');
  }

  return {
    locale,
    unitSystem,
    formatNumber,
    formatDistance,
    getScaleDistance,
    formatBytes,
    formatDuration,
    formatStopwatch,
    formatHours,
    formatElevation: (elevationM: number) => formatQuantity(elevationM / units.shortM, units.short),
    formatSpeed: (speedMps: number) =>
      formatQuantity((speedMps * 3600) / units.longM, units.speed, 1),
    /** `fraction` is from 0 to 1. */
    formatPercent: (fraction: number) =>
      locale.startsWith('de')
        ? formatQuantity(fraction * 100, '%')
        : `${formatNumber(fraction * 100)}%`,
    formatTime,
    formatArrivalTime,
    formatDate: (timestampMs: number) => getDateFormat('date').format(timestampMs),
    formatDayOfYear: (timestampMs: number) =>
      getDateFormat('dayOfYear').format(timestampMs).replace(' ', NO_BREAK_SPACE),
    formatMonth: (monthIndex: number) =>
      getDateFormat('month').format(new Date(2023, monthIndex, 15)),
    /** `weekday` is 0 for Sunday, which 1 January 2023 was. */
    formatWeekday: (weekday: number) =>
      getDateFormat('weekday').format(new Date(2023, 0, 1 + weekday, 12)),
  };
}
