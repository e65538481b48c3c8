import { appendPoint } from '@forcella/core/planner/editPlan';
import { routeBetweenTurnPoints } from '@forcella/core/planner/turnPoints';
import { useCallback } from 'react';
import { useStores } from '../../context/AppContext';
import { type AsyncValue, useAsyncValue } from '../../hooks/useAsyncValue';
import type { PlannerParams } from '../screenParams';

/** Loads a route, a trip or an empty plan into the planner. Any other draft leads to a question. */
export function useOpenedPlan({
  routeId,
  shouldFollowPaths,
  trip,
  addedPoint,
}: PlannerParams): AsyncValue<void> {
  const { planner, prompts, localization } = useStores();

  const openPlan = useCallback(async () => {
    const { t } = localization.getState();

    async function shouldContinueDraft(): Promise<boolean> {
      const source = planner.getSourceRoute();
      if (!trip && routeId === source?.id) return true;
      const choice = await prompts.showChoiceDialog({
        title: t('planner.otherDraft.title'),
        message: source
          ? t('planner.otherDraft.editMessage', { name: source.name })
          : t(trip ? 'places.replacesDraft' : 'planner.otherDraft.message'),
        choices: [
          { value: 'continue', label: t('planner.otherDraft.continue') },
          { value: 'discard', label: t('planner.otherDraft.discard'), variant: 'plainDanger' },
        ],
      });
      return choice !== 'discard';
    }

    const draftStatus = await planner.restoreDraft();
    if (draftStatus === 'corrupt') prompts.showError(t('planner.draftCorrupt'));
    if (draftStatus === 'found' && (await shouldContinueDraft()))
      prompts.showSuccess(t('planner.draftRestored'));
    else if (trip) planner.startTrip(trip.from, trip.to);
    else if (routeId === undefined) planner.startEmptyPlan();
    else {
      await planner.openRoute(routeId);
      if (shouldFollowPaths) planner.editPlan(routeBetweenTurnPoints);
    }
    if (addedPoint) planner.editPlan((plan, mode) => appendPoint(plan, addedPoint, mode));
  }, [planner, prompts, localization, routeId, shouldFollowPaths, trip, addedPoint]);

  return useAsyncValue(openPlan);
}
