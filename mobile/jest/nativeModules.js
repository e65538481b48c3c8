// Stubs of the native modules, with the behaviour and limits of their source code. The libraries'
// JavaScript runs unchanged. Tests set and inspect the simulated device through `phone`.
const { randomBytes, randomUUID } = require('node:crypto');
const ReactNative = require('react-native');
const { createFileSystemModule } = require('./nativeFileSystem');
const { createImagePickerModule } = require('./nativeImagePicker');
const { createOfflineModule } = require('./nativeOfflineModule');
const { createPowerModules, createPowerState } = require('./nativePowerModules');
const { createSensors, createSensorState, MOTION_PERMISSION } = require('./nativeSensors');

const isAndroid = ReactNative.Platform.OS === 'android';
const LEGACY_EMITTER = { addListener() {}, removeListeners() {} };
const LOCATION_PERMISSIONS = isAndroid
  ? ['android.permission.ACCESS_FINE_LOCATION', 'android.permission.ACCESS_COARSE_LOCATION']
  : ['ios.permission.LOCATION_WHEN_IN_USE'];

const MAP_VIEW_STATE = {
  center: [11, 46],
  zoom: 12,
  bearing: 0,
  pitch: 0,
  bounds: [10.95, 45.95, 11.05, 46.05],
};

/** Subscriptions to native events, which end with the app's process. */
const subscriptions = [];

function trackSubscription(subscription) {
  subscriptions.push(subscription);
  return subscription;
}

const { addListener } = ReactNative.NativeEventEmitter.prototype;
ReactNative.NativeEventEmitter.prototype.addListener = function (...parameters) {
  return trackSubscription(addListener.apply(this, parameters));
};

/** A TurboModule event: a function that subscribes, with `emit` for the native side. */
function createEvent() {
  const listeners = new Set();
  function addSubscription(listener) {
    listeners.add(listener);
    return trackSubscription({ remove: () => listeners.delete(listener) });
  }
  return Object.assign(addSubscription, {
    emit: (event) => [...listeners].forEach((listener) => listener(event)),
  });
}

const emitLegacyEvent = (name, event) => ReactNative.DeviceEventEmitter.emit(name, event);
const onAppStateChanged = createEvent();
const onUrlOpened = createEvent();
const onPurchasesChanged = createEvent();
const speechEvents = { onFinish: createEvent(), onStopped: createEvent(), onError: createEvent() };

function getNetworkState() {
  const { isConnected, isConnectionExpensive } = phone;
  return { isConnected, details: isConnected ? { isConnectionExpensive } : {} };
}

const phone = {
  isAndroid,
  emitPurchasesChanged: onPurchasesChanged.emit,
  pressBackButton: () => emitLegacyEvent('hardwareBackPress'),
  openUrl: (url) => onUrlOpened.emit({ url }),
  setConnected(isConnected) {
    phone.isConnected = isConnected;
    emitLegacyEvent('netInfo.networkStatusDidChange', getNetworkState());
  },
  setAppState(state) {
    ReactNative.AppState.currentState = state;
    onAppStateChanged.emit(state);
  },
  endUtterance(eventName = 'onFinish') {
    const id = phone.currentUtteranceId;
    phone.currentUtteranceId = null;
    if (id) speechEvents[eventName].emit({ id });
  },
  /** Advances the native timers. No JavaScript timer fires. */
  advanceNativeTime(durationMs) {
    for (const delay of phone.delays) delay.remainingMs -= durationMs;
    phone.delays.filter((delay) => delay.remainingMs <= 0).forEach((delay) => delay.resolve());
    phone.delays = phone.delays.filter((delay) => delay.remainingMs > 0);
  },
};

const createCancellationError = () =>
  Object.assign(new Error('Cancelled'), { code: 'OPERATION_CANCELED' });

function resetPhone() {
  ReactNative.AppState.currentState = 'active';
  Object.assign(phone, {
    ...createPowerState(),
    grantedPermissions: new Set(LOCATION_PERMISSIONS),
    grantablePermissions: new Set(),
    requestedPermissions: [],
    iosAccuracy: 'full',
    isLocationEnabled: true,
    ...createSensorState(),
    isConnected: true,
    isConnectionExpensive: false,
    isWakeLockHeld: false,
    isAlertPostponed: false,
    isServiceRunning: false,
    nativeCrash: null,
    notification: null,
    delays: [],
    vibrations: [],
    utterances: [],
    currentUtteranceId: null,
    purchase: { state: 'notPurchased' },
    storage: new Map(),
    isDiskFull: false,
    files: new Map(),
    freeSpaceBytes: 32e9,
    directories: new Set(['/documents', '/cache']),
    contentMetadata: { name: null, size: null },
    initialUrl: null,
    pickedUris: [],
    saveTarget: null,
    photoResponse: null,
    datePicker: null,
    shareOptions: null,
    clipboardText: null,
    packs: [],
    isPackDatabaseReadable: true,
    ambientCacheBytes: 0,
    cameraStops: [],
    mapHeaders: new Map(),
    mapViewState: MAP_VIEW_STATE,
    renderedFeatures: [],
  });
}

