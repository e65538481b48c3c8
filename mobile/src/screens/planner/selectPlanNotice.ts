import { MAX_LEG_DISTANCE_M, MAX_SNAP_DISTANCE_M } from '@forcella/core/api/route';
import { retryUnresolvedSegments } from '@forcella/core/planner/editPlan';
import { isRoutingError, isUnresolved, type Plan } from '@forcella/core/planner/plan';
import { mdiCloudOffOutline, mdiImageFilterHdr, mdiSlopeDownhill } from '@mdi/js';
import type { ComponentProps } from 'react';
import type { Notice } from '../../components/Notice';
import { formatClosure } from '../../i18n/analysisText';
import type { TextFormatters } from '../../i18n/localization';
import type { Stores } from '../../stores/createStores';
import type { PlannerState } from '../../stores/planner/plannerState';

type NoticeContent = ComponentProps<typeof Notice> | null;

interface NoticeContext extends PlannerState, TextFormatters {
  planner: Pick<Stores['planner'], 'editPlan' | 'retryRequests'>;
  isOnline: boolean;
  canRoute: boolean;
  steepLengthM: number;
}

const OFFLINE_STYLE = { tone: 'warning', icon: mdiCloudOffOutline } as const;

const countFailures = ({ segments }: Plan) =>
  segments.filter(({ kind }) => kind === 'failed').length;

function describeHarderWay({
  t,
  formatter,
  planner,
  harderWay,
  plan: currentPlan,
}: NoticeContext): NoticeContent {
  if (!harderWay) return null;
  // If `harderWay` resolves no failed segment, the notice about the failure takes precedence.
  const failureCount = countFailures(currentPlan);
  if (failureCount > 0 && countFailures(harderWay.plan) === failureCount) return null;
  const { plan, grade, gradeDistanceM, distanceM } = harderWay;
  const key = grade === 'viaFerrata' ? 'planner.harderWay.viaFerrata' : 'planner.harderWay.grade';
  return {
    tone: 'warning',
    icon: mdiImageFilterHdr,
    message: t(key, {
      grade,
      distance: formatter.formatDistance(distanceM),
      gradeDistance: formatter.formatDistance(gradeDistanceM),
    }),
    action: { label: t('planner.harderWay.accept'), onPress: () => planner.editPlan(() => plan) },
  };
}

/** Explains the first segment that the router has refused. */
function describeRoutingError({
  t,
  formatter,
  plan: { profile, segments },
}: NoticeContext): NoticeContent {
  const segment = segments.find(
    (candidate) => candidate.kind === 'failed' && !isUnresolved(candidate),
  );
  if (segment?.kind !== 'failed' || !isRoutingError(segment.failure)) return null;
  const { code, waypointIndex, closure } = segment.failure;
  const from = segments.indexOf(segment) + 1;
  const limitM = code === 'legTooLong' ? MAX_LEG_DISTANCE_M[profile] : MAX_SNAP_DISTANCE_M;
  const values = {
    from,
    to: from + 1,
    number: from + waypointIndex,
    distance: formatter.formatDistance(limitM),
  };
  const message = closure
    ? t('planner.failure.closed', { ...values, closure: formatClosure({ t, formatter }, closure) })
    : t(`planner.failure.${code}`, values);
  return { tone: 'warning', message };
}

/** Explains the segments whose routing request got no response, and offers to retry them. */
function describeUnresolvedSegments({ t, planner, plan, isOnline }: NoticeContext): NoticeContent {
  const codes = plan.segments
    .filter(isUnresolved)
    .map((segment) => segment.kind === 'failed' && segment.failure.code);
  if (codes.length === 0) return null;
  if (!isOnline) {
    const key = codes.includes('notFoundOffline')
      ? 'planner.failure.notFoundOffline'
      : 'planner.notice.offline';
    return { ...OFFLINE_STYLE, message: t(key) };
  }
  if (codes.includes('unavailable')) {
    const action = { label: t('common.retry'), onPress: planner.retryRequests };
    return { tone: 'warning', message: t('planner.failure.unavailable'), action };
  }
  return {
    tone: 'warning',
    message: t('planner.notice.unrouted', { count: codes.length }),
    action: {
      label: t('planner.notice.routeNow'),
      onPress: () => planner.editPlan(retryUnresolvedSegments),
    },
  };
}

function describeSteepGround({ t, formatter, steepLengthM }: NoticeContext): NoticeContent {
  if (steepLengthM === 0) return null;
  const message = t('planner.notice.steep', { distance: formatter.formatDistance(steepLengthM) });
  return { tone: 'danger', icon: mdiSlopeDownhill, message };
}

function describePointOffsets({ t, formatter, pointOffsets }: NoticeContext): NoticeContent {
  const messages = pointOffsets.map(({ pointIndex, distanceM, isMoved }) =>
    t(isMoved ? 'planner.notice.pointMoved' : 'planner.notice.pointOffPath', {
      number: pointIndex + 1,
      distance: formatter.formatDistance(distanceM),
    }),
  );
  return messages.length > 0 ? { message: messages.join(' ') } : null;
}

/** Returns the notice with the highest priority. Routing failures precede their consequences. */
export function selectPlanNotice(context: NoticeContext): NoticeContent {
  // This also explains the empty map.
  if (!context.canRoute) return { ...OFFLINE_STYLE, message: context.t('planner.notice.offline') };
  return (
    describeHarderWay(context) ??
    describeRoutingError(context) ??
    describeUnresolvedSegments(context) ??
    describeSteepGround(context) ??
    describePointOffsets(context)
  );
}
