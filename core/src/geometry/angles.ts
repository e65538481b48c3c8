export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Wraps `angleDeg` into [0, 360). */
export function normalizeBearingDeg(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** Returns the turn from one bearing to another in [-180, 180). Right is positive. */
export function getTurnAngleDeg(fromBearingDeg: number, toBearingDeg: number): number {
  return normalizeBearingDeg(toBearingDeg - fromBearingDeg + 180) - 180;
}
