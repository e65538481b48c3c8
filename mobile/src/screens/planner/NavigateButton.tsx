import { getDistanceM } from '@forcella/core/geometry/sphere';
import { getPlanActivity } from '@forcella/core/planner/plan';
import { getPlanTrack } from '@forcella/core/planner/planSummary';
import { mdiNavigationVariant } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useStores } from '../../context/AppContext';
import { useStartGuidance } from '../../hooks/useStartGuidance';
import { useStoreState } from '../../hooks/useStoreState';
import type { GuidanceTarget } from '../../stores/guidance/guidanceState';
import type { PlannerParams } from '../screenParams';

/** The plan's start or end matches `trip.from` or `trip.to` within 200 m. */
const MAX_ENDPOINT_OFFSET_M = 200;

/** Starts guidance along `trip` without saving it. It is hidden while a segment is `failed`. */
export function NavigateButton({ trip }: Required<Pick<PlannerParams, 'trip'>>) {
  const { t } = useTranslation();
  const { plan, isRouting } = useStoreState(useStores().planner);
  const guidanceStart = useStartGuidance();
  const end = plan.points.at(-1);
  if (!end || plan.segments.length === 0 || plan.segments.some(({ kind }) => kind === 'failed'))
    return null;

  const name =
    getDistanceM(end, trip.to) <= MAX_ENDPOINT_OFFSET_M ? trip.name : t('places.plannedRoute');
  const createTarget = (): GuidanceTarget => ({
    name,
    activity: getPlanActivity(plan),
    track: getPlanTrack(plan),
    limit: plan.limit,
    ...(getDistanceM(plan.points[0], trip.from) <= MAX_ENDPOINT_OFFSET_M && { startsAtUser: true }),
  });
  return (
    <Button
      icon={mdiNavigationVariant}
      label={t('common.navigate')}
      isLoading={isRouting || guidanceStart.isRunning}
      onPress={() => guidanceStart.runAction(createTarget())}
    />
  );
}
