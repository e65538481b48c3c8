import { queryItems, ROUTE_SORT_ORDERS } from './listQuery';

const ITEMS = [
  { name: 'Stage 10', createdAtMs: 4, distanceM: 40 },
  { name: 'Ötztaler Hütte', createdAtMs: 3, distanceM: 10 },
  { name: 'stage 2 🏔', createdAtMs: 2, distanceM: 20, note: 'Steep scree' },
];

function queryNames(searchText, sortOrderId = 'date') {
  const sortOrder = ROUTE_SORT_ORDERS.find(({ id }) => id === sortOrderId);
  return queryItems(ITEMS, searchText, sortOrder).map(({ name }) => name);
}

it.each([
  ['date', ['Stage 10', 'Ötztaler Hütte', 'stage 2 🏔']],
  ['name', ['Ötztaler Hütte', 'stage 2 🏔', 'Stage 10']],
  ['distance', ['Stage 10', 'stage 2 🏔', 'Ötztaler Hütte']],
])('sorts by %s', (sortOrderId, expected) => {
  expect(queryNames('', sortOrderId)).toEqual(expected);
});

it.each([
  ['huette OTZ', ['Ötztaler Hütte']],
  ['scree', ['stage 2 🏔']],
  ['🏔', ['stage 2 🏔']],
  ['stage lake', []],
])('searches for %s', (searchText, expected) => {
  expect(queryNames(searchText)).toEqual(expected);
});
