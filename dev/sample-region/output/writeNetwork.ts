import { writeFile } from 'node:fs/promises';
import type { Queryable } from '@forcella/server/database/database';
import { ROUTING_WAYS_QUERY, type RoutingWayRow } from '@forcella/server/routing/graphInput';
import { convertToCoordinate } from '../plane';
import type { Region } from '../region';
import { SAMPLE_FILES, type SampleNetwork } from '../sampleFiles';

/** Writes the ways with the attributes that the import has read from their tags. */
export async function writeNetwork(region: Region, database: Queryable): Promise<void> {
  const { rows } = await database.query<RoutingWayRow>(ROUTING_WAYS_QUERY);
  const ways: SampleNetwork['ways'] = rows.map(({ id, attributes }) => ({
    attributes,
    positions: region.ways[Number(id) - 1].points
      .map(convertToCoordinate)
      .map(({ lat, lon }) => [lon, lat]),
  }));
  const places = Object.fromEntries(
    Object.entries(region.places).map(([id, { point }]) => [id, convertToCoordinate(point)]),
  );
  await writeFile(SAMPLE_FILES.network, JSON.stringify({ places, ways }));
}
