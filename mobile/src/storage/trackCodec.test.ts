import { createTrack } from '@forcella/test/builders/track';
import { trackArbitrary } from '@forcella/test/builders/trackArbitrary';
import fc from 'fast-check';
import { storedTrackSchema } from './trackCodec';

const runRoundTrip = (track) => storedTrackSchema.decode(storedTrackSchema.encode(track));

const RECORDING = createTrack(
  [
    [0, 0, 1000],
    [9000, 9000, 2000],
  ],
  5,
).map((point, index) => ({ ...point, timestampMs: Date.UTC(2027, 6) + index * 4000 }));

it('keeps positions, elevations, times and breaks', () => {
  const property = fc.property(trackArbitrary, (track) => {
    expect(runRoundTrip(track)).toEqual(track);
  });
  fc.assert(property, { seed: 1 });
});

it('accumulates no rounding error along a track of several blocks', () => {
  const errorsDeg = runRoundTrip(RECORDING).map(({ lat }, index) =>
    Math.abs(lat - RECORDING[index].lat),
  );
  expect(errorsDeg).toHaveLength(RECORDING.length);
  expect(Math.max(...errorsDeg)).toBeLessThan(0.51e-7);
});

it('takes at most 11 characters for a recorded point', () => {
  expect(storedTrackSchema.encode(RECORDING).join('').length / RECORDING.length).toBeLessThan(11);
});

it.each([NaN, Infinity])('refuses to encode an elevation of %d', (ele) => {
  expect(() => storedTrackSchema.encode([{ lat: 1, lon: 2, ele }])).toThrow('must be finite');
});

it('refuses to decode a truncated block', () => {
  const [block] = storedTrackSchema.encode(RECORDING);
  expect(storedTrackSchema.safeParse([block.slice(0, -1)]).success).toBe(false);
});
