import { containsCoordinate, expandBounds, getBounds } from '@forcella/core/geometry/bounds';
import { getDistanceM } from '@forcella/core/geometry/sphere';
import type { PathWay } from '@forcella/core/junctions/splitWays';
import { findMinimum } from '@forcella/core/math/findMinimum';
import type { Bounds } from '@forcella/core/model/bounds';
import type { TourRecord } from '@forcella/core/tours/tourRecord';
import type { ElevationModel } from '../../elevation/elevationModel';
import { collectTourAttributes } from '../description/collectTourAttributes';
import { nameSuggestedTour } from '../description/tourNames';
import { createOsmTour, OSM_TOUR_ID_PREFIX } from '../osm/createOsmTour';
import { isHighlight, MAX_LANDMARK_DISTANCE_M, type TourLandmark } from '../osm/landmarks';
import type { TourSegment } from '../osm/routeRelation';
import { createActivityGraph } from './activityGraph';
import { isDestination, type ActivityRules } from './activityRules';
import { createCellNetwork, type CellNetwork } from './cellNetwork';
import { createLoopFinder } from './findLoops';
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

function listActivityCandidates(
  { bounds, landmarks, publishedIds }: CellInput,
  network: CellNetwork,
  trailheads: readonly Trailhead[],
  rules: ActivityRules,
): Candidate[] {
  const penalties = rules.activity === 'hiking' ? HIKE_RETRACE_PENALTIES : RETRACE_PENALTIES;
  const destinations = landmarks.filter(
    (landmark) => isDestination(landmark, rules) && containsCoordinate(bounds, landmark),
  );
  if (destinations.length === 0) return [];
  const finder = createLoopFinder(createActivityGraph(network, rules), rules, trailheads);
  return destinations.flatMap((destination) => {
    const getId = ({ landmark }: Trailhead) => `${rules.activity}-${destination.id}-${landmark.id}`;
    const isPublished = (trailhead: Trailhead) =>
      publishedIds.size > 0 && publishedIds.has(OSM_TOUR_ID_PREFIX + getId(trailhead));
    const outwardPaths = finder.findOutwardPaths(destination, isPublished);
    const returnPaths = finder.findReturnPaths(outwardPaths, penalties);
    return outwardPaths.flatMap((outward, index) => {
      const loops = returnPaths[index].flatMap((links) => rateLoop(outward, links, rules) ?? []);
      const loop = findMinimum(loops, ({ score }) => -score);
      const { trailhead } = outward;
      return loop
        ? { ...loop, id: getId(trailhead), rules, trailhead, isPublished: isPublished(trailhead) }
        : [];
    });
  });
}

function listSegments({ branches }: Candidate): TourSegment[] {
  return branches.flatMap(({ edge, isForward }) => {
    const line = isForward ? edge.line : edge.line.toReversed();
    const way = { attributes: edge.way };
    return line.slice(1).map((to, index) => ({
      from: line[index],
      to,
      distanceM: getDistanceM(line[index], to),
      way,
    }));
  });
}

function filterNearby(
  landmarks: readonly TourLandmark[],
  segments: readonly TourSegment[],
): TourLandmark[] {
  const bounds = expandBounds(getBounds(segments.map(({ from }) => from)), MAX_LANDMARK_DISTANCE_M);
  return landmarks.filter((landmark) =>
    (landmark.outline ?? [landmark]).some((point) => containsCoordinate(bounds, point)),
  );
}

/** Resolves to each activity's round trips to the highlights of one cell. */
export async function listCandidates(
  input: CellInput,
  activities: readonly ActivityRules[],
): Promise<Candidate[][]> {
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
  return activities.map((rules) => listActivityCandidates(input, network, publicTrailheads, rules));
}

/** Resolves to the suggestions of one cell. Equal input gives equal tours. */
export function selectTours(
  candidatesByActivity: readonly Candidate[][],
  { landmarks, elevationModel }: Pick<CellInput, 'landmarks' | 'elevationModel'>,
): Promise<TourRecord[]> {
  const names = new Set<string>();

  async function buildTour(candidate: Candidate): Promise<TourRecord | undefined> {
    const { id, rules, highlight, retracedFraction, isPublished } = candidate;
    const segments = listSegments(candidate);
    const tourLine = {
      activity: rules.activity,
      segments,
      landmarks: filterNearby(landmarks, segments),
    };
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

  return selectCandidates(candidatesByActivity, buildTour);
}
