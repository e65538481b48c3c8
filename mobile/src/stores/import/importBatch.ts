import type { GpxRoute, SkippedValues } from '@forcella/core/gpx/gpxModel';
import { importGpx } from '@forcella/core/gpx/importGpx';
import { findRouteStartMs } from '@forcella/core/gpx/measuredTimes';
import type { Activity } from '@forcella/core/model/activity';
import type { Poi } from '@forcella/core/model/poi';
import type { RouteInput } from '@forcella/core/model/route';
import { scaleProgress } from '@forcella/core/tasks/scaleProgress';
import type { SlicedTask } from '@forcella/core/tasks/slicedTask';
import { prepareRoute, type PreparedRoute } from '../routes/prepareRoute';

/** The fraction of `prepareBatch`'s time that parsing takes. */
const PARSING_FRACTION = 0.7;

/** What one file adds. */
export interface ImportBatch {
  routes: PreparedRoute[];
  pois: Poi[];
  skipped: SkippedValues;
}

interface BatchOptions {
  fileName: string;
  defaultActivity: Activity;
  timestampMs: number;
  createId: () => string;
}

function convertRoute(
  route: GpxRoute,
  { defaultActivity, createId }: BatchOptions,
): RouteInput & { id: string } {
  const { name, activity, track, moments = [] } = route;
  const startMs = findRouteStartMs(route);
  return {
    id: createId(),
    name,
    type: 'imported',
    activity: activity ?? defaultActivity,
    track,
    moments: moments.map((moment) => ({ ...moment, id: createId() })),
    ...(startMs !== undefined && { hasMeasuredTimes: true, createdAtMs: startMs }),
  };
}

/** Each item is 1 ms older than the one before it, so a newest-first list keeps the file's order. */
export function* prepareBatch(bytes: Uint8Array, options: BatchOptions): SlicedTask<ImportBatch> {
  const { fileName, timestampMs, createId } = options;
  const { routes, waypoints, skipped } = yield* scaleProgress(
    importGpx(bytes, fileName),
    0,
    PARSING_FRACTION,
  );
  const batch: ImportBatch = { routes: [], pois: [], skipped };
  for (const { name, category, note, lat, lon } of waypoints) {
    const createdAtMs = timestampMs - batch.pois.length;
    batch.pois.push({ id: createId(), name, category, note, lat, lon, createdAtMs });
    yield PARSING_FRACTION;
  }
  const getProgressFraction = (index: number) =>
    PARSING_FRACTION + ((1 - PARSING_FRACTION) * index) / routes.length;
  for (let index = 0; index < routes.length; index++) {
    const task = prepareRoute(convertRoute(routes[index], options), timestampMs - index);
    batch.routes.push(
      yield* scaleProgress(task, getProgressFraction(index), getProgressFraction(index + 1)),
    );
  }
  return batch;
}
