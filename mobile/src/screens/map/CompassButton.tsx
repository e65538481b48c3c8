import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { Touchable } from '../../components/Touchable';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, RADIUS } from '../../styles/theme';
import { useTheme } from '../../styles/useTheme';

export function CompassButton({
  bearingDeg,
  onPress,
}: {
  bearingDeg: number;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Touchable aria-label={t('map.resetNorth')} onPress={onPress} style={styles.button}>
      <Svg width={MIN_TOUCH_SIZE} height={MIN_TOUCH_SIZE} viewBox="-24 -24 48 48">
        <Circle r={24} fill={colors.elevated} />
        <G transform={`rotate(${-bearingDeg})`}>
          <Path d="M0-15 5.5 0h-11Z" fill={colors.dangerFill} />
          <Path
            d="M0 15 5.5 0h-11Z"
            fill="none"
            stroke={colors.textMuted}
            strokeWidth={1.5}
            strokeLinejoin="round"
            transform="scale(0.88)"
          />
        </G>
      </Svg>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.pill, boxShadow: FLOATING_SHADOW },
});
