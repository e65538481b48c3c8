import { RouteTooLongError } from '@forcella/core/terrain/routeSegments';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useIsOnline } from '../../hooks/useIsOnline';

interface PlanFailureProps {
  error: unknown;
  retry: () => void;
  /** Tells a failure to load the terrain from a failure to load the route. */
  isRouteLoaded: boolean;
}

export function PlanFailure({ error, retry, isRouteLoaded }: PlanFailureProps) {
  const { t } = useTranslation();
  const terrainProblem = useIsOnline() ? 'heightsFailed' : 'heightsOffline';
  if (error instanceof RouteTooLongError)
    return <Notice message={t('terrain.shadow.routeTooLong')} />;
  return (
    <Notice
      tone="warning"
      message={t(`terrain.shadow.${isRouteLoaded ? terrainProblem : 'routeFailed'}`)}
      action={{ label: t('common.retry'), onPress: retry }}
    />
  );
}
