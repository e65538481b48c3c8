import type { AlternativeKind } from '@forcella/core/guidance/rerouting/alternative';
import { getDisplayState } from '@forcella/core/guidance/session/displayState';
import type { Landmark, LandmarkKind } from '@forcella/core/junctions/junctionTile';
import { createFakeServices } from '../fakes/fakeServices';
import { createFakeTileServer } from '../fakes/fakeTileServer';
import type { WayFixture } from './junctionTiles';
import { parsePoints } from './progress';
import { createTileReader } from './routing';
import { launchGuidance, startGuidance } from './runningGuidance';
import { flushPromises } from './stores';
import { createFix, createPoint } from './track';

type App = Awaited<ReturnType<typeof startGuidance>>;

export function createLandmark(kind: LandmarkKind, name: string, point: string): Landmark {
  return { ...createPoint(parsePoints(point)[0]), kind, name, ele: null };
}

function goOffline(app: App) {
  const { guidance, outing, rerouting } = app.stores;
  let fix = createFix();
  app.services.connectivity.setState(false);

  async function openPlanChange() {
    const planChange = rerouting.createPlanChange(fix);
    const results = {};
    await planChange.searchAlternatives((kind, result) => (results[kind] = result));
    return { planChange, results };
  }

  return {
    ...app,
    openPlanChange,
    walkPath(points: string) {
      fix = createFix(createPoint(parsePoints(points).at(-1)));
      return app.walkPath(...parsePoints(points));
    },
    getBanner: () => getDisplayState(guidance.getState(), 'granted'),
    getSpeech: () => app.getSpokenTexts().join(' '),
    findAlternative: async (kind: AlternativeKind) => (await openPlanChange()).results[kind],
    async changePlan(kind: AlternativeKind) {
      const { planChange, results } = await openPlanChange();
      await planChange.acceptAlternative(kind, results[kind]);
      await flushPromises();
    },
    async killAndResume() {
      const relaunched = goOffline(await app.relaunchApp());
      await relaunched.stores.outing.resumeGuidance();
      await flushPromises();
      return relaunched;
    },
    endGuidance: outing.endGuidance,
  };
}

/** Starts guidance along `route` on a network of `ways`, and goes offline once its tiles are stored. */
export async function startNetworkGuidance(
  route: string,
  ways: WayFixture[],
  { landmarks = [], target = {}, isMissing = false } = {},
) {
  const server = createFakeTileServer(createTileReader(ways, { landmarks, relief: () => 1000 }));
  if (isMissing) server.getStatus = () => 503;
  const app = await startGuidance(parsePoints(route), {
    services: { ...createFakeServices(), fetch: server.fetch },
    target,
  });
  server.getStatus = () => 503;
  return goOffline(app);
}

/** Records a walk through `points` with no guidance on a network of `ways`, and then goes offline. */
export async function recordOnNetwork(points: string, ways: WayFixture[]) {
  const server = createFakeTileServer(createTileReader(ways, { relief: () => 1000 }));
  const app = await launchGuidance({ ...createFakeServices(), fetch: server.fetch });
  await app.stores.outing.startRecording('hiking');
  await app.walkPath(...parsePoints(points));
  server.getStatus = () => 503;
  return goOffline(app);
}
