import { findUnusedName } from './findUnusedName';

it.each([
  ['Region 1', []],
  ['Region 1', ['Region 2']],
  ['Region 3', ['Region 2', 'Region 1', 'Rätikon']],
])('proposes %s beside %j', (expectedName, names) => {
  const regions = names.map((name) => ({ name }));
  expect(findUnusedName(regions, (number) => `Region ${number}`)).toBe(expectedName);
});
