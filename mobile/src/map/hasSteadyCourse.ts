import type { Fix } from '@forcella/core/model/fix';

const MIN_COURSE_SPEED_MPS = 0.8;

/** Whether the fix has a `headingDeg` at 0.8 m/s or more. The compass is then not needed. */
export function hasSteadyCourse({ headingDeg, speedMps }: Fix): boolean {
  return headingDeg !== null && (speedMps ?? 0) >= MIN_COURSE_SPEED_MPS;
}
