import { setTimeout } from 'node:timers/promises';
import type { PlaceId } from '../sample-region/network/places';
import { addSampleRoute } from './addSampleRoute';
import type { Phone } from './phoneDriver';

const POLL_INTERVAL_MS = 100;
export const VALLEY_ROUTE_NAME = 'St. Oswin – Seewirt';
const VALLEY_PLACE_IDS: PlaceId[] = ['stOswin', 'gorgeMouth', 'waterfall', 'lakeSouth', 'lakeInn'];

/** Saves a hike through the sample region's gorge. */
export function addValleyRoute(phone: Phone): Promise<void> {
  return addSampleRoute(phone, {
    name: VALLEY_ROUTE_NAME,
    activity: 'hiking',
    via: VALLEY_PLACE_IDS,
  });
}

/** Waits until the map shows the shadow at `isoTime` and no other. */
export async function waitForShadow({ map }: Phone, isoTime: string): Promise<void> {
  const listShadowIds = async () =>
    (await map.getLayerIds()).filter((id) => id.startsWith('shadow-'));
  while ((await listShadowIds()).join() !== `shadow-${Date.parse(isoTime)}`)
    await setTimeout(POLL_INTERVAL_MS);
}
