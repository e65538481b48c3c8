import { getRoutingProfile, type Activity } from '@forcella/core/model/activity';
import type { Grade } from '@forcella/core/model/grades';
import { isWayAllowed } from '@forcella/core/ways/access';
import { listClosures } from '@forcella/core/ways/closures';
import { DEFAULT_LIMITS, getGrade, isUngraded } from '@forcella/core/ways/difficulty';
import type { Direction, Way } from '@forcella/core/ways/way';
import { isOnBicycle } from '../osm/assessDifficulty';
import { isHighlight, isPond, type TourLandmark } from '../osm/landmarks';

/** A `lane` is a paved track or a cycleway. A `road` links villages, and a `mainRoad` towns. */
type WayClass = 'trail' | 'unpaved' | 'lane' | 'footway' | 'street' | 'road' | 'mainRoad';

/**
 * A tour may descend at most 400 m below its start, so that it does not end with its main climb.
 */
export const MAX_DIP_M = 400;

export interface ActivityRules {
  activity: Activity;
  /** At most the router's default limit. */
  limit: Grade;
  distancesM: { min: number; max: number };
  /** Limits for `estimateEffortMin`. */
  durationsMin: { min: number; ideal: number; max: number };
  /** Ascent per metre of the whole tour. */
  ascentFractions: { min: number; max: number };
  /** Steeper stretches are avoided, and may be only a small part of the tour. */
  maxGradient: number;
  maxRetracedFraction: number;
  /** From 0 to 1. A class with no value is never used. */
  scenicScores: Partial<Record<WayClass, number>>;
}

/** In the order of selection in `selectCandidates`. */
export const ACTIVITY_RULES: readonly ActivityRules[] = [
  {
    activity: 'hiking',
    limit: DEFAULT_LIMITS.hike,
    distancesM: { min: 4000, max: 21_000 },
    durationsMin: { min: 110, ideal: 240, max: 510 },
    ascentFractions: { min: 0, max: 0.16 },
    maxGradient: 0.7,
    maxRetracedFraction: 1,
    scenicScores: {
      trail: 1,
      unpaved: 0.8,
      lane: 0.4,
      footway: 0.4,
      street: 0.25,
      road: 0,
      mainRoad: 0,
    },
  },
  {
    activity: 'walking',
    limit: 'T1',
    distancesM: { min: 2200, max: 6500 },
    durationsMin: { min: 35, ideal: 70, max: 120 },
    ascentFractions: { min: 0, max: 0.045 },
    maxGradient: 0.2,
    maxRetracedFraction: 0.5,
    scenicScores: {
      trail: 0.9,
      unpaved: 1,
      lane: 0.8,
      footway: 0.65,
      street: 0.4,
      road: 0,
      mainRoad: 0,
    },
  },
  {
    activity: 'nordicWalking',
    limit: 'T1',
    distancesM: { min: 5000, max: 12_000 },
    durationsMin: { min: 75, ideal: 130, max: 220 },
    ascentFractions: { min: 0, max: 0.04 },
    maxGradient: 0.18,
    maxRetracedFraction: 0.4,
    scenicScores: {
      trail: 0.7,
      unpaved: 1,
      lane: 0.55,
      footway: 0.4,
      street: 0.25,
      road: 0,
      mainRoad: 0,
    },
  },
  {
    activity: 'running',
    limit: 'T1',
    distancesM: { min: 6000, max: 16_000 },
    durationsMin: { min: 90, ideal: 160, max: 280 },
    ascentFractions: { min: 0, max: 0.028 },
    maxGradient: 0.14,
    maxRetracedFraction: 0.4,
    scenicScores: {
      trail: 0.8,
      unpaved: 1,
      lane: 0.9,
      footway: 0.55,
      street: 0.35,
      road: 0,
      mainRoad: 0,
    },
  },
  {
    activity: 'mountainBiking',
    limit: 'S2',
    distancesM: { min: 12_000, max: 50_000 },
    durationsMin: { min: 70, ideal: 180, max: 330 },
    ascentFractions: { min: 0.012, max: 0.06 },
    maxGradient: 0.19,
    maxRetracedFraction: 0.5,
    scenicScores: {
      trail: 1,
      unpaved: 1,
      lane: 0.55,
      footway: 0.3,
      street: 0.4,
      road: 0.2,
      mainRoad: 0,
    },
  },
  {
    activity: 'roadCycling',
    limit: DEFAULT_LIMITS.road,
    distancesM: { min: 25_000, max: 90_000 },
    durationsMin: { min: 60, ideal: 200, max: 360 },
    ascentFractions: { min: 0, max: 0.045 },
    maxGradient: 0.15,
    maxRetracedFraction: 0.55,
    scenicScores: { lane: 0.75, footway: 0.1, street: 0.55, road: 1, mainRoad: 0.2 },
  },
  {
    activity: 'cycling',
    limit: 'S0',
    distancesM: { min: 14_000, max: 55_000 },
    durationsMin: { min: 55, ideal: 130, max: 270 },
    ascentFractions: { min: 0, max: 0.018 },
    maxGradient: 0.1,
    maxRetracedFraction: 0.4,
    scenicScores: { unpaved: 0.75, lane: 1, footway: 0.6, street: 0.55, road: 0.15, mainRoad: 0 },
  },
];

