import type { Place } from '../api/places';
import { getDistanceM } from '../geometry/sphere';
import { findMinimum } from '../math/findMinimum';
import type { Language } from '../model/language';
import { PLACE_KINDS, type PlaceKind } from '../model/placeKind';
import type { Poi } from '../model/poi';
import type { Coordinate } from '../model/track';
import type { PlaceRecord } from './placeRecord';

/** The import merges features of one name within about this distance. */
const MAX_RECORD_OFFSET_M = 400;

/** The map draws guideposts and rescue points, which the search does not list. */
export type FoundKind = PlaceKind | 'guidepost' | 'rescuePoint' | 'point';

const KINDS_BY_MAP_KIND = new Map<unknown, FoundKind>([
  ...PLACE_KINDS.map((kind) => [kind, kind] as const),
  ['spring', 'water'],
  ['drinkingWater', 'water'],
  ['waterName', 'lake'],
  ['busStop', 'stop'],
  ['liftStation', 'lift'],
  ['guidepost', 'guidepost'],
  ['rescuePoint', 'rescuePoint'],
]);

/** What the search lists and the place card shows. `name` is empty for an unnamed map feature. */
export type FoundPlace = Omit<Place, 'kind'> &
  ({ kind: FoundKind } | ({ kind: 'poi' } & Pick<Poi, 'id' | 'category'>));

/** Converts a feature of the base map's `points` layer. */
export function convertMapPoint(
  properties: Record<string, unknown>,
  coordinate: Coordinate,
  language: Language,
): FoundPlace {
  const { kind, ele } = properties;
  const name = properties[`name_${language}`] ?? properties.name;
  return {
    ...coordinate,
    kind: KINDS_BY_MAP_KIND.get(kind) ?? 'point',
    name: typeof name === 'string' ? name : '',
    ele: typeof ele === 'number' ? ele : undefined,
  };
}

/** Returns the record of a map feature. A hut and its bus stop can share their name. */
export function findPlaceRecord(
  records: readonly PlaceRecord[],
  place: FoundPlace,
): PlaceRecord | null {
  const namesakes = records.filter(
    (record) =>
      Object.values(record.name).includes(place.name) &&
      getDistanceM(record, place) <= MAX_RECORD_OFFSET_M,
  );
  return findMinimum(
    namesakes,
    (record) =>
      getDistanceM(record, place) + (record.kind === place.kind ? 0 : MAX_RECORD_OFFSET_M),
  );
}
