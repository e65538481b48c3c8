import { showSampleRoute, waitForTerrain } from '@forcella/dev/browser/terrainViewDriver';
import { setWebGlDrawing } from '@forcella/dev/browser/webGlDrawing';
import { readSamplePlaces } from '@forcella/dev/sample-region/readSamplePlaces';
import { MAP_COLORS } from '@forcella/mobile/src/styles/theme';
import { startHttpServer } from '@forcella/server/http/startHttpServer';
import sharp from 'sharp';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { launchPhone } from './support/launchPhone';

const PHONE_OPTIONS = { isPro: true, viewport: { width: 360, height: 560 } };
const POI_NAME = '</script><b>"Hut" ${1}\\';

async function switchTo3d(phone) {
  await phone.tap('Map layers');
  await phone.tap('3D view');
  return phone.page.getByTestId('web-page').contentFrame().getByLabel('3D map');
}

/** Opens the sample route in 3D, with a POI at the map's center. */
async function openTerrain(options?) {
  const phone = await launchPhone({ ...PHONE_OPTIONS, ...options });
  const center = await showSampleRoute(phone);
  await phone.page.evaluate((poi) => window.forcella.stores.pois.savePoi(poi), {
    ...center,
    name: POI_NAME,
    category: 'hut',
    note: '',
  });
  const canvas = await switchTo3d(phone);
  await waitForTerrain(phone);
  const getViewport = () =>
    phone.page.evaluate(() => window.forcella.stores.map.getState().viewport);
  return { phone, center, canvas, getViewport };
}

async function dragCamera(phone, { offsetYPx = 30 } = {}) {
  await phone.page.mouse.move(160, 340);
  await phone.page.mouse.down({ button: 'right' });
  await phone.page.mouse.move(220, 340 + offsetYPx, { steps: 2 });
  await phone.page.mouse.up({ button: 'right' });
}

async function countRoutePixels(canvas) {
  const channels = await sharp(await canvas.screenshot())
    .removeAlpha()
    .raw()
    .toBuffer();
  const isViolet = (index) =>
    channels[index] > 120 && channels[index + 1] < 90 && channels[index + 2] > 200;
  return channels.filter((_value, index) => index % 3 === 0 && isViolet(index)).length;
}

async function readCenterColor(canvas) {
  const image = sharp(await canvas.screenshot());
  const { width, height } = await image.metadata();
  const center = { left: width >> 1, top: height >> 1, width: 1, height: 1 };
  const channels = await image.extract(center).removeAlpha().raw().toBuffer();
  return `#${channels.toString('hex').toUpperCase()}`;
}

/** Holds one finger on the map, and resolves to the latitude in the POI editor that opens. */
async function readLatitudeAt(phone, x, y) {
  const session = await phone.page.context().newCDPSession(phone.page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  const latitude = await phone.page
    .getByRole('textbox', { name: /Latitude|Coordinates/ })
    .inputValue();
  await session.send('Input.dispatchTouchEvent', { type: 'touchCancel', touchPoints: [] });
  await phone.tap('Back');
  return parseFloat(latitude);
}

describe('3D view', () => {
  it('draws the route on real terrain', async () => {
    const { phone, canvas } = await openTerrain({ isMapDrawn: true });
    await expect.poll(() => countRoutePixels(canvas)).toBeGreaterThan(50);

    // On a tilted plane that faces north, a row of pixels would have one latitude.
    const leftLat = await readLatitudeAt(phone, 40, 250);
    const rightLat = await readLatitudeAt(phone, 270, 250);
    expect(Math.abs(leftLat - rightLat)).toBeGreaterThan(0.002);
  });

  it('turns its camera on a drag', async () => {
    const { phone, getViewport } = await openTerrain();

    await dragCamera(phone);

    await expect.poll(async () => (await getViewport()).pitchDeg).toBeLessThan(55);
    expect(Math.abs((await getViewport()).bearingDeg)).toBeGreaterThan(10);
  });

  it('keeps its camera on the native map once offline', async () => {
    const { phone, getViewport } = await openTerrain();
    await dragCamera(phone);
    await expect.poll(async () => (await getViewport()).pitchDeg).toBeLessThan(55);
    const { center, bearingDeg, pitchDeg } = await getViewport();

    await phone.updateDevice({ isOnline: false });
    await phone.map.element.waitFor();

    await expect.poll(getViewport).toMatchObject({
      center: { lat: expect.closeTo(center.lat, 4), lon: expect.closeTo(center.lon, 4) },
      bearingDeg: expect.closeTo(bearingDeg),
      pitchDeg: expect.closeTo(pitchDeg),
    });
  });

  it('stays above the ground and keeps its tilt when it locates the user on a mountain', async () => {
    const { phone, canvas, getViewport } = await openTerrain();
    await dragCamera(phone, { offsetYPx: 0 });
    await phone.tap('Turn the map to north');
    await phone.updateDevice({ position: readSamplePlaces().colPlanac });
    await phone.tap('Show my position');
    await setWebGlDrawing(canvas, true);
    await phone.page.evaluate(() => window.forcella.stores.map.updateState({ baseMapId: 'mtb' }));

    // The position dot turns gray after 30 s of real time, which software WebGL can take.
    await expect
      .poll(() => readCenterColor(canvas), { timeout: 120_000 })
      .toBeOneOf([MAP_COLORS.position, MAP_COLORS.walked]);
    expect((await getViewport()).pitchDeg).toBeCloseTo(60);
  });

  it('opens a POI whose name looks like markup', async () => {
    const { phone, canvas } = await openTerrain();
    await canvas.click();
    expect(await phone.page.getByRole('textbox', { name: 'Name' }).inputValue()).toBe(POI_NAME);
  });

  it('cannot reach another server', async () => {
    const handleRequest = vi.fn((_request, response) => response.end());
    const otherServer = await startHttpServer(handleRequest, { port: 0 });
    onTestFinished(otherServer.close);
    const phone = await launchPhone(PHONE_OPTIONS);
    const canvas = await switchTo3d(phone);

    const request = canvas.evaluate(
      (_canvas, url) => fetch(url, { mode: 'no-cors' }),
      otherServer.url,
    );

    await expect(request).rejects.toThrow('Failed to fetch');
    expect(handleRequest).not.toHaveBeenCalled();
  });
});
