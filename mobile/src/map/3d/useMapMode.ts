import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices, useStores } from '../../context/AppContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStoreState } from '../../hooks/useStoreState';

/** `pitched` is the native map with pitch and hillshade. Only it can read offline regions. */
export type MapMode = 'flat' | 'terrain' | 'pitched';

/** One failure restarts the 3D page. A second one within 60 s falls back to `pitched`. */
const REPEATED_FAILURE_INTERVAL_MS = 60_000;

export function useMapMode(is3d: boolean) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { prompts, serverInfo } = useStores();
  const isOnline = useIsOnline();
  const isServerUnreachable = useStoreState(serverInfo.isUnreachable);
  const lastFailureMsRef = useRef(-Infinity);
  const [restartCount, setRestartCount] = useState(0);
  const [hasTerrainFailed, setHasTerrainFailed] = useState(false);
  if (hasTerrainFailed && !is3d) setHasTerrainFailed(false);

  function handleTerrainFailed(): void {
    const nowMs = clock.getTimestampMs();
    if (nowMs - lastFailureMsRef.current < REPEATED_FAILURE_INTERVAL_MS) {
      setHasTerrainFailed(true);
      prompts.showError(t('legend.terrain.failed'));
    } else {
      setRestartCount(restartCount + 1);
    }
    lastFailureMsRef.current = nowMs;
  }

  const mode3d = isOnline && !isServerUnreachable && !hasTerrainFailed ? 'terrain' : 'pitched';
  const mode: MapMode = is3d ? mode3d : 'flat';
  return { mode, restartCount, handleTerrainFailed };
}
