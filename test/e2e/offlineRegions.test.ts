import { getBoundsCenter } from '@forcella/core/geometry/bounds';
import { offsetCoordinate } from '@forcella/core/geometry/sphere';
import { waitForRegion } from '@forcella/dev/browser/offlineRegionDriver';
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

it('draws tiles offline inside the rectangle that was downloaded, and only gray outside', async () => {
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
  await phone.relaunchApp();

  const center = getBoundsCenter(bounds);
  expect((await listColorsAt(phone, center)).length).toBeGreaterThan(200);
  expect(await listRenderedLayerTypes(phone)).toEqual(expect.arrayContaining(['line', 'symbol']));
  expect(await phone.getText(OFFLINE_NOTICE).count()).toBe(0);

  const outside = offsetCoordinate({ lat: bounds[1], lon: center.lon }, 0, -1500);
  expect(await listColorsAt(phone, outside)).toEqual([MASK_COLOR]);
  await phone.waitForText(OFFLINE_NOTICE);
});
