import { createRouteInput, openLibrary } from '@forcella/test/builders/library';
import { flushPromises } from '@forcella/test/builders/stores';
import { createVisibleRouteStore } from './visibleRouteStore';

const ID = 'ridge';

async function showRoute() {
  const { routes } = await openLibrary();
  const visibleRoutes = createVisibleRouteStore(routes);
  const waitForChange = (operation) =>
    Promise.all([new Promise(visibleRoutes.subscribe), operation]);
  await routes.saveRoute(createRouteInput({ id: ID }));
  await waitForChange(routes.updateRoute(ID, { isVisibleOnMap: true }));
  return { routes, visibleRoutes, waitForChange };
}

it('keeps its state when a visible route is renamed', async () => {
  const { routes, visibleRoutes } = await showRoute();
  const state = visibleRoutes.getState();
  await routes.updateRoute(ID, { name: 'Renamed' });
  await flushPromises();
  expect(visibleRoutes.getState()).toBe(state);
});

it('follows a change of the track', async () => {
  const { routes, visibleRoutes, waitForChange } = await showRoute();
  const track = [
    { lat: 47, lon: 9 },
    { lat: 47.1, lon: 9 },
  ];
  await waitForChange(routes.saveRoute(createRouteInput({ id: ID, track })));
  expect(visibleRoutes.getState()).toMatchObject([{ sections: [{ points: track }] }]);
});

it('drops a deleted route', async () => {
  const { routes, visibleRoutes, waitForChange } = await showRoute();
  await waitForChange(routes.deleteRoute(ID));
  expect(visibleRoutes.getState()).toEqual([]);
});
