import type { RoutingProfile } from '@forcella/core/model/activity';
import type { TravelRules } from '@forcella/core/ways/access';
import { DEFAULT_LIMITS } from '@forcella/core/ways/difficulty';

/** The default limit, on a Wednesday in summer. */
export function createRules(
  profile: RoutingProfile,
  overrides?: Partial<TravelRules>,
): TravelRules {
  return { profile, limit: DEFAULT_LIMITS[profile], date: '2026-07-01', ...overrides };
}
