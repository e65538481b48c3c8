import { PROMINENCE } from './prominence';
import type { Maneuver } from './maneuver';

/**
 * The bends of a ski track are its author's choice of that day, and snow hides footpaths. A
 * direction helps only at a junction with a road or a forest track.
 */
export function isSkiManeuver(maneuver: Maneuver): boolean {
  if (maneuver.type === 'switchbacks') return false;
  if (!('junction' in maneuver)) return true;
  const branches = maneuver.junction?.branches ?? [];
  return branches.some(({ kind }) => PROMINENCE[kind] >= PROMINENCE.track);
}
