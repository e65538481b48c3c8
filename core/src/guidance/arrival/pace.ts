import { z } from 'zod';
import type { RoutingProfile } from '../../model/activity';
import { estimateDurationSec } from '../../statistics/duration';

/** The pace is measured over intervals of this length, which GPS drift rarely covers. */
const MIN_INTERVAL_M = 25;
/** A longer interval is a shortcut or a signal gap. */
const MAX_INTERVAL_M = 150;
/** An interval holds a rest when it takes this much longer than twice its expected time. */
const MIN_REST_SEC = 60;
/** Beyond this multiple of the formula's speed, the user is in a lift or skiing downhill. */
const MAX_SPEED_FACTOR = 5;
/** The formula's pace weighs as much as this much measured moving time. */
const PRIOR_WEIGHT_SEC = 30 * 60;
/** Older intervals decay with this time constant, so that the pace follows a tiring user. */
const DECAY_TIME_SEC = 60 * 60;

const paceSampleSchema = z.object({
  timestampMs: z.number(),
  distanceRemainingM: z.number(),
  ascentRemainingM: z.number(),
});
export type PaceSample = z.infer<typeof paceSampleSchema>;

/** Decayed sums over the intervals in which the user moved along the route. */
export const paceSchema = z.object({
  distanceM: z.number(),
  ascentM: z.number(),
  movingSec: z.number(),
  /** Time that counts as covered exactly at the formula's pace. */
  priorSec: z.number(),
  intervalStart: paceSampleSchema.nullable(),
});
export type Pace = z.infer<typeof paceSchema>;

export const INITIAL_PACE: Pace = {
  distanceM: 0,
  ascentM: 0,
  movingSec: 0,
  priorSec: PRIOR_WEIGHT_SEC,
  intervalStart: null,
};

/** Returns the formula's time for a distance and an ascent, scaled to the user's pace. */
export function estimatePacedDurationSec(
  profile: RoutingProfile,
  pace: Pace,
  distanceM: number,
  ascentM: number,
): number {
  const formulaSec = estimateDurationSec(profile, pace.distanceM, pace.ascentM);
  const paceFactor = (pace.movingSec + pace.priorSec) / (formulaSec + pace.priorSec);
  return estimateDurationSec(profile, distanceM, ascentM) * paceFactor;
}

/** Adds a position to the pace. `sample` is `null` while the user does not follow the route. */
export function updatePace(profile: RoutingProfile, pace: Pace, sample: PaceSample | null): Pace {
  const start = pace.intervalStart;
  if (!start || !sample) return { ...pace, intervalStart: sample };

  const distanceM = start.distanceRemainingM - sample.distanceRemainingM;
  if (Math.abs(distanceM) < MIN_INTERVAL_M) return pace;

  const ascentM = start.ascentRemainingM - sample.ascentRemainingM;
  const durationSec = (sample.timestampMs - start.timestampMs) / 1000;
  const expectedSec = estimatePacedDurationSec(profile, pace, distanceM, ascentM);
  const isContinuous = distanceM > 0 && distanceM <= MAX_INTERVAL_M;
  const hasRest = durationSec > 2 * expectedSec + MIN_REST_SEC;
  const isTooFast =
    durationSec * MAX_SPEED_FACTOR < estimateDurationSec(profile, distanceM, ascentM);
  if (!isContinuous || hasRest || isTooFast) return { ...pace, intervalStart: sample };

  const decay = Math.exp(-durationSec / DECAY_TIME_SEC);
  return {
    distanceM: pace.distanceM * decay + distanceM,
    ascentM: pace.ascentM * decay + ascentM,
    movingSec: pace.movingSec * decay + durationSec,
    priorSec: pace.priorSec * decay,
    intervalStart: sample,
  };
}
