import { createRouteInput } from '@forcella/test/builders/library';
import { createTour } from '@forcella/test/builders/tour';
import { createTrack } from '@forcella/test/builders/track';
import { act, fireEvent, screen } from '@testing-library/react-native/pure';
import { Keyboard } from 'react-native';
import { findNativeViews, launchApp, layOutViews } from './jest/launchApp';
import { phone } from './jest/nativeModules';
import { MainTabs } from './src/navigation/MainTabs';

/** Longer than the debounce delays and the animations. */
const SETTLING_DURATION_MS = 500;
const TOUR = createTour();
const TRACK = createTrack(
  [
    [0, 0, 1000],
    [0, 2000, 1300],
  ],
  100,
);
const COORDINATE = { lat: TRACK[0].lat, lon: TRACK[0].lon };
const MOMENT = { id: 'moment', ...COORDINATE, timestampMs: 0, note: 'Marmots' };
const ROUTE = createRouteInput({
  id: 'route',
  name: 'Ridge walk',
  track: TRACK,
  moments: [MOMENT],
});

/** A screen's name, its parameters and a text that only its loaded state shows. */
const SCREENS = [
  ['Tabs', { screen: 'Map' }, 'Plan'],
  ['Tabs', { screen: 'Tours' }, TOUR.name],
  ['Tabs', { screen: 'MyRoutes' }, ROUTE.name],
  ['Tabs', { screen: 'Settings' }, 'Language'],
  ['RouteDetail', { routeId: ROUTE.id }, ROUTE.name],
  ['TourDetail', { tourId: TOUR.id }, TOUR.description],
  ['PoiEditor', { coordinate: COORDINATE }, 'Category'],
  ['Planner', { routeId: ROUTE.id }, 'Save'],
  ['MomentGallery', { routeId: ROUTE.id, momentId: MOMENT.id }, MOMENT.note],
  ['Legend', undefined, 'Legend'],
  ['ShadowPlanner', { routeId: ROUTE.id }, '10 Jul 2027'],
  ['OfflineRegions', undefined, 'Offline regions'],
  ['OfflineRegionEditor', { routeId: ROUTE.id }, /OpenStreetMap/],
  ['Paywall', undefined, /Pro/],
  ['Backup', undefined, /Everything in one file/],
  ['StorageUse', undefined, /Photos/],
  ['LegacyLicence', undefined, /voucher/],
  ['Privacy', undefined, 'Privacy'],
  ['Licences', undefined, /OpenStreetMap/],
];
const GUIDANCE_SCREENS = [
  ['Guidance', undefined, /OpenStreetMap/],
  ['Recording', undefined, 'Pause'],
];
const SAVE_SCREEN = ['SaveRecording', undefined, 'Name'];

let stores;

const getNavigation = () => screen.UNSAFE_getByType(MainTabs).props.navigation;
const getScreenName = () => getNavigation().getState().routes.at(-1).name;
const getTopScreenProps = () => findNativeViews(({ props }) => props.screenId).at(-1).props;
const isDialogOpen = () => findNativeViews(({ props }) => props.role === 'dialog').length > 0;

async function runAction(action) {
  await act(async () => action());
  await act(() => jest.advanceTimersByTimeAsync(SETTLING_DURATION_MS));
  await layOutViews();
}

const openScreen = (name, params) => runAction(() => getNavigation().navigate(name, params));

function findStringsOutsideText() {
  return findNativeViews(({ type }) => type !== 'Text')
    .flatMap(({ children }) => children)
    .filter((child) => typeof child === 'string');
}

async function checkScreen(name, params, expectedText) {
  const logError = jest.spyOn(console, 'error').mockClear();
  await openScreen(name, params);
  expect(screen.getAllByText(expectedText)).not.toHaveLength(0);
  expect(findStringsOutsideText()).toEqual([]);
  expect(logError).not.toHaveBeenCalled();
}

async function openSheet() {
  await openScreen('RouteDetail', { routeId: ROUTE.id });
  await runAction(() => fireEvent.press(screen.getByRole('button', { name: /^Rename/ })));
}

async function openUnsavedForm() {
  await openScreen('PoiEditor', { coordinate: COORDINATE });
  fireEvent.changeText(screen.getByLabelText('Name'), 'Spring');
}

beforeAll(async () => {
  phone.purchase = { state: 'purchased', purchasedAtMs: 0 };
  ({ stores } = await launchApp({
    '/tours': { tours: [TOUR], nextCursor: null },
    [`/tours/${TOUR.id}`]: TOUR,
  }));
  await runAction(() => stores.routes.saveRoute(ROUTE));
});

afterEach(async () => {
  const discardButton = screen.queryByRole('button', { name: 'Discard' });
  if (discardButton) await runAction(() => fireEvent.press(discardButton));
  await runAction(() => getNavigation().popTo('Tabs'));
});

it('has a test for every registered screen', () => {
  const testedNames = [...SCREENS, ...GUIDANCE_SCREENS, SAVE_SCREEN].map(([name]) => name);
  expect(new Set(testedNames)).toEqual(new Set(getNavigation().getState().routeNames));
});

it.each(SCREENS)('renders %s with %j', checkScreen);

it('closes the keyboard when a sheet opens', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await openSheet();
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

if (phone.isAndroid) {
  describe('the back button', () => {
    it('closes a sheet before its screen', async () => {
      await openSheet();
      await runAction(phone.pressBackButton);
      expect([getScreenName(), isDialogOpen()]).toEqual(['RouteDetail', false]);
      await runAction(phone.pressBackButton);
      expect(getScreenName()).toBe('Tabs');
    });

    it('asks before it discards input', async () => {
      await openUnsavedForm();
      await runAction(phone.pressBackButton);
      expect([getScreenName(), isDialogOpen()]).toEqual(['PoiEditor', true]);
    });
  });
} else {
  describe('the back swipe', () => {
    const DISMISS_EVENT = { nativeEvent: { dismissCount: 1 } };

    it('removes the screen from the navigation state', async () => {
      await openScreen('Legend');
      await runAction(() => getTopScreenProps().onDismissed(DISMISS_EVENT));
      expect(getScreenName()).toBe('Tabs');
    });

    it('starts only at the edge', async () => {
      await openScreen('Legend');
      expect(getTopScreenProps().fullScreenSwipeEnabled).toBe('false');
    });

    it('asks before it discards input', async () => {
      await openUnsavedForm();
      expect(getTopScreenProps().preventNativeDismiss).toBe(true);
      await runAction(() => getTopScreenProps().onNativeDismissCancelled(DISMISS_EVENT));
      expect([getScreenName(), isDialogOpen()]).toEqual(['PoiEditor', true]);
    });
  });
}

describe('during guidance', () => {
  beforeAll(async () => {
    await openScreen('RouteDetail', { routeId: ROUTE.id });
    for (const name of ['Navigate', 'OK'])
      await runAction(() => fireEvent.press(screen.getByRole('button', { name })));
    for (const { lat, lon } of TRACK.slice(0, 4)) {
      jest.setSystemTime(Date.now() + 60_000);
      await runAction(() => phone.emitPosition({ latitude: lat, longitude: lon }));
    }
  });

  it.each(GUIDANCE_SCREENS)('renders %s', checkScreen);

  it('renders SaveRecording after a stop', async () => {
    await runAction(stores.outing.stop);
    await checkScreen(...SAVE_SCREEN);
  });
});
