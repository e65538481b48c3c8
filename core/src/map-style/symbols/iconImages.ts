import {
  mdiBus,
  mdiChessRook,
  mdiCross,
  mdiCup,
  mdiGondola,
  mdiHome,
  mdiHomeOutline,
  mdiParking,
  mdiSignDirection,
  mdiSilverwareForkKnife,
  mdiTrain,
  mdiWater,
  mdiWaves,
} from '@mdi/js';
import { PALETTES, type PaletteColorName } from '../palette';
import type { ColorScheme } from '../styleVariants';
import type { IconKind, WaysideKind } from '../tileSchema';
import { getGlyphTransform, getImageName, GLYPH_GRID_SIZE, type SvgImage } from './svgImage';

interface Icon {
  /** Path data on a grid of 24 by 24. */
  path: string;
  color: PaletteColorName;
  sizePx: number;
  /** Draws the glyph on a square sign. */
  isSign?: boolean;
}

const PEAK_PATH = 'M12 2 23 21H1Z';
const SADDLE_PATH = 'M2 3Q12 11 22 3V7Q12 14 2 7ZM2 21Q12 13 22 21V17Q12 10 2 17Z';
const TENT_PATH = 'M12 3 23 21H16L12 13 8 21H1Z';
const CAVE_PATH = 'M1 20V17H4V12A8 8 0 0 1 20 12V17H23V20H16V13A4 4 0 0 0 8 13V20Z';
const VIEWPOINT_PATH =
  'M12 14A3 3 0 1 1 12 20A3 3 0 1 1 12 14ZM11 12 9 3H15L13 12ZM15.5 13 20.5 5.5 24 10.5 16.7 14.7ZM7.3 14.7 0 10.5 3.5 5.5 8.5 13Z';
const WATERFALL_PATH = 'M1 2H16Q22 2 22 8V22H18.5V9H15.5V19H12V9H9V22H5.5V9Q5.5 6 1 6Z';
const BAN_PATH = 'M5 2 12 9 19 2 22 5 15 12 22 19 19 22 12 15 5 22 2 19 9 12 2 5Z';
const LADDER_PATH = 'M5 1H8V4H16V1H19V23H16V20H8V23H5ZM8 7V10.5H16V7ZM8 13.5V17H16V13.5Z';
const RESCUE_PATH = 'M9 2H15V9H22V15H15V22H9V15H2V9H9Z';
const BARRIER_PATH = 'M1 4H5V8H19V4H23V21H19V14H5V21H1Z';
const CLOSURE_PATH = 'M12 1A11 11 0 1 1 12 23A11 11 0 1 1 12 1ZM5 10V14H19V10Z';

const HALO_WIDTH_PX = 1.3;
const MARGIN_PX = 2;
const SIGN_PADDING_PX = 1.5;

type IconId = IconKind | 'ban' | 'closure';

const BARRIER: Icon = { path: BARRIER_PATH, color: 'ban', sizePx: 12 };

const WAYSIDE_ICONS: Record<WaysideKind | 'closure', Icon> = {
  liftStation: { path: mdiGondola, color: 'service', sizePx: 16, isSign: true },
  guidepost: { path: mdiSignDirection, color: 'landmark', sizePx: 14 },
  rescuePoint: { path: RESCUE_PATH, color: 'rescue', sizePx: 12, isSign: true },
  ladder: { path: LADDER_PATH, color: 'text', sizePx: 14, isSign: true },
  ford: { path: mdiWaves, color: 'waterText', sizePx: 12, isSign: true },
  walkingBarrier: BARRIER,
  cyclingBarrier: BARRIER,
  closure: { path: CLOSURE_PATH, color: 'ban', sizePx: 14 },
};

const ICONS: Record<IconId, Icon> = {
  peak: { path: PEAK_PATH, color: 'text', sizePx: 10 },
  saddle: { path: SADDLE_PATH, color: 'text', sizePx: 12 },
  hut: { path: mdiHome, color: 'hut', sizePx: 20 },
  shelter: { path: mdiHomeOutline, color: 'hut', sizePx: 16 },
  restaurant: { path: mdiSilverwareForkKnife, color: 'landmark', sizePx: 12 },
  campsite: { path: TENT_PATH, color: 'landmark', sizePx: 14 },
  spring: { path: mdiWater, color: 'waterText', sizePx: 16 },
  drinkingWater: { path: mdiCup, color: 'waterText', sizePx: 10 },
  waterfall: { path: WATERFALL_PATH, color: 'waterText', sizePx: 12 },
  viewpoint: { path: VIEWPOINT_PATH, color: 'landmark', sizePx: 16 },
  cave: { path: CAVE_PATH, color: 'landmark', sizePx: 12 },
  castle: { path: mdiChessRook, color: 'landmark', sizePx: 14 },
  church: { path: mdiCross, color: 'landmark', sizePx: 14 },
  parking: { path: mdiParking, color: 'service', sizePx: 12, isSign: true },
  station: { path: mdiTrain, color: 'service', sizePx: 16, isSign: true },
  busStop: { path: mdiBus, color: 'service', sizePx: 12, isSign: true },
  ban: { path: BAN_PATH, color: 'ban', sizePx: 8 },
  ...WAYSIDE_ICONS,
};

export const ICON_IDS = Object.keys(ICONS) as IconId[];
export const WAYSIDE_ICON_IDS = Object.keys(WAYSIDE_ICONS) as IconId[];

function drawSign({ path, sizePx }: Icon, color: string, haloColor: string): string {
  const transform = getGlyphTransform(sizePx + 2 * MARGIN_PX, sizePx - 2 * SIGN_PADDING_PX);
  const square = `x="${MARGIN_PX}" y="${MARGIN_PX}" width="${sizePx}" height="${sizePx}" rx="2.5"`;
  return (
    `<rect ${square} stroke="${haloColor}" stroke-width="2"/><rect ${square} fill="${color}"/>` +
    `<path d="${path}" transform="${transform}" fill="${haloColor}"/>`
  );
}

function drawGlyph({ path, sizePx }: Icon, color: string, haloColor: string): string {
  const shape = `d="${path}" transform="${getGlyphTransform(sizePx + 2 * MARGIN_PX, sizePx)}"`;
  const strokeWidth = (2 * HALO_WIDTH_PX * GLYPH_GRID_SIZE) / sizePx;
  return (
    `<path ${shape} stroke="${haloColor}" stroke-width="${strokeWidth}" stroke-linejoin="round"/>` +
    `<path ${shape} fill="${color}"/>`
  );
}

export function createIconImage(id: IconId, colorScheme: ColorScheme): SvgImage {
  const icon = ICONS[id];
  const palette = PALETTES[colorScheme];
  const drawIcon = icon.isSign ? drawSign : drawGlyph;
  const sizePx = icon.sizePx + 2 * MARGIN_PX;
  return {
    name: getImageName(id, colorScheme),
    widthPx: sizePx,
    heightPx: sizePx,
    content: drawIcon(icon, palette[icon.color], palette.halo),
  };
}
