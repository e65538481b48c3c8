import { RADIANS_PER_DEGREE } from '@forcella/core/geometry/angles';
import { METERS_PER_DEGREE } from '@forcella/core/geometry/sphere';
import { sumValues } from '@forcella/core/math/sumValues';
import { getTrackStatistics } from '@forcella/core/statistics/trackStatistics';
import type { Way } from '@forcella/core/ways/way';
import { mergeFootprints, type Footprint } from '../catalog/footprint';
import { estimateEffortMin } from '../osm/effort';
import {
  compareHighlights,
  getHighlightWeight,
  isHighlight,
  type TourLandmark,
} from '../osm/landmarks';
import type { Link } from './activityGraph';
import {
  isDestination,
  isInTraffic,
  isWaymarked,
  MAX_DIP_M,
  type ActivityRules,
} from './activityRules';
import type { NetworkBranch } from './cellNetwork';
import type { OutwardPath } from './findLoops';

const MIN_SCENIC_SCORE = 0.62;
const MAX_STEEP_FRACTION = 0.1;
const MAX_TRAFFIC_FRACTION = 0.05;
/** This fraction at each end of a tour is its approach. */
const APPROACH_FRACTION = 0.2;
const WEIGHTS = {
  highlights: 0.8,
  scenicScore: 4,
  waymarks: 1,
  retracing: 1.2,
  roundness: 1,
  durationDeviation: 1,
};

export interface Loop {
  /** Without their nodes, which would make the whole network part of a message between threads. */
  branches: Pick<NetworkBranch, 'edge' | 'isForward'>[];
  footprint: Footprint;
  /** The destination with the highest weight, preferably outside the approaches. */
  highlight: TourLandmark;
  /** 0 for a ring, and 1 for the same way out and back. */
  retracedFraction: number;
  score: number;
}

function isWithin(value: number, { min, max }: { min: number; max: number }): boolean {
  return value >= min && value <= max;
}

export function fitsActivity(
  { distanceM, ascentM, durationMin }: Record<'distanceM' | 'ascentM' | 'durationMin', number>,
  rules: ActivityRules,
): boolean {
  return (
    isWithin(distanceM, rules.distancesM) &&
    isWithin(durationMin, rules.durationsMin) &&
    isWithin(ascentM / distanceM, rules.ascentFractions)
  );
}

/** Returns 1 for a circle, and 0 for a loop that encloses no area. */
function getRoundness(branches: readonly NetworkBranch[], distanceM: number): number {
  const { lat: originLat } = branches[0].source.coordinate;
  const areaDeg2 = sumValues(
    branches.map(
      ({ source: { coordinate: from }, target: { coordinate: to } }) =>
        (to.lon - from.lon) * ((from.lat + to.lat) / 2 - originLat),
    ),
  );
  const areaM2 =
    Math.abs(areaDeg2) * METERS_PER_DEGREE ** 2 * Math.cos(originLat * RADIANS_PER_DEGREE);
  return Math.sqrt(4 * Math.PI * areaM2) / distanceM;
}

/** In the order of `compareHighlights`. */
function listHighlights(links: readonly Link[]): TourLandmark[] {
  const landmarks = links.flatMap(({ target }) => target.landmarks.map(({ landmark }) => landmark));
  return [...new Set(landmarks)].filter(isHighlight).sort(compareHighlights);
}

function trimApproaches(links: readonly Link[], distanceM: number): Link[] {
  let distanceAlongM = 0;
  return links.filter(({ lengthM }) => {
    distanceAlongM += lengthM;
    return Math.min(distanceAlongM, distanceM - distanceAlongM) >= distanceM * APPROACH_FRACTION;
  });
}

/** Scores a round trip. Returns `undefined` if it violates a limit for suggestions. */
export function rateLoop(
  { links: outwardLinks, trailhead }: OutwardPath,
  returnLinks: readonly Link[],
  rules: ActivityRules,
): Loop | undefined {
  const links = [...outwardLinks, ...returnLinks];
  const distanceM = sumValues(links.map(({ lengthM }) => lengthM));
  const scenicScore = sumValues(links.map(({ scenicM }) => scenicM)) / distanceM;
  const steepFraction = sumValues(links.map(({ steepM }) => steepM)) / distanceM;
  if (scenicScore < MIN_SCENIC_SCORE || steepFraction > MAX_STEEP_FRACTION) return undefined;
  if (!isWithin(distanceM, rules.distancesM)) return undefined;

  const branches = links.flatMap((link) => link.branches);
  const getWayFraction = (isCounted: (way: Way, rules: ActivityRules) => boolean) =>
    sumValues(branches.map(({ edge, lengthM }) => (isCounted(edge.way, rules) ? lengthM : 0))) /
    distanceM;
  if (getWayFraction(isInTraffic) > MAX_TRAFFIC_FRACTION) return undefined;

  const track = branches.map(({ source }) => ({
    lat: source.coordinate.lat,
    lon: source.coordinate.lon,
    ele: source.elevationM,
  }));
  if (track.some(({ ele }) => ele < track[0].ele - MAX_DIP_M)) return undefined;
  // Smoothing cuts the top off a climb that has few nodes.
  const ascentM = track.reduce(
    (maxM, { ele }) => Math.max(maxM, ele - track[0].ele),
    getTrackStatistics(track).ascentM,
  );
  const durationMin = estimateEffortMin(rules.activity, distanceM, ascentM);
  if (!fitsActivity({ distanceM, ascentM, durationMin }, rules)) return undefined;

  const halves = [outwardLinks, returnLinks].map((half) =>
    mergeFootprints(half.map((link) => link.cellKeys)),
  );
  const footprint = mergeFootprints(halves);
  const retracedFraction = 2 - (2 * footprint.size) / sumValues(halves.map(({ size }) => size));
  if (retracedFraction > rules.maxRetracedFraction) return undefined;

  const highlights = listHighlights(links);
  // Each further highlight adds less.
  const highlightScore = sumValues(
    highlights.map((landmark, index) => getHighlightWeight(landmark) / (index + 1)),
  );
  const score =
    WEIGHTS.highlights * highlightScore +
    WEIGHTS.scenicScore * (scenicScore + trailhead.quality) +
    WEIGHTS.waymarks * getWayFraction(isWaymarked) +
    WEIGHTS.roundness * getRoundness(branches, distanceM) -
    WEIGHTS.retracing * retracedFraction -
    WEIGHTS.durationDeviation * Math.abs(Math.log(durationMin / rules.durationsMin.ideal));
  const [highlight] = [...listHighlights(trimApproaches(links, distanceM)), ...highlights].filter(
    (landmark) => isDestination(landmark, rules),
  );
  return {
    branches: branches.map(({ edge, isForward }) => ({ edge, isForward })),
    footprint,
    highlight,
    retracedFraction,
    score,
  };
}
