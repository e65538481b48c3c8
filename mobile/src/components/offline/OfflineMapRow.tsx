import type { Track } from '@forcella/core/model/track';
import { getTrackCoverage } from '@forcella/core/offline/coverage';
import { mdiCheckCircleOutline, mdiDownloadOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useOfflineRegions } from '../../hooks/useOfflineRegions';
import { useProGate } from '../../hooks/useProGate';
import type { RouteReference } from '../../hooks/useReferencedRoute';
import { LinkRow } from '../ListRow';
import { ProBadge } from '../ProBadge';

export interface OfflineRowProps {
  track: Track;
  source: RouteReference;
}

/** Shows whether offline regions cover `track`. If not, a press opens the region editor. */
export function OfflineMapRow({ track, source }: OfflineRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requirePro = useProGate();
  const regions = useOfflineRegions();
  const coverage = useMemo(() => getTrackCoverage(track, regions), [track, regions]);

  function handlePress(): void {
    if (coverage === 'full') navigation.navigate('OfflineRegions');
    else requirePro('offline', () => navigation.navigate('OfflineRegionEditor', source));
  }

  return (
    <LinkRow
      icon={coverage === 'full' ? mdiCheckCircleOutline : mdiDownloadOutline}
      title={t(`offline.coverage.${coverage}`)}
      subtitle={t(`offline.coverage.${coverage}Hint`)}
      onPress={handlePress}
    >
      <ProBadge />
    </LinkRow>
  );
}
