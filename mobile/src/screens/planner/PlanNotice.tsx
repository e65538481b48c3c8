import { MAX_LEG_DISTANCE_M, MAX_SNAP_DISTANCE_M } from '@forcella/core/api/route';
import { routeUnanswered } from '@forcella/core/planner/editPlan';
import type { HarderWay } from '@forcella/core/planner/harderWay';
import { isRefusal, isUnanswered } from '@forcella/core/planner/plan';
import { mdiCloudOffOutline, mdiImageFilterHdr, mdiSlopeDownhill } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useStores } from '../../context/AppContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStoreState } from '../../hooks/useStoreState';
import { formatClosure } from '../../i18n/analysisText';
import { useFormatter } from '../../i18n/useFormatter';
import { useCanRoute } from './useCanRoute';

export function PlanNotice({ steepLengthM }: { steepLengthM: number }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const { plan, harderWay, hasDraftWriteFailed } = useStoreState(useStores().planner);
  const hasUnknownAccess = plan.segments.some(
    (segment) => segment.kind === 'routed' && segment.hasUnknownAccess,
  );

  return (
    <>
      {hasDraftWriteFailed && (
        <Notice tone="danger" message={t('planner.notice.draftWriteFailed')} />
      )}
      {steepLengthM > 0 && (
        <Notice
          tone="danger"
          icon={mdiSlopeDownhill}
          message={t('planner.notice.steep', { distance: formatDistance(steepLengthM) })}
        />
      )}
      {hasUnknownAccess && <Notice tone="warning" message={t('planner.notice.unknownAccess')} />}
      <FallbackNotice />
      {/* A harder way is the cause of the refusal or of the moved point. */}
      {harderWay ? (
        <HarderWayNotice {...harderWay} />
      ) : (
        <>
          <RefusalNotice />
          <PointOffsetNotice />
        </>
      )}
    </>
  );
}

/** Explains the segments that are straight for lack of an answer, and offers to route them. */
function FallbackNotice() {
  const { t } = useTranslation();
  const { planner } = useStores();
  const segments = useStoreState(planner).plan.segments.filter(isUnanswered);
  const isOnline = useIsOnline();
  const canRoute = useCanRoute();
  const codes = segments.map((segment) => segment.kind === 'failed' && segment.failure.code);
  if (canRoute && segments.length === 0) return null;

  if (!isOnline) {
    const key = codes.includes('notFoundOffline')
      ? 'planner.failure.notFoundOffline'
      : 'planner.notice.offline';
    return <Notice tone="warning" icon={mdiCloudOffOutline} message={t(key)} />;
  }
  return codes.includes('unavailable') ? (
    <Notice
      tone="warning"
      message={t('planner.failure.unavailable')}
      action={{ label: t('common.retry'), onPress: planner.retryRequests }}
    />
  ) : (
    <Notice
      tone="warning"
      message={t('planner.notice.unrouted', { count: segments.length })}
      action={{
        label: t('planner.notice.routeNow'),
        onPress: () => planner.editPlan(routeUnanswered),
      }}
    />
  );
}

function HarderWayNotice({ plan, grade, gradeDistanceM, distanceM }: HarderWay) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const { planner } = useStores();
  return (
    <Notice
      tone="warning"
      icon={mdiImageFilterHdr}
      message={t(
        grade === 'viaFerrata' ? 'planner.harderWay.viaFerrata' : 'planner.harderWay.grade',
        {
          grade,
          distance: formatDistance(distanceM),
          gradeDistance: formatDistance(gradeDistanceM),
        },
      )}
      action={{ label: t('planner.harderWay.accept'), onPress: () => planner.editPlan(() => plan) }}
    />
  );
}

/** Explains the first segment that the router has refused. */
function RefusalNotice() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { profile, segments } = useStoreState(useStores().planner).plan;
  const segment = segments.find(
    (candidate) => candidate.kind === 'failed' && !isUnanswered(candidate),
  );
  if (segment?.kind !== 'failed' || !isRefusal(segment.failure)) return null;

  const { code, waypointIndex, closure } = segment.failure;
  const from = segments.indexOf(segment) + 1;
  if (closure) {
    const values = { from, to: from + 1, closure: formatClosure({ t, formatter }, closure) };
    return <Notice tone="warning" message={t('planner.failure.closed', values)} />;
  }
  const limitM = code === 'legTooLong' ? MAX_LEG_DISTANCE_M[profile] : MAX_SNAP_DISTANCE_M;
  const values = {
    from,
    to: from + 1,
    number: from + waypointIndex,
    distance: formatter.formatDistance(limitM),
  };
  return <Notice tone="warning" message={t(`planner.failure.${code}`, values)} />;
}

function PointOffsetNotice() {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const messages = useStoreState(useStores().planner).pointOffsets.map(
    ({ pointIndex, distanceM, isMoved }) =>
      t(isMoved ? 'planner.notice.pointMoved' : 'planner.notice.pointOffPath', {
        number: pointIndex + 1,
        distance: formatDistance(distanceM),
      }),
  );
  return messages.length > 0 && <Notice message={messages.join(' ')} />;
}
