import { common } from '../../i18n/de/common';
import { defineRouteList } from './listDefinitions';
import { queryItems } from './listQuery';

const ITEMS = [
  { name: 'Stage 10', activity: 'hiking', type: 'planned', distanceM: 40 },
  { name: 'Ötztaler Hütte', activity: 'skiTouring', type: 'planned', distanceM: 10 },
  {
    name: 'stage 2 🏔',
    activity: 'crossCountrySkiing',
    type: 'recorded',
    distanceM: 20,
    note: 'Steep scree',
  },
].map((item, index) => ({ ...item, createdAtMs: -index }));

const GERMAN_LIST = defineRouteList((key) => common.activity[key.split('.').at(-1)] ?? '');

function queryNames(searchText, sortOrderId = 'date', valueByFilterId = {}) {
  return queryItems(ITEMS, GERMAN_LIST, { searchText, sortOrderId, valueByFilterId }).map(
    ({ name }) => name,
  );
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
  ['ski', ['Ötztaler Hütte', 'stage 2 🏔']],
  ['stage wandern', ['Stage 10']],
  ['king', []],
])('searches for %s', (searchText, expected) => {
  expect(queryNames(searchText)).toEqual(expected);
});

it.each([
  [{ activity: 'skiTouring' }, ['Ötztaler Hütte']],
  [{ type: 'planned' }, ['Stage 10', 'Ötztaler Hütte']],
  [{ type: 'recorded', activity: 'hiking' }, []],
  [{ type: 'recorded', activity: undefined }, ['stage 2 🏔']],
])('filters by %j', (valueByFilterId, expected) => {
  expect(queryNames('', 'date', valueByFilterId)).toEqual(expected);
});
