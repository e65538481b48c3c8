import { createGpxRoute, createGpxText, createGpxWaypoint } from '@forcella/test/builders/gpx';
import { killAtEveryWrite } from '@forcella/test/builders/killPoints';
import { createRouteInput } from '@forcella/test/builders/library';
import { flushPromises, launchStores } from '@forcella/test/builders/stores';
import { createFix, createPoint, createTrack } from '@forcella/test/builders/track';
import { createIncomingFile } from '@forcella/test/fakes/fakeFiles';
import { createFakeKeyValueStorage } from '@forcella/test/fakes/fakeKeyValueStorage';
import { createFakeServices } from '@forcella/test/fakes/fakeServices';
import fc from 'fast-check';

const RECORDING_DURATION_SEC = 70;
const MAX_LOST_DURATION_MS = 30_000;

/** Long enough to be stored in chunks, and different for each `stepIndex`. */
function createLongTrack(stepIndex) {
  return createTrack(
    [
      [stepIndex, 0],
      [stepIndex, 4000],
    ],
    5,
  );
}

const getNewestRoute = ({ routes }) => routes.getState().summaries[0];

const STEPS = {
  async record({ stores, services, progress }) {
    stores.outing.startRecording('hiking');
    for (let second = 0; second < RECORDING_DURATION_SEC; second++) {
      await flushPromises();
      services.clock.advanceTime(1000);
      const timestampMs = services.clock.getTimestampMs();
      progress.fixTimestampsMs.push(timestampMs);
      const position = createPoint([0, 2 * progress.fixTimestampsMs.length]);
      services.location.emitFix(createFix({ ...position, timestampMs }));
    }
  },
  async addMoment({ stores }, stepIndex) {
    if (stores.recording.getState().session)
      await stores.recording.saveMoment({ note: `Note ${stepIndex}` });
  },
  async save({ stores, progress }) {
    if (stores.recording.getState().session)
      await stores.outing.saveOuting({ name: 'Walk', activity: 'hiking' });
    progress.fixTimestampsMs = [];
  },
  async import({ stores }, stepIndex) {
    const routes = [createGpxRoute({ track: createLongTrack(stepIndex) })];
    const waypoints = [createGpxWaypoint({ name: `Spring ${stepIndex}` })];
    await stores.gpxImport.importFiles([
      createIncomingFile('tour.gpx', createGpxText({ routes, waypoints })),
    ]);
  },
  async edit({ stores }, stepIndex) {
    await stores.routes.saveRoute(
      createRouteInput({ id: getNewestRoute(stores)?.id, track: createLongTrack(stepIndex) }),
    );
  },
  async rename({ stores }, stepIndex) {
    const route = getNewestRoute(stores);
    if (route) await stores.routes.updateRoute(route.id, { name: `Name ${stepIndex}` });
  },
  async delete({ stores }) {
    const route = getNewestRoute(stores);
    if (route) await stores.routes.deleteRoute(route.id);
  },
};

/** Ids repeat from launch to launch, so that runs of the same steps can be compared. */
function launchOn(storage) {
  let idCount = 0;
  return launchStores({ ...createFakeServices(), storage, createId: () => `id-${++idCount}` });
}

async function readUserData({ routes, pois, recording }) {
  const results = await Promise.all(
    routes.getState().summaries.map(({ id }) => routes.getRoute(id)),
  );
  return {
    routes: results.map(({ value }) => ({ ...value, track: value.track.length })),
    pois: pois.getState().pois,
    moments: recording.getState().session?.moments ?? [],
  };
}

async function runSteps(storage, stepNames, progress, onConfirmed?) {
  const app = await launchOn(storage);
  for (const stepName of stepNames) {
    app.services.clock.advanceTime(10);
    await STEPS[stepName]({ ...app, progress }, progress.confirmedCount);
    progress.confirmedCount++;
    await onConfirmed?.(app.stores);
  }
}

const createProgress = () => ({ confirmedCount: 0, fixTimestampsMs: [] });

/** Returns, for each write of `stepNames`, the progress at a kill there and the relaunched stores. */
async function killSteps(stepNames) {
  const runs = [];
  const storages = await killAtEveryWrite(createFakeKeyValueStorage(), (storage, kill) => {
    const run = { progress: createProgress() };
    runs.push(run);
    void kill.then(() => (run.progress = JSON.parse(JSON.stringify(run.progress))));
    return runSteps(storage, stepNames, run.progress);
  });
  return Promise.all(
    storages.map(async (storage, index) => ({
      ...runs[index].progress,
      ...(await launchOn(storage)),
    })),
  );
}

it('keeps every confirmed change, and all or none of the next, after a kill at any write', async () => {
  const stepNamesArbitrary = fc.array(fc.constantFrom(...Object.keys(STEPS)), {
    minLength: 5,
    maxLength: 8,
  });
  const property = fc.asyncProperty(stepNamesArbitrary, async (stepNames) => {
    const expectedStates = [{ routes: [], pois: [], moments: [] }];
    await runSteps(createFakeKeyValueStorage(), stepNames, createProgress(), async (stores) =>
      expectedStates.push(await readUserData(stores)),
    );
    for (const { confirmedCount, stores } of await killSteps(stepNames)) {
      expect(expectedStates.slice(confirmedCount, confirmedCount + 2)).toContainEqual(
        await readUserData(stores),
      );
    }
  });
  await fc.assert(property, {
    seed: 1,
    numRuns: 8,
    examples: [[Object.keys(STEPS)]],
    endOnFailure: true,
  });
});

it('loses at most 30 s of a recording after a kill at any write of recording and saving', async () => {
  for (const { fixTimestampsMs, stores } of await killSteps(['record', 'record', 'save'])) {
    if (fixTimestampsMs.length === 0) continue;
    const route = getNewestRoute(stores);
    const track = route
      ? (await stores.routes.getRoute(route.id)).value.track
      : stores.recording.getTrack();
    const keptUntilMs = track.at(-1)?.timestampMs ?? fixTimestampsMs[0];
    expect(fixTimestampsMs.at(-1) - keptUntilMs).toBeLessThanOrEqual(MAX_LOST_DURATION_MS);
  }
});

it('offers no recording that is already saved after a kill at any write of saving', async () => {
  const savedRuns = (await killSteps(['record', 'save'])).filter(({ stores }) =>
    getNewestRoute(stores),
  );
  expect(savedRuns.length).toBeGreaterThan(1);
  expect(savedRuns.filter(({ stores }) => stores.recording.getState().session)).toEqual([]);
});
