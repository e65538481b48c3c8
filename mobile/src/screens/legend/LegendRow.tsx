import { type LegendEntry, SWATCH_SIZE } from '@forcella/core/map-style/legend';
import { FINEST_CONTOUR_INTERVALS } from '@forcella/core/map-style/tileSchema';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Row';
import { useStores } from '../../context/AppContext';
import { useStoreSelection } from '../../hooks/useStoreState';
import { createStyleHook } from '../../styles/createStyleHook';
import { SPACING } from '../../styles/theme';

export function LegendRow({ id, svg }: LegendEntry) {
  const { t } = useTranslation();
  const styles = useStyles();
  const units = useStoreSelection(useStores().settings, (state) => state.units);
  const { intervalM, intervalFt } = FINEST_CONTOUR_INTERVALS;
  const descriptions: Partial<Record<LegendEntry['id'], string>> = t('legend.descriptions', {
    returnObjects: true,
    interval: units === 'metric' ? `${intervalM} m` : `${intervalFt} ft`,
  });
  const description = descriptions[id];

  return (
    <Row accessible gap={12} style={styles.row}>
      <View aria-hidden style={styles.swatch}>
        <SvgXml xml={svg} width={SWATCH_SIZE.widthPx} height={SWATCH_SIZE.heightPx} />
      </View>
      <View style={styles.text}>
        <AppText>{t(`legend.names.${id}`)}</AppText>
        {description !== undefined && (
          <AppText variant="detail" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { paddingHorizontal: 12, paddingVertical: SPACING.sm },
  swatch: {
    borderRadius: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  text: { flex: 1 },
}));
