import { createTileReader } from '@forcella/test/builders/routing';
import { createPoint, ORIGIN } from '@forcella/test/builders/track';
import { createRules } from '@forcella/test/builders/travelRules';
import { expect, it } from 'vitest';
import { findLeg } from './findLeg';
import { createTileGraph } from './tileGraph';
import { runTileTask } from './tileTask';

const VALLEY_PATH = '0,0 1000,0 2000,0 3000,0 4000,0 20000,0';

function findLegTo(point, ways, options) {
  const query = { rules: createRules('hike'), from: ORIGIN, to: createPoint(point) };
  return runTileTask(findLeg(createTileGraph(), query), createTileReader(ways, options));
}

it('passes over a fragment of a path that leads nowhere', async () => {
  const { path } = await findLegTo([1000, 100], [VALLEY_PATH, '990,100 1010,100']);
  expect(path.distanceM).toBeCloseTo(1000, 0);
});

it('finds no way to an island although distant tiles are missing', async () => {
  const isMissing = ({ x }) => x > 8720;
  expect(await findLegTo([0, 2000], [VALLEY_PATH, '0,2000 100,2000'], { isMissing })).toEqual({
    status: 'noWay',
  });
});

it('names the end that has no way within 500 m', async () => {
  expect(await findLegTo([1000, 600], [VALLEY_PATH])).toEqual({
    status: 'noPathNearby',
    end: 'to',
  });
});
