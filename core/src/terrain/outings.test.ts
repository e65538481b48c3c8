import { describe, expect, it } from 'vitest';
import { runToCompletion } from '../tasks/slicedTask';
import { TIME_STEP_MS } from './daySteps';
import { simulateOutings } from './outings';

const ILLUMINATIONS = { '*': 'sunlit', '.': 'shadow', '?': 'unknown' };
const STEPS_MS = [0, 1, 2, 3, 4].map((index) => index * TIME_STEP_MS);

/** `pattern` has one character for each step of a five-step day. */
function createSegment(durationMin, pattern) {
  return {
    durationSec: durationMin * 60,
    illuminations: [...pattern].map((key) => ILLUMINATIONS[key]),
  };
}

const listOutings = (...segments) => runToCompletion(simulateOutings(segments, STEPS_MS));

describe('simulateOutings', () => {
  it('meets each segment at the time that the pace gives', () => {
    const [outing] = listOutings(
      createSegment(10, '*....'),
      createSegment(10, '.*...'),
      createSegment(10, '..*..'),
    );

    expect(outing.sunlitFraction).toBe(1);
  });

  it('weights segments by their duration', () => {
    expect(
      listOutings(createSegment(3, '*****'), createSegment(1, '.....'))[0].sunlitFraction,
    ).toBe(0.75);
  });

  it('counts unknown time apart from sunlit time', () => {
    const [outing] = listOutings(createSegment(1, '*****'), createSegment(1, '?????'));

    expect(outing).toMatchObject({ sunlitFraction: 0.5, unknownFraction: 0.5 });
  });

  it('continues past the end of the day', () => {
    const outing = listOutings(createSegment(10, '....*'), createSegment(10, '....*')).at(-1);

    expect(outing).toMatchObject({ sunlitFraction: 0.5, endMs: STEPS_MS[4] + 20 * 60_000 });
  });

  it('has no outings without segments', () => {
    expect(listOutings()).toEqual([]);
  });
});
