import { createRouteInput } from '@forcella/test/builders/library';
import { ORIGIN } from '@forcella/test/builders/track';
import { FAKE_PURCHASE_PROOF } from '@forcella/test/fakes/fakePurchaseProof';
import '@testing-library/react-native/dont-cleanup-after-each';
import { cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { Linking } from 'react-native';
import { killProcess, phone, resetPhone } from '../../jest/nativeModules';
import { App } from '../../src/App';
import { createMapDriver } from './nativeMap';
import { createNetwork } from './network';
import { runIndex } from './runIndex';
import { createSimulator } from './simulator';
import {
  getName,
  getNamedView,
  isControl,
  listLabels,
  listTexts,
  listVisibleViews,
  matchesName,
} from './views';

export const PURCHASE = { state: 'purchased', purchasedAtMs: 0, proof: FAKE_PURCHASE_PROOF };
export const NOTIFICATION_PERMISSION = phone.isAndroid
  ? 'android.permission.POST_NOTIFICATIONS'
  : 'notifications';
export const BACKGROUND_PERMISSION = phone.isAndroid
  ? 'android.permission.ACCESS_BACKGROUND_LOCATION'
  : 'ios.permission.LOCATION_ALWAYS';

// React captures a stack trace for each element, to which Jest would give 100 frames.
Error.stackTraceLimit = 8;

const consoleError = jest.spyOn(console, 'error').mockImplementation();

const getField = (label) => getNamedView(({ type }) => type === 'TextInput', label);

function pressControl(control) {
  const isOn = phone.isAndroid ? control.props.on : control.props.value;
  if (control.type.endsWith('Switch')) fireEvent(control, 'valueChange', !isOn);
  else fireEvent.press(control);
}

/** Creates a file that another app provides, and returns its URI. */
export function writeExternalFile(fileName, text) {
  const uri = phone.isAndroid ? 'content://downloads/1' : `file:///documents/Inbox/${fileName}`;
  phone.files.set(uri.replace('file://', ''), Buffer.from(text));
  phone.contentMetadata = { name: fileName, size: Buffer.byteLength(text) };
  return uri;
}

/** A killed process runs no effect cleanup, so the writes of the unmount are rolled back. */
async function killApp() {
  const disk = { storage: new Map(phone.storage), files: new Map(phone.files) };
  await cleanupAsync();
  jest.clearAllTimers();
  killProcess();
  Object.assign(phone, disk);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({
    now: Date.parse('2027-07-10T07:00Z'),
    doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask', 'requestIdleCallback'],
  });
  resetPhone();
  Linking.openSettings.mockResolvedValue();
});

afterEach(async () => {
  await killApp();
  expect(phone.nativeCrash).toBeNull();
  expect(consoleError.mock.calls).toEqual([]);
});

/** A fresh install that has not been opened. Lookups skip what a screen, sheet or dialog covers. */
export function installApp({ position = ORIGIN, isPro = false, isOnline = true } = {}) {
  const network = createNetwork();
  const { state, runAction, walkPath, holdPosition } = createSimulator(network, position);
  globalThis.fetch = network.fetch;
  phone.isConnected = isOnline;
  if (isPro) phone.purchase = PURCHASE;

  const app = {
    /** `stores`, `services` and `views` are those of the running process. */
    stores: null,
    network,
    map: createMapDriver(runAction),
    runAction,
    walkPath,
    holdPosition,

    /** Brings the app to the foreground, in a new process if none runs. */
    async openApp() {
      if (app.stores) return runAction(() => phone.setAppState('active'));
      phone.setAppState('active');
      render(createElement(runIndex()));
      state.isMounted = true;
      return runAction(() => Object.assign(app, screen.UNSAFE_getByType(App).props));
    },
    async killApp() {
      const nowMs = Date.now();
      await killApp();
      // Clearing the timers resets the fake clock.
      jest.setSystemTime(nowMs);
      state.isMounted = false;
      app.stores = null;
    },
    relaunchApp: () => app.killApp().then(app.openApp),
    moveToBackground: () => runAction(() => phone.setAppState('background')),
    /** Unmounts every component while the process lives, as Android does with its activity. */
    async unmount() {
      state.isMounted = false;
      await cleanupAsync();
    },
    setOnline: (isConnected) => runAction(() => phone.setConnected(isConnected)),
    setSignal: (hasSignal) => void (state.hasSignal = hasSignal),

    /** Taps the controls with these names, one after the other. */
    async tap(...names) {
      for (const name of names) await runAction(() => pressControl(getNamedView(isControl, name)));
    },
    fillField: (label, text) => runAction(() => fireEvent.changeText(getField(label), text)),
    /** Taps `controlName` and answers the file picker that it opens. */
    pickFile(controlName, fileName, text) {
      phone.pickedUris = [writeExternalFile(fileName, text)];
      return app.tap(controlName);
    },
    addRoute: (overrides) =>
      runAction(() => app.stores.routes.saveRoute(createRouteInput(overrides))),

    /** Returns the visible text, with one line for each `Text`. */
    getText: () => listTexts().join('\n'),
    listLabels,
    listControls: (pattern = /./) =>
      listVisibleViews()
        .filter(isControl)
        .map(getName)
        .filter((name) => matchesName(name, pattern)),
    getField,
    getRoutes: () => app.stores.routes.getState().summaries,
    getSpokenTexts: () => phone.utterances.map(({ text }) => text),
  };
  return app;
}

/** Installs and opens the app. Unless `isFirstTracking`, background access has been granted. */
export async function launchApp({ isFirstTracking = false, ...options } = {}) {
  const app = installApp(options);
  const permissions = isFirstTracking ? phone.grantablePermissions : phone.grantedPermissions;
  permissions.add(NOTIFICATION_PERMISSION).add(BACKGROUND_PERMISSION);
  await app.openApp();
  if (!isFirstTracking)
    await app.runAction(() =>
      app.stores.settings.updateState({ hasRequestedBackgroundAccess: true }),
    );
  return app;
}
