const ReactNative = require('react-native');

/** Modules with no state of a launch. Evaluating them again would take seconds for each launch. */
const STATELESS_MODULES = [
  'react',
  'react/jsx-runtime',
  'uuid',
  'zod',
  '../../src/App',
  '../../src/components/NativeDatePicker',
  '../../src/map/3d/NativeWebPage',
  '../../src/map/native/NativeMapView',
  '../../src/stores/createStores',
];
/** React Native's exports are getters, which in a new registry would load copies with no stubs. */
const SHARED_APIS = [
  'Animated',
  'AppState',
  'DeviceEventEmitter',
  'Linking',
  'NativeEventEmitter',
  'NativeModules',
  'Platform',
  'StyleSheet',
  'TurboModuleRegistry',
];

const AppRegistry = { registerComponent: jest.fn(), registerHeadlessTask() {} };
const sharedApis = Object.fromEntries(SHARED_APIS.map((name) => [name, ReactNative[name]]));
const sharedReactNative = Object.create(
  ReactNative,
  Object.getOwnPropertyDescriptors({ ...sharedApis, AppRegistry }),
);
for (const name of STATELESS_MODULES) {
  const moduleExports = require(name);
  jest.doMock(name, () => moduleExports);
}
jest.doMock('react-native', () => sharedReactNative);

/**
 * Evaluates index.js, the phone's services and their libraries anew, as a new process does.
 * Returns the root component.
 */
export function runIndex() {
  jest.isolateModules(() => require('../../index'));
  const [appName, getRoot] = AppRegistry.registerComponent.mock.lastCall;
  expect(appName).toBe('Forcella');
  return getRoot();
}
