import { launchBrowser } from '@forcella/dev/browser/launchBrowser';
import { openPhone } from '@forcella/dev/browser/openPhone';
import { servePreviewBuild } from '@forcella/dev/preview/servePreviewBuild';
import { IMPORT_STEPS } from '@forcella/server/commands/importSteps';
import { expect, it, onTestFinished } from 'vitest';
import { writeElevationFile } from '../builders/elevationFile';
import { createTemporaryDirectory } from '../builders/temporaryDirectory';
import { createPoint } from '../builders/track';
import { importFixture } from './importFixture';
import { spawnServer } from './serverProcess';

const TRAILHEAD = [0, 0];
const JUNCTION = [0, 400];
const SUMMIT = [300, 400];
const SIDE_PATH_END = [0, 800];
const EXPECTED_DISTANCE_M = 700;
const EXPECTED_ASCENT_M = 140;

const REGION = {
  nodes: [{ point: SUMMIT, tags: { natural: 'peak', name: 'Gamshorn' } }],
  ways: [
    { points: [TRAILHEAD, JUNCTION, SIDE_PATH_END], tags: { highway: 'track' } },
    {
      points: [JUNCTION, SUMMIT],
      tags: { highway: 'path', sac_scale: 'mountain_hiking', name: 'Gamssteig' },
    },
  ],
};

const getElevationM = (eastM, northM) => 1000 + 0.2 * (eastM + northM);
const createTrackPoint = (point) => ({ ...createPoint(point), ele: getElevationM(...point) });

/** Imports `REGION`, starts the real server on it, and opens the app at `TRAILHEAD`. */
async function launchPhoneWithRealServer() {
  const demPath = await writeElevationFile(await createTemporaryDirectory(), getElevationM, {
    southWest: [-500, -500],
    northEast: [1000, 1500],
  });
  const region = await importFixture(REGION, IMPORT_STEPS, [demPath]);
  onTestFinished(region.removeStorage);
  const server = await spawnServer(region);
  onTestFinished(server.stop);
  const preview = await servePreviewBuild(server.url);
  onTestFinished(preview.close);
  const browser = await launchBrowser();
  onTestFinished(() => browser.close());
  return openPhone(browser, preview.previewUrl, {
    position: createTrackPoint(TRAILHEAD),
    deviceScaleFactor: 0.5,
    isMapDrawn: false,
  });
}

it('finds a summit, routes to it, guides there and saves the outing', async () => {
  const phone = await launchPhoneWithRealServer();

  await phone.tap('Search places');
  await phone.fillField('Search places', 'gamsh');
  await phone.tap(/^Gamshorn Summit/);
  // The phone's own router would hide a failure of POST /route.
  const [routeResponse] = await Promise.all([
    phone.page.waitForResponse('**/route'),
    phone.tap('Route here'),
  ]);
  expect(routeResponse.status()).toBe(200);
  await phone.waitForText('Up to T2');

  await phone.tap('Navigate');
  await phone.getControl('Stop').waitFor();
  await phone.holdPosition(2);
  await phone.waitForText('Turn right onto Gamssteig');
  await phone.updateDevice({ isScreenOn: false });
  await phone.walkPath([TRAILHEAD, JUNCTION, SUMMIT].map(createTrackPoint));
  await phone.updateDevice({ isScreenOn: true });
  await phone.waitForText('You have arrived');
  expect(await phone.getSpokenTexts()).toContainEqual(
    expect.stringContaining('turn right onto Gamssteig'),
  );

  await phone.tap('Done');
  await phone.tap('Stop and save');
  await phone.tap('Save');
  await phone.getControl('Navigate').waitFor();
  await phone.relaunchApp();

  const routes = await phone.getRoutes();
  expect(routes).toMatchObject([{ name: 'Gamshorn', type: 'recorded' }]);
  expect(routes[0].distanceM / EXPECTED_DISTANCE_M).toBeCloseTo(1, 1);
  expect(routes[0].ascentM / EXPECTED_ASCENT_M).toBeCloseTo(1, 1);
  expect(phone.pageErrors).toEqual([]);
});
