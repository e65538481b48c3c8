import { isWayAllowed } from '@forcella/core/ways/access';
import { createWay } from '@forcella/test/builders/junctionTiles';
import { createPoint } from '@forcella/test/builders/track';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { planRoute } from './planRoute';

const CLOSURE = { mode: 'foot', firstDay: '03-15', lastDay: '09-15', weekdays: null };

/** Plans a hike on a network of one way, which has `CLOSURE`. */
function planHike(date, getElevationM = () => 1000, resultWhenClosed = { status: 'noConnection' }) {
  const way = createWay({ closures: [CLOSURE] });
  const findLeg = async ({ rules, from, to }) =>
    isWayAllowed(way, 'forward', rules)
      ? { status: 'found', line: [from, to], ways: [way] }
      : resultWhenClosed;
  const getElevations = async (points) => points.map(getElevationM);
  const waypoints = [0, 500].map((eastM) => createPoint([eastM, 0]));
  return planRoute(
    { profile: 'hike', waypoints, date },
    { router: { findLeg }, elevationModel: { getElevations } },
  );
}

afterEach(() => vi.useRealTimers());

describe('planRoute', () => {
  it('names the closure that prevents a leg', async () => {
    await expect(planHike('2027-06-01')).rejects.toMatchObject({ details: { closure: CLOSURE } });
  });

  it('gives no ascent or time for a leg beyond the elevation data', async () => {
    expect(await planHike('2027-01-01', () => undefined)).toMatchObject({
      distanceM: 500,
      ascentM: null,
      descentM: null,
      durationSec: null,
    });
  });

  it('names the closure that makes a leg end short of its waypoint', async () => {
    const line = [0, 200].map((eastM) => createPoint([eastM, 0]));
    await expect(
      planHike('2027-06-01', () => 1000, { status: 'found', line, ways: [createWay()] }),
    ).rejects.toMatchObject({ details: { closure: CLOSURE } });
  });

  it("uses today's date for a request with none", async () => {
    vi.setSystemTime(new Date(2027, 2, 14, 23, 30));
    expect((await planHike()).distanceM).toBe(500);
    vi.setSystemTime(new Date(2027, 2, 15, 0, 30));
    await expect(planHike()).rejects.toMatchObject({ code: 'noConnection' });
  });
});
