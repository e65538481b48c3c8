import type { RouteRequest } from '@forcella/core/api/route';
import type { Track } from '@forcella/core/model/track';
import { appendPoint } from '@forcella/core/planner/editPlan';
import { createHttpClient } from '@forcella/mobile/src/api/httpClient';
import { createObservable } from '@forcella/mobile/src/stores/observable';
import { createPlannerStore } from '@forcella/mobile/src/stores/planner/plannerStore';
import { createFakeErrorLog } from '../fakes/fakeErrorLog';
import { createFakeKeyValueStorage } from '../fakes/fakeKeyValueStorage';
import { openLibrary } from './library';
import { T2_GRADES } from './plan';
import { createPoint } from './track';

export const TERRAIN_ELEVATION_M = 1200;

interface HeldRequest extends RouteRequest {
  /** By default the answer is a T2 path straight through the waypoints. */
  respond: (status?: number, body?: unknown) => void;
}

/** Creates the planner store on flat terrain, with a server that holds each request. */
export async function openPlanner(keyValueStorage = createFakeKeyValueStorage()) {
  const library = await openLibrary(keyValueStorage);
  const connectivity = createObservable(true);
  const requests: HeldRequest[] = [];

  const holdRequest: typeof fetch = (_, init) =>
    new Promise((resolve, reject) => {
      const request = JSON.parse(init?.body as string) as RouteRequest;
      const figures = { distanceM: 0, ascentM: 0, descentM: 0, durationSec: 0 };
      const route = { ...figures, track: request.waypoints, grades: T2_GRADES, waypoints: [] };
      init?.signal?.addEventListener('abort', () => reject(new Error('Aborted')));
      requests.push({
        ...request,
        respond: (status = 200, body = route) =>
          resolve(new Response(JSON.stringify(body), { status })),
      });
    });
  const planner = createPlannerStore({
    ...library,
    services: { connectivity, errorLog: createFakeErrorLog() },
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
