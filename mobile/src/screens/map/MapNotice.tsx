import { containsCoordinate } from '@forcella/core/geometry/bounds';
import { getUncoveredAreas } from '@forcella/core/offline/coverage';
import { mdiCloudOffOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useStores } from '../../context/AppContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOfflineRegions } from '../../hooks/useOfflineRegions';
import { useIsPro } from '../../hooks/useProGate';
import { useAvailableBaseMap } from '../../map/useAvailableBaseMap';
import { useIsServerFailing } from '../../map/useTileFailures';
import { CoverageNotice, type CoverageNoticeProps } from './CoverageNotice';

/** The most important reason why the map is incomplete. Several notices would cover the map. */
export function MapNotice({ viewport, onMoveCamera }: CoverageNoticeProps) {
  const { t } = useTranslation();
  const { mapTiles } = useStores();
  const isOnline = useIsOnline();
  const isPro = useIsPro();
  const isServerFailing = useIsServerFailing();
  const regionBounds = useOfflineRegions().map((region) => region.bounds);
  const { missingMapName } = useAvailableBaseMap(viewport.center);

  function getOfflineMessage(): string | null {
    const isInRegion = regionBounds.some((bounds) => containsCoordinate(bounds, viewport.center));
    if (isInRegion && missingMapName !== null)
      return t('map.notDownloaded', { name: missingMapName });
    if (getUncoveredAreas(viewport.bounds, regionBounds).length === 0) return null;
    return t(isPro ? 'offline.mapNotice.pro' : 'offline.mapNotice.free');
  }

  if (isServerFailing) {
    const action = { label: t('common.retry'), onPress: mapTiles.reloadTiles };
    return <Notice tone="warning" message={t('map.serverUnreachable')} action={action} />;
  }
  if (isOnline) return <CoverageNotice viewport={viewport} onMoveCamera={onMoveCamera} />;
  const message = getOfflineMessage();
  return message !== null && <Notice tone="warning" icon={mdiCloudOffOutline} message={message} />;
}
