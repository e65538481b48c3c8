import { expandBounds, getBounds } from '@forcella/core/geometry/bounds';
import { launchStores } from '@forcella/test/builders/stores';
import { ORIGIN } from '@forcella/test/builders/track';
import { act, renderHook } from '@testing-library/react-native';
import { AppContext } from '../../context/AppContext';
import { useShadowOverlays } from './useShadowOverlays';

const VIEWPORT = { center: ORIGIN, zoom: 13, bounds: expandBounds(getBounds([ORIGIN]), 1000) };

/** Renders the hook with the shadow at time 1 loaded. */
async function renderShadow({ viewport = VIEWPORT } = {}) {
  const dependencies = await launchStores();
  const { result, rerender } = renderHook(
    (timestampMs) => useShadowOverlays(timestampMs, viewport),
    {
      initialProps: 1,
      wrapper: ({ children }) => <AppContext value={dependencies}>{children}</AppContext>,
    },
  );
  const loadTiles = () => act(() => result.current.overlays.forEach(({ onLoaded }) => onLoaded()));
  loadTiles();
  const listVisibleIds = () =>
    result.current.overlays
      .filter(({ layers }) => layers[0].paint['raster-opacity'] > 0.1)
      .map(({ id }) => id);
  return { ...dependencies, loadTiles, result, selectTime: rerender, listVisibleIds };
}

it('keeps the old shadow until the new one has loaded', async () => {
  const { loadTiles, selectTime, listVisibleIds } = await renderShadow();

  selectTime(2);
  expect(listVisibleIds()).toEqual(['shadow-1']);

  loadTiles();
  expect(listVisibleIds()).toEqual(['shadow-2']);
});

it('skips the times that the slider passes during a load', async () => {
  const { loadTiles, selectTime, result } = await renderShadow();

  [2, 3, 4].forEach((timestampMs) => selectTime(timestampMs));
  loadTiles();

  expect(result.current.overlays.map(({ id }) => id)).toEqual(['shadow-2', 'shadow-4']);
});

it('drops a loading time when the slider returns to the shown one', async () => {
  const { selectTime, result } = await renderShadow();

  [2, 1].forEach((timestampMs) => selectTime(timestampMs));

  expect(result.current).toMatchObject({ overlays: [{ id: 'shadow-1' }], tileStatus: 'loaded' });
});

it('never shows the shadow of another time after a failure', async () => {
  const { stores, selectTime, result } = await renderShadow();

  selectTime(2);
  act(() => stores.mapTiles.reportFailure('shadow-2', '/terrain/12/1/1'));

  expect(result.current).toMatchObject({ overlays: [], tileStatus: 'failed' });
});

it('reports offline and shows nothing without a connection', async () => {
  const { services, result } = await renderShadow();

  await act(async () => services.connectivity.setState(false));

  expect(result.current).toEqual({ overlays: [], tileStatus: 'offline' });
});

it('reports zoomedOut below the lowest zoom of the tiles', async () => {
  const { result } = await renderShadow({ viewport: { ...VIEWPORT, zoom: 7 } });

  expect(result.current.tileStatus).toBe('zoomedOut');
});
