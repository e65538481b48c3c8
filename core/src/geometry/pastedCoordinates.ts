import type { Coordinate } from '../model/track';
import { parseCoordinate } from './coordinateText';
import { convertSwissGrid, convertUtm } from './gridCoordinates';

const DEGREES = String.raw`(-?\d{1,3}\.\d+)`;
const PAIR = String.raw`${DEGREES}(?:,|%2C)(?:\+|%20| )?${DEGREES}`;

/** Each captures a latitude and a longitude. A link's marker comes before its camera position. */
const EMBEDDED_PATTERNS = [
  String.raw`^.*!3d${DEGREES}!4d${DEGREES}`,
  String.raw`(?:lat|breite)[a-z]*\W*?${DEGREES}\W+m?(?:lon|lng|länge)[a-z]*\W*?${DEGREES}(?![\d°]* ?[WO]\b)`,
  String.raw`[?&](?:q|query|ll|daddr|destination|coordinate)=${PAIR}`,
  String.raw`(?:geo:|[@/])${PAIR}`,
  String.raw`#map=[\d.]+/${DEGREES}/${DEGREES}`,
  // Within a message, both numbers need at least 4 decimals.
  String.raw`(?:^|[\s(])(-?\d{1,2}\.\d{4,})(?:, ?| )(-?\d{1,3}\.\d{4,})(?![\d°]* ?[WO]\b)`,
].map((source) => new RegExp(source, 'i'));

const UTM_PATTERN = /^(?:UTM:? )?([1-5]?\d|60) ?[N-X] 0?(\d{6})(?: ?m?E)?,? (\d{7})(?: ?m?N)?$/i;
const SWISS_GRID_PATTERN =
  /^(2?[4-8]\d{5}(?:\.\d+)?)(?: ?[,/] ?| )((?:1[0-2]|[0-2]?)\d{5}(?:\.\d+)?)$/;
/** Degrees, minutes and perhaps seconds with no symbols, as GPS units show them. */
const BARE_ANGLE_PATTERN = /(\d+) (\d+(?:[.,]\d+)?)(?: (\d+(?:[.,]\d+)?))?/g;

function parseGridCoordinate(text: string): Coordinate | null {
  const utm = UTM_PATTERN.exec(text)?.map(Number);
  if (utm) return convertUtm(utm[1], utm[2], utm[3]);
  const swiss = SWISS_GRID_PATTERN.exec(text.replace(/['’]/g, ''))?.map(Number);
  return swiss ? convertSwissGrid(swiss[1], swiss[2]) : null;
}

function parseEmbeddedCoordinate(text: string): Coordinate | null {
  const match = EMBEDDED_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  return match ? parseCoordinate(`${match[1]}, ${match[2]}`) : null;
}

/**
 * Inserts the degree, minute and second symbols, if a hemisphere letter separates the two angles.
 */
function addAngleSymbols(text: string): string {
  if (!/[NS]/i.test(text)) return text;
  return text
    .replace(
      BARE_ANGLE_PATTERN,
      (_, degrees: string, minutes: string, seconds: string = '0') =>
        `${degrees}°${minutes}'${seconds}"`,
    )
    .replace(/(° ?\d+(?:[.,]\d+)?)(?=,? ?[NSEW]|$)/gi, "$1'");
}

/**
 * Returns the positions that pasted text can mean: angles, a map link, a shared message, UTM or the
 * Swiss grid. There are two for a longitude with "O", which is east in German and west in Italian.
 */
export function findPastedCoordinates(pastedText: string): Coordinate[] {
  const text = pastedText.trim().replace(/\s+/g, ' ');
  const readings = new Set(['E', 'W'].map((hemisphere) => text.replace(/o/i, hemisphere)));
  const angles = [...readings].flatMap(
    (reading) => parseCoordinate(reading) ?? parseCoordinate(addAngleSymbols(reading)) ?? [],
  );
  if (angles.length > 0) return angles;
  const coordinate = parseGridCoordinate(text) ?? parseEmbeddedCoordinate(text);
  return coordinate ? [coordinate] : [];
}
