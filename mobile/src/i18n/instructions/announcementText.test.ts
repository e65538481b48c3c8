import { createTurn } from '@forcella/test/builders/guidedRoute';
import { createFakeDevice } from '@forcella/test/fakes/fakeDevice';
import { createObservable } from '../../events/observable';
import { createLocalizationStore } from '../../stores/localization/localizationStore';
import { formatAnnouncement } from './announcementText';

function formatText(announcement, locale = 'en', units = 'metric') {
  const device = { ...createFakeDevice(), getLanguageTags: () => ['de-CH'] };
  const localization = createLocalizationStore(createObservable({ locale, units }), device);
  return formatAnnouncement(localization.getState(), announcement);
}

function createDecisionAhead(overrides) {
  return {
    type: 'decisionAhead',
    decision: createTurn(0, 'left'),
    pathLabel: null,
    distanceM: 38,
    junctionOrdinal: 1,
    chainedDecision: null,
    continuationM: null,
    ...overrides,
  };
}

describe('formatAnnouncement', () => {
  it('does not say "straight ahead" for a way back whose first turn is due', () => {
    const direction = { bearingDeg: 0, relativeDeg: 0 };
    expect(formatText({ type: 'connector', distanceM: 300, direction, isAtDecision: true })).toBe(
      'The way to the route is 300 metres long.',
    );
  });

  it.each([
    ['en', 'In 40 metres, at the second junction, turn left, then turn right.'],
    ['de', 'In 40 Metern an der zweiten Abzweigung links abbiegen, dann rechts abbiegen.'],
    ['it', 'Tra 40 metri, al secondo bivio svolta a sinistra, poi svolta a destra.'],
  ])('counts junctions and chains turns in %s', (locale, expected) => {
    const announcement = createDecisionAhead({
      junctionOrdinal: 2,
      chainedDecision: createTurn(20, 'right'),
    });
    expect(formatText(announcement, locale)).toBe(expected);
  });

  it.each([
    ['en', 'The route is 80 metres behind you on your left, to the south-west.'],
    ['de', 'Die Route liegt 80 Meter links hinter dir, Richtung Südwesten.'],
    ['it', 'Il percorso è a 80 metri dietro di te sulla sinistra, verso sud-ovest.'],
  ])('gives the way to the route by side and compass point in %s', (locale, expected) => {
    const direction = { bearingDeg: 230, relativeDeg: -130 };
    expect(formatText({ type: 'approaching', distanceM: 83, direction }, locale)).toBe(expected);
  });

  it.each([
    [990, 'en', 'metric', 'one kilometre'],
    [1240, 'de', 'metric', '1,2 Kilometer'],
    [1_234_000, 'it', 'metric', '1234 chilometri'],
    [25, 'en', 'imperial', '80 feet'],
    [1609, 'de', 'imperial', 'eine Meile'],
    [800, 'it', 'imperial', '0,5 miglia'],
  ])('speaks %d m in %s and %s units as "%s"', (distanceM, locale, units, expected) => {
    expect(formatText({ type: 'remainder', distanceM, ascentM: 0 }, locale, units)).toContain(
      ` ${expected}`,
    );
  });

  it('speaks the ascent as a minimum when heights are missing', () => {
    expect(
      formatText({ type: 'remainder', distanceM: 5000, ascentM: 300, isAscentMinimum: true }),
    ).toBe('You have 5 kilometres and at least 300 metres of ascent to go.');
  });

  it('counts the junctions between a turn and the one chained to it', () => {
    const chainedDecision = createTurn(150, 'right', { precedingJunctionsM: [60] });
    expect(formatText(createDecisionAhead({ chainedDecision }))).toBe(
      'In 40 metres, turn left, then at the second junction, turn right.',
    );
  });

  it.each([
    ['en', 'In 40 metres, take the third exit at the roundabout.'],
    ['de', 'In 40 Metern im Kreisverkehr die dritte Ausfahrt nehmen.'],
    ['it', 'Tra 40 metri, alla rotonda prendi la terza uscita.'],
  ])("gives a roundabout's exit number in %s", (locale, expected) => {
    const decision = createTurn(0, 'left', { isRoundabout: true, exitNumber: 3 });
    expect(formatText(createDecisionAhead({ decision }), locale)).toBe(expected);
  });

  it('gives the direction at a roundabout with no exit number', () => {
    const decision = createTurn(0, 'left', { isRoundabout: true });
    expect(formatText(createDecisionAhead({ decision }))).toBe(
      'In 40 metres, turn left at the roundabout.',
    );
  });

  it('keeps a path name with template syntax as text', () => {
    const pathName = '{{next}} $t(common.ok) $&';
    const announcement = createDecisionAhead({ pathLabel: { kind: 'name', text: pathName } });
    expect(formatText(announcement)).toBe(`In 40 metres, turn left onto ${pathName}.`);
  });

  it('gives the kind, distance and length of a hazard', () => {
    const notice = { type: 'warning', hazard: 'viaFerrata', lengthM: 310 };
    expect(formatText({ type: 'noticeAhead', notice, distanceM: 50 })).toBe(
      'Caution: in 50 metres, via ferrata, for 300 metres.',
    );
  });

  it('names the hardest section and how far ahead it lies', () => {
    expect(formatText({ type: 'hardestSection', hazard: 'T4', distanceM: 6310 })).toBe(
      'Hardest part of the route: alpine section, T4. It begins in 6.3 kilometres.',
    );
  });

  it('names the hardest section again at its last exit', () => {
    const notice = { type: 'lastExit', hazard: 'viaFerrata' };
    expect(formatText({ type: 'noticeAhead', notice, distanceM: 50 })).toBe(
      'Caution: in 50 metres, last junction to avoid the hardest part. Further on: via ferrata.',
    );
  });
});
