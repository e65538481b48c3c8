import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { useCompassHeadingDeg } from '../../../hooks/usePosition';
import { TrailMap } from '../../../map/TrailMap';
import type { ActiveGuidance } from '../../../stores/guidance/guidanceState';
import { getShownPosition } from './shownPosition';
import type { GuidanceCamera } from './useGuidanceCamera';
import { useGuidanceOverlays } from './useGuidanceOverlays';

interface GuidanceMapProps {
  guidance: ActiveGuidance;
  camera: GuidanceCamera;
  bottomInset: number;
  children: ReactNode;
}

/** The compass runs only at a rest, and is read here so that `children` do not render for it. */
export function GuidanceMap({ guidance, camera, bottomInset, children }: GuidanceMapProps) {
  const navigation = useNavigation();
  const courseDeg = guidance.motion?.courseDeg ?? null;
  const compassHeadingDeg = useCompassHeadingDeg(courseDeg === null);
  const position = getShownPosition(guidance);
  const overlays = useGuidanceOverlays(guidance, position, courseDeg ?? compassHeadingDeg);
  const bearingDeg = camera.isFollowing && camera.isHeadingUp ? compassHeadingDeg : null;
  const target = useMemo(
    () => (bearingDeg === null ? camera.target : { ...camera.target, bearingDeg }),
    [camera.target, bearingDeg],
  );

  return (
    <TrailMap
      camera={target}
      overlays={overlays}
      isSlopeAllowed
      bottomInset={bottomInset}
      onPositionPress={() => navigation.navigate('MyPosition')}
      onGestureStarted={() => camera.hold(target)}
      onViewportChanged={camera.adoptZoom}
    >
      {children}
    </TrailMap>
  );
}
