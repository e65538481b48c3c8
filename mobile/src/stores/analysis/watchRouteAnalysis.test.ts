import { encodeJunctionTile } from '@forcella/core/junctions/tileCodec';
import { getTileKey } from '@forcella/core/offline/dataTiles';
import { createWayChain } from '@forcella/test/builders/analysis';
import { flushPromises } from '@forcella/test/builders/stores';
import { createTrack } from '@forcella/test/builders/track';
import { createFakeServices } from '@forcella/test/fakes/fakeServices';
import { createEmitter } from '../../events/observable';
import { watchRouteAnalysis } from './watchRouteAnalysis';

/** Watches a route on one way, whose tiles can be read only while the phone is online. */
async function watchWay(way, isOnline = true) {
  const services = createFakeServices();
  const changes = createEmitter();
  const files = new Map();
  function setWay(newWay) {
    for (const tile of createWayChain([newWay]).tiles) {
      files.set(getTileKey('junctions', tile.address), encodeJunctionTile(tile));
      changes.emit({ kind: 'junctions', address: tile.address });
    }
  }
  const tileStore = {
    getTile: async (kind, address) =>
      services.connectivity.getState()
        ? (files.get(getTileKey(kind, address)) ?? new Uint8Array())
        : null,
    watchTileChanges: changes.subscribe,
  };
  setWay(way);
  services.connectivity.setState(isOnline);

  const results = [];
  const target = {
    track: createTrack([
      [0, 0],
      [200, 0],
    ]),
    activity: 'hiking',
    date: '2027-07-10',
  };
  const stopWatching = watchRouteAnalysis({ services, tileStore }, target, (result) =>
    results.push(result),
  );
  await flushPromises();
  const listGrades = () => results.map(({ analysis }) => analysis.hardestGrade);
  return { services, results, listGrades, setWay, stopWatching };
}

describe('watchRouteAnalysis', () => {
  it('judges closures on the given date', async () => {
    const closure = { mode: 'foot', firstDay: '07-10', lastDay: '07-10', weekdays: null };
    const { results } = await watchWay({ closures: [closure] });
    expect(results).toMatchObject([{ analysis: { findings: [{ isActive: true }] } }]);
  });

  it('reports a route as incomplete while its tiles are unavailable', async () => {
    const { results } = await watchWay({ sacGrade: 4 }, false);
    expect(results).toMatchObject([{ hasMissingTiles: true, analysis: { isIncomplete: true } }]);
  });

  it('completes the analysis when the connection returns', async () => {
    const { services, listGrades } = await watchWay({ sacGrade: 4 }, false);
    services.connectivity.setState(true);
    await flushPromises();
    expect(listGrades()).toEqual([null, 'T4']);
  });

  it('analyses again when a tile of the route is refreshed', async () => {
    const { setWay, listGrades } = await watchWay({ sacGrade: 2 });
    setWay({ sacGrade: 3 });
    await flushPromises();
    expect(listGrades()).toEqual(['T2', 'T3']);
  });

  it('drops the result of a run that ends after the stop', async () => {
    const { setWay, stopWatching, listGrades } = await watchWay({ sacGrade: 2 });
    setWay({ sacGrade: 3 });
    stopWatching();
    await flushPromises();
    expect(listGrades()).toEqual(['T2']);
  });
});

describe('a route of 210 km on a metered connection', () => {
  function watchLongRoute() {
    const services = createFakeServices();
    services.meteredConnection.setState(true);
    const tileStore = {
      getTile: async () => new Uint8Array(),
      readStoredTile: async () => null,
      watchTileChanges: createEmitter().subscribe,
    };
    const track = createTrack(
      [
        [0, 0],
        [210_000, 0],
      ],
      1000,
    );
    const results = createEmitter();
    const target = { track, activity: 'hiking', date: '2027-07-10' };
    watchRouteAnalysis({ services, tileStore }, target, results.emit);
    return () => new Promise((resolve) => results.subscribe(resolve));
  }

  it('is not downloaded in full', async () => {
    const waitForResult = watchLongRoute();
    expect((await waitForResult()).hasMissingTiles).toBe(true);
  });

  it('is downloaded in full on a retry', async () => {
    const waitForResult = watchLongRoute();
    (await waitForResult()).retryLoad();
    expect((await waitForResult()).hasMissingTiles).toBe(false);
  });
});
