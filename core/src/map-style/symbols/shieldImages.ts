import { PALETTES } from '../palette';
import type { ColorScheme } from '../styleVariants';
import { getImageName, type SvgImage } from './svgImage';

/** The import drops longer route numbers. */
const MAX_REF_LENGTH = 6;

const HEIGHT_PX = 16;
const CHARACTER_WIDTH_PX = 7;
const PADDING_PX = 4;

/** A shield's name is this prefix and the length of the route number that it fits. */
export function getShieldNamePrefix(colorScheme: ColorScheme): string {
  return `${getImageName('shield', colorScheme)}-`;
}

export function createShieldImage(refLength: number, colorScheme: ColorScheme): SvgImage {
  const { shield, shieldBorder } = PALETTES[colorScheme];
  const widthPx = refLength * CHARACTER_WIDTH_PX + 2 * PADDING_PX;
  return {
    name: `${getShieldNamePrefix(colorScheme)}${refLength}`,
    widthPx,
    heightPx: HEIGHT_PX,
    content: `<rect x="0.5" y="0.5" width="${widthPx - 1}" height="${HEIGHT_PX - 1}" rx="3" fill="${shield}" stroke="${shieldBorder}"/>`,
  };
}

export function createShieldImages(colorScheme: ColorScheme): SvgImage[] {
  return Array.from({ length: MAX_REF_LENGTH }, (_, index) =>
    createShieldImage(index + 1, colorScheme),
  );
}
