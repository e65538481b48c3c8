import type { Activity } from '@forcella/core/model/activity';
import { foldWords } from '@forcella/core/tours/searchText';
import type { Tags } from '../../ways/tags/tags';
import { parseCaiGrade } from '../../ways/tags/grades';
import { ACTIVITIES_BY_ROUTE } from '../../ways/tags/routes';
import { filterByKind, type TourLandmark } from './landmarks';
import type { RouteRelation } from './routeRelation';

const ACTIVITIES_BY_PISTE_TYPE = new Map<string, Activity>([
  ['skitour', 'skiTouring'],
  ['nordic', 'crossCountrySkiing'],
  ['hike', 'walking'],
]);

/** The hard grades of the CAI scale: for experts with and without via ferrata equipment. */
const EXPERT_GRADES = ['EEA', 'EE'] as const;
export type ExpertGrade = (typeof EXPERT_GRADES)[number];

/** Mappers' notes that a route goes on, in English, German and Italian. */
const UNFINISHED_NOTE = /continu|incomplet|fortsetz|unvollst/i;
/** A line that is shorter than this fraction of the `distance` tag is only a part of its route. */
const MIN_DISTANCE_FRACTION = 0.7;
/** A longer line retraces a loop with a gap. A tag in miles, at 1.61, still passes. */
const MAX_DISTANCE_FRACTION = 1.75;
const END_NAME_SEPARATOR = / [-–] /;
const END_KINDS = ['peak', 'saddle', 'hut', 'shelter', 'town', 'hamlet', 'locality'] as const;

export function getActivity({ tags, ways }: RouteRelation): Activity | undefined {
  const { route = '' } = tags;
  if (route === 'bicycle' && /road|rac(e|ing)/.test(tags['bicycle:type'] ?? ''))
    return 'roadCycling';
  if (route !== 'piste' && route !== 'ski') return ACTIVITIES_BY_ROUTE.get(route);
  const wayTypes = new Set(ways.flatMap(({ attributes }) => attributes.pisteType ?? []));
  return ACTIVITIES_BY_PISTE_TYPE.get(tags['piste:type'] ?? [...wayTypes].join(';'));
}

/** Returns a `ref` such as "401A" or "E5". One with no digit only abbreviates the name. */
export function getRouteNumber({ ref = '' }: Tags): string | undefined {
  return /^(?=.*\d)[\w. /-]{1,10}$/.exec(ref)?.[0];
}

/** Italian routes carry the Alpine Club's grade, often where their ways have none. */
export function getExpertGrade(tags: Tags): ExpertGrade | undefined {
  return EXPERT_GRADES.find((grade) => grade === parseCaiGrade(tags.cai_scale));
}

/** Whether the tags say that the route is unfinished, unused or a link of a node network. */
export function isUnusableRoute(tags: Tags, distanceM: number): boolean {
  const taggedDistanceM = Number(/^[\d.]+(?=( ?km)?$)/.exec(tags.distance ?? '')?.[0]) * 1000;
  return (
    UNFINISHED_NOTE.test(tags.fixme ?? '') ||
    /proposed|abandoned|disused|closed/.test(tags.state ?? '') ||
    tags['network:type'] === 'node_network' ||
    distanceM < taggedDistanceM * MIN_DISTANCE_FRACTION ||
    (tags.roundtrip === 'yes' && distanceM > taggedDistanceM * MAX_DISTANCE_FRACTION)
  );
}

function findLandmarkByName(
  landmarks: readonly TourLandmark[],
  text = '',
): TourLandmark | undefined {
  const terms = foldWords(text);
  return filterByKind(landmarks, END_KINDS).find(({ name }) => {
    const nameTerms = foldWords(name);
    return nameTerms.length > 0 && nameTerms.every((term) => terms.includes(term));
  });
}

/** Whether the `name` tag is more than a list of waypoints, such as "Steg - Malbun". */
export function hasProperName({ name }: Tags): boolean {
  return name !== undefined && !END_NAME_SEPARATOR.test(name);
}

/** Locates the ends that a name such as "Steg - Malbun" gives, or else the `from` and `to` tags. */
export function findNamedEnds({ tags, landmarks }: RouteRelation): {
  start?: TourLandmark;
  end?: TourLandmark;
} {
  const nameParts = tags.name?.split(END_NAME_SEPARATOR) ?? [];
  const endNames = nameParts.length > 1 ? nameParts : [tags.from, tags.to];
  return {
    start: findLandmarkByName(landmarks, endNames.at(0)),
    end: findLandmarkByName(landmarks, endNames.at(-1)),
  };
}
