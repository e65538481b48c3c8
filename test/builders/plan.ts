import { appendPoint } from '@forcella/core/planner/editPlan';
import { createEmptyPlan, type Plan } from '@forcella/core/planner/plan';
import { createTrack, type LocalPoint } from './track';

/** A plan that leads east from `ORIGIN`, with a 1 km segment of each of the given kinds. */
export function createPlan(...kinds: ('hand' | 'pending' | 'routed' | 'original')[]): Plan {
  const points = createTrack(
    Array.from({ length: kinds.length + 1 }, (_, index): LocalPoint => [index * 1000, 0]),
  );
  const plan = points.reduce(
    (result, point) => appendPoint(result, point, 'hand'),
    createEmptyPlan('hike'),
  );
  const segments = kinds.map((kind, index) => ({ kind, track: plan.segments[index].track }));
  return { ...plan, segments };
}

export function listSegmentKinds({ segments }: Plan) {
  return segments.map(({ kind }) => kind);
}
