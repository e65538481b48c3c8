import { containsCoordinate } from '@forcella/core/geometry/bounds';
import type { Coordinate } from '@forcella/core/model/track';
import { mdiCloudOffOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useOfflineRegions } from '../../hooks/useOfflineRegions';
import { MapFootnote } from './MapFootnote';
import { WarningLine } from './WarningLine';

/** Explains the offline mask while it covers `center`. */
export function OfflineFootnote({ center }: { center: Coordinate }) {
  const { t } = useTranslation();
  if (useOfflineRegions().some(({ bounds }) => containsCoordinate(bounds, center))) return null;
  return (
    <MapFootnote>
      <WarningLine icon={mdiCloudOffOutline} message={t('common.notAvailableOffline')} />
    </MapFootnote>
  );
}
