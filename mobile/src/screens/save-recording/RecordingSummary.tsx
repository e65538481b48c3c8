import { createElevationProfile } from '@forcella/core/statistics/elevationProfile';
import type { TrackStatistics } from '@forcella/core/statistics/trackStatistics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { FigureGrid } from '../../components/FigureGrid';
import { ProfileChart } from '../../components/profile/ProfileChart';
import { useStores } from '../../context/AppContext';
import { useFormatter } from '../../i18n/useFormatter';

export function RecordingSummary({ statistics }: { statistics: TrackStatistics }) {
  const { t } = useTranslation();
  const { recording } = useStores();
  const { formatDistance, formatDuration, formatElevation } = useFormatter();
  const [profile] = useState(() => createElevationProfile(recording.getTrack()));
  return (
    <Card>
      <FigureGrid
        figures={[
          { label: t('common.distance'), value: formatDistance(statistics.distanceM) },
          { label: t('common.duration'), value: formatDuration(statistics.durationSec) },
          { label: t('common.ascent'), value: formatElevation(statistics.ascentM) },
          { label: t('common.descent'), value: formatElevation(statistics.descentM) },
        ]}
      />
      <ProfileChart profile={profile} height={64} />
    </Card>
  );
}
