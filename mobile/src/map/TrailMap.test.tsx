import { getTileAddress } from '@forcella/core/geometry/tiles';
import { OVERLAY_SLOTS } from '@forcella/core/map-style/overlaySlots';
import { launchStores } from '@forcella/test/builders/stores';
import { createFakeServices } from '@forcella/test/fakes/fakeServices';
import { NavigationContext } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { View } from 'react-native';
import { AppContext } from '../context/AppContext';
import { createObservable } from '../events/observable';
import { createLineOverlay } from './overlays/lineOverlay';
import { TrailMap } from './TrailMap';

const PREMIUM_MAP = {
  id: 'austria',
  name: 'Topo',
  bounds: [9, 46, 17, 49],
  minZoom: 8,
  maxZoom: 15,
};
const PREMIUM_REGION = {
  bounds: [10, 47, 10.2, 47.2],
  layerIds: ['austria', 'slope'],
  maxZoom: 14,
};
const PLAIN_REGION = { bounds: [10.3, 47, 10.5, 47.2], layerIds: [], maxZoom: 14 };
const [PREMIUM_LON, PLAIN_LON, OUTSIDE_LON] = [10.1, 10.4, 12];
const NAVIGATION = { isFocused: () => true, addListener: () => () => {} };
const NOTICE = 'Map not loading';

const getMapProps = () => screen.getByTestId('map').props;

function moveTo(lon) {
  const bounds = [lon - 0.01, 47.09, lon + 0.01, 47.11];
  const viewport = { center: { lat: 47.1, lon }, zoom: 14, bearingDeg: 0, pitchDeg: 0, bounds };
  act(() => getMapProps().onViewportChanged(viewport));
}

function failTile(lon, status = 502) {
  const address = getTileAddress({ lat: 47.1, lon }, 14);
  act(() => getMapProps().onTileFailed({ sourceId: 'base', address, status }));
}

async function renderMap({ isOnline = true } = {}) {
  const fetch = jest.fn().mockRejectedValue(new Error('Network request failed'));
  const services = { ...createFakeServices(), fetch };
  services.connectivity.setState(isOnline);
  const stores = {
    ...(await launchStores(services)).stores,
    entitlement: createObservable({ pro: true }),
    regions: createObservable({ completeRegions: [PREMIUM_REGION, PLAIN_REGION] }),
    serverInfo: {
      ...createObservable({ info: { premiumMaps: [PREMIUM_MAP] } }),
      isUnreachable: createObservable(false),
    },
  };
  const handleMount = jest.fn();

  function MapView(props) {
    useEffect(() => handleMount(), []);
    return <View testID="map" {...props} />;
  }

  jest.useFakeTimers();
  render(
    <AppContext value={{ services, stores, views: { MapView } }}>
      <I18nextProvider i18n={stores.localization.i18next}>
        <NavigationContext value={NAVIGATION}>
          <TrailMap
            isSlopeAllowed
            camera={{ center: { lat: 47.1, lon: OUTSIDE_LON } }}
            overlays={[createLineOverlay('route', [])]}
          />
        </NavigationContext>
      </I18nextProvider>
    </AppContext>,
  );
  return { stores, fetch, handleMount };
}

afterEach(() => jest.useRealTimers());

describe('with a failing server', () => {
  const waitForProbe = () => act(() => jest.advanceTimersByTimeAsync(5000));

  it('shows the notice while the tile still fails', async () => {
    await renderMap();
    failTile(OUTSIDE_LON);
    await waitForProbe();
    expect(screen.getByText(NOTICE)).toBeTruthy();
  });

  it('keeps the map while the tile still fails', async () => {
    const { handleMount } = await renderMap();
    failTile(OUTSIDE_LON);
    await waitForProbe();
    expect(handleMount).toHaveBeenCalledTimes(1);
  });

  it('reloads the same view automatically once the tile is served', async () => {
    const { fetch, handleMount } = await renderMap();
    moveTo(13);
    failTile(13);
    fetch.mockResolvedValue(new Response(null, { status: 204 }));
    await waitForProbe();
    expect(screen.queryByText(NOTICE)).toBeNull();
    expect(handleMount).toHaveBeenCalledTimes(2);
    expect(getMapProps().camera).toMatchObject({ center: { lon: 13 }, zoom: 14 });
  });

  it('reloads on Retry', async () => {
    const { handleMount } = await renderMap();
    failTile(OUTSIDE_LON);
    fireEvent.press(screen.getByRole('button', { name: /Retry/ }));
    expect(handleMount).toHaveBeenCalledTimes(2);
  });

  it('ignores a tile that is refused until the premium token arrives', async () => {
    await renderMap();
    failTile(OUTSIDE_LON, 401);
    expect(screen.queryByText(NOTICE)).toBeNull();
  });

  it('ignores the failure of a downloaded tile', async () => {
    await renderMap();
    failTile(PLAIN_LON);
    expect(screen.queryByText(NOTICE)).toBeNull();
  });
});

describe('offline', () => {
  async function renderOffline(lon) {
    const { stores } = await renderMap({ isOnline: false });
    act(() => stores.map.updateState({ baseMapId: 'austria', isSlopeEnabled: true }));
    moveTo(lon);
    return getMapProps();
  }

  it('confines a premium map to the region that holds it', async () => {
    const { mapStyle } = await renderOffline(PREMIUM_LON);
    expect(mapStyle.sources.austria.bounds).toEqual(PREMIUM_REGION.bounds);
  });

  it('replaces a premium map from another region', async () => {
    const { mapStyle } = await renderOffline(PLAIN_LON);
    expect(mapStyle.sources.austria).toBeUndefined();
  });

  it('says that a premium map is not downloaded here', async () => {
    await renderOffline(PLAIN_LON);
    expect(screen.getByText('Topo is not downloaded here.')).toBeTruthy();
  });

  it('draws no slope from another region', async () => {
    const { overlays } = await renderOffline(PLAIN_LON);
    expect(overlays.map(({ id }) => id)).toEqual(['offline-mask', 'route']);
  });

  it.each([
    ['under the labels inside a region', PLAIN_LON, OVERLAY_SLOTS.lines],
    ['over the mask outside the regions', OUTSIDE_LON, OVERLAY_SLOTS.linesOverMask],
  ])('draws a route %s', async (_title, lon, expected) => {
    expect((await renderOffline(lon)).overlays.at(-1).beforeLayerId).toBe(expected);
  });
});
