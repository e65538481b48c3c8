import { movePoint } from '@forcella/core/planner/editPlan';
import { createEmptyPlan } from '@forcella/core/planner/plan';
import { getPlanTrack } from '@forcella/core/planner/planSummary';
import { createRouteInput } from '@forcella/test/builders/library';
import { listSegmentKinds } from '@forcella/test/builders/plan';
import { openPlanner, TERRAIN_ELEVATION_M } from '@forcella/test/builders/planner';
import { createPoint, createTrack, ORIGIN } from '@forcella/test/builders/track';

const DETAILS = { name: 'Test', activity: 'hiking' };

const getKinds = (planner) => listSegmentKinds(planner.getState().plan);
const runPendingWork = () => jest.advanceTimersByTimeAsync(100);

async function respondToAll(requests, ...response) {
  requests.splice(0).forEach(({ respond }) => respond(...response));
  await runPendingWork();
}

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

describe('routing', () => {
  it('requests only the two segments next to a moved point', async () => {
    const { planner, requests, addPoints } = await openPlanner();
    addPoints(0, 1000, 2000, 3000, 4000);
    await respondToAll(requests);
    const target = createPoint([2000, 500]);
    planner.editPlan((plan, mode) => movePoint(plan, 2, target, mode));
    expect(requests.map(({ waypoints }) => waypoints)).toEqual([
      [createPoint([1000, 0]), target],
      [target, createPoint([3000, 0])],
    ]);
  });

  it('drops the answer for a segment that has changed since', async () => {
    const { planner, requests, addPoints } = await openPlanner();
    addPoints(0, 1000);
    requests[0].respond();
    planner.editPlan((plan, mode) => movePoint(plan, 1, createPoint([0, 500]), mode));
    await runPendingWork();
    expect(getKinds(planner)).toEqual(['pending']);
  });

  it('leaves a segment straight after 10 s without an answer', async () => {
    const { planner, addPoints } = await openPlanner();
    addPoints(0, 1000);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(planner.getState().plan.segments[0].failure).toEqual({ code: 'unavailable' });
  });

  it('keeps which point the server has refused, and why', async () => {
    const { planner, requests, addPoints } = await openPlanner();
    const failure = { code: 'noPathNearby', waypointIndex: 1 };
    addPoints(0, 1000);
    await respondToAll(requests, 422, { error: { ...failure, message: '' } });
    expect(planner.getState().plan.segments[0].failure).toEqual(failure);
  });

  it('retries a failed segment when the connection returns', async () => {
    const { planner, requests, connectivity, addPoints } = await openPlanner();
    addPoints(0, 1000);
    await respondToAll(requests, 200, '<html>');
    connectivity.setState(false);
    connectivity.setState(true);
    await respondToAll(requests);
    expect(getKinds(planner)).toEqual(['routed']);
  });

  it('draws by hand while offline', async () => {
    const { planner, connectivity, addPoints } = await openPlanner();
    connectivity.setState(false);
    addPoints(0, 1000);
    expect(getKinds(planner)).toEqual(['hand']);
  });

  it('gives every point of a hand segment the elevation of the terrain', async () => {
    const { planner, addPoints } = await openPlanner();
    planner.setMode('hand');
    addPoints(0, 1000);
    await runPendingWork();
    expect(new Set(getPlanTrack(planner.getState().plan).map(({ ele }) => ele))).toEqual(
      new Set([TERRAIN_ELEVATION_M]),
    );
  });
});

describe('undo', () => {
  it('is reverted by redo without a request', async () => {
    const { planner, requests, addPoints } = await openPlanner();
    addPoints(0, 1000);
    await respondToAll(requests);
    planner.undo();
    planner.redo();
    expect([getKinds(planner), requests]).toEqual([['routed'], []]);
  });

  it('routes a segment that was still pending at the undone edit', async () => {
    const { planner, requests, addPoints } = await openPlanner();
    addPoints(0, 1000, 2000);
    await respondToAll(requests);
    planner.undo();
    await respondToAll(requests);
    expect(getKinds(planner)).toEqual(['routed']);
  });

  it('cannot be redone after a new edit', async () => {
    const { planner, addPoints } = await openPlanner();
    addPoints(0);
    planner.undo();
    addPoints(500);
    expect(planner.getState().redoStack).toEqual([]);
  });
});

describe('the draft', () => {
  it('survives a kill and finishes its routing', async () => {
    const { planner, keyValueStorage, addPoints } = await openPlanner();
    addPoints(0, 1000);
    planner.setMode('hand');
    addPoints(2000);
    await runPendingWork();
    const relaunched = await openPlanner(keyValueStorage.relaunch());
    await relaunched.planner.restoreDraft();
    await respondToAll(relaunched.requests);
    expect(getKinds(relaunched.planner)).toEqual(['routed', 'hand']);
  });

  it('is removed by a save', async () => {
    const { planner, addPoints } = await openPlanner();
    planner.setMode('hand');
    addPoints(0, 1000);
    await planner.savePlan(DETAILS);
    expect(await planner.restoreDraft()).toBe('missing');
  });

  it('is kept when the save fails', async () => {
    const { planner, keyValueStorage, addPoints } = await openPlanner();
    planner.setMode('hand');
    addPoints(0, 1000);
    keyValueStorage.setDiskFull(true);
    await expect(planner.savePlan(DETAILS)).rejects.toThrow();
    expect(await planner.restoreDraft()).toBe('found');
  });

  it('reports that it cannot be written', async () => {
    const { planner, keyValueStorage, addPoints } = await openPlanner();
    keyValueStorage.setDiskFull(true);
    addPoints(0);
    await runPendingWork();
    expect(planner.getState().hasDraftWriteFailed).toBe(true);
  });
});

describe('saving', () => {
  async function editAndSave(input) {
    const { planner, routes, addPoints } = await openPlanner();
    const { id } = await routes.saveRoute(createRouteInput(input));
    const original = await routes.getRoute(id);
    await planner.openRoute(id);
    planner.setMode('hand');
    addPoints(5000);
    await planner.savePlan(DETAILS);
    return { routes, id, original };
  }

  it('waits for a running request', async () => {
    const { planner, routes, requests, addPoints } = await openPlanner();
    addPoints(0, 1000);
    const [{ id }] = await Promise.all([planner.savePlan(DETAILS), respondToAll(requests)]);
    expect((await routes.getRoute(id)).value.waypoints[1].routed).toBe(true);
  });

  it('replaces a planned route', async () => {
    const { routes, id } = await editAndSave({ type: 'planned' });
    expect(routes.getState().summaries).toMatchObject([{ id, name: 'Test' }]);
  });

  it('adds a route when all points of the edited one were deleted', async () => {
    const { planner, routes, addPoints } = await openPlanner();
    await planner.openRoute((await routes.saveRoute(createRouteInput())).id);
    planner.editPlan(() => createEmptyPlan('hike'));
    planner.setMode('hand');
    addPoints(0, 1000);
    await planner.savePlan(DETAILS);
    expect(routes.getState().summaries).toHaveLength(2);
  });

  it('leaves a recording with its times and moments as it is', async () => {
    const { routes, id, original } = await editAndSave({
      type: 'recorded',
      track: createTrack(
        [
          [0, 0],
          [900, 0],
        ],
        100,
      ).map((point, index) => ({ ...point, timestampMs: index * 60_000 })),
      moments: [{ ...ORIGIN, id: 'moment', timestampMs: 0, note: 'Start' }],
    });
    expect(await routes.getRoute(id)).toEqual(original);
  });
});
