import type { Offset } from './pathSample';

/** Time in which the autocorrelation of drift falls to 1/e. */
const DRIFT_CORRELATION_SEC = 30;
/** White noise has this fraction of the drift's variance. */
const NOISE_VARIANCE_FRACTION = 0.04;
/** The variance of either component of a unit vector that can point anywhere. */
const COURSE_VARIANCE = 0.5;

/**
 * A Kalman filter for a user who covers known distances on an unknown course, whose autocorrelation
 * falls to 1/e over `courseLengthM`. On either axis, its state is the position (p), the component of
 * the course's unit vector (c) and the drift (d), and a fix measures p + d. It starts at the origin.
 *
 * Returns a function that adds `fix`, `stepM` and `stepSec` after the previous one, and returns its
 * cost: the negative log-likelihood in nats, less a constant.
 */
export function createMotionModel(courseLengthM: number, initialDriftVariance: number) {
  let [eastM, eastCourse, eastDriftM] = [0, 0, 0];
  let [northM, northCourse, northDriftM] = [0, 0, 0];
  // The covariance of the state's error is the same on both axes.
  let [pp, pc, pd] = [initialDriftVariance, 0, -initialDriftVariance];
  let [cc, cd, dd] = [COURSE_VARIANCE, 0, initialDriftVariance];

  return function addFix(fix: Offset, stepM: number, stepSec: number, driftVariance: number) {
    // Prediction. Half of the step is on the old course, and half on the new one.
    const courseFactor = Math.exp(-stepM / courseLengthM);
    const driftFactor = Math.exp(-stepSec / DRIFT_CORRELATION_SEC);
    const turnVariance = COURSE_VARIANCE * (1 - courseFactor * courseFactor);
    const halfStepM = stepM / 2;
    const advanceM = halfStepM * (1 + courseFactor);
    eastM += advanceM * eastCourse;
    eastCourse *= courseFactor;
    eastDriftM *= driftFactor;
    northM += advanceM * northCourse;
    northCourse *= courseFactor;
    northDriftM *= driftFactor;
    pp += advanceM * (2 * pc + advanceM * cc) + halfStepM * halfStepM * turnVariance;
    pc = courseFactor * (pc + advanceM * cc) + halfStepM * turnVariance;
    pd = driftFactor * (pd + advanceM * cd);
    cc = courseFactor * courseFactor * cc + turnVariance;
    cd *= courseFactor * driftFactor;
    dd = driftVariance + driftFactor * driftFactor * (dd - driftVariance);

    // Correction, by the covariance of each state with the residual (r).
    const pr = pp + pd;
    const cr = pc + cd;
    const dr = pd + dd;
    const residualVariance = pr + dr + NOISE_VARIANCE_FRACTION * driftVariance;
    const positionGain = pr / residualVariance;
    const courseGain = cr / residualVariance;
    const driftGain = dr / residualVariance;
    const eastResidualM = fix.eastM - eastM - eastDriftM;
    const northResidualM = fix.northM - northM - northDriftM;
    eastM += positionGain * eastResidualM;
    eastCourse += courseGain * eastResidualM;
    eastDriftM += driftGain * eastResidualM;
    northM += positionGain * northResidualM;
    northCourse += courseGain * northResidualM;
    northDriftM += driftGain * northResidualM;
    pp -= positionGain * pr;
    pc -= positionGain * cr;
    pd -= positionGain * dr;
    cc -= courseGain * cr;
    cd -= courseGain * dr;
    dd -= driftGain * dr;

    const squaredResidual = eastResidualM * eastResidualM + northResidualM * northResidualM;
    return squaredResidual / (2 * residualVariance) + Math.log(residualVariance);
  };
}
