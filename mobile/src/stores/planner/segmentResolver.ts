import {
  needsRouting,
  replaceSegment,
  type Plan,
  type RoutingFailure,
  type Segment,
} from '@forcella/core/planner/plan';
import {
  applyRoute,
  applyRoutingFailure,
  type PointOffset,
} from '@forcella/core/planner/routingResult';
import type { HttpClient } from '../../api/httpClient';
import { requestRoute } from '../../api/requestRoute';
import type { Services } from '../../services/services';
import type { HeightSource } from '../terrain/heightSource';

/** Android queues further requests to a host, and their timeouts would run while they wait. */
const MAX_CONCURRENT_JOB_COUNT = 4;
const OFFLINE_FAILURE: RoutingFailure = { code: 'unavailable' };

export interface ResolverDependencies {
  services: Pick<Services, 'connectivity' | 'errorLog'>;
  http: HttpClient;
  heights: Pick<HeightSource, 'fillElevations'>;
}

export interface Resolution {
  plan: Plan;
  offsets?: PointOffset[];
}

/** Loads routes and elevations for a plan's segments. A result for a removed segment is dropped. */
export function createSegmentResolver(
  { services, http, heights }: ResolverDependencies,
  getPlan: () => Plan,
  onResolved: (resolution: Resolution) => void,
) {
  const runningJobs = new Map<Segment, AbortController>();
  let attemptedSegments = new WeakSet<Segment>();

  async function loadRoute(segment: Segment, signal: AbortSignal) {
    const { profile, points, segments } = getPlan();
    const index = segments.indexOf(segment);
    const request = { profile, waypoints: points.slice(index, index + 2) };
    const result = services.connectivity.getState()
      ? await requestRoute(http, request, signal)
      : OFFLINE_FAILURE;
    return (plan: Plan): Resolution =>
      'track' in result
        ? applyRoute(plan, segment, result)
        : { plan: applyRoutingFailure(plan, segment, result) };
  }

  async function loadElevations(segment: Segment) {
    const filledSegment = { ...segment, track: await heights.fillElevations(segment.track) };
    attemptedSegments.add(filledSegment);
    return (plan: Plan): Resolution => ({
      plan:
        filledSegment.track === segment.track ? plan : replaceSegment(plan, segment, filledSegment),
    });
  }

  async function runJob(segment: Segment): Promise<void> {
    const controller = new AbortController();
    runningJobs.set(segment, controller);
    const applyResult = await (needsRouting(segment)
      ? loadRoute(segment, controller.signal)
      : loadElevations(segment));
    if (controller.signal.aborted) return;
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
      for (const segment of segments) {
        if (runningJobs.size < MAX_CONCURRENT_JOB_COUNT && needsJob(segment)) void runJob(segment);
      }
      return segments.some((segment) => needsRouting(segment) && !attemptedSegments.has(segment));
    },
    /** Lets the next `updateJobs` try again whatever is still missing. */
    resetAttempts(): void {
      attemptedSegments = new WeakSet();
    },
  };
}
