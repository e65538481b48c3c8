import type { Bounds } from '@forcella/core/model/bounds';
import type { Coordinate } from '@forcella/core/model/track';
import type { Random } from '../sample-region/random';

export function pickItem<Item>(random: Random, items: readonly Item[]): Item {
  return items[Math.floor(random(0, items.length))];
}

export function pickCoordinate(random: Random, [west, south, east, north]: Bounds): Coordinate {
  return { lat: random(south, north), lon: random(west, east) };
}
