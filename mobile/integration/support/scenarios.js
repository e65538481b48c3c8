// Steps that several test files share.
import { importGpx } from '@forcella/core/gpx/importGpx';
import { runToCompletion } from '@forcella/core/tasks/slicedTask';
import { createRouteWalker } from '@forcella/dev/browser/routeWalker';
import PLACES from '@forcella/dev/sample-region/data/places.json';
import { createTrack } from '@forcella/test/builders/track';
import { LOCATION_PERMISSIONS, phone } from '../../jest/nativeModules';
import { BACKGROUND_PERMISSION, launchApp } from './launchApp';
import { requestJson } from './network';

export { PLACES };

const PERMISSION_DENIED_CODE = 1;

/** Outside the sample region, so that no mapped junction changes its one turn, left after 400 m. */
export const CORNER_TRACK = createTrack(
  [
    [30_000, 0, 1000],
    [30_000, 400, 1040],
    [29_400, 400, 1100],
  ],
  10,
);

/** Three points, 1 km apart. */
export const PLAN_POINTS = createTrack([
  [-500, 0],
  [500, 0],
  [500, 1000],
]);

const TWO_MINUTE_WALK = createTrack([
  [0, 0, 1000],
  [0, 144, 1010],
]);

/** Resolves to a hiking track between places of the sample region. */
export async function requestTrack(...placeIds) {
  const waypoints = placeIds.map((id) => ({ lat: PLACES[id].lat, lon: PLACES[id].lon }));
  return (await requestJson('/route', { profile: 'hike', waypoints })).track;
}

/** Launches the app at the start of a saved route, and opens the route's page. */
export async function openRoute({ track = CORNER_TRACK, activity = 'hiking', ...options } = {}) {
  const app = await launchApp({ position: track[0], ...options });
  await app.addRoute({ name: 'Ridge', type: 'imported', activity, track });
  await app.tap('My Routes', /^Ridge/);
  return app;
}

export async function startGuidance(options) {
  const app = await openRoute(options);
  await app.tap('Navigate');
  return { app, walker: createRouteWalker(app, options?.track ?? CORNER_TRACK) };
}

export async function recordTwoMinutes() {
  const app = await launchApp();
  await app.tap('Record');
  await app.walkPath(TWO_MINUTE_WALK);
  return app;
}

export async function planRoute(mode, points) {
  const app = await launchApp({ position: PLACES.stOswin });
  await app.tap('Plan', mode);
  for (const point of points) await app.map.tapAt(point);
  return app;
}

export async function savePlan(app, name) {
  await app.tap('Save');
  await app.fillField('Name', name);
  await app.tap('Save');
}

/** Opens the shadow planner for a route through the gorge, at 08:00 on 15 March. */
export async function openShadowPlanner() {
  jest.setSystemTime(Date.parse('2027-03-15T08:00+01:00'));
  const track = await requestTrack('gorgeMouth', 'waterfall');
  const app = await openRoute({ track, isPro: true });
  await app.tap(/^Sun and shad/);
  return app;
}

/** Starts to download the area around `center`, and leaves the app on the list of regions. */
export async function startRegionDownload(app, center = PLACES.stOswin, zoom = 13) {
  await app.tap('Settings', /^Offline regions/, 'Add region');
  await app.map.panTo(center, { zoom });
  await app.tap('Continue', 'Download');
}

/** Lets MapLibre report `percentage` of the active pack as downloaded. */
export function advancePack(app, percentage) {
  return app.runAction(() =>
    phone.advancePacks({
      completedCount: 10 * percentage,
      requiredCount: 1000,
      sizeBytes: 50_000 * percentage,
    }),
  );
}

/** Parses the file in the system's share sheet. */
export function readSharedGpx() {
  const { url, urls = [url] } = phone.shareOptions;
  const path = decodeURIComponent(new URL(urls[0]).pathname);
  return runToCompletion(importGpx(new Uint8Array(phone.files.get(path)), path));
}

export const listRecordings = (app) => app.getRoutes().filter(({ type }) => type === 'recorded');

/** Revokes the permission in the system settings. Android kills the app for it, and iOS tells it. */
export async function revokeLocationAccess(app) {
  await app.moveToBackground();
  for (const permission of [...LOCATION_PERMISSIONS, BACKGROUND_PERMISSION])
    phone.grantedPermissions.delete(permission);
  if (phone.isAndroid) await app.killApp();
  else await app.runAction(() => phone.emitPositionError(PERMISSION_DENIED_CODE));
}
