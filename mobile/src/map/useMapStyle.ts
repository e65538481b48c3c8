import { type BaseMap, createMapStyle } from '@forcella/core/map-style/createMapStyle';
import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { useMemo } from 'react';
import { useServices, useStores } from '../context/AppContext';
import { useLanguage } from '../hooks/useLanguage';
import { useStoreSelection } from '../hooks/useStoreState';
import { useTheme } from '../styles/useTheme';
import { useAuthorizationCount } from './useAuthorizationCount';

export function useMapStyle(baseMap: BaseMap): StyleSpecification {
  const { serverUrl } = useServices().config;
  const { map, settings } = useStores();
  const { colorScheme } = useTheme();
  const language = useLanguage();
  const units = useStoreSelection(settings, (state) => state.units);
  const isWinterShown = useStoreSelection(map, (state) => state.isWinterEnabled);
  const authorizationCount = useAuthorizationCount(baseMap);
  return useMemo(
    () =>
      createMapStyle({
        serverUrl,
        baseMap,
        authorizationCount,
        colorScheme,
        language,
        units,
        isWinterShown,
      }),
    [serverUrl, baseMap, authorizationCount, colorScheme, language, units, isWinterShown],
  );
}
