import { mdiAlertCircleOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { StackScreen } from '../../components/Screen';
import type { StackRouteProps } from '../screenParams';
import { PlanEditor } from './PlanEditor';
import { useOpenedPlan } from './useOpenedPlan';

export function PlannerScreen({ route: { params = {} } }: StackRouteProps<'Planner'>) {
  const { t } = useTranslation();
  const opening = useOpenedPlan(params);
  if (opening.status === 'loaded') return <PlanEditor trip={params.trip} place={params.place} />;

  return (
    <StackScreen title={t('planner.title')}>
      {opening.status === 'loading' ? (
        <LoadingState />
      ) : (
        <EmptyState icon={mdiAlertCircleOutline} title={t('planner.openFailed')}>
          <Button label={t('common.retry')} onPress={opening.retryLoad} />
        </EmptyState>
      )}
    </StackScreen>
  );
}
