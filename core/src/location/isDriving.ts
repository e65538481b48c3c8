import { getRoutingProfile, type Activity, type RoutingProfile } from '../model/activity';

/** A departure from the destination above these speeds is a drive, even if it follows the route. */
const MAX_DEPARTURE_SPEEDS_MPS: Record<RoutingProfile, number> = { hike: 5, mtb: 9, road: 12 };
/** Skiers have the routing profile of walkers, but are much faster. */
const MAX_SKIING_SPEEDS_MPS: Partial<Record<Activity, number>> = {
  skiTouring: 20,
  crossCountrySkiing: 9,
};

export function isDriving(activity: Activity, speedMps: number): boolean {
  const maxSpeedMps =
    MAX_SKIING_SPEEDS_MPS[activity] ?? MAX_DEPARTURE_SPEEDS_MPS[getRoutingProfile(activity)];
  return speedMps > maxSpeedMps;
}
