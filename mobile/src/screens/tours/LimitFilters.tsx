import { METERS_PER_FOOT, METERS_PER_MILE } from '@forcella/core/model/units';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../styles/theme';
import { LimitSlider } from './LimitSlider';
import { useTourSearch } from './useTourSearch';

const DISTANCE_STEPS_M = {
  metric: [2, 5, 8, 10, 15, 20, 30, 50, 75, 100].map((kilometers) => kilometers * 1000),
  imperial: [1, 3, 5, 8, 10, 15, 20, 30, 45, 60].map((miles) => miles * METERS_PER_MILE),
};
const ASCENT_STEPS_M = {
  metric: [100, 200, 400, 600, 800, 1000, 1200, 1500, 2000, 3000],
  imperial: [300, 600, 1000, 1500, 2000, 3000, 4000, 5000, 7000, 10_000].map(
    (feet) => feet * METERS_PER_FOOT,
  ),
};
const DURATION_STEPS_MIN = [30, 60, 90, 120, 180, 240, 300, 360, 480, 600];

interface RangeFilterProps {
  title: string;
  minKey: 'minDistanceM' | 'minAscentM';
  maxKey: 'maxDistanceM' | 'maxAscentM';
  steps: readonly number[];
  formatValue: (value: number) => string;
}

/** Setting one limit to or past the other moves the other by a step, so `min` stays below `max`. */
function RangeFilter({ minKey, maxKey, ...sliderProps }: RangeFilterProps) {
  const { filters, updateFilters } = useTourSearch();
  const { title, steps } = sliderProps;
  const { [minKey]: min, [maxKey]: max } = filters;

  function setMin(value: number | undefined): void {
    const nextMax = value && max && value >= max ? steps.find((step) => step > value) : max;
    updateFilters({ [minKey]: value, [maxKey]: nextMax });
  }

  function setMax(value: number | undefined): void {
    const nextMin =
      value && min && value <= min ? steps.filter((step) => step < value).at(-1) : min;
    updateFilters({ [minKey]: nextMin, [maxKey]: value });
  }

  return (
    <Section title={title}>
      <Row gap={SPACING.lg}>
        <LimitSlider {...sliderProps} bound="min" value={min} onChange={setMin} />
        <LimitSlider {...sliderProps} bound="max" value={max} onChange={setMax} />
      </Row>
    </Section>
  );
}

export function LimitFilters() {
  const { t } = useTranslation();
  const { unitSystem, formatDistance, formatElevation, formatDuration } = useFormatter();
  const { filters, updateFilters } = useTourSearch();
  return (
    <>
      <RangeFilter
        title={t('common.distance')}
        minKey="minDistanceM"
        maxKey="maxDistanceM"
        steps={DISTANCE_STEPS_M[unitSystem]}
        formatValue={formatDistance}
      />
      <RangeFilter
        title={t('common.ascent')}
        minKey="minAscentM"
        maxKey="maxAscentM"
        steps={ASCENT_STEPS_M[unitSystem]}
        formatValue={formatElevation}
      />
      <Section title={t('common.duration')}>
        <Row>
          <LimitSlider
            title={t('common.duration')}
            bound="max"
            steps={DURATION_STEPS_MIN}
            value={filters.maxDurationMin}
            formatValue={(minutes) => formatDuration(minutes * 60)}
            onChange={(maxDurationMin) => updateFilters({ maxDurationMin })}
          />
        </Row>
      </Section>
    </>
  );
}
