import type { Grade } from '@forcella/core/model/grades';
import { findHarderWay, type HarderWay } from '@forcella/core/planner/harderWay';
import { isRoutingError, type Plan, type Segment } from '@forcella/core/planner/plan';
import type { RoutedLeg } from '@forcella/core/planner/routingResult';
import type { TravelRules } from '@forcella/core/ways/access';
import type { LegRouter } from './legRouter';

/** Checks one plan at a time for a harder way. Routed legs are cached by segment and limit. */
export function createHarderWayFinder(
  legRouter: LegRouter,
  onFound: (harderWay: HarderWay) => void,
) {
  const cachedLegs = new WeakMap<Segment, Partial<Record<Grade, RoutedLeg | null>>>();
  let controller = new AbortController();

  async function checkPlan(plan: Plan, rules: TravelRules, signal: AbortSignal): Promise<void> {
    const harderWay = await findHarderWay(plan, async ({ segment, from, to }, limit) => {
      const cachedLeg = cachedLegs.get(segment)?.[limit];
      if (cachedLeg !== undefined || signal.aborted) return cachedLeg ?? null;
      const result = await legRouter.routeLeg({ from, to, rules: { ...rules, limit } }, signal);
      if (signal.aborted || !('track' in result || isRoutingError(result))) return null;
      const leg = 'track' in result ? result : null;
      cachedLegs.set(segment, { ...cachedLegs.get(segment), [limit]: leg });
      return leg;
    });
    if (harderWay && !signal.aborted) onFound(harderWay);
  }

  return {
    cancelCheck: () => controller.abort(),
    startCheck(plan: Plan, rules: TravelRules): void {
      controller = new AbortController();
      void checkPlan(plan, rules, controller.signal);
    },
  };
}
