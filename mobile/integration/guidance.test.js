import { getSunTimes } from '@forcella/core/terrain/sun';
import { createRouteWalker } from '@forcella/dev/browser/routeWalker';
import { createGpxRoute, createGpxText } from '@forcella/test/builders/gpx';
import records from '@forcella/test/fixtures/storage-version-1.json';
import { fireEvent, screen } from '@testing-library/react-native/pure';
import { Linking } from 'react-native';
import { LOCATION_PERMISSIONS, phone } from '../jest/nativeModules';
import { MAP_COLORS } from '../src/styles/theme';
import { installApp, launchApp } from './support/launchApp';
import { NETWORK_FAULTS } from './support/network';
import {
  CORNER_TRACK,
  listRecordings,
  openRoute,
  revokeLocationAccess,
  startGuidance,
} from './support/scenarios';
import { getNamedView, isControl } from './support/views';

const GPX = createGpxText({ routes: [createGpxRoute({ track: CORNER_TRACK })] });
const LEFT_PATTERN_MS = [400, 350, 400];
const OFF_ROUTE_PATTERN_MS = [1600, 350, 1600];
const ARRIVAL_TEXT = 'You have reached your destination.';

it('guides an imported route through a detour and a kill to a saved recording', async () => {
  const app = await launchApp({ position: CORNER_TRACK[0] });
  const walker = createRouteWalker(app, CORNER_TRACK);
  await app.tap('My Routes');
  await app.pickFile('Import GPX', 'corner.gpx', GPX);
  await app.tap('Navigate');
  expect(app.getText()).toContain('Turn left');

  await walker.walkTo(200);
  await walker.leaveRoute();
  expect(app.getText()).toContain('Off route');
  expect(phone.vibrations).toEqual([OFF_ROUTE_PATTERN_MS]);

  await walker.returnToRoute();
  await walker.walkTo(500);
  expect(app.getSpokenTexts()).toContain('In 25 metres, turn left.');

  await app.relaunchApp();
  await app.tap('Resume navigation');
  expect(app.listLabels()).toContain('Remaining: 500 m');
  await walker.walkToEnd();
  expect(app.getText()).toContain('You have arrived');

  await app.tap('Done', 'Stop and save', 'Save');
  expect(listRecordings(app)).toMatchObject([{ distanceM: expect.closeTo(1170, -2) }]);
  expect(phone.notification).toBeNull();
});

it('starts the sensor, the foreground service and the wake lock', async () => {
  const app = await openRoute({ isFirstTracking: true });
  await app.tap('Navigate', 'OK');
  expect(phone).toMatchObject({
    locationWatch: { distanceFilter: 0 },
    isServiceRunning: phone.isAndroid,
    isWakeLockHeld: true,
  });
});

it('shows the paywall to a free user who starts offline', async () => {
  const { app } = await startGuidance({ isOnline: false });
  expect(app.listControls()).toContain('Restore');
  expect(app.getSpokenTexts()).toEqual([]);
});

it('warns that forks may be missed when it starts behind a captive portal', async () => {
  const app = await launchApp({ position: CORNER_TRACK[0] });
  app.network.setFault(/junctions/, NETWORK_FAULTS.captivePortal);
  await app.addRoute({ track: CORNER_TRACK });
  await app.tap('My Routes', /^Ridge/, 'Navigate');
  expect(app.getText()).toContain('some forks may not be announced');
});

it('continues on the tabs, with a bar that leads back', async () => {
  const { app, walker } = await startGuidance();
  await app.tap('Minimise navigation');
  await walker.walkTo(300);
  await app.tap(/^Back to navigation: 100 m · Turn left/);
  expect(app.listControls()).toContain('Stop');
});

it('draws the guided route on the Map tab', async () => {
  const { app } = await startGuidance();
  await app.tap('Minimise navigation', 'Map');
  expect(app.map.getGeoJson('guided-route').features).toHaveLength(1);
});

it('grays the position dot when the signal is lost', async () => {
  const { app, walker } = await startGuidance();
  const getDotColor = () => app.map.getGeoJson('position').features[0].properties.color;
  await walker.walkTo(50);
  expect(getDotColor()).toBe(MAP_COLORS.position);
  app.setSignal(false);
  await app.holdPosition(40);
  expect(getDotColor()).toBe(MAP_COLORS.walked);
});

it('tells a screen reader that the arrival is tomorrow', async () => {
  jest.setSystemTime(Date.parse('2027-07-10T23:55'));
  const { walker } = await startGuidance();
  await walker.walkTo(20);
  expect(screen.getByLabelText(/^Arrival: tomorrow at 0:\d\d$/)).toBeTruthy();
});

