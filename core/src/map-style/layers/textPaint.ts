import type { SymbolLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { PaletteColorName, Palette } from '../palette';

export function createTextPaint(
  palette: Palette,
  color: PaletteColorName,
): SymbolLayerSpecification['paint'] {
  return {
    'text-color': palette[color],
    'text-halo-color': palette.textHalo,
    'text-halo-width': 1.4,
    'text-halo-blur': 0.4,
  };
}
