import { z } from 'zod';
import type { RoutingProfile } from '../../model/activity';
import { estimateDurationSec } from '../../statistics/duration';

/** The pace is measured over intervals of this length, which GPS drift does not cover. */
const MIN_INTERVAL_M = 50;
/** A longer interval is a shortcut or a signal gap. */
const MAX_INTERVAL_M = 200;
/** An interval holds a rest when it takes this much longer than twice its expected time. */
const MIN_REST_SEC = 60;
/** Beyond this multiple of the formula's speed, the user is in a lift or skiing downhill. */
const MAX_SPEED_FACTOR = 5;
const MIN_CLIMB_GRADIENT = 0.07;
/** The formula's pace weighs as much as this much measured moving time. */
const PRIOR_WEIGHT_SEC = 30 * 60;
/** Older intervals decay with this time constant, so that the pace follows a tiring user. */
const DECAY_TIME_SEC = 60 * 60;

const paceSampleSchema = z.object({
  timestampMs: z.number(),
  distanceRemainingM: z.number(),
  ascentRemainingM: z.number(),
});
type PaceSample = z.infer<typeof paceSampleSchema>;

/** Decayed sums of the time that intervals took, and of the time that the formula gives them. */
const timeSumsSchema = z.object({ movingSec: z.number(), formulaSec: z.number().positive() });
type TimeSums = z.infer<typeof timeSumsSchema>;

/** Climbs are measured apart: a hiker who climbs twice as fast does not descend twice as fast. */
export const paceSchema = z.object({
  climbing: timeSumsSchema,
  horizontal: timeSumsSchema,
  intervalStart: paceSampleSchema.nullable(),
});
export type Pace = z.infer<typeof paceSchema>;

const PRIOR_SUMS: TimeSums = { movingSec: PRIOR_WEIGHT_SEC, formulaSec: PRIOR_WEIGHT_SEC };
export const INITIAL_PACE: Pace = {
  climbing: PRIOR_SUMS,
  horizontal: PRIOR_SUMS,
  intervalStart: null,
};

function getPaceFactor({ movingSec, formulaSec }: TimeSums): number {
  return movingSec / formulaSec;
}

/** Returns the formula's time for a distance and an ascent, scaled to the user's pace. */
export function estimatePacedDurationSec(
  profile: RoutingProfile,
  { climbing, horizontal }: Pace,
  distanceM: number,
  ascentM: number,
): number {
  return estimateDurationSec(
    profile,
    distanceM * getPaceFactor(horizontal),
    ascentM * getPaceFactor(climbing),
  );
}

/** Adds a position to the pace. `sample` is `null` while the user does not follow the route. */
export function updatePace(profile: RoutingProfile, pace: Pace, sample: PaceSample | null): Pace {
  const start = pace.intervalStart;
  if (!start || !sample) return { ...pace, intervalStart: sample };

  const distanceM = start.distanceRemainingM - sample.distanceRemainingM;
  if (Math.abs(distanceM) < MIN_INTERVAL_M) return pace;

  const ascentM = start.ascentRemainingM - sample.ascentRemainingM;
  const movingSec = (sample.timestampMs - start.timestampMs) / 1000;
  const formulaSec = estimateDurationSec(profile, distanceM, ascentM);
  const expectedSec = estimatePacedDurationSec(profile, pace, distanceM, ascentM);
  const isContinuous = distanceM > 0 && distanceM <= MAX_INTERVAL_M;
  const hasRest = movingSec > 2 * expectedSec + MIN_REST_SEC;
  const isTooFast = movingSec * MAX_SPEED_FACTOR < formulaSec;
  if (!isContinuous || hasRest || isTooFast) return { ...pace, intervalStart: sample };

  const terrain = ascentM / distanceM >= MIN_CLIMB_GRADIENT ? 'climbing' : 'horizontal';
  const decay = Math.exp(-movingSec / DECAY_TIME_SEC);
  const sums: TimeSums = {
    movingSec: pace[terrain].movingSec * decay + movingSec,
    formulaSec: pace[terrain].formulaSec * decay + formulaSec,
  };
  return { ...pace, [terrain]: sums, intervalStart: sample };
}