describe('the sunset warning', () => {
  async function startBeforeSunset(minuteCount) {
    const { sunsetMs } = getSunTimes(CORNER_TRACK[0], Date.now());
    jest.setSystemTime(Math.round(sunsetMs) - minuteCount * 60_000);
    const guidance = await startGuidance();
    await guidance.walker.walkTo(20);
    return guidance;
  }

  it('comes while the sun is still up', async () => {
    expect((await startBeforeSunset(10)).app.getText()).toContain('Arrival after sunset');
  });

  it('does not come after sunset', async () => {
    expect((await startBeforeSunset(-5)).app.getText()).not.toContain('sunset');
  });

  it('stays dismissed when the screen is opened again', async () => {
    const { app, walker } = await startBeforeSunset(10);
    await app.tap('OK', 'Minimise navigation', /^Back to navigation/);
    await walker.walkTo(120);
    expect(app.getText()).not.toContain('sunset');
  });
});

it('shows the Stop dialog above a sheet that a second tap opens', async () => {
  const { app } = await startGuidance();
  const controls = ['Stop', 'Navigation options'].map((name) => getNamedView(isControl, name));
  for (const control of controls) await app.runAction(() => fireEvent.press(control));
  expect(app.listControls()).toContain('Stop navigation');
  await app.tap('Cancel');
  expect(app.listControls()).toContain('Instructions');
});

it('shows a wrong direction', async () => {
  const { app, walker } = await startGuidance();
  await walker.walkTo(800);
  await walker.walkTo(640);
  expect(app.getText()).toContain('Wrong direction');
});

it('reverses the route with one tap after a wrong direction', async () => {
  const { app, walker } = await startGuidance();
  await walker.walkTo(800);
  await walker.walkTo(640);
  await app.tap('Reverse route');
  expect(app.getText()).toContain('Turn right');
});

it('drops the offline warning on arrival', async () => {
  const { app, walker } = await startGuidance();
  await app.setOnline(false);
  expect(app.getText()).toContain('Offline.');
  await walker.walkToEnd();
  expect(app.getText()).not.toContain('Offline.');
});

it('shows the elapsed time in hours and minutes', async () => {
  const { app } = await startGuidance();
  await app.holdPosition(150);
  expect(app.listLabels()).toContain('Elapsed: 0:02 h');
});

describe('Change of plan after arrival', () => {
  it('has no button on the map', async () => {
    const { app, walker } = await startGuidance();
    await walker.walkTo(100);
    expect(app.listControls()).toContain('Change of plan');
    await walker.walkToEnd();
    expect(app.listControls()).not.toContain('Change of plan');
  });

  it('offers the way back from the menu', async () => {
    const { app, walker } = await startGuidance();
    await walker.walkToEnd();
    await app.tap('Navigation options', 'Change of plan');
    expect(app.getText()).toContain('To the start: the way I came');
  });
});

it('hides the overview button in the overview', async () => {
  const { app } = await startGuidance();
  await app.tap('Show the whole route');
  expect(app.listControls()).not.toContain('Show the whole route');
});

it('shows the overview button again after Re-centre', async () => {
  const { app } = await startGuidance();
  await app.tap('Show the whole route');
  await app.tap('Re-centre');
  expect(app.listControls()).toContain('Show the whole route');
});

describe('Navigation options', () => {
  it.each([
    ['Instructions', 'Destination'],
    ['Map layers', 'Winter'],
  ])('opens %s', async (label, expectedText) => {
    const { app } = await startGuidance();
    await app.tap('Navigation options', label);
    expect(app.getText()).toContain(expectedText);
  });

  it('keeps north up on request', async () => {
    const { app } = await startGuidance();
    await app.tap('Navigation options', 'Keep north up');
    expect(app.stores.settings.getState().guidanceOrientation).toBe('northUp');
  });
});

describe('Stop without saving', () => {
  it('keeps no recording and no notification', async () => {
    const { app, walker } = await startGuidance();
    await walker.walkTo(100);
    await app.tap('Stop', 'Stop without saving');
    expect(listRecordings(app)).toEqual([]);
    expect(phone.notification).toBeNull();
  });

  it('asks again before it deletes moments', async () => {
    const { app, walker } = await startGuidance();
    await walker.walkTo(100);
    await app.tap('Add a moment');
    await app.fillField('Note', 'Ibex');
    await app.tap('Save', 'Stop', 'Stop without saving');
    expect(app.getText()).toContain('Discard this recording?');
  });
});

