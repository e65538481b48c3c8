import { getBounds } from '@forcella/core/geometry/bounds';
import { createOutline } from '@forcella/core/geometry/outline';
import { normalizeName } from '@forcella/core/model/name';
import type { RouteInput } from '@forcella/core/model/route';
import type { Coordinate, Track } from '@forcella/core/model/track';
import { createStatisticsAccumulator } from '@forcella/core/statistics/trackStatistics';
import { scaleProgress } from '@forcella/core/tasks/scaleProgress';
import type { SlicedTask } from '@forcella/core/tasks/slicedTask';
import { encodeTrack, storedTrackSchema, UNITS_PER_DEGREE } from '../../storage/trackCodec';
import { getPhotoFileNames } from '../photos/photoFiles';
import type { RouteContent, StoredSummary } from './routeDocuments';

const POINTS_PER_SLICE = 2000;
const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

export interface PreparedRoute {
  summary: StoredSummary;
  content: RouteContent;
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
      contentRevision: 1,
      photoFileNames: getPhotoFileNames(moments),
    },
    content: { track: encodedTrack, waypoints: [...waypoints], moments: [...moments] },
  };
}
