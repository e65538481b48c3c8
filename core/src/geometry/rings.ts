import type { Coordinate } from '../model/track';

/** Applies the even-odd rule to closed `rings`, so a ring within another is a hole. */
export function isInsideRings(rings: readonly Coordinate[][], { lat, lon }: Coordinate): boolean {
  let isInside = false;
  for (const ring of rings) {
    for (let index = 1; index < ring.length; index++) {
      const from = ring[index - 1];
      const to = ring[index];
      if (from.lat > lat === to.lat > lat) continue;
      const crossingLon = from.lon + ((lat - from.lat) / (to.lat - from.lat)) * (to.lon - from.lon);
      if (lon < crossingLon) isInside = !isInside;
    }
  }
  return isInside;
}
