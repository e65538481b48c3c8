import { matchKinds } from '../expressions';
import type { PaletteColorName } from '../palette';
import type { WinterLineKind } from '../tileSchema';
import type { LineSymbol, Stroke } from './lineSymbol';

function createWinterSymbol<Kind extends WinterLineKind>(
  kind: Kind,
  strokes: Stroke[],
): LineSymbol<Kind> {
  return { id: kind, filter: matchKinds(kind), strokes };
}

/** A translucent band with a centre line. `dashes` encode the difficulty in addition to `color`. */
function listPisteStrokes(color: PaletteColorName, dashes?: number[]): Stroke[] {
  return [
    { color, widthPx: 11, opacity: 0.3 },
    { color, widthPx: 1.6, dashes },
  ];
}

/** In drawing order. */
export const WINTER_SYMBOLS = [
  createWinterSymbol('easyPiste', listPisteStrokes('easyPiste')),
  createWinterSymbol('intermediatePiste', listPisteStrokes('intermediatePiste', [8, 2])),
  createWinterSymbol('difficultPiste', listPisteStrokes('extremePath', [3, 2])),
  createWinterSymbol('ungradedPiste', [{ color: 'service', widthPx: 11, opacity: 0.3 }]),
  createWinterSymbol('nordicTrail', [
    { color: 'nordicTrail', widthPx: 5 },
    { color: 'halo', widthPx: 1.8, dashes: [1, 2] },
  ]),
  createWinterSymbol('skiRoute', [
    { color: 'halo', widthPx: 5.6 },
    { color: 'skiRoute', widthPx: 3.4, dashes: [3, 1] },
  ]),
];

export const SANCTUARY_FILL_OPACITY = 0.2;
export const SANCTUARY_STROKE = {
  color: 'sanctuary',
  widthPx: 2,
  dashes: [3, 1.5],
} satisfies Stroke;
