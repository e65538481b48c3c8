import { getBounds } from '@forcella/core/geometry/bounds';
import { createOutline } from '@forcella/core/geometry/outline';
import { normalizeName } from '@forcella/core/model/name';
import type { Moment, RouteInput } from '@forcella/core/model/route';
import type { Coordinate, Track } from '@forcella/core/model/track';
import { createStatisticsAccumulator } from '@forcella/core/statistics/trackStatistics';
import { scaleProgress } from '@forcella/core/tasks/scaleProgress';
import type { SlicedTask } from '@forcella/core/tasks/slicedTask';
import { encodeDocument, type EncodedDocument } from '../../storage/documentKey';
import { encodeTrack, storedTrackSchema, UNITS_PER_DEGREE } from '../../storage/trackCodec';
import {
  getContentKey,
  getMomentKey,
  getSummaryKey,
  summarizeMoments,
  type RouteContent,
  type StoredSummary,
} from './routeDocuments';

export const FIRST_CONTENT_REVISION = 1;

const POINTS_PER_SLICE = 2000;
const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

export interface PreparedRoute {
  summary: StoredSummary;
  content: RouteContent;
  moments: readonly Moment[];
}

function addToHash(hash: number, degrees: number): number {
  return Math.imul(hash ^ Math.round(degrees * UNITS_PER_DEGREE), FNV_PRIME);
}

function* measureTrack(track: Track) {
  const accumulator = createStatisticsAccumulator();
  const corners: Coordinate[] = [];
  let hash = FNV_OFFSET_BASIS;
  for (let start = 0; start < track.length; start += POINTS_PER_SLICE) {
    yield start / track.length;
    const points = track.slice(start, start + POINTS_PER_SLICE);
    for (const point of points) {
      accumulator.addPoint(point);
      hash = addToHash(addToHash(hash, point.lat), point.lon);
    }
    const [west, south, east, north] = getBounds(points);
    corners.push({ lat: south, lon: west }, { lat: north, lon: east });
  }
  const { durationSec, ...distances } = accumulator.getStatistics();
  return {
    ...distances,
    ...(durationSec > 0 && { durationSec }),
    bounds: getBounds(corners),
    encodedOutline: storedTrackSchema.encode(createOutline(track)),
    trackHash: `${track.length}-${(hash >>> 0).toString(16)}`,
  };
}

/** Derives the documents of a new route. */
export function* prepareRoute(
  input: RouteInput & { id: string },
  timestampMs: number,
): SlicedTask<PreparedRoute> {
  const { id, name, type, activity, sourceTourId, track, waypoints = [], moments = [] } = input;
  const measurements = yield* scaleProgress(measureTrack(track), 0, 0.5);
  const encodedTrack = yield* scaleProgress(encodeTrack(track), 0.5, 1);
  return {
    summary: {
      id,
      name: normalizeName(name),
      type,
      activity,
      ...measurements,
      ...(sourceTourId !== undefined && { sourceTourId }),
      ...(input.hasMeasuredTimes && { hasMeasuredTimes: true }),
      isVisibleOnMap: false,
      createdAtMs: input.createdAtMs ?? timestampMs,
      updatedAtMs: timestampMs,
      contentRevision: FIRST_CONTENT_REVISION,
      ...summarizeMoments(moments),
    },
    content: { track: encodedTrack, waypoints: [...waypoints], limit: input.limit },
    moments,
  };
}

/** The summary comes last, since it refers to the others. */
export function encodeRouteDocuments(route: PreparedRoute): EncodedDocument[] {
  const { summary, content, moments } = route;
  return [
    ...moments.map((moment) => encodeDocument(getMomentKey(summary.id, moment.id), moment)),
    encodeDocument(getContentKey(summary), content),
    encodeDocument(getSummaryKey(summary.id), summary),
  ];
}
