import { MAX_LEG_DISTANCE_M, MAX_SNAP_DISTANCE_M } from '@forcella/core/api/route';
import { mdiCloudOffOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useStores } from '../../context/AppContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStoreState } from '../../hooks/useStoreState';
import { useFormatter } from '../../i18n/useFormatter';

export function PlanNotice() {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const { pointOffsets, hasDraftWriteFailed } = useStoreState(useStores().planner);
  const isOnline = useIsOnline();
  const offsetMessages = pointOffsets.map(({ pointIndex, distanceM, isMoved }) =>
    t(isMoved ? 'planner.notice.pointMoved' : 'planner.notice.pointOffPath', {
      number: pointIndex + 1,
      distance: formatDistance(distanceM),
    }),
  );

  return (
    <>
      {hasDraftWriteFailed && (
        <Notice tone="danger" message={t('planner.notice.draftWriteFailed')} />
      )}
      {isOnline ? (
        <RoutingFailureNotice />
      ) : (
        <Notice tone="warning" icon={mdiCloudOffOutline} message={t('planner.notice.offline')} />
      )}
      {offsetMessages.length > 0 && <Notice message={offsetMessages.join(' ')} />}
    </>
  );
}

/** Explains the first segment that stayed straight. */
function RoutingFailureNotice() {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const { planner } = useStores();
  const { profile, segments } = useStoreState(planner).plan;
  const segment = segments.find((candidate) => candidate.kind === 'failed');
  if (!segment) return null;

  const { failure } = segment;
  if (failure.code === 'unavailable') {
    return (
      <Notice
        tone="warning"
        message={t('planner.failure.unavailable')}
        action={{ label: t('common.retry'), onPress: planner.retryRequests }}
      />
    );
  }
  const from = segments.indexOf(segment) + 1;
  const limitM = failure.code === 'legTooLong' ? MAX_LEG_DISTANCE_M[profile] : MAX_SNAP_DISTANCE_M;
  const values = {
    from,
    to: from + 1,
    number: from + failure.waypointIndex,
    distance: formatDistance(limitM),
  };
  return <Notice tone="warning" message={t(`planner.failure.${failure.code}`, values)} />;
}
