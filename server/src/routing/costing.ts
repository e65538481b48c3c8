// Valhalla's pedestrian and bicycle costings have fixed preferences, and no limit for MTB grades.
// Each profile therefore has a graph of its own, which the `auto` costing searches at a constant
// speed. That costing charges a penalty in proportion to an edge's speed above `top_speed`, which
// expresses the cost factor, and it keeps to height limits, which express the grade.
import type { RoutingProfile } from '@forcella/core/model/activity';
import type { Grade } from '@forcella/core/model/grades';
import { findPermanentRestriction, type TravelRules } from '@forcella/core/ways/access';
import { getRequiredLimit, GRADE_LEVELS } from '@forcella/core/ways/difficulty';
import type { Direction, Way } from '@forcella/core/ways/way';

/** The lowest `top_speed` and the highest edge speed that Valhalla accepts. */
const MIN_SPEED_KMH = 10;
const MAX_SPEED_KMH = 140;
/** What Valhalla charges for an edge with no penalty. */
const BASE_COST_FACTOR = 0.85;
/** The cost factor per km/h. Factors end at 14 on foot, and at 27 on a bike. */
const COST_FACTOR_STEPS: Record<RoutingProfile, number> = { hike: 0.1, mtb: 0.2, road: 0.2 };
/** Valhalla's codes for a minor way and a path, for which it adds no cost of its own. */
const NEUTRAL_TAGS = { road_class: 7, use: 27, surface: 'asphalt' };

/** Returns the edge speed that makes Valhalla charge `costFactor`. */
export function encodeCostFactor(costFactor: number, profile: RoutingProfile): number {
  const stepCount = Math.round((costFactor - BASE_COST_FACTOR) / COST_FACTOR_STEPS[profile]);
  return Math.min(MIN_SPEED_KMH + stepCount, MAX_SPEED_KMH);
}

/** The harder the grade, the lower the height. */
function encodeGrade(grade: Grade): number {
  return GRADE_LEVELS.viaFerrata + 1 - GRADE_LEVELS[grade];
}

/** `speeds` are results of `encodeCostFactor`. */
export function getGraphTags(way: Way, profile: RoutingProfile, speeds: Record<Direction, number>) {
  const grade = getRequiredLimit(way, profile);
  return {
    ...NEUTRAL_TAGS,
    auto_forward: !findPermanentRestriction(way, 'forward', profile),
    auto_backward: !findPermanentRestriction(way, 'backward', profile),
    forward_speed: speeds.forward,
    backward_speed: speeds.backward,
    ...(grade && { maxheight: encodeGrade(grade) }),
  };
}

export function createCosting({ profile, limit }: TravelRules) {
  const auto = {
    top_speed: MIN_SPEED_KMH,
    speed_penalty_factor: COST_FACTOR_STEPS[profile],
    height: encodeGrade(limit),
    maneuver_penalty: 0,
  };
  return { costing: 'auto', costing_options: { auto } };
}
