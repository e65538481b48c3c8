import { flushPromises, launchStores } from '@forcella/test/builders/stores';
import { ORIGIN } from '@forcella/test/builders/track';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { I18nextProvider } from 'react-i18next';
import { View } from 'react-native';
import { AppContext } from '../../context/AppContext';
import { MapRenderer } from './MapRenderer';

const VIEWPORT = {
  center: { lat: 47, lon: 9.5 },
  zoom: 14,
  bearingDeg: 30,
  pitchDeg: 45,
  bounds: [9, 46, 10, 48],
};
const PITCHED_CAMERA = { center: VIEWPORT.center, zoom: 14, bearingDeg: 30, pitchDeg: 45 };

async function renderTerrain() {
  const { services, stores } = await launchStores();
  await flushPromises();
  stores.serverInfo.isUnreachable.setState(false);
  const updates = [];

  function WebPage({ ref, ...props }) {
    useImperativeHandle(ref, () => ({
      postMessage: (message) => updates.push(JSON.parse(message)),
    }));
    return <View testID="web-page" {...props} />;
  }

  const views = { WebPage, MapView: (props) => <View testID="map" {...props} /> };
  render(
    <AppContext value={{ services, stores, views }}>
      <I18nextProvider i18n={stores.localization.i18next}>
        <MapRenderer
          is3d
          mapStyle={{ sources: {}, layers: [] }}
          camera={{ center: ORIGIN }}
          overlays={[]}
        />
      </I18nextProvider>
    </AppContext>,
  );
  emitPageEvent({ type: 'viewportChanged', viewport: VIEWPORT });
  return { stores, updates };
}

function emitPageEvent(event) {
  fireEvent(screen.getByTestId('web-page'), 'message', JSON.stringify(event));
}

afterEach(() => jest.useRealTimers());

describe('MapRenderer in 3D', () => {
  it('falls back to the native map when the page never starts', async () => {
    jest.useFakeTimers({ advanceTimers: true });
    await renderTerrain();
    act(() => jest.advanceTimersByTime(15_000));
    act(() => jest.advanceTimersByTime(15_000));
    expect(screen.getByTestId('map').props.camera).toEqual(PITCHED_CAMERA);
  });

  it('shows the native map, which can read offline regions, while the server is down', async () => {
    const { stores } = await renderTerrain();
    act(() => stores.serverInfo.isUnreachable.setState(true));
    expect(screen.getByTestId('map').props.camera).toEqual(PITCHED_CAMERA);
  });

  it('sends nothing before the page listens', async () => {
    expect((await renderTerrain()).updates).toEqual([]);
  });

  it('restarts a page that the system ended with the same camera', async () => {
    const { updates } = await renderTerrain();
    fireEvent(screen.getByTestId('web-page'), 'terminated');
    emitPageEvent({ type: 'started' });
    expect(updates).toMatchObject([{ camera: PITCHED_CAMERA }]);
  });

  async function failPageTwice() {
    const { stores } = await renderTerrain();
    emitPageEvent({ type: 'failed' });
    emitPageEvent({ type: 'failed' });
    return stores;
  }

  it('shows the pitched native map when the page fails twice', async () => {
    await failPageTwice();
    expect(screen.getByTestId('map').props.camera).toEqual(PITCHED_CAMERA);
  });

  it('says why 3D has ended when the page fails twice', async () => {
    const stores = await failPageTwice();
    expect(stores.prompts.getState().toast.message).toMatch(/3D terrain could not be drawn/);
  });
});
