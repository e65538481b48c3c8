import { ORIGIN } from '@forcella/test/builders/track';
import { screen } from '@testing-library/react-native/pure';
import { Keyboard, Linking } from 'react-native';
import { phone } from '../jest/nativeModules';
import { MainTabs } from '../src/navigation/MainTabs';
import { launchApp } from './support/launchApp';
import { startGuidance } from './support/scenarios';
import { emitViewEvent, getRole, listNativeViews } from './support/views';

const ROUTE_ID = 'route';
const MOMENT = { id: 'moment', ...ORIGIN, timestampMs: 0, note: 'Marmots' };

/** A screen's name, its parameters and a text that only its loaded state shows. */
const SCREENS = [
  ['Tabs', { screen: 'Map' }, 'Plan'],
  ['Tabs', { screen: 'Tours' }, /\d km/],
  ['Tabs', { screen: 'MyRoutes' }, 'Ridge loop'],
  ['Tabs', { screen: 'Settings' }, 'Language'],
  ['RouteDetail', { routeId: ROUTE_ID }, 'Ridge loop'],
  ['TourDetail', { tourId: 't2' }, 'Save to My Routes'],
  ['PoiEditor', { coordinate: ORIGIN }, 'Category'],
  ['Planner', { routeId: ROUTE_ID }, 'Save'],
  ['MomentGallery', { routeId: ROUTE_ID, momentId: MOMENT.id }, MOMENT.note],
  ['MyPosition', undefined, '46.5'],
  ['PlaceSearch', { origin: 'Map' }, 'Where do you want to go?'],
  ['Legend', undefined, 'Legend'],
  ['ShadowPlanner', { routeId: ROUTE_ID }, '10 Jul 2027'],
  ['OfflineRegions', undefined, 'Offline regions'],
  ['OfflineRegionEditor', { routeId: ROUTE_ID }, 'OpenStreetMap'],
  ['Paywall', undefined, 'Pro'],
  ['Backup', undefined, 'Everything in one file'],
  ['StorageUse', undefined, 'Photos'],
  ['LegacyLicence', undefined, 'voucher'],
  ['Privacy', undefined, 'Privacy'],
  ['Licences', undefined, 'OpenStreetMap'],
];
const GUIDANCE_SCREENS = [
  ['Guidance', 'OpenStreetMap'],
  ['Recording', 'Pause'],
];

const getNavigation = () => screen.UNSAFE_getByType(MainTabs).props.navigation;
const getScreenName = () => getNavigation().getState().routes.at(-1).name;
const getTopScreen = () => listNativeViews().findLast(({ props }) => props.screenId);
const isDialogOpen = () => listNativeViews().some((view) => getRole(view) === 'dialog');

/** React Native throws for a string outside `Text`, which neither Jest nor the preview does. */
function expectScreen(app, expectedText) {
  expect(app.getText()).toMatch(expectedText);
  const stringsOutsideText = listNativeViews()
    .filter(({ type }) => type !== 'Text')
    .flatMap(({ children }) => children)
    .filter((child) => typeof child === 'string');
  expect(stringsOutsideText).toEqual([]);
}

async function openScreen(name, params) {
  const app = await launchApp({ isPro: name !== 'Paywall' });
  await app.addRoute({ id: ROUTE_ID, moments: [MOMENT] });
  await app.runAction(() => getNavigation().navigate(name, params));
  return app;
}

async function openSheet() {
  const app = await openScreen('RouteDetail', { routeId: ROUTE_ID });
  await app.tap(/^Rename/);
  return app;
}

async function openUnsavedForm() {
  const app = await openScreen('PoiEditor', { coordinate: ORIGIN });
  await app.fillField('Name', 'Spring');
  return app;
}

it('has a test for every registered screen', async () => {
  await launchApp({ isPro: true });
  const testedNames = [...SCREENS, ...GUIDANCE_SCREENS].map(([name]) => name);
  expect(new Set([...testedNames, 'SaveRecording'])).toEqual(
    new Set(getNavigation().getState().routeNames),
  );
});

it.each(SCREENS)('renders %s with %j', async (name, params, expectedText) => {
  expectScreen(await openScreen(name, params), expectedText);
});

it.each(GUIDANCE_SCREENS)('renders %s during guidance', async (name, expectedText) => {
  const { app, walker } = await startGuidance();
  await walker.walkTo(100);
  await app.runAction(() => getNavigation().navigate(name));
  expectScreen(app, expectedText);
});

it('renders SaveRecording after a stop', async () => {
  const { app, walker } = await startGuidance();
  await walker.walkTo(100);
  await app.tap('Stop', 'Stop and save');
  expectScreen(app, 'Save recording');
});

it('closes the keyboard when a sheet opens', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await openSheet();
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

if (phone.isAndroid) {
  describe('the back button', () => {
    it('closes a sheet before its screen', async () => {
      const app = await openSheet();
      await app.runAction(phone.pressBackButton);
      expect([getScreenName(), isDialogOpen()]).toEqual(['RouteDetail', false]);
      await app.runAction(phone.pressBackButton);
      expect(getScreenName()).toBe('Tabs');
    });

    it('asks before it discards input', async () => {
      const app = await openUnsavedForm();
      await app.runAction(phone.pressBackButton);
      expect([getScreenName(), isDialogOpen()]).toEqual(['PoiEditor', true]);
    });
  });
} else {
  describe('the back swipe', () => {
    const swipeBack = (app, handlerName) =>
      app.runAction(() => emitViewEvent(getTopScreen(), handlerName, { dismissCount: 1 }));

    it('removes the screen from the navigation state', async () => {
      await swipeBack(await openScreen('Legend'), 'onDismissed');
      expect(getScreenName()).toBe('Tabs');
    });

    it('starts only at the edge', async () => {
      await openScreen('Legend');
      expect(getTopScreen().props.fullScreenSwipeEnabled).toBe('false');
    });

    it('asks before it discards input', async () => {
      const app = await openUnsavedForm();
      expect(getTopScreen().props.preventNativeDismiss).toBe(true);
      await swipeBack(app, 'onNativeDismissCancelled');
      expect([getScreenName(), isDialogOpen()]).toEqual(['PoiEditor', true]);
    });
  });
}

describe('feedback', () => {
  const listOpenedUrls = () => Linking.openURL.mock.calls.flat();

  it('composes an e-mail with the app version', async () => {
    await (await launchApp()).tap('Settings', /^Send feedback/);
    expect(listOpenedUrls()).toEqual([
      expect.stringMatching(/^mailto:support@forcella\.example\?.*Forcella%201\.0\.0/),
    ]);
  });

  it('has the error log only when the user chooses so', async () => {
    const app = await launchApp();
    await app.runAction(() => app.services.errorLog.logError('routes.load'));
    await app.tap(
      'Settings',
      /^Send feedback/,
      'Write without log',
      /^Send feedback/,
      'Attach log',
    );
    expect(listOpenedUrls().map((url) => url.includes('routes.load'))).toEqual([false, true]);
  });

  it('offers the address to copy when no mail app exists', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));
    await (await launchApp()).tap('Settings', /^Send feedback/, 'Copy address');
    expect(phone.clipboardText).toBe('support@forcella.example');
  });
});
