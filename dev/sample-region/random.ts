import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';
import { createNoise2D } from 'simplex-noise';
import type { PlanePoint } from './plane';

const RANDOM_STEP_COUNT = 2 ** 24;

/** Returns a uniform value in [min, max). */
export type Random = (min: number, max: number) => number;

/** Returns a smooth value in about [-1, 1]. */
type Noise = (point: PlanePoint) => number;

export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  return (min, max) => {
    const step = unsafeUniformIntDistribution(0, RANDOM_STEP_COUNT - 1, generator);
    return min + ((max - min) * step) / RANDOM_STEP_COUNT;
  };
}

/** Sums octaves of simplex noise, each with half the wavelength and amplitude of the last. */
export function createFractalNoise(seed: number, wavelengthM: number, octaveCount: number): Noise {
  const getRandom = createRandom(seed);
  const getSimplex = createNoise2D(() => getRandom(0, 1));
  return ({ x, y }) => {
    let sum = 0;
    for (let octave = 0; octave < octaveCount; octave++) {
      const frequency = 2 ** octave / wavelengthM;
      sum += getSimplex(x * frequency + octave + 0.5, y * frequency - octave) / 2 ** octave;
    }
    return sum / 1.5;
  };
}

/** Returns a function that displaces points smoothly. It uses the seeds `seed` and `seed + 1`. */
export function createWarp(seed: number, wavelengthM: number, octaveCount: number) {
  const getEastFraction = createFractalNoise(seed, wavelengthM, octaveCount);
  const getNorthFraction = createFractalNoise(seed + 1, wavelengthM, octaveCount);
  return (point: PlanePoint, amplitudeM: number): PlanePoint => ({
    x: point.x + getEastFraction(point) * amplitudeM,
    y: point.y + getNorthFraction(point) * amplitudeM,
  });
}
