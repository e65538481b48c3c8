import type { Coordinate } from '@forcella/core/model/track';

export type Position = [longitude: number, latitude: number];

export function toPosition({ lat, lon }: Coordinate): Position {
  return [lon, lat];
}

/** The map repeats east and west, so its longitudes are wrapped into [-180, 180]. */
export function toCoordinate([lon, lat]: Position): Coordinate {
  return { lat, lon: lon - 360 * Math.round(lon / 360) };
}
