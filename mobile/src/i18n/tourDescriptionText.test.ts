import { createFormatter } from './formatter';
import { formatTourDescription } from './tourDescriptionText';

const IMPERIAL_FORMATTER = createFormatter('en-GB', 'imperial');

it.each([
  ['10.3\u00a0km', '6.4\u00a0mi'],
  ['10,3\u00a0km', '6.4\u00a0mi'],
  ['Horn (2,359\u00a0m).', 'Horn (7,740\u00a0ft).'],
  ['Horn (2.359\u00a0m).', 'Horn (7,740\u00a0ft).'],
  ['8\u00a0km: trail 53, 150\u00a0m', '5.0\u00a0mi: trail 53, 492\u00a0ft'],
  ['Loipe 5 km', 'Loipe 5 km'],
])('formats "%s" as "%s" in imperial units', (description, expected) => {
  expect(formatTourDescription({ description, source: 'mapped' }, IMPERIAL_FORMATTER)).toBe(
    expected,
  );
});

it.each([
  ['editorial', 'imperial'],
  ['suggested', 'metric'],
])('keeps the description of source %s in %s units', (source, unitSystem) => {
  const description = '8\u00a0km';
  const formatter = createFormatter('en-GB', unitSystem);
  expect(formatTourDescription({ description, source }, formatter)).toBe(description);
});
