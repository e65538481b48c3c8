import { parsePoints, SHAPES } from '@forcella/test/builders/progress';
import { createPoint, createTrack } from '@forcella/test/builders/track';
import { expect, it } from 'vitest';
import { createRouteIndex } from '../../route-index/routeIndex';
import { runToCompletion } from '../../tasks/slicedTask';
import { listPoiManeuvers } from './poiManeuvers';

function listDistancesM(route, category, point, landmarks = []) {
  const pois = [{ name: 'Mark', category, ...createPoint(point) }];
  return runToCompletion(
    listPoiManeuvers(createRouteIndex(createTrack(parsePoints(route), 10)), pois, landmarks),
  )
    .map(({ distanceAlongM }) => Math.round(distanceAlongM))
    .sort((first, second) => first - second);
}

it('lists a POI 49 m from the route', () => {
  expect(listDistancesM(SHAPES.straight, 'other', [700, 49])).toEqual([700]);
});

it('omits a POI 51 m from the route', () => {
  expect(listDistancesM(SHAPES.straight, 'danger', [700, 51])).toEqual([]);
});

it('omits the car park at the start', () => {
  expect(listDistancesM(SHAPES.straight, 'parking', [30, 10])).toEqual([]);
});

it('lists a danger at the start', () => {
  expect(listDistancesM(SHAPES.straight, 'danger', [30, 10])).toEqual([30]);
});

it('lists a danger again soon after a turnaround', () => {
  expect(listDistancesM(SHAPES.outAndBack, 'danger', [1900, 5])).toEqual([1900, 2100]);
});

it.each([
  ['hut', []],
  ['danger', [700]],
])('lists a POI of the category %s that repeats a landmark at %j', (category, expected) => {
  const landmarks = [{ name: 'MARK', distanceAlongM: 720 }];
  expect(listDistancesM(SHAPES.straight, category, [700, 5], landmarks)).toEqual(expected);
});
