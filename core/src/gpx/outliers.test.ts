import { importTrack, NO_SKIPPED_VALUES, omitTimes } from '@forcella/test/builders/gpxWalk';
import { createPoint } from '@forcella/test/builders/track';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { offsetCoordinate } from '../geometry/sphere';
import { runToCompletion } from '../tasks/slicedTask';
import { findOutliers } from './outliers';

const PARAMETERS = { seed: 1, numRuns: 50 };
const POINT_COUNT = 150;

const RIDES = [
  { name: 'a lift', distanceM: 3, riseM: 150, durationSec: 50 },
  { name: 'a cable car', distanceM: 2000, riseM: 900, durationSec: 300 },
  { name: 'a cable car of 58°', distanceM: 500, riseM: 780, durationSec: 200 },
  { name: 'a metro', distanceM: 1000, riseM: 0, durationSec: 75 },
  { name: 'a train', distanceM: 40_000, riseM: 300, durationSec: 900 },
  { name: 'a ferry', distanceM: 15_000, riseM: 0, durationSec: 2400 },
  { name: 'a flight', distanceM: 600_000, riseM: -500, durationSec: 3600 },
  { name: 'a signal gap on foot', distanceM: 1500, riseM: 400, durationSec: 4000 },
];

const chooseInteger = (min, max) => fc.integer({ min, max });
const outings = fc.record({
  intervalSec: chooseInteger(1, 10),
  speedMps: chooseInteger(1, 5),
  noiseSeed: fc.nat(),
});

/** Returns the `[eastM, northM, riseM, durationSec]` of a winding climb with receiver noise. */
function createSteps({ intervalSec, speedMps, noiseSeed }) {
  const stepM = intervalSec * speedMps;
  const noise = fc.noBias(chooseInteger(-100, 100)).map((noiseCm) => noiseCm / 100);
  return fc
    .sample(fc.tuple(noise, noise, noise), { seed: noiseSeed, numRuns: POINT_COUNT - 1 })
    .map(([eastM, northM, riseM], index) => {
      const angleRad = noiseSeed + 2 * Math.sin(index / 15);
      return [
        eastM + stepM * Math.cos(angleRad),
        northM + stepM * Math.sin(angleRad),
        riseM + stepM / 8,
        intervalSec,
      ];
    });
}

function createRideSteps({ distanceM, riseM, durationSec }, stepCount, direction) {
  const totals = [0, direction * distanceM, direction * riseM, durationSec];
  return Array(stepCount).fill(totals.map((total) => total / stepCount));
}

function sumSteps(steps) {
  let totals = [0, 0, 1200, 0];
  return [[0, 0, 0, 0], ...steps].map((step) => {
    totals = totals.map((total, index) => total + step[index]);
    const timestampMs = Date.UTC(2024, 6, 1) + Math.round(totals[3] * 1000);
    return { ...createPoint(totals), timestampMs };
  });
}

describe.each(RIDES)('an outing with $name', (ride) => {
  const lastIndex = POINT_COUNT - 1;
  // Up to three points after a level ride are a spike.
  const minStayStepCount = ride.riseM > 0 && ride.distanceM < 20_000 ? 0 : 3;

  /** With a return, the outing has `stayStepCount` steps at the far end. */
  function chooseTrack(equalsFault) {
    return fc
      .record({
        outing: outings,
        stepCount: fc.oneof(chooseInteger(1, 3), chooseInteger(4, 25)),
        index: fc.oneof(fc.constantFrom(0, 1, lastIndex), chooseInteger(0, lastIndex)),
        stayStepCount: fc.option(chooseInteger(minStayStepCount, 30), { freq: 2, nil: Infinity }),
      })
      .filter((parameters) => !equalsFault(parameters))
      .map(({ outing, stepCount, index, stayStepCount }) => {
        const steps = createSteps(outing);
        if (index + stayStepCount < steps.length) {
          steps.splice(index + stayStepCount, 0, ...createRideSteps(ride, stepCount, -1));
        }
        steps.splice(index, 0, ...createRideSteps(ride, stepCount, 1));
        return sumSteps(steps);
      });
  }

  const equalsStaleFix = ({ stepCount, index }) =>
    stepCount === 1 && index === 0 && ride.distanceM > 5000;

  /** A lift among steps as short as its own, or one step that makes a detour or a short end. */
  function equalsUntimedFault({ outing, stepCount, index, stayStepCount }) {
    const stepM = outing.intervalSec * outing.speedMps;
    if (ride.distanceM < 5 && stepM < 2 * ride.distanceM) return true;
    if (stepCount > 1) return false;
    if (ride.distanceM < 5) return stayStepCount < 3;
    const isAtEnd = (marginCount) => index < marginCount || index > lastIndex - marginCount;
    if (ride.riseM === 0) return stayStepCount < Infinity || isAtEnd(10);
    return ride.distanceM > 5000 && isAtEnd(1);
  }

  it.each([
    ['with times', chooseTrack(equalsStaleFix)],
    ['without times', chooseTrack(equalsUntimedFault).map(omitTimes)],
  ])('loses nothing %s, unless the ride equals a common fault', (_, tracks) => {
    const property = fc.property(tracks, (track) => {
      expect(importTrack(track).skipped).toEqual(NO_SKIPPED_VALUES);
    });
    fc.assert(property, PARAMETERS);
  });
});

