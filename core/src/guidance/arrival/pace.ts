import { z } from 'zod';
import type { Activity } from '../../model/activity';
import { estimateSlopeDurationSec } from '../../statistics/gradientPace';
import {
  classifyIncline,
  getDurationsSec,
  INCLINES,
  sumDurationsSec,
  type Incline,
  type TimeProfile,
} from '../../statistics/timeProfile';

/** The pace is measured over intervals of 50 m, which GPS drift does not cover. */
const MIN_INTERVAL_M = 50;
/** A longer interval is a shortcut or a signal gap. */
const MAX_INTERVAL_M = 200;
const MIN_REST_SEC = 60;
/** Beyond this multiple of an average user's speed, the user is in a lift or a vehicle. */
const MAX_SPEED_FACTOR = 5;
/** The pace that is assumed at the start weighs as much as this much measured moving time. */
const PRIOR_WEIGHT_SEC = 30 * 60;
/** Older intervals decay with this time constant, so that the pace follows a tiring user. */
const DECAY_TIME_SEC = 60 * 60;

const paceSampleSchema = z.object({ timestampMs: z.number(), distanceAlongM: z.number() });
type PaceSample = z.infer<typeof paceSampleSchema>;

/** Decayed sums: the time that intervals took, an average user's time for them, and the prior. */
const timeSumsSchema = z.object({
  movingSec: z.number(),
  averageSec: z.number(),
  priorSec: z.number(),
});

/** Inclines are measured apart: a hiker who climbs twice as fast does not descend twice as fast. */
const measuredPaceSchema = z.object({
  uphill: timeSumsSchema,
  level: timeSumsSchema,
  downhill: timeSumsSchema,
  intervalStart: paceSampleSchema.nullable(),
});
export type Pace = z.infer<typeof measuredPaceSchema>;

const INITIAL_SUMS = { movingSec: 0, averageSec: 0, priorSec: PRIOR_WEIGHT_SEC };
export const INITIAL_PACE: Pace = {
  uphill: INITIAL_SUMS,
  level: INITIAL_SUMS,
  downhill: INITIAL_SUMS,
  intervalStart: null,
};

/** A pace of format version 1 is relative to another formula, so it is measured afresh. */
export const paceSchema = measuredPaceSchema.catch(INITIAL_PACE);

/** Slowness on one incline is expected on the others too. Speed is not, which errs on the safe side. */
function getPriorFactor({ uphill, level, downhill }: Pace): number {
  const movingSec = PRIOR_WEIGHT_SEC + uphill.movingSec + level.movingSec + downhill.movingSec;
  const averageSec = PRIOR_WEIGHT_SEC + uphill.averageSec + level.averageSec + downhill.averageSec;
  return Math.max(1, movingSec / averageSec);
}

/** Returns the user's time as a multiple of an average user's. */
function getPaceFactor(pace: Pace, incline: Incline): number {
  const { movingSec, averageSec, priorSec } = pace[incline];
  return (movingSec + priorSec * getPriorFactor(pace)) / (averageSec + priorSec);
}

/** Returns the user's moving time between two distances along the route, by default to its end. */
export function estimateRemainingSec(
  timeProfile: TimeProfile,
  pace: Pace,
  fromM: number,
  toM?: number,
): number {
  const { uphill, level, downhill } = getDurationsSec(timeProfile, fromM, toM);
  return (
    uphill * getPaceFactor(pace, 'uphill') +
    level * getPaceFactor(pace, 'level') +
    downhill * getPaceFactor(pace, 'downhill')
  );
}

/** Returns the user's moving time for an even slope that is not part of the route. */
export function estimateOffRouteSec(
  activity: Activity,
  pace: Pace,
  distanceM: number,
  riseM: number,
): number {
  const paceFactor = getPaceFactor(pace, classifyIncline(distanceM, riseM));
  return estimateSlopeDurationSec(activity, distanceM, riseM) * paceFactor;
}

/** A stretch of `expectedSec` that takes longer than the result includes a rest. */
export function getRestThresholdSec(expectedSec: number): number {
  return 2 * expectedSec + MIN_REST_SEC;
}

/** Adds a position to the pace. `sample` is `null` while the user does not follow the route. */
export function updatePace(timeProfile: TimeProfile, pace: Pace, sample: PaceSample | null): Pace {
  const start = pace.intervalStart;
  if (!start || !sample) return { ...pace, intervalStart: sample };

  const fromM = start.distanceAlongM;
  const toM = sample.distanceAlongM;
  if (Math.abs(toM - fromM) < MIN_INTERVAL_M) return pace;

  const movingSec = (sample.timestampMs - start.timestampMs) / 1000;
  const durationsSec = getDurationsSec(timeProfile, fromM, toM);
  const averageSec = sumDurationsSec(durationsSec);
  const isContinuous = toM > fromM && toM - fromM <= MAX_INTERVAL_M;
  const hasRest =
    movingSec > getRestThresholdSec(estimateRemainingSec(timeProfile, pace, fromM, toM));
  const isTooFast = movingSec * MAX_SPEED_FACTOR < averageSec;
  if (!isContinuous || hasRest || isTooFast) return { ...pace, intervalStart: sample };

  const incline = INCLINES.reduce((longest, other) =>
    durationsSec[other] > durationsSec[longest] ? other : longest,
  );
  const decay = Math.exp(-movingSec / DECAY_TIME_SEC);
  const sums = {
    movingSec: pace[incline].movingSec * decay + movingSec,
    averageSec: pace[incline].averageSec * decay + averageSec,
    priorSec: pace[incline].priorSec * decay,
  };
  return { ...pace, [incline]: sums, intervalStart: sample };
}
