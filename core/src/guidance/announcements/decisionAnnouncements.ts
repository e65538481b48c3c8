import { getDurationsSec, sumDurationsSec } from '../../statistics/timeProfile';
import { getRestThresholdSec } from '../arrival/pace';
import { findManeuverIndexAfter, getMatchedEndM, type GuidedRoute } from '../session/guidedRoute';
import { isSilent, type Decision, type DecisionAhead, type DecisionReached } from './announcement';
import { createMark, type AnnouncementCursor } from './announcementCursor';
import { getNewPathLabel } from './pathLabel';
import {
  getAheadPositionM,
  getJunctionOrdinal,
  getReachedPositionM,
  isAtHairpinEntry,
  MAX_OVERSHOOT_M,
  type LeadDistances,
} from './timing';

const MIN_CONTINUATION_M = { hike: 800, mtb: 2000, road: 3000 };
/** An instruction counts up to the third junction. */
const MAX_JUNCTION_ORDINAL = 3;

export interface RoutePosition {
  route: GuidedRoute;
  distanceAlongM: number;
  timestampMs: number;
  leads: LeadDistances;
}

export function findPendingDecisionIndex(
  position: RoutePosition,
  cursor: AnnouncementCursor,
): number {
  const fromM = Math.max(
    cursor.reached.distanceAlongM,
    position.distanceAlongM - position.leads.overshootM,
  );
  return findManeuverIndexAfter(position.route.decisions, fromM);
}

/** Whether an instruction at `fromM` can say at which junction `decision` lies. */
function isCountable(decision: Decision, fromM: number): boolean {
  return getJunctionOrdinal(decision, fromM) <= MAX_JUNCTION_ORDINAL;
}

function getGapM(route: GuidedRoute, index: number): number {
  const followingM = route.decisions.at(index + 1)?.distanceAlongM ?? getMatchedEndM(route);
  return followingM - route.decisions[index].distanceAlongM;
}

/** Describes the decision at `index`, and chains the next one if it lies within `chainM`. */
function describeDecision(route: GuidedRoute, index: number, chainM: number) {
  const decision = route.decisions[index];
  const following = route.decisions.at(index + 1);
  const isChained =
    following && getGapM(route, index) <= chainM && isCountable(following, decision.distanceAlongM);
  const lastIndex = isChained && route.profile === 'hike' ? index + 1 : index;
  const gapM = getGapM(route, lastIndex);
  return {
    decision,
    pathLabel: getNewPathLabel(route.decisions, index),
    chainedDecision: isChained ? following : null,
    chainedPathLabel: lastIndex > index ? getNewPathLabel(route.decisions, lastIndex) : null,
    continuationM: gapM >= MIN_CONTINUATION_M[route.profile] ? gapM : null,
  };
}

function createDecisionAhead(
  { route, distanceAlongM, leads }: RoutePosition,
  index: number,
): DecisionAhead {
  // A rider hears the following decision with the on-the-spot announcement.
  const chainM = route.profile === 'hike' ? leads.chainM : leads.tightChainM;
  const content = describeDecision(route, index, chainM);
  return {
    ...content,
    type: 'decisionAhead',
    distanceM: content.decision.distanceAlongM - distanceAlongM,
    junctionOrdinal: getJunctionOrdinal(content.decision, distanceAlongM),
    continuationM: route.profile === 'hike' ? content.continuationM : null,
  };
}

function createDecisionReached(
  { route, timestampMs, leads }: RoutePosition,
  { ahead, heard }: AnnouncementCursor,
  index: number,
): DecisionReached {
  const type = 'decisionReached';
  const isHeard = ({ distanceAlongM }: Decision) =>
    heard !== undefined &&
    timestampMs <= heard.expiresAtMs &&
    heard.decisionsM.includes(distanceAlongM);
  const pair = describeDecision(route, index, leads.tightChainM);
  if (isHeard(pair.decision) && isHeard(pair.chainedDecision ?? pair.decision))
    return { ...pair, type, isSilent: true };

  const content = describeDecision(route, index, leads.chainM);
  const { decision, pathLabel } = content;
  const isRepetition = isHeard(decision) || ahead.distanceAlongM >= decision.distanceAlongM;
  return { ...content, type, pathLabel: isRepetition ? null : pathLabel, isSilent: false };
}

function isAheadDue({ route, distanceAlongM, leads }: RoutePosition, decision: Decision): boolean {
  const fromM = Math.min(distanceAlongM, getAheadPositionM(decision, leads));
  // A walker then hears it only on the spot. A rider needs the distance to brake.
  if (route.profile === 'hike' && !isCountable(decision, fromM)) return false;
  return (
    fromM < distanceAlongM || isAtHairpinEntry(route.routeIndex, decision, distanceAlongM, leads)
  );
}

export function findDueDecision(
  position: RoutePosition,
  cursor: AnnouncementCursor,
): DecisionAhead | DecisionReached | null {
  const { route, distanceAlongM, leads } = position;
  const index = findPendingDecisionIndex(position, cursor);
  const decision = route.decisions.at(index);
  const previousM = index > 0 ? route.decisions[index - 1].distanceAlongM : -Infinity;
  // Before the previous decision is passed, an instruction would be taken to refer to that one.
  if (!decision || distanceAlongM < previousM + MAX_OVERSHOOT_M) return null;

  const reachedPositionM = getReachedPositionM(decision, leads);
  if (distanceAlongM >= reachedPositionM) return createDecisionReached(position, cursor, index);

  const announcedM = Math.max(cursor.ahead.distanceAlongM, cursor.chained.distanceAlongM);
  const isDue = decision.distanceAlongM > announcedM && isAheadDue(position, decision);
  const hasTimeToSpeak = reachedPositionM - distanceAlongM >= leads.speechM;
  return isDue && hasTimeToSpeak ? createDecisionAhead(position, index) : null;
}

/** A walker's instruction holds for as long as the way to its last decision takes with no rest. */
function createHeardEntry(
  { route, distanceAlongM, timestampMs }: RoutePosition,
  decisions: Decision[],
): AnnouncementCursor['heard'] {
  if (route.profile !== 'hike') return undefined;
  const decisionsM = decisions.map((decision) => decision.distanceAlongM);
  const durationsSec = getDurationsSec(route.timeProfile, distanceAlongM, decisionsM.at(-1));
  const expiresAtMs = timestampMs + getRestThresholdSec(sumDurationsSec(durationsSec)) * 1000;
  return { expiresAtMs, decisionsM };
}

export function markDecision(
  position: RoutePosition,
  cursor: AnnouncementCursor,
  announcement: DecisionAhead | DecisionReached,
): AnnouncementCursor {
  const { type, decision, chainedDecision } = announcement;
  const marked = {
    ...cursor,
    [type === 'decisionAhead' ? 'ahead' : 'reached']: createMark(decision),
  };
  if (isSilent(announcement)) return marked;
  return {
    ...marked,
    chained: createMark(chainedDecision ?? decision),
    heard: createHeardEntry(position, chainedDecision ? [decision, chainedDecision] : [decision]),
  };
}
