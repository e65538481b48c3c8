import { getTrackStatistics } from '@forcella/core/statistics/trackStatistics';
import { createPoint } from '@forcella/test/builders/track';
import { createRules } from '@forcella/test/builders/travelRules';
import { importRouter } from '@forcella/test/database/importRouter';
import { expect, it } from 'vitest';

const DIRECT_LENGTH_M = 1000;

/** A direct way that leads north, and a detour between its ends. */
function createAlternatives(eastM, detourReachM, directTags, detourTags) {
  const [from, to] = [0, DIRECT_LENGTH_M].map((northM) => [eastM, northM]);
  const ways = [
    { points: [from, to], tags: directTags },
    { points: [from, [eastM + detourReachM, DIRECT_LENGTH_M / 2], to], tags: detourTags },
  ];
  return { ways, from: createPoint(from), to: createPoint(to) };
}

const HILL = createAlternatives(-2000, 500, { highway: 'residential' }, { highway: 'residential' });
const SLOPE = createAlternatives(1000, 1200, { highway: 'path' }, { highway: 'track' });

/** In the west, a 150 m hill under the direct way. In the east, a slope of 25%. */
const getElevationM = (eastM, northM) =>
  1000 + (eastM < 0 ? Math.max(0, 150 - Math.hypot(eastM + 2000, northM - 500) / 2) : northM / 4);

const router = await importRouter({ ways: [...HILL.ways, ...SLOPE.ways] }, getElevationM);

async function getLegDistanceM(profile, from, to) {
  return getTrackStatistics((await router.findLeg({ rules: createRules(profile), from, to })).line)
    .distanceM;
}

it.each(['hike', 'mtb', 'road'])('leads %s around a hill', async (profile) => {
  expect(await getLegDistanceM(profile, HILL.from, HILL.to)).toBeCloseTo(1414, -1);
});

it('leads a mountain bike up the track rather than the steep trail', async () => {
  expect(await getLegDistanceM('mtb', SLOPE.from, SLOPE.to)).toBeCloseTo(2600, -1);
});

it('leads a mountain bike down the trail', async () => {
  expect(await getLegDistanceM('mtb', SLOPE.to, SLOPE.from)).toBeCloseTo(DIRECT_LENGTH_M, -1);
});

it('leads a hiker up the trail', async () => {
  expect(await getLegDistanceM('hike', SLOPE.from, SLOPE.to)).toBeCloseTo(DIRECT_LENGTH_M, -1);
});
