import { mdiCloudOffOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useTourSearch } from './useTourSearch';

/** Shows why results are missing while `status` is `offline`, `failed` or `nextPageFailed`. */
export function SearchNotice() {
  const { t } = useTranslation();
  const { status, refreshResults, loadNextPage } = useTourSearch();
  if (status === 'offline')
    return <Notice tone="warning" icon={mdiCloudOffOutline} message={t('tours.list.offline')} />;
  if (status !== 'failed' && status !== 'nextPageFailed') return null;
  return (
    <Notice
      tone="warning"
      message={t(`tours.list.${status}`)}
      action={{
        label: t('common.retry'),
        onPress: status === 'failed' ? refreshResults : loadNextPage,
      }}
    />
  );
}
