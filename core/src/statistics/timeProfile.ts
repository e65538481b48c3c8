import { locateValue } from '../math/locateValue';
import type { Activity } from '../model/activity';
import type { Track } from '../model/track';
import { estimateSlopeDurationSec } from './gradientPace';

/** A gradient is measured over at least 100 m, so that elevation noise adds no time. */
const MIN_SECTION_LENGTH_M = 100;
const MAX_LEVEL_GRADIENT = 0.07;

export const INCLINES = ['uphill', 'level', 'downhill'] as const;
export type Incline = (typeof INCLINES)[number];
export type DurationsByIncline = Record<Incline, number>;

/** An average user's moving time along a track. Both lists have one entry per section boundary. */
export interface TimeProfile {
  distancesM: number[];
  elapsedSec: DurationsByIncline[];
}

export function classifyIncline(distanceM: number, riseM: number): Incline {
  if (Math.abs(riseM) <= distanceM * MAX_LEVEL_GRADIENT) return 'level';
  return riseM > 0 ? 'uphill' : 'downhill';
}

/**
 * `pointDistancesM` holds each point's distance from the start. A stretch with no elevations has
 * the gradient between the elevations around it, or is level.
 */
export function createTimeProfile(
  activity: Activity,
  track: Track,
  pointDistancesM: ArrayLike<number>,
): TimeProfile {
  const distancesM = [0];
  const elapsedSec = [{ uphill: 0, level: 0, downhill: 0 }];

  function endSection(endM: number, riseM: number): void {
    const lengthM = endM - distancesM[distancesM.length - 1];
    if (lengthM === 0) return;
    const totalsSec = { ...elapsedSec[elapsedSec.length - 1] };
    totalsSec[classifyIncline(lengthM, riseM)] += estimateSlopeDurationSec(
      activity,
      lengthM,
      riseM,
    );
    distancesM.push(endM);
    elapsedSec.push(totalsSec);
  }

  let startM = 0;
  let riseM = 0;
  let previousElevationM: number | undefined;
  for (let index = 0; index < track.length; index++) {
    const { ele, isAfterBreak } = track[index];
    if (isAfterBreak) previousElevationM = undefined;
    if (ele === undefined) continue;
    riseM += ele - (previousElevationM ?? ele);
    previousElevationM = ele;
    if (pointDistancesM[index] - startM < MIN_SECTION_LENGTH_M) continue;
    startM = pointDistancesM[index];
    endSection(startM, riseM);
    riseM = 0;
  }
  if (track.length > 0) endSection(pointDistancesM[track.length - 1], riseM);
  return { distancesM, elapsedSec };
}

/** Returns the time from the start to `distanceAlongM`, which is clamped to the track. */
function getElapsedSec(profile: TimeProfile, distanceAlongM: number): DurationsByIncline {
  const { fromIndex, toIndex, fraction } = locateValue(profile.distancesM, distanceAlongM);
  const from = profile.elapsedSec[fromIndex];
  const to = profile.elapsedSec[toIndex];
  return {
    uphill: from.uphill + (to.uphill - from.uphill) * fraction,
    level: from.level + (to.level - from.level) * fraction,
    downhill: from.downhill + (to.downhill - from.downhill) * fraction,
  };
}

/** Returns the time between two distances along the track, by default for all of it. */
export function getDurationsSec(
  profile: TimeProfile,
  fromM = 0,
  toM = Infinity,
): DurationsByIncline {
  const from = getElapsedSec(profile, fromM);
  const to = getElapsedSec(profile, toM);
  return {
    uphill: to.uphill - from.uphill,
    level: to.level - from.level,
    downhill: to.downhill - from.downhill,
  };
}

export function sumDurationsSec({ uphill, level, downhill }: DurationsByIncline): number {
  return uphill + level + downhill;
}
