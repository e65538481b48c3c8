import { densifyLine } from '@forcella/core/geometry/densifyLine';
import { getDistanceM } from '@forcella/core/geometry/sphere';
import type { Coordinate, TrackPoint } from '@forcella/core/model/track';
import type { ElevationModel } from '../elevation/elevationModel';

/** A longer segment gets points in between, so that the profile follows the terrain. */
const MAX_POINT_SPACING_M = 60;

interface LinePoint extends Coordinate {
  /** Whether the segment that ends here is a bridge or a tunnel. */
  isOffGround?: boolean;
}

function densifyOnGround(line: readonly LinePoint[]): LinePoint[] {
  return line.flatMap((point, index) =>
    index === 0 || point.isOffGround
      ? point
      : densifyLine([line[index - 1], point], MAX_POINT_SPACING_M).slice(1),
  );
}

function interpolateElevations(points: readonly (Coordinate & { ele: number })[]): void {
  let totalM = 0;
  const offsetsM = points.map(
    (point, index) => (totalM += getDistanceM(points[index - 1] ?? point, point)),
  );
  const startM = points[0].ele;
  const gradient = totalM > 0 ? (points[points.length - 1].ele - startM) / totalM : 0;
  points.forEach((point, index) => (point.ele = startM + gradient * offsetsM[index]));
}

/**
 * Gives each point the terrain's elevation, and bridges and tunnels an even gradient. Resolves to
 * `undefined` if the model does not cover the line, because its ascent would be too low.
 */
export async function addElevations(
  line: readonly LinePoint[],
  elevationModel: Pick<ElevationModel, 'getElevations'>,
): Promise<TrackPoint[] | undefined> {
  const points = densifyOnGround(line);
  const elevationsM = (await elevationModel.getElevations(points)).filter(
    (ele) => ele !== undefined,
  );
  if (elevationsM.length < points.length) return undefined;
  const track = points.map(({ lat, lon }, index) => ({ lat, lon, ele: elevationsM[index] }));

  let groundIndex = 0;
  points.forEach(({ isOffGround }, index) => {
    if (!isOffGround) groundIndex = index;
    else if (!points.at(index + 1)?.isOffGround)
      interpolateElevations(track.slice(groundIndex, index + 1));
  });
  return track;
}
