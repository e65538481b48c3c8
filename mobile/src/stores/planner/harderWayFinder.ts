import type { Grade } from '@forcella/core/model/grades';
import { findHarderWay, type HarderWay } from '@forcella/core/planner/harderWay';
import { isRoutingError, type Plan, type Segment } from '@forcella/core/planner/plan';
import type { RoutedLeg } from '@forcella/core/planner/routingResult';
import type { TravelRules } from '@forcella/core/ways/access';
import type { LegRouter } from './legRouter';

/** Checks one plan at a time for a harder way. Answers are kept as long as their segment. */
export function createHarderWayFinder(
  legRouter: LegRouter,
  onFound: (harderWay: HarderWay) => void,
) {
  const answers = new WeakMap<Segment, Partial<Record<Grade, RoutedLeg | null>>>();
  let controller = new AbortController();

  async function checkPlan(plan: Plan, rules: TravelRules, signal: AbortSignal): Promise<void> {
    const harderWay = await findHarderWay(plan, async ({ segment, from, to }, limit) => {
      const knownLeg = answers.get(segment)?.[limit];
      if (knownLeg !== undefined || signal.aborted) return knownLeg ?? null;
      const answer = await legRouter.routeLeg({ from, to, rules: { ...rules, limit } }, signal);
      if (signal.aborted || !('track' in answer || isRoutingError(answer))) return null;
      const leg = 'track' in answer ? answer : null;
      answers.set(segment, { ...answers.get(segment), [limit]: leg });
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
