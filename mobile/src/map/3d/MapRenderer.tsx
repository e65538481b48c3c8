import { useRef, useState } from 'react';
import { useNativeViews, useStores } from '../../context/AppContext';
import { useStoreSelection } from '../../hooks/useStoreState';
import type { CameraTarget, MapDescription, MapViewport } from '../../views/mapDescription';
import { TerrainMapView } from './TerrainMapView';
import { type MapMode, useMapMode } from './useMapMode';

/** The highest pitch that MapLibre Native allows. */
const INITIAL_3D_PITCH_DEG = 60;

interface ModeViewProps extends MapDescription {
  mode: MapMode;
  getCurrentCamera: () => CameraTarget;
  onTerrainFailed: () => void;
}

/** In 3D, a `pitchDeg` of 0 comes from the flat map and becomes `INITIAL_3D_PITCH_DEG`. */
function applyModePitch({ pitchDeg = 0, ...camera }: CameraTarget, mode: MapMode): CameraTarget {
  if (mode === 'flat') return camera;
  return { ...camera, pitchDeg: pitchDeg > 0 ? pitchDeg : INITIAL_3D_PITCH_DEG };
}

function ModeView({ mode, getCurrentCamera, onTerrainFailed, ...description }: ModeViewProps) {
  const { MapView } = useNativeViews();
  const [cameraAtMount] = useState(description.camera);
  const [initialCamera] = useState(() => applyModePitch(getCurrentCamera(), mode));
  const camera = description.camera === cameraAtMount ? initialCamera : description.camera;

  if (mode === 'terrain')
    return <TerrainMapView {...description} camera={camera} onFailed={onTerrainFailed} />;
  return <MapView {...description} camera={camera} />;
}

/**
 * Shows a map description flat or in 3D. The camera stays in place when the renderer changes. A
 * reload mounts a new renderer, since MapLibre Native has no call that requests failed tiles again.
 */
export function MapRenderer({ is3d, ...description }: MapDescription & { is3d: boolean }) {
  const { mode, restartCount, handleTerrainFailed } = useMapMode(is3d);
  const reloadCount = useStoreSelection(useStores().mapTiles, (state) => state.reloadCount);
  const currentCameraRef = useRef<CameraTarget>(null);

  function handleViewportChanged(viewport: MapViewport): void {
    const { center, zoom, bearingDeg, pitchDeg } = viewport;
    // `padding` offsets a `center` camera, so it is kept. For `bounds` it only affects the fit.
    const padding = 'center' in description.camera ? description.camera.padding : undefined;
    currentCameraRef.current = { center, zoom, bearingDeg, pitchDeg, padding };
    description.onViewportChanged?.(viewport);
  }

  return (
    <ModeView
      key={`${mode}-${restartCount}-${reloadCount}`}
      {...description}
      mode={mode}
      getCurrentCamera={() => currentCameraRef.current ?? description.camera}
      onTerrainFailed={handleTerrainFailed}
      onViewportChanged={handleViewportChanged}
    />
  );
}
