import { COLOR_SCHEMES } from '../styleVariants';
import { LAND_COVER_KINDS } from '../tileSchema';
import { createIconImage, ICON_IDS } from './iconImages';
import { createOverlayImages } from './overlayImages';
import { createPatternImage } from './patternImages';
import { createShieldImages } from './shieldImages';
import type { SvgImage } from './svgImage';

export function listSpriteImages(): SvgImage[] {
  return [
    ...createOverlayImages(),
    ...COLOR_SCHEMES.flatMap((colorScheme) => [
      ...LAND_COVER_KINDS.flatMap((kind) => createPatternImage(kind, colorScheme) ?? []),
      ...ICON_IDS.map((id) => createIconImage(id, colorScheme)),
      ...createShieldImages(colorScheme),
    ]),
  ];
}
