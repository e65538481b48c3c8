import { DeviceEventEmitter, Linking } from 'react-native';
import { getPowerState } from 'react-native-device-info';
import NativePowerAndroid from '../../specs/NativePowerAndroid';
import type { PowerService } from './powerService';

/** PowerManager's NO_CHANGE, and FOREGROUND_ONLY, under which a foreground service keeps its fixes. */
const UNRESTRICTED_LOCATION_MODES = [0, 3];

export const phonePowerService: PowerService = {
  async getBatteryLevel() {
    const { batteryLevel = -1, batteryState } = await getPowerState();
    return batteryState === 'unplugged' && batteryLevel >= 0 ? batteryLevel : null;
  },
  async getRestriction() {
    // Low Power Mode on iOS leaves background location on.
    if (!NativePowerAndroid) return null;
    const settings = await NativePowerAndroid.getSettings();
    if (!UNRESTRICTED_LOCATION_MODES.includes(settings.locationPowerSaveMode))
      return 'batterySaver';
    return settings.isBackgroundRestricted ? 'backgroundRestricted' : null;
  },
  watchChanges(onChanged) {
    const subscription = DeviceEventEmitter.addListener(
      'RNDeviceInfo_powerStateDidChange',
      onChanged,
    );
    return () => subscription.remove();
  },
  openSettings: (restriction) =>
    restriction === 'batterySaver'
      ? Linking.sendIntent('android.settings.BATTERY_SAVER_SETTINGS')
      : Linking.openSettings(),
};
