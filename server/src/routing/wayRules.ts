import type { RoutingProfile } from '@forcella/core/model/activity';
import type { Grades } from '@forcella/core/model/grades';

/** What routing_ways.lua reads from a way's OpenStreetMap tags. */
export interface WayAttributes {
  tags: { highway: string } & Partial<Record<string, string>>;
  sacGrade?: number;
  mtbGrade?: number;
  tunnelLengthM?: number;
  isViaFerrata: boolean;
  isWalkingBanned: boolean;
  isCyclingBanned: boolean;
}

export interface WayDifficulty extends Omit<Grades, 'hasUngradedSections'> {
  /** An unpaved path, which can be of any difficulty unless it has a grade. */
  isTrail: boolean;
}

export const MAX_SAC_GRADE = 3;
const MAX_MTB_GRADE = 3;
/** A T3 path is exposed or needs hands. Only an explicit MTB grade shows that it can be ridden. */
const MAX_SAC_GRADE_WITHOUT_MTB_GRADE = 2;

/** A shorter tunnel is an underpass. */
const MAX_UNDERPASS_LENGTH_M = 100;

const MAIN_ROAD_HIGHWAY = /^(trunk|primary|secondary|tertiary)/;
const SIDEWALK = /^(both|left|right|yes)$/;
const ROAD_HIGHWAYS = new Set([
  ...['trunk', 'primary', 'secondary', 'tertiary'].flatMap((name) => [name, `${name}_link`]),
  ...['unclassified', 'residential', 'living_street', 'service', 'pedestrian', 'cycleway'],
]);
const TRAIL_HIGHWAYS = new Set(['path', 'footway', 'bridleway']);
const ROUTABLE_HIGHWAYS = new Set([...ROAD_HIGHWAYS, ...TRAIL_HIGHWAYS, 'track', 'steps']);
const PAVED_SURFACE = /^(paved|asphalt|chipseal|concrete(:plates)?|paving_stones|sett|metal|wood)$/;
/** Values of `trail_visibility` for terrain in which no path can be seen. */
const PATHLESS_VISIBILITY = /^(horrible|no)$/;

function isPaved({ tags }: WayAttributes): boolean {
  if (tags.surface !== undefined) return PAVED_SURFACE.test(tags.surface);
  if (tags.tracktype !== undefined) return tags.tracktype === 'grade1';
  return ROAD_HIGHWAYS.has(tags.highway);
}

function isSafe({ tags, sacGrade = 0, isViaFerrata }: WayAttributes): boolean {
  return (
    ROUTABLE_HIGHWAYS.has(tags.highway) &&
    tags.motorroad !== 'yes' &&
    !isViaFerrata &&
    sacGrade <= MAX_SAC_GRADE &&
    !PATHLESS_VISIBILITY.test(tags.trail_visibility ?? '')
  );
}

export function isMainRoad({ tags }: WayAttributes): boolean {
  return MAIN_ROAD_HIGHWAY.test(tags.highway);
}

function isWalkable(way: WayAttributes): boolean {
  const { tags, isWalkingBanned, tunnelLengthM = 0 } = way;
  if (isWalkingBanned) return false;
  const hasDangerousTraffic =
    tags.highway.startsWith('trunk') || (isMainRoad(way) && tunnelLengthM > MAX_UNDERPASS_LENGTH_M);
  return !hasDangerousTraffic || tags.foot !== undefined || SIDEWALK.test(tags.sidewalk ?? '');
}

function isRideable({ sacGrade = 0, mtbGrade, isCyclingBanned }: WayAttributes): boolean {
  if (isCyclingBanned) return false;
  return mtbGrade === undefined
    ? sacGrade <= MAX_SAC_GRADE_WITHOUT_MTB_GRADE
    : mtbGrade <= MAX_MTB_GRADE;
}

export function isWayAllowed(way: WayAttributes, profile: RoutingProfile): boolean {
  if (!isSafe(way)) return false;
  if (profile === 'hike') return isWalkable(way);
  return isRideable(way) && (profile === 'mtb' || isFitForRoadBikes(way));
}

function isFitForRoadBikes(way: WayAttributes): boolean {
  return isPaved(way) && way.tags.highway !== 'steps' && !way.mtbGrade;
}

export function getWayDifficulty(way: WayAttributes): WayDifficulty {
  const { sacGrade = null, mtbGrade = null } = way;
  return { sacGrade, mtbGrade, isTrail: TRAIL_HIGHWAYS.has(way.tags.highway) && !isPaved(way) };
}

export function getGrades(
  { sacGrade, mtbGrade, isTrail }: WayDifficulty,
  profile: RoutingProfile,
): Grades {
  const profileGrade = profile === 'hike' ? sacGrade : mtbGrade;
  return { sacGrade, mtbGrade, hasUngradedSections: isTrail && profileGrade === null };
}
