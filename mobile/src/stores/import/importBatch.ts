import { importGpx } from '@forcella/core/gpx/importGpx';
import type { Activity } from '@forcella/core/model/activity';
import type { Poi } from '@forcella/core/model/poi';
import { scaleProgress } from '@forcella/core/tasks/scaleProgress';
import type { SlicedTask } from '@forcella/core/tasks/slicedTask';
import { prepareRoute, type PreparedRoute } from '../routes/prepareRoute';
import type { StoredSummary } from '../routes/routeDocuments';

/** The share of `prepareBatch`'s time that parsing takes. */
const PARSING_SHARE = 0.7;

/** What one file adds. */
export interface ImportBatch {
  routes: PreparedRoute[];
  pois: Poi[];
}

export interface Duplicates {
  /** The names under which the routes are already stored. */
  routeNames: string[];
  poiCount: number;
}

interface BatchOptions {
  fileName: string;
  defaultActivity: Activity;
  timestampMs: number;
  createId: () => string;
}

/** Each item is 1 ms older than the one before it, so a newest-first list keeps the file's order. */
export function* prepareBatch(bytes: Uint8Array, options: BatchOptions): SlicedTask<ImportBatch> {
  const { fileName, defaultActivity, timestampMs, createId } = options;
  const { routes, waypoints } = yield* scaleProgress(importGpx(bytes, fileName), 0, PARSING_SHARE);
  const batch: ImportBatch = { routes: [], pois: [] };
  for (const { name, category, note, lat, lon } of waypoints) {
    const createdAtMs = timestampMs - batch.pois.length;
    batch.pois.push({ id: createId(), name, category, note, lat, lon, createdAtMs });
    yield PARSING_SHARE;
  }
  const getShare = (index: number) => PARSING_SHARE + ((1 - PARSING_SHARE) * index) / routes.length;
  for (let index = 0; index < routes.length; index++) {
    const { name, activity = defaultActivity, track } = routes[index];
    const input = { id: createId(), name, type: 'imported', activity, track } as const;
    const task = prepareRoute(input, timestampMs - index);
    batch.routes.push(yield* scaleProgress(task, getShare(index), getShare(index + 1)));
  }
  return batch;
}

function getPoiIdentity({ name, lat, lon }: Poi): string {
  return `${lat.toFixed(7)},${lon.toFixed(7)},${name}`;
}

/** A route is a duplicate by its positions, a POI by its position and name. */
export function* findDuplicates(
  batch: ImportBatch,
  storedSummaries: readonly StoredSummary[],
  storedPois: readonly Poi[],
): SlicedTask<{ duplicates: Duplicates; newItems: ImportBatch }> {
  const nameByHash = new Map(storedSummaries.map(({ trackHash, name }) => [trackHash, name]));
  const routeNames = batch.routes.flatMap(({ summary }) => nameByHash.get(summary.trackHash) ?? []);
  const routes = batch.routes.filter(({ summary }) => !nameByHash.has(summary.trackHash));

  const storedIdentities = new Set<string>();
  for (const poi of storedPois) {
    storedIdentities.add(getPoiIdentity(poi));
    yield 0;
  }
  const pois: Poi[] = [];
  for (const poi of batch.pois) {
    if (!storedIdentities.has(getPoiIdentity(poi))) pois.push(poi);
    yield pois.length / batch.pois.length;
  }
  const duplicates = { routeNames, poiCount: batch.pois.length - pois.length };
  return { duplicates, newItems: { routes, pois } };
}
