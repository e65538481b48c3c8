const SECONDS_PER_DAY = 86_400;
const MAP_DATA_LIFETIME = `max-age=${SECONDS_PER_DAY}, stale-if-error=${7 * SECONDS_PER_DAY}`;

/** None has `must-revalidate`: with it, MapLibre Native hides expired tiles of an offline pack. */
export const CACHE_CONTROL = {
  /** Tiles, glyphs and sprites. */
  mapData: `public, ${MAP_DATA_LIFETIME}`,
  /** Premium tiles, which a shared cache would serve without a token. */
  licensed: `private, ${MAP_DATA_LIFETIME}`,
  /** Styles, tours and server information. */
  shortLived: 'public, max-age=300',
  /** Errors, and responses to requests that hold a position or search text. */
  never: 'no-store',
} as const;
