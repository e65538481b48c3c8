import { listSpriteImages } from '@forcella/core/map-style/symbols/spriteImages';
import {
  formatSvg,
  translateImage,
  type SvgImage,
} from '@forcella/core/map-style/symbols/svgImage';
import sharp from 'sharp';

const SHEET_WIDTH_PX = 256;
const GAP_PX = 2;

interface PlacedImage extends SvgImage {
  x: number;
  y: number;
}

function packImagesInRows(): { images: PlacedImage[]; heightPx: number } {
  let x = 0;
  let y = 0;
  let heightPx = 0;
  const images = listSpriteImages().map((image) => {
    if (x + image.widthPx > SHEET_WIDTH_PX) {
      x = 0;
      y = heightPx + GAP_PX;
    }
    const placedImage = { ...image, x, y };
    x += image.widthPx + GAP_PX;
    heightPx = Math.max(heightPx, y + image.heightPx);
    return placedImage;
  });
  return { images, heightPx };
}

const SHEET = packImagesInRows();

export function createSpriteIndex(pixelRatio: number) {
  return Object.fromEntries(
    SHEET.images.map(({ name, x, y, widthPx, heightPx }) => [
      name,
      {
        x: x * pixelRatio,
        y: y * pixelRatio,
        width: widthPx * pixelRatio,
        height: heightPx * pixelRatio,
        pixelRatio,
      },
    ]),
  );
}

export function renderSpriteSheet(pixelRatio: number): Promise<Buffer> {
  const content = SHEET.images.map((image) => translateImage(image, image.x, image.y)).join('');
  const svg = formatSvg({ widthPx: SHEET_WIDTH_PX, heightPx: SHEET.heightPx, content }, pixelRatio);
  return sharp(Buffer.from(svg)).png().toBuffer();
}
