import type { Fix } from '@forcella/core/model/fix';

const MIN_COURSE_SPEED_MPS = 0.8;

/** Whether the user moves fast enough for the course to replace the compass, which can then be off. */
export function hasSteadyCourse({ headingDeg, speedMps }: Fix): boolean {
  return headingDeg !== null && (speedMps ?? 0) >= MIN_COURSE_SPEED_MPS;
}
