import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/Row';
import { useStores } from '../../context/AppContext';
import { useFormatter } from '../../hooks/useFormatter';
import { useStoreSelection } from '../../hooks/useStoreState';
import { SPACING } from '../../styles/theme';
import { WinterLegend } from '../layers/WinterLegend';
import { ShadowKey, UnknownTerrainKey } from './LegendKeys';
import { LegendPanel } from './LegendPanel';
import { SlopeLegend } from './SlopeLegend';
import { TileStatusNotice } from './TileStatusNotice';
import type { TerrainLayers } from './useTerrainLayers';
import { areTilesAvailable } from './useTileStatus';

function ShadowLegend({ timestampMs, tileStatus }: NonNullable<TerrainLayers['shadow']>) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const navigation = useNavigation();
  if (!areTilesAvailable(tileStatus))
    return <TileStatusNotice tileStatus={tileStatus} layerName={t('terrain.shadow.legend')} />;

  return (
    <Row isWrapping style={styles.shadowRow}>
      <View style={styles.keys}>
        <ShadowKey
          label={t('terrain.shadow.atTime', { time: formatTime(timestampMs) })}
          isLoading={tileStatus === 'loading'}
        />
        <UnknownTerrainKey />
      </View>
      <Chip
        label={t('terrain.shadow.title')}
        onPress={() => navigation.navigate('ShadowPlanner')}
      />
    </Row>
  );
}

/** Explains the terrain and winter layers that are shown, if any. */
export function TerrainLegend({ layers: { isSlopeShown, shadow } }: { layers: TerrainLayers }) {
  const isWinterShown = useStoreSelection(useStores().map, (state) => state.isWinterEnabled);
  if (!isSlopeShown && !shadow && !isWinterShown) return null;
  return (
    <LegendPanel>
      {isSlopeShown && <SlopeLegend />}
      {shadow && <ShadowLegend {...shadow} />}
      {isWinterShown && <WinterLegend />}
    </LegendPanel>
  );
}

const styles = StyleSheet.create({
  shadowRow: { justifyContent: 'space-between', rowGap: 0 },
  keys: { gap: SPACING.xs },
});
