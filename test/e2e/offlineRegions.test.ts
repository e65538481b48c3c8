import { expandBounds, getBounds, getBoundsCenter } from '@forcella/core/geometry/bounds';
import { offsetCoordinate } from '@forcella/core/geometry/sphere';
import { addRegion, waitForRegion } from '@forcella/dev/browser/offlineRegionDriver';
import { readSampleTrack } from '@forcella/dev/sample-region/readSampleTrack';
import sharp from 'sharp';
import { expect, inject, it } from 'vitest';
import { launchPhone } from './support/launchPhone';

const OFFLINE_NOTICE = 'The map shows only in downloaded regions';
const MASK_COLOR = 'd3d3d3';
/** A part of the Map tab that no control covers. */
const MAP_CENTER_CLIP = { x: 80, y: 250, width: 200, height: 200 };

async function cutNetwork(phone) {
  await phone.page.context().route(`${inject('serverUrl')}/**`, (route) => route.abort());
  await phone.updateDevice({ isOnline: false });
}

async function openRouteDetail() {
  const phone = await launchPhone();
  const track = readSampleTrack();
  await phone.addRoute({ name: 'Hut loop', type: 'imported', activity: 'hiking', track });
  await phone.tap('My Routes');
  await phone.tap(/^Hut loop/);
  return phone;
}

async function listColorsAt({ map, page }, coordinate) {
  await map.jumpTo(coordinate, 14);
  await map.waitUntilIdle();
  const pixels = await sharp(await page.screenshot({ clip: MAP_CENTER_CLIP }))
    .removeAlpha()
    .raw()
    .toBuffer();
  return [...new Set(pixels.toString('hex').match(/.{6}/g))];
}

async function listRenderedLayerTypes({ map }) {
  await map.waitUntilIdle();
  return map.element.evaluate((element) => {
    const features = element.map.queryRenderedFeatures().filter(({ source }) => source === 'base');
    return [...new Set(features.map(({ layer }) => layer.type))];
  });
}

it('acceptance check 6: offline, shows tiles inside a region, and gray with a notice outside', async () => {
  const phone = await launchPhone({ isPro: true, isMapDrawn: true });
  await phone.tap('Settings');
  await phone.tap('Offline regions');
  await phone.tap('Add region');
  await phone.page.getByTestId('corner-bottom-right').hover();
  await phone.page.mouse.down();
  await phone.page.mouse.move(340, 520, { steps: 4 });
  await phone.page.mouse.up();
  const draggedCorner = await phone.map.element.evaluate((element) =>
    element.map.unproject([340, 520 - element.getBoundingClientRect().top]).toArray(),
  );
  await phone.tap('Continue');
  await phone.waitForText('Zoom 8–14');
  await phone.tap('Download');
  const { bounds } = await waitForRegion(phone, 'complete');
  await phone.waitForText('Available offline');
  expect([bounds[2], bounds[1]]).toEqual(
    draggedCorner.map((degrees) => expect.closeTo(degrees, 3)),
  );

  await cutNetwork(phone);
  await phone.relaunch();

  const center = getBoundsCenter(bounds);
  expect((await listColorsAt(phone, center)).length).toBeGreaterThan(200);
  expect(await listRenderedLayerTypes(phone)).toEqual(expect.arrayContaining(['line', 'symbol']));
  expect(await phone.getText(OFFLINE_NOTICE).count()).toBe(0);

  const outside = offsetCoordinate({ lat: bounds[1], lon: center.lon }, 0, -1500);
  expect(await listColorsAt(phone, outside)).toEqual([MASK_COLOR]);
  await phone.waitForText(OFFLINE_NOTICE);
});

it('guides with junction instructions after a cold start offline', async () => {
  const track = readSampleTrack();
  const route = { name: 'Planned at home', type: 'imported', activity: 'hiking', track };
  const phone = await launchPhone({ isPro: true, position: track[0] });
  await addRegion(phone, 'Valley', expandBounds(getBounds(track), 500));
  await waitForRegion(phone, 'complete');

  await cutNetwork(phone);
  // Saved offline, the route has only the region's tiles.
  await phone.addRoute(route);
  await phone.relaunch();
  await phone.tap('My Routes');
  await phone.tap(/^Planned at home/);
  await phone.waitForText('Offline map downloaded');
  await phone.tap('Navigate');
  await phone.getControl(/^Stop/).waitFor();
  await phone.rest(2);
  expect(await listRenderedLayerTypes(phone)).toContain('line');

  await phone.updateDevice({ isScreenOn: false });
  await phone.walk(track.slice(0, track.length / 3), { intervalSec: 4 });
  // Only junction tiles know the name of a path.
  expect(await phone.getSpokenTexts()).toContainEqual(expect.stringContaining(' onto '));
});

it("does not mask the map when a free user's guidance loses the signal", async () => {
  const phone = await openRouteDetail();
  await phone.tap('Navigate');
  await phone.getControl(/^Stop/).waitFor();
  await phone.map.waitUntilIdle();

  await cutNetwork(phone);

  expect(await listRenderedLayerTypes(phone)).toContain('line');
  expect(await phone.map.getLayerIds()).not.toContain('offline-mask');
});

it('labels the gray map on a screen with no offline notice', async () => {
  const phone = await openRouteDetail();

  await cutNetwork(phone);

  await expect.poll(() => phone.getText('Not available offline').count()).toBe(1);
  await expect.poll(phone.map.getLayerIds).toContain('offline-mask');
});
