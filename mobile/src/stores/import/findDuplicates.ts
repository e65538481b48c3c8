import { convertRouteToGpx } from '@forcella/core/gpx/gpxModel';
import { findRouteStartMs } from '@forcella/core/gpx/measuredTimes';
import type { Poi } from '@forcella/core/model/poi';
import type { SlicedTask } from '@forcella/core/tasks/slicedTask';
import { runInSlices } from '../../tasks/runInSlices';
import type { StoredSummary } from '../routes/routeDocuments';
import type { RouteStore } from '../routes/routeStore';
import type { ImportBatch } from './importBatch';

export interface Duplicates {
  /** The names under which the routes are already stored. */
  routeNames: string[];
  poiCount: number;
}

export function getPoiIdentity({ name, lat, lon }: Poi): string {
  return `${lat.toFixed(7)},${lon.toFixed(7)},${name}`;
}

/** Returns those of `pois` whose identity no stored POI has. */
export function* findNewPois(
  pois: readonly Poi[],
  storedPois: readonly Poi[],
  getIdentity = getPoiIdentity,
): SlicedTask<Poi[]> {
  const storedIdentities = new Set<string>();
  for (const poi of storedPois) {
    storedIdentities.add(getIdentity(poi));
    yield 0;
  }
  const newPois: Poi[] = [];
  for (const poi of pois) {
    if (!storedIdentities.has(getIdentity(poi))) newPois.push(poi);
    yield newPois.length / pois.length;
  }
  return newPois;
}

/** Only an imported recording is sure to be dated by its first point, so others are read. */
async function readRecordingStartMs(summary: StoredSummary, routes: RouteStore) {
  if (summary.hasMeasuredTimes) return summary.createdAtMs;
  if (summary.durationSec === undefined) return undefined;
  const route = await routes.getRoute(summary.id);
  return route.status === 'found' ? findRouteStartMs(convertRouteToGpx(route.value)) : undefined;
}

async function findStoredCopy(summary: StoredSummary, routes: RouteStore) {
  const startMs = summary.hasMeasuredTimes ? summary.createdAtMs : undefined;
  const { summaries } = routes.getState();
  for (const stored of summaries.filter(({ trackHash }) => trackHash === summary.trackHash)) {
    // A line with no date adds nothing to a stored one, whatever that one's date.
    const isCopy =
      startMs === undefined || startMs === (await readRecordingStartMs(stored, routes));
    if (isCopy) return stored;
  }
  return undefined;
}

/** A route is a duplicate by its positions and its date, a POI by its position and name. */
export async function findDuplicates(
  batch: ImportBatch,
  routes: RouteStore,
  storedPois: readonly Poi[],
): Promise<{ duplicates: Duplicates; newItems: ImportBatch }> {
  const pois = await runInSlices(findNewPois(batch.pois, storedPois));
  const newItems: ImportBatch = { ...batch, routes: [], pois };
  const routeNames: string[] = [];
  for (const route of batch.routes) {
    const storedCopy = await findStoredCopy(route.summary, routes);
    if (storedCopy) routeNames.push(storedCopy.name);
    else newItems.routes.push(route);
  }
  return { duplicates: { routeNames, poiCount: batch.pois.length - pois.length }, newItems };
}
