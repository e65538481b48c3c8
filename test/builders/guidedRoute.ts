import type { Announcement } from '@forcella/core/guidance/announcements/announcement';
import type {
  Maneuver,
  ManeuverJunction,
  Side,
  TurnManeuver,
} from '@forcella/core/guidance/maneuvers/maneuver';
import { applyFix } from '@forcella/core/guidance/session/applyFix';
import { createGuidedRoute, type GuidedRoute } from '@forcella/core/guidance/session/guidedRoute';
import { startSession } from '@forcella/core/guidance/session/session';
import { DEFAULT_ACTIVITY_BY_PROFILE, type RoutingProfile } from '@forcella/core/model/activity';
import type { Fix } from '@forcella/core/model/fix';
import { createRouteIndex } from '@forcella/core/route-index/routeIndex';
import { simulateWalk, type WalkOptions } from '@forcella/dev/simulation/simulateWalk';
import { filterFixes } from './filteredFixes';
import { createTrack, ORIGIN, type LocalPoint } from './track';

/** 08:00 in summer at `ORIGIN`, which leaves 13 hours of daylight. */
export const MORNING_MS = Date.UTC(2026, 5, 21, 6);

function createManeuverJunction(overrides: Partial<ManeuverJunction> = {}): ManeuverJunction {
  return {
    branches: [
      { angleDeg: -90, kind: 'path', isTaken: true },
      { angleDeg: 0, kind: 'track', isTaken: false },
    ],
    precedingJunctionsM: [],
    isRoundabout: false,
    exitNumber: null,
    pathName: null,
    routeNumber: null,
    ...overrides,
  };
}

export function createTurn(
  distanceAlongM: number,
  side: Side,
  junction: Partial<ManeuverJunction> = {},
): TurnManeuver {
  return {
    type: 'turn',
    side,
    sharpness: 'normal',
    junction: createManeuverJunction(junction),
    distanceAlongM,
    coordinate: ORIGIN,
  };
}

/** Creates a route through `vertices` with the given maneuvers and a final arrival. */
export function createRouteWithManeuvers(
  vertices: LocalPoint[],
  maneuvers: Maneuver[] = [],
  profile: RoutingProfile = 'hike',
): GuidedRoute {
  const routeIndex = createRouteIndex(createTrack(vertices, 10));
  return createGuidedRoute(routeIndex, DEFAULT_ACTIVITY_BY_PROFILE[profile], [
    ...maneuvers,
    { type: 'arrival', distanceAlongM: routeIndex.totalDistanceM, coordinate: ORIGIN },
  ]);
}

export function createWalk(vertices: LocalPoint[], options: WalkOptions = {}): Fix[] {
  return simulateWalk(createTrack(vertices), { startTimestampMs: MORNING_MS, ...options });
}

/** Applies `fixes`, and notes for each announcement where and when it was made. */
export function replaySession(
  route: GuidedRoute,
  fixes: Fix[],
  initialSession = startSession(route).session,
) {
  let session = initialSession;
  const announcements: (Announcement & { atM: number; atSec: number })[] = [];
  for (const filteredFix of filterFixes(fixes)) {
    const update = applyFix(route, session, filteredFix);
    session = update.session;
    const position = { atM: session.progress.distanceAlongM, atSec: filteredFix.timeSec };
    announcements.push(...update.announcements.map((entry) => ({ ...entry, ...position })));
  }
  const filterByType = (...types: Announcement['type'][]) =>
    announcements.filter(({ type }) => types.includes(type));
  return { session, announcements, filterByType };
}
