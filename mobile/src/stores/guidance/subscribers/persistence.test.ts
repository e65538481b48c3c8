import { getRemainder } from '@forcella/core/guidance/session/remainder';
import { startGuidance } from '@forcella/test/builders/runningGuidance';
import { flushPromises } from '@forcella/test/builders/stores';

// prettier-ignore
const ROUTES = {
  outAndBack: [[0, 0], [0, 500], [0, 0]],
  corner: [[0, 0], [0, 300], [-300, 300]],
};

async function relaunchAndResume(app) {
  const relaunched = await app.relaunchApp();
  await relaunched.stores.outing.resumeGuidance();
  return relaunched;
}

async function getStatusAfterRelaunch(app) {
  return (await app.relaunchApp()).stores.guidance.getState().status;
}

function getRemainingM({ stores }) {
  const { route, session } = stores.guidance.getState();
  return getRemainder(route, session).distanceM;
}

describe('after a kill', () => {
  it('resumes on the return leg of an out-and-back', async () => {
    const app = await startGuidance(ROUTES.outAndBack);
    await app.walkPath([0, 0], [0, 500], [0, 300]);
    const resumed = await relaunchAndResume(app);
    await resumed.walkPath([0, 252], [0, 250]);
    expect(getRemainingM(resumed)).toBeCloseTo(250, -1);
  });

  it('resumes a reversed route in its reversed direction', async () => {
    const app = await startGuidance(ROUTES.corner);
    await app.walkPath([0, 0], [0, 200]);
    await app.stores.outing.reverseRoute();
    await flushPromises();
    const resumed = await relaunchAndResume(app);
    await resumed.walkPath([0, 200], [0, 150]);
    expect(getRemainingM(resumed)).toBeCloseTo(150, -1);
  });

  it('does not repeat the last instruction', async () => {
    const app = await startGuidance(ROUTES.corner);
    await app.walkPath([0, 0], [0, 292]);
    const resumed = await relaunchAndResume(app);
    await resumed.walkPath([0, 292], [0, 300]);
    expect(resumed.getSpokenTexts()).toEqual(['Navigation resumed.', 'You have 300 metres to go.']);
  });

  it('resumes the recording too', async () => {
    const resumed = await relaunchAndResume(await startGuidance(ROUTES.corner));
    expect(resumed.stores.outing.getState().status).toBe('guiding');
  });

  it('offers nothing once guidance was stopped', async () => {
    const app = await startGuidance(ROUTES.corner);
    app.stores.outing.endGuidance();
    await flushPromises();
    expect(await getStatusAfterRelaunch(app)).toBe('idle');
  });

  it('does not announce an arrival again', async () => {
    const app = await startGuidance(ROUTES.corner);
    await app.walkPath(...ROUTES.corner);
    const resumed = await relaunchAndResume(app);
    await resumed.walkPath([-300, 300], [-400, 300]);
    expect(resumed.getSpokenTexts()).toEqual(['Navigation resumed.']);
  });

  it('guides a user who went back to the car and sets off again', async () => {
    const app = await startGuidance(ROUTES.outAndBack);
    await app.walkPath([0, 0], [0, 300], [0, 0]);
    expect(app.stores.outing.getState().status).toBe('arrived');
    const resumed = await relaunchAndResume(app);
    await resumed.walkPath([0, 0], [0, 200]);
    expect(getRemainingM(resumed)).toBeCloseTo(800, -1);
  });

  it('reports a stored route that cannot be read', async () => {
    const app = await startGuidance(ROUTES.corner);
    const keys = await app.services.storage.getAllKeys();
    await app.services.storage.setItem(
      keys.find((key) => key.includes('guidance/target')),
      '{',
    );
    expect(await getStatusAfterRelaunch(app)).toBe('corrupt');
  });
});

describe('on a full disk', () => {
  async function walkWithFullDisk() {
    const app = await startGuidance(ROUTES.corner);
    app.services.storage.setDiskFull(true);
    await app.walkPath([0, 0], [0, 295]);
    return app;
  }

  it('keeps guiding', async () => {
    expect((await walkWithFullDisk()).getSpokenTexts()).toContain('In 25 metres, turn left.');
  });

  it('reports the fault until a write succeeds', async () => {
    const { services, stores, walkPath } = await walkWithFullDisk();
    expect(stores.guidance.faults.getState().storage).toBe(true);
    services.storage.setDiskFull(false);
    await walkPath([0, 300], [-50, 300]);
    expect(stores.guidance.faults.getState().storage).toBe(false);
  });
});
