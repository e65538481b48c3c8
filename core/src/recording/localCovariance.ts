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

  function addVector({ x, y }: TimedVector, sign: number): void {
    const power = x * x + y * y;
    const weight = power > maxPower ? (sign * maxPower) / power : sign;
    xx += weight * x * x;
    yy += weight * y * y;
    xy += weight * x * y;
  }

  return function getAxes(timeSec: number): PrincipalAxes {
    while (endIndex < vectors.length && vectors[endIndex].timeSec <= timeSec + radiusSec)
      addVector(vectors[endIndex++], 1);
    while (vectors[startIndex].timeSec < timeSec - radiusSec) addVector(vectors[startIndex++], -1);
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
