import type { Activity } from '@forcella/core/model/activity';
import {
  mdiBike,
  mdiBikeFast,
  mdiCarabiner,
  mdiHiking,
  mdiRun,
  mdiSki,
  mdiSkiCrossCountry,
  mdiWalk,
} from '@mdi/js';

// `@mdi/js` has no icon for three activities. Each appends one of these paths to a related icon.
const PEAKS_SHAPE = 'M0,9L3,3L4.6,6.2L5.6,4.8L7.8,9Z';
const SUMMIT_SHAPE = 'M18,13L21,7L24,13Z';
const POLES_SHAPE = 'M18.2,12.5H19.3L17.6,22.5H16.5ZM6.4,13H7.5L3.6,22.5H2.5Z';

export const ACTIVITY_ICONS: Record<Activity, string> = {
  hiking: mdiHiking,
  mountainBiking: mdiBike + PEAKS_SHAPE,
  skiTouring: mdiSki + SUMMIT_SHAPE,
  climbing: mdiCarabiner,
  walking: mdiWalk,
  running: mdiRun,
  cycling: mdiBike,
  roadCycling: mdiBikeFast,
  nordicWalking: mdiWalk + POLES_SHAPE,
  crossCountrySkiing: mdiSkiCrossCountry,
};
