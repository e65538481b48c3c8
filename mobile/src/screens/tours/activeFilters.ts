import {
  mdiArrowLeftRight,
  mdiArrowTopRight,
  mdiClockOutline,
  mdiMapMarkerPath,
  mdiMapOutline,
  mdiNearMe,
  mdiStar,
} from '@mdi/js';
import type { TFunction } from 'i18next';
import { ACTIVITY_ICONS } from '../../components/activityIcons';
import { DIFFICULTY_ICONS } from '../../components/tours/DifficultyBadge';
import type { Formatter } from '../../i18n/formatter';
import type { SearchArea } from '../../stores/tours/searchArea';
import type { ListFilters } from '../../stores/tours/tourSearchStore';

interface ActiveFilter {
  icon: string;
  label: string;
  /** The change that removes this filter. */
  removal: ListFilters;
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
  filters: ListFilters,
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

function describeArea(area: SearchArea, t: TFunction): Omit<ActiveFilter, 'removal'> {
  if (area.kind === 'nearMe') return { icon: mdiNearMe, label: t('tours.filters.nearMe') };
  if (area.kind === 'mapArea') return { icon: mdiMapOutline, label: t('tours.filters.inMapArea') };
  return { icon: mdiMapMarkerPath, label: t('tours.filters.via', { name: area.name }) };
}

/** Lists every filter but the search text, which has its own field. */
export function listActiveFilters(
  filters: ListFilters,
  t: TFunction,
  formatter: Formatter,
): ActiveFilter[] {
  const { activities = [], difficulties = [], area } = filters;
  return [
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
    ...(area ? [{ ...describeArea(area, t), removal: { area: undefined } }] : []),
  ];
}
