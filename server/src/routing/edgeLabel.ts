import { ROUTING_PROFILES, type RoutingProfile } from '@forcella/core/model/activity';
import type { Grades } from '@forcella/core/model/grades';
import { getWayGrades, type WayAttributes } from './wayRules';

/**
 * Valhalla stores no MTB grade, so a way's grades travel through the graph as its name:
 * `T<grade>/S<grade>/<profiles for which the way is ungraded>`, such as `T2/S/mtb/road`.
 */
export function formatEdgeLabel(way: WayAttributes): string {
  const ungradedProfiles = ROUTING_PROFILES.filter(
    (profile) => getWayGrades(way, profile).hasUngradedSections,
  );
  return [`T${way.sacGrade ?? ''}`, `S${way.mtbGrade ?? ''}`, ...ungradedProfiles].join('/');
}

function parseGrade(text: string): number | null {
  return text.length > 1 ? Number(text.slice(1)) : null;
}

export function parseEdgeLabel(label: string, profile: RoutingProfile): Grades {
  const [sacText, mtbText, ...ungradedProfiles] = label.split('/');
  return {
    sacGrade: parseGrade(sacText),
    mtbGrade: parseGrade(mtbText),
    hasUngradedSections: ungradedProfiles.includes(profile),
  };
}
