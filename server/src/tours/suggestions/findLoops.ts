import { findMinimum } from '@forcella/core/math/findMinimum';
import { mergeFootprints } from '../catalog/footprint';
import { isOnBicycle } from '../osm/assessDifficulty';
import type { TourLandmark } from '../osm/landmarks';
import type { ActivityGraph, Junction, Link } from './activityGraph';
import { MAX_DIP_M, type ActivityRules } from './activityRules';
import { LinkSearch, packGraph } from './linkSearch';
import type { Trailhead } from './trailheads';

/** The outward path is 30% to 50% of a tour's length. */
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
/** The offset cost for bike tours and for lakes. It is low, so that no dead-end spur is added. */
const PASSING_OFFSET_COST = 2;

export interface OutwardPath {
  trailhead: Trailhead;
  links: Link[];
}

/** Whether a tour that starts at `junction` can suit the activity, whatever its way back. */
function isViableStart(
  search: LinkSearch,
  { index, elevationM }: Junction,
  rules: ActivityRules,
): boolean {
  const distanceM = search.distancesM[index];
  const minElevationM = search.minElevationsM[index];
  return (
    distanceM > 0 &&
    search.scenicLengthsM[index] >= distanceM * MIN_OUTWARD_SCENIC_SCORE &&
    elevationM - minElevationM <= MAX_DIP_M &&
    search.maxElevationsM[index] - minElevationM <=
      (distanceM / MAX_OUTWARD_FRACTION) * rules.ascentFractions.max
  );
}

function getEnd({ links }: OutwardPath): Junction {
  return links[links.length - 1].target;
}

export function createLoopFinder(
  graph: ActivityGraph,
  rules: ActivityRules,
  trailheads: readonly Trailhead[],
) {
  const packedGraph = packGraph(graph);
  const forwardSearch = new LinkSearch(packedGraph, 'forward');
  const backwardSearch = new LinkSearch(packedGraph, 'backward');
  const minDistanceM = rules.distancesM.min * MIN_OUTWARD_FRACTION;
  const maxDistanceM = rules.distancesM.max * MAX_OUTWARD_FRACTION;
  const bandSize = Math.log(maxDistanceM / minDistanceM) / DISTANCE_BAND_COUNT;
  const starts = trailheads.flatMap((trailhead) =>
    (graph.entrances.get(trailhead.landmark) ?? []).map(({ junction }) => ({
      trailhead,
      junction,
    })),
  );
  const startIndexes = new Int32Array(starts.map(({ junction }) => junction.index));

  /** Lists the closest entrance that `backwardSearch` has reached, for each trailhead that has one. */
  function listReachedStarts() {
    const { costs } = backwardSearch;
    return starts
      .filter((_, index) => costs[startIndexes[index]] < Infinity)
      .filter(({ trailhead }, index, all) => index === 0 || all[index - 1].trailhead !== trailhead);
  }

  /**
   * Returns the ways to `destination` from the best trailhead at each distance, and those required.
   * It searches against the direction of travel, so one search serves every trailhead.
   */
  function findOutwardPaths(
    destination: TourLandmark,
    isRequired: (trailhead: Trailhead) => boolean,
  ): OutwardPath[] {
    const isPassed = destination.kind === 'lake' || isOnBicycle(rules.activity);
    const offsetCost = isPassed ? PASSING_OFFSET_COST : ARRIVAL_OFFSET_COST;
    const entrances = graph.entrances.get(destination) ?? [];
    backwardSearch.findPaths(
      entrances.map(({ junction, offsetM }) => ({ junction, cost: offsetM * offsetCost })),
      maxDistanceM,
    );
    const { distancesM, scenicLengthsM } = backwardSearch;
    const options = listReachedStarts().flatMap(({ trailhead, junction }) => {
      if (!isViableStart(backwardSearch, junction, rules)) return [];
      const distanceM = distancesM[junction.index];
      const bandIndex = Math.floor(Math.log(distanceM / minDistanceM) / bandSize);
      const score = scenicLengthsM[junction.index] / distanceM + trailhead.quality;
      return { trailhead, junction, bandIndex, score };
    });
    const bestOptions = Array.from({ length: DISTANCE_BAND_COUNT }, (_, index) =>
      findMinimum(options, ({ bandIndex, score }) => (bandIndex === index ? -score : Infinity)),
    );
    return options
      .filter((option) => bestOptions.includes(option) || isRequired(option.trailhead))
      .map(({ trailhead, junction }) => ({ trailhead, links: backwardSearch.listLinks(junction) }));
  }

  /**
   * Returns the ways back of each of `paths`, one for each of `retracePenalties` that has one. A
   * stretch on or beside the way out costs `1 + penalty` times as much. Each search runs backward
   * from the trailhead, with the costs without penalty as its lower bounds.
   */
  function findReturnPaths(
    paths: readonly OutwardPath[],
    retracePenalties: readonly number[],
  ): Link[][][] {
    forwardSearch.findPaths(
      paths.map((path) => ({ junction: getEnd(path), cost: 0 })),
      maxDistanceM,
    );
    return paths.map((outward) => {
      const junction = getEnd(outward);
      const penalizedFootprint = mergeFootprints(outward.links.map(({ cellKeys }) => cellKeys));
      return retracePenalties.flatMap((penalty) => {
        backwardSearch.findPaths(
          [{ junction: outward.links[0].source, cost: 0 }],
          rules.distancesM.max * (1 - MIN_OUTWARD_FRACTION),
          { junction, lowerBounds: forwardSearch.costs, penalizedFootprint, penalty },
        );
        return backwardSearch.costs[junction.index] < Infinity
          ? [backwardSearch.listLinks(junction)]
          : [];
      });
    });
  }

  return { findOutwardPaths, findReturnPaths };
}
