import { PALETTES } from './palette';
import type { ColorScheme, FreeMapId } from './styleVariants';
import {
  CONTOUR_STROKES,
  BORDER_SYMBOLS,
  CLIFF_SYMBOLS,
  LIFT_SYMBOLS,
  RAILWAY_SYMBOLS,
  WATERWAY_SYMBOLS,
} from './symbols/featureLineSymbols';
import { createIconImage, ICON_IDS } from './symbols/iconImages';
import type { LineSymbol, Stroke } from './symbols/lineSymbol';
import {
  createUngradedSymbols,
  GRADE_SYMBOLS,
  MARKED_ROUTE_STROKE,
  UNGRADED_PATH_STROKE,
} from './symbols/pathSymbols';
import { createPatternImage } from './symbols/patternImages';
import { ROAD_SYMBOLS } from './symbols/roadSymbols';
import { createShieldImage } from './symbols/shieldImages';
import { formatSvg, placeImage, type SvgImage } from './symbols/svgImage';
import { LAND_COVER_KINDS, type AreaKind } from './tileSchema';

export const SWATCH_SIZE = { widthPx: 64, heightPx: 32 };

const CENTER_X = SWATCH_SIZE.widthPx / 2;
const CENTER_Y = SWATCH_SIZE.heightPx / 2;
const EXAMPLE_ROUTE_REF = '12';

type LegendSection = ReturnType<typeof createLegend>[number];
export type LegendEntry = LegendSection['entries'][number];

function drawCentered(image: SvgImage, centerX = CENTER_X): string {
  return placeImage(image, centerX - image.widthPx / 2, CENTER_Y - image.heightPx / 2);
}

function drawStrokes(strokes: Stroke[], colorScheme: ColorScheme): string {
  const elements = strokes.map(({ color, widthPx, dashes, offsetPx = 0, opacity = 1 }) => {
    const line = `d="M0 ${CENTER_Y + offsetPx}H${SWATCH_SIZE.widthPx}"`;
    const dashArray = dashes
      ? ` stroke-dasharray="${dashes.map((length) => length * widthPx).join()}"`
      : '';
    return `<path ${line} stroke="${PALETTES[colorScheme][color]}" stroke-width="${widthPx}" opacity="${opacity}"${dashArray}/>`;
  });
  return elements.join('');
}

function createEntryBuilders(colorScheme: ColorScheme) {
  const palette = PALETTES[colorScheme];

  function createEntry<Id extends string>(id: Id, elements: string[], groundColor = palette.land) {
    const ground = `<rect width="${SWATCH_SIZE.widthPx}" height="${SWATCH_SIZE.heightPx}" fill="${groundColor}"/>`;
    return { id, svg: formatSvg({ ...SWATCH_SIZE, content: ground + elements.join('') }) };
  }

  function createLineEntry<Id extends string>({ id, strokes }: Omit<LineSymbol<Id>, 'filter'>) {
    return createEntry(id, [drawStrokes(strokes, colorScheme)]);
  }

  function createAreaEntry<Kind extends AreaKind>(kind: Kind) {
    const pattern = createPatternImage(kind, colorScheme);
    const elements = pattern
      ? [placeImage(pattern, 0, 0), placeImage(pattern, pattern.widthPx, 0)]
      : [];
    return createEntry(kind, elements, palette.areas[kind]);
  }

  return { createEntry, createLineEntry, createAreaEntry };
}

function drawMarkedRoute(colorScheme: ColorScheme): string[] {
  const font = `font-family="Arial" font-size="10" font-weight="bold" fill="${PALETTES[colorScheme].text}"`;
  return [
    drawStrokes([MARKED_ROUTE_STROKE], colorScheme),
    drawCentered(createShieldImage(EXAMPLE_ROUTE_REF.length, colorScheme)),
    `<text x="${CENTER_X}" y="${CENTER_Y}" dy="3.5" text-anchor="middle" ${font}>${EXAMPLE_ROUTE_REF}</text>`,
  ];
}

function drawBannedPath(colorScheme: ColorScheme): string[] {
  const mark = createIconImage('ban', colorScheme);
  return [
    drawStrokes([UNGRADED_PATH_STROKE], colorScheme),
    drawCentered(mark, CENTER_X / 2),
    drawCentered(mark, (3 * CENTER_X) / 2),
  ];
}

/** Returns each symbol of a map as an SVG swatch, drawn from the definitions that its style uses. */
export function createLegend(mapId: FreeMapId, colorScheme: ColorScheme) {
  const { createEntry, createLineEntry, createAreaEntry } = createEntryBuilders(colorScheme);
  const [ungradedPath, ...otherUngradedWays] = createUngradedSymbols(mapId);
  const contourStrokes = [
    { ...CONTOUR_STROKES.minor, offsetPx: -8 },
    CONTOUR_STROKES.index,
    { ...CONTOUR_STROKES.minor, offsetPx: 8 },
  ];

  const difficulty = [
    ...[...GRADE_SYMBOLS[mapId], ungradedPath].map((symbol) => createLineEntry(symbol)),
    createEntry(mapId === 'mtb' ? 'cyclingBan' : 'walkingBan', drawBannedPath(colorScheme)),
  ];
  const ways = [
    createEntry(mapId === 'mtb' ? 'cyclingRoute' : 'hikingRoute', drawMarkedRoute(colorScheme)),
    ...[...otherUngradedWays, ...ROAD_SYMBOLS, ...RAILWAY_SYMBOLS, ...LIFT_SYMBOLS].map((symbol) =>
      createLineEntry(symbol),
    ),
  ];
  const points = ICON_IDS.filter((id) => id !== 'ban').map((id) =>
    createEntry(id, [drawCentered(createIconImage(id, colorScheme))]),
  );
  const ground = [
    createLineEntry({ id: 'contours', strokes: contourStrokes }),
    ...[...CLIFF_SYMBOLS, ...WATERWAY_SYMBOLS].map((symbol) => createLineEntry(symbol)),
    ...[...LAND_COVER_KINDS, 'water' as const].reverse().map((kind) => createAreaEntry(kind)),
    ...BORDER_SYMBOLS.map((symbol) => createLineEntry(symbol)),
  ];
  return [
    { id: `${mapId}Difficulty`, entries: difficulty },
    { id: 'ways', entries: ways },
    { id: 'points', entries: points },
    { id: 'ground', entries: ground },
  ] as const;
}
