import { getDistanceM, interpolateCoordinate } from '@forcella/core/geometry/sphere';
import type { Coordinate, TrackPoint } from '@forcella/core/model/track';
import type { ElevationModel } from '../elevation/elevationModel';

/** A longer segment gets points in between, so that the profile follows the terrain. */
const MAX_POINT_SPACING_M = 60;

interface LinePoint extends Coordinate {
  /** Whether the segment that ends here is a bridge or a tunnel. */
  isOffGround?: boolean;
}

function subdivideLine(line: readonly LinePoint[]): LinePoint[] {
  return line.flatMap((point, index) => {
    if (index === 0 || point.isOffGround) return point;
    const stepCount = Math.ceil(getDistanceM(line[index - 1], point) / MAX_POINT_SPACING_M);
    return Array.from({ length: stepCount }, (_, step) =>
      interpolateCoordinate(line[index - 1], point, (step + 1) / stepCount),
    );
  });
}

function interpolateElevations(
  points: readonly Required<Pick<TrackPoint, 'lat' | 'lon' | 'ele'>>[],
): void {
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
  const points = subdivideLine(line);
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
