import { encodeEdge } from './edgeCode';
import { isWayAllowed, type WayAttributes } from './wayRules';

/** Any other tag could override the access that is set here, as `mtb:scale` does `bicycle=no`. */
const PRESERVED_KEYS = [
  'highway',
  'bridge',
  'tunnel',
  'service',
  'junction',
  'oneway',
  'oneway:bicycle',
  'cycleway',
];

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
    foot: isWalkable ? 'yes' : 'no',
    bicycle: isRideable ? 'yes' : 'no',
    // Valhalla has one access flag for all bikes. The road profile is refused this surface.
    surface: isWayAllowed(way, 'road') ? 'asphalt' : 'dirt',
  };
  for (const key of PRESERVED_KEYS) {
    const value = way.tags[key];
    if (value !== undefined) tags[key] = value;
  }
  return tags;
}
