import { z } from 'zod';
import { coordinateSchema } from '../../geometry/schemas';

/** One hypothesis of where along the route the user is. */
const candidateSchema = z.object({
  distanceAlongM: z.number(),
  /** The point of the route that matched the last step. `null` if none did. */
  snappedPosition: coordinateSchema.nullable(),
  /** How badly the hypothesis explains the fixes so far, relative to the best one. */
  cost: z.number(),
  /** The user's position when the hypothesis last matched a fix. */
  matchedPosition: coordinateSchema,
  /** Distance that the user may have covered since then, off the route or without a signal. */
  unmatchedM: z.number(),
  /** Whether the user travels against the route's direction. */
  isBackward: z.boolean(),
  /** Distance gone against the direction of travel, and the part of it that was made up since. */
  reversalM: z.number(),
  recoveredM: z.number(),
  /** Distance followed in the route's direction, without jumps. */
  coveredM: z.number(),
});
export type Candidate = z.infer<typeof candidateSchema>;

const fixFilterSchema = z.object({
  /** The last accepted fix. */
  lastFix: coordinateSchema.extend({ accuracyM: z.number() }),
  speedMps: z.number(),
  /** Timestamp of the last fix, accepted or not. */
  timestampMs: z.number(),
  sinceLastFixMs: z.number(),
  /** The current run of fixes that lie too far from `lastFix`. */
  outlierCount: z.number(),
  outlierDurationMs: z.number(),
});
export type FixFilter = z.infer<typeof fixFilterSchema>;

/** The latest run of fixes that all lie on one spot. */
const dwellSchema = z.object({
  /** Their mean position. */
  center: coordinateSchema,
  durationMs: z.number(),
  /** Whether the run is too long for a user who walks, and the last fix shows no departure. */
  isRest: z.boolean(),
});
export type Dwell = z.infer<typeof dwellSchema>;

export const progressStateSchema = z.object({
  /** `approaching` holds before the route is reached, and within a gap of the track. */
  status: z.enum(['approaching', 'onRoute', 'offRoute', 'wrongDirection', 'arrived']),
  /** 0 before the route is reached. Keeps its value while the user is away from the route. */
  distanceAlongM: z.number(),
  /** The user's position on the line. `null` while `approaching` or `offRoute`. */
  snappedPosition: coordinateSchema.nullable(),
  /** The straight line to the route. Set only while `approaching` or `offRoute`, after a fix. */
  directionToRoute: z
    .object({ target: coordinateSchema, distanceM: z.number(), bearingDeg: z.number() })
    .nullable(),
  /** Sorted by cost. Empty before the route is reached. */
  candidates: z.array(candidateSchema),
  /** The user's position when `candidates` were last advanced. */
  stepPosition: coordinateSchema.nullable(),
  /** How long the fixes have been beyond the off-route distance. `null` while they are within it. */
  deviationDurationMs: z.number().nullable(),
  dwell: dwellSchema.nullable(),
  fixFilter: fixFilterSchema.nullable(),
});
export type ProgressState = z.infer<typeof progressStateSchema>;
export type ProgressStatus = ProgressState['status'];

export type ProgressEvent =
  | { type: 'routeJoined' }
  | { type: 'routeLeft' }
  | { type: 'routeRejoined' }
  | { type: 'wrongDirectionDetected' }
  | { type: 'directionCorrected' }
  /** The position moved to another part of the route, as after a shortcut. */
  | { type: 'positionJumped' }
  | { type: 'arrived' };

export interface ProgressUpdate {
  state: ProgressState;
  events: ProgressEvent[];
}

export function createProgressState(): ProgressState {
  return {
    status: 'approaching',
    distanceAlongM: 0,
    snappedPosition: null,
    directionToRoute: null,
    candidates: [],
    stepPosition: null,
    deviationDurationMs: null,
    dwell: null,
    fixFilter: null,
  };
}
