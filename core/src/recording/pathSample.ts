/** Drift keeps the fixes within this many error radii of the true position. */
export const MAX_DRIFT_RADII = 2.5;
/** Drift does not keep up this speed. */
export const MAX_DRIFT_RADII_PER_SEC = 4 / 15;

/** A position on a tangent plane, or the difference of two. */
export interface Offset {
  eastM: number;
  northM: number;
}

export interface PathSample extends Offset {
  timeSec: number;
  /** Radius of the position error's 68% confidence circle. */
  errorRadiusM: number;
}

/** Returns a copy of `sample` at `position`. */
export function moveSample(sample: PathSample, position: Offset): PathSample {
  const { timeSec, errorRadiusM } = sample;
  return { eastM: position.eastM, northM: position.northM, timeSec, errorRadiusM };
}

export function getSeparationM(from: Offset, to: Offset): number {
  const eastM = to.eastM - from.eastM;
  const northM = to.northM - from.northM;
  return Math.sqrt(eastM * eastM + northM * northM);
}

/** Moves `position` in place by `fraction` of the way to `target`. */
export function approachTarget(position: Offset, target: Offset, fraction: number): void {
  position.eastM += (target.eastM - position.eastM) * fraction;
  position.northM += (target.northM - position.northM) * fraction;
}
