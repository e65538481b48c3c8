import { normalizeBearingDeg } from '@forcella/core/geometry/angles';
import { Camera, type CameraRef, type InitialViewState } from '@maplibre/maplibre-react-native';
import { useEffect, useRef, useState } from 'react';
import { type CameraTarget, type MapPadding, MAX_MAP_ZOOM } from '../../views/mapDescription';
import { toPosition } from '../positions';

/** The native props are integers. */
function roundPadding({ top, right, bottom, left }: MapPadding): MapPadding {
  const { round } = Math;
  return { top: round(top), right: round(right), bottom: round(bottom), left: round(left) };
}

/** Android reads every key that is present, so an omitted option must have no key. */
function toViewState(target: CameraTarget): InitialViewState {
  const options = {
    // iOS ignores a negative bearing, which the 3D view reports.
    ...(target.bearingDeg !== undefined && { bearing: normalizeBearingDeg(target.bearingDeg) }),
    ...(target.pitchDeg !== undefined && { pitch: target.pitchDeg }),
    ...(target.padding && { padding: roundPadding(target.padding) }),
  };
  if ('bounds' in target) return { ...options, bounds: target.bounds };
  return {
    ...options,
    center: toPosition(target.center),
    ...(target.zoom !== undefined && { zoom: target.zoom }),
  };
}

interface NativeCameraProps {
  target: CameraTarget;
  isMapLoaded: boolean;
}

export function NativeCamera({ target, isMapLoaded }: NativeCameraProps) {
  const cameraRef = useRef<CameraRef>(null);
  const appliedTargetRef = useRef(target);
  const [initialViewState] = useState(() => toViewState(target));

  // Camera props are compared by value, so they could not return to the same target after a pan.
  useEffect(() => {
    if (!isMapLoaded || target === appliedTargetRef.current) return;
    appliedTargetRef.current = target;
    const duration = target.durationMs ?? 0;
    void cameraRef.current?.setStop({
      ...toViewState(target),
      duration,
      ...(duration > 0 && { easing: 'ease' }),
    });
  }, [target, isMapLoaded]);

  return <Camera ref={cameraRef} initialViewState={initialViewState} maxZoom={MAX_MAP_ZOOM} />;
}
