import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

const CONTOUR_PATH = 'M-22-2C-20-14-6-19 6-16S26-9 23 2 12 17-1 15-24 10-22-2Z';
const CONTOUR_SCALES = [0.45, 0.85, 1.3, 1.8, 2.4, 3.1, 3.9];

interface MapIllustrationProps {
  height: number;
  pathColor: string;
  /** Fills of the contour rings, from the summit outward. */
  ringColors?: readonly string[];
  /** SVG elements on top, in a 160 × 80 view box that is cropped around its centre. */
  children?: ReactNode;
}

/** A drawn piece of topographic map: a summit, forest, a lake and a path. */
export function MapIllustration({
  height,
  pathColor,
  ringColors = [],
  children,
}: MapIllustrationProps) {
  return (
    <View aria-hidden>
      <Svg width="100%" height={height} viewBox="0 0 160 80" preserveAspectRatio="xMidYMid slice">
        <Rect width={160} height={80} fill="#F3F1E4" />
        <Path d="M0 0h44c-9 16-2 28 10 38s30 24 56 18 34-22 50-24v48H0Z" fill="#CBE3B4" />
        <G transform="translate(94 24)" stroke="#B08A5A" strokeOpacity={0.55}>
          {CONTOUR_SCALES.map((scale, index) => (
            <Path
              key={scale}
              d={CONTOUR_PATH}
              transform={`scale(${scale})`}
              strokeWidth={0.7 / scale}
              fill={ringColors.at(index) ?? 'none'}
            />
          )).reverse()}
        </G>
        <Path
          d="M10 58c2-9 14-12 22-7s10 14 2 18-26 0-24-11Z"
          fill="#A9D6EE"
          stroke="#5AA5CF"
          strokeWidth={0.8}
        />
        <Path
          d="m42 82 24-13-10-7 26-7-11-8 19-7-5-6 8-7"
          fill="none"
          stroke={pathColor}
          strokeWidth={2.4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Path d="m94 18 5 8H89Z" fill="#33302B" />
        {children}
      </Svg>
    </View>
  );
}
