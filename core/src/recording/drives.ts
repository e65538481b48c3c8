import {
  canCoast,
  isMotorized,
  MIN_MOTORIZED_DISTANCE_M,
  MOTORIZED_SPEEDS_MPS,
} from '../analysis/motorizedTravel';
import { getDistanceM } from '../geometry/sphere';
import { MAX_SLOWDOWN_SEC } from '../location/drive';
import { isDriving } from '../location/isDriving';
import type { Activity } from '../model/activity';
import type { Track, TrackPoint } from '../model/track';
import { getTrackStatistics } from '../statistics/trackStatistics';

/** A shorter run of fast steps can be a position that catches up with the fixes. */
const MIN_FAST_RUN_M = 100;
/** Between two drives, a user who stays this near to where they parked has not been walking. */
const MAX_STAY_RADIUS_M = 100;
/** A shorter way before or after a drive leads to or from the vehicle, and is no outing. */
const MAX_TRANSFER_M = 500;

/** The steps from the point at `startIndex` to that at `endIndex`. */
export interface PointRange {
  startIndex: number;
  endIndex: number;
}

/** A rider who sets off downhill from the car soon exceeds the speed of `isDriving`. */
function isFastSpeed(activity: Activity, speedMps: number): boolean {
  return canCoast(activity)
    ? speedMps > MOTORIZED_SPEEDS_MPS.coasting
    : isDriving(activity, speedMps);
}

function getDurationSec(from: TrackPoint, to: TrackPoint): number {
  return ((to.timestampMs ?? 0) - (from.timestampMs ?? 0)) / 1000;
}

function getStepM(track: Track, index: number): number {
  return track[index].isAfterBreak ? 0 : getDistanceM(track[index - 1], track[index]);
}

function listFastSteps(track: Track, fromIndex: number, activity: Activity): PointRange[] {
  const steps: PointRange[] = [];
  for (let index = fromIndex + 1; index < track.length; index++) {
    const durationSec = getDurationSec(track[index - 1], track[index]);
    const speedMps = durationSec > 0 ? getStepM(track, index) / durationSec : 0;
    if (isFastSpeed(activity, speedMps)) steps.push({ startIndex: index - 1, endIndex: index });
  }
  return steps;
}

function mergeRanges(ranges: PointRange[], isBridged: (gap: PointRange) => boolean): PointRange[] {
  const merged: PointRange[] = [];
  for (const range of ranges) {
    const last = merged.at(-1);
    if (last && isBridged({ startIndex: last.endIndex, endIndex: range.startIndex }))
      last.endIndex = range.endIndex;
    else merged.push({ ...range });
  }
  return merged;
}

/** Removing points cannot be undone, so a range must hold a section that only a vehicle explains. */
function hasMotorizedSection(
  track: Track,
  { startIndex, endIndex }: PointRange,
  activity: Activity,
) {
  let fromIndex = startIndex;
  let distanceM = 0;
  for (let toIndex = startIndex + 1; toIndex <= endIndex; toIndex++) {
    distanceM += getStepM(track, toIndex);
    while (distanceM >= MIN_MOTORIZED_DISTANCE_M) {
      const [from, to] = [track[fromIndex], track[toIndex]];
      const durationSec = getDurationSec(from, to);
      const riseM = from.ele === undefined || to.ele === undefined ? null : to.ele - from.ele;
      if (isMotorized(activity, { distanceM, durationSec, riseM })) return true;
      distanceM -= getStepM(track, ++fromIndex);
    }
  }
  return false;
}

/** Both ends count, since the first fix after a night in a garage comes some way from it. */
function isStay(track: Track, { startIndex, endIndex }: PointRange): boolean {
  const ends = [track[startIndex], track[endIndex]];
  return track
    .slice(startIndex, endIndex)
    .every((point) => ends.some((end) => getDistanceM(end, point) <= MAX_STAY_RADIUS_M));
}

/** Returns the drives after the point at `fromIndex`, with their slowdowns and the stays between them. */
export function findDrives(track: Track, fromIndex: number, activity: Activity): PointRange[] {
  const fastRuns = mergeRanges(
    listFastSteps(track, fromIndex, activity),
    ({ startIndex, endIndex }) => startIndex === endIndex,
  ).filter(
    ({ startIndex, endIndex }) =>
      getDistanceM(track[startIndex], track[endIndex]) >= MIN_FAST_RUN_M,
  );
  const fastRanges = mergeRanges(
    fastRuns,
    ({ startIndex, endIndex }) =>
      getDurationSec(track[startIndex], track[endIndex]) < MAX_SLOWDOWN_SEC,
  );
  const drives = fastRanges.filter((range) => hasMotorizedSection(track, range, activity));
  return mergeRanges(drives, (gap) => isStay(track, gap));
}

/** Returns `track` with a break in place of each of `ranges`, which are in order. Its start gets none. */
export function removeRanges(track: Track, ranges: readonly PointRange[]): TrackPoint[] {
  return ranges.reduceRight(
    (points, { startIndex, endIndex }) =>
      startIndex === 0
        ? points.slice(endIndex)
        : points
            .slice(0, startIndex + 1)
            .concat({ ...points[endIndex], isAfterBreak: true }, points.slice(endIndex + 1)),
    track.slice(),
  );
}

function isTransfer(track: Track, startIndex: number, endIndex: number): boolean {
  return getTrackStatistics(track.slice(startIndex, endIndex + 1)).distanceM < MAX_TRANSFER_M;
}

/** Returns the drives on the way to a route. One from home includes the way to the car. */
export function findApproachDrives(track: Track, activity: Activity): PointRange[] {
  // The activity is the route's, and the user can have cycled to it.
  const drives = findDrives(track, 0, activity).filter((drive) =>
    hasMotorizedSection(track, drive, 'roadCycling'),
  );
  let endIndex = 0;
  while (drives.length > 0 && isTransfer(track, endIndex, drives[0].startIndex))
    endIndex = drives.splice(0, 1)[0].endIndex;
  return endIndex > 0 ? [{ startIndex: 0, endIndex }, ...drives] : drives;
}

/** Returns the point at which the drives that end `track` begin, if an outing lies before them. */
export function findFinalDriveStart(track: Track, activity: Activity): TrackPoint | undefined {
  let endIndex = track.length - 1;
  for (const drive of findDrives(track, 0, activity).reverse()) {
    if (!isTransfer(track, drive.endIndex, endIndex)) break;
    endIndex = drive.startIndex;
  }
  const hasFinalDrive = endIndex < track.length - 1;
  return hasFinalDrive && !isTransfer(track, 0, endIndex) ? track[endIndex] : undefined;
}
