import { mdiSunClockOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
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
  const isNarrow = useIsNarrowScreen();
  if (!areTilesAvailable(tileStatus))
    return <TileStatusNotice tileStatus={tileStatus} layerName={t('terrain.shadow.legend')} />;

  const buttonProps = {
    label: t('terrain.shadow.title'),
    onPress: () => navigation.navigate('ShadowPlanner'),
  };
  return (
    <Row isWrapping style={styles.shadowRow}>
      <View style={styles.keys}>
        <ShadowKey
          label={t('terrain.shadow.atTime', { time: formatTime(timestampMs) })}
          isLoading={tileStatus === 'loading'}
        />
        <UnknownTerrainKey />
      </View>
      {isNarrow ? (
        <IconButton {...buttonProps} variant="outlined" icon={mdiSunClockOutline} />
      ) : (
        <Chip {...buttonProps} />
      )}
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
