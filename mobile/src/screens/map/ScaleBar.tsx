import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useFormatter } from '../../hooks/useFormatter';
import { createStyleHook } from '../../styles/createStyleHook';
import { getMetersPerDp } from '../../map/getMetersPerDp';
import type { MapViewport } from '../../views/mapDescription';

const MAX_WIDTH_DP = 100;

export function ScaleBar({ viewport }: { viewport: MapViewport }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const metersPerDp = getMetersPerDp(viewport.center.lat, viewport.zoom);
  const { distanceM, text } = useFormatter().getScaleDistance(MAX_WIDTH_DP * metersPerDp);
  return (
    <View
      accessible
      role="img"
      aria-label={t('map.scale', { distance: text })}
      style={styles.scale}
    >
      <AppText variant="caption">{text}</AppText>
      <View style={[styles.bar, { width: distanceM / metersPerDp }]} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  scale: {
    alignSelf: 'flex-start',
    paddingHorizontal: 8,
    paddingTop: 3,
    paddingBottom: 6,
    borderRadius: 8,
    backgroundColor: `${colors.elevated}CC`,
    pointerEvents: 'none',
  },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.text },
}));
