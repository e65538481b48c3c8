import {
  mdiAlertCircleOutline,
  mdiCheckCircleOutline,
  mdiDownloadOutline,
  mdiProgressDownload,
} from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsPro } from '../../hooks/useProGate';
import { useStoreState } from '../../hooks/useStoreState';
import { useTourDownloadStatus } from '../../hooks/useTourDownloadStatus';
import { downloadCorridor } from '../../stores/tiles/tilePrefetch';
import { ActionRow, ListRow } from '../ListRow';
import type { OfflineRowProps } from './OfflineMapRow';
import { useStoredCorridor } from './useStoredCorridor';

const WARNING_ICON = { icon: mdiAlertCircleOutline, iconColor: 'warning' } as const;
const ICON_PROPS = {
  checking: { icon: mdiProgressDownload },
  downloading: { icon: mdiProgressDownload },
  ready: { icon: mdiCheckCircleOutline },
  readyOnceStarted: { icon: mdiCheckCircleOutline },
  partial: WARNING_ICON,
  tooLong: WARNING_ICON,
  missing: WARNING_ICON,
  needsTour: { icon: mdiDownloadOutline },
};

/** Shows whether the tiles for guidance along `track` are stored. A press downloads the rest. */
export function OfflineDirectionsRow({ track, source }: OfflineRowProps) {
  const { t } = useTranslation();
  const { tileStore, tileOwners, tours, prompts } = useStores();
  const tourId = 'tourId' in source ? source.tourId : undefined;
  const needsTour = useTourDownloadStatus(tourId) === 'none' && tourId !== undefined;
  const corridorStatus = useStoredCorridor(track);
  const isPrefetching = useStoreState(tileOwners.isPrefetching);
  const isPro = useIsPro();
  const isOnline = useIsOnline();
  const download = useAsyncAction(async () => {
    if (!needsTour) return downloadCorridor(tileStore, track);
    const { hasAllTiles } = await tours.downloadTour(await tours.getTour(tourId));
    if (!hasAllTiles) prompts.showError(t('offline.directions.failed'));
  }, t('offline.directions.failed'));

  function getStatus(): keyof typeof ICON_PROPS {
    if (download.isRunning) return 'downloading';
    if (needsTour) return 'needsTour';
    if (corridorStatus === 'checking' || corridorStatus === 'tooLong') return corridorStatus;
    // Starting guidance with no connection needs Pro.
    if (corridorStatus === 'ready') return isPro ? 'ready' : 'readyOnceStarted';
    return isPrefetching ? 'downloading' : corridorStatus;
  }

  const status = getStatus();
  const row = {
    ...ICON_PROPS[status],
    title: t(`offline.directions.${status}`),
    subtitle: t(`offline.directions.${status}Hint`),
  };
  const needsDownload = status === 'partial' || status === 'missing' || status === 'needsTour';
  if (!needsDownload) return <ListRow {...row} />;
  if (!isOnline) return <ListRow {...row} subtitle={t('offline.directions.needsConnection')} />;
  return <ActionRow {...row} onPress={download.runAction} />;
}
