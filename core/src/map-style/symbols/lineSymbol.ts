import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { PaletteColorName } from '../palette';

export interface Stroke {
  color: PaletteColorName;
  /** The width at zoom 15, which is also the width in the legend. */
  widthPx: number;
  /** Lengths of dashes and gaps, in multiples of the width. */
  dashes?: number[];
  /** A shift to the right of the line's direction. */
  offsetPx?: number;
  opacity?: number;
  minZoom?: number;
  /** Limits the stroke to some of its symbol's lines. */
  filter?: ExpressionSpecification;
}

/** How one class of lines looks, on the map and in the legend. */
export interface LineSymbol<Id extends string = string> {
  id: Id;
  filter: ExpressionSpecification;
  /** From bottom to top. */
  strokes: Stroke[];
}

/** Keeps the ids as literal types, so that a legend entry without a translation does not compile. */
export function defineLineSymbols<Id extends string>(symbols: LineSymbol<Id>[]): LineSymbol<Id>[] {
  return symbols;
}
