import type { Language } from '@forcella/core/model/language';
import type { LocalizedText } from '@forcella/core/tours/tourRecord';
import { isOnBicycle } from '../osm/assessDifficulty';
import { english } from './english';
import { createFormatters, getLandmarkName, mapLanguages } from './formatters';
import { german } from './german';
import { italian } from './italian';
import type { NearbyTrailhead, Relief, TourFacts, Wording } from './tourFacts';

/** The noise of a 30 m elevation model gives level ground about this much ascent. */
const MAX_FLAT_GRADIENT = 0.012;
const MAX_FLAT_ASCENT_M = 100;
/** A tour goes one way, up or down, if the other is at most this share of it. */
const MAX_COUNTER_SLOPE_SHARE = 0.1;
const MIN_SURFACE_SHARE = 0.07;
const MAX_SURFACE_COUNT = 3;
/** A closer car park or stop is right at the start or the end. */
const MIN_STATED_OFFSET_M = 120;
const MAX_START_OFFSET_M = 200;
/** A grade that covers more of the route is that of the whole route, and not of a section. */
const MAX_SECTION_SHARE = 0.9;

const WORDINGS = { de: german, en: english, it: italian };
const FORMATTERS = {
  de: createFormatters('de'),
  en: createFormatters('en'),
  it: createFormatters('it'),
};

function getRelief({ distanceM, ascentM, descentM, isRoundTrip }: TourFacts): Relief {
  const maxFlatM = Math.min(MAX_FLAT_ASCENT_M, distanceM * MAX_FLAT_GRADIENT);
  if (Math.max(ascentM, descentM) <= maxFlatM) return 'flat';
  // A round trip descends as much as it climbs, which needs no mention.
  if (isRoundTrip || descentM <= ascentM * MAX_COUNTER_SLOPE_SHARE) return 'uphill';
  return ascentM <= descentM * MAX_COUNTER_SLOPE_SHARE ? 'downhill' : 'mixed';
}

function describeAccess(facts: TourFacts, language: Language): string[] {
  const { activity, parking, stop, returnStop, distanceM } = facts;
  const wording = WORDINGS[language];
  const { formatDistance, formatMeters } = FORMATTERS[language];
  const formatOffset = ({ offsetM }: NearbyTrailhead) =>
    offsetM < MIN_STATED_OFFSET_M ? undefined : formatMeters(offsetM, 50);
  const sentences = [parking, stop].flatMap((trailhead) =>
    trailhead ? wording.describeTrailhead(trailhead.landmark, formatOffset(trailhead)) : [],
  );
  if (sentences.length === 0) sentences.push(wording.noTrailhead);
  if (facts.isRoundTrip) return sentences;
  if (returnStop)
    return [
      ...sentences,
      wording.describeReturnStop(returnStop.landmark, formatOffset(returnStop)),
    ];
  const isAscent = activity === 'climbing' || activity === 'skiTouring';
  return [
    ...sentences,
    isAscent ? wording.descentNotIncluded : wording.describeReturnWay(formatDistance(distanceM)),
  ];
}

/** A list needs no articles, whose gender the map does not give. */
function describeItinerary(
  { activity, itinerary, isRoundTrip, end }: TourFacts,
  language: Language,
): string[] {
  if (itinerary.length === 1 && itinerary[0].ways.length === 0) return [];
  const words = WORDINGS[language].itinerary;
  const { formatDistance, formatLandmark, formatList } = FORMATTERS[language];
  const numberNoun = isOnBicycle(activity) ? words.bikeRoute : words.trail;
  const endName = end && end.kind !== 'locality' ? getLandmarkName(end, language) : words.end;
  const lastName = isRoundTrip ? words.backAtStart : endName;
  const lines = itinerary.map(({ landmark, distanceAlongM, ways }) => {
    const name = landmark ? formatLandmark(landmark, words.kinds[landmark.kind]) : lastName;
    const wayNames = ways.map(({ text, isNumber }) => (isNumber ? `${numberNoun} ${text}` : text));
    const via = ways.length > 0 ? `, ${words.via} ${formatList(wayNames)}` : '';
    return `• ${formatDistance(distanceAlongM)}: ${name}${via}`;
  });
  return [[words.title, ...lines].join('\n')];
}

function describeEateries({ eateries }: TourFacts, language: Language): string[] {
  if (eateries.length === 0) return [];
  const names = eateries.map(({ landmark }) => getLandmarkName(landmark, language));
  return [WORDINGS[language].describeEateries(FORMATTERS[language].formatList(names))];
}

function describeSurfaces({ surfaces, distanceM }: TourFacts, wording: Wording): string[] {
  const mainSurfaces = surfaces
    .filter((surface) => surface.distanceM >= distanceM * MIN_SURFACE_SHARE)
    .slice(0, MAX_SURFACE_COUNT);
  return mainSurfaces.length > 0 ? [wording.describeSurfaces(mainSurfaces)] : [];
}

function describeClosures({ closures }: TourFacts, language: Language): string[] {
  if (closures.length === 0) return [];
  const { formatClosure, formatList } = FORMATTERS[language];
  return [WORDINGS[language].describeClosures(formatList(closures.map(formatClosure)))];
}

function describeDemands(facts: TourFacts, wording: Wording): string[] {
  const { activity, distanceM, expertGrade, hardest, ungradedDistanceM, bannedDistanceM } = facts;
  const sentences: string[] = [];
  if (expertGrade) sentences.push(wording.expertGrades[expertGrade]);
  // An easier grade of the ways would contradict the grade of the route.
  if (hardest && (!expertGrade || facts.difficulty === 'hard')) {
    const isAtStart = hardest.offsetM < MAX_START_OFFSET_M;
    const statesExtent =
      hardest.grade.level > 1 && hardest.distanceM < distanceM * MAX_SECTION_SHARE;
    sentences.push(wording.describeHardest(hardest, { isAtStart, statesExtent }));
  }
  if (ungradedDistanceM > 0) sentences.push(wording.describeUngraded(ungradedDistanceM));
  if (sentences.length === 0) sentences.push(wording.builtWaysOnly);
  if (bannedDistanceM > 0)
    sentences.push(wording.describeBan(bannedDistanceM, isOnBicycle(activity)));
  if (activity === 'skiTouring') sentences.push(wording.avalancheWarning);
  return sentences;
}

function composeDescription(facts: TourFacts, language: Language): string {
  const wording = WORDINGS[language];
  const end = facts.end?.name === facts.start?.name ? undefined : facts.end;
  return [
    [wording.describeCourse({ ...facts, end }), wording.describeRelief(getRelief(facts), facts)],
    describeAccess(facts, language),
    describeItinerary(facts, language),
    describeEateries(facts, language),
    [
      ...describeSurfaces(facts, wording),
      ...describeDemands(facts, wording),
      ...describeClosures(facts, language),
    ],
  ]
    .filter((sentences) => sentences.length > 0)
    .map((sentences) => sentences.join(' '))
    .join('\n\n');
}

/** Writes the course, how to get there and back, the way, where to eat, and what it demands. */
export function describeTour(facts: TourFacts): LocalizedText {
  return mapLanguages((language) => composeDescription(facts, language));
}
