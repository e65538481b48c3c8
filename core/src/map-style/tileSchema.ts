/**
 * The source layers of a base tile. Every feature but a building has a `kind`. A property that does
 * not apply is absent, never false or empty.
 *
 * - `areas`: land cover and water.
 * - `buildings`
 * - `lines`: `name`.
 * - `ways`: `name`, `sac_grade` (1 to 6), `mtb_grade` (0 to 6), `is_tunnel`, `is_walking_banned`,
 *   `is_cycling_banned`, and for marked routes `hiking_rank` and `cycling_rank` (1 local, 2 regional,
 *   3 national) with their numbers in `hiking_ref` and `cycling_ref`.
 * - `points`: `name`, `name_de`, `name_en`, `name_it`, `ele` in metres, `min_zoom`, and `rank`,
 *   which is lower for the more important of two points of one kind.
 */
export type SourceLayer = 'areas' | 'buildings' | 'lines' | 'ways' | 'points';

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
  | 'border';

export type WayKind =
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
  | 'busStop';

export type LabelKind =
  'country' | 'city' | 'town' | 'village' | 'hamlet' | 'locality' | 'waterName';

export type FeatureKind = AreaKind | LineKind | WayKind | IconKind | LabelKind;
