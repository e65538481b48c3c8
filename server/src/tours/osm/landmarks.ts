import { expandBounds, getBounds } from '@forcella/core/geometry/bounds';
import { getDistanceM } from '@forcella/core/geometry/sphere';
import { findMinimum } from '@forcella/core/math/findMinimum';
import type { Coordinate } from '@forcella/core/model/track';
import type { LocalizedText } from '@forcella/core/tours/tourRecord';
import Flatbush from 'flatbush';

/** How close a line must come to visit a landmark. */
const VISIT_RADII_M = {
  peak: 50,
  saddle: 60,
  hut: 120,
  shelter: 120,
  lake: 60,
  waterfall: 100,
  gorge: 100,
  viewpoint: 50,
  castle: 100,
  restaurant: 60,
  parking: 100,
  busStop: 100,
  station: 150,
  town: 300,
  hamlet: 200,
  locality: 100,
};
export type TourLandmarkKind = keyof typeof VISIT_RADII_M;
type KindValues = Partial<Record<TourLandmarkKind, number>>;

const HIGHLIGHT_WEIGHTS: KindValues = {
  peak: 1,
  gorge: 0.9,
  hut: 0.85,
  castle: 0.8,
  waterfall: 0.8,
  lake: 0.7,
  viewpoint: 0.5,
  shelter: 0.4,
  saddle: 0.3,
};
const POND_WEIGHT = 0.25;
const MAX_POND_AREA_M2 = 10_000;
export const HIGHLIGHT_KINDS = Object.keys(HIGHLIGHT_WEIGHTS);

export const MAX_LANDMARK_DISTANCE_M = 2500;
const STOP_RADIUS_M = 300;
const LOCALITY_RADIUS_M = 1500;
/** The landmark kinds that can name a position, by priority, each with its maximum distance. */
const NAMING_RADII_M: KindValues[] = [
  { peak: VISIT_RADII_M.peak },
  { hut: VISIT_RADII_M.hut, shelter: VISIT_RADII_M.shelter },
  { saddle: VISIT_RADII_M.saddle },
  { town: 800, hamlet: 400 },
];
const VICINITY_RADII_M: KindValues = { town: MAX_LANDMARK_DISTANCE_M, hamlet: 800 };

export const STOP_KINDS = ['busStop', 'station'] as const;
export const TRAILHEAD_KINDS = ['parking', ...STOP_KINDS] as const;
export type TrailheadKind = (typeof TRAILHEAD_KINDS)[number];

export interface TourLandmark<Kind = TourLandmarkKind> extends Coordinate {
  /** The OpenStreetMap type and id, such as `n42`. */
  id: string;
  kind: Kind;
  /** Only a car park or a bus stop can have an empty one. */
  name: string;
  translations?: Partial<LocalizedText>;
  ele: number | null;
  areaM2: number;
  /** Points on the shore of a lake, or along a gorge. */
  outline?: Coordinate[];
}

export interface NearbyLandmark<Kind = TourLandmarkKind> {
  landmark: TourLandmark<Kind>;
  offsetM: number;
}

export interface LandmarkVisit extends NearbyLandmark {
  distanceAlongM: number;
}

export function isPond({ kind, areaM2 }: TourLandmark): boolean {
  return kind === 'lake' && areaM2 < MAX_POND_AREA_M2;
}

/** Returns the weight of `landmark` in a tour's score, from 0 to 1. */
export function getHighlightWeight(landmark: TourLandmark): number {
  return isPond(landmark) ? POND_WEIGHT : (HIGHLIGHT_WEIGHTS[landmark.kind] ?? 0);
}

export function isHighlight(landmark: TourLandmark): boolean {
  return getHighlightWeight(landmark) > 0;
}

/** Sorts by descending weight, then elevation, then area. */
export function compareHighlights(first: TourLandmark, second: TourLandmark): number {
  return (
    getHighlightWeight(second) - getHighlightWeight(first) ||
    (second.ele ?? 0) - (first.ele ?? 0) ||
    second.areaM2 - first.areaM2
  );
}

