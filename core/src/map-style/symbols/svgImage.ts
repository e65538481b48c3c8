import type { ColorScheme } from '../styleVariants';

/** An image of the sprite. The server rasterizes it, and the legend draws it as it is. */
export interface SvgImage {
  name: string;
  widthPx: number;
  heightPx: number;
  /** SVG elements in a coordinate system of `widthPx` by `heightPx`. */
  content: string;
}

/** The width and height of the coordinate system of Material Design Icons. */
export const GLYPH_GRID_SIZE = 24;

/** Returns the SVG transform that centers an icon path, `glyphSizePx` wide, in a square image. */
export function getGlyphTransform(imageSizePx: number, glyphSizePx: number): string {
  const marginPx = (imageSizePx - glyphSizePx) / 2;
  return `translate(${marginPx} ${marginPx}) scale(${glyphSizePx / GLYPH_GRID_SIZE})`;
}

/** Returns the elements of `image` with its top left corner at `x`, `y`. */
export function translateImage({ content }: SvgImage, x: number, y: number): string {
  return `<g transform="translate(${x} ${y})">${content}</g>`;
}

export function formatSvg(
  { widthPx, heightPx, content }: Omit<SvgImage, 'name'>,
  scale = 1,
): string {
  const size = `width="${widthPx * scale}" height="${heightPx * scale}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="0 0 ${widthPx} ${heightPx}">${content}</svg>`;
}

export function getImageName(id: string, colorScheme: ColorScheme): string {
  return `${id}-${colorScheme}`;
}
