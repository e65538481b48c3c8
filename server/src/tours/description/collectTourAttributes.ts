import { isOnSnow } from '@forcella/core/analysis/hazard';
import { getDistanceM } from '@forcella/core/geometry/sphere';
import { getRoutingProfile, type Activity } from '@forcella/core/model/activity';
import { getTrackStatistics } from '@forcella/core/statistics/trackStatistics';
import { getAccess } from '@forcella/core/ways/access';
import { listClosures } from '@forcella/core/ways/closures';
import { isOffGround } from '@forcella/core/ways/way';
import { addElevations } from '../../elevation/addElevations';
import type { ElevationModel } from '../../elevation/elevationModel';
import { assessDifficulty } from '../osm/assessDifficulty';
import { estimateEffortMin } from '../osm/effort';
import {
  filterByKind,
  findLandmarkAt,
  findNearest,
  isHighlight,
  listVisits,
  STOP_KINDS,
  type TourLandmark,
  type TourLandmarkKind,
  type LandmarkVisit,
} from '../osm/landmarks';
import { sumDistanceM, type TourSegment } from '../osm/routeRelation';
import { measureSurfaces } from '../osm/surfaces';
import { createItinerary } from './itinerary';
import type { TourAttributes } from './tourAttributes';

const MAX_LOOP_GAP_M = 200;
/** A car park or stop is mentioned within 600 m, about 10 min on foot. */
const MAX_APPROACH_M = 600;
const PLACE_KINDS: TourLandmarkKind[] = ['town', 'hamlet', 'locality'];
const MAX_EATERY_COUNT = 3;

interface TourLine {
  activity: Activity;
  segments: readonly TourSegment[];
  /** Must include those near the line. */
  landmarks: readonly TourLandmark[];
}

/** Prefers huts, then what lies nearest to halfway. */
function selectEateries(visits: readonly LandmarkVisit[], distanceM: number): LandmarkVisit[] {
  const getRank = ({ landmark, distanceAlongM }: LandmarkVisit) =>
    landmark.kind === 'hut' ? -1 : Math.abs(distanceAlongM - distanceM / 2);
  const eateries = visits
    .filter(({ landmark }) => landmark.kind === 'hut' || landmark.kind === 'restaurant')
    .sort((first, second) => getRank(first) - getRank(second))
    .filter(
      (visit, _, all) => visit === all.find((other) => other.landmark.name === visit.landmark.name),
    )
    .slice(0, MAX_EATERY_COUNT);
  return visits.filter((visit) => eateries.includes(visit));
}

/** Snow covers the surfaces, and a piste has rules of its own. */
function collectWayAttributes({ activity, segments }: TourLine) {
  const profile = getRoutingProfile(activity);
  const ways = [...new Set(segments.flatMap(({ way }) => way?.attributes ?? []))];
  const closures = ways.flatMap((way) => listClosures(way, profile));
  const bareSegments = isOnSnow(activity) ? [] : segments;
  return {
    ...assessDifficulty(activity, segments),
    surfaces: measureSurfaces(bareSegments),
    bannedDistanceM: sumDistanceM(
      bareSegments.filter(({ way }) => way && getAccess(way.attributes, profile) === 'none'),
    ),
    closures: [...new Map(closures.map((closure) => [JSON.stringify(closure), closure])).values()],
    pathNames: ways.flatMap(({ kind, name }) =>
      name && /path|steps|track/.test(kind) ? name : [],
    ),
  };
}

/** Resolves to `undefined` if the line leaves the elevation data. */
export async function collectTourAttributes(
  tourLine: TourLine,
  elevationModel: Pick<ElevationModel, 'getElevations'>,
): Promise<TourAttributes | undefined> {
  const { activity, segments, landmarks } = tourLine;
  const line = segments.map(({ to: { lat, lon }, way }) => ({
    lat,
    lon,
    isOffGround: way && isOffGround(way.attributes),
  }));
  const track = await addElevations([segments[0].from, ...line], elevationModel);
  if (!track) return undefined;

  const { distanceM, ascentM, descentM } = getTrackStatistics(track);
  const [start, end] = [track[0], track[track.length - 1]];
  const allVisits = listVisits(landmarks, track);
  const visits = allVisits.filter(
    ({ landmark }) => isHighlight(landmark) || PLACE_KINDS.includes(landmark.kind),
  );
  const stops = filterByKind(landmarks, STOP_KINDS);
  return {
    ...collectWayAttributes(tourLine),
    activity,
    track,
    distanceM,
    ascentM,
    descentM,
    durationMin: estimateEffortMin(activity, distanceM, ascentM),
    // The elevation model flattens summits, so a mapped height counts too.
    maxElevationM: [...track, ...visits.map(({ landmark }) => landmark)].reduce(
      (maxM, { ele }) => Math.max(maxM, ele ?? maxM),
      -Infinity,
    ),
    isRoundTrip: getDistanceM(start, end) <= Math.min(MAX_LOOP_GAP_M, distanceM / 10),
    start: findLandmarkAt(landmarks, start),
    end: findLandmarkAt(landmarks, end),
    parking: findNearest(filterByKind(landmarks, ['parking']), start, MAX_APPROACH_M),
    stop: findNearest(stops, start, MAX_APPROACH_M),
    returnStop: findNearest(stops, end, MAX_APPROACH_M),
    visits,
    itinerary: createItinerary(activity, segments, visits),
    eateries: selectEateries(allVisits, distanceM),
  };
}
