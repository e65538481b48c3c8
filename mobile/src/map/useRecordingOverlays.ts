import { useMemo } from 'react';
import { useStores } from '../context/AppContext';
import { useIsScreenActive } from '../hooks/useIsScreenActive';
import { useStoreSelection } from '../hooks/useStoreState';
import { MAP_COLORS } from '../styles/theme';
import type { MapOverlay } from '../views/mapDescription';
import { createLineOverlay } from './overlays/lineOverlay';

const TAIL_POINT_COUNT = 200;

/** The recorded line in two parts, so that a new point sends only the short tail to the map. */
export function useRecordingOverlays(): MapOverlay[] {
  const { recording } = useStores();
  const isActive = useIsScreenActive();
  const pointCount = useStoreSelection(recording, ({ session }) =>
    isActive && session ? session.pointCount : 0,
  );
  const finalCount = useStoreSelection(recording, ({ session }) =>
    isActive && session ? session.finalPointCount : 0,
  );
  const tailIndex = Math.floor(Math.max(0, finalCount - 1) / TAIL_POINT_COUNT) * TAIL_POINT_COUNT;

  const body = useMemo(
    () =>
      createLineOverlay(
        'recording',
        recording.getTrack().slice(0, tailIndex + 1),
        MAP_COLORS.recording,
      ),
    [recording, tailIndex],
  );
  const tail = useMemo(
    () =>
      createLineOverlay(
        'recording-tail',
        recording.getTrack().slice(tailIndex, pointCount),
        MAP_COLORS.recording,
      ),
    [recording, tailIndex, pointCount],
  );
  return pointCount > 0 ? [body, tail] : [];
}
