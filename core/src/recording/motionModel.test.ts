import { expect, it } from 'vitest';
import { sumValues } from '../math/sumValues';
import { createMotionModel } from './motionModel';

const DRIFT_VARIANCE = 10;

/** Returns the cost of exact fixes that advance by `actualStepM`, for a model that is told `stepM`. */
function measureCost(actualStepM, stepM, [east, north] = [1, 0]) {
  const addFix = createMotionModel(30, DRIFT_VARIANCE);
  const costs = Array.from({ length: 20 }, (_, index) => {
    const distanceM = (index + 1) * actualStepM;
    return addFix({ eastM: east * distanceM, northM: north * distanceM }, stepM, 5, DRIFT_VARIANCE);
  });
  return sumValues(costs);
}

it('predicts moving fixes better with steps than with none', () => {
  expect(measureCost(3, 3)).toBeLessThan(measureCost(3, 0));
});

it('predicts stationary fixes better with no steps', () => {
  expect(measureCost(0, 0)).toBeLessThan(measureCost(0, 3));
});

it('gives the same cost on any course', () => {
  expect(measureCost(3, 3, [-0.6, 0.8])).toBeCloseTo(measureCost(3, 3));
});
