import type { Bounds } from '../model/bounds';
import type { Coordinate } from '../model/track';
import { offsetCoordinate } from './sphere';

export function getBounds(coordinates: readonly Coordinate[]): Bounds {
  if (coordinates.length === 0) throw new RangeError('coordinates must not be empty');
  let west = Infinity;
  let south = Infinity;
  let east = -Infinity;
  let north = -Infinity;
  for (let index = 0; index < coordinates.length; index++) {
    const { lat, lon } = coordinates[index];
    if (lon < west) west = lon;
    if (lon > east) east = lon;
    if (lat < south) south = lat;
    if (lat > north) north = lat;
  }
  return [west, south, east, north];
}

export function getBoundsCenter([west, south, east, north]: Bounds): Coordinate {
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

export function expandBounds([west, south, east, north]: Bounds, marginM: number): Bounds {
  const southWest = offsetCoordinate({ lat: south, lon: west }, -marginM, -marginM);
  const northEast = offsetCoordinate({ lat: north, lon: east }, marginM, marginM);
  return [southWest.lon, southWest.lat, northEast.lon, northEast.lat];
}

/** Reads `bounds` by index, since destructuring an array costs several times as much on Hermes. */
export function containsCoordinate(bounds: Bounds, { lat, lon }: Coordinate): boolean {
  return lon >= bounds[0] && lon <= bounds[2] && lat >= bounds[1] && lat <= bounds[3];
}

export function intersectsBounds(first: Bounds, second: Bounds): boolean {
  const [west, south, east, north] = first;
  const [otherWest, otherSouth, otherEast, otherNorth] = second;
  return west <= otherEast && east >= otherWest && south <= otherNorth && north >= otherSouth;
}
