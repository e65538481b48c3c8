import { FREE_MAP_IDS } from '@forcella/core/map-style/styleVariants';
import {
  mdiAngleAcute,
  mdiDownloadOutline,
  mdiMapLegend,
  mdiSnowflake,
  mdiSunClockOutline,
  mdiVideo3d,
  mdiWhiteBalanceSunny,
} from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LinkRow, RadioRow, SwitchRow } from '../../components/ListRow';
import { ProBadge } from '../../components/ProBadge';
import { ListSection } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { useStores } from '../../context/AppContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOfflineRegions } from '../../hooks/useOfflineRegions';
import { useIsPro, useProGate } from '../../hooks/useProGate';
import { useStoreState } from '../../hooks/useStoreState';
import { useBaseMap } from '../useBaseMap';
import type { ProFeature } from '../../stores/entitlement/entitlementStore';
import type { MapState } from '../../stores/map/mapStore';
import { BaseMapOption } from './BaseMapOption';

const TERRAIN_LAYERS = [
  { feature: 'slope', stateKey: 'isSlopeEnabled', icon: mdiAngleAcute },
  { feature: 'shadow', stateKey: 'isShadowEnabled', icon: mdiWhiteBalanceSunny },
  { feature: 'terrain3d', stateKey: 'is3dEnabled', icon: mdiVideo3d },
] as const;

interface LayersSheetProps {
  /** Only the Map tab draws shadow and 3D. */
  isMapTab: boolean;
  onClose: () => void;
}

export function LayersSheet({ isMapTab, onClose }: LayersSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { map, serverInfo } = useStores();
  const mapState = useStoreState(map);
  const premiumMaps = useStoreState(serverInfo).info?.premiumMaps ?? [];
  const baseMap = useBaseMap();
  const isPro = useIsPro();
  const requirePro = useProGate();
  const isOnline = useIsOnline();
  const offlineLayerIds: string[] = useOfflineRegions().flatMap((region) => region.layerIds);
  const terrainLayers = TERRAIN_LAYERS.filter(({ feature }) => isMapTab || feature === 'slope');

  function getOfflineHint(layerId: string): string | undefined {
    return isOnline || offlineLayerIds.includes(layerId)
      ? undefined
      : t('common.notAvailableOffline');
  }

  function updateProLayer(feature: ProFeature, changes: Partial<MapState>): void {
    onClose();
    requirePro(feature, () => map.updateState(changes));
  }

  function openScreen(name: 'Legend' | 'OfflineRegions'): void {
    onClose();
    navigation.navigate(name);
  }

  function openShadowPlanner(): void {
    onClose();
    requirePro('shadow', () => navigation.navigate('ShadowPlanner'));
  }

  return (
    <Sheet title={t('map.layers.title')} onClose={onClose}>
      <View style={styles.baseMaps}>
        {FREE_MAP_IDS.map((id) => (
          <BaseMapOption
            key={id}
            mapId={id}
            isSelected={baseMap === id}
            onPress={() => map.updateState({ baseMapId: id })}
          />
        ))}
      </View>
      <ListSection>
        <SwitchRow
          icon={mdiSnowflake}
          title={t('map.layers.winter')}
          subtitle={t('map.layers.winterHint')}
          value={mapState.isWinterEnabled}
          onChange={(isWinterEnabled) => map.updateState({ isWinterEnabled })}
        />
      </ListSection>
      <ListSection title={t('map.layers.terrain')} badge={<ProBadge />}>
        {terrainLayers.map(({ feature, stateKey, icon }) => (
          <SwitchRow
            key={feature}
            icon={icon}
            title={t(`map.layers.${feature}`)}
            subtitle={getOfflineHint(feature)}
            value={isPro && mapState[stateKey]}
            onChange={(isEnabled) => updateProLayer(feature, { [stateKey]: isEnabled })}
          />
        ))}
        {isMapTab && (
          <LinkRow
            icon={mdiSunClockOutline}
            title={t('map.layers.shadowPlanner')}
            onPress={openShadowPlanner}
          />
        )}
      </ListSection>
      {premiumMaps.length > 0 && (
        <ListSection title={t('map.layers.premium')} badge={<ProBadge />}>
          {premiumMaps.map((premiumMap) => (
            <RadioRow
              key={premiumMap.id}
              title={premiumMap.name}
              subtitle={getOfflineHint(premiumMap.id)}
              isSelected={baseMap === premiumMap}
              onPress={() => updateProLayer('premiumMaps', { baseMapId: premiumMap.id })}
            />
          ))}
        </ListSection>
      )}
      <ListSection>
        <LinkRow
          icon={mdiMapLegend}
          title={t('map.layers.legend')}
          onPress={() => openScreen('Legend')}
        />
        <LinkRow
          icon={mdiDownloadOutline}
          title={t('map.layers.offlineRegions')}
          onPress={() => openScreen('OfflineRegions')}
        >
          <ProBadge />
        </LinkRow>
      </ListSection>
    </Sheet>
  );
}

const styles = StyleSheet.create({ baseMaps: { flexDirection: 'row', gap: 12 } });
