import { getDistanceM } from '@forcella/core/geometry/sphere';
import type { Coordinate, Track } from '@forcella/core/model/track';
import { HIGHLIGHT_KINDS, isHighlight, type Landmark } from './routeRelation';

export const MAX_LANDMARK_DISTANCE_M = 1500;

/** How far from its mapped point one is still at a landmark. */
const RADII_M: Record<Landmark['kind'], number> = {
  peak: 50,
  saddle: 60,
  hut: 120,
  hamlet: 400,
  town: 800,
  locality: MAX_LANDMARK_DISTANCE_M,
};

function findNearest(landmarks: readonly Landmark[], coordinate: Coordinate): Landmark | undefined {
  return landmarks
    .map((landmark) => ({
      landmark,
      share: getDistanceM(landmark, coordinate) / RADII_M[landmark.kind],
    }))
    .filter(({ share }) => share <= 1)
    .sort((first, second) => first.share - second.share)
    .at(0)?.landmark;
}

/** Returns what names `coordinate`: a highlight, the settlement it is in, or a place it is near. */
export function findLandmarkAt(
  landmarks: readonly Landmark[],
  coordinate: Coordinate,
): Landmark | undefined {
  const places = landmarks.filter((landmark) => !isHighlight(landmark));
  const groups: Landmark[][] = [
    ...HIGHLIGHT_KINDS.map((kind) => landmarks.filter((landmark) => landmark.kind === kind)),
    places.filter(({ kind }) => kind !== 'locality'),
    places.map((place) => ({ ...place, kind: 'locality' })),
  ];
  return groups.flatMap((group) => findNearest(group, coordinate) ?? []).at(0);
}

/** Returns the summits, saddles and huts on `track`, in the order in which it reaches them. */
export function findHighlights(landmarks: readonly Landmark[], track: Track): Landmark[] {
  const highlights = landmarks
    .filter(isHighlight)
    .map((landmark) => ({
      landmark,
      index: track.findIndex((point) => getDistanceM(point, landmark) <= RADII_M[landmark.kind]),
    }))
    .filter(({ index }) => index >= 0)
    .sort((first, second) => first.index - second.index);
  // A hut is often mapped both as a node and as a building.
  return [...new Map(highlights.map(({ landmark }) => [landmark.name, landmark])).values()];
}
