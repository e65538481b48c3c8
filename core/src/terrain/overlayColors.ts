/** Colors that the server's overlay tiles and the app's legends share. */
export const SHADOW_COLOR = '#0A1560';
/** Drawn as diagonal stripes. */
export const UNKNOWN_TERRAIN_COLOR = '#6B7280';
