import type { Bounds } from '@forcella/core/geometry/bounds';
import { getUncoveredAreas } from '@forcella/core/offline/coverage';
import { mdiCloudOffOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Notice } from '../components/Notice';
import { useIsOnline } from '../hooks/useIsOnline';
import { useOfflineRegions } from '../hooks/useOfflineRegions';
import { useIsPro } from '../hooks/useProGate';

/** Explains the gray map while the phone is offline and `bounds` reaches outside the regions. */
export function OfflineMapNotice({ bounds }: { bounds: Bounds | undefined }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isPro = useIsPro();
  const regionBounds = useOfflineRegions().map((region) => region.bounds);
  if (isOnline || (bounds && getUncoveredAreas(bounds, regionBounds).length === 0)) return null;
  return (
    <Notice
      tone="warning"
      icon={mdiCloudOffOutline}
      message={t(isPro ? 'offline.mapNotice.pro' : 'offline.mapNotice.free')}
    />
  );
}
