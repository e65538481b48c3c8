import { LANGUAGES } from '@forcella/core/model/language';
import type { PlaceKind } from '@forcella/core/model/placeKind';
import type { Coordinate } from '@forcella/core/model/track';
import {
  createPlaceSearchText,
  type PlaceNames,
  type PlaceRecord,
} from '@forcella/core/places/placeRecord';
import type { Tags } from '../ways/tags/tags';

const IMPORTANCE_BY_KIND: Record<PlaceKind, number> = {
  city: 90,
  town: 70,
  village: 55,
  hut: 50,
  peak: 40,
  saddle: 40,
  lake: 40,
  glacier: 35,
  hamlet: 35,
  lift: 35,
  station: 35,
  castle: 35,
  gorge: 35,
  waterfall: 30,
  shelter: 25,
  viewpoint: 25,
  cave: 25,
  locality: 20,
  restaurant: 20,
  campsite: 20,
  path: 20,
  church: 15,
  water: 15,
  stop: 10,
  parking: 10,
};
const ENCYCLOPEDIA_IMPORTANCE = 10;
const PEAK_IMPORTANCE_PER_M = 1 / 200;

const OTHER_NAME_KEY_PATTERN =
  /^((alt|short|official|loc|reg|int|old)_)?name(:[a-z]{2,3}(-[A-Z]\w+)?)?$/;
const WINTER_ROOM_VALUES = new Map<string | undefined, boolean>([
  ['yes', true],
  ['no', false],
]);

type NamedTags = Tags & { name: string };

export interface PlaceFeature extends Coordinate {
  kind: PlaceKind;
  tags: NamedTags;
  /** The `ele` tag, in metres. */
  ele: number | null;
  settlementTags: NamedTags | null;
}

/** OpenStreetMap separates several values with semicolons. */
function splitValues(text = ''): string[] {
  return text
    .split(';')
    .map((value) => value.trim())
    .filter(Boolean);
}

function getNames(tags: NamedTags): PlaceNames {
  const names: PlaceNames = { local: tags.name };
  for (const language of LANGUAGES) {
    const name = tags[`name:${language}`];
    if (name && name !== tags.name) names[language] = name;
  }
  return names;
}

/** The shown names come first, since the search text has a length limit. */
function listSearchedNames({ kind, tags }: PlaceFeature): string[] {
  const otherNames = Object.keys(tags)
    .filter((key) => OTHER_NAME_KEY_PATTERN.test(key))
    .map((key) => tags[key]);
  // People write "Pfälzer Hütte" and "Pfälzerhütte".
  const compound = kind === 'hut' ? tags.name.replace(/[ -](hütte|haus|alm)$/i, '$1') : undefined;
  return [...Object.values(getNames(tags)), compound, ...otherNames].flatMap(splitValues);
}

function getImportance({ kind, tags, ele }: PlaceFeature): number {
  const heightImportance = kind === 'peak' ? Math.max(0, ele ?? 0) * PEAK_IMPORTANCE_PER_M : 0;
  const encyclopediaImportance = (tags.wikidata ?? tags.wikipedia) ? ENCYCLOPEDIA_IMPORTANCE : 0;
  return Math.round(IMPORTANCE_BY_KIND[kind] + heightImportance + encyclopediaImportance);
}

function getWebsite(tags: Tags): string | undefined {
  const text = splitValues(tags.website ?? tags['contact:website'] ?? tags.url).at(0) ?? '';
  const url = URL.parse(text) ?? URL.parse(`https://${text}`);
  return url && /^https?:$/.test(url.protocol) && url.hostname.includes('.') ? url.href : undefined;
}

function getPhone(tags: Tags): string | undefined {
  const text = tags.phone ?? tags['contact:phone'] ?? tags['contact:mobile'] ?? tags.mobile;
  return text?.match(/[+(]?\d[\d ()./-]{4,}\d/)?.[0];
}

function getBedCount({ kind, tags }: PlaceFeature): number | undefined {
  if (kind !== 'hut' && kind !== 'shelter') return undefined;
  const text =
    tags.capacity ?? tags['capacity:persons'] ?? tags.beds ?? tags['capacity:beds'] ?? '';
  return /^\d{1,4}$/.test(text) ? Number(text) : undefined;
}

/** The elevation model cuts summits off, and a path has no single height. */
function getElevationM({ kind, ele }: PlaceFeature, terrainM?: number): number | undefined {
  if (kind === 'path') return undefined;
  return ele ?? (kind === 'peak' || terrainM === undefined ? undefined : Math.round(terrainM));
}

export function describePlace(feature: PlaceFeature, terrainM?: number): PlaceRecord {
  const { kind, lat, lon, tags, settlementTags } = feature;
  return {
    name: getNames(tags),
    kind,
    lat,
    lon,
    ele: getElevationM(feature, terrainM),
    settlement: settlementTags ? getNames(settlementTags) : undefined,
    phone: getPhone(tags),
    website: getWebsite(tags),
    season: tags.opening_hours,
    bedCount: getBedCount(feature),
    hasWinterRoom: WINTER_ROOM_VALUES.get(tags.winter_room),
    importance: getImportance(feature),
    searchText: createPlaceSearchText(listSearchedNames(feature)),
  };
}
