import { PREMIUM_MAP_IDS } from '@forcella/core/api/serverInfo';
import { getDistanceM } from '@forcella/core/geometry/sphere';
import { FREE_MAP_IDS } from '@forcella/core/map-style/styleVariants';
import { z } from 'zod';
import { createObservable } from '../../events/observable';
import type { Services } from '../../services/services';
import type { DocumentStorage } from '../../storage/documentStorage';
import { viewportSchema } from '../../views/viewportSchema';
import { createPreferenceStore, type PreferenceStore } from '../createPreferenceStore';

export const mapStateSchema = z.object({
  baseMapId: z.enum([...FREE_MAP_IDS, ...PREMIUM_MAP_IDS]),
  isSlopeEnabled: z.boolean(),
  slopeOpacity: z.number().min(0).max(1),
  isShadowEnabled: z.boolean(),
  is3dEnabled: z.boolean(),
  isWinterEnabled: z.boolean().default(false),
  /** What the Map tab last showed. */
  viewport: viewportSchema.nullable(),
});

export type MapState = z.infer<typeof mapStateSchema>;
type Viewport = z.infer<typeof viewportSchema>;

export interface MapStore extends Omit<PreferenceStore<MapState>, 'updateState'> {
  /** Slope and shadow exclude each other, since shadow changes the colors of the slope classes. */
  updateState: (changes: Partial<Omit<MapState, 'viewport'>>) => void;
  setViewport: (viewport: Viewport) => void;
}

export const MAP_KEY = { name: 'map', schema: mapStateSchema };

export const DEFAULT_MAP_STATE: MapState = {
  baseMapId: 'hiking',
  isSlopeEnabled: false,
  slopeOpacity: 0.6,
  isShadowEnabled: false,
  is3dEnabled: false,
  isWinterEnabled: false,
  viewport: null,
};

/** A smaller change of the viewport is saved only when the app leaves the foreground. */
const MIN_SAVED_CHANGE = { zoom: 0.1, angleDeg: 1, heightFraction: 0.25 };

function isSimilarView(first: Viewport, second: Viewport): boolean {
  const [west, south, , north] = first.bounds;
  const heightM = getDistanceM({ lat: south, lon: west }, { lat: north, lon: west });
  return (
    Math.abs(first.zoom - second.zoom) < MIN_SAVED_CHANGE.zoom &&
    Math.abs(first.bearingDeg - second.bearingDeg) < MIN_SAVED_CHANGE.angleDeg &&
    Math.abs(first.pitchDeg - second.pitchDeg) < MIN_SAVED_CHANGE.angleDeg &&
    getDistanceM(first.center, second.center) < MIN_SAVED_CHANGE.heightFraction * heightM
  );
}

function excludeOtherOverlay<Layers extends Partial<MapState>>(layers: Layers): Layers {
  if (layers.isSlopeEnabled) return { ...layers, isShadowEnabled: false };
  return layers.isShadowEnabled ? { ...layers, isSlopeEnabled: false } : layers;
}

/** The user's choice of layers, kept also without Pro, and the Map tab's last camera. */
export function createMapStore(
  { errorLog, visibility }: Pick<Services, 'errorLog' | 'visibility'>,
  storage: DocumentStorage,
): MapStore {
  const saved = createPreferenceStore(storage, MAP_KEY, DEFAULT_MAP_STATE);
  const { getState, setState, subscribe } = createObservable(DEFAULT_MAP_STATE);

  /** This is view state, so a full disk is only logged. */
  function saveChanges(changes: Partial<MapState>): void {
    void errorLog.runBestEffort('map.save', () => saved.updateState(changes));
  }

  saved.subscribe((state) => {
    setState({ ...excludeOtherOverlay(state), viewport: getState().viewport ?? state.viewport });
  });
  visibility.subscribe((isVisible) => {
    const { viewport } = getState();
    if (!isVisible && viewport !== saved.getState().viewport) saveChanges({ viewport });
  });

  return {
    getState,
    subscribe,
    loadState: saved.loadState,
    updateState: (changes) => saveChanges(excludeOtherOverlay(changes)),
    // A camera that follows the position moves at every fix.
    setViewport(viewport) {
      setState({ ...getState(), viewport });
      const savedViewport = saved.getState().viewport;
      if (!savedViewport || !isSimilarView(savedViewport, viewport)) saveChanges({ viewport });
    },
  };
}
