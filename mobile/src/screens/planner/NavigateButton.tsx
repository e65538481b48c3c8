import { getDistanceM } from '@forcella/core/geometry/sphere';
import { getPlanActivity } from '@forcella/core/planner/plan';
import { getPlanTrack } from '@forcella/core/planner/planSummary';
import { mdiNavigationVariant } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useStores } from '../../context/AppContext';
import { useStartGuidance } from '../../hooks/useStartGuidance';
import { useStoreState } from '../../hooks/useStoreState';
import type { PlannerParams } from '../screenParams';

/** A plan that ends further from the place does not take its name. */
const MAX_DESTINATION_OFFSET_M = 200;

/** Starts guidance along a trip without saving it. A segment that has no way prevents that. */
export function NavigateButton({ trip }: Required<Pick<PlannerParams, 'trip'>>) {
  const { t } = useTranslation();
  const { plan, isRouting } = useStoreState(useStores().planner);
  const guidanceStart = useStartGuidance();
  const end = plan.points.at(-1);
  if (!end || plan.segments.length === 0 || plan.segments.some(({ kind }) => kind === 'failed'))
    return null;

  const name =
    getDistanceM(end, trip.to) <= MAX_DESTINATION_OFFSET_M ? trip.name : t('places.plannedRoute');
  return (
    <Button
      icon={mdiNavigationVariant}
      label={t('common.navigate')}
      isLoading={isRouting || guidanceStart.isRunning}
      onPress={() =>
        guidanceStart.run({ name, activity: getPlanActivity(plan), track: getPlanTrack(plan) })
      }
    />
  );
}
