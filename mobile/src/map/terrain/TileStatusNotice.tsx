import { mdiCloudOffOutline, mdiMagnifyPlusOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import type { TileStatus } from './useTileStatus';

/** Says why an overlay is missing, so that bare ground is not taken to be flat or sunny. */
export function TileStatusNotice({ tileStatus }: { tileStatus: TileStatus }) {
  const { t } = useTranslation();
  switch (tileStatus.status) {
    case 'offline':
      return (
        <Notice
          tone="warning"
          icon={mdiCloudOffOutline}
          message={t('common.notAvailableOffline')}
        />
      );
    case 'zoomedOut':
      return <Notice icon={mdiMagnifyPlusOutline} message={t('terrain.zoomIn')} />;
    case 'failed':
      return (
        <Notice
          tone="warning"
          message={t('terrain.loadFailed')}
          action={{ label: t('common.retry'), onPress: tileStatus.retry }}
        />
      );
    default:
      return null;
  }
}
