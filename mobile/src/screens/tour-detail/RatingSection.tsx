import { MAX_RATING, type Tour } from '@forcella/core/api/tours';
import { mdiStar, mdiStarOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Touchable } from '../../components/Touchable';
import { useStores } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatter } from '../../hooks/useFormatter';
import { useStoreSelection } from '../../hooks/useStoreState';
import { MIN_TOUCH_SIZE, SPACING } from '../../styles/theme';

const STAR_COUNTS = Array.from({ length: MAX_RATING }, (_, index) => index + 1);

function OwnRating({ tourId }: { tourId: string }) {
  const { t } = useTranslation();
  const { ratings } = useStores().tours;
  const ownStars = useStoreSelection(ratings, (starsById) => starsById.get(tourId) ?? 0);
  const rate = useAsyncAction((stars: number) =>
    ratings.setRating(tourId, stars === ownStars ? null : stars),
  );
  return (
    <Card style={styles.card}>
      <AppText variant="label">{t('tours.rating.own')}</AppText>
      <Row gap={0} role="radiogroup" aria-label={t('tours.rating.own')}>
        {STAR_COUNTS.map((count) => (
          <Touchable
            key={count}
            role="radio"
            aria-label={t('tours.rating.stars', { count })}
            aria-checked={count === ownStars}
            onPress={() => rate.runAction(count)}
            style={styles.star}
          >
            <Icon
              path={count <= ownStars ? mdiStar : mdiStarOutline}
              size={36}
              color={count <= ownStars ? 'warningFill' : 'textMuted'}
            />
          </Touchable>
        ))}
      </Row>
      <AppText variant="caption" color="textMuted" style={styles.hint}>
        {ownStars > 0 ? t('tours.rating.removalHint') : t('tours.rating.privacyHint')}
      </AppText>
    </Card>
  );
}

export function RatingSection({ tour: { id, ratingAvg, ratingCount } }: { tour: Tour }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const average = t('tours.rating.average', {
    count: ratingCount,
    countText: formatNumber(ratingCount),
    average: formatNumber(ratingAvg, 1),
  });
  return (
    <Section title={t('tours.rating.title')}>
      <AppText>{ratingCount > 0 ? average : t('tours.rating.noAverage')}</AppText>
      <OwnRating tourId={id} />
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.xs },
  star: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  hint: { textAlign: 'center' },
});
