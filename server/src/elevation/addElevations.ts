import { planSampling } from '@forcella/core/elevation/samplingPlan';
import { applyTerrainElevations } from '@forcella/core/elevation/terrainElevations';
import { densifyOnGround, type WayPoint } from '@forcella/core/geometry/densifyOnGround';
import type { Track } from '@forcella/core/model/track';
import { runToCompletion } from '@forcella/core/tasks/slicedTask';
import type { ElevationModel } from './elevationModel';

/**
 * Gives a line the elevations of its way. Resolves to `undefined` if the model does not cover the
 * line, because its ascent would be too low.
 */
export async function addElevations(
  line: readonly WayPoint[],
  elevationModel: Pick<ElevationModel, 'getElevations'>,
): Promise<Track | undefined> {
  const plan = runToCompletion(planSampling(densifyOnGround(line)));
  const elevationsM = await elevationModel.getElevations(plan.coordinates);
  const track = runToCompletion(applyTerrainElevations(plan, elevationsM));
  return track.every(({ ele }) => ele !== undefined) ? track : undefined;
}
