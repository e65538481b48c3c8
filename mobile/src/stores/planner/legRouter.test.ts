import { retryUnresolvedSegments } from '@forcella/core/planner/editPlan';
import { getPlanTrack } from '@forcella/core/planner/planSummary';
import { getTrackStatistics } from '@forcella/core/statistics/trackStatistics';
import { openPlanner } from '@forcella/test/builders/planner';

const ARC = '0,0 0,500 1000,500 1000,0';

const runPendingWork = () => jest.advanceTimersByTimeAsync(1000);

/** Plans 1 km to the east, or to `endEastM`, in a downloaded region with `ways`. */
async function planLeg({ ways = [ARC], endEastM = 1000, isOnline = false } = {}) {
  const context = await openPlanner(undefined, ways);
  context.connectivity.setState(isOnline);
  context.addPoints(0, endEastM);
  await runPendingWork();
  return { ...context, getSegment: () => context.planner.getState().plan.segments[0] };
}

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

describe('inside a downloaded region', () => {
  it('follows the paths offline', async () => {
    const { planner } = await planLeg();
    expect(getTrackStatistics(getPlanTrack(planner.getState().plan)).distanceM).toBeCloseTo(
      2000,
      -1,
    );
  });

  it('routes on the phone when the server fails', async () => {
    const { requests, getSegment } = await planLeg({ isOnline: true });
    requests[0].sendResponse(503, {});
    await runPendingWork();
    expect(getSegment().kind).toBe('routed');
  });

  it.each([
    ['cuts the leg', ['0,0 200,0', '800,0 1000,0'], '200,0 800,0'],
    ['would make it miss its end', ['0,0 700,0'], '700,0 1000,0'],
  ])('names the closure that %s', async (_, openWays, points) => {
    const closure = { mode: 'foot', firstDay: '01-01', lastDay: '12-31', weekdays: null };
    const { getSegment } = await planLeg({ ways: [...openWays, { points, closures: [closure] }] });
    expect(getSegment().failure.closure).toEqual(closure);
  });

  it('refuses a point with no path nearby, as the server does', async () => {
    const { getSegment } = await planLeg({ endEastM: 3000 });
    expect(getSegment().failure).toEqual({ code: 'noPathNearby', waypointIndex: 1 });
  });
});

describe('a line from tiles of format 1', () => {
  const ways = [{ points: ARC, footAccess: 'unknown', bikeAccess: 'unknown' }];

  it('is marked as unknown', async () => {
    expect((await planLeg({ ways })).getSegment().hasUnknownAccess).toBe(true);
  });

  it('is routed again when the connection returns', async () => {
    const { connectivity, requests } = await planLeg({ ways });
    connectivity.setState(true);
    await runPendingWork();
    expect(requests).toMatchObject([{ limit: 'T3' }]);
  });
});

describe('offline outside the downloaded regions', () => {
  const planBeyondRegion = () => planLeg({ endEastM: 9000 });

  it('falls back to hand mode', async () => {
    const { planner, getSegment } = await planBeyondRegion();
    expect([planner.canRoute(), getSegment().failure]).toEqual([false, { code: 'deferred' }]);
  });

  it('leaves the line straight when the connection returns', async () => {
    const { connectivity, requests } = await planBeyondRegion();
    connectivity.setState(true);
    await runPendingWork();
    expect(requests).toEqual([]);
  });

  it('routes the line once the user accepts the offer', async () => {
    const { planner, connectivity, requests } = await planBeyondRegion();
    connectivity.setState(true);
    planner.editPlan(retryUnresolvedSegments);
    await runPendingWork();
    expect(requests).toHaveLength(1);
  });
});
