import { analyzePoints, analyzeWayChain } from '@forcella/test/builders/analysis';
import { createObservable } from '../events/observable';
import { createLocalizationStore } from '../stores/localization/localizationStore';
import { formatFindingDetails, formatFindingTitle, summarizeDifficulty } from './analysisText';

function createLocalization(languageTag = 'en-GB') {
  const settings = createObservable({ locale: 'system', units: 'metric' });
  return createLocalizationStore(settings, { getLanguageTags: () => [languageTag] }).getState();
}

describe('summarizeDifficulty', () => {
  const { t } = createLocalization();
  const FORMAT_1 = { kind: 'street', surface: null, footAccess: 'unknown' };

  it.each([
    ['Up to T2', [{ sacGrade: 2 }, { kind: 'street' }]],
    ['Up to T3 (EE, experts only)', [{ sacGrade: 2, caiGrade: 'EE' }]],
    ['T2, partly ungraded', [{ sacGrade: 2 }, {}]],
    ['T4 or harder', [{ sacGrade: 4 }, FORMAT_1]],
    ['Paved', [{ kind: 'street' }]],
    ['Roads and wide tracks', [{ kind: 'street' }, { kind: 'track' }]],
    ['Difficulty partly unknown', [{ kind: 'street' }, FORMAT_1]],
  ])('says "%s"', (text, ways) => {
    expect(summarizeDifficulty(t, analyzeWayChain(ways)).text).toBe(text);
  });

  it('says that nothing is known without tiles', () => {
    expect(summarizeDifficulty(t, analyzePoints('0,0 500,0', []))).toEqual({
      text: 'Difficulty unknown',
      isCertain: false,
    });
  });
});

describe('formatFindingTitle', () => {
  it.each([
    ['en-GB', {}, 'Closed from 15\u00a0March to 15\u00a0September'],
    ['de-DE', {}, 'Gesperrt vom 15.\u00a0März bis 15.\u00a0September'],
    [
      'it-IT',
      { firstDay: '12-15', lastDay: '02-29' },
      'Chiuso dal 15\u00a0dicembre al 29\u00a0febbraio',
    ],
    [
      'en-GB',
      { firstDay: '2026-05-04', lastDay: '2027-04-30' },
      'Closed from 4 May 2026 to 30 Apr 2027',
    ],
    ['en-GB', { firstDay: '01-01', lastDay: '12-31', weekdays: [6, 0] }, 'Closed on Sat, Sun'],
  ])('gives the period of a closure in %s for %j', (languageTag, period, title) => {
    const closure = {
      mode: 'foot',
      firstDay: '03-15',
      lastDay: '09-15',
      weekdays: null,
      ...period,
    };
    const [finding] = analyzeWayChain([{ closures: [closure] }]).findings;
    expect(formatFindingTitle(createLocalization(languageTag), finding, 'hiking')).toBe(title);
  });
});

it('tells how long a finding is and where it begins', () => {
  const [finding] = analyzeWayChain([{}, { sacGrade: 4 }, {}, {}, { sacGrade: 4 }]).findings;
  expect(formatFindingDetails(createLocalization(), finding)).toBe(
    'After 200\u00a0m · 400\u00a0m in 2 parts',
  );
});
