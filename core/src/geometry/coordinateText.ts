import type { Coordinate } from '../model/track';
import { coordinateSchema } from './schemas';

const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
const ANGLE = String.raw`([-−+]?)${NUMBER}(?: ?[°º](?: ?${NUMBER} ?['′’](?: ?${NUMBER} ?(?:["″”]|''))?)?)?`;
const GROUPS_PER_ANGLE = 6;

/** "O" is no hemisphere here: it is east in German and west in Italian. */
const PAIR_PATTERN = new RegExp(
  String.raw`^\(?([NS]?) ?${ANGLE} ?([NS]?)(?: ?[,;/] ?| )([EW]?) ?${ANGLE} ?([EW]?)\)?$`,
);

/** In `46,5` and `46,5,11`, a comma can be the decimal mark or the separator. */
const AMBIGUOUS_PATTERN = /^[-−+]?\d+(,\d+){1,2}$/;

function parseAngleDeg([prefix, sign, ...rest]: (string | undefined)[]): number {
  const suffix = rest.pop();
  const [degrees, minutes, seconds] = rest.map((text = '0') => Number(text.replace(',', '.')));
  const direction = [prefix, sign, suffix].join('');
  if (direction.length > 1 || minutes >= 60 || seconds >= 60) return NaN;
  return (/[-−SW]/.test(direction) ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600);
}

/**
 * Reads a latitude and a longitude as people type and paste them: `46.5, 11.5`, `46,5 11,5` or
 * `46°30'N 11°30'E`. Returns `null` for anything else.
 */
export function parseCoordinate(text: string): Coordinate | null {
  const normalizedText = text.trim().replace(/\s+/g, ' ').toUpperCase();
  const match = PAIR_PATTERN.exec(normalizedText);
  if (!match || AMBIGUOUS_PATTERN.test(normalizedText)) return null;
  const lat = parseAngleDeg(match.slice(1, 1 + GROUPS_PER_ANGLE));
  const lon = parseAngleDeg(match.slice(1 + GROUPS_PER_ANGLE));
  return coordinateSchema.safeParse({ lat, lon }).data ?? null;
}

/** Five decimals are about 1 m. Other map apps accept this form in every language. */
export function formatCoordinate({ lat, lon }: Coordinate): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

/** Returns the latitude and the longitude as they are read out, such as `47.16667° N`. */
export function formatCoordinateAxes({ lat, lon }: Coordinate): [lat: string, lon: string] {
  const formatAngle = (degrees: number) => `${Math.abs(degrees).toFixed(5)}°`;
  return [
    `${formatAngle(lat)} ${lat < 0 ? 'S' : 'N'}`,
    `${formatAngle(lon)} ${lon < 0 ? 'W' : 'E'}`,
  ];
}
