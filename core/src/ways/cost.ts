import type { RoutingProfile } from '../model/activity';
import type { HikeGrade } from '../model/grades';
import { getHikeGrade } from './difficulty';
import type { TrafficLevel, Way } from './way';

/** The factor of a level way of the profile's preferred kind. It is a search's lower bound. */
export const MIN_COST_FACTOR = 1;
/** The factor of pushing or carrying the bike, which caps every bike factor. */
const MAX_BIKE_COST_FACTOR = 27;

const TRAFFIC_FACTORS: Record<RoutingProfile, Record<TrafficLevel, number>> = {
  hike: { none: 1, light: 1.05, moderate: 1.6, heavy: 1.9, dangerous: 2.2 },
  mtb: { none: 1, light: 1.05, moderate: 1.3, heavy: 1.7, dangerous: 4 },
  road: { none: 1, light: 1, moderate: 1, heavy: 1.25, dangerous: 3 },
};

const UNMARKED_FACTORS: Record<RoutingProfile, number> = { hike: 2, mtb: 1.25, road: 1.15 };

const HIKE_GRADE_FACTORS: Record<HikeGrade, number> = {
  T1: 1,
  T2: 1,
  T3: 1.05,
  T4: 1.3,
  T5: 1.8,
  T6: 2.5,
  viaFerrata: 2.5,
};
const FAINT_TRAIL_FACTOR = 1.4;
/** A hiker's cost factor on a way with `isBikeTrail`, for the risk of a collision. */
const BIKE_TRAIL_FACTOR = 3;
/** Level metres that a hiker would walk to save one metre of ascent, or of descent. */
const HIKE_ASCENT_WEIGHT = 4;
const HIKE_DESCENT_WEIGHT = 1;

/** Level metres that a cyclist would ride to save one metre of ascent. */
const BIKE_ASCENT_WEIGHT = 12;
/** The same for each metre that is climbed beyond the comfortable gradient. */
const STEEP_ASCENT_WEIGHT = 80;
const COMFORTABLE_GRADIENTS = { mtb: 0.12, road: 0.09 };
/** A road bike's cost in level metres for each metre of descent beyond the comfortable gradient. */
const STEEP_DESCENT_WEIGHT = 25;
/** `ROUGH_CLIMB_FACTORS` apply in full from a gradient of 8%, and proportionally below it. */
const ROUGH_CLIMB_GRADIENT = 0.08;
/** By `mtbUphillGrade`. From 3, most riders push. */
const ROUGH_CLIMB_FACTORS = [1, 1.1, 1.6, 2.5, 3.5, 4];
/** By `mtbGrade`, in any direction. */
const MTB_GRADE_FACTORS = [1, 1, 1.15, 1.6, 2.2, 3, 4];
/** Steps and unmarked trails with no `mtbGrade` are costed as S3. */
const ASSUMED_TRAIL_MTB_GRADE = 3;
/** A road bike's factor on an unmarked way that is no road, street or roundabout. */
const MINOR_WAY_FACTOR = 1.3;

function getHikeFactor(way: Way, gradient: number): number {
  const effort = 1 + gradient * (gradient > 0 ? HIKE_ASCENT_WEIGHT : -HIKE_DESCENT_WEIGHT);
  const isSeparatedFromTraffic = way.hasSidewalk || way.hasHikingWaymark;
  return (
    effort *
    TRAFFIC_FACTORS.hike[isSeparatedFromTraffic && way.traffic !== 'none' ? 'light' : way.traffic] *
    HIKE_GRADE_FACTORS[getHikeGrade(way) ?? 'T1'] *
    (way.hasHikingWaymark ? 1 : UNMARKED_FACTORS.hike) *
    (way.visibility === 'faint' && !way.hasHikingWaymark ? FAINT_TRAIL_FACTOR : 1) *
    (way.isBikeTrail ? BIKE_TRAIL_FACTOR : 1)
  );
}

function getClimbEffort(profile: 'mtb' | 'road', gradient: number): number {
  const excess = Math.max(0, gradient - COMFORTABLE_GRADIENTS[profile]);
  return 1 + Math.max(0, gradient) * BIKE_ASCENT_WEIGHT + excess * STEEP_ASCENT_WEIGHT;
}

function getMtbFactor(way: Way, gradient: number): number {
  const isMarked = way.hasMtbWaymark || way.hasCyclingWaymark;
  const isRough = (way.isTrail && !isMarked) || way.kind === 'steps';
  const grade = way.mtbGrade ?? (isRough ? ASSUMED_TRAIL_MTB_GRADE : 0);
  // A single trail is harder to ride up than a track of the same grade.
  const uphillGrade = way.mtbUphillGrade ?? grade + (way.isTrail ? 1 : 0);
  const roughFactor = ROUGH_CLIMB_FACTORS[Math.min(uphillGrade, ROUGH_CLIMB_FACTORS.length - 1)];
  const climbFraction = Math.min(1, Math.max(0, gradient / ROUGH_CLIMB_GRADIENT));
  return (
    getClimbEffort('mtb', gradient) *
    (1 + (roughFactor - 1) * climbFraction) *
    MTB_GRADE_FACTORS[grade] *
    TRAFFIC_FACTORS.mtb[way.traffic] *
    (isMarked ? 1 : UNMARKED_FACTORS.mtb)
  );
}

function getRoadFactor(way: Way, gradient: number): number {
  const descentExcess = Math.max(0, -gradient - COMFORTABLE_GRADIENTS.road);
  const isMinor = way.kind !== 'road' && way.kind !== 'street' && way.kind !== 'roundabout';
  const unmarkedFactor = UNMARKED_FACTORS.road * (isMinor ? MINOR_WAY_FACTOR : 1);
  return (
    (getClimbEffort('road', gradient) + descentExcess * STEEP_DESCENT_WEIGHT) *
    TRAFFIC_FACTORS.road[way.traffic] *
    (way.hasCyclingWaymark ? 1 : unmarkedFactor)
  );
}

/**
 * Returns what one metre of `way` costs, at least `MIN_COST_FACTOR`. `gradient` is the rise per
 * metre in the direction of travel, negative downhill, and measured over 100 m or more.
 */
export function getCostFactor(way: Way, profile: RoutingProfile, gradient: number): number {
  if (profile === 'hike') return getHikeFactor(way, gradient);
  const factor = profile === 'mtb' ? getMtbFactor(way, gradient) : getRoadFactor(way, gradient);
  return Math.min(factor, MAX_BIKE_COST_FACTOR);
}