/** A pass is a destination only for cyclists, and a pond only for a walk. */
export function isDestination(landmark: TourLandmark, { activity }: ActivityRules): boolean {
  if (landmark.kind === 'saddle') return isOnBicycle(activity);
  return isPond(landmark) ? activity === 'walking' : isHighlight(landmark);
}

function getWayClass({ kind, surface, traffic, isTrail }: Way): WayClass {
  if (isTrail) return 'trail';
  if (traffic === 'moderate') return 'road';
  if (traffic === 'heavy' || traffic === 'dangerous') return 'mainRoad';
  const isPaved =
    surface === null ? kind !== 'track' : surface === 'paved' || surface === 'cobbles';
  if (!isPaved) return 'unpaved';
  if (kind === 'track') return 'lane';
  return kind === 'path' || kind === 'steps' ? 'footway' : 'street';
}

export function getScenicScore(way: Way, { scenicScores }: ActivityRules): number {
  return scenicScores[getWayClass(way)] ?? 0;
}

export function isWaymarked(way: Way, { activity }: ActivityRules): boolean {
  if (getRoutingProfile(activity) === 'hike') return way.hasHikingWaymark;
  return way.hasCyclingWaymark || (way.hasMtbWaymark && activity === 'mountainBiking');
}

export function isBusyRoad({ traffic }: Way): boolean {
  return traffic !== 'none' && traffic !== 'light';
}

/** Whether the activity would share the carriageway of a road that is too busy for it. */
export function isInTraffic(way: Way, { activity }: ActivityRules): boolean {
  if (getRoutingProfile(activity) !== 'hike')
    return way.traffic === 'heavy' && activity !== 'roadCycling';
  return isBusyRoad(way) && !way.hasSidewalk;
}

/** A surface says nothing about a trail's exposure, so a trail needs a waymark or a grade. */
function isKnownPassable(way: Way, rules: ActivityRules): boolean {
  const profile = getRoutingProfile(rules.activity);
  // Waymarks also lead along exposed paths, which only a hiker expects.
  if (isUngraded(way, profile) && profile === 'hike' && rules.activity !== 'hiking') return false;
  if (isWaymarked(way, rules)) return true;
  if (way.visibility === 'faint') return false;
  if (getGrade(way, profile) !== null) return true;
  return !way.isTrail && (way.kind !== 'track' || way.surface !== null);
}

/** Whether a suggestion may use `way`. The conditions are stricter than the router's. */
export function isWaySuggestible(way: Way, direction: Direction, rules: ActivityRules): boolean {
  const profile = getRoutingProfile(rules.activity);
  // Users expect only seasons. A dated closure marks a landslide, which may outlast its date.
  const hasIrregularClosure = listClosures(way, profile).some(
    ({ firstDay, weekdays }) => weekdays !== null || /^\d{4}/.test(firstDay),
  );
  return (
    isWayAllowed(way, direction, { profile, limit: rules.limit, date: null }) &&
    getWayClass(way) in rules.scenicScores &&
    isKnownPassable(way, rules) &&
    !hasIrregularClosure &&
    way.traffic !== 'dangerous' &&
    (profile === 'hike' ? !way.isBikeTrail : way.kind !== 'steps')
  );
}