/** Ends all that lives in the app's process. Files, permissions and scheduled notifications stay. */
function killProcess() {
  for (const subscription of subscriptions.splice(0)) subscription.remove();
  for (const pack of phone.packs) pack.isActive = false;
  Object.assign(phone, {
    ...createSensorState(),
    isWakeLockHeld: false,
    isAlertPostponed: false,
    isServiceRunning: false,
    notification: isAndroid ? null : phone.notification,
    delays: [],
    currentUtteranceId: null,
  });
}

const checkPermission = async (permission) =>
  phone.grantedPermissions.has(permission) ? 'granted' : 'denied';

async function requestPermission(permission) {
  phone.requestedPermissions.push(permission);
  if (phone.grantablePermissions.has(permission)) phone.grantedPermissions.add(permission);
  return phone.grantedPermissions.has(permission) ? 'granted' : 'blocked';
}

async function checkLocationAccuracy() {
  if (!phone.grantedPermissions.has(LOCATION_PERMISSIONS[0]))
    throw new Error('Location is not authorized');
  return phone.iosAccuracy;
}

async function getPurchase() {
  if (phone.purchase instanceof Error) throw phone.purchase;
  return phone.purchase;
}

const setPhoneState = (changes) => async () => void Object.assign(phone, changes);

const power = createPowerModules(phone);
const sensors = createSensors(phone, LEGACY_EMITTER, emitLegacyEvent);
Object.assign(phone, sensors.controls);

