import { matchKinds } from '../expressions';
import { defineLineSymbols, type Stroke } from './lineSymbol';

export const CONTOUR_STROKES: Record<'minor' | 'index', Stroke> = {
  minor: { color: 'contour', widthPx: 0.5 },
  index: { color: 'contour', widthPx: 1.1 },
};

export const WATERWAY_SYMBOLS = defineLineSymbols([
  { id: 'stream', filter: matchKinds('stream'), strokes: [{ color: 'waterLine', widthPx: 1.1 }] },
  { id: 'river', filter: matchKinds('river'), strokes: [{ color: 'waterLine', widthPx: 3 }] },
]);

export const SHORE_SYMBOLS = defineLineSymbols([
  { id: 'shore', filter: matchKinds('shore'), strokes: [{ color: 'waterLine', widthPx: 1.8 }] },
]);

export const CLIFF_SYMBOLS = defineLineSymbols([
  {
    id: 'cliff',
    filter: matchKinds('cliff'),
    strokes: [
      { color: 'cliff', widthPx: 1.4 },
      // OpenStreetMap has the foot of a cliff on the right of its line.
      { color: 'cliff', widthPx: 5, offsetPx: 2.5, dashes: [0.28, 0.52] },
    ],
  },
]);

export const BORDER_SYMBOLS = defineLineSymbols([
  {
    id: 'border',
    filter: matchKinds('border'),
    strokes: [
      { color: 'border', widthPx: 12, opacity: 0.16 },
      { color: 'border', widthPx: 2, opacity: 0.5 },
    ],
  },
]);

export const RAILWAY_SYMBOLS = defineLineSymbols([
  {
    id: 'railway',
    filter: matchKinds('railway'),
    strokes: [
      { color: 'transport', widthPx: 2.6 },
      { color: 'halo', widthPx: 1.3, dashes: [6, 6], minZoom: 12 },
    ],
  },
]);

export const LIFT_SYMBOLS = defineLineSymbols([
  {
    id: 'cableCar',
    filter: matchKinds('cableCar'),
    strokes: [
      { color: 'service', widthPx: 1.5 },
      { color: 'service', widthPx: 6, dashes: [1, 6] },
    ],
  },
  {
    id: 'chairLift',
    filter: matchKinds('chairLift'),
    strokes: [
      { color: 'service', widthPx: 1.2 },
      { color: 'service', widthPx: 4, offsetPx: 2, dashes: [0.8, 6] },
    ],
  },
  {
    id: 'dragLift',
    filter: matchKinds('dragLift'),
    strokes: [
      { color: 'service', widthPx: 0.8 },
      { color: 'service', widthPx: 4, offsetPx: 2, dashes: [0.25, 6] },
    ],
  },
]);
