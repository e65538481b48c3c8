import { ACTIVITIES } from '@forcella/core/model/activity';
import { POI_CATEGORIES, type Poi } from '@forcella/core/model/poi';
import { ROUTE_TYPES, type RouteSummary } from '@forcella/core/model/route';
import type { TFunction } from 'i18next';
import { ACTIVITY_ICONS } from '../../components/activityIcons';
import type { ListDefinition, ListItem, SortOrder } from './listQuery';

const SORTED_DIGIT_COUNT = 12;

/** Puts "Stage 2" before "Stage 10", and "Ö" with "O". `Intl.Collator` calls Java per comparison. */
function getNameKey({ name }: ListItem): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\d+/g, (digits) => digits.padStart(SORTED_DIGIT_COUNT, '0'));
}

const COMMON_SORT_ORDERS: SortOrder<ListItem>[] = [
  { id: 'date', getKey: ({ createdAtMs }) => -createdAtMs },
  { id: 'name', getKey: getNameKey },
];

export function defineRouteList(t: TFunction): ListDefinition<RouteSummary> {
  return {
    sortOrders: [
      ...COMMON_SORT_ORDERS,
      { id: 'distance', getKey: ({ distanceM }) => -distanceM },
      { id: 'ascent', getKey: ({ ascentM }) => -ascentM },
    ],
    filters: [
      {
        id: 'activity',
        title: t('common.activityLabel'),
        options: ACTIVITIES.map((value) => ({
          value,
          label: t(`common.activity.${value}`),
          icon: ACTIVITY_ICONS[value],
        })),
        getValue: ({ activity }) => activity,
      },
      {
        id: 'type',
        title: t('routes.filter.type'),
        options: ROUTE_TYPES.map((value) => ({ value, label: t(`routes.type.${value}`) })),
        getValue: ({ type }) => type,
      },
    ],
  };
}

export function definePoiList(t: TFunction): ListDefinition<Poi> {
  return {
    sortOrders: [
      ...COMMON_SORT_ORDERS,
      { id: 'category', getKey: ({ category }) => POI_CATEGORIES.indexOf(category) },
    ],
    filters: [
      {
        id: 'category',
        title: t('routes.poi.categoryLabel'),
        options: POI_CATEGORIES.map((value) => ({
          value,
          label: t(`routes.poi.category.${value}`),
        })),
        getValue: ({ category }) => category,
      },
    ],
  };
}
