import { z } from 'zod';
import {
  canCoast,
  isDescent,
  isMotorized,
  MIN_MOTORIZED_DISTANCE_M,
} from '../../analysis/motorizedTravel';
import { coordinateSchema } from '../../geometry/schemas';
import { getDistanceM } from '../../geometry/sphere';
import { driveSchema, updateDrive } from '../../location/drive';
import type { FilteredFix } from '../../location/locationFilter';
import { getElevationMAt } from '../../route-index/routeIndex';
import type { ProgressState } from '../progress/progressState';
import type { GuidedRoute } from './guidedRoute';

/** A drive in a later section follows a second walk, which must stay in the recording. */
const MAX_SECTION_COUNT = 3;

/** The part of a `DriveDetection` that a resume reads. */
export const driveDetectionSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('driving'), drive: driveSchema }),
  // A car can start slowly. The way is measured in sections of `MIN_MOTORIZED_DISTANCE_M`.
  z.object({
    status: z.literal('undecided'),
    sectionStart: coordinateSchema.extend({
      timestampMs: z.number(),
      altitudeM: z.number().nullable(),
    }),
    sectionIndex: z.number(),
  }),
]);

/** Whether the user has left the finish by car. */
export type DriveDetection = z.infer<typeof driveDetectionSchema> & {
  /** The time of `sectionStart` on the location filter's clock, which a kill restarts. */
  startedAtSec?: number;
};

function startSection({ fix, timeSec }: FilteredFix, sectionIndex: number): DriveDetection {
  return { status: 'undecided', sectionStart: fix, sectionIndex, startedAtSec: timeSec };
}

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
      : startSection(filteredFix, 0);
  }
  if (previous?.status !== 'undecided') return null;

  const { fix, timeSec } = filteredFix;
  const { sectionStart: startFix, startedAtSec } = previous;
  const distanceM = getDistanceM(startFix, fix);
  if (distanceM < MIN_MOTORIZED_DISTANCE_M) return previous;
  const riseM =
    fix.altitudeM === null || startFix.altitudeM === null
      ? null
      : fix.altitudeM - startFix.altitudeM;
  const durationSec =
    startedAtSec === undefined
      ? (fix.timestampMs - startFix.timestampMs) / 1000
      : timeSec - startedAtSec;
  if (durationSec > 0 && isMotorized(route.activity, { distanceM, durationSec, riseM })) {
    return { status: 'driving', drive: { excessM: distanceM, lastFastAtMs: fix.timestampMs } };
  }
  // A time with no fixes can span several sections.
  const sectionIndex = previous.sectionIndex + Math.floor(distanceM / MIN_MOTORIZED_DISTANCE_M);
  return sectionIndex < MAX_SECTION_COUNT ? startSection(filteredFix, sectionIndex) : null;
}
