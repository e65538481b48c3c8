import type { Bend } from './bends';
import { getManeuverPosition, type Maneuver } from './maneuver';
import { describeTurn, getSide } from './turnAngle';

const MIN_HAIRPIN_DEG = 95;
const MIN_SWITCHBACK_COUNT = 3;
const MAX_SWITCHBACK_LEG_M = 300;

/** Returns the indexes of the zigzag of hairpins that begins at `startIndex`, if any. */
function findHairpinSeries(bends: Bend[], startIndex: number): number[] {
  const isHairpin = ({ angleDeg }: Bend) => Math.abs(angleDeg) >= MIN_HAIRPIN_DEG;
  if (!isHairpin(bends[startIndex])) return [];
  const indexes = [startIndex];
  for (let index = startIndex + 1; index < bends.length; index++) {
    const bend = bends[index];
    const last = bends[indexes[indexes.length - 1]];
    if (bend.corner.distanceAlongM - last.corner.distanceAlongM > MAX_SWITCHBACK_LEG_M) break;
    if (bend.isTurnaround) break;
    if (isHairpin(bend)) indexes.push(index);
  }
  const isZigzag = indexes.some((index) => bends[index].angleDeg * bends[startIndex].angleDeg < 0);
  return isZigzag ? indexes : [];
}

/** Describes the bends of a stretch that follows no mapped path. */
export function listGeometryManeuvers(bends: Bend[]): Maneuver[] {
  const maneuvers: Maneuver[] = [];
  for (let index = 0; index < bends.length; index++) {
    const bend = bends[index];
    const position = getManeuverPosition(bend.corner);
    if (bend.isTurnaround) {
      maneuvers.push({ type: 'turnaround', ...position });
      continue;
    }
    const series = findHairpinSeries(bends, index);
    if (series.length < MIN_SWITCHBACK_COUNT) {
      const turn = { ...describeTurn(bend.angleDeg), ...position, junction: null };
      if (bend.changesCourse) maneuvers.push(turn);
      continue;
    }
    index = series[series.length - 1];
    maneuvers.push({
      type: 'switchbacks',
      ...position,
      count: series.length,
      firstSide: getSide(bend.angleDeg),
      endDistanceAlongM: bends[index].corner.distanceAlongM,
    });
  }
  return maneuvers;
}
