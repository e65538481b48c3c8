import { addTerrain } from '@forcella/core/map-style/addTerrain';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LoadingState } from '../../components/LoadingState';
import { useNativeViews, useServices, useStores } from '../../context/AppContext';
import { useStoreSelection } from '../../hooks/useStoreState';
import { useTheme } from '../../styles/useTheme';
import type { MapDescription } from '../../views/mapDescription';
import type { WebPageHandle } from '../../views/webPage';
import { createPageHtml } from './createPageHtml';
import { parsePageEvent } from './pageEvents';
import { createPageUpdate, type PageState } from './pageUpdates';

/** A WebView that cannot run the script sends no event, so 15 s without `started` is a failure. */
const START_TIMEOUT_MS = 15_000;

interface TerrainMapViewProps extends Omit<MapDescription, 'markers'> {
  onFailed: () => void;
}

/** Renders a map description on real terrain, with MapLibre GL JS: MapLibre Native has none. */
export function TerrainMapView({ onFailed, ...description }: TerrainMapViewProps) {
  const { t } = useTranslation();
  const { WebPage } = useNativeViews();
  const { serverUrl } = useServices().config;
  const { colorScheme } = useTheme();
  const premiumToken = useStoreSelection(useStores().premiumToken, ({ token }) => token);
  const pageRef = useRef<WebPageHandle>(null);
  /** `null` until the page listens. */
  const sentStateRef = useRef<PageState>(null);
  const [initialCamera] = useState(description.camera);
  const [isRendered, setIsRendered] = useState(false);
  const source = useMemo(
    () => ({ html: createPageHtml(serverUrl), baseUrl: `${serverUrl}/` }),
    [serverUrl],
  );
  const mapStyle = useMemo(
    () => addTerrain(description.mapStyle, colorScheme),
    [description.mapStyle, colorScheme],
  );
  const state: PageState = {
    ...description,
    mapStyle,
    premiumToken,
    accessibilityLabel: t('legend.terrain.label'),
  };

  function sendState(previousState: PageState | null, nextState: PageState): void {
    const update = createPageUpdate(previousState, nextState);
    if (update) pageRef.current?.postMessage(JSON.stringify(update));
    sentStateRef.current = nextState;
  }

  function sendChanges(): void {
    if (sentStateRef.current) sendState(sentStateRef.current, state);
  }

  function handleMessage(message: string): void {
    const event = parsePageEvent(message);
    switch (event?.type) {
      case 'started':
        // A later camera target can leave out the zoom and pitch that the first one set.
        sendState(null, { ...state, camera: initialCamera });
        return sendChanges();
      case 'rendered':
        return setIsRendered(true);
      case 'failed':
        return onFailed();
      case 'pressed':
        return description.onPress?.(event.press);
      case 'longPressed':
        return description.onLongPress?.(event.coordinate);
      case 'gestureStarted':
        return description.onGestureStarted?.();
      case 'viewportChanged':
        return description.onViewportChanged?.(event.viewport);
      case 'tilesLoaded':
        return description.onTilesLoaded?.();
      case 'tileFailed':
        return description.onTileFailed?.(event.failure);
    }
  }

  const failUnlessStarted = useEffectEvent(() => {
    if (!sentStateRef.current) onFailed();
  });

  useEffect(sendChanges);
  useEffect(() => {
    const timer = setTimeout(() => failUnlessStarted(), START_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={StyleSheet.absoluteFill}>
      <WebPage ref={pageRef} source={source} onMessage={handleMessage} onTerminated={onFailed} />
      {!isRendered && (
        <View style={[StyleSheet.absoluteFill, styles.loading]}>
          <LoadingState />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ loading: { pointerEvents: 'none' } });
