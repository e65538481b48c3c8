import { mdiCloudOffOutline, mdiMapMarkerOffOutline } from '@mdi/js';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { HttpStatusError } from '../../api/httpClient';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { StackScreen } from '../../components/Screen';
import { useStores } from '../../context/AppContext';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import type { StackRouteProps } from '../screenParams';
import { TourDetail } from './TourDetail';

function LoadFailure({ error, retryLoad }: { error: unknown; retryLoad: () => void }) {
  const { t } = useTranslation();
  if (error instanceof HttpStatusError && error.status === 404) {
    return <EmptyState icon={mdiMapMarkerOffOutline} title={t('tours.detail.removed')} />;
  }
  return (
    <EmptyState
      icon={mdiCloudOffOutline}
      title={t('tours.detail.failed')}
      message={t('tours.detail.failedHint')}
    >
      <Button label={t('common.retry')} onPress={retryLoad} />
    </EmptyState>
  );
}

export function TourDetailScreen({ route }: StackRouteProps<'TourDetail'>) {
  const { t } = useTranslation();
  const { tours } = useStores();
  const { tourId } = route.params;
  const result = useAsyncValue(useCallback(() => tours.getTour(tourId), [tours, tourId]));
  if (result.status === 'loaded') return <TourDetail tour={result.value} />;
  return (
    <StackScreen title={t('tours.detail.title')}>
      {result.status === 'loading' ? <LoadingState /> : <LoadFailure {...result} />}
    </StackScreen>
  );
}
