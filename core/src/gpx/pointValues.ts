import type { TrackPoint } from '../model/track';
import type { ElementFields } from './elementFields';
import { GpxError } from './gpxError';

/** Positions and elevations are rounded to 1 cm, as in storage and in exports. */
const DEGREE_SCALE = 1e7;
const ELEVATION_SCALE = 100;
/** Values outside this range are markers for "no data", such as -9999, -32768 or 1e25. */
const MIN_ELEVATION_M = -500;
const MAX_ELEVATION_M = 9000;

const DECIMAL_COMMA_PATTERN = /^\s*[-+]?\d+,\d+\s*$/;
/** `1,234` is 1.234 m with a decimal comma, and 1234 m with a thousands separator. */
const AMBIGUOUS_ELEVATION_PATTERN = /^\s*[1-8],\d{3}\s*$/;
const CANONICAL_TIME_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d{3})?Z$/;
const TIME_PATTERN =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(:\d\d)?(?:[.,](\d+))? ?(?:Z|UTC|([-+]\d\d):?(\d\d)?)?$/i;

/** Returns NaN for text that is no number. Some programs write the locale's decimal comma. */
function parseDecimal(text = ''): number {
  const value = Number(text);
  if (value) return value;
  if (value === 0) return text.trim() === '' ? NaN : 0;
  return DECIMAL_COMMA_PATTERN.test(text) ? Number(text.replace(',', '.')) : NaN;
}

/** Adding 0 turns -0 into 0. */
function roundToScale(value: number, scale: number): number {
  return Math.round(value * scale) / scale + 0;
}

function parseElevationM({ ele, lat = '' }: ElementFields): number {
  if (ele === undefined) return NaN;
  if (ele.includes(',') && !lat.includes(',') && AMBIGUOUS_ELEVATION_PATTERN.test(ele)) {
    throw new GpxError('ambiguousElevation', ele);
  }
  return parseDecimal(ele);
}

/** Returns NaN for text that is no ISO 8601 time. GPX defines a time with no zone as UTC. */
function parseTimestampMs(text: string | undefined): number {
  if (text === undefined) return NaN;
  if (CANONICAL_TIME_PATTERN.test(text)) return Date.parse(text);
  const match = TIME_PATTERN.exec(text.trim());
  if (!match) return NaN;
  const [, date, minutes, seconds = ':00', fraction = '', zoneHours = '+00', zoneMinutes = '00'] =
    match;
  const milliseconds = fraction.padEnd(3, '0').slice(0, 3);
  return Date.parse(`${date}T${minutes}${seconds}.${milliseconds}${zoneHours}:${zoneMinutes}`);
}

/** A position is required. An elevation or a time that is unusable counts as unknown. */
export function parsePoint(fields: ElementFields): TrackPoint {
  const lat = parseDecimal(fields.lat);
  const lon = parseDecimal(fields.lon);
  if (!(lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180)) {
    throw new GpxError('invalidCoordinate', `lat="${fields.lat ?? ''}" lon="${fields.lon ?? ''}"`);
  }
  const point: TrackPoint = {
    lat: roundToScale(lat, DEGREE_SCALE),
    lon: roundToScale(lon, DEGREE_SCALE),
  };
  const ele = parseElevationM(fields);
  if (ele >= MIN_ELEVATION_M && ele <= MAX_ELEVATION_M) {
    point.ele = roundToScale(ele, ELEVATION_SCALE);
  }
  const timestampMs = parseTimestampMs(fields.time);
  if (timestampMs >= 0) point.timestampMs = timestampMs;
  return point;
}
