import { getPremiumHeaders } from '@forcella/core/api/premiumHeaders';
import { serverInfoSchema } from '@forcella/core/api/serverInfo';
import { getTilePath } from '@forcella/core/api/tileSets';
import { getBoundsCenter } from '@forcella/core/geometry/bounds';
import { getTileAddress } from '@forcella/core/geometry/tiles';
import { sumValues } from '@forcella/core/math/sumValues';
import { getMapTileRanges, type RegionDefinition } from '@forcella/core/offline/regionDefinition';
import { type HttpClient, HttpStatusError, LoginPageError } from '../../api/httpClient';

/**
 * Whether MapLibre would store the response as a tile and report no error: a 404 as an empty one,
 * a login page as its content. The server itself answers an empty tile with 204.
 */
export function isInvalidTileError(error: unknown): boolean {
  return (
    error instanceof LoginPageError || (error instanceof HttpStatusError && error.status === 404)
  );
}

/**
 * Returns a function that requests the region's central tile of each tile set, and resolves to
 * their total size. A pack's content cannot be read, so this shows what it is being given.
 */
export async function createTileProbe(
  http: HttpClient,
  definition: RegionDefinition,
  token: string | null,
): Promise<() => Promise<number>> {
  const { premiumMaps } = await http.getJson('/info', serverInfoSchema);
  const center = getBoundsCenter(definition.bounds);
  const paths = getMapTileRanges(definition, premiumMaps).flatMap(({ tileSet, ranges }) =>
    ranges.slice(0, 1).map(({ z }) => getTilePath(tileSet, getTileAddress(center, z))),
  );
  const measureTile = (path: string) => http.getContentLength(path, getPremiumHeaders(path, token));
  return async () => sumValues(await Promise.all(paths.map(measureTile)));
}
