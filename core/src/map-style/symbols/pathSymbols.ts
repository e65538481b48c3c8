import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import { matchAbsent, matchKinds } from '../expressions';
import type { FreeMapId } from '../styleVariants';
import { defineLineSymbols, type Stroke } from './lineSymbol';

/** The properties of `ways`, and the kinds of restrictions, that each map reads. */
export const WAY_PROPERTIES = {
  hiking: {
    ban: 'is_walking_banned',
    routeRank: 'hiking_rank',
    routeRef: 'hiking_ref',
    closure: 'walkingClosure',
    barrier: 'walkingBarrier',
  },
  mtb: {
    ban: 'is_cycling_banned',
    routeRank: 'cycling_rank',
    routeRef: 'cycling_ref',
    closure: 'cyclingClosure',
    barrier: 'cyclingBarrier',
  },
} as const satisfies Record<FreeMapId, unknown>;

export const GRADE_SCALES = {
  hiking: { property: 'sac_grade', prefix: 'T' },
  mtb: { property: 'mtb_grade', prefix: 'S' },
} satisfies Record<FreeMapId, unknown>;

/** A wider way has edges of its own, which a casing would cover. */
function addCasing(...strokes: Stroke[]): Stroke[] {
  const filter = matchKinds('path', 'footway', 'viaFerrata');
  return [{ color: 'pathCasing', widthPx: 4.2, minZoom: 12, filter }, ...strokes];
}

// Each grade has its own dashes, so that color is never the only signal.
const SOLID_GREEN = addCasing({ color: 'easyPath', widthPx: 2 });
const DASHED_GREEN = addCasing({ color: 'easyPath', widthPx: 2.2, dashes: [8, 1.4] });
const DASHED_ORANGE = addCasing({ color: 'moderatePath', widthPx: 2.2, dashes: [4.5, 1.1] });
const DASHED_RED = addCasing({ color: 'difficultPath', widthPx: 2.2, dashes: [2.2, 1.1] });
const DASH_DOT_BLACK = addCasing({ color: 'extremePath', widthPx: 2.2, dashes: [4, 1, 1, 1] });
const DASH_TWO_DOTS_BLACK = addCasing({
  color: 'extremePath',
  widthPx: 2.2,
  dashes: [3, 1, 1, 1, 1, 1],
});
const DOTTED_BLACK = addCasing({ color: 'extremePath', widthPx: 2.2, dashes: [1, 1.2] });

const VIA_FERRATA = {
  id: 'viaFerrata' as const,
  filter: matchKinds('viaFerrata'),
  strokes: addCasing(
    { color: 'extremePath', widthPx: 1.4 },
    { color: 'extremePath', widthPx: 7, dashes: [0.2, 0.65] },
  ),
};

/**
 * Matches the ways whose grade is drawn. A banned way is drawn as ungraded, so it does not look
 * usable.
 */
export function matchGradedWays(mapId: FreeMapId): ExpressionSpecification {
  return [
    'all',
    ['has', GRADE_SCALES[mapId].property],
    matchAbsent(WAY_PROPERTIES[mapId].ban),
    ['!', VIA_FERRATA.filter],
  ];
}

function matchGrade(mapId: FreeMapId, grade: number): ExpressionSpecification {
  return ['all', matchGradedWays(mapId), ['==', ['get', GRADE_SCALES[mapId].property], grade]];
}

export const GRADE_SYMBOLS = {
  hiking: defineLineSymbols([
    { id: 'T1', filter: matchGrade('hiking', 1), strokes: SOLID_GREEN },
    { id: 'T2', filter: matchGrade('hiking', 2), strokes: DASHED_ORANGE },
    { id: 'T3', filter: matchGrade('hiking', 3), strokes: DASHED_RED },
    { id: 'T4', filter: matchGrade('hiking', 4), strokes: DASH_DOT_BLACK },
    { id: 'T5', filter: matchGrade('hiking', 5), strokes: DASH_TWO_DOTS_BLACK },
    { id: 'T6', filter: matchGrade('hiking', 6), strokes: DOTTED_BLACK },
    VIA_FERRATA,
  ]),
  mtb: defineLineSymbols([
    { id: 'S0', filter: matchGrade('mtb', 0), strokes: SOLID_GREEN },
    { id: 'S1', filter: matchGrade('mtb', 1), strokes: DASHED_GREEN },
    { id: 'S2', filter: matchGrade('mtb', 2), strokes: DASHED_ORANGE },
    { id: 'S3', filter: matchGrade('mtb', 3), strokes: DASHED_RED },
    { id: 'S4', filter: matchGrade('mtb', 4), strokes: DASH_DOT_BLACK },
    { id: 'S5', filter: matchGrade('mtb', 5), strokes: DASH_TWO_DOTS_BLACK },
    { id: 'S6', filter: matchGrade('mtb', 6), strokes: DOTTED_BLACK },
    VIA_FERRATA,
  ]),
} satisfies Record<FreeMapId, unknown>;

/** Differs from every grade's stroke in color and width. */
export const UNGRADED_PATH_STROKE: Stroke = {
  color: 'ungradedPath',
  widthPx: 1.3,
  dashes: [3.5, 2],
};

function listTrackStrokes(fillWidthPx: number): Stroke[] {
  return [
    { color: 'track', widthPx: fillWidthPx + 1.8 },
    { color: 'trackFill', widthPx: fillWidthPx },
  ];
}

export function createUngradedSymbols(mapId: FreeMapId) {
  const isUngraded: ExpressionSpecification = ['!', matchGradedWays(mapId)];
  return defineLineSymbols([
    {
      id: 'ungradedPath',
      filter: ['all', matchKinds('path'), isUngraded],
      // The casing sets it apart from the hachures of a rock face.
      strokes: [
        { color: 'pathCasing', widthPx: 3, opacity: 0.7, minZoom: 13 },
        UNGRADED_PATH_STROKE,
      ],
    },
    {
      id: 'footway',
      filter: ['all', matchKinds('footway'), isUngraded],
      strokes: [{ color: 'ungradedPath', widthPx: 0.9, dashes: [2.5, 2], opacity: 0.8 }],
    },
    {
      id: 'track',
      filter: ['all', matchKinds('track'), isUngraded],
      strokes: listTrackStrokes(1.6),
    },
    {
      id: 'cycleway',
      filter: ['all', matchKinds('cycleway'), isUngraded],
      strokes: [
        { color: 'cycleway', widthPx: mapId === 'mtb' ? 3 : 2.2 },
        { color: 'halo', widthPx: 1 },
      ],
    },
  ]);
}

/** The edges of a graded track or cycleway, which are wide enough for the grade between them. */
export function createGradedWaySymbols(mapId: FreeMapId) {
  return defineLineSymbols([
    {
      id: 'gradedTrack',
      filter: ['all', matchKinds('track'), matchGradedWays(mapId)],
      strokes: listTrackStrokes(4),
    },
    {
      id: 'gradedCycleway',
      filter: ['all', matchKinds('cycleway'), matchGradedWays(mapId)],
      strokes: [
        { color: 'cycleway', widthPx: 5.8 },
        { color: 'halo', widthPx: 4 },
      ],
    },
  ]);
}

export const MARKED_ROUTE_STROKE: Stroke = { color: 'markedRoute', widthPx: 9, opacity: 0.55 };
export const CLOSURE_STROKE: Stroke = {
  color: 'ban',
  widthPx: 10,
  dashes: [0.3, 0.4],
  opacity: 0.5,
};
