import { createPoint } from '@forcella/test/builders/track';
import { expect, it } from 'vitest';
import { findRecordingStartMs } from './measuredTimes';

const START_MS = Date.UTC(2024, 6, 1, 8);

function createTimedTrack(getIntervalSec) {
  let eastM = 0;
  let timestampMs = START_MS;
  return Array.from({ length: 100 }, (_, index) => {
    const point = { ...createPoint([eastM, 0]), timestampMs };
    const stepM = 30 + ((index * 37) % 50);
    eastM += stepM;
    timestampMs += Math.round(getIntervalSec(stepM, index) * 1000);
    return point;
  });
}

it.each([
  ['a steady interval', () => 30],
  ['a noisy speed', (stepM, index) => Math.round(stepM / (1 + (index % 3) / 5))],
])('finds the start of a track with %s', (_, getIntervalSec) => {
  expect(findRecordingStartMs(createTimedTrack(getIntervalSec))).toBe(START_MS);
});

it('finds the start of a drive at 30 m/s with one point per second', () => {
  const track = Array.from({ length: 100 }, (_, index) => ({
    ...createPoint([index * 30, 0]),
    timestampMs: START_MS + index * 1000,
  }));
  expect(findRecordingStartMs(track)).toBe(START_MS);
});

it('finds the start of a recording that is mostly at rest', () => {
  const track = Array.from({ length: 100 }, (_, index) => ({
    ...createPoint([index * 0.05 + Math.max(0, index - 70) * 10, 0]),
    timestampMs: START_MS + index * 10_000,
  }));
  expect(findRecordingStartMs(track)).toBe(START_MS);
});

it.each([
  ['two hours between its points', () => 7200],
  ['a constant speed', (stepM) => stepM / 1.1],
  ['a modelled speed', (stepM, index) => stepM / (5 + Math.sin(index / 3))],
  ['one second per point', () => 1],
  ['one time for all points', () => 0],
  ['times that run backward', () => -30],
])('takes a track with %s for a plan', (_, getIntervalSec) => {
  expect(findRecordingStartMs(createTimedTrack(getIntervalSec))).toBeUndefined();
});
