import type { SymbolLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { ColorName, Palette } from '../palette';

export function createTextPaint(
  palette: Palette,
  color: ColorName,
): SymbolLayerSpecification['paint'] {
  return {
    'text-color': palette[color],
    'text-halo-color': palette.textHalo,
    'text-halo-width': 1.4,
    'text-halo-blur': 0.4,
  };
}
