import type { FilteredFix } from '../../location/locationFilter';
import { MAX_ERROR_PER_ACCURACY } from '../../location/outlierGate';
import { findNearestPoint, slideNearestPoint } from '../../route-index/projection';
import type { RouteIndex } from '../../route-index/routeIndex';
import { isJump } from './overlap';
import type { Matcher } from './matcher';
import { PARAMETERS } from './parameters';
import {
  getSnappedPosition,
  getWayToRoute,
  type ProgressState,
  type StatusState,
} from './progressState';
import { isOnLastStretch } from './trailhead';
import {
  createTrip,
  findNextTrip,
  getFinishM,
  isArrival,
  isHeadingForStart,
  mayBeOnWrongArm,
  updateTrip,
  updateTripOffRoute,
  type MatchContext,
  type Trip,
} from './trip';
import { createStraightWay, findShortestWay, findWayAcrossGap } from './wayToRoute';

/** `matcher` has already seen `filteredFix`. */
interface StatusInput {
  routeIndex: RouteIndex;
  previous: ProgressState;
  matcher: Matcher;
  filteredFix: FilteredFix;
}

function getDeviatingSinceSec({ previous, matcher, filteredFix }: StatusInput): number | null {
  if (matcher.offsetM <= PARAMETERS.offRouteDistanceM) return null;
  // The location filter passes a jump only once it has lasted.
  if (filteredFix.isAfterJump) return filteredFix.timeSec - PARAMETERS.offRouteDurationSec;
  return (
    ('deviatingSinceSec' in previous ? previous.deviatingSinceSec : null) ?? filteredFix.timeSec
  );
}

function approachStart({ routeIndex, filteredFix }: StatusInput): StatusState {
  const start = { ...routeIndex.track[0], distanceAlongM: 0 };
  const wayToRoute = createStraightWay(routeIndex, filteredFix.fix, start);
  return { status: 'approaching', distanceAlongM: 0, trip: null, wayToRoute };
}

/** Beyond the search radius, the target is sought once per step of the matcher, and slides in between. */
function updateShortestWay({ routeIndex, previous, matcher, filteredFix: { fix } }: StatusInput) {
  const segmentIndex = getWayToRoute(previous)?.segmentIndex;
  const isWithinStep = matcher.stepStart === previous.matcher.stepStart;
  return segmentIndex !== undefined && matcher.offsetM === Infinity && isWithinStep
    ? createStraightWay(routeIndex, fix, slideNearestPoint(routeIndex, fix, segmentIndex))
    : findShortestWay(routeIndex, fix, previous.distanceAlongM);
}

function getAwayStatus(input: StatusInput): StatusState {
  const { routeIndex, previous, filteredFix } = input;
  const { distanceAlongM, trailhead } = previous;
  const { fix } = filteredFix;
  const trip = previous.trip && updateTripOffRoute(routeIndex, previous.trip, fix);
  if (trip && previous.status !== 'offRoute') {
    const leftAtPosition = getSnappedPosition(previous) ?? fix;
    const wayToRoute = findWayAcrossGap(routeIndex, fix, distanceAlongM, leftAtPosition);
    if (wayToRoute) return { status: 'approaching', distanceAlongM, trip, wayToRoute };
  }
  const wayToRoute = updateShortestWay(input);
  if (trip) return { status: 'offRoute', distanceAlongM, trip, wayToRoute };
  return isOnLastStretch(trailhead, wayToRoute.target.distanceAlongM)
    ? approachStart(input)
    : { status: 'approaching', distanceAlongM, trip, wayToRoute };
}

function getMatchedStatus(
  input: StatusInput,
  context: MatchContext,
  lastTrip: Trip | null,
): StatusState {
  const { previous } = input;
  const { pass, direction } = context.match;
  const status = direction > 0 ? 'onRoute' : 'wrongDirection';
  const hasJumped = isJump(previous.distanceAlongM, pass.distanceAlongM);
  const isContinued = status === previous.status && !hasJumped;
  if (!isContinued && !lastTrip?.hasDeparted && isHeadingForStart(context)) {
    return previous.status === 'onRoute' && mayBeOnWrongArm(context)
      ? { ...previous, deviatingSinceSec: getDeviatingSinceSec(input) }
      : approachStart(input);
  }

  const trip = updateTrip(context, lastTrip ?? createTrip(context), previous.distanceAlongM);
  // One wild fix after a signal gap is no arrival.
  if (!hasJumped && isArrival(context, trip)) {
    return { status: 'arrived', distanceAlongM: getFinishM(input.routeIndex, trip), trip };
  }
  return {
    status,
    distanceAlongM: pass.distanceAlongM,
    trip,
    snappedPosition: { lat: pass.lat, lon: pass.lon },
    deviatingSinceSec: getDeviatingSinceSec(input),
  };
}

/** Leaving: beyond the off-route distance for long enough, and beyond the error of the fix. */
function hasLeftRoute(input: StatusInput): boolean {
  const { routeIndex, filteredFix } = input;
  const { fix, timeSec } = filteredFix;
  return (
    timeSec - (getDeviatingSinceSec(input) ?? timeSec) >= PARAMETERS.offRouteDurationSec &&
    findNearestPoint(routeIndex, fix).offsetM > fix.accuracyM * MAX_ERROR_PER_ACCURACY
  );
}

/** The status machine. */
export function getNextStatus(input: StatusInput): StatusState {
  const { routeIndex, previous, matcher, filteredFix } = input;
  const { match, followedFromM } = matcher;
  const { trailhead, firstPosition } = previous;
  const context = match && {
    routeIndex,
    trailhead,
    filteredFix,
    match,
    followedFromM,
    firstPosition,
  };
  switch (previous.status) {
    case 'locating':
    case 'approaching':
    case 'offRoute':
      return context ? getMatchedStatus(input, context, previous.trip) : getAwayStatus(input);
    case 'onRoute':
    case 'wrongDirection':
      if (hasLeftRoute(input)) return getAwayStatus(input);
      return context
        ? getMatchedStatus(input, context, previous.trip)
        : { ...previous, deviatingSinceSec: getDeviatingSinceSec(input) };
    case 'arrived': {
      const trip = context && findNextTrip(context, previous.trip);
      return trip ? getMatchedStatus(input, context, trip) : previous;
    }
  }
}
