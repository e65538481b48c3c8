import { isRecording } from '@forcella/core/model/route';
import { mdiAlertOutline, mdiCalendarBlankOutline, mdiNavigationVariant } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ACTIVITY_ICONS } from '../../components/activityIcons';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconLabel } from '../../components/IconLabel';
import { LoadingState } from '../../components/LoadingState';
import { MomentStrip } from '../../components/moments/MomentStrip';
import { Notice } from '../../components/Notice';
import { StackScreen } from '../../components/Screen';
import { LineStatisticGrid } from '../../components/statistics/LineStatisticGrid';
import { useFormatter } from '../../hooks/useFormatter';
import { useStartGuidance } from '../../hooks/useStartGuidance';
import { hasReadFailed } from '../../storage/documentKey';
import type { StoredRoute } from '../../stores/routes/routeDocuments';
import { LineDetail } from '../line-detail/LineDetail';
import type { StackRouteProps } from '../screenParams';
import { CorruptRoute } from './CorruptRoute';
import { RouteActions } from './RouteActions';
import { TurnPointNotice } from './TurnPointNotice';
import { useStoredRoute } from './useStoredRoute';

export function RouteDetailScreen({ route: { params } }: StackRouteProps<'RouteDetail'>) {
  const { t } = useTranslation();
  const { result, retryRead } = useStoredRoute(params.routeId);
  if (result?.status === 'found') return <RouteDetail route={result.value} onRetry={retryRead} />;
  if (result?.status === 'corrupt')
    return (
      <CorruptRoute
        routeId={params.routeId}
        isReadFailure={hasReadFailed(result)}
        onRetry={retryRead}
      />
    );
  return (
    <StackScreen title={t('routes.detail.title')}>
      {result === null ? (
        <LoadingState />
      ) : (
        <EmptyState icon={mdiAlertOutline} title={t('routes.detail.missing')} />
      )}
    </StackScreen>
  );
}

function RouteDetail({ route, onRetry }: { route: StoredRoute; onRetry: () => void }) {
  const { id, name, type, activity, track, moments, createdAtMs, unreadableMomentCount } = route;
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const navigation = useNavigation();
  const recordedSec = isRecording(route) ? route.durationSec : undefined;
  const startGuidance = useStartGuidance();
  return (
    <LineDetail
      name={name}
      track={track}
      activity={activity}
      statistics={
        <>
          <TurnPointNotice route={route} />
          <LineStatisticGrid line={route} track={track} recordedSec={recordedSec} />
        </>
      }
      moments={moments}
      onMomentPress={(momentId) => navigation.navigate('MomentGallery', { routeId: id, momentId })}
      tags={
        <>
          <Badge label={t(`routes.type.${type}`)} />
          <IconLabel
            icon={ACTIVITY_ICONS[activity]}
            iconLabel={t('common.activityLabel')}
            text={t(`common.activity.${activity}`)}
          />
          <IconLabel
            icon={mdiCalendarBlankOutline}
            iconLabel={t('routes.sort.date')}
            text={formatDate(createdAtMs)}
          />
        </>
      }
      footer={
        <Button
          icon={mdiNavigationVariant}
          label={t('common.navigate')}
          isDisabled={track.length < 2}
          isLoading={startGuidance.isRunning}
          onPress={() => startGuidance.runAction({ name, activity, track, limit: route.limit })}
        />
      }
    >
      <MomentStrip routeId={id} moments={moments} />
      {unreadableMomentCount > 0 && (
        <Notice
          tone="warning"
          message={t('routes.moment.unreadable', { count: unreadableMomentCount })}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      )}
      <RouteActions route={route} />
    </LineDetail>
  );
}
