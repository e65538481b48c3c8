/** Horizontal error between a line and the elevation model on gentle ground. */
const POSITION_ERROR_M = 15;
/** The error grows by 30 m per unit of gradient, because the model blurs and shifts cliffs. */
const CLIFF_ERROR_M = 30;

/**
 * Returns the elevation model's vertical error on terrain of `gradient`. It is 0 on summits, saddles
 * and valley floors.
 */
export function getTerrainToleranceM(gradient: number): number {
  return gradient * (POSITION_ERROR_M + CLIFF_ERROR_M * gradient);
}
