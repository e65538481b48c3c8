/**
 * Every tuned value of progress. A cost is a negative log-likelihood in nats: an explanation that
 * costs 1 more is e times less likely. Evidence accrues per metre moved and not per fix, so neither
 * the sampling rate nor a rest adds any.
 */
export const PARAMETERS = {
  /** The product's rule: off route is beyond this distance for `offRouteDurationSec`. */
  offRouteDistanceM: 50,
  offRouteDurationSec: 10,
  /** The user is at a line or a point within this distance: about twice the GPS error under trees. */
  proximityM: 30,
  /** With accurate fixes, arrival waits for this distance, so that a last turn is still spoken. */
  minArrivalRadiusM: 20,
  /** Following the route this far shows intent. Less may be a walk across the car park. */
  commitmentM: 115,
  /** A round trip starts and ends within this distance. Recordings of one tour differ by 300 m. */
  trailheadRadiusM: 500,
  /** Limits that radius to a fraction of the length, so that a short climb is no round trip. */
  maxTrailheadFraction: 0.125,

  /** Above the off-route distance, so that a user at that threshold keeps their part of the route. */
  searchRadiusM: 65,
  /** A step is this long, or as long as the fix's accuracy. A shorter move is GPS noise. */
  minStepM: 10,
  /** A drawn or recorded line typically lies this far from the path. */
  lineErrorM: 5,
  /** With no fixes, the user may cover ground at this speed, or at their last one if higher. */
  unobservedSpeedMps: 1.5,
  /** Limits the work per step. A night's rest in a recording passes one spot thousands of times. */
  maxPassCount: 24,
  /** Two passes are one path up to this separation per metre of route. Switchbacks diverge faster. */
  maxOverlapDivergence: 0.05,
  /** Covers a ski descent beside the ascent. More would delay the alarm on a loop's wrong arm. */
  maxOverlapSeparationM: 36,

  /** Per metre moved beside the line, at a little more than its error plus the fix's accuracy. */
  offsetNatsPerM: 0.12,
  /** Per metre moved at right angles to the line. GPS error drifts slowly, so moves are parallel. */
  driftNatsPerM: 0.1,
  /** Per metre moved against a candidate's direction. A mere mismatch of length costs a quarter. */
  reversalNatsPerM: 0.15,
  /** Limits the doubt about a move backward beside the line, so that the alarm comes within 300 m. */
  maxSidePathProbability: 0.75,
  /** Turning around. With `decisiveNats`, it takes about 65 m, which is above the drift under trees. */
  turnNats: 7,
  /** A likely move: turning forward again, going to the start, skipping a hairpin or recorded rest. */
  correctionNats: 4,
  /** Leaving the line, whether for open ground or for another part of the route. */
  leaveNats: 10,
  /** Rejoining, per e-fold of the distance skipped. Skips of all sizes occur: a power law. */
  skipNats: 2,
  /** A skip back counts as this many times longer, since people mostly skip ahead. */
  backwardSkipFactor: 4,
  /** The way to the route may be this much longer to reach a likelier leg of the same path. */
  detourMPerNat: 4,
  /** Another position or direction is shown once it leads by this much: odds of 20 to 1. */
  decisiveNats: 3,
};
