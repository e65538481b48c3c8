import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

const MOBILE_DIRECTORY = path.join(import.meta.dirname, '../../mobile');
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Forcella/Images.xcassets';

const SKY_COLOR = '#40E0D0';
const ADAPTIVE_VIEW_BOX = '0 0 108 108';
const VISIBLE_VIEW_BOX = '18 18 72 72';
const SILHOUETTE_VIEW_BOX = '0 0 24 24';
/** Pads the silhouette so that it lies within the adaptive icon's 66 dp safe circle. */
const MONOCHROME_VIEW_BOX = '-15 -13 54 54';

const iconSvg = await readFile(path.join(import.meta.dirname, 'icon.svg'), 'utf8');
const silhouetteSvg = await readFile(path.join(import.meta.dirname, 'silhouette.svg'), 'utf8');

function renderSvg(svg: string, viewBox: string, sizePx: number): Sharp {
  const attributes = `viewBox="${viewBox}" width="${sizePx}" height="${sizePx}"`;
  return sharp(Buffer.from(svg.replace(/viewBox="[^"]+"/, attributes)));
}

function renderSquareIcon(sizePx: number): Sharp {
  return renderSvg(iconSvg, VISIBLE_VIEW_BOX, sizePx).flatten({ background: SKY_COLOR });
}

function renderRoundIcon(sizePx: number): Sharp {
  const mask = `<svg width="${sizePx}" height="${sizePx}"><circle cx="50%" cy="50%" r="50%"/></svg>`;
  return renderSquareIcon(sizePx).composite([{ input: Buffer.from(mask), blend: 'dest-in' }]);
}

// Android scales the highest density down for other screens.
const imagesByPath = {
  // The launch screen shows this layer at 240 dp.
  [`${ANDROID_RESOURCES}/drawable-nodpi/ic_launcher_foreground.png`]: renderSvg(
    iconSvg,
    ADAPTIVE_VIEW_BOX,
    864,
  ),
  [`${ANDROID_RESOURCES}/drawable-xxxhdpi/ic_launcher_monochrome.png`]: renderSvg(
    silhouetteSvg,
    MONOCHROME_VIEW_BOX,
    432,
  ),
  [`${ANDROID_RESOURCES}/drawable-xxxhdpi/ic_notification.png`]: renderSvg(
    silhouetteSvg,
    SILHOUETTE_VIEW_BOX,
    96,
  ),
  [`${ANDROID_RESOURCES}/mipmap-xxxhdpi/ic_launcher.png`]: renderRoundIcon(192),
  [`${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`]: renderSquareIcon(1024),
  [`${IOS_ASSETS}/LaunchIcon.imageset/LaunchIcon@2x.png`]: renderRoundIcon(320),
  [`${IOS_ASSETS}/LaunchIcon.imageset/LaunchIcon@3x.png`]: renderRoundIcon(480),
};

for (const [relativePath, image] of Object.entries(imagesByPath)) {
  const outputPath = path.join(MOBILE_DIRECTORY, relativePath);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
}
