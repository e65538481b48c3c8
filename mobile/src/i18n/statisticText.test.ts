import { createObservable } from '../events/observable';
import { createLocalizationStore } from '../stores/localization/localizationStore';
import { formatClimb, formatSpokenArrivalTime } from './statisticText';

const formatter = { formatElevation: (elevationM) => `${elevationM} m` };

it.each([
  [0, 'complete', '0 m'],
  [285, 'partial', '≥285 m'],
  [0, 'partial', '–'],
  [0, 'none', '–'],
])('shows a climb of %i m with coverage %s as %s', (climbM, coverage, expected) => {
  expect(formatClimb(formatter, climbM, coverage)).toBe(expected);
});

it.each([
  [6, '14:00'],
  [30, 'tomorrow at 14:00'],
  [54, 'in 2 days at 14:00'],
])('gives a screen reader an arrival %i h after 8:00 as %s', (durationHours, expected) => {
  const settings = createObservable({ locale: 'system', units: 'metric' });
  const store = createLocalizationStore(settings, { getLanguageTags: () => ['en-GB'] });
  const nowMs = Date.parse('2027-07-01T08:00');
  expect(formatSpokenArrivalTime(store.getState(), nowMs, durationHours * 3600)).toBe(expected);
});
