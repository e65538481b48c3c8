import type { TourFilters } from '@forcella/core/api/tourQuery';
import {
  mdiArrowLeftRight,
  mdiArrowTopRight,
  mdiClockOutline,
  mdiMapOutline,
  mdiNearMe,
  mdiStar,
} from '@mdi/js';
import type { TFunction } from 'i18next';
import { ACTIVITY_ICONS } from '../../components/activityIcons';
import { DIFFICULTY_ICONS } from '../../components/tours/DifficultyBadge';
import type { Formatter } from '../../i18n/formatter';

interface ActiveFilter {
  icon: string;
  label: string;
  /** The change that removes this filter. */
  removal: TourFilters;
}

export function toggleValue<Value>(selection: readonly Value[] = [], value: Value): Value[] {
  return selection.includes(value)
    ? selection.filter((other) => other !== value)
    : [...selection, value];
}

/** Returns `undefined` when neither limit is set. */
export function formatRange(
  t: TFunction,
  formatValue: (value: number) => string,
  { min, max }: { min?: number; max?: number },
): string | undefined {
  if (min !== undefined && max !== undefined) return `${formatValue(min)} – ${formatValue(max)}`;
  if (min !== undefined) return t('tours.filters.from', { value: formatValue(min) });
  return max === undefined ? undefined : t('tours.filters.upTo', { value: formatValue(max) });
}

function listLimitFilters(
  filters: TourFilters,
  t: TFunction,
  formatter: Formatter,
): ActiveFilter[] {
  const { formatDistance, formatElevation, formatDuration, formatNumber } = formatter;
  return [
    {
      icon: mdiArrowLeftRight,
      label: formatRange(t, formatDistance, {
        min: filters.minDistanceM,
        max: filters.maxDistanceM,
      }),
      removal: { minDistanceM: undefined, maxDistanceM: undefined },
    },
    {
      icon: mdiArrowTopRight,
      label: formatRange(t, formatElevation, { min: filters.minAscentM, max: filters.maxAscentM }),
      removal: { minAscentM: undefined, maxAscentM: undefined },
    },
    {
      icon: mdiClockOutline,
      label: formatRange(t, (minutes) => formatDuration(minutes * 60), {
        max: filters.maxDurationMin,
      }),
      removal: { maxDurationMin: undefined },
    },
    {
      icon: mdiStar,
      label: formatRange(t, (stars) => formatNumber(stars, 1), { min: filters.minRating }),
      removal: { minRating: undefined },
    },
  ].flatMap(({ label, ...filter }) => (label ? { ...filter, label } : []));
}

/** Lists every filter but the search text, which has its own field. */
export function listActiveFilters(
  filters: TourFilters,
  t: TFunction,
  formatter: Formatter,
): ActiveFilter[] {
  const { activities = [], difficulties = [], near, bounds } = filters;
  const areaFilter = {
    icon: near ? mdiNearMe : mdiMapOutline,
    label: near ? t('tours.filters.nearMe') : t('tours.filters.inMapArea'),
    removal: { near: undefined, bounds: undefined },
  };
  return [
    ...(near || bounds ? [areaFilter] : []),
    ...activities.map((activity) => ({
      icon: ACTIVITY_ICONS[activity],
      label: t(`common.activity.${activity}`),
      removal: { activities: toggleValue(activities, activity) },
    })),
    ...difficulties.map((difficulty) => ({
      icon: DIFFICULTY_ICONS[difficulty],
      label: t(`tours.difficulty.${difficulty}`),
      removal: { difficulties: toggleValue(difficulties, difficulty) },
    })),
    ...listLimitFilters(filters, t, formatter),
  ];
}
