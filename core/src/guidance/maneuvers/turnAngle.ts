import type { Sharpness, Side } from './maneuver';

/** Up to 20°, a path leads straight on. */
export const MAX_STRAIGHT_DEG = 20;
const MIN_NORMAL_TURN_DEG = 55;
const MIN_SHARP_TURN_DEG = 125;

export function getSide(angleDeg: number): Side {
  return angleDeg < 0 ? 'left' : 'right';
}

function getSharpness(angleDeg: number): Sharpness {
  if (Math.abs(angleDeg) >= MIN_SHARP_TURN_DEG) return 'sharp';
  return Math.abs(angleDeg) >= MIN_NORMAL_TURN_DEG ? 'normal' : 'slight';
}

export function describeTurn(angleDeg: number): { type: 'turn'; side: Side; sharpness: Sharpness } {
  return { type: 'turn', side: getSide(angleDeg), sharpness: getSharpness(angleDeg) };
}
