/**
 * The source layers of a base tile. Every feature but a building or a sanctuary has a `kind`. A property that does
 * not apply is absent, never false or empty.
 *
 * - `areas`: land cover and water.
 * - `buildings`
 * - `lines`: `name`, which for a closure is its period.
 * - `ways`: `name`, `sac_grade` (1 to 6), `mtb_grade` (0 to 6), `is_tunnel`, `is_walking_banned`,
 *   `is_cycling_banned`, and for marked routes `hiking_rank` and `cycling_rank` (1 local, 2 regional,
 *   3 national) with their numbers in `hiking_ref` and `cycling_ref`.
 * - `points`: `name`, `name_de`, `name_en`, `name_it`, `ele` in metres, `min_zoom`, and `rank`,
 *   which is lower for the more important of two points of one kind.
 * - `winter_lines`: `name`.
 * - `sanctuaries`
 *
 * Offline regions keep tiles of earlier releases, so a layer, kind or property is only ever added.
 */
export type SourceLayer =
  'areas' | 'buildings' | 'lines' | 'ways' | 'points' | 'winter_lines' | 'sanctuaries';

/**
 * The source layers of a contour tile.
 *
 * - `contours`: `ele` in metres, `level` (1 on index lines, else 0), and `has_feet`, which is absent
 *   in tiles of format 1. Those have no other layer.
 * - `contours_ft`: `ele` in feet, and `level`.
 * - `steep_areas`: ground steeper than `STEEP_SLOPE_DEG`.
 * - `hachures`: short fall lines on that ground.
 */
export type ContourSourceLayer = 'contours' | 'contours_ft' | 'steep_areas' | 'hachures';

/** From zoom 13. */
export const FINEST_CONTOUR_INTERVALS = { intervalM: 20, intervalFt: 100 };
export const STEEP_SLOPE_DEG = 45;
export const MIN_WINTER_ZOOM = 11;

/** In drawing order. */
export const LAND_COVER_KINDS = [
  'farmland',
  'settlement',
  'grass',
  'orchard',
  'vineyard',
  'sand',
  'scree',
  'scrub',
  'forest',
  'wetland',
  'rock',
  'glacier',
] as const;
export type AreaKind = (typeof LAND_COVER_KINDS)[number] | 'water' | 'sea';

type LineKind =
  | 'river'
  | 'stream'
  | 'shore'
  | 'cliff'
  | 'landform'
  | 'railway'
  | 'cableCar'
  | 'chairLift'
  | 'dragLift'
  | 'walkingClosure'
  | 'cyclingClosure'
  | 'border';

export type WinterLineKind =
  | 'skiRoute'
  | 'easyPiste'
  | 'intermediatePiste'
  | 'difficultPiste'
  | 'ungradedPiste'
  | 'nordicTrail';

export type TileWayKind =
  | 'motorway'
  | 'mainRoad'
  | 'secondaryRoad'
  | 'street'
  | 'serviceRoad'
  | 'track'
  | 'cycleway'
  | 'footway'
  | 'path'
  | 'viaFerrata';

export type WaysideKind =
  | 'liftStation'
  | 'guidepost'
  | 'rescuePoint'
  | 'ladder'
  | 'ford'
  | 'walkingBarrier'
  | 'cyclingBarrier';

export type IconKind =
  | 'peak'
  | 'saddle'
  | 'hut'
  | 'shelter'
  | 'restaurant'
  | 'campsite'
  | 'spring'
  | 'drinkingWater'
  | 'waterfall'
  | 'viewpoint'
  | 'cave'
  | 'castle'
  | 'church'
  | 'parking'
  | 'station'
  | 'busStop'
  | WaysideKind;

export type LabelKind =
  'country' | 'city' | 'town' | 'village' | 'hamlet' | 'locality' | 'waterName' | 'sanctuary';

export type FeatureKind = AreaKind | LineKind | WinterLineKind | TileWayKind | IconKind | LabelKind;
