import { findMinimum } from '@forcella/core/math/findMinimum';
import {
  createPathSearch,
  listPathEdges,
  type SearchLabel,
} from '@forcella/core/routing/pathSearch';
import { getCoveredFraction, mergeFootprints } from '../catalog/footprint';
import { isOnBicycle } from '../osm/assessDifficulty';
import type { TourLandmark } from '../osm/landmarks';
import type { ActivityGraph, Junction, Link } from './activityGraph';
import { MAX_DIP_M, type ActivityRules } from './activityRules';
import type { Trailhead } from './trailheads';

/** The way out is about this fraction of a tour. */
const MIN_OUTWARD_FRACTION = 0.3;
const MAX_OUTWARD_FRACTION = 0.5;
/**
 * An outward path with a mean scenic score below this is rejected before its return is searched.
 */
const MIN_OUTWARD_SCENIC_SCORE = 0.52;
/** One trailhead is tried in each of this many ranges of distance. */
const DISTANCE_BAND_COUNT = 6;
/** The cost of each metre by which a tour misses its destination. */
const ARRIVAL_OFFSET_COST = 20;
/** Bikes pass a sight, and everybody passes a lake, so no spur leads closer. */
const PASSING_OFFSET_COST = 2;

interface Label extends SearchLabel<Junction, Link> {
  distanceM: number;
  scenicM: number;
  minElevationM: number;
  maxElevationM: number;
}

export interface OutwardPath {
  trailhead: Trailhead;
  links: Link[];
}

function createStartLabel(node: Junction, cost = 0): Label {
  return {
    node,
    cost,
    edge: null,
    previous: null,
    distanceM: 0,
    scenicM: 0,
    minElevationM: node.elevationM,
    maxElevationM: node.elevationM,
  };
}

function extendLabel(previous: Label, link: Link, node: Junction, costFactor = 1): Label {
  return {
    node,
    cost: previous.cost + link.cost * costFactor,
    edge: link,
    previous,
    distanceM: previous.distanceM + link.lengthM,
    scenicM: previous.scenicM + link.scenicM,
    minElevationM: Math.min(previous.minElevationM, node.elevationM),
    maxElevationM: Math.max(previous.maxElevationM, node.elevationM),
  };
}

/** Returns the cheapest label of each junction within half a tour of `startLabels`. */
function searchAround(startLabels: Label[], side: 'incoming' | 'outgoing', rules: ActivityRules) {
  const { addLabel, settleNext, settledLabels } = createPathSearch<Label>();
  for (const label of startLabels) addLabel(label);
  const maxDistanceM = rules.distancesM.max * MAX_OUTWARD_FRACTION;
  for (let label = settleNext(); label; label = settleNext()) {
    for (const link of label.node[side]) {
      const node = side === 'incoming' ? link.source : link.target;
      if (label.distanceM + link.lengthM <= maxDistanceM && !settledLabels.has(node))
        addLabel(extendLabel(label, link, node));
    }
  }
  return settledLabels;
}

/** Searches against the direction of travel, so one search serves every trailhead. */
function searchBackward(graph: ActivityGraph, destination: TourLandmark, rules: ActivityRules) {
  const isPassed = destination.kind === 'lake' || isOnBicycle(rules.activity);
  const offsetCost = isPassed ? PASSING_OFFSET_COST : ARRIVAL_OFFSET_COST;
  const startLabels = (graph.get(destination) ?? []).map(({ junction, offsetM }) =>
    createStartLabel(junction, offsetM * offsetCost),
  );
  return searchAround(startLabels, 'incoming', rules);
}

/** Whether a tour that starts at `label` can suit the activity, whatever its way back. */
function isViableStart(label: Label, rules: ActivityRules): boolean {
  const { node, distanceM, scenicM, minElevationM, maxElevationM } = label;
  return (
    distanceM > 0 &&
    scenicM >= distanceM * MIN_OUTWARD_SCENIC_SCORE &&
    node.elevationM - minElevationM <= MAX_DIP_M &&
    maxElevationM - minElevationM <= (distanceM / MAX_OUTWARD_FRACTION) * rules.ascentFractions.max
  );
}

/** Returns the ways to `destination` from the best trailhead at each distance, and those required. */
export function findOutwardPaths(
  graph: ActivityGraph,
  rules: ActivityRules,
  destination: TourLandmark,
  trailheads: readonly Trailhead[],
  isRequired: (trailhead: Trailhead) => boolean,
): OutwardPath[] {
  const labels = searchBackward(graph, destination, rules);
  const minDistanceM = rules.distancesM.min * MIN_OUTWARD_FRACTION;
  const bandSize =
    Math.log((rules.distancesM.max * MAX_OUTWARD_FRACTION) / minDistanceM) / DISTANCE_BAND_COUNT;
  const options = trailheads.flatMap((trailhead) => {
    const entry = graph.get(trailhead.landmark)?.find(({ junction }) => labels.has(junction));
    const label = entry && labels.get(entry.junction);
    if (!label || !isViableStart(label, rules)) return [];
    const bandIndex = Math.floor(Math.log(label.distanceM / minDistanceM) / bandSize);
    const score = label.scenicM / label.distanceM + trailhead.quality;
    return { trailhead, label, bandIndex, score };
  });
  const bestOptions = Array.from({ length: DISTANCE_BAND_COUNT }, (_, index) =>
    findMinimum(options, ({ bandIndex, score }) => (bandIndex === index ? -score : Infinity)),
  );
  return options
    .filter((option) => bestOptions.includes(option) || isRequired(option.trailhead))
    .map(({ trailhead, label }) => ({ trailhead, links: listPathEdges(label).reverse() }));
}

/**
 * Returns a function that finds the way back for one of `paths`. A stretch on or beside the way out
 * costs `1 + retracePenalty` times as much. Each call searches backward from the trailhead, with
 * the costs without surcharge as its lower bound.
 */
export function createReturnSearch(paths: readonly OutwardPath[], rules: ActivityRules) {
  const getEnd = ({ links }: OutwardPath) => links[links.length - 1].target;
  const lowerBounds = searchAround(
    paths.map((path) => createStartLabel(getEnd(path))),
    'outgoing',
    rules,
  );
  return (outward: OutwardPath, retracePenalty: number): Link[] | undefined => {
    const { addLabel, settleNext, settledLabels } = createPathSearch<Label>();
    const outwardFootprint = mergeFootprints(outward.links.map(({ footprint }) => footprint));
    const goal = getEnd(outward);
    addLabel(createStartLabel(outward.links[0].source));
    for (let label = settleNext(); label; label = settleNext()) {
      if (label.node === goal) return listPathEdges(label).reverse();
      if (label.distanceM > rules.distancesM.max * (1 - MIN_OUTWARD_FRACTION)) continue;
      for (const link of label.node.incoming) {
        const lowerBound = lowerBounds.get(link.source);
        if (!lowerBound || settledLabels.has(link.source)) continue;
        const costFactor =
          1 + retracePenalty * getCoveredFraction(link.footprint, outwardFootprint);
        addLabel(extendLabel(label, link, link.source, costFactor), lowerBound.cost);
      }
    }
    return undefined;
  };
}
