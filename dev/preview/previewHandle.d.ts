import type { Stores } from '@forcella/mobile/src/stores/createStores';
import type { PreviewServices } from './services/createPreviewServices';
import type { Simulator } from './simulator/createSimulator';

declare global {
  interface Window {
    /** Set by the app's page, for the preview's controls and the end-to-end tests. */
    forcella: { services: PreviewServices; simulator: Simulator; stores: Stores };
  }
}
