import type { TileAddress } from '@forcella/core/geometry/tiles';
import { getCornerWindow } from '@forcella/core/terrain/grid';
import { createHeightTile, type HeightTile } from '@forcella/core/terrain/heightTile';
import type { ElevationModel } from '../elevation/elevationModel';
import { CUBIC_KERNEL } from '../elevation/kernels';

/** Returns `undefined` if the whole tile is unknown. */
export async function readHeightTile(
  model: ElevationModel,
  address: TileAddress,
): Promise<HeightTile | undefined> {
  const { values } = await model.readGrid(getCornerWindow(address, address.z), CUBIC_KERNEL);
  return values.every(Number.isNaN) ? undefined : createHeightTile(values);
}
