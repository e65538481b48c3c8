import { RADIANS_PER_DEGREE } from '../../geometry/angles';
import { getDistanceM } from '../../geometry/sphere';
import type { Coordinate } from '../../model/track';
import { isOnStretch, type Pass } from '../../route-index/projection';
import { PARAMETERS } from './parameters';

/** 1 is the route's own direction. */
export type TravelDirection = 1 | -1;

/** The user's move since the candidates were last advanced. */
export interface MatcherStep {
  from: Coordinate;
  to: Coordinate;
  lengthM: number;
  accuracyM: number;
  /** Distance that the user may have covered since the previous usable fix. */
  unobservedM: number;
  /** The passes of the route near `to`. */
  passes: Pass[];
}

/** Only the end of a long step is observed, so its evidence is limited to the search radius. */
function getEvidenceM({ lengthM }: MatcherStep): number {
  return Math.min(Math.max(lengthM, PARAMETERS.minStepM), PARAMETERS.searchRadiusM);
}

/** Offsets have heavy tails (Student's t), since people also walk and rest beside the line. */
export function getOffsetNats(offsetM: number, step: MatcherStep): number {
  const deviation = offsetM / (PARAMETERS.lineErrorM + step.accuracyM);
  return PARAMETERS.offsetNatsPerM * Math.log1p(deviation * deviation) * getEvidenceM(step);
}

/** Whether the move from `from` to `to` is within 90° of the route's direction at `pass`. */
export function isAlongPass(pass: Pass, { from, to }: Pick<MatcherStep, 'from' | 'to'>): boolean {
  const lonScale = Math.cos(pass.lat * RADIANS_PER_DEGREE);
  const eastProduct = (pass.to.lon - pass.from.lon) * (to.lon - from.lon) * lonScale * lonScale;
  return eastProduct + (pass.to.lat - pass.from.lat) * (to.lat - from.lat) > 0;
}

/** Whether two distances along the route are too far apart to lie on one pass. */
export function isJump(fromM: number, toM: number): boolean {
  return Math.abs(toM - fromM) > 2 * PARAMETERS.searchRadiusM;
}

/** Whether two passes are the same path on the ground, which the route uses twice. */
export function isOverlap(first: Pass, second: Pass): boolean {
  const routeDistanceM = Math.abs(first.distanceAlongM - second.distanceAlongM);
  const maxSeparationM = routeDistanceM * PARAMETERS.maxOverlapDivergence;
  return getDistanceM(first, second) < Math.min(maxSeparationM, PARAMETERS.maxOverlapSeparationM);
}

/**
 * Returns the cost of being on `pass` in each direction. Lines that overlap may differ only by their
 * author's GPS error, so the nearest one counts for a pass that `isExpected`. A move that follows one
 * of them is no move backward on another, and one that follows the leading pass at `leaderM` is none
 * on another lap.
 */
export function getPassNats(
  pass: Pass,
  step: MatcherStep,
  leaderM: number,
  isExpected: boolean,
): { forward: number; backward: number } {
  let { offsetM } = pass;
  let followsOverlap = false;
  let followsLeader = false;
  for (const other of step.passes) {
    if (other === pass || !isOverlap(pass, other)) continue;
    // Passes on one stretch overlap in a recorded rest, which is no second use of a path.
    const isOtherVisit = other.stretch !== pass.stretch;
    if (isOtherVisit && isExpected) offsetM = Math.min(offsetM, other.offsetM);
    if (other.offsetM > PARAMETERS.maxOverlapSeparationM || !isAlongPass(other, step)) continue;
    followsOverlap = true;
    followsLeader ||=
      isOtherVisit &&
      isJump(leaderM, pass.distanceAlongM) &&
      !isJump(leaderM, other.distanceAlongM);
  }
  const offsetNats = getOffsetNats(offsetM, step);
  const mismatchNats = PARAMETERS.mismatchNatsPerM * getEvidenceM(step);
  return {
    forward: offsetNats + (followsLeader ? mismatchNats : 0),
    backward: offsetNats + (followsOverlap ? 2 * mismatchNats : 0),
  };
}

/** Returns the cost of the difference between the user's move and that from `previous` to `pass`. */
export function getDriftNats(previous: Pass, pass: Pass, step: MatcherStep): number {
  const driftM = getDistanceM(pass, {
    lat: previous.lat + step.to.lat - step.from.lat,
    lon: previous.lon + step.to.lon - step.from.lon,
  });
  const driftFraction = driftM / Math.max(step.lengthM, PARAMETERS.minStepM);
  return PARAMETERS.driftNatsPerM * driftFraction * driftFraction * getEvidenceM(step);
}

/** Few users cut a hairpin, but all skip a recorded rest, which has more passes than any path. */
function getShortcutNats({ passes }: MatcherStep): number {
  const isRecordedRest = passes.length >= PARAMETERS.maxPassCount;
  return isRecordedRest ? PARAMETERS.correctionNats : PARAMETERS.shortcutNats;
}

/** Returns the cost of getting from `fromM` to `pass` along the route in `direction`. */
export function getAdvanceNats(
  fromM: number,
  pass: Pass,
  direction: TravelDirection,
  step: MatcherStep,
): number {
  const advanceM = (pass.distanceAlongM - fromM) * direction;
  const mismatchNats = PARAMETERS.mismatchNatsPerM * Math.abs(advanceM - step.lengthM);
  const isShortcut = advanceM > step.lengthM && isOnStretch(pass, fromM);
  return isShortcut ? Math.min(mismatchNats, getShortcutNats(step)) : mismatchNats;
}

/** Returns the cost of rejoining at `toM` after leaving at `fromM` and moving `movedM`. */
export function getSkipNats(fromM: number, toM: number, movedM: number): number {
  const skippedM = toM >= fromM ? toM - fromM : (fromM - toM) * PARAMETERS.backwardSkipFactor;
  return PARAMETERS.skipNats * Math.log1p(skippedM / (PARAMETERS.commitmentM + movedM));
}
