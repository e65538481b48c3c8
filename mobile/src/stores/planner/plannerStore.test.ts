import { clearPlan, movePoint, setRules } from '@forcella/core/planner/editPlan';
import { getPlanTrack } from '@forcella/core/planner/planSummary';
import { createRouteInput } from '@forcella/test/builders/library';
import { listSegmentKinds } from '@forcella/test/builders/plan';
import { openPlanner, TERRAIN_ELEVATION_M } from '@forcella/test/builders/planner';
import { createPoint, createTrack, ORIGIN } from '@forcella/test/builders/track';

const DETAILS = { name: 'Test', activity: 'hiking' };
const REPLACING_DETAILS = { ...DETAILS, shouldReplaceSource: true };
const RULES = { limit: 'T5', date: '2099-01-31' };

const getKinds = (planner) => listSegmentKinds(planner.getState().plan);
const runPendingWork = () => jest.advanceTimersByTimeAsync(100);

async function respondToAll(requests, ...response) {
  await runPendingWork();
  requests.splice(0).forEach(({ sendResponse }) => sendResponse(...response));
  await runPendingWork();
}

/** Opens a saved route in the planner and adds a point to it. */
async function editRoute(input = { type: 'planned' }) {
  const context = await openPlanner();
  const { id } = await context.routes.saveRoute(createRouteInput(input));
  const original = await context.routes.getRoute(id);
  await context.planner.openRoute(id);
  context.planner.setMode('hand');
  context.addPoints(5000);
  await runPendingWork();
  return { ...context, id, original };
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
    await runPendingWork();
    expect(requests.map(({ waypoints }) => waypoints)).toEqual([
      [createPoint([1000, 0]), target],
      [target, createPoint([3000, 0])],
    ]);
  });

  it('drops the response for a segment that has changed since', async () => {
    const { planner, requests, addPoints } = await openPlanner();
    addPoints(0, 1000);
    await runPendingWork();
    requests[0].sendResponse();
    planner.editPlan((plan, mode) => movePoint(plan, 1, createPoint([0, 500]), mode));
    await runPendingWork();
    expect(getKinds(planner)).toEqual(['pending']);
  });

  it('leaves a segment straight after 10 s without a response', async () => {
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

  it('sends the limit and the date of the plan', async () => {
    const { planner, requests, addPoints } = await openPlanner();
    planner.editPlan((plan) => setRules(plan, RULES));
    addPoints(0, 1000);
    await runPendingWork();
    expect(requests).toMatchObject([RULES]);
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
    planner.undoEdit();
    planner.redoEdit();
    expect([getKinds(planner), requests]).toEqual([['routed'], []]);
  });

  it('routes a segment that was still pending at the undone edit', async () => {
    const { planner, requests, addPoints } = await openPlanner();
    addPoints(0, 1000, 2000);
    await respondToAll(requests);
    planner.undoEdit();
    await respondToAll(requests);
    expect(getKinds(planner)).toEqual(['routed']);
  });

  it('of every change leaves nothing unsaved', async () => {
    const { planner } = await editRoute();
    planner.undoEdit();
    expect(planner.getState().hasUnsavedChanges).toBe(false);
  });

  it('of every change to a restored draft leaves that draft unsaved', async () => {
    const { keyValueStorage } = await editRoute();
    const { planner, addPoints } = await openPlanner(keyValueStorage.reopenStorage());
    await planner.restoreDraft();
    addPoints(6000);
    planner.undoEdit();
    expect(planner.getState().hasUnsavedChanges).toBe(true);
  });

  it('cannot be redone after a new edit', async () => {
    const { planner, addPoints } = await openPlanner();
    addPoints(0);
    planner.undoEdit();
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
    const relaunched = await openPlanner(keyValueStorage.reopenStorage());
    await relaunched.planner.restoreDraft();
    await respondToAll(relaunched.requests);
    expect(getKinds(relaunched.planner)).toEqual(['routed', 'hand']);
  });

  it('follows a later rename of the edited route', async () => {
    const { planner, routes, id } = await editRoute();
    await routes.updateRoute(id, { name: 'Renamed' });
    expect(planner.getSourceRoute().name).toBe('Renamed');
  });

  it('follows a later change of activity', async () => {
    const { planner, routes, id } = await editRoute();
    await routes.updateRoute(id, { activity: 'mountainBiking' });
    await planner.restoreDraft();
    expect(planner.getState().plan.profile).toBe('mtb');
  });

  it('survives the deletion of all points', async () => {
    const { planner, keyValueStorage, addPoints } = await openPlanner();
    addPoints(0, 1000);
    planner.editPlan(clearPlan);
    await runPendingWork();
    const relaunched = await openPlanner(keyValueStorage.reopenStorage());
    await relaunched.planner.restoreDraft();
    expect(relaunched.planner.getState().plan.points).toHaveLength(2);
  });

  it('keeps the limit and the date', async () => {
    const { planner, keyValueStorage } = await editRoute();
    planner.editPlan((plan) => setRules(plan, RULES));
    await runPendingWork();
    const relaunched = await openPlanner(keyValueStorage.reopenStorage());
    await relaunched.planner.restoreDraft();
    expect(relaunched.planner.getRules()).toMatchObject(RULES);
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
  async function editAndSave(input, details = REPLACING_DETAILS) {
    const context = await editRoute(input);
    await context.planner.savePlan(details);
    return context;
  }

  it('is refused while a segment waits for the router', async () => {
    const { planner, addPoints } = await openPlanner();
    addPoints(0, 1000);
    await expect(planner.savePlan(DETAILS)).rejects.toThrow('isRouting');
  });

  it('leaves the edited route as it is unless asked to replace it', async () => {
    const { routes, id, original } = await editAndSave({ type: 'planned' }, DETAILS);
    expect(await routes.getRoute(id)).toEqual(original);
  });

  it('does not bring back an edited route that was deleted', async () => {
    const { planner, routes, id } = await editRoute();
    await routes.deleteRoute(id);
    expect((await planner.savePlan(REPLACING_DETAILS)).id).not.toBe(id);
  });

  it('replaces the edited route after the deletion of all points was undone', async () => {
    const { planner, id } = await editRoute();
    planner.editPlan(clearPlan);
    planner.undoEdit();
    expect((await planner.savePlan(REPLACING_DETAILS)).id).toBe(id);
  });

  it('keeps an edit that was made during the write as unsaved', async () => {
    const { planner, addPoints } = await editRoute();
    const saving = planner.savePlan(DETAILS);
    addPoints(6000);
    await saving;
    expect(planner.getState().hasUnsavedChanges).toBe(true);
  });

  it('stores the limit with the route', async () => {
    const { planner } = await editRoute();
    planner.editPlan((plan) => setRules(plan, RULES));
    const { id } = await planner.savePlan(DETAILS);
    planner.startEmptyPlan();
    await planner.openRoute(id);
    expect(planner.getRules().limit).toBe('T5');
  });

  it('replaces a planned route', async () => {
    const { routes, id } = await editAndSave({ type: 'planned' });
    expect(routes.getState().summaries).toMatchObject([{ id, name: 'Test' }]);
  });

  it('adds a route when all points of the edited one were deleted', async () => {
    const { planner, routes, addPoints } = await openPlanner();
    await planner.openRoute((await routes.saveRoute(createRouteInput())).id);
    planner.editPlan(clearPlan);
    planner.setMode('hand');
    addPoints(0, 1000);
    await planner.savePlan(REPLACING_DETAILS);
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