Object.assign(ReactNative.NativeModules, {
  ...(isAndroid && power.androidModules),
  ...sensors.modules,
  Background: {
    waitFor: (remainingMs) => new Promise((resolve) => phone.delays.push({ remainingMs, resolve })),
    setWakeLock: (isHeld) => (phone.isWakeLockHeld = isHeld),
    vibrate: (patternMs) => phone.vibrations.push(patternMs),
  },
  Billing: {
    buy: getPurchase,
    restore: getPurchase,
    status: getPurchase,
    async redeem() {},
    async getPrice() {
      if (!phone.isConnected) throw new Error('The store is unavailable');
      return '€29.99';
    },
    onPurchasesChanged,
  },
  ContentAndroid: isAndroid ? { getMetadata: async () => phone.contentMetadata } : undefined,

  RNPermissions: {
    check: checkPermission,
    request: requestPermission,
    requestMultiple: (permissions) => Promise.all(permissions.map(requestPermission)),
    requestNotifications: async () => ({ status: await requestPermission('notifications') }),
    checkLocationAccuracy,
    async requestLocationAccuracy(purposeKey) {
      if ((await requestPermission(purposeKey)) === 'granted') phone.iosAccuracy = 'full';
      return checkLocationAccuracy();
    },
  },
  RNSpeech: {
    ...speechEvents,
    getConstants: () => ({}),
    stop: async () => phone.endUtterance('onStopped'),
    async speakWithOptions(text, options) {
      phone.utterances.push({ text, ducking: false, rate: 0.5, ...options });
      phone.currentUtteranceId = randomUUID();
      return phone.currentUtteranceId;
    },
  },
  NotifeeApiModule: {
    ...LEGACY_EMITTER,
    ...power.notifeeMethods,
    ANDROID_API_LEVEL: 36,
    async createChannel() {},
    async displayNotification(notification) {
      power.requireIosAuthorization();
      const isServiceStart =
        isAndroid && notification.android.asForegroundService && !phone.isServiceRunning;
      if (isServiceStart && ReactNative.AppState.currentState === 'background') {
        throw new Error('ForegroundServiceStartNotAllowedException');
      }
      if (
        isServiceStart &&
        !LOCATION_PERMISSIONS.some((name) => phone.grantedPermissions.has(name))
      ) {
        // From Android 14, `startForeground` throws inside the service, where no JavaScript catches it.
        phone.nativeCrash = new Error('SecurityException: Starting FGS with type location');
        throw phone.nativeCrash;
      }
      phone.isServiceRunning ||= isServiceStart;
      phone.notification = notification;
    },
    stopForegroundService: setPhoneState({ isServiceRunning: false, notification: null }),
    // Android's cancel call does not remove the notification of a running service.
    async cancelAllNotificationsWithIds() {},
    async cancelDisplayedNotification(id) {
      if (phone.notification?.id === id) phone.notification = null;
    },
  },

  RNAsyncStorage: {
    getKeys: async () => [...phone.storage.keys()],
    async setValues(_database, entries) {
      if (phone.isDiskFull) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      entries.forEach(({ key, value }) => phone.storage.set(key, value));
    },
    removeValues: async (_database, keys) => keys.forEach((key) => phone.storage.delete(key)),
    async getValues(_database, keys) {
      const entries = keys.map((key) => ({ key, value: phone.storage.get(key) ?? null }));
      if (isAndroid && entries.some(({ value }) => value?.length > 1e6))
        throw new Error('Row too big to fit into CursorWindow');
      return entries;
    },
  },
  RNFSManager: { ...LEGACY_EMITTER, ...createFileSystemModule(phone) },
  RNDocumentPicker: {
    async pick() {
      if (phone.pickedUris.length === 0) throw createCancellationError();
      return phone.pickedUris.map((uri) => ({ uri }));
    },
    saveDocument: async (options) => options,
    async writeDocuments({ sourceUris: [sourceUri] }) {
      if (!phone.saveTarget) throw createCancellationError();
      phone.files.set(phone.saveTarget.uri, phone.files.get(new URL(sourceUri).pathname));
      return [phone.saveTarget];
    },
    async keepLocalCopy({ files: [{ uri, fileName }] }) {
      const source = uri.startsWith('file:') ? decodeURIComponent(new URL(uri).pathname) : uri;
      if (!phone.files.has(source)) return [{ status: 'error', copyError: 'No such file' }];
      const directory = `/cache/${randomUUID()}`;
      phone.directories.add(directory);
      phone.files.set(`${directory}/${fileName}`, phone.files.get(source));
      if (!isAndroid) phone.files.delete(source);
      return [{ status: 'success', localUri: `file://${directory}/${fileName}` }];
    },
  },
  RNShare: {
    getConstants: () => ({}),
    isBase64File: async () => false,
    async open(options) {
      phone.shareOptions = options;
      return { success: false, message: 'CANCELED' };
    },
  },
  ImagePicker: createImagePickerModule(phone, createEvent),

  RNCNetInfo: {
    ...LEGACY_EMITTER,
    configure() {},
    getCurrentState: async () => getNetworkState(),
  },
  RNDeviceInfo: {
    ...LEGACY_EMITTER,
    appVersion: '1.0.0',
    systemName: 'iOS',
    systemVersion: '18',
    getPowerState: async () => phone.battery,
    isLocationEnabled: async () => phone.isLocationEnabled,
  },
  RNLocalize: { getLocales: () => [{ languageTag: 'en-GB' }] },
  RNCClipboard: { ...LEGACY_EMITTER, setString: (text) => (phone.clipboardText = text) },
  ReactNativeKCKeepAwake: { activate() {}, deactivate() {} },
  RNGetRandomValues: { getRandomBase64: (byteCount) => randomBytes(byteCount).toString('base64') },
  RNCSafeAreaContext: {
    getConstants: () => ({
      initialWindowMetrics: {
        frame: { x: 0, y: 0, width: 390, height: 844 },
        insets: { top: 47, right: 0, bottom: 34, left: 0 },
      },
    }),
  },
  RNCWebViewModule: {},
  RNDatePicker: {
    ...LEGACY_EMITTER,
    openPicker({ id }, onConfirm) {
      const confirmDate = (date) =>
        isAndroid
          ? emitLegacyEvent('onConfirm', { id, date: date.toISOString() })
          : onConfirm({ timestamp: date.getTime() });
      phone.datePicker = { confirmDate };
    },
  },

  MLRNOfflineModule: createOfflineModule(phone, createEvent),
  MLRNCameraModule: { setStop: async (_viewTag, stop) => void phone.cameraStops.push(stop) },
  MLRNMapViewModule: {
    getViewState: async () => phone.mapViewState,
    // An empty layer list matches every layer.
    queryRenderedFeaturesWithBounds: async (_viewTag, _bounds, layerIds) =>
      phone.renderedFeatures.filter(
        ({ layerId }) => layerIds.length === 0 || layerIds.includes(layerId),
      ),
  },
  MLRNTransformRequestModule: {
    addHeader: (id, match, name, value) => void phone.mapHeaders.set(id, { match, name, value }),
    clearHeaders: () => phone.mapHeaders.clear(),
  },
  MLRNLogModule: { onLog: createEvent(), setLogLevel() {} },
});

for (const name of [
  'GeoJSONSource',
  'Images',
  'Location',
  'Network',
  'StaticMap',
  'VectorSource',
]) {
  ReactNative.NativeModules[`MLRN${name}Module`] = {};
}

// React Native's Jest preset replaces these two APIs as a whole.
ReactNative.AppState.addEventListener = (_type, listener) => onAppStateChanged(listener);
ReactNative.Linking.addEventListener = (_type, listener) => onUrlOpened(listener);
ReactNative.Linking.getInitialURL = async () => phone.initialUrl;

resetPhone();

module.exports = {
  phone,
  resetPhone,
  killProcess,
  LOCATION_PERMISSIONS,
  MOTION_PERMISSION,
  MAP_VIEW_STATE,
};
