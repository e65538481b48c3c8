import {
  addAltitudeError,
  measureFixes,
  recordFixes,
  SPEED_SENSORS,
  walkNorth,
} from '@forcella/test/builders/recordedTrack';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { sumValues } from '../math/sumValues';
import { getTrackStatistics } from '../statistics/trackStatistics';

const SEEDS = [1, 2, 3, 4, 5];

/** Ten hills, `periodM` apart. */
function simulateHillWalk(speedMps, heightM = 30, periodM = 800) {
  return walkNorth(10 * periodM, { speedMps }).map((fix, second) => ({
    ...fix,
    altitudeM: 1015 - (heightM / 2) * Math.cos((2 * Math.PI * second * speedMps) / periodM),
  }));
}

function holdAltitudes(fixes, holdSec) {
  return fixes.map((fix, second) => ({
    ...fix,
    altitudeM: fixes[second - (second % holdSec)].altitudeM,
  }));
}

function shiftAltitudes(fixes, fromSec, toSec, shiftM) {
  return fixes.map((fix, second) =>
    second >= fromSec && second < toSec ? { ...fix, altitudeM: fix.altitudeM + shiftM } : fix,
  );
}

describe.each(['a speed', 'no speed'])('the ascent with %s', (sensorName) => {
  const measureAscentM = (fixes) => measureFixes(fixes.map(SPEED_SENSORS[sensorName])).ascentM;

  describe.each([1.1, 4, 7])('over ten 30 m hills at %d m/s', (speedMps) => {
    it('is within 15 percent with exact altitudes', () => {
      expect(Math.abs(measureAscentM(simulateHillWalk(speedMps)) - 300)).toBeLessThan(45);
    });

    it('is within 8 percent on average with drifting altitudes', () => {
      const fixes = simulateHillWalk(speedMps);
      const ascentsM = SEEDS.map((seed) => measureAscentM(addAltitudeError(fixes, seed)));
      expect(Math.abs(sumValues(ascentsM) / SEEDS.length - 300)).toBeLessThan(24);
    });
  });

  it.each(SEEDS)('stays under 50 m on a flat 10 km (seed %i)', (seed) => {
    expect(measureAscentM(addAltitudeError(walkNorth(10_000), seed))).toBeLessThan(50);
  });

  it.each(SEEDS)('is within 2 percent on a slow 1,000 m climb (seed %i)', (seed) => {
    const fixes = addAltitudeError(walkNorth(4000, { speedMps: 0.3 }, 1000), seed);
    expect(Math.abs(measureAscentM(fixes) - 1000)).toBeLessThan(20);
  });

  it('does not grow during a rest', () => {
    const fixes = walkNorth(2, { rests: [{ distanceM: 1, durationSec: 3600 }] });
    expect(measureAscentM(addAltitudeError(fixes, 1))).toBe(0);
  });
});

it.each([
  ['the first 2 s', 0, 2],
  ['the first 40 s', 0, 40],
  ['2 s on the way', 300, 302],
  ['a minute on the way', 300, 360],
])('ignores altitudes that are 100 m off for %s', (_, fromSec, toSec) => {
  expect(measureFixes(shiftAltitudes(walkNorth(1000), fromSec, toSec, -100))).toMatchObject({
    ascentM: 0,
    descentM: 0,
    distanceM: expect.closeTo(1000, -1),
  });
});

describe('when the first altitude is 80 m too low and converges within a minute', () => {
  const fixes = walkNorth(1000).map((fix, second) => ({
    ...fix,
    altitudeM: 1000 - 80 * Math.exp(-second / 20),
  }));

  it('counts no ascent', () => {
    expect(measureFixes(fixes).ascentM).toBe(0);
  });

  it('corrects all points to within 2 m', () => {
    const elevationsM = recordFixes(fixes).points.flatMap(({ ele }) => ele ?? []);
    expect(Math.min(...elevationsM)).toBeGreaterThan(998);
  });
});

it('has no break when the altitude jumps in the first minute', () => {
  const { points } = recordFixes(shiftAltitudes(walkNorth(1000), 0, 40, -100));
  expect(points.filter(({ isAfterBreak }) => isAfterBreak)).toEqual([]);
});

