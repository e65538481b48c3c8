import { setTimeout } from 'node:timers/promises';
import type { PlaceId } from '../sample-region/network/places';
import { readSampleTiles } from '../fake-server/sampleTiles';
import { traceItinerary } from '../fake-server/traceItinerary';
import type { Phone } from './phoneDriver';

const POLL_INTERVAL_MS = 100;
export const VALLEY_ROUTE_NAME = 'St. Oswin – Seewirt';
const VALLEY_PLACE_IDS: PlaceId[] = ['stOswin', 'gorgeMouth', 'waterfall', 'lakeSouth', 'lakeInn'];

/** Saves a hike through the sample region's gorge. */
export async function addValleyRoute(phone: Phone): Promise<void> {
  const { line } = await traceItinerary(await readSampleTiles(), VALLEY_PLACE_IDS, 'hike');
  const track = await phone.page.evaluate(
    (points) => window.forcella.stores.heights.fillElevations(points),
    line,
  );
  await phone.addRoute({ name: VALLEY_ROUTE_NAME, type: 'planned', activity: 'hiking', track });
}

/** Waits until the map shows the shadow at `isoTime` and no other. */
export async function waitForShadow({ map }: Phone, isoTime: string): Promise<void> {
  const listShadowIds = async () =>
    (await map.getLayerIds()).filter((id) => id.startsWith('shadow-'));
  while ((await listShadowIds()).join() !== `shadow-${Date.parse(isoTime)}`)
    await setTimeout(POLL_INTERVAL_MS);
}
