import { containsCoordinate } from '@forcella/core/geometry/bounds';
import type { Coordinate } from '@forcella/core/model/track';
import { mdiCloudOffOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Row } from '../components/Row';
import { useOfflineRegions } from '../hooks/useOfflineRegions';
import { MapFootnote } from './MapFootnote';

/** Explains the offline mask while it covers `center`. */
export function OfflineFootnote({ center }: { center: Coordinate }) {
  const { t } = useTranslation();
  if (useOfflineRegions().some(({ bounds }) => containsCoordinate(bounds, center))) return null;
  return (
    <MapFootnote>
      <Row gap={6}>
        <Icon path={mdiCloudOffOutline} size={16} color="warning" />
        <AppText variant="caption" maxFontSizeMultiplier={1.3}>
          {t('common.notAvailableOffline')}
        </AppText>
      </Row>
    </MapFootnote>
  );
}
