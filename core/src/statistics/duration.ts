import { getRoutingProfile, type Activity } from '../model/activity';

const SECONDS_PER_HOUR = 3600;

const HIKING_SPEEDS = { horizontalMPerHour: 4000, ascentMPerHour: 300 };
const BIKE_SPEEDS = { horizontalMPerHour: 15_000, ascentMPerHour: 600 };
const SPEEDS: Record<Activity, typeof HIKING_SPEEDS> = {
  hiking: HIKING_SPEEDS,
  walking: HIKING_SPEEDS,
  climbing: HIKING_SPEEDS,
  skiTouring: HIKING_SPEEDS,
  nordicWalking: { horizontalMPerHour: 5500, ascentMPerHour: 350 },
  crossCountrySkiing: { horizontalMPerHour: 8000, ascentMPerHour: 300 },
  running: { horizontalMPerHour: 9000, ascentMPerHour: 500 },
  mountainBiking: BIKE_SPEEDS,
  cycling: BIKE_SPEEDS,
  roadCycling: { horizontalMPerHour: 25_000, ascentMPerHour: 600 },
};

/**
 * Estimates moving time. On foot it is the larger plus half the smaller of the horizontal time and
 * the ascent time. On a bike it is their sum.
 */
export function estimateDurationSec(
  activity: Activity,
  distanceM: number,
  ascentM: number,
): number {
  const { horizontalMPerHour, ascentMPerHour } = SPEEDS[activity];
  const horizontalSec = (distanceM / horizontalMPerHour) * SECONDS_PER_HOUR;
  const ascentSec = (ascentM / ascentMPerHour) * SECONDS_PER_HOUR;
  if (getRoutingProfile(activity) !== 'hike') return horizontalSec + ascentSec;
  return Math.max(horizontalSec, ascentSec) + Math.min(horizontalSec, ascentSec) / 2;
}
