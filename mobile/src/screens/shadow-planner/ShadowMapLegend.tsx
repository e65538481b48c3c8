import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../components/Row';
import { ShadowKey, UnknownTerrainKey } from '../../map/terrain/LegendKeys';
import { LegendPanel } from '../../map/terrain/LegendPanel';
import { TileStatusNotice } from '../../map/terrain/TileStatusNotice';
import { areTilesAvailable, type TileStatus } from '../../map/terrain/useTileStatus';
import { SPACING } from '../../styles/theme';

/** Explains the shaded ground, or why there is none. */
export function ShadowMapLegend({ tileStatus }: { tileStatus: TileStatus }) {
  const { t } = useTranslation();
  if (!areTilesAvailable(tileStatus)) return <TileStatusNotice tileStatus={tileStatus} />;
  return (
    <View style={styles.frame}>
      <LegendPanel>
        <Row gap={SPACING.md}>
          <ShadowKey label={t('terrain.shadow.legend')} isLoading={tileStatus === 'loading'} />
          <UnknownTerrainKey />
        </Row>
      </LegendPanel>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignSelf: 'flex-start', maxWidth: '100%' } });
