import { getPremiumHeaders, PREMIUM_TILES_PATH } from '@forcella/core/api/premiumHeaders';
import { TransformRequestManager } from '@maplibre/maplibre-react-native';
import type { MapRequestService } from './mapRequestService';

/** MapLibre adds headers below its cache, so stored tiles keep their URLs and need no token. */
export function createPhoneMapRequestService(): MapRequestService {
  // The first call loads the native module, where our patch converts each 404 response to a 503.
  TransformRequestManager.clearHeaders();
  return {
    setPremiumToken(token) {
      const match = `${PREMIUM_TILES_PATH}/`;
      for (const [name, value] of Object.entries(getPremiumHeaders(match, token))) {
        // A header with the same id is replaced.
        TransformRequestManager.addHeader({ id: name, match, name, value });
      }
    },
  };
}
