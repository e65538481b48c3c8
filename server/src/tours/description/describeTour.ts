import type { LocalizedText } from '@forcella/core/tours/tourRecord';
import { isOnBicycle } from '../osm/assessDifficulty';
import { HIGHLIGHT_KINDS } from '../osm/routeRelation';
import { english } from './english';
import { german } from './german';
import { italian } from './italian';
import type { Relief, TourFacts, Wording } from './tourFacts';

/** The noise of a 30 m elevation model gives level ground about this much ascent. */
const MAX_FLAT_GRADIENT = 0.012;
const MAX_FLAT_ASCENT_M = 100;
/** A tour goes one way, up or down, if the other is at most this share of it. */
const MAX_COUNTER_SLOPE_SHARE = 0.1;
const MIN_SURFACE_SHARE = 0.07;
const MAX_SURFACE_COUNT = 3;
const MAX_HIGHLIGHTS_PER_KIND = 6;
const MAX_START_OFFSET_M = 200;
/** A grade that covers more of the route is that of the whole route, and not of a section. */
const MAX_SECTION_SHARE = 0.9;

function getRelief({ distanceM, ascentM, descentM }: TourFacts): Relief {
  const maxFlatM = Math.min(MAX_FLAT_ASCENT_M, distanceM * MAX_FLAT_GRADIENT);
  if (Math.max(ascentM, descentM) <= maxFlatM) return 'flat';
  if (descentM <= ascentM * MAX_COUNTER_SLOPE_SHARE) return 'uphill';
  return ascentM <= descentM * MAX_COUNTER_SLOPE_SHARE ? 'downhill' : 'mixed';
}

function describeRoute(facts: TourFacts, wording: Wording): string[] {
  const { start, end, highlights, distanceM } = facts;
  const highlightSentences = HIGHLIGHT_KINDS.flatMap((kind) => {
    const landmarks = highlights
      .filter(({ name }) => name !== start?.name && name !== end?.name)
      .filter((landmark) => landmark.kind === kind)
      .slice(0, MAX_HIGHLIGHTS_PER_KIND);
    return landmarks.length > 0 ? wording.describeHighlights(kind, landmarks) : [];
  });
  const surfaces = facts.surfaces
    .filter((surface) => surface.distanceM >= distanceM * MIN_SURFACE_SHARE)
    .slice(0, MAX_SURFACE_COUNT);
  return [
    ...highlightSentences,
    ...(surfaces.length > 0 ? [wording.describeSurfaces(surfaces)] : []),
  ];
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

function composeDescription(facts: TourFacts, wording: Wording): string {
  const end = facts.end?.name === facts.start?.name ? undefined : facts.end;
  return [
    [wording.describeCourse({ ...facts, end }), wording.describeRelief(getRelief(facts), facts)],
    describeRoute(facts, wording),
    describeDemands(facts, wording),
  ]
    .filter((sentences) => sentences.length > 0)
    .map((sentences) => sentences.join(' '))
    .join('\n\n');
}

/** Writes three paragraphs: the course, what lies on the way, and what it demands. */
export function describeTour(facts: TourFacts): LocalizedText {
  return {
    de: composeDescription(facts, german),
    en: composeDescription(facts, english),
    it: composeDescription(facts, italian),
  };
}
