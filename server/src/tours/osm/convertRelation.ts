import { getDistanceM } from '@forcella/core/geometry/sphere';
import type { Activity } from '@forcella/core/model/activity';
import type { Track } from '@forcella/core/model/track';
import { getTrackStatistics } from '@forcella/core/statistics/trackStatistics';
import { createTourRecord, type TourRecord } from '@forcella/core/tours/tourRecord';
import { isOffGround } from '@forcella/core/ways/way';
import type { ElevationModel } from '../../elevation/elevationModel';
import { addElevations } from '../../elevation/addElevations';
import { describeTour } from '../description/describeTour';
import type { TourFacts } from '../description/tourFacts';
import { assessDifficulty, isOnBicycle, isOnSkis } from './assessDifficulty';
import { findHighlights, findLandmarkAt } from './landmarks';
import { orderMembers } from './orderMembers';
import {
  findNamedEnds,
  getActivity,
  getExpertGrade,
  getRouteNumber,
  getTourName,
  isUnusableRoute,
} from './relationTags';
import { sumDistanceM, type RouteRelation, type Segment } from './routeRelation';
import { measureSurfaces } from './surfaces';

export const OSM_TOUR_ID_PREFIX = 'osm-';

/** A shorter route is a link between others, unless it is a climb. */
const MIN_DISTANCE_M = 1000;
/** A longer route is a journey of weeks. */
const MAX_DISTANCE_M = 300_000;
const MAX_LOOP_GAP_M = 200;

function collectFacts(
  activity: Activity,
  segments: readonly Segment[],
  track: Track,
  { tags, landmarks }: RouteRelation,
): TourFacts {
  const [start, end] = [track[0], track[track.length - 1]];
  const accessKey = isOnBicycle(activity) ? 'bikeAccess' : 'footAccess';
  const highlights = findHighlights(landmarks, track);
  return {
    ...getTrackStatistics(track),
    ...assessDifficulty(activity, segments),
    expertGrade: getExpertGrade(tags),
    activity,
    isRoundTrip: getDistanceM(start, end) <= Math.min(MAX_LOOP_GAP_M, sumDistanceM(segments) / 10),
    start: findLandmarkAt(landmarks, start),
    end: findLandmarkAt(landmarks, end),
    highlights,
    // The elevation model flattens summits, so a mapped height counts too.
    maxElevationM: [...track, ...highlights].reduce(
      (maxM, { ele }) => Math.max(maxM, ele ?? maxM),
      -Infinity,
    ),
    surfaces: isOnSkis(activity) ? [] : measureSurfaces(segments),
    bannedDistanceM: isOnSkis(activity)
      ? 0
      : sumDistanceM(segments.filter(({ way }) => way?.attributes[accessKey] === 'none')),
  };
}

function findTourSegments(relation: RouteRelation, activity: Activity): Segment[] | undefined {
  const segments = orderMembers(relation.ways, {
    ...findNamedEnds(relation),
    isRoundTrip: relation.tags.roundtrip === 'yes',
    followsOneways: isOnBicycle(activity) || activity === 'crossCountrySkiing',
  });
  if (!segments?.length) return undefined;
  const distanceM = sumDistanceM(segments);
  const isTooShort = distanceM < MIN_DISTANCE_M && activity !== 'climbing';
  if (isTooShort || distanceM > MAX_DISTANCE_M) return undefined;
  return isUnusableRoute(relation.tags, distanceM) ? undefined : segments;
}

/** Resolves to the tour that `relation` maps, or to `undefined` if it is not fit to be one. */
export async function convertRelation(
  relation: RouteRelation,
  elevationModel: Pick<ElevationModel, 'getElevations'>,
): Promise<TourRecord | undefined> {
  const activity = getActivity(relation);
  const segments = activity && findTourSegments(relation, activity);
  if (!activity || !segments) return undefined;
  const line = segments.map(({ to, way }) => ({
    ...to,
    isOffGround: way && isOffGround(way.attributes),
  }));
  const track = await addElevations([segments[0].from, ...line], elevationModel);
  if (!track) return undefined;

  const facts = collectFacts(activity, segments, track, relation);
  return createTourRecord({
    id: `${OSM_TOUR_ID_PREFIX}${relation.id}`,
    source: 'mapped',
    name: getTourName(relation.tags),
    routeNumber: getRouteNumber(relation.tags),
    description: describeTour(facts),
    activity,
    difficulty: facts.expertGrade ? 'hard' : facts.difficulty,
    hasUngradedSections: facts.ungradedDistanceM > 0,
    startName: facts.start?.name,
    highlights: facts.highlights.map(({ name }) => name),
    attribution: '© OpenStreetMap contributors',
    track,
  });
}
