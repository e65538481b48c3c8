import type { RoutingProfile } from '../model/activity';

const SECONDS_PER_HOUR = 3600;

const SPEEDS: Record<RoutingProfile, { horizontalMPerHour: number; ascentMPerHour: number }> = {
  hike: { horizontalMPerHour: 4000, ascentMPerHour: 300 },
  mtb: { horizontalMPerHour: 15_000, ascentMPerHour: 600 },
  road: { horizontalMPerHour: 25_000, ascentMPerHour: 600 },
};

/**
 * Estimates moving time. On foot it is the larger plus half the smaller of the horizontal time and
 * the ascent time. On a bike it is their sum.
 */
export function estimateDurationSec(
  profile: RoutingProfile,
  distanceM: number,
  ascentM: number,
): number {
  const { horizontalMPerHour, ascentMPerHour } = SPEEDS[profile];
  const horizontalSec = (distanceM / horizontalMPerHour) * SECONDS_PER_HOUR;
  const ascentSec = (ascentM / ascentMPerHour) * SECONDS_PER_HOUR;
  if (profile !== 'hike') return horizontalSec + ascentSec;
  return Math.max(horizontalSec, ascentSec) + Math.min(horizontalSec, ascentSec) / 2;
}
