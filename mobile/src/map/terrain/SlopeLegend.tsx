import { TILE_SETS } from '@forcella/core/api/tileSets';
import { containsCoordinate } from '@forcella/core/geometry/bounds';
import { SLOPE_CLASSES } from '@forcella/core/terrain/slope';
import { mdiChevronUp, mdiTuneVariant } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Slider } from '../../components/Slider';
import { useStores } from '../../context/AppContext';
import { useOfflineRegions } from '../../hooks/useOfflineRegions';
import { useStoreSelection } from '../../hooks/useStoreState';
import { useFormatter } from '../../i18n/useFormatter';
import { SPACING } from '../../styles/theme';
import { ColorScale } from './ColorScale';
import { UnknownTerrainKey } from './LegendKeys';
import { TileStatusNotice } from './TileStatusNotice';
import { useTileStatus } from './useTileStatus';

const CLASS_COLORS = SLOPE_CLASSES.map(({ color }) => color);
const TICK_LABELS = [...SLOPE_CLASSES.map(({ minDeg }) => `${minDeg}°`), '50°+'];
/** A fainter overlay would be mistaken for flat ground. */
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
          onChange={(percent) => map.update({ slopeOpacity: percent / 100 })}
        />
      </View>
    </Row>
  );
}

function SlopeStatusNotice() {
  const viewport = useStoreSelection(useStores().map, (state) => state.viewport);
  const tileStatus = useTileStatus(TILE_SETS.slope, viewport, 1);
  const isDownloaded = useOfflineRegions().some(
    ({ bounds, layerIds }) =>
      layerIds.includes('slope') && viewport && containsCoordinate(bounds, viewport.center),
  );
  if (isDownloaded && tileStatus.status !== 'zoomedOut') return null;
  return <TileStatusNotice tileStatus={tileStatus} />;
}

export function SlopeLegend() {
  const { t } = useTranslation();
  const { formatElevation } = useFormatter();
  const { serverInfo } = useStores();
  const resolutionM = useStoreSelection(serverInfo, ({ info }) => info?.elevationResolutionM);
  const [isExpanded, setIsExpanded] = useState(false);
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
          <ColorScale
            label={t('terrain.slope.scale')}
            colors={CLASS_COLORS}
            tickLabels={TICK_LABELS}
          />
        </View>
        <IconButton
          icon={isExpanded ? mdiChevronUp : mdiTuneVariant}
          label={t(isExpanded ? 'terrain.slope.hideDetails' : 'terrain.slope.showDetails')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </Row>
      <SlopeStatusNotice />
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
