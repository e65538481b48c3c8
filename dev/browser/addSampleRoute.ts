import type { Activity } from '@forcella/core/model/activity';
import { readSampleTiles } from '../fake-server/sampleTiles';
import { traceItinerary } from '../fake-server/traceItinerary';
import type { PlaceId } from '../sample-region/network/places';
import type { Phone } from './phoneDriver';

export interface SampleRoute {
  name: string;
  activity: Activity;
  via: PlaceId[];
}

/** Saves a route through the sample region. It follows footpaths, whatever its activity. */
export async function addSampleRoute(phone: Phone, { name, activity, via }: SampleRoute) {
  const { line } = await traceItinerary(await readSampleTiles(), via, 'hike');
  const track = await phone.page.evaluate(
    (points) => window.forcella.stores.heights.fillElevations(points),
    line,
  );
  await phone.addRoute({ name, type: 'planned', activity, track });
}
