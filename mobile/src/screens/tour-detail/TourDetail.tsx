import { isOnSnow } from '@forcella/core/analysis/hazard';
import type { Tour } from '@forcella/core/api/tours';
import { getTourTrack } from '@forcella/core/tours/tourRecord';
import { mdiHelpCircleOutline, mdiNavigationVariant, mdiSignDirection } from '@mdi/js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ACTIVITY_ICONS } from '../../components/activityIcons';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { IconLabel } from '../../components/IconLabel';
import { OfflineRows } from '../../components/offline/OfflineRows';
import { ListSection, Section } from '../../components/Section';
import { LineStatisticGrid } from '../../components/statistics/LineStatisticGrid';
import { DifficultyBadge } from '../../components/tours/DifficultyBadge';
import { RatingLabel } from '../../components/tours/RatingLabel';
import { useFormatter } from '../../hooks/useFormatter';
import { useStartGuidance } from '../../hooks/useStartGuidance';
import { formatTourDescription } from '../../i18n/tourDescriptionText';
import { LineDetail } from '../line-detail/LineDetail';
import { ShadowPlannerRow } from '../line-detail/ShadowPlannerRow';
import { DescriptionParagraph } from './DescriptionParagraph';
import { RatingSection } from './RatingSection';
import { TourActionList } from './TourActionList';
import { useDownloadAction } from './useTourActions';

function TourTags({ tour }: { tour: Tour }) {
  const { t } = useTranslation();
  return (
    <>
      <DifficultyBadge difficulty={tour.difficulty} />
      {/* The analysis knows the grades of paths, but not those of ski routes. */}
      {tour.hasUngradedSections && isOnSnow(tour.activity) && (
        <Badge
          tone="neutral"
          icon={mdiHelpCircleOutline}
          label={t('tours.detail.partlyUngraded')}
        />
      )}
      <IconLabel
        icon={ACTIVITY_ICONS[tour.activity]}
        iconLabel={t('common.activityLabel')}
        text={t(`common.activity.${tour.activity}`)}
      />
      {tour.routeNumber !== undefined && (
        <IconLabel
          icon={mdiSignDirection}
          iconLabel={t('tours.detail.routeNumber')}
          text={tour.routeNumber}
        />
      )}
      {tour.source !== 'suggested' && <RatingLabel tour={tour} />}
      {tour.source && <Badge tone="neutral" label={t(`tours.source.${tour.source}`)} />}
    </>
  );
}

function DescriptionSection({ tour }: { tour: Tour }) {
  const { t } = useTranslation();
  const description = formatTourDescription(tour, useFormatter());
  const { attribution } = tour;
  return (
    <Section title={t('tours.detail.description')}>
      {description.split(/\n\s*\n/).map((paragraph, index) => (
        <DescriptionParagraph key={index} text={paragraph} />
      ))}
      {attribution !== undefined && (
        <AppText variant="caption" color="textMuted">
          {t('tours.detail.source', { attribution })}
        </AppText>
      )}
    </Section>
  );
}

export function TourDetail({ tour }: { tour: Tour }) {
  const { t } = useTranslation();
  const { id: tourId, name, activity } = tour;
  const track = useMemo(() => getTourTrack(tour), [tour]);
  const downloadAction = useDownloadAction(tour);
  const startGuidance = useStartGuidance();
  return (
    <LineDetail
      name={name}
      track={track}
      activity={activity}
      tags={<TourTags tour={tour} />}
      statistics={
        <LineStatisticGrid line={tour} track={track} catalogSec={tour.durationMin * 60} />
      }
      actions={<IconButton variant="floating" {...downloadAction} />}
      footer={
        <Button
          icon={mdiNavigationVariant}
          label={t('common.navigate')}
          isLoading={startGuidance.isRunning}
          onPress={() => startGuidance.runAction({ name, activity, track })}
        />
      }
    >
      <DescriptionSection tour={tour} />
      <TourActionList tour={tour} track={track} />
      <ListSection>
        <OfflineRows track={track} source={{ tourId }} />
        <ShadowPlannerRow source={{ tourId }} />
      </ListSection>
      <RatingSection tour={tour} />
    </LineDetail>
  );
}
