import {
  CAI_GRADES,
  type CaiGrade,
  type Surface,
  type TrafficLevel,
  type Way,
  type WayKind,
} from '@forcella/core/ways/way';
import { parseCaiGrade, parseGrades } from './tags/grades';
import { parseSurface } from './tags/surface';
import { isPresent, listValues, type Tags } from './tags/tags';
import { parseWayAccess } from './tags/wayAccess';

/** A signposted route that a way belongs to. */
export interface MarkedRoute {
  activity: 'hiking' | 'mtb' | 'cycling';
  ref?: string;
  caiScale?: string;
  /** Whether one of its ways is mapped as a via ferrata. */
  hasViaFerrata?: boolean;
}

interface WayInput {
  tags: Tags;
  /** The most local route first: its number is the one on the signposts. */
  routes: readonly MarkedRoute[];
  lengthM: number;
}

const KINDS_BY_HIGHWAY: [RegExp, WayKind][] = [
  [/^(path|footway|bridleway|via_ferrata|scramble)$/, 'path'],
  [/^service$/, 'service'],
  [/^(track|cycleway)$/, 'track'],
  [/^(unclassified|residential|living_street|pedestrian|road)$/, 'street'],
  [/^(trunk|primary|secondary|tertiary)(_link)?$/, 'road'],
  [/^(steps|ladder)$/, 'steps'],
];
const DRIVEWAY_SERVICE = /^(driveway|parking_aisle|drive-through)$/;
const TRAIL_KEYS = ['trail_visibility', 'informal', 'cai_scale', 'safety_rope', 'assisted_trail'];
const SIDEWALK_KEYS = ['sidewalk', 'sidewalk:both', 'sidewalk:left', 'sidewalk:right'];
/** A shorter tunnel is an underpass. */
const MAX_UNDERPASS_LENGTH_M = 100;
/** A ref without a digit is a mapper's abbreviation, which no signpost shows. */
const ROUTE_NUMBER = /^(?=.*\d).{1,6}$/u;

/** Returns `undefined` for a way outside the path network, such as a motorway or a piste. */
export function findWayKind({ highway = '', service = '', junction }: Tags): WayKind | undefined {
  const kind = KINDS_BY_HIGHWAY.find(([pattern]) => pattern.test(highway))?.[1];
  if (kind && junction === 'roundabout') return 'roundabout';
  return kind === 'service' && DRIVEWAY_SERVICE.test(service) ? 'driveway' : kind;
}

function getTraffic({ highway = '' }: Tags, tunnelLengthM: number): TrafficLevel {
  if (/^(motorway|trunk)/.test(highway)) return 'dangerous';
  if (/^(primary|secondary|tertiary)/.test(highway)) {
    if (tunnelLengthM > MAX_UNDERPASS_LENGTH_M) return 'dangerous';
    return highway.startsWith('primary') ? 'heavy' : 'moderate';
  }
  return /^(unclassified|residential|road)$/.test(highway) ? 'light' : 'none';
}

function parseVisibility(tags: Tags): Way['visibility'] {
  if (!tags.trail_visibility) return null;
  const hasValue = (pattern: RegExp) =>
    listValues(tags.trail_visibility).some((value) => pattern.test(value));
  if (hasValue(/^(horrible|no|none)$/)) return 'pathless';
  if (hasValue(/^((very_)?bad|poor)$/)) return 'faint';
  return hasValue(/^(excellent|good|intermediate)$/) ? 'clear' : null;
}

/** A pavement, or a path that signs assign to both walkers and cyclists. */
function isTownPath(tags: Tags): boolean {
  return (
    /^(sidewalk|sidepath|crossing)$/.test(tags.footway ?? tags.path ?? '') ||
    (tags.foot === 'designated' && tags.bicycle === 'designated')
  );
}

/** Many mountain paths are mapped as `highway=footway`, and only such tags tell them from a town's. */
function hasTrailTags(tags: Tags): boolean {
  return TRAIL_KEYS.some((key) => isPresent(tags[key])) || (parseGrades(tags).mtbGrade ?? 0) > 0;
}

function isBuiltPath(tags: Tags, surface: Surface | null, routeGrade: CaiGrade | null): boolean {
  if (surface === 'paved' || surface === 'cobbles') return true;
  if (/^(compacted|fine_gravel)$/.test(tags.surface ?? '')) return true;
  if ((surface && surface !== 'gravel') || hasTrailTags(tags)) return false;
  if (isTownPath(tags) || tags.highway === 'steps') return true;
  const isOnExpertRoute = routeGrade === 'EE' || routeGrade === 'EEA';
  return tags.highway === 'footway' && (tags.lit === 'yes' || !isOnExpertRoute);
}

/**
 * Where the via ferrata of an EEA route is mapped, the rest is its approach. That has its own SAC
 * grade, or else counts as EE. A part with a rope or a ladder may be more of the via ferrata.
 */
