import { COLOR_SCHEMES } from '../styleVariants';
import { LAND_COVER_KINDS } from '../tileSchema';
import { createIconImage, ICON_IDS, WAYSIDE_ICON_IDS } from './iconImages';
import { createOverlayImages } from './overlayImages';
import { createPatternImage } from './patternImages';
import { createShieldImages } from './shieldImages';
import type { SvgImage } from './svgImage';

/**
 * Returns the images in the order of the sheet. A new one goes last: a phone refreshes the index
 * and the sheet separately, and can be left offline with one of each release.
 */
export function listSpriteImages(): SvgImage[] {
  const leadingIconIds = ICON_IDS.filter((id) => !WAYSIDE_ICON_IDS.includes(id));
  return [
    ...createOverlayImages(),
    ...COLOR_SCHEMES.flatMap((colorScheme) => [
      ...LAND_COVER_KINDS.flatMap((kind) => createPatternImage(kind, colorScheme) ?? []),
      ...leadingIconIds.map((id) => createIconImage(id, colorScheme)),
      ...createShieldImages(colorScheme),
    ]),
    ...WAYSIDE_ICON_IDS.flatMap((id) =>
      COLOR_SCHEMES.map((colorScheme) => createIconImage(id, colorScheme)),
    ),
  ];
}
