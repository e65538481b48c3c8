import { routeResponseSchema } from '@forcella/core/api/route';
import { METERS_PER_DEGREE } from '@forcella/core/geometry/sphere';
import { startHttpServer } from '@forcella/server/http/startHttpServer';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createTestApp } from '../builders/serverApp';
import { createPoint, ORIGIN } from '../builders/track';

const VILLAGE = [0, 0];
const TRAILHEAD = [2000, 0];
const HUT = [2000, 2000];
const SADDLE = [2000, 4000];
const SUMMIT = [2000, 6000];
const WILDERNESS = [0, 3000];

export const CONTRACT_WAYS = [
  { points: [VILLAGE, TRAILHEAD], highway: 'residential' },
  { points: [TRAILHEAD, HUT], highway: 'path', sacGrade: 2 },
  { points: [HUT, SADDLE], highway: 'path', sacGrade: 4 },
  { points: [SADDLE, SUMMIT], highway: 'path', sacGrade: 3 },
];

/** Rises by 15% to the north. */
const elevationModel = {
  getElevations: async (coordinates) =>
    coordinates.map(({ lat }) => 1000 + (lat - ORIGIN.lat) * METERS_PER_DEGREE * 0.15),
};

/** What the app expects of `POST /route`. `openRouter` must route on `CONTRACT_WAYS`. */
export function describeRouteContract(title, openRouter) {
  let server;

  async function postBody(body) {
    const headers = { 'Content-Type': 'application/json' };
    const response = await fetch(`${server.url}/route`, {
      method: 'POST',
      headers,
      body: JSON.stringify(body),
    });
    const json = await response.json();
    return response.ok
      ? routeResponseSchema.parse(json)
      : { status: response.status, ...json.error };
  }

  const postRoute = (profile, ...points) =>
    postBody({ profile, waypoints: points.map(createPoint) });

  describe(title, () => {
    beforeAll(async () => {
      server = await startHttpServer(createTestApp({ router: await openRouter(), elevationModel }));
    });
    afterAll(() => server.close());

    it('follows the ways', async () => {
      expect((await postRoute('hike', VILLAGE, HUT)).distanceM).toBeCloseTo(4000, -1);
    });

    it('takes the ascent from the elevation model', async () => {
      expect((await postRoute('hike', VILLAGE, HUT)).ascentM).toBeCloseTo(300, -1);
    });

    it('estimates 90 minutes for a hike of 4 km and 300 m', async () => {
      expect((await postRoute('hike', VILLAGE, HUT)).durationSec / 60).toBeCloseTo(90, 0);
    });

    it('reports the hardest grade of all legs', async () => {
      expect((await postRoute('hike', HUT, TRAILHEAD, VILLAGE)).grades.sacGrade).toBe(2);
    });

    it('takes a harder way under a higher limit, and gives the length of each grade', async () => {
      const waypoints = [TRAILHEAD, SUMMIT].map(createPoint);
      const { gradeDistancesM } = await postBody({ profile: 'hike', waypoints, limit: 'T4' });
      const expectedM = expect.closeTo(2000, -1);
      expect(gradeDistancesM).toEqual({ T2: expectedM, T3: expectedM, T4: expectedM });
    });

    it('gives the index of each waypoint in the track', async () => {
      const { track, waypoints } = await postRoute('hike', VILLAGE, HUT, TRAILHEAD);
      expect(waypoints.map(({ trackIndex }) => track[trackIndex].ele)).toEqual([1000, 1300, 1000]);
    });

    it('reports how far it has moved each waypoint', async () => {
      const { waypoints } = await postRoute('hike', [1000, -300], HUT);
      expect(waypoints.map(({ snapDistanceM }) => snapDistanceM)).toEqual([300, 0]);
    });

    it('returns a route of no length between equal waypoints', async () => {
      expect((await postRoute('hike', [900, 0], [900, 0])).distanceM).toBe(0);
    });

    it.each([
      ['a start far from any path', 'noPathNearby', 0, ['hike', WILDERNESS, HUT]],
      ['an end far from any path', 'noPathNearby', 2, ['hike', VILLAGE, HUT, WILDERNESS]],
      ['a road bike to an unpaved destination', 'noPathNearby', 1, ['road', VILLAGE, HUT]],
      ['waypoints outside the map', 'noPathNearby', 0, ['mtb', [900_000, 0], [901_000, 0]]],
      ['a destination behind a T4 path', 'noConnection', 2, ['hike', VILLAGE, HUT, SUMMIT]],
      ['a hiking leg of 51 km', 'legTooLong', 1, ['hike', VILLAGE, [51_000, 0]]],
      [
        'more than 300 km in all',
        'legTooLong',
        3,
        ['road', VILLAGE, [0, 140_000], VILLAGE, [0, 140_000]],
      ],
    ])('refuses %s with %s at waypoint %i', async (_, code, waypointIndex, request) => {
      expect(await postRoute(...request)).toMatchObject({ status: 422, code, waypointIndex });
    });

    it.each([
      ['one waypoint', { profile: 'hike', waypoints: [ORIGIN] }],
      ['26 waypoints', { profile: 'hike', waypoints: Array(26).fill(ORIGIN) }],
      ['an unknown profile', { profile: 'car', waypoints: [ORIGIN, ORIGIN] }],
      ['a latitude of 91', { profile: 'hike', waypoints: [ORIGIN, { lat: 91, lon: 0 }] }],
      ['a limit of another scale', { profile: 'mtb', waypoints: [ORIGIN, ORIGIN], limit: 'T4' }],
      ['30 February', { profile: 'hike', waypoints: [ORIGIN, ORIGIN], date: '2027-02-30' }],
      ['no body', undefined],
    ])('rejects a request with %s', async (_, body) => {
      expect(await postBody(body)).toMatchObject({ status: 400, code: 'invalidRequest' });
    });

    it('finds no path at the pole', async () => {
      const waypoints = [180, -180].map((lon) => ({ lat: 90, lon }));
      expect(await postBody({ profile: 'hike', waypoints })).toMatchObject({
        code: 'noPathNearby',
      });
    });

    it('names the content type that a body needs', async () => {
      const response = await fetch(`${server.url}/route`, { method: 'POST', body: '{}' });
      expect((await response.json()).error.message).toContain('application/json');
    });
  });
}
