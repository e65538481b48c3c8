import { needsRouting, replaceSegment, type Plan, type Segment } from '@forcella/core/planner/plan';
import {
  applyRoute,
  applyRoutingFailure,
  type PointOffset,
} from '@forcella/core/planner/routingResult';
import type { TravelRules } from '@forcella/core/ways/access';
import pLimit from 'p-limit';
import type { HeightSource } from '../terrain/heightSource';
import type { LegRouter } from './legRouter';

/** Android queues further requests to a host, and their timeouts would run while they wait. */
const MAX_CONCURRENT_JOB_COUNT = 4;

interface ResolverDependencies {
  legRouter: LegRouter;
  heights: Pick<HeightSource, 'fillElevations'>;
  getPlan: () => Plan;
  getRules: () => TravelRules;
}

export interface SegmentResolution {
  plan: Plan;
  offsets?: PointOffset[];
}

/** Loads routes and elevations for a plan's segments. A result for a removed segment is dropped. */
export function createSegmentResolver(
  { legRouter, heights, getPlan, getRules }: ResolverDependencies,
  onResolved: (resolution: SegmentResolution) => void,
) {
  const runLimited = pLimit(MAX_CONCURRENT_JOB_COUNT);
  const runningJobs = new Map<Segment, AbortController>();
  let attemptedSegments = new WeakSet<Segment>();

  async function loadRoute(segment: Segment, signal: AbortSignal) {
    const { points, segments } = getPlan();
    const [from, to] = points.slice(segments.indexOf(segment));
    const result = await legRouter.routeLeg({ from, to, rules: getRules() }, signal);
    return (plan: Plan): SegmentResolution =>
      'track' in result
        ? applyRoute(plan, segment, result)
        : { plan: applyRoutingFailure(plan, segment, result) };
  }

  async function loadElevations(segment: Segment) {
    const filledSegment = { ...segment, track: await heights.fillElevations(segment.track) };
    attemptedSegments.add(filledSegment);
    return (plan: Plan): SegmentResolution => ({
      plan:
        filledSegment.track === segment.track ? plan : replaceSegment(plan, segment, filledSegment),
    });
  }

  async function runJob(segment: Segment, signal: AbortSignal): Promise<void> {
    if (signal.aborted) return;
    const applyResult = await (needsRouting(segment)
      ? loadRoute(segment, signal)
      : loadElevations(segment));
    if (signal.aborted) return;
    runningJobs.delete(segment);
    const resolution = applyResult(getPlan());
    // A replaced segment is not marked, because an undo can bring it back.
    if (resolution.plan.segments.includes(segment)) attemptedSegments.add(segment);
    onResolved(resolution);
  }

  function needsJob(segment: Segment): boolean {
    if (runningJobs.has(segment) || attemptedSegments.has(segment)) return false;
    if (needsRouting(segment) || segment.track.some(({ ele }) => ele === undefined)) return true;
    attemptedSegments.add(segment);
    return false;
  }

  return {
    /** Starts and aborts jobs to match the current plan. Returns whether a route is awaited. */
    updateJobs(): boolean {
      const { segments } = getPlan();
      for (const [segment, controller] of runningJobs) {
        if (segments.includes(segment)) continue;
        controller.abort();
        runningJobs.delete(segment);
      }
      for (const segment of segments.filter(needsJob)) {
        const controller = new AbortController();
        runningJobs.set(segment, controller);
        void runLimited(runJob, segment, controller.signal);
      }
      return segments.some((segment) => needsRouting(segment) && !attemptedSegments.has(segment));
    },
    /** Lets the next `updateJobs` try again whatever is still missing. */
    resetAttempts(): void {
      attemptedSegments = new WeakSet();
    },
  };
}
