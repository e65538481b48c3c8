import { containsCoordinate, expandBounds } from '@forcella/core/geometry/bounds';
import { getDistanceM } from '@forcella/core/geometry/sphere';
import type { PathWay } from '@forcella/core/junctions/splitWays';
import { findMinimum } from '@forcella/core/math/findMinimum';
import type { Bounds } from '@forcella/core/model/bounds';
import type { TourRecord } from '@forcella/core/tours/tourRecord';
import type { ElevationModel } from '../../elevation/elevationModel';
import { collectFacts } from '../description/collectFacts';
import { nameSuggestedTour } from '../description/tourNames';
import { createOsmTour, OSM_TOUR_ID_PREFIX } from '../osm/createOsmTour';
import { isHighlight, type Landmark } from '../osm/landmarks';
import type { Segment } from '../osm/routeRelation';
import { createActivityGraph, getBranchLine } from './activityGraph';
import { ACTIVITY_RULES, isDestination, type ActivityRules } from './activityRules';
import { createCellNetwork, type CellNetwork } from './cellNetwork';
import { createReturnSearch, findOutwardPaths } from './findLoops';
import { fitsActivity, rateLoop } from './rateLoop';
import { selectCandidates, type Candidate } from './selectCandidates';
import { keepPublicTrailheads, selectTrailheads, type Trailhead } from './trailheads';

/** How far a tour can reach beyond the cell of its destination. */
export const CELL_MARGIN_M = 12_000;
/** In the mountains, a wholly different way back can be far too long, so a hike also tries less. */
const HIKE_RETRACE_SURCHARGES = [4, 0.7];
const RETRACE_SURCHARGES = [2.5];
const MAX_LOOP_RETRACED_SHARE = 0.6;

interface CellInput {
  /** Holds the destinations. `ways` and `landmarks` cover the margin too. */
  bounds: Bounds;
  ways: readonly PathWay[];
  landmarks: readonly Landmark[];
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
  const surcharges = rules.activity === 'hiking' ? HIKE_RETRACE_SURCHARGES : RETRACE_SURCHARGES;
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
      const loops = surcharges.flatMap((surcharge) => {
        const returnLinks = findReturnPath(outward, surcharge);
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

function listSegments({ branches }: Candidate): Segment[] {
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
  const publicTrailheads = keepPublicTrailheads(trailheads, network);
  const names = new Set<string>();

  async function buildTour(candidate: Candidate): Promise<TourRecord | undefined> {
    const { id, rules, highlight, retracedShare, isPublished } = candidate;
    const tourLine = { activity: rules.activity, segments: listSegments(candidate), landmarks };
    const facts = await collectFacts(tourLine, elevationModel);
    // The candidate's ascent was an estimate from its nodes.
    if (!facts || !fitsActivity(facts, rules)) return undefined;
    const name = nameSuggestedTour(facts, highlight, retracedShare <= MAX_LOOP_RETRACED_SHARE);
    if (names.has(name.en) && !isPublished) return undefined;
    names.add(name.en);
    return createOsmTour({ id, source: 'suggested', name }, facts);
  }

  return selectCandidates(
    ACTIVITY_RULES.map((rules) => listCandidates(input, network, publicTrailheads, rules)),
    buildTour,
  );
}
