import type { Activity } from '@forcella/core/model/activity';
import type { ScaleGrade } from '../osm/assessDifficulty';
import type { TourLandmark, TrailheadKind } from '../osm/landmarks';
import type { TourSurface } from '../osm/surfaces';
import { createFormatters, getTrailheadName } from './formatters';
import type { DescriptionTemplates } from './tourAttributes';

const { formatMeters, formatDistance, formatLandmark, formatList } = createFormatters('en');

const TOUR_NOUNS: Record<Activity, string> = {
  hiking: 'hike',
  mountainBiking: 'mountain bike ride',
  skiTouring: 'ski tour',
  climbing: 'climb',
  walking: 'walk',
  running: 'run',
  cycling: 'bike ride',
  roadCycling: 'road ride',
  nordicWalking: 'Nordic walking route',
  crossCountrySkiing: 'cross-country ski trail',
};

const SURFACES: Record<TourSurface, string> = {
  paved: 'paved surfaces',
  gravel: 'gravel',
  road: 'roads',
  track: 'forest and farm tracks',
  footway: 'footpaths',
  trail: 'trails',
};

const PREPOSITIONS: Partial<Record<TourLandmark['kind'], string>> = {
  peak: 'on the summit of',
  saddle: 'at',
  hut: 'at',
  shelter: 'at',
  town: 'in',
  hamlet: 'in',
};

const SAC_ADVICE = [
  'easy walking on good paths',
  'mountain trails that call for sure footing',
  'exposed in places, so you need sure footing and a head for heights',
  'exposed alpine terrain where you need your hands and mountain experience',
  'demanding alpine terrain with scrambling, for very experienced mountaineers',
  'very exposed climbing terrain, for expert alpinists only',
];
const MTB_ADVICE = [
  'smooth riding without obstacles',
  'small roots and stones',
  'larger roots, stones and low steps',
  'rock gardens, high steps and tight switchbacks, for skilled riders',
  'very steep and rocky, for experts only',
  'extreme terrain that few can ride',
  'not rideable',
];
const PISTE_GRADES = ['easy', 'intermediate', 'difficult', 'very difficult'];

function formatLocation(landmark: TourLandmark): string {
  return `${PREPOSITIONS[landmark.kind] ?? 'near'} ${formatLandmark(landmark)}`;
}

const TRAILHEAD_NOUNS = { parking: 'car park', busStop: 'bus stop', station: 'station' };

function formatTrailhead(landmark: TourLandmark<TrailheadKind>): string {
  const { kind } = landmark;
  const name = getTrailheadName(landmark);
  return name ? `the ${TRAILHEAD_NOUNS[kind]} “${name}”` : `the ${TRAILHEAD_NOUNS[kind]}`;
}

function formatGrade({ scale, level }: ScaleGrade): string {
  if (scale === 'sac') return `T${level} on the SAC scale: ${SAC_ADVICE[level - 1]}`;
  if (scale === 'mtb') return `S${level} on the singletrail scale: ${MTB_ADVICE[level]}`;
  return `“${PISTE_GRADES[level - 1]}”`;
}

export const english: DescriptionTemplates = {
  describeCourse({ activity, isRoundTrip, start, end, distanceM }) {
    const distance = formatDistance(distanceM);
    const subject = `This ${distance} ${TOUR_NOUNS[activity]}`;
    if (isRoundTrip) {
      return `${subject} ${start ? `starts and ends ${formatLocation(start)}` : 'ends where it starts'}.`;
    }
    if (start && end)
      return `${subject} starts ${formatLocation(start)} and ends ${formatLocation(end)}.`;
    if (start) return `${subject} starts ${formatLocation(start)}.`;
    if (end) return `${subject} ends ${formatLocation(end)}.`;
    return `This ${TOUR_NOUNS[activity]} is ${distance} long, one way.`;
  },
  describeRelief(relief, { ascentM, descentM, maxElevationM }) {
    const [ascent, descent] = [formatMeters(ascentM), formatMeters(descentM)];
    const top = formatMeters(maxElevationM, 1);
    return {
      flat: 'It is almost level throughout.',
      uphill: `You climb about ${ascent} and reach a height of ${top}.`,
      downhill: `It is downhill nearly all the way, with about ${descent} of descent.`,
      mixed: `You climb about ${ascent} and descend ${descent}; the highest point is at ${top}.`,
    }[relief];
  },
  describeTrailhead(landmark, distance) {
    const verb = landmark.kind === 'parking' ? 'By car, use' : 'By public transport, get off at';
    return `${verb} ${formatTrailhead(landmark)} ${distance ? `${distance} from` : 'at'} the start.`;
  },
  noTrailhead: 'There is no car park or stop near the start, so allow time to get there.',
  describeReturnStop: (landmark, distance) =>
    `To get back, use ${formatTrailhead(landmark)} ${distance ? `${distance} from` : 'at'} the end.`,
  describeReturnWay: (distance) =>
    `There is no stop near the end; going back the same way adds ${distance}.`,
  descentNotIncluded: 'The way back down is not included: plan it before you set off.',
  itinerary: {
    title: 'The way:',
    kinds: {
      peak: 'summit',
      saddle: 'pass',
      hut: 'hut',
      shelter: 'unstaffed hut',
      lake: 'lake',
      waterfall: 'waterfall',
      gorge: 'gorge',
      viewpoint: 'viewpoint',
      castle: 'castle',
    },
    backAtStart: 'back at the start',
    end: 'the end',
    via: 'along',
    trail: 'trail',
    bikeRoute: 'route',
  },
  describeEateries: (list) => `Food and drink on the way: ${list}. Check the opening times.`,
  describeClosures: (periods) => `Part of the route is closed at times: ${periods}.`,
  describeSurfaces(surfaces) {
    if (surfaces.length === 1)
      return `You are on ${SURFACES[surfaces[0].surface]} for practically the whole way.`;
    const parts = surfaces.map(
      ({ surface, distanceM }) => `${formatDistance(distanceM)} on ${SURFACES[surface]}`,
    );
    return `Expect ${formatList(parts)}.`;
  },
  expertGrades: {
    EE: 'The Italian Alpine Club grades the route EE: for experienced hikers only.',
    EEA: 'The Italian Alpine Club grades the route EEA: only for experienced hikers with via ferrata equipment.',
  },
  describeHardest({ grade, distanceM, offsetM }, { isAtStart, statesExtent }) {
    const position = isAtStart ? 'right at the start' : `after ${formatDistance(offsetM)}`;
    const distance = formatDistance(distanceM);
    if (grade.scale === 'viaFerrata') {
      return `The route includes ${distance} of via ferrata, beginning ${position}. You need a harness, a via ferrata set and a helmet.`;
    }
    const extent = statesExtent ? ` It applies to ${distance} in all, beginning ${position}.` : '';
    return `The highest recorded grade is ${formatGrade(grade)}.${extent}`;
  },
  describeUngraded: (distanceM) =>
    `No difficulty is recorded for ${formatDistance(distanceM)} of the route, so it may be harder than shown.`,
  describeBan: (distanceM, isOnBicycle) =>
    isOnBicycle
      ? `According to the map, riding is not allowed on ${formatDistance(distanceM)}; follow the local signs.`
      : `The map shows ${formatDistance(distanceM)} as private or closed; follow the local signs.`,
  builtWaysOnly: 'The route keeps to roads, tracks and made paths throughout.',
  avalancheWarning: 'Check the avalanche bulletin, and carry a transceiver, shovel and probe.',
};