export function filterByKind<Kind extends TourLandmarkKind>(
  landmarks: readonly TourLandmark[],
  kinds: readonly Kind[],
): TourLandmark<Kind>[] {
  return landmarks.filter((landmark): landmark is TourLandmark<Kind> =>
    kinds.some((kind) => kind === landmark.kind),
  );
}

export function findNearest<Kind>(
  landmarks: readonly TourLandmark<Kind>[],
  coordinate: Coordinate,
  maxOffsetM: number,
): NearbyLandmark<Kind> | undefined {
  const landmark = findMinimum(landmarks, (candidate) => getDistanceM(candidate, coordinate));
  if (!landmark) return undefined;
  const offsetM = getDistanceM(landmark, coordinate);
  return offsetM <= maxOffsetM ? { landmark, offsetM } : undefined;
}

/** Returns what names `coordinate`: a highlight, the settlement it is in, or a place it is near. */
export function findLandmarkAt(
  landmarks: readonly TourLandmark[],
  coordinate: Coordinate,
): TourLandmark | undefined {
  const findWithin = (radiiM: KindValues) =>
    findMinimum(landmarks, (landmark) => {
      const fraction = getDistanceM(landmark, coordinate) / (radiiM[landmark.kind] ?? 0);
      return fraction <= 1 ? fraction : Infinity;
    });
  const landmark = NAMING_RADII_M.flatMap((radiiM) => findWithin(radiiM) ?? []).at(0);
  if (landmark) return landmark;
  // The nearest village can lie high above. A stop's name often begins with the right one.
  const stop = findNearest(
    filterByKind(landmarks, STOP_KINDS),
    coordinate,
    STOP_RADIUS_M,
  )?.landmark;
  const stopVillage = filterByKind(landmarks, ['town', 'hamlet']).find(({ name }) =>
    stop?.name.startsWith(`${name} `),
  );
  const place =
    stopVillage ??
    findWithin(VICINITY_RADII_M) ??
    findWithin({ locality: STOP_RADIUS_M }) ??
    (stop?.name ? stop : findWithin({ locality: LOCALITY_RADIUS_M }));
  return place ? { ...place, kind: 'locality' } : undefined;
}

/** Returns a function that lists the landmarks that a coordinate visits. One can be listed twice. */
export function createLandmarkLookup(landmarks: readonly TourLandmark[]) {
  const entries = landmarks.flatMap((landmark) =>
    (landmark.outline ?? [landmark]).map((point) => ({ landmark, point })),
  );
  const index = entries.length > 0 ? new Flatbush(entries.length) : undefined;
  for (const { landmark, point } of entries)
    index?.add(...expandBounds(getBounds([point]), VISIT_RADII_M[landmark.kind]));
  index?.finish();
  return ({ lat, lon }: Coordinate): NearbyLandmark[] =>
    (index?.search(lon, lat, lon, lat) ?? [])
      .map((entryIndex) => entries[entryIndex])
      .map(({ landmark, point }) => ({ landmark, offsetM: getDistanceM(point, { lat, lon }) }))
      .filter(({ landmark, offsetM }) => offsetM <= VISIT_RADII_M[landmark.kind]);
}

/** Returns the first closest approach of `line` to each named landmark on it, in order. */
export function listVisits(
  landmarks: readonly TourLandmark[],
  line: readonly Coordinate[],
): LandmarkVisit[] {
  const listNearby = createLandmarkLookup(landmarks.filter(({ name }) => name !== ''));
  const visits = new Map<string, LandmarkVisit>();
  let distanceAlongM = 0;
  line.forEach((point, index) => {
    if (index > 0) distanceAlongM += getDistanceM(line[index - 1], point);
    for (const { landmark, offsetM } of listNearby(point)) {
      // A hut is often mapped both as a node and as a building.
      const key = `${landmark.kind} ${landmark.name}`;
      if (offsetM < (visits.get(key)?.offsetM ?? Infinity) - 1)
        visits.set(key, { landmark, offsetM, distanceAlongM });
    }
  });
  return [...visits.values()].sort((first, second) => first.distanceAlongM - second.distanceAlongM);
}
