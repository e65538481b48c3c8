import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useStores } from '../../context/AppContext';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStoreState } from '../../hooks/useStoreState';
import { selectPlanNotice } from './selectPlanNotice';
import { useCanRoute } from './useCanRoute';

export function PlanNotice({ steepLengthM }: { steepLengthM: number }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { planner } = useStores();
  const state = useStoreState(planner);
  const isOnline = useIsOnline();
  const canRoute = useCanRoute();
  const notice = selectPlanNotice({
    ...state,
    t,
    formatter,
    planner,
    isOnline,
    canRoute,
    steepLengthM,
  });
  const hasUnknownAccess = state.plan.segments.some(
    (segment) => segment.kind === 'routed' && segment.hasUnknownAccess,
  );

  return (
    <>
      {state.hasDraftWriteFailed && (
        <Notice tone="danger" message={t('planner.notice.draftWriteFailed')} />
      )}
      {hasUnknownAccess && <Notice tone="warning" message={t('planner.notice.unknownAccess')} />}
      {notice && <Notice {...notice} />}
    </>
  );
}
