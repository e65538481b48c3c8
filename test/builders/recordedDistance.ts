import { sumValues } from '@forcella/core/math/sumValues';
import type { Fix } from '@forcella/core/model/fix';
import type { Track } from '@forcella/core/model/track';
import { getTrackStatistics } from '@forcella/core/statistics/trackStatistics';
import { createGpsError } from '@forcella/dev/simulation/gpsError';
import { simulateWalk, type WalkOptions } from '@forcella/dev/simulation/simulateWalk';
import { measureFixes } from './recordedTrack';
import { createTrack } from './track';

const SEEDS = [1, 2, 3];

interface SensorOptions extends WalkOptions {
  profile: Parameters<typeof createGpsError>[1];
  adaptFix: (fix: Fix, index: number) => Fix;
}

/** About 1,200 m in legs of `legM`. */
export function createSwitchbacks(legM: number): Track {
  return createTrack(
    Array.from({ length: 1200 / legM + 1 }, (_, index) => [(index % 2) * legM, (index * legM) / 4]),
  );
}

/** Returns the options of a 1,200 m walk that halts for `haltSec` after every `walkSec`. */
export function createStopAndGo(speedMps: number, walkSec: number, haltSec: number): WalkOptions {
  const spacingM = speedMps * walkSec;
  const rests = Array.from({ length: Math.ceil(1200 / spacingM) - 1 }, (_, index) => ({
    distanceM: (index + 1) * spacingM,
    durationSec: haltSec,
  }));
  return { speedMps, rests };
}

/** Returns the size of the mean relative error of the distance. */
export function measureMeanError(
  path: Track,
  { profile, adaptFix, ...options }: SensorOptions,
): number {
  const distancesM = SEEDS.map((seed) => {
    const fixes = simulateWalk(path, { ...options, addError: createGpsError(seed, profile) });
    return measureFixes(fixes.map(adaptFix)).distanceM;
  });
  return Math.abs(sumValues(distancesM) / SEEDS.length / getTrackStatistics(path).distanceM - 1);
}
