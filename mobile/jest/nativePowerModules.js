const { DeviceEventEmitter } = require('react-native');

const createPowerState = () => ({
  battery: { batteryLevel: 1, batteryState: 'unplugged' },
  locationPowerSaveMode: 0,
  isBackgroundRestricted: false,
  areNotificationsRefused: false,
  /** The system keeps it across a kill. */
  scheduledAlert: null,
});

/** The battery, the power settings, and the notification that the system shows after a delay. */
function createPowerModules(phone) {
  phone.setLocationPowerSaveMode = (mode) => {
    phone.locationPowerSaveMode = mode;
    if (phone.isAndroid) DeviceEventEmitter.emit('RNDeviceInfo_powerStateDidChange', phone.battery);
  };
  /** Returns the alert that has sounded by now, if any. */
  phone.getDueAlert = () => {
    const alert = phone.scheduledAlert;
    const isPostponed = phone.isAlertPostponed && phone.isServiceRunning;
    return alert?.hasSound && alert.dueAtMs <= Date.now() && !isPostponed ? alert : null;
  };

  async function cancelAlert() {
    phone.scheduledAlert = null;
  }

  function requireIosAuthorization() {
    if (!phone.isAndroid && phone.areNotificationsRefused)
      throw new Error('UNErrorCodeNotificationsNotAllowed');
  }

  return {
    requireIosAuthorization,
    androidModules: {
      PowerAndroid: {
        getSettings: async () => ({
          locationPowerSaveMode: phone.locationPowerSaveMode,
          isBackgroundRestricted: phone.isBackgroundRestricted,
        }),
      },
      StopAlertAndroid: {
        schedule(_channelName, title, _body, delayMs, isSleepAllowed) {
          phone.isAlertPostponed = isSleepAllowed;
          phone.scheduledAlert = { title, hasSound: true, dueAtMs: Date.now() + delayMs };
        },
        cancel: cancelAlert,
        hasForegroundService: () => phone.isServiceRunning,
      },
    },
    notifeeMethods: {
      getNotificationSettings: async () => ({
        authorizationStatus: phone.areNotificationsRefused ? 0 : 1,
      }),
      async createTriggerNotification({ title, ios }, { timestamp }) {
        requireIosAuthorization();
        // The request passes through two dispatch queues.
        await new Promise(setImmediate);
        phone.scheduledAlert = { title, hasSound: Boolean(ios.sound), dueAtMs: timestamp };
      },
      cancelNotification: cancelAlert,
    },
  };
}

module.exports = { createPowerModules, createPowerState };
