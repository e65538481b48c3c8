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
  /** The length for which costs accrue. */
  evidenceM: number;
  accuracyM: number;
  /** Distance that the user may have covered since the previous usable fix. */
  unobservedM: number;
  /** The passes of the route near `to`, sorted by offset. */
  passes: Pass[];
}

/** Offsets have heavy tails (Student's t), since people also walk and rest beside the line. */
export function getOffsetNats(offsetM: number, step: MatcherStep): number {
  const deviation = offsetM / (PARAMETERS.lineErrorM + step.accuracyM);
  return PARAMETERS.offsetNatsPerM * Math.log1p(deviation * deviation) * step.evidenceM;
}

/** Returns the cost of the difference between the user's move and that from `previous` to `pass`. */
export function getDriftNats(previous: Pass, pass: Pass, step: MatcherStep): number {
  const driftM = getDistanceM(pass, {
    lat: previous.lat + step.to.lat - step.from.lat,
    lon: previous.lon + step.to.lon - step.from.lon,
  });
  const driftFraction = driftM / Math.max(step.lengthM, PARAMETERS.minStepM);
  return PARAMETERS.driftNatsPerM * driftFraction * driftFraction * step.evidenceM;
}

/** A mismatch of lengths is weak evidence, since GPS error cuts bends and lengthens steps. */
export function getMismatchNats(mismatchM: number): number {
  return (PARAMETERS.reversalNatsPerM * Math.abs(mismatchM)) / 4;
}

/** Returns the cost of getting from `fromM` to `pass` along the route in `direction`. */
export function getAdvanceNats(
  fromM: number,
  pass: Pass,
  direction: TravelDirection,
  step: MatcherStep,
): number {
  const advanceM = (pass.distanceAlongM - fromM) * direction;
  const mismatchNats = getMismatchNats(advanceM - step.lengthM);
  // For a whole step backward, both terms are half of the reversal's cost.
  if (advanceM < 0) return mismatchNats + getMismatchNats(2 * advanceM);
  const isShortcut = advanceM > step.lengthM && isOnStretch(pass, fromM);
  return isShortcut ? Math.min(mismatchNats, PARAMETERS.correctionNats) : mismatchNats;
}

/** Returns the cost of rejoining at `toM` after leaving at `fromM` and moving `movedM`. */
export function getSkipNats(fromM: number, toM: number, movedM: number): number {
  const skippedM = toM >= fromM ? toM - fromM : (fromM - toM) * PARAMETERS.backwardSkipFactor;
  return PARAMETERS.skipNats * Math.log1p(skippedM / (PARAMETERS.commitmentM + movedM));
}
