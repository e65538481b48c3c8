import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/Row';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../styles/theme';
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

/** Explains the terrain layers that are shown, if any. */
export function TerrainLegend({ layers: { isSlopeShown, shadow } }: { layers: TerrainLayers }) {
  if (!isSlopeShown && !shadow) return null;
  return (
    <LegendPanel>
      {isSlopeShown && <SlopeLegend />}
      {shadow && <ShadowLegend {...shadow} />}
    </LegendPanel>
  );
}

const styles = StyleSheet.create({
  shadowRow: { justifyContent: 'space-between', rowGap: 0 },
  keys: { gap: SPACING.xs },
});
