import {
  canCoast,
  isDescent,
  isMotorized,
  MIN_MOTORIZED_DISTANCE_M,
} from '../../analysis/motorizedTravel';
import { getDistanceM } from '../../geometry/sphere';
import { updateDrive, type Drive } from '../../location/drive';
import type { FilteredFix } from '../../location/locationFilter';
import { getElevationMAt } from '../../route-index/routeIndex';
import type { ProgressState } from '../progress/progressState';
import type { GuidedRoute } from './guidedRoute';

/** A drive in a later section follows a second walk, which must stay in the recording. */
const MAX_SECTION_COUNT = 3;

/** Whether the user has left the finish by car. */
export type DriveDetection =
  | { status: 'driving'; drive: Drive }
  /** A car can start slowly. The way is measured in sections of `MIN_MOTORIZED_DISTANCE_M`. */
  | { status: 'undecided'; sectionStart: FilteredFix; sectionIndex: number };

/** Whether the way back along a one-way route begins with a descent that `activity` coasts down. */
function canCoastBack(
  { activity, routeIndex }: GuidedRoute,
  { trailhead, distanceAlongM }: ProgressState,
): boolean {
  if (trailhead || !canCoast(activity)) return false;
  const distanceM = Math.min(MIN_MOTORIZED_DISTANCE_M, distanceAlongM);
  const fromM = getElevationMAt(routeIndex, distanceAlongM);
  const toM = getElevationMAt(routeIndex, distanceAlongM - distanceM);
  return fromM !== null && toM !== null && isDescent(distanceM, toM - fromM);
}

/** Returns `null` before an arrival, and once the user is known to have set out again. */
export function updateDriveDetection(
  route: GuidedRoute,
  progress: ProgressState,
  previous: DriveDetection | null,
  filteredFix: FilteredFix,
): DriveDetection | null {
  if (progress.status === 'arrived') {
    const lastDrive = previous?.status === 'driving' ? previous.drive : null;
    const drive = updateDrive(lastDrive, route.activity, filteredFix);
    return drive && (lastDrive || !canCoastBack(route, progress))
      ? { status: 'driving', drive }
      : { status: 'undecided', sectionStart: filteredFix, sectionIndex: 0 };
  }
  if (previous?.status !== 'undecided') return null;

  const { fix, timeSec } = filteredFix;
  const { fix: startFix, timeSec: startedAtSec } = previous.sectionStart;
  const distanceM = getDistanceM(startFix, fix);
  if (distanceM < MIN_MOTORIZED_DISTANCE_M) return previous;
  const riseM =
    fix.altitudeM === null || startFix.altitudeM === null
      ? null
      : fix.altitudeM - startFix.altitudeM;
  if (isMotorized(route.activity, { distanceM, durationSec: timeSec - startedAtSec, riseM })) {
    return { status: 'driving', drive: { excessM: distanceM, lastFastAtSec: timeSec } };
  }
  const sectionIndex = previous.sectionIndex + 1;
  return sectionIndex < MAX_SECTION_COUNT
    ? { status: 'undecided', sectionStart: filteredFix, sectionIndex }
    : null;
}
