import type { BaseMap } from '@forcella/core/map-style/createMapStyle';
import { OSM_ATTRIBUTION } from '@forcella/core/map-style/sources';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { AppText } from '../components/AppText';
import { Touchable } from '../components/Touchable';
import { createStyleHook } from '../styles/createStyleHook';
import { SPACING } from '../styles/theme';

export const MapAttribution = memo(function MapAttribution({ baseMap }: { baseMap: BaseMap }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      role="link"
      hitSlop={SPACING.sm}
      onPress={() => navigation.navigate('Licences')}
      style={styles.attribution}
    >
      <AppText color="textMuted" allowFontScaling={false} style={styles.text}>
        {typeof baseMap === 'string'
          ? OSM_ATTRIBUTION
          : `${baseMap.attribution} · ${OSM_ATTRIBUTION}`}
      </AppText>
    </Touchable>
  );
});

const useStyles = createStyleHook((colors) => ({
  attribution: {
    paddingHorizontal: 6,
    borderRadius: 7,
    backgroundColor: `${colors.elevated}E6`,
  },
  text: { fontSize: 10, lineHeight: 14 },
}));
