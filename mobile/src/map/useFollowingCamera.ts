import type { Coordinate } from '@forcella/core/model/track';
import { useState } from 'react';
import type { CameraTarget } from '../views/mapDescription';

export const CAMERA_ANIMATION_MS = 600;

/** `null` while the camera does not follow the position. */
type FollowOptions = { zoom: number; bearingDeg?: number } | null;

/** A camera that follows `position` until the user moves the map. It is `null` before any move. */
export function useFollowingCamera(position: Coordinate | null, initialFollowing: FollowOptions) {
  const [following, setFollowing] = useState(initialFollowing);
  const [shown, setShown] = useState<{
    camera: CameraTarget;
    position?: Coordinate;
    following?: FollowOptions;
  }>();

  if (following && position && (shown?.position !== position || shown.following !== following)) {
    setShown({
      position,
      following,
      camera: { center: position, ...following, durationMs: CAMERA_ANIMATION_MS },
    });
  }

  return {
    camera: shown?.camera ?? null,
    isFollowing: following !== null,
    startFollowing: (zoom: number) => setFollowing({ zoom }),
    stopFollowing: () => setFollowing(null),
    moveCamera: (camera: CameraTarget) => {
      setFollowing(null);
      setShown({ camera });
    },
    /** Turns the map to north around `center`. A following camera keeps following. */
    resetBearing: (center: Coordinate) => {
      if (following) setFollowing({ ...following, bearingDeg: 0 });
      setShown({ camera: { center, bearingDeg: 0, durationMs: CAMERA_ANIMATION_MS } });
    },
  };
}
