import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { useCompassHeadingDeg } from '../../../hooks/usePosition';
import { hasSteadyCourse } from '../../../map/hasSteadyCourse';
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

/** The compass is off while the user moves, and is read here so that it does not render `children`. */
export function GuidanceMap({ guidance, camera, bottomInset, children }: GuidanceMapProps) {
  const navigation = useNavigation();
  const motion = guidance.reception === 'available' ? guidance.motion : null;
  const courseDeg = motion?.courseDeg ?? null;
  // The course outlasts a stop by half a minute, and at a fork the user turns at once.
  const isMoving = courseDeg !== null && guidance.fix !== null && hasSteadyCourse(guidance.fix);
  const compassHeadingDeg = useCompassHeadingDeg(!isMoving);
  const position = getShownPosition(guidance);
  const overlays = useGuidanceOverlays(guidance, position, compassHeadingDeg ?? courseDeg);
  const bearingDeg =
    camera.isFollowing && camera.isHeadingUp && courseDeg === null ? compassHeadingDeg : null;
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
      onGestureStarted={() => camera.holdTarget(target)}
      onViewportChanged={camera.adoptZoom}
    >
      {children}
    </TrailMap>
  );
}
