import { getBounds, getBoundsCenter } from '@forcella/core/geometry/bounds';
import type { Coordinate } from '@forcella/core/model/track';
import { readSampleTrack } from '../sample-region/readSampleTrack';
import type { Phone } from './phoneDriver';

const ROUTE_ZOOM = 13;
/** Terrain is slow to draw with WebGL in software. */
const RENDER_TIMEOUT_MS = 120_000;

/** Shows the sample route on the Map tab, and resolves to the map's center. */
export async function showSampleRoute(phone: Phone): Promise<Coordinate> {
  const track = readSampleTrack();
  const center = getBoundsCenter(getBounds(track));
  const { id } = await phone.addRoute({
    name: 'Lärchenhütte',
    type: 'imported',
    activity: 'hiking',
    track,
  });
  await phone.page.evaluate(
    (routeId) => window.forcella.stores.routes.updateRoute(routeId, { isVisibleOnMap: true }),
    id,
  );
  await phone.map.waitUntilIdle();
  await phone.map.jumpTo(center, ROUTE_ZOOM);
  return center;
}

export async function waitForTerrain({ page }: Phone): Promise<void> {
  await page.getByTestId('web-page').waitFor();
  await page
    .getByRole('progressbar', { includeHidden: true })
    .waitFor({ state: 'detached', timeout: RENDER_TIMEOUT_MS });
}
