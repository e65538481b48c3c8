const SECONDS_PER_DAY = 86_400;

/** None has `must-revalidate`: with it, MapLibre Native hides expired tiles of an offline pack. */
export const CACHE_CONTROL = {
  /** Tiles, glyphs and sprites. */
  mapData: `public, max-age=${SECONDS_PER_DAY}, stale-if-error=${7 * SECONDS_PER_DAY}`,
  /** Styles, tours and server information. */
  shortLived: 'public, max-age=300',
  /** Errors, and responses to requests that hold a position or search text. */
  never: 'no-store',
} as const;
