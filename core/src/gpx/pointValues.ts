import { METERS_PER_FOOT } from '../model/units';
import type { TrackPoint } from '../model/track';
import type { ElementFields } from './elementFields';
import { GpxError } from './gpxError';
import type { SkippedValues } from './gpxModel';
import { parseTimestampMs } from './parseTime';

/** Positions and elevations are rounded to 1 cm, as in storage and in exports. */
const DEGREE_SCALE = 1e7;
const ELEVATION_SCALE = 100;
/** Values outside this range are markers for "no data", such as -500, -9999, -32768 or 1e25. */
const MIN_ELEVATION_M = -500;
const MAX_ELEVATION_M = 9000;

/** Before its first fix, a clock stands at 1970, at GPS's 1980 or at Garmin's last day of 1989. */
const MIN_TIMESTAMP_MS = Date.UTC(1991, 0);

const DECIMAL_COMMA_PATTERN = /^\s*[-+]?\d+,\d+\s*$/;
/** `1,234` is 1.234 m with a decimal comma, and 1234 m with a thousands separator. */
const AMBIGUOUS_ELEVATION_PATTERN = /^[1-8],\d{3}$/;
const UNIT_PATTERN = /(?:m|(ft))$/i;
/** A space, a Swiss apostrophe, or the one of comma and point that the other follows. */
const THOUSANDS_SEPARATOR_PATTERN = /[\s'’](?=\d{3}\b)|,(?=\d{3}\.)|\.(?=\d{3},)/;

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

function parseElevationM(ele: string, lat = ''): number {
  const plainValue = Number(ele);
  if (plainValue) return plainValue;
  const text = ele.trim();
  const unit = UNIT_PATTERN.exec(text);
  const numberText = text.slice(0, unit?.index).trimEnd().replace('\u2212', '-');
  if (!lat.includes(',') && AMBIGUOUS_ELEVATION_PATTERN.test(numberText)) {
    throw new GpxError('ambiguousElevation', ele);
  }
  const value = parseDecimal(numberText.replace(THOUSANDS_SEPARATOR_PATTERN, ''));
  return unit?.[1] ? value * METERS_PER_FOOT : value;
}

export function createCoordinateError({ lat = '', lon = '' }: ElementFields): GpxError {
  return new GpxError('invalidCoordinate', `lat="${lat}" lon="${lon}"`);
}

/** Returns `null` when `lat` or `lon` is missing or impossible. */
export function parsePosition(fields: ElementFields): TrackPoint | null {
  const lat = parseDecimal(fields.lat);
  const lon = parseDecimal(fields.lon);
  if (!(lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180)) return null;
  return { lat: roundToScale(lat, DEGREE_SCALE), lon: roundToScale(lon, DEGREE_SCALE) };
}

/** An unusable elevation or time is unknown, and is counted in `skipped` unless it is empty. */
export function parsePoint(fields: ElementFields, skipped: SkippedValues): TrackPoint | null {
  const point = parsePosition(fields);
  if (!point) return null;
  const { ele, time } = fields;
  if (ele) {
    const elevationM = parseElevationM(ele, fields.lat);
    const isUsable = elevationM > MIN_ELEVATION_M && elevationM <= MAX_ELEVATION_M;
    if (isUsable) point.ele = roundToScale(elevationM, ELEVATION_SCALE);
    else if (ele.trim()) skipped.elevationCount++;
  }
  if (time) {
    const timestampMs = parseTimestampMs(time);
    if (timestampMs >= MIN_TIMESTAMP_MS) point.timestampMs = timestampMs;
    else if (time.trim()) skipped.timeCount++;
  }
  return point;
}
