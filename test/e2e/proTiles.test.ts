import { expandBounds, getBounds } from '@forcella/core/geometry/bounds';
import { addRegion, waitForRegion } from '@forcella/dev/browser/offlineRegionDriver';
import { SAMPLE_PREMIUM_MAP } from '@forcella/dev/sample-region/sampleFiles';
import { expect, inject, it } from 'vitest';
import { ORIGIN } from '../builders/track';
import { launchPhone } from './support/launchPhone';

const PHONE_OPTIONS = { isPro: true, viewport: { width: 360, height: 560 } };

async function downloadRegionAndGoOffline(phone, layerIds) {
  await addRegion(phone, 'Valley', expandBounds(getBounds([ORIGIN]), 300), layerIds);
  await waitForRegion(phone, 'complete');
  await phone.page.context().route(`${inject('serverUrl')}/**`, (route) => route.abort());
  await phone.updateDevice({ isOnline: false });
  await phone.relaunchApp();
}

async function choosePremiumMap(phone) {
  await phone.tap('Map layers');
  await phone.tap(/\(sample\)/);
}

it('authorizes the premium tiles of the map and of the 3D view', async () => {
  const phone = await launchPhone(PHONE_OPTIONS);
  const waitForTile = (isFromMainFrame) =>
    phone.page.waitForResponse(
      (response) =>
        response.ok() &&
        response.url().includes('/tiles/premium/') &&
        (response.frame() === phone.page.mainFrame()) === isFromMainFrame,
    );

  const [mapTile] = await Promise.all([waitForTile(true), choosePremiumMap(phone)]);
  await phone.relaunchApp();
  await phone.tap('Map layers');
  const [terrainTile] = await Promise.all([waitForTile(false), phone.tap('3D view')]);

  for (const tile of [mapTile, terrainTile])
    expect(tile.request().headers().authorization).toMatch(/^Bearer /);
});

it('draws a downloaded premium map offline with no token', async () => {
  const phone = await launchPhone({ ...PHONE_OPTIONS, isMapDrawn: true });
  await downloadRegionAndGoOffline(phone, [SAMPLE_PREMIUM_MAP.id]);
  async function captureMap() {
    await phone.map.jumpTo(ORIGIN, 13);
    await phone.map.waitUntilIdle();
    return phone.page.screenshot({ clip: { x: 80, y: 200, width: 120, height: 120 } });
  }
  const hikingMap = await captureMap();

  await choosePremiumMap(phone);
  await phone.relaunchApp();

  expect((await captureMap()).equals(hikingMap)).toBe(false);
});

it('shades the ground offline inside a downloaded region', async () => {
  const timestampMs = Date.parse('2027-03-15T08:00+01:00');
  const phone = await launchPhone({ ...PHONE_OPTIONS, timestampMs });
  await downloadRegionAndGoOffline(phone, []);
  await phone.map.jumpTo(ORIGIN, 12);

  await phone.tap('Map layers');
  await phone.tap(/^Sun and shad/);

  const countShadowFeatures = () =>
    phone.map.element.evaluate(({ map }) => map.querySourceFeatures('device-shadow').length);
  await expect.poll(countShadowFeatures).toBeGreaterThan(0);
});
