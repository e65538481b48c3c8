import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import { RADIUS, SPACING } from '../styles/theme';
import { useTheme } from '../styles/useTheme';
import { AppText } from './AppText';

const PALETTES = {
  light: {
    sky: '#DDF8F4',
    sun: '#FFC94D',
    farRange: '#A3E6DE',
    range: '#40E0D0',
    shade: '#1FBDB2',
    snow: '#FFFFFF',
    meadow: '#008B8B',
    forest: '#05595B',
  },
  dark: {
    sky: '#0C2423',
    sun: '#F3E9C4',
    farRange: '#124443',
    range: '#1FA79E',
    shade: '#12807C',
    snow: '#C9F5F0',
    meadow: '#086163',
    forest: '#053B3E',
  },
};

/** `heading` and `text`, below an illustration that narrow screens omit. */
export function Introduction({ heading, text }: { heading: string; text: string }) {
  const isNarrow = useIsNarrowScreen();
  return (
    <View style={styles.introduction}>
      {!isNarrow && <Panorama />}
      <AppText role="heading" variant="heading">
        {heading}
      </AppText>
      <AppText color="textMuted">{text}</AppText>
    </View>
  );
}

function Panorama() {
  const palette = PALETTES[useTheme().colorScheme];
  return (
    <View aria-hidden style={styles.panorama}>
      <Svg width="100%" height="100%" viewBox="0 0 360 120" preserveAspectRatio="xMidYMid slice">
        <Rect width={360} height={120} fill={palette.sky} />
        <Circle cx={182} cy={50} r={21} fill={palette.sun} />
        <Path
          d="M0 66 30 42l34 26 86-20 34 22 36-24 78 18 36-26 26 22v60H0Z"
          fill={palette.farRange}
        />
        <Path
          d="M0 98 52 62l12 5 42-51 48 50q26 22 52 0l50-44 38 44 12-5 54 38v21H0Z"
          fill={palette.range}
        />
        <Path
          d="m106 16 48 50q12 10 24 11l-52 43-14-48 8-18Zm150 6 38 44 12-5 54 38v21h-78l-20-48 6-16Z"
          fill={palette.shade}
        />
        <Path
          d="m106 16 18 19-10-2-6 8-7-8-12 4Zm150 6 15 17-9-2-6 8-6-8-14 3Z"
          fill={palette.snow}
        />
        <Path d="M0 104q60-22 128-6t132-2 100 6v18H0Z" fill={palette.meadow} />
        <Path
          d="m150 121 44-13-28-9 26-8-18-6 7-7"
          fill="none"
          stroke={palette.snow}
          strokeWidth={2.5}
          strokeDasharray="5 5"
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Path
          d="m14 120 11-34 11 34Zm20 0 9-26 9 26Zm24 0 6-18 6 18Zm240 0 8-23 8 23Zm18 0 12-36 12 36Zm22 0 8-24 8 24Z"
          fill={palette.forest}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.xs },
  panorama: { aspectRatio: 3, marginBottom: 12, borderRadius: RADIUS.card, overflow: 'hidden' },
});
