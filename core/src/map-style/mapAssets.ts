import type { PoiCategory } from '../model/poi';

export const GLYPHS_PATH = '/glyphs/{fontstack}/{range}.pbf';

/** One sprite serves both color schemes, because an offline pack stores only one. */
export const SPRITE_PATH = '/sprites/map';

export type FontName = 'NotoSans-Medium' | 'NotoSans-Bold' | 'NotoSans-MediumItalic';

/** Values for `text-font`. An offline pack downloads every glyph range of each stack. */
export const FONT_STACKS: Record<'regular' | 'bold' | 'italic', [FontName]> = {
  regular: ['NotoSans-Medium'],
  bold: ['NotoSans-Bold'],
  italic: ['NotoSans-MediumItalic'],
};

/** Values for `icon-image` in the app's overlays. */
export const OVERLAY_IMAGES = {
  /** A cone that points up from the image's center. */
  positionHeading: 'position-heading',
  /** A white chevron that points right, for `symbol-placement: line`. */
  routeArrow: 'route-arrow',
  moment: 'moment',
} as const;

export function getPoiImageName(category: PoiCategory): string {
  return `poi-${category}`;
}
