import { getDistanceM } from '../../geometry/sphere';
import { clampToRange } from '../../math/clampToRange';
import type { RoutingProfile } from '../../model/activity';
import { getCoordinateAt, type RouteIndex } from '../../route-index/routeIndex';
import type { Decision } from './announcement';

interface LeadRule {
  durationSec: number;
  minM: number;
  maxM: number;
}

const FOOT_LEADS = {
  ahead: { durationSec: 20, minM: 25, maxM: 150 },
  reached: { durationSec: 5, minM: 10, maxM: 40 },
};
const BIKE_LEADS = {
  ahead: { durationSec: 25, minM: 60, maxM: 300 },
  reached: { durationSec: 6, minM: 15, maxM: 70 },
};
/** With less accurate fixes the position jumps, so every announcement comes that much earlier. */
const GOOD_ACCURACY_M = 8;
const MAX_ACCURACY_MARGIN_M = 10;
/** With a good accuracy, a maneuver counts as passed 3 m behind the user. */
export const MAX_OVERSHOOT_M = 3;
const NOTICE_LEAD_FACTOR = 2;
const SPEECH_DURATION_SEC = 4;
/** Within 12 m of a junction, the user cannot tell whether it counts as the first. */
const JUNCTION_CLEARANCE_M = 12;
const MIN_REACHED_LEAD_M = 5;
/** The route is searched for a hairpin within 100 m of a decision, in steps of 10 m. */
const MAX_HAIRPIN_LEG_M = 100;
const HAIRPIN_STEP_M = 10;

/** How far before a maneuver each kind of announcement is due. */
export interface LeadDistances {
  aheadM: number;
  reachedM: number;
  noticeM: number;
  /** A decision that follows another within this distance is announced together with it. */
  chainM: number;
  /** Within this distance, a sentence for the second decision could be heard at the first. */
  tightChainM: number;
  /** The distance covered while one announcement is spoken. */
  speechM: number;
  /** The position can jump between parts of the route that lie this close together. */
  jumpRadiusM: number;
  /** A decision that is still pending is dropped this far behind the user. */
  overshootM: number;
}

export function getLeadDistances(
  profile: RoutingProfile,
  speedMps: number,
  accuracyM: number,
): LeadDistances {
  const leads = profile === 'hike' ? FOOT_LEADS : BIKE_LEADS;
  const getLeadM = ({ durationSec, minM, maxM }: LeadRule) =>
    clampToRange(speedMps * durationSec, minM, maxM);
  const marginM = clampToRange(accuracyM - GOOD_ACCURACY_M, 0, MAX_ACCURACY_MARGIN_M);
  const aheadM = getLeadM(leads.ahead) + marginM;
  const reachedM = getLeadM(leads.reached) + marginM;
  return {
    aheadM,
    reachedM,
    noticeM: aheadM * NOTICE_LEAD_FACTOR,
    chainM: aheadM + reachedM,
    tightChainM: 2 * reachedM,
    speechM: speedMps * SPEECH_DURATION_SEC,
    jumpRadiusM: 2 * accuracyM,
    overshootM: MAX_OVERSHOOT_M + marginM,
  };
}

function getPrecedingJunctionsM(decision: Decision): readonly number[] {
  return decision.type === 'turnaround' ? [] : (decision.junction?.precedingJunctionsM ?? []);
}

/** Counts the junctions from `distanceAlongM` up to and including that of `decision`. */
export function getJunctionOrdinal(decision: Decision, distanceAlongM: number): number {
  return 1 + getPrecedingJunctionsM(decision).filter((atM) => atM > distanceAlongM).length;
}

/** Returns where the advance announcement is due. It moves forward to stay clear of a junction. */
export function getAheadPositionM(decision: Decision, { aheadM }: LeadDistances): number {
  return getPrecedingJunctionsM(decision).reduceRight(
    (positionM, junctionM) =>
      Math.abs(junctionM - positionM) < JUNCTION_CLEARANCE_M
        ? junctionM - JUNCTION_CLEARANCE_M
        : positionM,
    decision.distanceAlongM - aheadM,
  );
}

/**
 * Whether the advance announcement is due early: in a hairpin, GPS error can hold the position
 * on the first leg and then move it beyond `decision` at once.
 */
export function isAtHairpinEntry(
  routeIndex: RouteIndex,
  decision: Decision,
  distanceAlongM: number,
  { jumpRadiusM }: LeadDistances,
): boolean {
  const isAtJunction = (atM: number) => Math.abs(atM - distanceAlongM) < JUNCTION_CLEARANCE_M;
  if (decision.distanceAlongM - distanceAlongM > MAX_HAIRPIN_LEG_M) return false;
  if (decision.type === 'turnaround' || getPrecedingJunctionsM(decision).some(isAtJunction))
    return false;
  const position = getCoordinateAt(routeIndex, distanceAlongM);
  for (let beyondM = 0; beyondM <= MAX_HAIRPIN_LEG_M; beyondM += HAIRPIN_STEP_M) {
    const point = getCoordinateAt(routeIndex, decision.distanceAlongM + beyondM);
    if (getDistanceM(position, point) <= jumpRadiusM) return true;
  }
  return false;
}

/** Returns where the final announcement is due. It waits until earlier junctions are passed. */
export function getReachedPositionM(decision: Decision, { reachedM }: LeadDistances): number {
  return clampToRange(
    getPrecedingJunctionsM(decision).at(-1) ?? -Infinity,
    decision.distanceAlongM - reachedM,
    decision.distanceAlongM - MIN_REACHED_LEAD_M,
  );
}
