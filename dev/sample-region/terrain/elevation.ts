import { clampToRange } from '@forcella/core/math/clampToRange';
import type { PlanePoint } from '../plane';
import { createFractalNoise, createWarp } from '../random';
import { blurGrid, createGrid, getGradient, sampleGrid, type SquareGrid } from './grid';

/** Maps eroded to final elevation: steep forest, a shoulder of alpine pasture, then rock walls. */
const STRATA: [erodedM: number, finalM: number][] = [
  [0, 0],
  [1420, 1420],
  [1740, 1800],
  [2080, 1990],
  [2240, 2150],
  [2480, 2540],
  [2720, 2720],
  [6000, 3900],
];
const STRATA_WAVINESS_M = 110;
const WARP_AMPLITUDE_M = 150;
/** Glaciers have rounded everything below this elevation. */
const TRIMLINE_M = 2250;
const TRIMLINE_TRANSITION_M = 300;
const CRAG_HEIGHT_M = 18;
const HUMMOCK_HEIGHT_M = 20;

const warpPoint = createWarp(31, 1900, 4);
const getStrataOffset = createFractalNoise(33, 3500, 2);
const getRelief = createFractalNoise(34, 380, 3);
const getRounding = createFractalNoise(35, 3000, 2);

function applyStrata(elevationM: number, point: PlanePoint): number {
  const offsetM = getStrataOffset(point) * STRATA_WAVINESS_M;
  const upperIndex = STRATA.findIndex(([erodedM]) => erodedM > elevationM + offsetM);
  const [lowerErodedM, lowerFinalM] = STRATA[upperIndex - 1];
  const [upperErodedM, upperFinalM] = STRATA[upperIndex];
  const fraction = (elevationM + offsetM - lowerErodedM) / (upperErodedM - lowerErodedM);
  return lowerFinalM + (upperFinalM - lowerFinalM) * fraction - offsetM;
}

/** Adds to a water-eroded surface what ice, sediment and rock layers do to real mountains. */
export function shapeElevation(erodedSurface: SquareGrid): SquareGrid {
  const sharp = createGrid(erodedSurface.size, (point) =>
    sampleGrid(erodedSurface, warpPoint(point, WARP_AMPLITUDE_M)),
  );
  const softened = blurGrid(sharp, 1).values;
  const rounded = blurGrid(sharp, 14).values;
  return createGrid(sharp.size, (point, cell) => {
    const rockFraction = clampToRange(
      (softened[cell] - TRIMLINE_M) / TRIMLINE_TRANSITION_M + 0.5,
      0,
      1,
    );
    const roundedFraction = (1 - rockFraction) * clampToRange(0.6 + 0.5 * getRounding(point), 0, 1);
    const elevationM = softened[cell] + (rounded[cell] - softened[cell]) * roundedFraction;
    const relief = getRelief(point);
    const cragM = rockFraction * CRAG_HEIGHT_M * (0.5 - 2 * Math.abs(relief));
    const hummockM =
      clampToRange(getGradient(sharp, point).slope - 0.15, 0, 1) * HUMMOCK_HEIGHT_M * relief;
    return applyStrata(elevationM, point) + cragM + hummockM;
  });
}