it('renders nothing while the screen is off', async () => {
  const { app, walker } = await startGuidance();
  await app.moveToBackground();
  const initialText = app.getText();
  await walker.walkTo(380);
  expect(app.getText()).toBe(initialText);
});

describe('with the screen off and no component mounted', () => {
  async function startInBackground() {
    const { app, walker } = await startGuidance();
    await app.moveToBackground();
    await app.unmount();
    return { app, walker };
  }

  it('speaks a turn', async () => {
    const { app, walker } = await startInBackground();
    await walker.walkTo(380);
    expect(app.getSpokenTexts()).toContain('In 25 metres, turn left.');
  });

  it('shows a turn in the notification', async () => {
    const { walker } = await startInBackground();
    await walker.walkTo(380);
    expect(phone.notification.title).toMatch(/^[23]\d\sm · Turn left$/);
  });

  it('vibrates at a turn', async () => {
    const { walker } = await startInBackground();
    await walker.walkTo(398);
    expect(phone.vibrations).toContainEqual(LEFT_PATTERN_MS);
  });

  it('warns off the route', async () => {
    const { app, walker } = await startInBackground();
    await walker.walkTo(200);
    await walker.leaveRoute();
    expect(app.getSpokenTexts().join(' ')).toContain('You have left the route.');
    expect(phone.vibrations).toContainEqual(OFF_ROUTE_PATTERN_MS);
  });

  it('announces a lost signal when no fix arrives', async () => {
    const { app, walker } = await startInBackground();
    await walker.walkTo(50);
    app.setSignal(false);
    await app.holdPosition(90);
    expect(app.getSpokenTexts().join(' ')).toContain('No GPS signal.');
  });

  it('announces the arrival', async () => {
    const { app, walker } = await startInBackground();
    await walker.walkToEnd();
    expect(app.getSpokenTexts()).toContain(ARRIVAL_TEXT);
  });
});

describe('after a render error', () => {
  async function failRendering() {
    const { app, walker } = await startGuidance();
    const mapView = jest.spyOn(app.views, 'MapView').mockImplementation(() => {
      throw new Error('Render error');
    });
    await walker.walkTo(30);
    mapView.mockRestore();
    console.error.mockClear();
    return { app, walker };
  }

  it('guides on behind the reload screen', async () => {
    const { app, walker } = await failRendering();
    await walker.walkTo(380);
    expect(app.getText()).toContain('This screen stopped working');
    expect(app.getSpokenTexts()).toContain('In 25 metres, turn left.');
  });

  it('leads back to guidance after the reload', async () => {
    const { app } = await failRendering();
    await app.tap('Reload');
    expect(app.listControls(/^Back to navigation.*Turn left/)).toHaveLength(1);
  });
});

describe('a location permission that is revoked on the way', () => {
  async function revokeOnTheWay() {
    const { app, walker } = await startGuidance();
    await walker.walkTo(200);
    await revokeLocationAccess(app);
    await walker.walkTo(300);
    return { app, walker };
  }

  async function returnToGuidance(app) {
    await app.openApp();
    if (phone.isAndroid) await app.tap('Resume navigation', 'Cancel');
  }

  if (!phone.isAndroid) {
    it('is announced by voice', async () => {
      const { app } = await revokeOnTheWay();
      expect(app.getSpokenTexts().join(' ')).toContain('Location access is off.');
    });
  }

  it('is explained', async () => {
    const { app } = await revokeOnTheWay();
    await returnToGuidance(app);
    expect(app.getText()).toContain('There are no instructions without it.');
  });

  it('has a button to the settings', async () => {
    const { app } = await revokeOnTheWay();
    await returnToGuidance(app);
    await app.tap('Open settings');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('lets guidance go on with the screen off once it is granted again', async () => {
    const { app, walker } = await revokeOnTheWay();
    await returnToGuidance(app);
    await app.moveToBackground();
    for (const permission of LOCATION_PERMISSIONS) phone.grantedPermissions.add(permission);
    await app.openApp();
    await app.moveToBackground();
    expect(phone.isServiceRunning).toBe(phone.isAndroid);
    await walker.walkToEnd();
    expect(app.getSpokenTexts()).toContain(ARRIVAL_TEXT);
  });
});

it('resumes guidance of format version 1 with no service after the permission has expired', async () => {
  phone.storage = new Map(Object.entries(records));
  phone.grantedPermissions.clear();
  const app = installApp({ isOnline: false });
  await app.openApp();
  const { t } = app.stores.localization.getState();
  await app.tap(t('guidance.resume.confirm'), t('common.cancel'));
  expect(app.getText()).toContain(t('guidance.status.accessLostHint'));
  expect(phone.isServiceRunning).toBe(false);
});
