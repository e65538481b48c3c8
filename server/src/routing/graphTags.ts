import { encodeEdge } from './edgeCode';
import { getWayDifficulty, isMainRoad, isWayAllowed, type WayAttributes } from './wayRules';

/** Any other tag could override the access that is set here, as `mtb:scale` does `bicycle=no`. */
const PRESERVED_KEYS = ['highway', 'bridge', 'tunnel', 'service'];
/** These can open a way to cyclists, so they are kept only where cycling is allowed. */
const CYCLING_KEYS = ['junction', 'oneway', 'oneway:bicycle', 'cycleway'];

/** From S2, even a track is too rough to ride uphill. */
const MIN_ROUGH_MTB_GRADE = 2;
/** Valhalla keeps cyclists off fast roads. Without this, it takes the edge code for their speed. */
const TRAFFIC_SPEED_KMH = '40';

/**
 * Valhalla has one access flag for all bikes, so the road profile is kept to `asphalt`. `grass`
 * nearly halves a mountain bike's speed: it climbs on tracks, and still descends on trails.
 */
function getGraphSurface(way: WayAttributes): string {
  if (isWayAllowed(way, 'road')) return 'asphalt';
  const { isTrail, mtbGrade } = getWayDifficulty(way);
  const isRough = isTrail ? mtbGrade !== 0 : (mtbGrade ?? 0) >= MIN_ROUGH_MTB_GRADE;
  return isRough ? 'grass' : 'dirt';
}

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
    surface: getGraphSurface(way),
    // To Valhalla a main road is as good to walk as a path. The hike profile avoids unlit ways.
    lit: isMainRoad(way) ? 'no' : 'yes',
  };
  for (const key of isRideable ? [...PRESERVED_KEYS, ...CYCLING_KEYS] : PRESERVED_KEYS) {
    const value = way.tags[key];
    if (value !== undefined) tags[key] = value;
  }
  // Valhalla misses this exception on a way that is mapped against its direction.
  if (tags['oneway:bicycle'] === 'no') delete tags.oneway;
  // A one-way trail is a gorge path or a downhill run. Elsewhere the sign is for cyclists.
  if (tags.oneway && isWalkable && !getWayDifficulty(way).isTrail) tags['foot:backward'] = 'yes';
  return tags;
}
