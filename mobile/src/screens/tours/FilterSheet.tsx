import { DIFFICULTIES } from '@forcella/core/api/tours';
import { mdiStar } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityPicker } from '../../components/ActivityPicker';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { DIFFICULTY_ICONS } from '../../components/tours/DifficultyBadge';
import { useFormatter } from '../../hooks/useFormatter';
import { toggleValue } from './activeFilters';
import { AreaChips } from './AreaChips';
import { LimitFilters } from './LimitFilters';
import { useTourSearch } from './useTourSearch';

const MIN_RATINGS = [3, 4, 4.5];

function ChipSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Section title={title}>
      <ChipGroup>{children}</ChipGroup>
    </Section>
  );
}

function DifficultyChips() {
  const { t } = useTranslation();
  const { filters, updateFilters } = useTourSearch();
  return DIFFICULTIES.map((difficulty) => (
    <Chip
      key={difficulty}
      role="checkbox"
      icon={DIFFICULTY_ICONS[difficulty]}
      label={t(`tours.difficulty.${difficulty}`)}
      isSelected={filters.difficulties?.includes(difficulty)}
      onPress={() => updateFilters({ difficulties: toggleValue(filters.difficulties, difficulty) })}
    />
  ));
}

function RatingChips() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { filters, updateFilters } = useTourSearch();
  return MIN_RATINGS.map((rating) => (
    <Chip
      key={rating}
      role="checkbox"
      icon={mdiStar}
      label={t('tours.filters.from', { value: formatNumber(rating, 1) })}
      isSelected={filters.minRating === rating}
      onPress={() =>
        updateFilters({ minRating: filters.minRating === rating ? undefined : rating })
      }
    />
  ));
}

/** Each change applies at once, so closing the sheet in any way keeps it. */
export function FilterSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { filters, updateFilters, resetFilters } = useTourSearch();
  const footer = (
    <Row isWrapping>
      <Button
        label={t('tours.filters.reset')}
        variant="secondary"
        style={styles.button}
        onPress={() => resetFilters({ text: filters.text })}
      />
      <Button label={t('tours.filters.apply')} style={styles.button} onPress={onClose} />
    </Row>
  );

  return (
    <Sheet title={t('tours.filters.title')} onClose={onClose} footer={footer}>
      <Section title={t('common.activityLabel')}>
        <ActivityPicker
          role="checkbox"
          selectedActivities={filters.activities ?? []}
          onPress={(activity) =>
            updateFilters({ activities: toggleValue(filters.activities, activity) })
          }
        />
      </Section>
      <ChipSection title={t('tours.filters.difficulty')}>
        <DifficultyChips />
      </ChipSection>
      <LimitFilters />
      <ChipSection title={t('tours.rating.title')}>
        <RatingChips />
      </ChipSection>
      <ChipSection title={t('tours.filters.area')}>
        <AreaChips />
      </ChipSection>
    </Sheet>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
