import { getRoutingProfile, type Activity, type RoutingProfile } from '../model/activity';

/** A departure from the destination above these speeds is a drive, even if it follows the route. */
const MAX_DEPARTURE_SPEEDS_MPS: Record<RoutingProfile, number> = { hike: 5, mtb: 9, road: 12 };
/** A skier leaves a summit much faster than a walker. */
const MAX_SKIING_SPEED_MPS = 20;

export function isDriving(activity: Activity, speedMps: number): boolean {
  const maxSpeedMps =
    activity === 'skiTouring'
      ? MAX_SKIING_SPEED_MPS
      : MAX_DEPARTURE_SPEEDS_MPS[getRoutingProfile(activity)];
  return speedMps > maxSpeedMps;
}
