// The location sensor, the barometer and the compass.
const { Platform } = require('react-native');

const isAndroid = Platform.OS === 'android';
const MOTION_PERMISSION = 'ios.permission.MOTION';

/** The sensors end with the app's process. */
const createSensorState = () => ({
  locationWatch: null,
  isBarometerRunning: false,
  pressureHpa: null,
  isCompassRunning: false,
});

/** Returns the native modules, and the controls that `phone` gets. */
function createSensors(phone, legacyEmitter, emitLegacyEvent) {
  const setPhoneState = (changes) => async () => void Object.assign(phone, changes);

  const controls = {
    emitHeading: (heading) =>
      phone.isCompassRunning && emitLegacyEvent('HeadingUpdated', { heading }),
    emitPosition(coords, ageMs = 0) {
      const missingValue = isAndroid ? null : -1;
      const defaults = {
        accuracy: 5,
        altitude: isAndroid ? null : 0,
        speed: missingValue,
        heading: missingValue,
      };
      if (!isAndroid) defaults.altitudeAccuracy = 'altitude' in coords ? 8 : -1;
      const position = { coords: { ...defaults, ...coords }, timestamp: Date.now() - ageMs };
      if (phone.locationWatch) emitLegacyEvent('geolocationDidChange', position);
    },
    emitPositionError: (code) =>
      emitLegacyEvent('geolocationError', { code, PERMISSION_DENIED: 1 }),
    emitPressure(pressureHpa) {
      const isAllowed = isAndroid || phone.grantedPermissions.has(MOTION_PERMISSION);
      if (phone.isBarometerRunning && isAllowed) phone.pressureHpa = pressureHpa;
    },
  };

  const modules = {
    RNCGeolocation: {
      ...legacyEmitter,
      setConfiguration: (configuration) => (phone.locationConfiguration = configuration),
      startObserving: (options) => (phone.locationWatch = { distanceFilter: 100, ...options }),
      stopObserving: setPhoneState({ locationWatch: null }),
    },
    Barometer: {
      startReadings: setPhoneState({ isBarometerRunning: true }),
      stopReadings: setPhoneState({ isBarometerRunning: false, pressureHpa: null }),
      takePressureHpa() {
        const { pressureHpa } = phone;
        phone.pressureHpa = null;
        return pressureHpa;
      },
    },
    CompassHeading: {
      ...legacyEmitter,
      start: setPhoneState({ isCompassRunning: true }),
      stop: setPhoneState({ isCompassRunning: false }),
    },
  };
  return { controls, modules };
}

module.exports = { createSensors, createSensorState, MOTION_PERMISSION };
