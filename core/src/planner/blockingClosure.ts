import { getDistanceM } from '../geometry/sphere';
import type { Coordinate } from '../model/track';
import type { TravelRules } from '../ways/access';
import { findActiveClosure } from '../ways/closures';
import type { Closure, Way } from '../ways/way';
import { MIN_REPORTED_OFFSET_M } from './routingResult';

interface ClosureLegRequest {
  rules: TravelRules;
  from: Coordinate;
  to: Coordinate;
}

interface ClosureLeg {
  line: readonly Coordinate[];
  ways: readonly Way[];
}

/**
 * Returns the summed distances from the ends of `leg` to `from` and `to`, or `Infinity` for `null`.
 */
function getOffsetM({ from, to }: ClosureLegRequest, leg: ClosureLeg | null): number {
  if (!leg) return Infinity;
  return getDistanceM(from, leg.line[0]) + getDistanceM(to, leg.line[leg.line.length - 1]);
}

/** Whether a closure can be the reason why `leg` is missing, or ends far from a point. */
export function isPossiblyBlocked(request: ClosureLegRequest, leg: ClosureLeg | null): boolean {
  return request.rules.date !== null && getOffsetM(request, leg) >= MIN_REPORTED_OFFSET_M;
}

/**
 * Returns the closure on `undatedLeg`, if its offset is `MIN_REPORTED_OFFSET_M` below that of
 * `leg`.
 */
export function findBlockingClosure(
  request: ClosureLegRequest,
  leg: ClosureLeg | null,
  undatedLeg: ClosureLeg,
): Closure | undefined {
  const { profile, date } = request.rules;
  const gainM = getOffsetM(request, leg) - getOffsetM(request, undatedLeg);
  return date !== null && gainM >= MIN_REPORTED_OFFSET_M
    ? findActiveClosure(undatedLeg.ways, profile, date)
    : undefined;
}
