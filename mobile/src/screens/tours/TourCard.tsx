import type { TourSummary } from '@forcella/core/api/tours';
import { getDistanceM } from '@forcella/core/geometry/sphere';
import type { Coordinate } from '@forcella/core/model/track';
import { getTourStart } from '@forcella/core/tours/searchTours';
import { mdiCheck, mdiNearMe, mdiProgressDownload } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { IconLabel } from '../../components/IconLabel';
import { LineCard } from '../../components/LineCard';
import { DifficultyBadge } from '../../components/tours/DifficultyBadge';
import { RatingLabel } from '../../components/tours/RatingLabel';
import { useFormatter } from '../../hooks/useFormatter';
import { useTourDownloadStatus } from '../../hooks/useTourDownloadStatus';

/**
 * The search position is rounded to about 500 m, so a distance below 1,000 m is shown as "< 1 km".
 */
const MIN_START_DISTANCE_M = 1000;

function StartDistanceLabel({ distanceM }: { distanceM: number }) {
  const { t } = useTranslation();
  const distance = useFormatter().formatDistance(Math.max(distanceM, MIN_START_DISTANCE_M));
  const text = distanceM < MIN_START_DISTANCE_M ? `< ${distance}` : distance;
  return <IconLabel icon={mdiNearMe} iconLabel={t('tours.distanceToStart')} text={text} />;
}

interface TourCardProps {
  tour: TourSummary;
  /** When set, the card shows how far the start is from here. */
  origin?: Coordinate;
}

export const TourCard = memo(function TourCard({ tour, origin }: TourCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const downloadStatus = useTourDownloadStatus(tour.id);
  return (
    <LineCard
      line={tour}
      durationSec={tour.durationMin * 60}
      onPress={() => navigation.navigate('TourDetail', { tourId: tour.id })}
    >
      <DifficultyBadge difficulty={tour.difficulty} />
      {tour.source === 'suggested' ? (
        <AppText variant="detail" color="textMuted">
          {t('tours.list.suggested')}
        </AppText>
      ) : (
        <RatingLabel tour={tour} />
      )}
      {origin && <StartDistanceLabel distanceM={getDistanceM(origin, getTourStart(tour))} />}
      {downloadStatus === 'complete' && <Badge icon={mdiCheck} label={t('tours.download.done')} />}
      {downloadStatus === 'incomplete' && (
        <Badge icon={mdiProgressDownload} label={t('tours.download.incomplete')} />
      )}
    </LineCard>
  );
});
