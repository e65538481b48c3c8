import { PALETTES, type PaletteColorName } from '../palette';
import type { ColorScheme } from '../styleVariants';
import type { AreaKind } from '../tileSchema';
import { getImageName, type SvgImage } from './svgImage';

interface Pattern {
  /** Stroked path data. No stroke touches the image's edge, so the image repeats without a seam. */
  path: string;
  color: PaletteColorName;
  strokeWidthPx: number;
  opacity: number;
}

/** MapLibre repeats a pattern seamlessly across tiles only if its size is a power of two. */
const PATTERN_SIZE_PX = 32;

/** Returns path data with a dot at each `x,y` of the space-separated `centers`. */
function drawDots(centers: string): string {
  return centers.replace(/\S+/g, 'M$&h.1');
}

const PATTERNS: Partial<Record<AreaKind, Pattern>> = {
  scree: {
    path: drawDots(
      '2,3 9,1.5 15,5 22,2 28,5 5,9 11,8 20,9 25,11 30,13 2,15 8,14 15,12 13,18 20,16 26,18 ' +
        '5,21 10,24 17,23 23,23 30,22 2,27 7,30 14,29 21,29 27,28',
    ),
    color: 'rockPattern',
    strokeWidthPx: 1.1,
    opacity: 0.6,
  },
  rock: {
    path:
      'M2 7l2-5 2 3M10 3l2 5M15 6l3-4 1 4M25 2l-2 5M28 9l2-4M3 12l2 5M8 16l2-5 3 3M17 10l-1 5' +
      'M21 15l3-4 2 5M30 14l-1 5M2 25l2-4M8 20l2 5M13 23l3-4 2 4M23 20l-2 5M26 26l2-4 2 4' +
      'M4 30l2-3 2 3M14 27l-1 3M18 27l2 3M25 29l-1 2',
    color: 'rockPattern',
    strokeWidthPx: 0.8,
    opacity: 0.6,
  },
  orchard: {
    path: drawDots('4,4 20,4 12,12 28,12 4,20 20,20 12,28 28,28'),
    color: 'vegetationPattern',
    strokeWidthPx: 2,
    opacity: 0.7,
  },
  vineyard: {
    path: 'M4 2v4M20 2v4M12 10v4M28 10v4M4 18v4M20 18v4M12 26v4M28 26v4',
    color: 'vegetationPattern',
    strokeWidthPx: 0.9,
    opacity: 0.8,
  },
  scrub: {
    path: drawDots('4,5 17,3 27,9 11,12 21,18 4,21 13,27 28,27'),
    color: 'vegetationPattern',
    strokeWidthPx: 1.8,
    opacity: 0.55,
  },
  wetland: {
    path: 'M2 4h9M18 12h11M4 20h10M20 28h8',
    color: 'waterLine',
    strokeWidthPx: 0.8,
    opacity: 0.8,
  },
};

/** Returns null for a kind of area that has a plain color. */
export function createPatternImage(kind: AreaKind, colorScheme: ColorScheme): SvgImage | null {
  const pattern = PATTERNS[kind];
  if (!pattern) return null;
  const stroke = `stroke="${PALETTES[colorScheme][pattern.color]}" stroke-width="${pattern.strokeWidthPx}"`;
  return {
    name: getImageName(kind, colorScheme),
    widthPx: PATTERN_SIZE_PX,
    heightPx: PATTERN_SIZE_PX,
    content: `<path d="${pattern.path}" fill="none" ${stroke} stroke-linecap="round" opacity="${pattern.opacity}"/>`,
  };
}
