import { POI_CATEGORIES, type Poi } from '@forcella/core/model/poi';
import type { RouteSummary } from '@forcella/core/model/route';
import { foldWords } from '@forcella/core/tours/searchText';

export interface ListItem {
  id: string;
  name: string;
  note?: string;
  createdAtMs: number;
}

export interface SortOrder<Item> {
  id: 'date' | 'name' | 'distance' | 'ascent' | 'category';
  /** The list is sorted by ascending key. */
  getKey: (item: Item) => number | string;
}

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

export const ROUTE_SORT_ORDERS: SortOrder<RouteSummary>[] = [
  ...COMMON_SORT_ORDERS,
  { id: 'distance', getKey: ({ distanceM }) => -distanceM },
  { id: 'ascent', getKey: ({ ascentM }) => -ascentM },
];

export const POI_SORT_ORDERS: SortOrder<Poi>[] = [
  ...COMMON_SORT_ORDERS,
  { id: 'category', getKey: ({ category }) => POI_CATEGORIES.indexOf(category) },
];

/** Items are immutable, so each is folded once and not on every keystroke. */
const foldedTextByItem = new WeakMap<ListItem, string>();

function getFoldedText(item: ListItem): string {
  const text = foldedTextByItem.get(item) ?? foldWords(`${item.name} ${item.note ?? ''}`).join(' ');
  foldedTextByItem.set(item, text);
  return text;
}

function filterItems<Item extends ListItem>(items: readonly Item[], searchText: string): Item[] {
  const terms = foldWords(searchText);
  // Folding drops emoji and punctuation, so a search for only those is literal.
  if (terms.length === 0) return items.filter(({ name }) => name.includes(searchText.trim()));
  return items.filter((item) => terms.every((term) => getFoldedText(item).includes(term)));
}

/** Returns the items whose name or note holds every word of `searchText`, in `sortOrder`. */
export function queryItems<Item extends ListItem>(
  items: readonly Item[],
  searchText: string,
  sortOrder: SortOrder<Item>,
): Item[] {
  return filterItems(items, searchText)
    .map((item, index) => ({ item, index, key: sortOrder.getKey(item) }))
    .sort((first, second) => {
      if (first.key === second.key) return first.index - second.index;
      return first.key < second.key ? -1 : 1;
    })
    .map(({ item }) => item);
}
