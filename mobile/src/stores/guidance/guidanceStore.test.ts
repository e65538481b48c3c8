import { getTileAddress, formatTileAddress } from '@forcella/core/geometry/tiles';
import { encodeJunctionTile } from '@forcella/core/junctions/tileCodec';
import { DEFAULT_WAY } from '@forcella/core/ways/way';
import { startGuidance } from '@forcella/test/builders/runningGuidance';
import { flushPromises, launchStores } from '@forcella/test/builders/stores';
import { createPoint, createTrack } from '@forcella/test/builders/track';
import { createFakeServices, createRelaunchedServices } from '@forcella/test/fakes/fakeServices';

// prettier-ignore
const [START, JUNCTION, END, BRANCH_END] = [[0, 0], [0, 200], [-200, 200], [0, 400]];
const ROUTE = [START, JUNCTION, END];
const GEOMETRY_INSTRUCTION = 'In 25 metres, turn left.';
const JUNCTION_INSTRUCTION = 'In 25 metres, turn left onto Almweg.';

async function serveJunctionTile(url) {
  const address = getTileAddress(createPoint(JUNCTION), 14);
  if (!url.endsWith(`junctions/${formatTileAddress(address)}`))
    return new Response(null, { status: 204 });
  const edges = [START, END, BRANCH_END].map((end, index) => ({
    fromNodeId: 1,
    toNodeId: 2 + index,
    line: createTrack([JUNCTION, end]),
    way: { ...DEFAULT_WAY, name: end === END ? 'Almweg' : null },
  }));
  return new Response(encodeJunctionTile({ address, edges, landmarks: [], sanctuaries: [] }));
}

async function walkToJunction(app) {
  await app.walkPath(START, JUNCTION);
  return app.getSpokenTexts();
}

function startWithServer(fetch) {
  return startGuidance(ROUTE, { services: { ...createFakeServices(), fetch } });
}

describe('junction tiles', () => {
  it('give the instructions their path names', async () => {
    expect(await walkToJunction(await startWithServer(serveJunctionTile))).toContain(
      JUNCTION_INSTRUCTION,
    );
  });

  it('are not waited for', async () => {
    const services = createFakeServices();
    services.tileFiles.readFile = () => new Promise(() => {});
    expect(await walkToJunction(await startGuidance(ROUTE, { services }))).toContain(
      GEOMETRY_INSTRUCTION,
    );
  });

  it('are replaced by geometry when the server returns garbage', async () => {
    const app = await startWithServer(async () => new Response('<html>Hotel Wi-Fi</html>'));
    expect(await walkToJunction(app)).toContain(GEOMETRY_INSTRUCTION);
  });

  it('are reported as missing until they have loaded', async () => {
    const services = { ...createFakeServices(), fetch: serveJunctionTile };
    services.connectivity.setState(false);
    const { guidance } = (await startGuidance(ROUTE, { services })).stores;
    expect(guidance.getState().hasMissingTiles).toBe(true);
    services.connectivity.setState(true);
    await flushPromises();
    expect(guidance.getState().hasMissingTiles).toBe(false);
  });

  it('are loaded when the connection returns', async () => {
    const services = { ...createFakeServices(), fetch: serveJunctionTile };
    services.connectivity.setState(false);
    const app = await startGuidance(ROUTE, { services });
    services.connectivity.setState(true);
    await flushPromises();
    expect(await walkToJunction(app)).toContain(JUNCTION_INSTRUCTION);
  });

  it('are on the device for a route that was saved online', async () => {
    const { services, stores } = await launchStores({
      ...createFakeServices(),
      fetch: serveJunctionTile,
    });
    await stores.routes.saveRoute({
      name: 'Test',
      type: 'planned',
      activity: 'hiking',
      track: createTrack(ROUTE),
    });
    await flushPromises();
    const offlineServices = createRelaunchedServices(services);
    offlineServices.connectivity.setState(false);
    const app = await startGuidance(ROUTE, { services: offlineServices });
    expect(await walkToJunction(app)).toContain(JUNCTION_INSTRUCTION);
  });
});

describe('the guidance store', () => {
  it('records the track meanwhile', async () => {
    const app = await startGuidance(ROUTE);
    await walkToJunction(app);
    expect(app.stores.recording.getState().session.statistics.distanceM).toBeGreaterThan(180);
  });

  it('starts from a position that is already known', async () => {
    const app = await startGuidance(ROUTE);
    await app.walkPath(START, [0, 100]);
    await app.stores.outing.startNavigation({
      name: 'Other',
      activity: 'hiking',
      track: createTrack(ROUTE),
    });
    expect(app.stores.guidance.getState().session.progress.distanceAlongM).toBeCloseTo(100, 0);
  });

  it('speaks the mirrored turn on a reversed route', async () => {
    const app = await startGuidance(ROUTE);
    await app.walkPath(START, JUNCTION, [-100, 200]);
    await app.stores.outing.reverseRoute();
    await app.walkPath([-100, 200], JUNCTION);
    expect(app.getSpokenTexts().at(-1)).toBe('In 25 metres, turn right.');
  });

  it('leads back from the destination', async () => {
    const app = await startGuidance(ROUTE);
    await app.walkPath(...ROUTE);
    await app.stores.outing.reverseRoute();
    await app.walkPath(END, JUNCTION);
    expect(app.getSpokenTexts().at(-1)).toBe('In 25 metres, turn right.');
  });

  it('announces each turn once after running guidance is replaced', async () => {
    const app = await startGuidance([START, BRANCH_END]);
    await app.stores.outing.startNavigation({
      name: 'Other',
      activity: 'hiking',
      track: createTrack(ROUTE),
    });
    await walkToJunction(app);
    expect(app.services.vibration.signals).toEqual(['left']);
  });

  it('warns at once when the location permission is revoked', async () => {
    const { services } = await startGuidance(ROUTE);
    services.permissions.setLocationAccess('denied');
    await flushPromises();
    expect(services.vibration.signals).toEqual(['signalLost']);
  });

  it('stays stopped when it is stopped during a reversal', async () => {
    const { guidance, outing } = (await startGuidance(ROUTE)).stores;
    const reversal = outing.reverseRoute();
    await Promise.resolve();
    outing.endGuidance();
    await reversal;
    expect(guidance.getState().status).toBe('idle');
  });

  it('releases the sensor when it stops', async () => {
    const { services, stores } = await startGuidance(ROUTE);
    stores.outing.endGuidance();
    await stores.outing.discardOuting();
    expect(services.location.isWatching()).toBe(false);
  });
});

describe('a dismissed warning', () => {
  const OTHER_TARGET = {
    name: 'Other',
    activity: 'hiking',
    track: createTrack([START, BRANCH_END]),
  };

  async function dismissWarning() {
    const app = await startGuidance(ROUTE);
    app.stores.guidance.dismissWarning('offline');
    await flushPromises();
    return app;
  }

  it('stays dismissed after a change of the route', async () => {
    const { stores } = await dismissWarning();
    await stores.outing.startNavigation(OTHER_TARGET);
    expect(stores.guidance.getState().dismissedWarnings).toEqual(['offline']);
  });

  it('stays dismissed after a kill', async () => {
    const { stores } = await (await dismissWarning()).relaunchApp();
    await stores.outing.resumeGuidance();
    expect(stores.guidance.getState().dismissedWarnings).toEqual(['offline']);
  });

  it('is shown again on the next outing', async () => {
    const { stores } = await dismissWarning();
    await stores.outing.discardOuting();
    await stores.outing.startNavigation(OTHER_TARGET);
    expect(stores.guidance.getState().dismissedWarnings).toEqual([]);
  });
});
