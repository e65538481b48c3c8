import { PREMIUM_MAP_IDS } from '@forcella/core/api/serverInfo';
import { FREE_MAP_IDS } from '@forcella/core/map-style/styleVariants';
import { z } from 'zod';
import { viewportSchema } from '../../map/viewportSchema';
import type { ErrorLog } from '../../services/error-log/errorLog';
import type { DocumentStorage } from '../../storage/documentStorage';
import { createPreferenceStore, type PreferenceStore } from '../createPreferenceStore';

const mapStateSchema = z.object({
  baseMapId: z.enum([...FREE_MAP_IDS, ...PREMIUM_MAP_IDS]),
  isSlopeEnabled: z.boolean(),
  slopeOpacity: z.number().min(0).max(1),
  isShadowEnabled: z.boolean(),
  is3dEnabled: z.boolean(),
  /** What the Map tab last showed. */
  viewport: viewportSchema.nullable(),
});

export type MapState = z.infer<typeof mapStateSchema>;

export interface MapStore extends Omit<PreferenceStore<MapState>, 'update'> {
  update: (changes: Partial<MapState>) => void;
}

const DEFAULT_MAP_STATE: MapState = {
  baseMapId: 'hiking',
  isSlopeEnabled: false,
  slopeOpacity: 0.6,
  isShadowEnabled: false,
  is3dEnabled: false,
  viewport: null,
};

/** The user's choice of layers, kept also without Pro, and the Map tab's last camera. */
export function createMapStore(storage: DocumentStorage, errorLog: ErrorLog): MapStore {
  const store = createPreferenceStore(
    storage,
    { name: 'map', schema: mapStateSchema },
    DEFAULT_MAP_STATE,
  );
  // Every pan writes this view state, so a full disk is only logged.
  return {
    ...store,
    update: (changes) => void errorLog.runBestEffort('map.save', () => store.update(changes)),
  };
}
