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

export interface ListFilter<Item> {
  id: 'activity' | 'type' | 'category';
  title: string;
  options: { value: string; label: string; icon?: string }[];
  getValue: (item: Item) => string;
}

export interface ListDefinition<Item> {
  /** The first is the default. */
  sortOrders: SortOrder<Item>[];
  filters: ListFilter<Item>[];
}

export interface ListQuery {
  searchText: string;
  valueByFilterId: Partial<Record<ListFilter<never>['id'], string>>;
  sortOrderId?: SortOrder<never>['id'];
}

export const UNFILTERED_QUERY: ListQuery = { searchText: '', valueByFilterId: {} };

/** Items are immutable, so each is folded once and not on every keystroke. */
const foldedTextByItem = new WeakMap<ListItem, string>();

function getFoldedText(item: ListItem): string {
  const text = foldedTextByItem.get(item) ?? foldWords(`${item.name} ${item.note ?? ''}`).join(' ');
  foldedTextByItem.set(item, text);
  return text;
}

/**
 * `term` is also matched against each option's `value`, so "ski" finds `crossCountrySkiing` in
 * German too.
 */
function findNamedValues<Item>({ options }: ListFilter<Item>, term: string): string[] {
  return options
    .filter(({ value, label }) =>
      foldWords(`${label} ${value.replace(/[A-Z]/g, ' $&')}`).some((word) => word.startsWith(term)),
    )
    .map(({ value }) => value);
}

function createTermMatcher<Item extends ListItem>(filters: ListFilter<Item>[], term: string) {
  const namedValues = filters.map((filter) => findNamedValues(filter, term));
  return (item: Item) =>
    getFoldedText(item).includes(term) ||
    filters.some(({ getValue }, index) => namedValues[index].includes(getValue(item)));
}

function searchItems<Item extends ListItem>(
  items: readonly Item[],
  filters: ListFilter<Item>[],
  searchText: string,
): Item[] {
  const matchers = foldWords(searchText).map((term) => createTermMatcher(filters, term));
  // Folding drops emoji and punctuation, so a search for only those is literal.
  if (matchers.length === 0) return items.filter(({ name }) => name.includes(searchText.trim()));
  return items.filter((item) => matchers.every((isMatch) => isMatch(item)));
}

export function getSortOrder<Item>({ sortOrders }: ListDefinition<Item>, query: ListQuery) {
  return sortOrders.find(({ id }) => id === query.sortOrderId) ?? sortOrders[0];
}

/**
 * Returns the sorted items that pass the filters and match every word of the search text, by their
 * name, their note, or a value such as their activity.
 */
export function queryItems<Item extends ListItem>(
  items: readonly Item[],
  definition: ListDefinition<Item>,
  query: ListQuery,
): Item[] {
  const { searchText, valueByFilterId } = query;
  const activeFilters = definition.filters.filter(({ id }) => valueByFilterId[id] !== undefined);
  const { getKey } = getSortOrder(definition, query);
  return searchItems(items, definition.filters, searchText)
    .filter((item) =>
      activeFilters.every(({ id, getValue }) => getValue(item) === valueByFilterId[id]),
    )
    .map((item, index) => ({ item, index, key: getKey(item) }))
    .sort((first, second) => {
      if (first.key === second.key) return first.index - second.index;
      return first.key < second.key ? -1 : 1;
    })
    .map(({ item }) => item);
}
