import { createPlan, listSegmentKinds } from '@forcella/test/builders/plan';
import { createPoint } from '@forcella/test/builders/track';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getDistanceM, offsetCoordinate } from '../geometry/sphere';
import { runToCompletion } from '../tasks/slicedTask';
import {
  appendPoint,
  closeLoop,
  deletePoint,
  insertPoint,
  movePoint,
  prependPoint,
  reversePlan,
  retryUnresolvedSegments,
  setRules,
  setSegmentMode,
} from './editPlan';
import { getPlanLimit, getPlanRules, isLoop, needsRouting } from './plan';
import { summarizePlan } from './planSummary';
import { applyRoute, applyRoutingFailure } from './routingResult';

const TARGET = createPoint([400, 300]);

describe('adding a point', () => {
  it('joins it in the given mode', () => {
    expect(listSegmentKinds(appendPoint(createPlan('hand'), TARGET, 'routed'))).toEqual([
      'hand',
      'pending',
    ]);
  });

  it('ignores a second tap on the last point', () => {
    const plan = createPlan('hand');
    expect(appendPoint(plan, plan.points[1], 'hand')).toBe(plan);
  });

  it('takes only the position of a fix as the new start', () => {
    expect(
      prependPoint(createPlan('hand'), { ...TARGET, timestampMs: 5 }, 'hand').points[0],
    ).toEqual(TARGET);
  });
});

describe('insertPoint', () => {
  it('puts the point on the line', () => {
    const { points } = insertPoint(createPlan('original'), 0, TARGET);
    expect(getDistanceM(points[1], createPoint([400, 0]))).toBeCloseTo(0);
  });

  it('keeps the length of the line', () => {
    expect(
      runToCompletion(summarizePlan(insertPoint(createPlan('routed'), 0, TARGET))).distanceM,
    ).toBeCloseTo(1000);
  });
});

describe('movePoint', () => {
  it('reroutes only the two adjacent segments', () => {
    const plan = movePoint(createPlan('routed', 'routed', 'routed', 'routed'), 2, TARGET, 'routed');
    expect(listSegmentKinds(plan)).toEqual(['routed', 'pending', 'pending', 'routed']);
  });

  it('keeps the mode of each segment', () => {
    expect(listSegmentKinds(movePoint(createPlan('hand', 'routed'), 1, TARGET, 'hand'))).toEqual([
      'hand',
      'pending',
    ]);
  });

  it('replaces original geometry in the current mode', () => {
    expect(
      listSegmentKinds(movePoint(createPlan('original', 'original'), 0, TARGET, 'hand')),
    ).toEqual(['hand', 'original']);
  });

  it('keeps a loop closed when its start moves', () => {
    const loop = closeLoop(createPlan('hand', 'hand'), 'hand');
    expect(isLoop(movePoint(loop, 0, TARGET, 'hand'))).toBe(true);
  });
});

describe('deletePoint', () => {
  it.each([
    [0, ['hand', 'routed']],
    [1, ['hand', 'routed']],
    [2, ['hand', 'pending']],
    [3, ['hand', 'hand']],
  ])('without point %i leaves the segments %j', (pointIndex, expectedKinds) => {
    expect(
      listSegmentKinds(deletePoint(createPlan('hand', 'hand', 'routed'), pointIndex, 'routed')),
    ).toEqual(expectedKinds);
  });

  it('closes a loop at its second point when its start is deleted', () => {
    const loop = closeLoop(createPlan('hand', 'hand'), 'hand');
    const [, second, third] = loop.points;
    expect(deletePoint(loop, 0, 'hand').points).toEqual([second, third, second]);
  });

  it('leaves no empty segment in place of an out-and-back stretch', () => {
    const plan = createPlan('hand', 'hand');
    const outAndBack = appendPoint(plan, plan.points[1], 'hand');
    expect(deletePoint(outAndBack, 2, 'hand')).toEqual(createPlan('hand'));
  });
});

it('changes the mode of one segment', () => {
  expect(listSegmentKinds(setSegmentMode(createPlan('routed', 'routed'), 1, 'hand'))).toEqual([
    'routed',
    'hand',
  ]);
});

