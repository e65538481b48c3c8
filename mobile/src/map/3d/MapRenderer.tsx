import { useRef, useState } from 'react';
import { useNativeViews } from '../../context/AppContext';
import type { CameraTarget, MapDescription, MapViewport } from '../mapDescription';
import { TerrainMapView } from './TerrainMapView';
import { type MapMode, useMapMode } from './useMapMode';

/** The highest pitch that MapLibre Native allows. */
const INITIAL_3D_PITCH_DEG = 60;

interface ModeViewProps extends MapDescription {
  mode: MapMode;
  getCurrentCamera: () => CameraTarget;
  onTerrainFailed: () => void;
}

function ModeView({ mode, getCurrentCamera, onTerrainFailed, ...description }: ModeViewProps) {
  const { MapView } = useNativeViews();
  const [cameraAtMount] = useState(description.camera);
  const [initialCamera] = useState(() =>
    mode === 'flat'
      ? getCurrentCamera()
      : { ...getCurrentCamera(), pitchDeg: INITIAL_3D_PITCH_DEG },
  );
  const camera = description.camera === cameraAtMount ? initialCamera : description.camera;

  if (mode === 'terrain')
    return <TerrainMapView {...description} camera={camera} onFailed={onTerrainFailed} />;
  return <MapView {...description} camera={camera} />;
}

/** Shows a map description flat or in 3D. The camera stays in place when the renderer changes. */
export function MapRenderer({ is3d, ...description }: MapDescription & { is3d: boolean }) {
  const { mode, restartCount, handleTerrainFailed } = useMapMode(is3d);
  const currentCameraRef = useRef<CameraTarget>(null);

  function handleViewportChanged(viewport: MapViewport): void {
    const { center, zoom, bearingDeg } = viewport;
    currentCameraRef.current = { center, zoom, bearingDeg };
    description.onViewportChanged?.(viewport);
  }

  return (
    <ModeView
      key={`${mode}-${restartCount}`}
      {...description}
      mode={mode}
      getCurrentCamera={() => currentCameraRef.current ?? description.camera}
      onTerrainFailed={handleTerrainFailed}
      onViewportChanged={handleViewportChanged}
    />
  );
}
