import { findManeuverIndexAfter, type GuidedRoute } from '../session/guidedRoute';
import { isSilent, type DecisionAhead, type DecisionReached } from './announcement';
import { createMark, type AnnouncementCursor } from './announcementCursor';
import { getNewPathLabel } from './pathLabel';
import {
  getAheadPositionM,
  getJunctionOrdinal,
  getReachedPositionM,
  type LeadDistances,
} from './timing';

/** A maneuver that lies further behind the user is not announced any more. */
export const MAX_OVERSHOOT_M = 3;
const MIN_CONTINUATION_M = { hike: 800, mtb: 2000, road: 3000 };
/** A walker who reaches a decision later than this after hearing it, hears it again. */
const MAX_RECALL_MS = 60_000;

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
  const fromM = Math.max(cursor.reached.distanceAlongM, position.distanceAlongM - MAX_OVERSHOOT_M);
  return findManeuverIndexAfter(position.route.decisions, fromM);
}

/** Returns the announcement fields of the decision at `index`. */
function describeDecision({ route, leads }: RoutePosition, index: number) {
  const decision = route.decisions[index];
  const following = route.decisions.at(index + 1);
  const followingM = following?.distanceAlongM ?? route.routeIndex.totalDistanceM;
  const gapM = followingM - decision.distanceAlongM;
  return {
    decision,
    pathLabel: getNewPathLabel(route.decisions, index),
    chainedDecision: following && gapM <= leads.chainM ? following : null,
    continuationM: gapM >= MIN_CONTINUATION_M[route.profile] ? gapM : null,
  };
}

function createDecisionAhead(position: RoutePosition, index: number): DecisionAhead {
  const content = describeDecision(position, index);
  return {
    ...content,
    type: 'decisionAhead',
    distanceM: content.decision.distanceAlongM - position.distanceAlongM,
    junctionOrdinal: getJunctionOrdinal(content.decision, position.distanceAlongM),
    continuationM: position.route.profile === 'hike' ? content.continuationM : null,
  };
}

function createDecisionReached(
  position: RoutePosition,
  { ahead, spoken }: AnnouncementCursor,
  index: number,
): DecisionReached {
  const content = describeDecision(position, index);
  const { decision, chainedDecision } = content;
  const isOnFoot = position.route.profile === 'hike';
  const isRepetition = ahead.distanceAlongM >= decision.distanceAlongM;
  const pathLabel = isRepetition ? null : content.pathLabel;
  const continuationM = isRepetition && isOnFoot ? null : content.continuationM;
  const isRecalled =
    spoken !== undefined &&
    Math.abs(position.timestampMs - spoken.timestampMs) <= MAX_RECALL_MS &&
    spoken.decisionsM.includes(decision.distanceAlongM) &&
    (!chainedDecision || spoken.decisionsM.includes(chainedDecision.distanceAlongM));
  return {
    ...content,
    type: 'decisionReached',
    pathLabel,
    continuationM,
    isSilent: isOnFoot && isRecalled && pathLabel === null && continuationM === null,
  };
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
  const isDue =
    decision.distanceAlongM > announcedM && distanceAlongM >= getAheadPositionM(decision, leads);
  const hasTimeToSpeak = reachedPositionM - distanceAlongM >= leads.speechM;
  return isDue && hasTimeToSpeak ? createDecisionAhead(position, index) : null;
}

/** Omits a decision that follows an ambiguous junction: it needs its final announcement. */
function listUnmistakableDecisionsM(
  { decision, chainedDecision }: DecisionAhead | DecisionReached,
  distanceAlongM: number,
): number[] {
  return (chainedDecision ? [decision, chainedDecision] : [decision])
    .filter((spokenDecision) => getJunctionOrdinal(spokenDecision, distanceAlongM) === 1)
    .map((spokenDecision) => spokenDecision.distanceAlongM);
}

export function markDecision(
  { distanceAlongM, timestampMs }: RoutePosition,
  cursor: AnnouncementCursor,
  announcement: DecisionAhead | DecisionReached,
): AnnouncementCursor {
  const { type, decision, chainedDecision } = announcement;
  const spoken = isSilent(announcement)
    ? cursor.spoken
    : { timestampMs, decisionsM: listUnmistakableDecisionsM(announcement, distanceAlongM) };
  if (type === 'decisionAhead') return { ...cursor, spoken, ahead: createMark(decision) };
  return {
    ...cursor,
    spoken,
    reached: createMark(decision),
    chained: createMark(chainedDecision ?? decision),
  };
}
