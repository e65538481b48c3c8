export const ACTIVITIES = [
  'hiking',
  'mountainBiking',
  'skiTouring',
  'climbing',
  'walking',
  'running',
  'cycling',
  'roadCycling',
  'nordicWalking',
  'crossCountrySkiing',
] as const;
export type Activity = (typeof ACTIVITIES)[number];

export const ROUTING_PROFILES = ['hike', 'mtb', 'road'] as const;
export type RoutingProfile = (typeof ROUTING_PROFILES)[number];

export const DEFAULT_ACTIVITY_BY_PROFILE: Record<RoutingProfile, Activity> = {
  hike: 'hiking',
  mtb: 'mountainBiking',
  road: 'roadCycling',
};

/** Returns the profile that routes `activity`. */
export function getRoutingProfile(activity: Activity): RoutingProfile {
  if (activity === 'roadCycling') return 'road';
  if (activity === 'mountainBiking' || activity === 'cycling') return 'mtb';
  return 'hike';
}
