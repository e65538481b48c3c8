import { expandBounds, getBounds } from '@forcella/core/geometry/bounds';
import { flushPromises, launchStores } from '@forcella/test/builders/stores';
import { createPoint } from '@forcella/test/builders/track';

/** A view that is 2.4 km high, like a phone's at zoom 14. */
function createViewport(northM) {
  const center = createPoint([0, northM]);
  const bounds = expandBounds(getBounds([center]), 1200);
  return { center, zoom: 14, bearingDeg: 0, pitchDeg: 0, bounds };
}

it('saves the camera 7 times while it follows a walk of 4 km with 3,600 fixes', async () => {
  const { services, stores } = await launchStores();
  const setItem = jest.spyOn(services.storage, 'setItem');

  for (let second = 0; second < 3600; second++)
    stores.map.setViewport(createViewport(second / 0.9));
  await flushPromises();

  expect(setItem.mock.calls.filter(([key]) => key === 'document/map')).toHaveLength(7);
});

it('saves a small move when the app leaves the foreground', async () => {
  const { services, stores } = await launchStores();
  [0, 10].forEach((northM) => stores.map.setViewport(createViewport(northM)));

  services.visibility.setState(false);
  await flushPromises();

  expect((await launchStores(services)).stores.map.getState().viewport).toEqual(createViewport(10));
});

it.each([
  ['isSlopeEnabled', 'isShadowEnabled'],
  ['isShadowEnabled', 'isSlopeEnabled'],
])('clears %s when %s is set', async (firstKey, secondKey) => {
  const { map } = (await launchStores()).stores;

  map.updateState({ [firstKey]: true });
  map.updateState({ [secondKey]: true });

  expect(map.getState()).toMatchObject({ [firstKey]: false, [secondKey]: true });
});
