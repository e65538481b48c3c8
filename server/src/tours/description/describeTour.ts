import type { Language } from '@forcella/core/model/language';
import type { LocalizedText } from '@forcella/core/tours/tourRecord';
import { isOnBicycle } from '../osm/assessDifficulty';
import { english } from './english';
import { createFormatters, getLandmarkName, mapLanguages } from './formatters';
import { german } from './german';
import { italian } from './italian';
import type {
  NearbyTrailhead,
  ProfileShape,
  TourAttributes,
  DescriptionTemplates,
} from './tourAttributes';

/** A tour is flat up to 1.2% and 100 m of ascent, which is the noise of a 30 m elevation model. */
const MAX_FLAT_GRADIENT = 0.012;
const MAX_FLAT_ASCENT_M = 100;
/** A tour is `uphill` if its descent is at most 10% of its ascent, and `downhill` in reverse. */
const MAX_COUNTER_SLOPE_FRACTION = 0.1;
const MIN_SURFACE_FRACTION = 0.07;
const MAX_SURFACE_COUNT = 3;
/** A car park or stop within 120 m is described as at the start or the end. */
const MIN_STATED_OFFSET_M = 120;
const MAX_START_OFFSET_M = 200;
/** A grade's extent is stated only if it covers less than 90% of the route. */
const MAX_SECTION_FRACTION = 0.9;

const TEMPLATES = { de: german, en: english, it: italian };
const FORMATTERS = {
  de: createFormatters('de'),
  en: createFormatters('en'),
  it: createFormatters('it'),
};

function getRelief({ distanceM, ascentM, descentM, isRoundTrip }: TourAttributes): ProfileShape {
  const maxFlatM = Math.min(MAX_FLAT_ASCENT_M, distanceM * MAX_FLAT_GRADIENT);
  if (Math.max(ascentM, descentM) <= maxFlatM) return 'flat';
  // A round trip descends as much as it climbs, which needs no mention.
  if (isRoundTrip || descentM <= ascentM * MAX_COUNTER_SLOPE_FRACTION) return 'uphill';
  return ascentM <= descentM * MAX_COUNTER_SLOPE_FRACTION ? 'downhill' : 'mixed';
}

function describeAccess(attributes: TourAttributes, language: Language): string[] {
  const { activity, parking, stop, returnStop, distanceM } = attributes;
  const templates = TEMPLATES[language];
  const { formatDistance, formatMeters } = FORMATTERS[language];
  const formatOffset = ({ offsetM }: NearbyTrailhead) =>
    offsetM < MIN_STATED_OFFSET_M ? undefined : formatMeters(offsetM, 50);
  const sentences = [parking, stop].flatMap((trailhead) =>
    trailhead ? templates.describeTrailhead(trailhead.landmark, formatOffset(trailhead)) : [],
  );
  if (sentences.length === 0) sentences.push(templates.noTrailhead);
  if (attributes.isRoundTrip) return sentences;
  if (returnStop)
    return [
      ...sentences,
      templates.describeReturnStop(returnStop.landmark, formatOffset(returnStop)),
    ];
  const isAscent = activity === 'climbing' || activity === 'skiTouring';
  return [
    ...sentences,
    isAscent
      ? templates.descentNotIncluded
      : templates.describeReturnWay(formatDistance(distanceM)),
  ];
}

/** A list needs no articles, whose gender the map does not give. */
function describeItinerary(
  { activity, itinerary, isRoundTrip, end }: TourAttributes,
  language: Language,
): string[] {
  if (itinerary.length === 1 && itinerary[0].ways.length === 0) return [];
  const words = TEMPLATES[language].itinerary;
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

function describeEateries({ eateries }: TourAttributes, language: Language): string[] {
  if (eateries.length === 0) return [];
  const names = eateries.map(({ landmark }) => getLandmarkName(landmark, language));
  return [TEMPLATES[language].describeEateries(FORMATTERS[language].formatList(names))];
}

function describeSurfaces(
  { surfaces, distanceM }: TourAttributes,
  templates: DescriptionTemplates,
): string[] {
  const mainSurfaces = surfaces
    .filter((surface) => surface.distanceM >= distanceM * MIN_SURFACE_FRACTION)
    .slice(0, MAX_SURFACE_COUNT);
  return mainSurfaces.length > 0 ? [templates.describeSurfaces(mainSurfaces)] : [];
}

function describeClosures({ closures }: TourAttributes, language: Language): string[] {
  if (closures.length === 0) return [];
  const { formatClosure, formatList } = FORMATTERS[language];
  return [TEMPLATES[language].describeClosures(formatList(closures.map(formatClosure)))];
}

function describeRequirements(
  attributes: TourAttributes,
  templates: DescriptionTemplates,
): string[] {
  const { activity, distanceM, expertGrade, hardest, ungradedDistanceM, bannedDistanceM } =
    attributes;
  const sentences: string[] = [];
  if (expertGrade) sentences.push(templates.expertGrades[expertGrade]);
  // An easier grade of the ways would contradict the grade of the route.
  if (hardest && (!expertGrade || attributes.difficulty === 'hard')) {
    const isAtStart = hardest.offsetM < MAX_START_OFFSET_M;
    const statesExtent =
      hardest.grade.level > 1 && hardest.distanceM < distanceM * MAX_SECTION_FRACTION;
    sentences.push(templates.describeHardest(hardest, { isAtStart, statesExtent }));
  }
  if (ungradedDistanceM > 0) sentences.push(templates.describeUngraded(ungradedDistanceM));
  if (sentences.length === 0) sentences.push(templates.builtWaysOnly);
  if (bannedDistanceM > 0)
    sentences.push(templates.describeBan(bannedDistanceM, isOnBicycle(activity)));
  if (activity === 'skiTouring') sentences.push(templates.avalancheWarning);
  return sentences;
}

function composeDescription(attributes: TourAttributes, language: Language): string {
  const templates = TEMPLATES[language];
  const end = attributes.end?.name === attributes.start?.name ? undefined : attributes.end;
  return [
    [
      templates.describeCourse({ ...attributes, end }),
      templates.describeRelief(getRelief(attributes), attributes),
    ],
    describeAccess(attributes, language),
    describeItinerary(attributes, language),
    describeEateries(attributes, language),
    [
      ...describeSurfaces(attributes, templates),
      ...describeRequirements(attributes, templates),
      ...describeClosures(attributes, language),
    ],
  ]
    .filter((sentences) => sentences.length > 0)
    .map((sentences) => sentences.join(' '))
    .join('\n\n');
}

/** Returns paragraphs on the course, access, itinerary, restaurants and requirements. */
export function describeTour(attributes: TourAttributes): LocalizedText {
  return mapLanguages((language) => composeDescription(attributes, language));
}