it.each(SEEDS)(
  'stays under 50 m on a flat 10 km if the altitude repeats in long halts (seed %i)',
  (seed) => {
    const rests = Array.from({ length: 30 }, (_, index) => ({
      distanceM: 330 * (index + 1),
      durationSec: 600,
    }));
    let altitudeM;
    const fixes = addAltitudeError(walkNorth(10_000, { rests }), seed).map((fix) => {
      if (fix.speedMps > 0) altitudeM = fix.altitudeM;
      return { ...fix, altitudeM };
    });
    expect(measureFixes(fixes).ascentM).toBeLessThan(50);
  },
);

it.each([1, 5, 10])(
  'counts 10 m hills from exact altitudes that arrive every %i s',
  (intervalSec) => {
    const fixes = simulateHillWalk(1.1, 10).filter((_, second) => second % intervalSec === 0);
    expect(measureFixes(fixes).ascentM).toBeGreaterThan(60);
  },
);

it('counts exact hills of any height and length within 10 m and 2 percent in all', () => {
  const hillsArbitrary = fc.record({
    speedMps: fc.constantFrom(0.9, 1.3, 4, 7),
    heightM: fc.integer({ min: 10, max: 60 }),
    periodM: fc.integer({ min: 700, max: 1200 }),
    intervalSec: fc.integer({ min: 1, max: 5 }),
  });
  const property = fc.property(hillsArbitrary, ({ speedMps, heightM, periodM, intervalSec }) => {
    const fixes = simulateHillWalk(speedMps, heightM, periodM);
    const { ascentM } = measureFixes(fixes.filter((_, second) => second % intervalSec === 0));
    expect(Math.abs(ascentM - 10 * heightM)).toBeLessThan(10 + 0.2 * heightM);
  });
  fc.assert(property, { seed: 1, numRuns: 15 });
});

it('keeps the ascent of the 3 m rule on exact 10 m hills that a rider passes every 40 s', () => {
  const fixes = simulateHillWalk(5, 10, 200);
  const { ascentM } = getTrackStatistics(fixes.map((fix) => ({ ...fix, ele: fix.altitudeM })));
  expect(Math.abs(measureFixes(fixes).ascentM / ascentM - 1)).toBeLessThan(0.1);
});

it.each([10, 20, 30])(
  'counts 30 m hills on a ride if each altitude repeats for %i s',
  (holdSec) => {
    const fixes = holdAltitudes(simulateHillWalk(5), holdSec);
    expect(Math.abs(measureFixes(fixes).ascentM - 300)).toBeLessThan(24);
  },
);

it.each([10, 20, 30])(
  'stays under 50 m on a flat 10 km if each GPS altitude repeats for %i s',
  (holdSec) => {
    const fixes = holdAltitudes(addAltitudeError(walkNorth(10_000), 1), holdSec);
    expect(measureFixes(fixes).ascentM).toBeLessThan(50);
  },
);

it('ends a climb at the last altitude if each altitude repeats for 30 s', () => {
  const fixes = holdAltitudes(walkNorth(310, { speedMps: 1 }, 93), 30);
  const liveTrack = recordFixes(fixes);
  liveTrack.endSegment(0);
  expect(Math.abs(liveTrack.points.at(-1).ele - fixes.at(-1).altitudeM)).toBeLessThan(1.5);
});

it.each([300, 301, 302, 303, 304])(
  'ends a climb at its top when it is stopped after %i s',
  (durationSec) => {
    const fixes = addAltitudeError(walkNorth(400, { speedMps: 1 }, 80), 1, { errorM: 1 }).slice(
      0,
      durationSec + 1,
    );
    const liveTrack = recordFixes(fixes);
    liveTrack.endSegment(0);
    expect(Math.abs(liveTrack.points.at(-1).ele - fixes.at(-1).altitudeM)).toBeLessThan(1.5);
  },
);

it.each([6, 7, 8])('counts exact %i m hills within 10 percent', (heightM) => {
  const { ascentM } = measureFixes(simulateHillWalk(1.1, heightM, 300));
  expect(Math.abs(ascentM - 10 * heightM)).toBeLessThan(heightM);
});

it('counts 25 m hills at 25 m/s', () => {
  expect(measureFixes(simulateHillWalk(25, 25, 1100)).ascentM).toBeGreaterThan(230);
});

