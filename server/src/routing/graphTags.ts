import { encodeEdge } from './edgeCode';
import { isWayAllowed, type WayAttributes } from './wayRules';

/** Any other tag could override the access that is set here, as `mtb:scale` does `bicycle=no`. */
const PRESERVED_KEYS = ['highway', 'bridge', 'tunnel', 'service'];
/** These can open a way to cyclists, so they are kept only where cycling is allowed. */
const CYCLING_KEYS = ['junction', 'oneway', 'oneway:bicycle', 'cycleway'];

const MAIN_ROAD_HIGHWAY = /^(trunk|primary|secondary|tertiary)/;
/** Valhalla keeps cyclists off fast roads. Without this, it takes the edge code for their speed. */
const TRAFFIC_SPEED_KMH = '40';

/** Returns the tags from which Valhalla builds the way, or `undefined` if nobody may use it. */
export function getGraphTags(way: WayAttributes): Record<string, string> | undefined {
  const isWalkable = isWayAllowed(way, 'hike');
  const isRideable = isWayAllowed(way, 'mtb');
  if (!isWalkable && !isRideable) return undefined;
  const tags: Record<string, string> = {
    maxspeed: String(encodeEdge(way)),
    'maxspeed:practical': TRAFFIC_SPEED_KMH,
    // Without an `access` tag, Valhalla opens a driveway to everyone.
    access: 'yes',
    foot: isWalkable ? 'yes' : 'no',
    bicycle: isRideable ? 'yes' : 'no',
    // Valhalla has one access flag for all bikes. The road profile is refused this surface.
    surface: isWayAllowed(way, 'road') ? 'asphalt' : 'dirt',
    // To Valhalla a main road is as good to walk as a path. The hike profile avoids unlit ways.
    lit: MAIN_ROAD_HIGHWAY.test(way.tags.highway) ? 'no' : 'yes',
  };
  for (const key of isRideable ? [...PRESERVED_KEYS, ...CYCLING_KEYS] : PRESERVED_KEYS) {
    const value = way.tags[key];
    if (value !== undefined) tags[key] = value;
  }
  return tags;
}
