import {
  mdiAlert,
  mdiBinoculars,
  mdiCamera,
  mdiHome,
  mdiParking,
  mdiStar,
  mdiWater,
} from '@mdi/js';
import { POI_CATEGORIES, type PoiCategory } from '../../model/poi';
import { getPoiImageName, OVERLAY_IMAGES } from '../mapAssets';
import { getGlyphTransform, type SvgImage } from './svgImage';

interface Badge {
  path: string;
  color: string;
}

const BADGE_SIZE_PX = 32;
const BADGE_GLYPH_SIZE_PX = 16;

export const POI_BADGES: Record<PoiCategory, Badge> = {
  viewpoint: { path: mdiBinoculars, color: '#B45309' },
  hut: { path: mdiHome, color: '#15803D' },
  water: { path: mdiWater, color: '#0277A8' },
  parking: { path: mdiParking, color: '#475569' },
  danger: { path: mdiAlert, color: '#DC143C' },
  other: { path: mdiStar, color: '#008B8B' },
};

const MOMENT_BADGE: Badge = { path: mdiCamera, color: '#BE185D' };

const POSITION_HEADING: SvgImage = {
  name: OVERLAY_IMAGES.positionHeading,
  widthPx: 72,
  heightPx: 72,
  content:
    '<radialGradient id="heading" gradientUnits="userSpaceOnUse" cx="36" cy="36" r="36">' +
    '<stop offset="0.25" stop-color="#1A73E8" stop-opacity="0.75"/>' +
    '<stop offset="1" stop-color="#1A73E8" stop-opacity="0"/></radialGradient>' +
    '<path d="M32 36 15 6.8A36 36 0 0 1 57 6.8L40 36Z" fill="url(#heading)"/>',
};

const ROUTE_ARROW: SvgImage = {
  name: OVERLAY_IMAGES.routeArrow,
  widthPx: 10,
  heightPx: 10,
  content:
    '<path d="M3.5 2.2 6.5 5 3.5 7.8" fill="none" stroke="#FFFFFF" stroke-width="1.6" stroke-linecap="round" stroke-linejoin="round"/>',
};

function createBadgeImage(name: string, { path, color }: Badge): SvgImage {
  const transform = getGlyphTransform(BADGE_SIZE_PX, BADGE_GLYPH_SIZE_PX);
  return {
    name,
    widthPx: BADGE_SIZE_PX,
    heightPx: BADGE_SIZE_PX,
    content:
      '<circle cx="16" cy="16.6" r="15.2" opacity="0.22"/>' +
      `<circle cx="16" cy="16" r="13.5" fill="${color}" stroke="#FFFFFF" stroke-width="2"/>` +
      `<path d="${path}" transform="${transform}" fill="#FFFFFF"/>`,
  };
}

export function createOverlayImages(): SvgImage[] {
  return [
    POSITION_HEADING,
    ROUTE_ARROW,
    createBadgeImage(OVERLAY_IMAGES.moment, MOMENT_BADGE),
    ...POI_CATEGORIES.map((category) =>
      createBadgeImage(getPoiImageName(category), POI_BADGES[category]),
    ),
  ];
}
