import { convertMapPoint, type FoundPlace } from '@forcella/core/places/foundPlace';
import { useMemo, useState } from 'react';
import { useServices, useStores } from '../../context/AppContext';
import { useLanguage } from '../../hooks/useLanguage';
import { createPlaceCamera } from '../../map/createPlaceCamera';
import { createCursorOverlay } from '../../map/overlays/cursorOverlay';
import { CAMERA_ANIMATION_MS } from '../../map/useFollowingCamera';
import type { CameraTarget, MapPress } from '../../views/mapDescription';

/** The place whose card is open on the Map tab. */
export function useSelectedPlace(moveCamera: (camera: CameraTarget) => void) {
  const { errorLog } = useServices();
  const { map, places } = useStores();
  const language = useLanguage();
  const [place, setPlace] = useState<FoundPlace | null>(null);

  return {
    place,
    overlay: useMemo(() => createCursorOverlay(place), [place]),
    clearPlace: () => setPlace(null),
    selectResult: (result: FoundPlace) => {
      setPlace(result);
      moveCamera(createPlaceCamera(result));
    },
    /**
     * Opens the card with the feature's properties, and updates it when the details have loaded.
     */
    selectFeature: ({ featureProperties, featureCoordinate }: MapPress) => {
      const feature =
        featureProperties &&
        featureCoordinate &&
        convertMapPoint(featureProperties, featureCoordinate, language);
      setPlace(feature ?? null);
      if (!feature) return;
      moveCamera({
        ...createPlaceCamera(feature, map.getState().viewport?.zoom),
        durationMs: CAMERA_ANIMATION_MS,
      });
      void errorLog.runBestEffort('places.loadDetails', async () => {
        const details = await places.loadDetails(feature);
        setPlace((current) => (current === feature ? details : current));
      });
    },
  };
}
