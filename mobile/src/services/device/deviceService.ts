import type { Coordinate } from '@forcella/core/model/track';

export interface DeviceService {
  appVersion: string;
  /** Operating system and version, such as `Android 15`. */
  systemDescription: string;
  /** Returns the user's preferred BCP 47 language tags, best first. */
  getLanguageTags: () => string[];
  setKeepAwake: (isEnabled: boolean) => void;
  /** Opens `url` in another app. Rejects when no app handles it. */
  openUrl: (url: string) => Promise<void>;
  /** Returns the URL that opens `destination` in the phone's own maps app. */
  getMapsUrl: (destination: Coordinate) => string;
  copyText: (text: string) => void;
  /** Opens the share sheet. Also resolves when the user cancels it. */
  shareText: (text: string) => Promise<void>;
}
