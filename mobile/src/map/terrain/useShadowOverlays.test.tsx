import { expandBounds, getBounds } from '@forcella/core/geometry/bounds';
import { ORIGIN } from '@forcella/test/builders/track';
import { createFakeServices } from '@forcella/test/fakes/fakeServices';
import { act, renderHook } from '@testing-library/react-native';
import { AppContext } from '../../context/AppContext';
import { useShadowOverlays } from './useShadowOverlays';

const VIEWPORT = { center: ORIGIN, zoom: 13, bounds: expandBounds(getBounds([ORIGIN]), 1000) };
const RESPONSE_TIME_MS = 1000;

jest.useFakeTimers();

const waitForTiles = () => act(() => jest.advanceTimersByTimeAsync(1.5 * RESPONSE_TIME_MS));

/** Renders the hook with the shadow at time 1 loaded. */
async function renderShadow({ viewport = VIEWPORT } = {}) {
  const services = createFakeServices();
  const getBytes = jest.fn(() => new Promise((resolve) => setTimeout(resolve, RESPONSE_TIME_MS)));
  const dependencies = { services, stores: { http: { getBytes } } };
  const { result, rerender } = renderHook(
    (timestampMs) => useShadowOverlays(timestampMs, viewport),
    {
      initialProps: 1,
      wrapper: ({ children }) => <AppContext value={dependencies}>{children}</AppContext>,
    },
  );
  await waitForTiles();
  const listVisibleIds = () =>
    result.current.overlays
      .filter(({ layers }) => layers[0].paint['raster-opacity'] > 0.1)
      .map(({ id }) => id);
  return { services, getBytes, result, selectTime: rerender, listVisibleIds };
}

it('keeps the old shadow until the new one has loaded', async () => {
  const { selectTime, listVisibleIds } = await renderShadow();

  selectTime(2);
  expect(listVisibleIds()).toEqual(['shadow-1']);

  await waitForTiles();
  expect(listVisibleIds()).toEqual(['shadow-2']);
});

it('skips the times that the slider passes during a load', async () => {
  const { selectTime, result } = await renderShadow();

  [2, 3, 4].forEach((timestampMs) => selectTime(timestampMs));
  await waitForTiles();

  expect(result.current.overlays.map(({ id }) => id)).toEqual(['shadow-2', 'shadow-4']);
});

it('never shows the shadow of another time after a failure', async () => {
  const { getBytes, selectTime, result } = await renderShadow();
  getBytes.mockRejectedValue(new Error('Network request failed'));

  selectTime(2);
  await waitForTiles();

  expect(result.current).toMatchObject({ overlays: [], tileStatus: { status: 'failed' } });
});

it('reports offline and shows nothing without a connection', async () => {
  const { services, result } = await renderShadow();

  await act(async () => services.connectivity.setState(false));

  expect(result.current).toEqual({ overlays: [], tileStatus: { status: 'offline' } });
});

it('reports zoomedOut below the lowest zoom of the tiles', async () => {
  const { result } = await renderShadow({ viewport: { ...VIEWPORT, zoom: 7 } });

  expect(result.current.tileStatus.status).toBe('zoomedOut');
});
