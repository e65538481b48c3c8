import { isOnSnow } from '../../analysis/hazard';
import type { WayRange } from '../../analysis/ranges';
import { createRouteWindow, type RouteWindow } from '../../map-matching/routeWindows';
import { findFirstIndex } from '../../math/findFirstIndex';
import { findMinimum } from '../../math/findMinimum';
import { getRoutingProfile, type Activity, type RoutingProfile } from '../../model/activity';
import type { Poi } from '../../model/poi';
import type { RouteIndex } from '../../route-index/routeIndex';
import { createTimeProfile, type TimeProfile } from '../../statistics/timeProfile';
import { isDecision, type Decision, type Notice } from '../announcements/announcement';
import { isDanger, type Maneuver } from '../maneuvers/maneuver';

/** A summit, hut or water source on the route, from the map or from the user's POIs. */
export interface Milestone {
  kind: 'peak' | 'hut' | 'water';
  name: string | null;
  distanceAlongM: number;
}

/** The part of guidance that does not change from fix to fix. All lists are in route order. */
export interface GuidedRoute {
  routeIndex: RouteIndex;
  activity: Activity;
  profile: RoutingProfile;
  timeProfile: TimeProfile;
  /** Distance along a ski tour of its highest point. 0 off snow, and with no heights. */
  skiSummitM: number;
  /** The part of a long route for which turns, warnings and ways are known. */
  window: RouteWindow;
  maneuvers: readonly Maneuver[];
  decisions: readonly Decision[];
  /** Dangers are tracked apart from the other notices, so that none can mask them. */
  warnings: readonly Notice[];
  notices: readonly Notice[];
  /** The mapped ways that the route lies on, as far as its tiles are loaded. */
  wayRanges: readonly WayRange[];
  milestones: readonly Milestone[];
  /** All of the user's POIs, so that a way back to the route can announce those that it passes. */
  pois: readonly Poi[];
}

function findSummitM({ track, distancesM }: RouteIndex): number {
  const summit = findMinimum(track, ({ ele = -Infinity }) => -ele);
  return summit ? distancesM[track.indexOf(summit)] : 0;
}

export function createGuidedRoute(
  routeIndex: RouteIndex,
  activity: Activity,
  maneuvers: readonly Maneuver[],
  wayRanges: readonly WayRange[] = [],
  {
    milestones = [],
    pois = [],
    window = createRouteWindow(routeIndex),
  }: Partial<Pick<GuidedRoute, 'milestones' | 'pois' | 'window'>> = {},
): GuidedRoute {
  const notices = maneuvers.filter((maneuver) => !isDecision(maneuver));
  return {
    routeIndex,
    activity,
    profile: getRoutingProfile(activity),
    timeProfile: createTimeProfile(activity, routeIndex.track, routeIndex.distancesM),
    skiSummitM: isOnSnow(activity) ? findSummitM(routeIndex) : 0,
    window,
    maneuvers,
    wayRanges,
    milestones,
    pois,
    decisions: maneuvers.filter(isDecision),
    warnings: notices.filter(isDanger),
    notices: notices.filter((notice) => !isDanger(notice)),
  };
}

/** Returns the distance along the route up to which its maneuvers are known. */
export function getMatchedEndM({ routeIndex, window }: GuidedRoute): number {
  return routeIndex.distancesM[window.endIndex - 1];
}

/** Returns the index of the first maneuver beyond `distanceAlongM`, or the list's length. */
export function findManeuverIndexAfter(
  maneuvers: readonly Maneuver[],
  distanceAlongM: number,
): number {
  return findFirstIndex(maneuvers, (maneuver) => maneuver.distanceAlongM > distanceAlongM);
}