it('gives a new profile its default limit', () => {
  const plan = setRules(createPlan('routed'), { limit: 'T5' });
  expect(getPlanLimit(setRules(plan, { profile: 'mtb' }))).toBe('S3');
});

it('changes nothing when the current limit is chosen again', () => {
  const plan = createPlan('routed');
  expect(setRules(plan, { limit: 'T3' })).toBe(plan);
});

it('routes for today once the chosen date has passed', () => {
  const plan = setRules(createPlan('routed'), { date: '2026-07-01' });
  expect(getPlanRules(plan, '2026-12-24').date).toBe('2026-12-24');
});

it('returns a moved point to where it was placed when the limit changes', () => {
  const plan = createPlan('pending');
  const routedPlan = applyRoute(plan, plan.segments[0], { track: [plan.points[0], TARGET] }).plan;
  expect(setRules(routedPlan, { limit: 'T4' }).points).toEqual(plan.points);
});

it('reroutes only routed segments for a new profile', () => {
  expect(
    listSegmentKinds(setRules(createPlan('routed', 'hand', 'original'), { profile: 'mtb' })),
  ).toEqual(['pending', 'hand', 'original']);
});

it('checks routed segments again after reversing', () => {
  expect(reversePlan(createPlan('routed', 'hand')).segments.map(needsRouting)).toEqual([
    false,
    true,
  ]);
});

describe('any sequence of edits and router responses', () => {
  function resolveRequest(plan, choice) {
    const waitingSegments = plan.segments.filter(needsRouting);
    const segment = waitingSegments[choice % waitingSegments.length];
    if (!segment) return plan;
    if (choice % 3 === 0) return applyRoutingFailure(plan, segment, { code: 'unavailable' });
    const index = plan.segments.indexOf(segment);
    const track = plan.points
      .slice(index, index + 2)
      .map((point) => offsetCoordinate(point, choice, 20));
    return applyRoute(plan, segment, { track }).plan;
  }

  const edits = [
    (plan, { point, mode }) => appendPoint(plan, point, mode),
    (plan, { point, mode }) => prependPoint(plan, point, mode),
    (plan, { point, choice }) => insertPoint(plan, choice % plan.segments.length, point),
    (plan, { point, choice, mode }) => movePoint(plan, choice % plan.points.length, point, mode),
    (plan, { choice, mode }) => {
      const editedPlan = deletePoint(plan, choice % plan.points.length, mode);
      return editedPlan.segments.length > 0 ? editedPlan : plan;
    },
    (plan, { choice, mode }) => setSegmentMode(plan, choice % plan.segments.length, mode),
    (plan, { mode }) => closeLoop(plan, mode),
    (plan, { choice }) => resolveRequest(resolveRequest(plan, choice), choice + 1),
    reversePlan,
    retryUnresolvedSegments,
    (plan, { choice }) => setRules(plan, { limit: `T${1 + (choice % 6)}` }),
  ];
  const offsetM = fc.integer({ min: -900, max: 900 });
  const step = fc.record({
    edit: fc.constantFrom(...edits),
    point: fc.tuple(offsetM, offsetM).map(createPoint),
    choice: fc.nat(200),
    mode: fc.constantFrom('hand', 'routed'),
  });

  it('leaves a line without gaps through all points', () => {
    const property = fc.property(fc.array(step, { minLength: 10, maxLength: 30 }), (steps) => {
      let plan = steps.reduce(
        (result, { edit, ...input }) => edit(result, input),
        createPlan('original', 'routed'),
      );
      while (plan.segments.some(needsRouting)) plan = resolveRequest(plan, 1);
      const gapsM = plan.segments.flatMap(({ track }, index) => [
        getDistanceM(track[0], plan.points[index]),
        getDistanceM(track.at(-1), plan.points[index + 1]),
      ]);
      expect(plan.points).toHaveLength(plan.segments.length + 1);
      expect(Math.max(...gapsM)).toBeLessThan(1);
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});
