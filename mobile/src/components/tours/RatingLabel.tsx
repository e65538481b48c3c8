import type { TourSummary } from '@forcella/core/api/tours';
import { mdiStar } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText } from '../AppText';
import { IconLabel } from '../IconLabel';

export function RatingLabel({ tour: { ratingAvg, ratingCount } }: { tour: TourSummary }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  if (ratingCount === 0) {
    return (
      <AppText variant="detail" color="textMuted">
        {t('tours.rating.none')}
      </AppText>
    );
  }
  return (
    <IconLabel
      icon={mdiStar}
      iconColor="warningFill"
      iconLabel={t('tours.rating.title')}
      text={`${formatNumber(ratingAvg, 1)} (${formatNumber(ratingCount)})`}
    />
  );
}
