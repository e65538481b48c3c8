import { containsCoordinate, expandBounds } from '@forcella/core/geometry/bounds';
import { getDistanceM } from '@forcella/core/geometry/sphere';
import type { PathWay } from '@forcella/core/junctions/splitWays';
import { findMinimum } from '@forcella/core/math/findMinimum';
import type { Bounds } from '@forcella/core/model/bounds';
import type { TourRecord } from '@forcella/core/tours/tourRecord';
import type { ElevationModel } from '../../elevation/elevationModel';
import { collectTourAttributes } from '../description/collectTourAttributes';
import { nameSuggestedTour } from '../description/tourNames';
import { createOsmTour, OSM_TOUR_ID_PREFIX } from '../osm/createOsmTour';
import { isHighlight, type TourLandmark } from '../osm/landmarks';
import type { TourSegment } from '../osm/routeRelation';
import { createActivityGraph, getBranchLine } from './activityGraph';
import { ACTIVITY_RULES, isDestination, type ActivityRules } from './activityRules';
import { createCellNetwork, type CellNetwork } from './cellNetwork';
import { createReturnSearch, findOutwardPaths } from './findLoops';
import { fitsActivity, rateLoop } from './rateLoop';
import { selectCandidates, type Candidate } from './selectCandidates';
import { filterPublicTrailheads, selectTrailheads, type Trailhead } from './trailheads';

/** How far a tour can reach beyond the cell of its destination. */
export const CELL_MARGIN_M = 12_000;
/** In the mountains a separate return can be too long, so a hike also tries a lower penalty. */
const HIKE_RETRACE_PENALTIES = [4, 0.7];
const RETRACE_PENALTIES = [2.5];
const MAX_LOOP_RETRACED_FRACTION = 0.6;

interface CellInput {
  /** Holds the destinations. `ways` and `landmarks` cover the margin too. */
  bounds: Bounds;
  ways: readonly PathWay[];
  landmarks: readonly TourLandmark[];
  /** The suggestions of the previous import. */
  publishedIds: ReadonlySet<string>;
  elevationModel: Pick<ElevationModel, 'getElevations'>;
}

function listCandidates(
  { bounds, landmarks, publishedIds }: CellInput,
  network: CellNetwork,
  trailheads: readonly Trailhead[],
  rules: ActivityRules,
): Candidate[] {
  const graph = createActivityGraph(network, rules);
  const penalties = rules.activity === 'hiking' ? HIKE_RETRACE_PENALTIES : RETRACE_PENALTIES;
  const destinations = landmarks.filter(
    (landmark) => isDestination(landmark, rules) && containsCoordinate(bounds, landmark),
  );
  return destinations.flatMap((destination) => {
    const getId = ({ landmark }: Trailhead) => `${rules.activity}-${destination.id}-${landmark.id}`;
    const isPublished = (trailhead: Trailhead) =>
      publishedIds.has(OSM_TOUR_ID_PREFIX + getId(trailhead));
    const outwardPaths = findOutwardPaths(graph, rules, destination, trailheads, isPublished);
    const findReturnPath = createReturnSearch(outwardPaths, rules);
    return outwardPaths.flatMap((outward) => {
      const loops = penalties.flatMap((penalty) => {
        const returnLinks = findReturnPath(outward, penalty);
        return (returnLinks && rateLoop(outward, returnLinks, network, rules)) ?? [];
      });
      const loop = findMinimum(loops, ({ score }) => -score);
      const { trailhead } = outward;
      return loop
        ? { ...loop, id: getId(trailhead), rules, trailhead, isPublished: isPublished(trailhead) }
        : [];
    });
  });
}

function listSegments({ branches }: Candidate): TourSegment[] {
  return branches.flatMap((branch) => {
    const line = getBranchLine(branch);
    const way = { attributes: branch.edge.way };
    return line.slice(1).map((to, index) => ({
      from: line[index],
      to,
      distanceM: getDistanceM(line[index], to),
      way,
    }));
  });
}

/** Resolves to the round trips to the highlights of one cell. Equal input gives equal tours. */
export async function suggestTours(input: CellInput): Promise<TourRecord[]> {
  const { bounds, ways, landmarks, publishedIds, elevationModel } = input;
  const publishedLandmarkIds = new Set([...publishedIds].flatMap((id) => id.split('-')));
  const trailheads = selectTrailheads(landmarks, publishedLandmarkIds);
  const network = await createCellNetwork(
    ways,
    expandBounds(bounds, CELL_MARGIN_M),
    [...landmarks.filter(isHighlight), ...trailheads.map(({ landmark }) => landmark)],
    elevationModel,
  );
  const publicTrailheads = filterPublicTrailheads(trailheads, network);
  const names = new Set<string>();

  async function buildTour(candidate: Candidate): Promise<TourRecord | undefined> {
    const { id, rules, highlight, retracedFraction, isPublished } = candidate;
    const tourLine = { activity: rules.activity, segments: listSegments(candidate), landmarks };
    const attributes = await collectTourAttributes(tourLine, elevationModel);
    // The candidate's ascent was an estimate from its nodes.
    if (!attributes || !fitsActivity(attributes, rules)) return undefined;
    const name = nameSuggestedTour(
      attributes,
      highlight,
      retracedFraction <= MAX_LOOP_RETRACED_FRACTION,
    );
    if (names.has(name.en) && !isPublished) return undefined;
    names.add(name.en);
    return createOsmTour({ id, source: 'suggested', name }, attributes);
  }

  return selectCandidates(
    ACTIVITY_RULES.map((rules) => listCandidates(input, network, publicTrailheads, rules)),
    buildTour,
  );
}
