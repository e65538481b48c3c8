import type { RouteRequest } from '@forcella/core/api/route';
import { expandBounds, getBounds } from '@forcella/core/geometry/bounds';
import type { Track } from '@forcella/core/model/track';
import { appendPoint } from '@forcella/core/planner/editPlan';
import { createHttpClient } from '@forcella/mobile/src/api/httpClient';
import { createObservable } from '@forcella/mobile/src/events/observable';
import { createPlannerStore } from '@forcella/mobile/src/stores/planner/plannerStore';
import { createRouter } from '@forcella/mobile/src/stores/routing/router';
import { createFakeKeyValueStorage } from '../fakes/fakeKeyValueStorage';
import type { WayFixture } from './junctionTiles';
import { openLibrary } from './library';
import { createTileReader } from './routing';
import { createPoint, ORIGIN } from './track';

export const TERRAIN_ELEVATION_M = 1200;

interface HeldRequest extends RouteRequest {
  /** By default the answer is a T2 path straight through the waypoints. */
  sendResponse: (status?: number, body?: unknown) => void;
}

/**
 * Creates the planner store on flat terrain, with a server that holds each request. With
 * `downloadedWays`, the phone has a region that reaches 5 km from `ORIGIN`.
 */
export async function openPlanner(
  keyValueStorage = createFakeKeyValueStorage(),
  downloadedWays?: WayFixture[],
) {
  const library = await openLibrary(keyValueStorage);
  const connectivity = createObservable(true);
  const requests: HeldRequest[] = [];

  const holdRequest: typeof fetch = (_, init) =>
    new Promise((resolve, reject) => {
      const request = JSON.parse(init?.body as string) as RouteRequest;
      const metrics = { distanceM: 0, ascentM: 0, descentM: 0, durationSec: 0 };
      const grades = { sacGrade: 2, mtbGrade: null, hasUngradedSections: false };
      const route = {
        ...metrics,
        track: request.waypoints,
        grades,
        gradeDistancesM: {},
        waypoints: [],
      };
      init?.signal?.addEventListener('abort', () => reject(new Error('Aborted')));
      requests.push({
        ...request,
        sendResponse: (status = 200, body = route) =>
          resolve(new Response(JSON.stringify(body), { status })),
      });
    });
  const readTile = downloadedWays ? createTileReader(downloadedWays) : async () => null;
  const planner = createPlannerStore({
    ...library,
    services: { ...library, connectivity },
    router: createRouter({ getTile: readTile, readStoredTile: readTile }),
    listOfflineRegions: () =>
      downloadedWays ? [{ bounds: expandBounds(getBounds([ORIGIN]), 5000) }] : [],
    http: createHttpClient({ config: { serverUrl: '', supportEmail: '' }, fetch: holdRequest }),
    heights: {
      fillElevations: async (track: Track) =>
        track.map((point) => ({ ele: TERRAIN_ELEVATION_M, ...point })),
    },
  });

  function addPoints(...eastOffsetsM: number[]): void {
    for (const eastM of eastOffsetsM) {
      planner.editPlan((plan, mode) => appendPoint(plan, createPoint([eastM, 0]), mode));
    }
  }

  return { planner, routes: library.routes, keyValueStorage, connectivity, requests, addPoints };
}