it('keeps an island walk without times, between ferries from and to one pier', () => {
  const steps = createSteps({ intervalSec: 10, speedMps: 1, noiseSeed: 1 });
  const ferry = RIDES.find(({ name }) => name === 'a ferry');
  const islandSteps = [10, -10].flatMap((eastM) => Array(6).fill([eastM, 1, 0, 10]));
  steps.splice(
    70,
    0,
    ...createRideSteps(ferry, 1, 1),
    ...islandSteps,
    ...createRideSteps(ferry, 1, -1),
  );
  expect(importTrack(omitTimes(sumSteps(steps))).skipped).toEqual(NO_SKIPPED_VALUES);
});

it('keeps the values between two spikes that rides explain', () => {
  const values = Array.from({ length: 30 }, (_, index) => (index === 10 || index === 20 ? 100 : 0));
  const series = {
    length: values.length,
    endValueCost: 1,
    maxEndCount: 0,
    isFaultyDetour: (fromIndex, toIndex) => fromIndex === 10 && toIndex === 20,
    findJump(fromIndex, toIndex) {
      const x = values[toIndex] - values[fromIndex];
      return x === 0 ? null : { change: { x, y: 0 }, maxOwnPaceSize: 0, maxLikelySize: 100 };
    },
  };
  expect(runToCompletion(findOutliers(series))).toEqual([]);
});

const offsetsM = fc
  .tuple(fc.oneof(chooseInteger(1000, 5000), chooseInteger(5000, 500_000)), chooseInteger(0, 43))
  .map(([distanceM, angleRad]) => [distanceM * Math.cos(angleRad), distanceM * Math.sin(angleRad)]);
const risesM = fc.oneof(chooseInteger(-1000, -200), chooseInteger(200, 5000));

/** Each fault maps a point, and the first faulty point, to the values that the device wrote. */
const POSITION_FAULTS = [
  ['an offset', offsetsM.map((offsetM) => (point) => offsetCoordinate(point, ...offsetM))],
  ['a cell tower', fc.constant((_, firstPoint) => offsetCoordinate(firstPoint, 2000, 2000))],
  ['0,0', fc.constant(() => ({ lat: 0, lon: 0 }))],
];
const ELEVATION_FAULTS = [
  ['an offset', risesM.map((riseM) => (point) => ({ ele: point.ele + riseM }))],
  ['a placeholder', fc.constantFrom(0, -1, -9999).map((ele) => () => ({ ele }))],
];

function chooseRange(maxCount, marginCount) {
  return chooseInteger(1, maxCount).chain((count) =>
    chooseInteger(marginCount, POINT_COUNT - count - marginCount).map((start) => ({
      start,
      count,
    })),
  );
}

describe.each([
  ['up to 20 points anywhere in a recording', chooseRange(20, 0), (track) => track],
  ['up to 20 inner points of a track without times', chooseRange(20, 4), omitTimes],
])('a fault of %s', (_, ranges, convertTrack) => {
  /** `repairPoint` returns what is expected in place of a faulty point. */
  function expectFaultsOmitted(faults, repairPoint) {
    const property = fc.property(outings, ranges, faults, (outing, { start, count }, getFault) => {
      const track = convertTrack(sumSteps(createSteps(outing)));
      const replaceFaulty = (points, replacePoint) =>
        points.flatMap((point, index) =>
          index >= start && index < start + count ? replacePoint(point) : point,
        );
      const faultyTrack = replaceFaulty(track, (point) => ({
        ...point,
        ...getFault(point, track[start]),
      }));
      expect(importTrack(faultyTrack).track).toEqual(
        replaceFaulty(importTrack(track).track, repairPoint),
      );
    });
    fc.assert(property, PARAMETERS);
  }

  it.each(POSITION_FAULTS)('costs only the points with %s', (_, faults) => {
    expectFaultsOmitted(faults, () => []);
  });

  it.each(ELEVATION_FAULTS)('costs only the elevations with %s', (_, faults) => {
    expectFaultsOmitted(faults, (point) => ({ ...point, ele: undefined }));
  });
});