describe('on a level path between rock walls', () => {
  /** Every 10 minutes, the altitude is off by up to `peakM` for 2 minutes. */
  function simulateGorgeWalk(seed, peakM, getAccuracyM?) {
    return addAltitudeError(walkNorth(8000), seed).map((fix, second) => {
      const errorM = peakM * Math.max(0, 1 - Math.abs((second % 600) - 500) / 60);
      return {
        ...fix,
        altitudeM: fix.altitudeM + errorM,
        altitudeAccuracyM: getAccuracyM?.(errorM),
      };
    });
  }

  it.each(SEEDS)('drops 85 percent of climbs that are too fast for a walker (seed %i)', (seed) => {
    expect(measureFixes(simulateGorgeWalk(seed, 60)).ascentM).toBeLessThan(0.15 * 12 * 60);
  });

  it.each(SEEDS)('drops 85 percent of climbs with a poor vertical accuracy (seed %i)', (seed) => {
    const fixes = simulateGorgeWalk(seed, 25, (errorM) => 4 + errorM);
    expect(measureFixes(fixes).ascentM).toBeLessThan(0.15 * 12 * 25);
  });
});

it('counts the same hills on a phone that always reports a poor vertical accuracy', () => {
  const fixes = addAltitudeError(simulateHillWalk(1.1), 1);
  const { ascentM } = measureFixes(fixes.map((fix) => ({ ...fix, altitudeAccuracyM: 48 })));
  expect(ascentM).toBe(measureFixes(fixes).ascentM);
});

it.each([
  ['a cable car', 8, 5],
  ['a chairlift', 2.3, 1],
  ['a vertical race', 0.9, 0.5],
])('counts two 600 m climbs in %s', (_, speedMps, rateMps) => {
  const fixes = walkNorth((2400 / rateMps) * speedMps, { speedMps }).map((fix, second) => ({
    ...fix,
    altitudeM: 1600 - Math.abs(((second * rateMps) % 1200) - 600),
  }));
  expect(measureFixes(addAltitudeError(fixes, 1)).ascentM).toBeGreaterThan(1140);
});

it.each([
  ['a steep cable car', 4, 5.2],
  ['a run down a scree slope', 1.4, -0.84],
])('follows %s from the start within 3 percent', (_, speedMps, rateMps) => {
  const { ascentM, descentM } = measureFixes(
    walkNorth(600 * speedMps, { speedMps }, 600 * rateMps),
  );
  expect(Math.abs((ascentM - descentM) / (600 * rateMps) - 1)).toBeLessThan(0.03);
});

/** Sharp peaks with a gradient of 30%. */
function simulateRidgeWalk(heightM) {
  return walkNorth(4000, { speedMps: 1 }).map((fix, distanceM) => ({
    ...fix,
    altitudeM: 1100 - Math.abs(((0.3 * distanceM) % (2 * heightM)) - heightM),
  }));
}

it.each([
  [60, 4],
  [30, 3],
])('loses under 10 percent on sharp %i m peaks with a drift of %i m', (heightM, errorM) => {
  const fixes = simulateRidgeWalk(heightM);
  const ascentsM = SEEDS.map(
    (seed) => measureFixes(addAltitudeError(fixes, seed, { errorM })).ascentM,
  );
  expect(sumValues(ascentsM) / SEEDS.length).toBeGreaterThan(0.9 * measureFixes(fixes).ascentM);
});

it('keeps the shape of a hill after its top', () => {
  const fixes = simulateRidgeWalk(60).slice(0, 3900);
  const errorsM = recordFixes(fixes)
    .points.slice(200)
    .map(({ ele, timestampMs }) => Math.abs(ele - fixes[timestampMs / 1000].altitudeM));
  expect(Math.max(...errorsM)).toBeLessThan(2);
});

it.each([
  ['white noise of 2 m', { errorM: 2, correlationSec: 0.01 }],
  ['a drift of 3 m over 100 s', { errorM: 3, correlationSec: 100 }],
])('counts ten 30 m hills within 15 percent with %s', (_, error) => {
  const fixes = simulateHillWalk(1.1);
  const ascentsM = SEEDS.map((seed) => measureFixes(addAltitudeError(fixes, seed, error)).ascentM);
  expect(Math.abs(sumValues(ascentsM) / SEEDS.length - 300)).toBeLessThan(45);
});

it('counts a climb with no horizontal movement', () => {
  const fixes = walkNorth(10, { speedMps: 0.005 }, 200);
  expect(measureFixes(addAltitudeError(fixes, 1)).ascentM).toBeGreaterThan(180);
});
