import type { ManeuverBranch, Side } from '@forcella/core/guidance/maneuvers/maneuver';
import { clampToRange } from '@forcella/core/math/clampToRange';

/** The arrow visibly leans to the announced side, and does not overlap the way in. */
const ARROW_RANGES_DEG = { left: [-130, -25], right: [25, 130], ahead: [-30, 30] };
const MIN_ARROW_CLEARANCE_DEG = 48;
const MIN_BRANCH_CLEARANCE_DEG = 28;
const MAX_BRANCH_ANGLE_DEG = 160;

/** Moves branches, given from left to right, just far enough apart to be told apart in a diagram. */
export function spreadBranches(
  branches: readonly ManeuverBranch[],
  direction: Side | 'ahead',
): ManeuverBranch[] {
  const takenIndex = branches.findIndex(({ isTaken }) => isTaken);
  const anglesDeg = branches.map(({ angleDeg }) => angleDeg);
  const [minDeg, maxDeg] = ARROW_RANGES_DEG[direction];
  anglesDeg[takenIndex] = clampToRange(anglesDeg[takenIndex], minDeg, maxDeg);
  for (const sign of [-1, 1]) {
    for (let index = takenIndex + sign; index >= 0 && index < branches.length; index += sign) {
      const clearanceDeg =
        index - sign === takenIndex ? MIN_ARROW_CLEARANCE_DEG : MIN_BRANCH_CLEARANCE_DEG;
      const nearestDeg = sign * anglesDeg[index - sign] + clearanceDeg;
      anglesDeg[index] =
        sign * clampToRange(sign * anglesDeg[index], nearestDeg, MAX_BRANCH_ANGLE_DEG);
    }
  }
  return branches.map((branch, index) => ({ ...branch, angleDeg: anglesDeg[index] }));
}
