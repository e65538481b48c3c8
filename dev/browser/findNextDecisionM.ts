import type { Phone } from './phoneDriver';

/** Resolves to the distance along the guided route of its first decision beyond `afterM`. */
export function findNextDecisionM({ page }: Phone, afterM: number): Promise<number> {
  return page.evaluate((minDistanceM) => {
    const state = window.forcella.stores.guidance.getState();
    const decisions = state.status === 'active' ? state.route.decisions : [];
    const decision = decisions.find(({ distanceAlongM }) => distanceAlongM > minDistanceM);
    if (!decision) throw new Error(`No guided route has a decision beyond afterM ${minDistanceM}`);
    return decision.distanceAlongM;
  }, afterM);
}
