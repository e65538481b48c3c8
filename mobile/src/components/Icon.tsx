import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ColorName } from '../styles/theme';
import { useTheme } from '../styles/useTheme';

interface IconProps {
  /** SVG path data on a 24 × 24 grid, as exported by `@mdi/js`. */
  path: string;
  size?: number;
  color?: ColorName;
}

export const Icon = memo(function Icon({ path, size = 24, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={path} fill={colors[color]} />
      </Svg>
    </View>
  );
});
