import { RouteTooLongError } from '@forcella/core/terrain/routeSegments';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useIsOnline } from '../../hooks/useIsOnline';

interface PlanFailureProps {
  error: unknown;
  retryLoad: () => void;
  /** If true, `error` is from loading the terrain, and otherwise from loading the route. */
  isRouteLoaded: boolean;
}

export function PlanFailure({ error, retryLoad, isRouteLoaded }: PlanFailureProps) {
  const { t } = useTranslation();
  const terrainProblem = useIsOnline() ? 'heightsFailed' : 'heightsOffline';
  if (error instanceof RouteTooLongError)
    return <Notice message={t('terrain.shadow.routeTooLong')} />;
  return (
    <Notice
      tone="warning"
      message={t(`terrain.shadow.${isRouteLoaded ? terrainProblem : 'routeFailed'}`)}
      action={{ label: t('common.retry'), onPress: retryLoad }}
    />
  );
}
