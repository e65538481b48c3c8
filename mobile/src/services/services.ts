import type { Observable } from '../events/observable';
import type { Billing } from './billing/billing';
import type { Clock } from './clock/clock';
import type { CompassService } from './compass/compassService';
import type { DeviceService } from './device/deviceService';
import type { ErrorLog } from './error-log/errorLog';
import type { FileService } from './files/fileService';
import type { ForegroundService } from './foreground/foregroundService';
import type { StopAlertService } from './foreground/stopAlertService';
import type { LocationService } from './location/locationService';
import type { MapRequestService } from './map-requests/mapRequestService';
import type { OfflinePackService } from './offline-packs/offlinePackService';
import type { PermissionService } from './permissions/permissionService';
import type { PhotoService } from './photos/photoService';
import type { PowerService } from './power/powerService';
import type { SpeechService } from './speech/speechService';
import type { KeyValueStorage } from './storage/keyValueStorage';
import type { TileFileStorage } from './tile-files/tileFileStorage';
import type { VibrationService } from './vibration/vibrationService';

export interface BuildConfig {
  /** Base URL of the Forcella server, without a trailing slash. */
  serverUrl: string;
  supportEmail: string;
}

/** Everything that the app needs from the device. A composition root provides it. */
export interface Services {
  config: BuildConfig;
  clock: Clock;
  createId: () => string;
  fetch: typeof fetch;
  /** Whether the device has a network connection. */
  connectivity: Observable<boolean>;
  /** Whether the connection may cost money, as mobile data and hotspots do. */
  meteredConnection: Observable<boolean>;
  /** Whether the app is in the foreground with the screen on. */
  visibility: Observable<boolean>;
  billing: Billing;
  compass: CompassService;
  device: DeviceService;
  errorLog: ErrorLog;
  files: FileService;
  foregroundService: ForegroundService;
  location: LocationService;
  mapRequests: MapRequestService;
  offlinePacks: OfflinePackService;
  permissions: PermissionService;
  photos: PhotoService;
  power: PowerService;
  speech: SpeechService;
  stopAlert: StopAlertService;
  storage: KeyValueStorage;
  tileFiles: TileFileStorage;
  vibration: VibrationService;
}
