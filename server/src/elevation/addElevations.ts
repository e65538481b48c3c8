import { planSampling, type LinePoint } from '@forcella/core/elevation/samplingPlan';
import { applyTerrainElevations } from '@forcella/core/elevation/terrainElevations';
import { densifyLine } from '@forcella/core/geometry/densifyLine';
import type { Track } from '@forcella/core/model/track';
import { runToCompletion } from '@forcella/core/tasks/slicedTask';
import type { ElevationModel } from './elevationModel';

/** A longer segment gets points in between, so that the profile follows the terrain. */
const MAX_POINT_SPACING_M = 60;

function densifyOnGround(line: readonly LinePoint[]): LinePoint[] {
  return line.flatMap((point, index) =>
    index === 0 || point.isOffGround
      ? point
      : densifyLine([line[index - 1], point], MAX_POINT_SPACING_M).slice(1),
  );
}

/**
 * Gives a line the elevations of its way. Resolves to `undefined` if the model does not cover the
 * line, because its ascent would be too low.
 */
export async function addElevations(
  line: readonly LinePoint[],
  elevationModel: Pick<ElevationModel, 'getElevations'>,
): Promise<Track | undefined> {
  const plan = runToCompletion(planSampling(densifyOnGround(line)));
  const elevationsM = await elevationModel.getElevations(plan.coordinates);
  const track = runToCompletion(applyTerrainElevations(plan, elevationsM));
  return track.every(({ ele }) => ele !== undefined) ? track : undefined;
}
