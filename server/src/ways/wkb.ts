// Lines in little-endian Well-Known Binary, which PostGIS converts several times faster than text.
import type { Coordinate } from '@forcella/core/model/track';
import { projectCoordinate } from '../database/webMercator';

const LITTLE_ENDIAN = 1;
const LINE_WITH_SRID_TYPE = 0x2000_0002;
const POINT_BYTES = 16;
/** The byte order, the type and the point count. */
const HEADER_BYTES = 9;
const SRID_BYTES = 4;

/** Returns the hexadecimal text that a `geometry` column of `srid` accepts. */
export function encodeLine(line: readonly Coordinate[], srid: 3857 | 4326): string {
  const bytes = Buffer.allocUnsafe(HEADER_BYTES + SRID_BYTES + line.length * POINT_BYTES);
  let offset = bytes.writeUInt8(LITTLE_ENDIAN);
  for (const value of [LINE_WITH_SRID_TYPE, srid, line.length])
    offset = bytes.writeUInt32LE(value, offset);
  for (const point of line) {
    const [x, y] = srid === 3857 ? projectCoordinate(point) : [point.lon, point.lat];
    offset = bytes.writeDoubleLE(y, bytes.writeDoubleLE(x, offset));
  }
  return bytes.toString('hex');
}

/** `bytes` is the result of `ST_AsBinary(line, 'NDR')`. */
export function decodeCoordinates(bytes: Buffer): Coordinate[] {
  const line: Coordinate[] = [];
  for (let offset = HEADER_BYTES; offset < bytes.length; offset += POINT_BYTES)
    line.push({
      lat: bytes.readDoubleLE(offset + POINT_BYTES / 2),
      lon: bytes.readDoubleLE(offset),
    });
  return line;
}
