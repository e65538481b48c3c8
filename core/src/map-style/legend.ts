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
  CLOSURE_STROKE,
  createGradedWaySymbols,
  createUngradedSymbols,
  GRADE_SYMBOLS,
  MARKED_ROUTE_STROKE,
  UNGRADED_PATH_STROKE,
  WAY_PROPERTIES,
} from './symbols/pathSymbols';
import { createPatternImage } from './symbols/patternImages';
import { ROAD_SYMBOLS } from './symbols/roadSymbols';
import { createShieldImage } from './symbols/shieldImages';
import { formatSvg, translateImage, type SvgImage } from './symbols/svgImage';
import { SANCTUARY_FILL_OPACITY, SANCTUARY_STROKE, WINTER_SYMBOLS } from './symbols/winterSymbols';
import { LAND_COVER_KINDS, type AreaKind } from './tileSchema';

export const SWATCH_SIZE = { widthPx: 64, heightPx: 32 };

const CENTER_X = SWATCH_SIZE.widthPx / 2;
const CENTER_Y = SWATCH_SIZE.heightPx / 2;
const EXAMPLE_ROUTE_REF = '12';
const EXAMPLE_HACHURES =
  'M5 3l2 10M12 14l2 12M18 2l2 9M24 17l1 11M30 5l1 12M37 19v9M42 3v11M49 15l-1 12M56 4l-1 9M60 18l-2 10M4 20l2 8';
const RESTRICTION_ICON_IDS = ['ban', 'closure', 'walkingBarrier', 'cyclingBarrier'] as const;
const OBSTACLE_ICON_IDS = ['ladder', 'ford'] as const;

type LegendIconId = (typeof ICON_IDS)[number];
type PlaceIconId = Exclude<
  LegendIconId,
  (typeof RESTRICTION_ICON_IDS | typeof OBSTACLE_ICON_IDS)[number]
>;

function isPlaceIcon(id: LegendIconId): id is PlaceIconId {
  return ![...RESTRICTION_ICON_IDS, ...OBSTACLE_ICON_IDS].some((otherId) => otherId === id);
}

type LegendSection = ReturnType<typeof createLegend>[number];
export type LegendEntry = LegendSection['entries'][number];

function drawCentered(image: SvgImage, centerX = CENTER_X): string {
  return translateImage(image, centerX - image.widthPx / 2, CENTER_Y - image.heightPx / 2);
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
      ? [translateImage(pattern, 0, 0), translateImage(pattern, pattern.widthPx, 0)]
      : [];
    return createEntry(kind, elements, palette.areas[kind]);
  }

  function createIconEntry<Id extends LegendIconId>(id: Id) {
    return createEntry(id, [drawCentered(createIconImage(id, colorScheme))]);
  }

  return { createEntry, createLineEntry, createAreaEntry, createIconEntry };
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

/** Returns the symbols of the winter layer. */
function createWinterLegend(colorScheme: ColorScheme) {
  const { createEntry, createLineEntry } = createEntryBuilders(colorScheme);
  const fill = `fill="${PALETTES[colorScheme].sanctuary}" opacity="${SANCTUARY_FILL_OPACITY}"`;
  return [
    ...WINTER_SYMBOLS.map((symbol) => createLineEntry(symbol)),
    createEntry('sanctuary', [
      `<rect y="8" width="${SWATCH_SIZE.widthPx}" height="${SWATCH_SIZE.heightPx}" ${fill}/>`,
      drawStrokes([{ ...SANCTUARY_STROKE, offsetPx: -8 }], colorScheme),
    ]),
  ];
}

function drawSteepGround(colorScheme: ColorScheme): string[] {
  const { steepGround, cliff } = PALETTES[colorScheme];
  return [
    `<rect width="${SWATCH_SIZE.widthPx}" height="${SWATCH_SIZE.heightPx}" fill="${steepGround}"/>`,
    `<path d="${EXAMPLE_HACHURES}" stroke="${cliff}" opacity="0.6"/>`,
  ];
}

/** Returns each symbol of a map as an SVG swatch, drawn from the definitions that its style uses. */
export function createLegend(mapId: FreeMapId, colorScheme: ColorScheme, isWinterFirst = false) {
  const { createEntry, createLineEntry, createAreaEntry, createIconEntry } =
    createEntryBuilders(colorScheme);
  const [ungradedPath, ...otherUngradedWays] = createUngradedSymbols(mapId);
  const [trackEdges] = createGradedWaySymbols(mapId);
  const gradedTrack = {
    id: 'gradedTrack' as const,
    strokes: [...trackEdges.strokes, ...GRADE_SYMBOLS[mapId][1].strokes.slice(1)],
  };
  const contourStrokes = [
    { ...CONTOUR_STROKES.minor, offsetPx: -8 },
    CONTOUR_STROKES.index,
    { ...CONTOUR_STROKES.minor, offsetPx: 8 },
  ];

  const difficulty = [
    ...[...GRADE_SYMBOLS[mapId], ungradedPath].map((symbol) => createLineEntry(symbol)),
    createEntry(mapId === 'mtb' ? 'cyclingBan' : 'walkingBan', drawBannedPath(colorScheme)),
    createEntry('closure', [
      drawStrokes([CLOSURE_STROKE, UNGRADED_PATH_STROKE], colorScheme),
      drawCentered(createIconImage('closure', colorScheme)),
    ]),
    ...[WAY_PROPERTIES[mapId].barrier, ...OBSTACLE_ICON_IDS].map((id) => createIconEntry(id)),
  ];
  const ways = [
    createEntry(mapId === 'mtb' ? 'cyclingRoute' : 'hikingRoute', drawMarkedRoute(colorScheme)),
    ...[
      gradedTrack,
      ...otherUngradedWays,
      ...ROAD_SYMBOLS,
      ...RAILWAY_SYMBOLS,
      ...LIFT_SYMBOLS,
    ].map((symbol) => createLineEntry(symbol)),
  ];
  const points = ICON_IDS.filter(isPlaceIcon).map((id) => createIconEntry(id));
  const ground = [
    createLineEntry({ id: 'contours', strokes: contourStrokes }),
    createEntry('steepGround', drawSteepGround(colorScheme)),
    ...[...CLIFF_SYMBOLS, ...WATERWAY_SYMBOLS].map((symbol) => createLineEntry(symbol)),
    ...[...LAND_COVER_KINDS, 'water' as const].reverse().map((kind) => createAreaEntry(kind)),
    ...BORDER_SYMBOLS.map((symbol) => createLineEntry(symbol)),
  ];
  const winter = { id: 'winter', entries: createWinterLegend(colorScheme) } as const;
  const sections = [
    { id: `${mapId}Difficulty`, entries: difficulty },
    { id: 'ways', entries: ways },
    { id: 'points', entries: points },
    { id: 'ground', entries: ground },
  ] as const;
  return isWinterFirst ? [winter, ...sections] : [...sections, winter];
}
