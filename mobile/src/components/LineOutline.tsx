import { convertLatToTileY, convertLonToTileX } from '@forcella/core/geometry/tiles';
import { getBounds, getBoundsCenter } from '@forcella/core/geometry/bounds';
import type { Coordinate } from '@forcella/core/model/track';
import { View } from 'react-native';
import Svg, { Circle, Polyline, Rect } from 'react-native-svg';
import { RADIUS } from '../styles/theme';
import { useTheme } from '../styles/useTheme';

/** The fraction of the tile that the line's longer side fills. */
const FILL_FRACTION = 0.7;

interface LineOutlineProps {
  /** A non-empty result of `createOutline`. */
  outline: readonly Coordinate[];
  size?: number;
}

function projectOutline(outline: readonly Coordinate[], size: number): [x: number, y: number][] {
  const bounds = getBounds(outline);
  const [west, south, east, north] = bounds;
  const center = getBoundsCenter(bounds);
  const getX = (lon: number) => convertLonToTileX(lon, 0) - convertLonToTileX(center.lon, 0);
  const getY = (lat: number) => convertLatToTileY(lat, 0) - convertLatToTileY(center.lat, 0);
  const extent = Math.max(getX(east) - getX(west), getY(south) - getY(north));
  const scale = extent === 0 ? 0 : (size * FILL_FRACTION) / extent;
  return outline.map(({ lat, lon }) => [
    size / 2 + getX(lon) * scale,
    size / 2 + getY(lat) * scale,
  ]);
}

/** The shape of a route or tour, north up, with a dot at its start. */
export function LineOutline({ outline, size = 72 }: LineOutlineProps) {
  const { colors } = useTheme();
  const points = projectOutline(outline, size);
  const [startX, startY] = points[0];
  return (
    <View aria-hidden>
      <Svg width={size} height={size}>
        <Rect width={size} height={size} rx={RADIUS.input} fill={colors.primarySoft} />
        <Polyline
          points={points.join(' ')}
          fill="none"
          stroke={colors.secondary}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle
          cx={startX}
          cy={startY}
          r={3.5}
          fill={colors.background}
          stroke={colors.secondary}
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
}