function getGradeFromRoute({ caiScale, hasViaFerrata }: MarkedRoute, tags: Tags): CaiGrade | null {
  const grade = parseCaiGrade(caiScale);
  if (grade !== 'EEA' || !hasViaFerrata || hasViaFerrataTags(tags)) return grade;
  const { hasLadder, hasRope } = parseAids(tags);
  if (hasLadder || hasRope) return grade;
  return parseGrades(tags).sacGrade === null ? 'EE' : null;
}

/** A route has the grade of its hardest part, so the easiest route on a way bounds that way. */
function getRouteCaiGrade(routes: readonly MarkedRoute[], tags: Tags): CaiGrade | null {
  const grades = routes.map((route) => getGradeFromRoute(route, tags));
  return CAI_GRADES.find((grade) => grades.includes(grade)) ?? null;
}

function hasViaFerrataTags(tags: Tags): boolean {
  return (
    tags.highway === 'via_ferrata' ||
    listValues(tags.sport).includes('via_ferrata') ||
    isPresent(tags.via_ferrata ?? tags.via_ferrata_scale)
  );
}

function isForMountainBikes(
  tags: Tags,
  { mtbGrade, sacGrade }: Pick<Way, 'mtbGrade' | 'sacGrade'>,
) {
  return (
    tags.mtb === 'designated' ||
    tags['mtb:scale:imba'] !== undefined ||
    /downhill|freeride|flow/.test(tags['mtb:type'] ?? '') ||
    (mtbGrade !== null && (isPresent(tags.oneway) || tags['mtb:name'] !== undefined)) ||
    // A technical trail that only riders have graded.
    ((mtbGrade ?? 0) >= 2 && sacGrade === null)
  );
}

function findRouteNumber(refs: (string | undefined)[]): string | null {
  return refs.find((ref) => ROUTE_NUMBER.test(ref ?? '')) ?? null;
}

export function parseAids(tags: Tags): Pick<Way, 'hasLadder' | 'hasRope' | 'hasFord'> {
  return {
    hasLadder: tags.highway === 'ladder' || isPresent(tags.ladder) || isPresent(tags.rungs),
    hasRope: isPresent(tags.safety_rope) || isPresent(tags.assisted_trail),
    hasFord: tags.highway === 'ford' || isPresent(tags.ford) || isPresent(tags.tidal),
  };
}

/** The one reading of a way's tags, for the map, the catalog, both routers and guidance. */
export function classifyWay({ tags, routes, lengthM }: WayInput): Way {
  const kind = findWayKind(tags) ?? 'path';
  const surface = parseSurface(tags);
  const grades = parseGrades(tags);
  const isPath = kind === 'path' || kind === 'steps';
  const isViaFerrata = hasViaFerrataTags(tags);
  const hikingRoutes = routes.filter(({ activity }) => activity === 'hiking');
  const routeGrade = getRouteCaiGrade(hikingRoutes, tags);
  const isTrail =
    isViaFerrata ||
    (isPath && (!isBuiltPath(tags, surface, routeGrade) || (grades.sacGrade ?? 1) > 1));
  const isTunnel = isPresent(tags.tunnel) && tags.tunnel !== 'building_passage';
  const bikeRoutes = routes.filter(({ activity }) => activity !== 'hiking');
  const hasHikingWaymark =
    hikingRoutes.length > 0 || isPresent(tags.trailblazed ?? tags['osmc:symbol']);
  const ownRef = kind === 'path' ? tags.ref?.split(';')[0].trim() : undefined;
  // V8 builds an object that starts with a spread about ten times more slowly.
  return {
    kind,
    name: tags.name ?? null,
    hikingRouteNumber: findRouteNumber([ownRef, ...hikingRoutes.map(({ ref }) => ref)]),
    cyclingRouteNumber: findRouteNumber(bikeRoutes.map(({ ref }) => ref)),
    surface,
    traffic: getTraffic(tags, isTunnel ? lengthM : 0),
    visibility: parseVisibility(tags),
    isTrail,
    isViaFerrata,
    isBikeTrail:
      isTrail &&
      !hasHikingWaymark &&
      tags.foot !== 'designated' &&
      isForMountainBikes(tags, grades),
    isAbandoned:
      tags.abandoned === 'yes' ||
      tags.impassable === 'yes' ||
      tags.status === 'impassable' ||
      (tags.disused === 'yes' && routes.length === 0),
    isBridge: isPresent(tags.bridge),
    isTunnel,
    hasHikingWaymark,
    hasMtbWaymark: routes.some(({ activity }) => activity === 'mtb'),
    hasCyclingWaymark:
      tags.highway === 'cycleway' || routes.some(({ activity }) => activity === 'cycling'),
    hasSidewalk:
      SIDEWALK_KEYS.some((key) => /^(both|left|right|yes)$/.test(tags[key] ?? '')) ||
      (kind === 'road' && /^(yes|designated)$/.test(tags.foot ?? '')),
    hasBarrier: false,
    ...parseAids(tags),
    ...parseWayAccess(tags, isTrail),
    ...grades,
    caiGrade: grades.caiGrade ?? (isTrail ? routeGrade : null),
  };
}
