import { mdiChevronUp, mdiTuneVariant } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Slider } from '../../components/Slider';
import { useStores } from '../../context/AppContext';
import { useFormatter } from '../../hooks/useFormatter';
import { useStoreSelection } from '../../hooks/useStoreState';
import { SPACING } from '../../styles/theme';
import { UnknownTerrainKey } from './LegendKeys';
import { SlopeScale } from './SlopeScale';
import { TileStatusNotice } from './TileStatusNotice';
import { useSlopeStatus } from './useSlopeStatus';
import { areTilesAvailable } from './useTileStatus';

/** Below 20% opacity, steep terrain would be mistaken for flat terrain. */
const MIN_OPACITY_PERCENT = 20;

function OpacitySlider() {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const { map } = useStores();
  const opacity = useStoreSelection(map, (state) => state.slopeOpacity);
  return (
    <Row>
      <AppText variant="detail">{t('terrain.slope.opacity')}</AppText>
      <View style={styles.filling}>
        <Slider
          label={t('terrain.slope.opacity')}
          value={Math.round(opacity * 100)}
          valueText={formatPercent(opacity)}
          min={MIN_OPACITY_PERCENT}
          max={100}
          step={10}
          onChange={(percent) => map.updateState({ slopeOpacity: percent / 100 })}
        />
      </View>
    </Row>
  );
}

export function SlopeLegend() {
  const { t } = useTranslation();
  const { formatElevation } = useFormatter();
  const { map, serverInfo } = useStores();
  const tileStatus = useSlopeStatus(useStoreSelection(map, (state) => state.viewport));
  const resolutionM = useStoreSelection(serverInfo, ({ info }) => info?.elevationResolutionM);
  const [isExpanded, setIsExpanded] = useState(false);
  if (!areTilesAvailable(tileStatus))
    return <TileStatusNotice tileStatus={tileStatus} layerName={t('terrain.slope.title')} />;

  return (
    <>
      <Row gap={0} style={styles.header}>
        <View style={styles.filling}>
          <Row isWrapping style={styles.title}>
            <AppText variant="label">{t('terrain.slope.title')}</AppText>
            {resolutionM !== undefined && (
              <AppText variant="caption" color="textMuted">
                {t('terrain.slope.resolution', { resolution: formatElevation(resolutionM) })}
              </AppText>
            )}
          </Row>
          <SlopeScale />
        </View>
        <IconButton
          icon={isExpanded ? mdiChevronUp : mdiTuneVariant}
          label={t(isExpanded ? 'terrain.slope.hideDetails' : 'terrain.slope.showDetails')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </Row>
      {isExpanded && (
        <View style={styles.details}>
          <OpacitySlider />
          <UnknownTerrainKey />
          <AppText variant="caption" color="textMuted">
            {t('terrain.slope.caution')}
          </AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginRight: -SPACING.sm },
  title: { marginBottom: SPACING.xs, rowGap: 0 },
  filling: { flex: 1 },
  details: { gap: SPACING.xs },
});
