import Clipboard from '@react-native-clipboard/clipboard';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Linking, Platform, Share } from 'react-native';
import { getSystemName, getSystemVersion, getVersion } from 'react-native-device-info';
import { getLocales } from 'react-native-localize';
import type { DeviceService } from './deviceService';

export const phoneDeviceService: DeviceService = {
  appVersion: getVersion(),
  systemDescription: `${getSystemName()} ${getSystemVersion()}`,
  getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
  setKeepAwake: (isEnabled) => (isEnabled ? activateKeepAwake() : deactivateKeepAwake()),
  async openUrl(url) {
    await Linking.openURL(url);
  },
  getMapsUrl({ lat, lon }) {
    const point = `${lat.toFixed(6)},${lon.toFixed(6)}`;
    // Without `q`, Android's maps apps only centre the map and offer no directions.
    return Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${point}`
      : `geo:${point}?q=${point}`;
  },
  copyText: (text) => Clipboard.setString(text),
  async shareText(message) {
    await Share.share({ message });
  },
};
