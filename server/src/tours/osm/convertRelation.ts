import { findMinimum } from '@forcella/core/math/findMinimum';
import type { Activity } from '@forcella/core/model/activity';
import type { Coordinate } from '@forcella/core/model/track';
import type { TourRecord } from '@forcella/core/tours/tourRecord';
import { getHikeGrade } from '@forcella/core/ways/difficulty';
import type { ElevationReader } from '../../elevation/elevationModel';
import { collectTourAttributes } from '../description/collectTourAttributes';
import { nameMappedTour } from '../description/tourNames';
import { isOnBicycle } from './assessDifficulty';
import { createOsmTour } from './createOsmTour';
import { filterByKind, findNearest, TRAILHEAD_KINDS } from './landmarks';
import { orderMembers } from './orderMembers';
import {
  findNamedEnds,
  getActivity,
  getExpertGrade,
  getRouteNumber,
  hasProperName,
  isUnusableRoute,
} from './relationTags';
import { sumDistanceM, type RouteRelation, type TourSegment } from './routeRelation';
import { MAX_TRAILHEAD_OFFSET_M } from './tourCategory';

/** A shorter route is a link between others, and a shorter climb a single step of a path. */
const MIN_DISTANCE_M = 1000;
const MIN_CLIMB_DISTANCE_M = 50;
/** A relation of more than 300 km is not imported as a tour. */
const MAX_DISTANCE_M = 300_000;

/** Lets a closed loop that starts far from any car park or stop start at the closest one. */
function startAtTrailhead(segments: TourSegment[], { landmarks }: RouteRelation): TourSegment[] {
  const trailheads = filterByKind(landmarks, TRAILHEAD_KINDS);
  const getOffsetM = (point: Coordinate) =>
    findNearest(trailheads, point, MAX_TRAILHEAD_OFFSET_M)?.offsetM ?? Infinity;
  const [{ from: start }] = segments;
  if (start !== segments.at(-1)?.to || getOffsetM(start) < Infinity) return segments;
  const index = segments.indexOf(
    findMinimum(segments, ({ from }) => getOffsetM(from)) ?? segments[0],
  );
  return [...segments.slice(index), ...segments.slice(0, index)];
}

async function orientUphill(segments: TourSegment[], elevationModel: ElevationReader) {
  const [startM = 0, endM = 0] = await elevationModel.getElevations([
    segments[0].from,
    segments[segments.length - 1].to,
  ]);
  if (startM <= endM) return segments;
  return segments.map((segment) => ({ ...segment, from: segment.to, to: segment.from })).reverse();
}

async function findTourSegments(
  relation: RouteRelation,
  activity: Activity,
  elevationModel: ElevationReader,
): Promise<TourSegment[] | undefined> {
  const { start, end } = findNamedEnds(relation);
  const segments = orderMembers(relation.ways, {
    start,
    end,
    isRoundTrip: relation.tags.roundtrip === 'yes',
    followsOneways: isOnBicycle(activity) || activity === 'crossCountrySkiing',
  });
  if (!segments?.length) return undefined;
  const distanceM = sumDistanceM(segments);
  const minDistanceM = activity === 'climbing' ? MIN_CLIMB_DISTANCE_M : MIN_DISTANCE_M;
  if (distanceM < minDistanceM || distanceM > MAX_DISTANCE_M) return undefined;
  if (isUnusableRoute(relation.tags, distanceM)) return undefined;
  const isAscent = (activity === 'climbing' || activity === 'skiTouring') && !(start && end);
  return isAscent ? orientUphill(segments, elevationModel) : startAtTrailhead(segments, relation);
}

/** Resolves to the tour that `relation` maps, or to `undefined` if it fails a check. */
export async function convertRelation(
  relation: RouteRelation,
  elevationModel: ElevationReader,
): Promise<TourRecord | undefined> {
  const { id, tags, landmarks } = relation;
  const taggedActivity = getActivity(relation);
  const segments =
    taggedActivity && (await findTourSegments(relation, taggedActivity, elevationModel));
  if (!taggedActivity || !segments) return undefined;

  const expertGrade = getExpertGrade(tags);
  const isViaFerrata =
    (taggedActivity === 'hiking' || taggedActivity === 'walking') &&
    (expertGrade === 'EEA' ||
      segments.some(({ way }) => way && getHikeGrade(way.attributes) === 'viaFerrata'));
  const activity = isViaFerrata ? 'climbing' : taggedActivity;
  const attributes = await collectTourAttributes({ activity, segments, landmarks }, elevationModel);
  const name = attributes && nameMappedTour(tags, attributes);
  if (!attributes || !name) return undefined;
  return createOsmTour(
    { id, source: 'mapped', name, routeNumber: getRouteNumber(tags) },
    { ...attributes, expertGrade, hasProperName: hasProperName(tags) },
  );
}
