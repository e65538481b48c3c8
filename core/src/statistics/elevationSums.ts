/** A smoothed elevation counts once it differs by 3 m from the last counted elevation. */
export const MIN_ELEVATION_CHANGE_M = 3;

/** The state of the ascent rule within one segment of a track. */
export interface ElevationSums {
  ascentM: number;
  descentM: number;
  countedElevationM?: number;
  lastElevationM?: number;
  secondLastElevationM?: number;
}

function countElevation(sums: ElevationSums, elevationM: number): void {
  const changeM = elevationM - (sums.countedElevationM ?? elevationM);
  if (Math.abs(changeM) < MIN_ELEVATION_CHANGE_M) return;
  if (changeM > 0) sums.ascentM += changeM;
  else sums.descentM -= changeM;
  sums.countedElevationM = elevationM;
}

/**
 * Updates `sums` in place. Elevations pass a 3-point moving average; the first and last elevation
 * of a segment have no two neighbours and stay as they are.
 */
export function addElevation(sums: ElevationSums, elevationM: number): void {
  const { lastElevationM, secondLastElevationM } = sums;
  sums.countedElevationM ??= elevationM;
  if (lastElevationM !== undefined && secondLastElevationM !== undefined) {
    countElevation(sums, (secondLastElevationM + lastElevationM + elevationM) / 3);
  }
  sums.secondLastElevationM = lastElevationM;
  sums.lastElevationM = elevationM;
}

/** Returns the sums with the segment's last elevation counted, as the start of the next segment. */
export function getClosedSums(sums: ElevationSums): ElevationSums {
  const { ascentM, descentM, countedElevationM, lastElevationM } = sums;
  const closedSums = { ascentM, descentM, countedElevationM };
  if (lastElevationM !== undefined) countElevation(closedSums, lastElevationM);
  closedSums.countedElevationM = undefined;
  return closedSums;
}
