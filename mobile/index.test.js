import { flushPromises } from '@forcella/test/builders/stores';
import { createTrack } from '@forcella/test/builders/track';
import { act, fireEvent, screen } from '@testing-library/react-native/pure';
import { launchApp, layOutViews } from './jest/launchApp';
import { phone } from './jest/nativeModules';

const FIX_INTERVAL_MS = 2000;
const FIX_SPACING_M = 3;

/** North for 400 m, then a right turn. */
const TRACK = createTrack(
  [
    [0, 0],
    [0, 400],
    [400, 400],
  ],
  10,
);
const POINTS = TRACK.map(({ lat, lon }) => `<trkpt lat="${lat}" lon="${lon}"/>`).join('');
const GPX = `<gpx><trk><name>Ridge walk</name><trkseg>${POINTS}</trkseg></trk></gpx>`;

const getSpokenText = () => phone.utterances.map(({ text }) => text).join(' ');

/** Advances the wall clock and the native timers. No JavaScript timer fires. */
async function passInterval(point) {
  await act(async () => {
    jest.setSystemTime(Date.now() + FIX_INTERVAL_MS);
    phone.endUtterance();
    await flushPromises();
    phone.advanceNativeTime(FIX_INTERVAL_MS);
    if (point) phone.emitPosition({ latitude: point.lat, longitude: point.lon });
    await flushPromises();
  });
}

async function walkAlong(vertices) {
  for (const point of createTrack(vertices, FIX_SPACING_M)) await passInterval(point);
}

// One outing. index.js creates the app once, so each test continues where the previous one ended.
describe('the app from index.js, with only native modules stubbed', () => {
  let app;

  beforeAll(async () => {
    phone.files.set('/documents/Inbox/walk.gpx', Buffer.from(GPX));
    phone.initialUrl = 'file:///documents/Inbox/walk.gpx';
    app = await launchApp();
  });

  beforeEach(() => Object.assign(phone, { utterances: [], vibrations: [] }));

  it('contacts the configured server', () => {
    expect(fetch).toHaveBeenCalledWith('https://forcella.example/info', expect.anything());
  });

  it('imports the file that launched it, and draws the route with MapLibre', async () => {
    await screen.findByRole('button', { name: 'Navigate' });
    await layOutViews();
    const layers = screen.UNSAFE_getAllByType('MLRNLayer');
    expect(layers.map(({ props }) => props.id)).toContain('route-line');
  });

  it('starts guidance with the sensor, the notification and the wake lock', async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Navigate' }));
    fireEvent.press(await screen.findByRole('button', { name: 'OK' }));
    await walkAlong([
      [0, 0],
      [0, 30],
    ]);
    expect(screen.getAllByText('Turn right')).not.toHaveLength(0);
    expect(phone).toMatchObject({ isServiceRunning: phone.isAndroid, isWakeLockHeld: true });
  });

  it('shows the reload screen after a render error, and guidance goes on', async () => {
    const { title } = phone.notification;
    const spies = [
      jest.spyOn(console, 'error').mockImplementation(),
      jest.spyOn(app.views, 'MapView').mockImplementation(() => {
        throw new Error('Render error');
      }),
    ];
    await walkAlong([
      [0, 30],
      [0, 90],
    ]);
    spies.forEach((spy) => spy.mockRestore());
    expect(screen.getByText('This screen stopped working')).toBeTruthy();
    expect(phone.notification.title).not.toBe(title);
  });

  it('leads back to guidance after the reload', async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Reload' }));
    expect(await screen.findByRole('button', { name: /Turn right/ })).toBeTruthy();
  });

  it('speaks, vibrates and shows the turn with the screen off and no component mounted', async () => {
    act(() => phone.setAppState('background'));
    screen.unmount();
    await walkAlong([
      [0, 90],
      [0, 398],
    ]);
    expect(getSpokenText()).toMatch(/turn right/i);
    expect(phone.vibrations).toContainEqual([400, 350, 400, 350, 400]);
    expect(phone.notification.title).toMatch(/turn right/i);
  });

  it('warns after a missed turn', async () => {
    await walkAlong([
      [0, 400],
      [0, 500],
    ]);
    expect(getSpokenText()).toContain('You have left the route.');
    expect(phone.vibrations).toContainEqual([1600, 350, 1600]);
  });

  it('announces a lost signal when no fix arrives', async () => {
    for (let count = 0; count < 45; count++) await passInterval(null);
    expect(getSpokenText()).toContain('No GPS signal.');
  });

  it('announces the arrival', async () => {
    await walkAlong([
      [0, 500],
      [0, 400],
      [400, 400],
    ]);
    expect(getSpokenText()).toContain('You have reached your destination.');
  });
});
