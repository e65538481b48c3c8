import { expandBounds, getBounds } from '@forcella/core/geometry/bounds';
import { sumValues } from '@forcella/core/math/sumValues';
import Flatbush from 'flatbush';
import { filterByKind, TRAILHEAD_KINDS, type TourLandmark } from '../osm/landmarks';
import type { CellNetwork } from './cellNetwork';

/** Car parks and stops this close to each other serve the same start. */
const CLUSTER_RADIUS_M = 150;
/** 1,500 m² hold about 60 cars. A smaller car park is often private without an access tag. */
const LARGE_PARKING_AREA_M2 = 1500;
const FEATURE_QUALITY = 0.05;

export interface Trailhead {
  landmark: TourLandmark;
  /**
   * Added to the scenic score: `FEATURE_QUALITY` each for a stop, a car park, its name and its
   * size.
   */
  quality: number;
}

function isKnownPublic({ name, areaM2 }: TourLandmark): boolean {
  return name !== '' || areaM2 >= LARGE_PARKING_AREA_M2;
}

function getQuality(cluster: readonly TourLandmark[]): number {
  const parkings = filterByKind(cluster, ['parking']);
  const features = [
    parkings.length < cluster.length,
    parkings.length > 0,
    parkings.some(({ name }) => name !== ''),
    sumValues(parkings.map(({ areaM2 }) => areaM2)) >= LARGE_PARKING_AREA_M2,
  ];
  return features.filter(Boolean).length * FEATURE_QUALITY;
}

/** Returns one trailhead for each cluster of car parks and stops, and each one of `requiredIds`. */
export function selectTrailheads(
  landmarks: readonly TourLandmark[],
  requiredIds: ReadonlySet<string>,
): Trailhead[] {
  const candidates = filterByKind(landmarks, TRAILHEAD_KINDS).sort(
    (first, second) =>
      Number(isKnownPublic(second)) - Number(isKnownPublic(first)) || second.areaM2 - first.areaM2,
  );
  if (candidates.length === 0) return [];
  const index = new Flatbush(candidates.length);
  for (const { lat, lon } of candidates) index.add(lon, lat);
  index.finish();

  const clusteredLandmarks = new Set<TourLandmark>();
  return candidates.flatMap((landmark) => {
    const isClustered = clusteredLandmarks.has(landmark);
    if (isClustered && !requiredIds.has(landmark.id)) return [];
    const cluster = index
      .search(...expandBounds(getBounds([landmark]), CLUSTER_RADIUS_M))
      .map((candidateIndex) => candidates[candidateIndex]);
    if (!isClustered) cluster.forEach((member) => clusteredLandmarks.add(member));
    return { landmark, quality: getQuality(cluster) };
  });
}

/** Drops the small car parks that no public road passes: a forest road is mostly closed to cars. */
export function filterPublicTrailheads(
  trailheads: readonly Trailhead[],
  { nodes }: CellNetwork,
): Trailhead[] {
  const roadsideLandmarks = new Set(
    nodes
      .filter(
        (node) =>
          node.landmarks.length > 0 &&
          node.branches.some(({ edge }) => edge.way.traffic !== 'none'),
      )
      .flatMap(({ landmarks }) => landmarks.map(({ landmark }) => landmark)),
  );
  return trailheads.filter(
    ({ landmark }) => isKnownPublic(landmark) || roadsideLandmarks.has(landmark),
  );
}
