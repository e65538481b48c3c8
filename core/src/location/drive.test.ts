import { describe, expect, it } from 'vitest';
import { updateDrive } from './drive';

/** Applies one fix per second of each `[speedMps, durationSec]`. */
function replaySpeeds(...phases: [speedMps: number, durationSec: number][]) {
  return phases
    .flatMap(([speedMps, durationSec]) => Array(durationSec).fill(speedMps))
    .reduce(
      (drive, speedMps, timeSec) =>
        updateDrive(drive, 'hiking', {
          fix: { timestampMs: timeSec * 1000 },
          motion: { speedMps },
          intervalSec: 1,
        }),
      null,
    );
}

describe('a drive', () => {
  it('does not begin at a running pace', () => {
    expect(replaySpeeds([4, 600])).toBeNull();
  });

  it('lasts through a halt and a slow stretch', () => {
    expect(replaySpeeds([15, 60], [0, 90], [3, 60])).not.toBeNull();
  });

  it('ends after 3 minutes slower than a car', () => {
    expect(replaySpeeds([15, 600], [1, 180])).toBeNull();
  });

  it('ends once most of its distance is slow', () => {
    expect(replaySpeeds([6, 20], [4, 31])).toBeNull();
  });
});
