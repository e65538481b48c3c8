import type { LocationAccess } from '@forcella/core/location/availability';
import { Linking, Platform } from 'react-native';
import { isLocationEnabled } from 'react-native-device-info';
import {
  check,
  checkLocationAccuracy,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
  requestMultiple,
  requestNotifications,
  type Permission,
} from 'react-native-permissions';
import type { PermissionService } from './permissionService';

/** The key in Info.plist's `NSLocationTemporaryUsageDescriptionDictionary`. */
const PRECISE_LOCATION_PURPOSE_KEY = 'PreciseGuidance';

interface PlatformPermissions {
  getAccess: () => Promise<LocationAccess>;
  requestAccess: (currentAccess: LocationAccess) => Promise<unknown>;
  backgroundPermission: Permission;
}

const isGranted = async (permission: Permission) => (await check(permission)) === 'granted';

const androidPermissions: PlatformPermissions = {
  async getAccess() {
    if (await isGranted(PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION)) return 'granted';
    return (await isGranted(PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION)) ? 'approximate' : 'denied';
  },
  // Android 12 ignores a request for the precise location alone.
  requestAccess: () =>
    requestMultiple([
      PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
      PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
    ]),
  backgroundPermission: PERMISSIONS.ANDROID.ACCESS_BACKGROUND_LOCATION,
};

const iosPermissions: PlatformPermissions = {
  async getAccess() {
    if (!(await isGranted(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE))) return 'denied';
    return (await checkLocationAccuracy()) === 'full' ? 'granted' : 'approximate';
  },
  requestAccess: (currentAccess) =>
    currentAccess === 'approximate'
      ? // eslint-disable-next-line no-restricted-syntax -- iOS rejects when it shows no prompt.
        requestLocationAccuracy({ purposeKey: PRECISE_LOCATION_PURPOSE_KEY }).catch(() => 'reduced')
      : request(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE),
  backgroundPermission: PERMISSIONS.IOS.LOCATION_ALWAYS,
};

const platformPermissions = Platform.OS === 'ios' ? iosPermissions : androidPermissions;

async function getLocationAccess(): Promise<LocationAccess> {
  return (await isLocationEnabled()) ? platformPermissions.getAccess() : 'switchedOff';
}

export const phonePermissionService: PermissionService = {
  getLocationAccess,
  async requestLocationAccess() {
    const access = await getLocationAccess();
    if (access === 'granted' || access === 'switchedOff') return access;
    await platformPermissions.requestAccess(access);
    return getLocationAccess();
  },
  async requestBackgroundAccess() {
    await requestNotifications(['alert', 'sound']);
    await request(platformPermissions.backgroundPermission);
  },
  openSettings: (access) =>
    access === 'switchedOff' && Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
};
