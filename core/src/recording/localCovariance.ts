export interface TimedVector {
  x: number;
  y: number;
  timeSec: number;
}

/** The eigenvalues of a covariance matrix, and the direction of the larger one from the x axis. */
export interface PrincipalAxes {
  majorVariance: number;
  minorVariance: number;
  angleRad: number;
  /** Time between the first and the last vector of the window. */
  spanSec: number;
}

/**
 * Returns a function that gives the covariance of the zero-mean `vectors` within `radiusSec` of
 * `timeSec`, which must not decrease between calls. A vector's squared length is clipped to
 * `maxPower`, so that no single one dominates its windows.
 */
export function createCovarianceWindow(
  vectors: readonly TimedVector[],
  radiusSec: number,
  maxPower: number,
) {
  let xx = 0;
  let yy = 0;
  let xy = 0;
  let startIndex = 0;
  let endIndex = 0;

  /** Adds the vectors from `fromIndex` up to `endSec`, times `sign`. Returns the index after them. */
  function addVectors(fromIndex: number, endSec: number, sign: number): number {
    let index = fromIndex;
    for (; index < vectors.length && vectors[index].timeSec <= endSec; index++) {
      const { x, y } = vectors[index];
      const power = x * x + y * y;
      const weight = power > maxPower ? (sign * maxPower) / power : sign;
      xx += weight * x * x;
      yy += weight * y * y;
      xy += weight * x * y;
    }
    return index;
  }

  return function getAxes(timeSec: number): PrincipalAxes {
    endIndex = addVectors(endIndex, timeSec + radiusSec, 1);
    startIndex = addVectors(startIndex, timeSec - radiusSec, -1);
    const difference = Math.sqrt((xx - yy) * (xx - yy) + 4 * xy * xy);
    const divisor = 2 * (endIndex - startIndex);
    return {
      majorVariance: (xx + yy + difference) / divisor,
      minorVariance: (xx + yy - difference) / divisor,
      angleRad: Math.atan2(2 * xy, xx - yy) / 2,
      spanSec: vectors[endIndex - 1].timeSec - vectors[startIndex].timeSec,
    };
  };
}
