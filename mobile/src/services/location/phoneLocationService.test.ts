import { flushPromises } from '@forcella/test/builders/stores';
import { createFakeErrorLog } from '@forcella/test/fakes/fakeErrorLog';
import { MOTION_PERMISSION, phone, resetPhone } from '../../../jest/nativeModules';
import { createPhoneLocationService } from './phoneLocationService';

const POSITION = { latitude: 46.5, longitude: 11.5 };
const onFix = jest.fn();
const onFailure = jest.fn();
let service;
let stopWatching;

beforeEach(() => {
  resetPhone();
  jest.clearAllMocks();
  service = createPhoneLocationService(createFakeErrorLog());
  stopWatching = service.watchPosition(onFix, onFailure);
});
afterEach(() => stopWatching());

it('asks for precise fixes also while the user stands still', () => {
  expect(phone.locationWatch).toEqual({ enableHighAccuracy: true, distanceFilter: 0 });
});

it('enables background updates with no permission prompt', () => {
  expect(phone.locationConfiguration).toMatchObject({
    enableBackgroundLocationUpdates: true,
    skipPermissionRequests: true,
  });
});

it('drops the cached position at the start of a watch', () => {
  phone.emitPosition(POSITION, 60_000);
  expect(onFix).not.toHaveBeenCalled();
});

it('keeps later fixes whose time lags behind the system clock', () => {
  jest.useFakeTimers({ now: Date.now() + 6000 });
  phone.emitPosition(POSITION, 60_000);
  jest.useRealTimers();
  expect(onFix).toHaveBeenCalled();
});

it('gives null for values that the sensor did not measure', () => {
  phone.emitPosition(POSITION);
  expect(onFix.mock.lastCall[0]).toMatchObject({
    lat: 46.5,
    lon: 11.5,
    altitudeM: null,
    speedMps: null,
    headingDeg: null,
  });
});

it('keeps a heading of 0, a speed of 0 and an altitude below sea level', () => {
  phone.emitPosition({ ...POSITION, heading: 0, speed: 0, altitude: -4 });
  expect(onFix.mock.lastCall[0]).toMatchObject({ altitudeM: -4, speedMps: 0, headingDeg: 0 });
});

it.each([
  [12, 12],
  [-1, undefined],
  [undefined, undefined],
])('converts an altitudeAccuracy of %s to %s', (altitudeAccuracy, expected) => {
  phone.emitPosition({ ...POSITION, altitude: 900, altitudeAccuracy });
  expect(onFix.mock.lastCall[0].altitudeAccuracyM).toBe(expected);
});

it('drops a position with a negative accuracy', () => {
  phone.emitPosition({ ...POSITION, accuracy: -1 });
  expect(onFix).not.toHaveBeenCalled();
});

it.each([
  [1, 'permissionDenied'],
  [2, 'positionUnavailable'],
])('reports error code %i as %s', (code, expectedFailure) => {
  phone.emitPositionError(code);
  expect(onFailure).toHaveBeenCalledWith(expectedFailure);
});

it('stops the sensor with the watch', () => {
  stopWatching();
  expect(phone.locationWatch).toBeNull();
});

describe('the barometer', () => {
  beforeEach(() => phone.grantablePermissions.add(MOTION_PERMISSION));

  async function startBarometer() {
    const stopBarometer = service.watchPressure();
    await flushPromises();
    return stopBarometer;
  }

  function emitFix() {
    phone.emitPosition(POSITION);
    return onFix.mock.lastCall[0];
  }

  it('adds each reading to one fix', async () => {
    await startBarometer();
    phone.emitPressure(850.5);
    expect([emitFix().pressureHpa, emitFix().pressureHpa]).toEqual([850.5, undefined]);
  });

  it.each([0, NaN, 1500])('adds no reading of %d hPa', async (pressureHpa) => {
    await startBarometer();
    phone.emitPressure(pressureHpa);
    expect(emitFix().pressureHpa).toBeUndefined();
  });

  it('needs a permission only on iOS', async () => {
    phone.grantablePermissions.clear();
    await startBarometer();
    expect(phone.isBarometerRunning).toBe(phone.isAndroid);
  });

  it('stops with its watch', async () => {
    (await startBarometer())();
    expect(phone.isBarometerRunning).toBe(false);
  });

  it('does not start if its watch ends before the permission is granted', async () => {
    service.watchPressure()();
    await flushPromises();
    expect(phone.isBarometerRunning).toBe(false);
  });
});
