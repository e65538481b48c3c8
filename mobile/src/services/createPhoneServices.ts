// Provides `crypto.getRandomValues`, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';
import { v4 as createUuid } from 'uuid';
import { phoneBilling } from './billing/phoneBilling';
import { phoneClock } from './clock/phoneClock';
import { createPhoneCompassService } from './compass/phoneCompassService';
import { phoneBuildConfig } from './config/phoneBuildConfig';
import { createPhoneConnectivity } from './connectivity/phoneConnectivity';
import { phoneDeviceService } from './device/phoneDeviceService';
import { createErrorLog } from './error-log/errorLog';
import { phoneFileService } from './files/phoneFileService';
import { createPhoneForegroundService } from './foreground/phoneForegroundService';
import { createPhoneStopAlertService } from './foreground/phoneStopAlertService';
import { createPhoneLocationService } from './location/phoneLocationService';
import { createPhoneMapRequestService } from './map-requests/phoneMapRequestService';
import { phoneOfflinePackService } from './offline-packs/phoneOfflinePackService';
import { phonePermissionService } from './permissions/phonePermissionService';
import { createPhonePhotoService } from './photos/phonePhotoService';
import { phonePowerService } from './power/phonePowerService';
import type { Services } from './services';
import { createPhoneSpeechService } from './speech/phoneSpeechService';
import { phoneKeyValueStorage } from './storage/phoneKeyValueStorage';
import { createPhoneTileFileStorage } from './tile-files/phoneTileFileStorage';
import { phoneVibrationService } from './vibration/phoneVibrationService';
import { createPhoneVisibility } from './visibility/phoneVisibility';

export function createPhoneServices(): Services {
  const createId = () => createUuid();
  const visibility = createPhoneVisibility();
  const errorLog = createErrorLog(phoneKeyValueStorage, phoneClock);
  return {
    config: phoneBuildConfig,
    clock: phoneClock,
    createId,
    fetch,
    ...createPhoneConnectivity(visibility),
    visibility,
    billing: phoneBilling,
    compass: createPhoneCompassService(),
    device: phoneDeviceService,
    errorLog,
    files: phoneFileService,
    foregroundService: createPhoneForegroundService(visibility),
    location: createPhoneLocationService(errorLog),
    mapRequests: createPhoneMapRequestService(),
    offlinePacks: phoneOfflinePackService,
    permissions: phonePermissionService,
    photos: createPhonePhotoService(createId),
    power: phonePowerService,
    speech: createPhoneSpeechService(),
    stopAlert: createPhoneStopAlertService(),
    storage: phoneKeyValueStorage,
    tileFiles: createPhoneTileFileStorage(),
    vibration: phoneVibrationService,
  };
}
