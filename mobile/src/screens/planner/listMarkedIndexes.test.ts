import { appendPoint } from '@forcella/core/planner/editPlan';
import { createPlan } from '@forcella/test/builders/plan';
import { createPoint, ORIGIN } from '@forcella/test/builders/track';
import { listMarkedIndexes } from './listMarkedIndexes';

const nearLoop = appendPoint(createPlan('hand'), createPoint([0, 30]), 'hand');

it('gives no marker to a later point that would cover the start', () => {
  expect(listMarkedIndexes(nearLoop, null, { center: ORIGIN, zoom: 13 })).toEqual([0, 1]);
});

it('marks that point once the map is zoomed in', () => {
  expect(listMarkedIndexes(nearLoop, null, { center: ORIGIN, zoom: 16 })).toEqual([0, 1, 2]);
});

it('always marks the selected point', () => {
  expect(listMarkedIndexes(nearLoop, 2, { center: ORIGIN, zoom: 13 })).toEqual([0, 1, 2]);
});
