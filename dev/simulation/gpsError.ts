import { offsetCoordinate } from '@forcella/core/geometry/sphere';
import type { Coordinate } from '@forcella/core/model/track';
import { createRandom } from '../sample-region/random';

interface GpsProfile {
  /** The typical reported accuracy. */
  accuracyM: number;
  /** Time in which the error's autocorrelation falls to 1/e. */
  correlationSec: number;
}

export const GPS_PROFILES = {
  open: { accuracyM: 5, correlationSec: 30 },
  bike: { accuracyM: 8, correlationSec: 30 },
  forest: { accuracyM: 15, correlationSec: 30 },
} satisfies Record<string, GpsProfile>;

/** A circular normal distribution holds 68% of its mass within 1.51 standard deviations. */
const ACCURACY_PER_DEVIATION = 1.51;
/** The reported accuracy varies by this fraction around the profile's. */
const ACCURACY_VARIATION = 0.2;
/** The generator's first values mirror its seed, which would make the first fix an outlier. */
const DISCARDED_VALUE_COUNT = 16;

export type GpsError = (
  position: Coordinate,
  timestampMs: number,
) => Coordinate & { accuracyM: number };

/** Returns a function that adds a slowly drifting error (Gauss-Markov) to true positions. */
export function createGpsError(seed: number, { accuracyM, correlationSec }: GpsProfile): GpsError {
  const random = createRandom(seed);
  for (let count = 0; count < DISCARDED_VALUE_COUNT; count++) random(0, 1);
  const sampleNormal = () =>
    Math.sqrt(-2 * Math.log(1 - random(0, 1))) * Math.cos(random(0, 2 * Math.PI));
  let eastM = 0;
  let northM = 0;
  let lastTimestampMs = -Infinity;

  return (position, timestampMs) => {
    const correlation = Math.exp(-Math.abs(timestampMs - lastTimestampMs) / 1000 / correlationSec);
    const innovationM = (accuracyM / ACCURACY_PER_DEVIATION) * Math.sqrt(1 - correlation ** 2);
    eastM = eastM * correlation + sampleNormal() * innovationM;
    northM = northM * correlation + sampleNormal() * innovationM;
    lastTimestampMs = timestampMs;
    return {
      ...offsetCoordinate(position, eastM, northM),
      accuracyM: accuracyM * (1 + random(-ACCURACY_VARIATION, ACCURACY_VARIATION)),
    };
  };
}
