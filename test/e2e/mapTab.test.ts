import { containsCoordinate } from '@forcella/core/geometry/bounds';
import { offsetCoordinate } from '@forcella/core/geometry/sphere';
import { readSampleTrack } from '@forcella/dev/sample-region/readSampleTrack';
import { describe, expect, inject, it } from 'vitest';
import { ORIGIN } from '../builders/track';
import { launchPhone } from './support/launchPhone';

const NEARBY = offsetCoordinate(ORIGIN, 300, -200);
const FAR_AWAY = { lat: 48.2, lon: 16.4 };

function getViewport({ page }) {
  return page.evaluate(() => window.forcella.stores.map.getState().viewport);
}

function expectViewport(phone, expected) {
  return expect.poll(() => getViewport(phone)).toMatchObject(expected);
}

function matchCoordinate({ lat, lon }) {
  return { lat: expect.closeTo(lat, 3), lon: expect.closeTo(lon, 3) };
}

async function rotateMap({ map }, bearingDeg) {
  await map.waitUntilIdle();
  await map.element.evaluate(
    (element, bearing) => void element.map.jumpTo({ bearing }),
    bearingDeg,
  );
}

async function launchFollowing() {
  const phone = await launchPhone();
  await phone.tap('Show my position');
  await expectViewport(phone, { center: matchCoordinate(ORIGIN), zoom: 14 });
  return phone;
}

describe('POIs and routes', () => {
  it('opens the POI that a long press added', async () => {
    const phone = await launchPhone();
    await phone.map.longPressAt(NEARBY);
    await phone.fillField('Name', 'Spring');
    await phone.tap('Save');

    await phone.map.tapAt(NEARBY);

    expect(await phone.page.getByRole('textbox', { name: 'Name' }).inputValue()).toBe('Spring');
  });

  it('fits a route after "Show on map", and opens it on a tap', async () => {
    const track = readSampleTrack();
    const phone = await launchPhone();
    await phone.map.jumpTo(offsetCoordinate(ORIGIN, 5000, 5000), 16);
    await phone.addRoute({ name: 'Hut loop', type: 'imported', activity: 'hiking', track });
    await phone.tap('My Routes');
    await phone.tap('More actions for Hut loop');
    await phone.tap('Show on map');

    await phone.map.tapAt(track[track.length >> 1]);

    await phone.getControl('Navigate').waitFor();
    const { bounds } = await getViewport(phone);
    expect(track.filter((point) => !containsCoordinate(bounds, point))).toEqual([]);
  });
});

describe('camera', () => {
  it('keeps following the position after the compass turns the map to north', async () => {
    const phone = await launchFollowing();
    await rotateMap(phone, 70);

    await phone.tap('Turn the map to north');
    await phone.updateDevice({ position: NEARBY });

    await expectViewport(phone, { center: matchCoordinate(NEARBY), bearingDeg: expect.closeTo(0) });
  });

  it('stops following when the user drags the map', async () => {
    const phone = await launchFollowing();
    await phone.page.mouse.move(200, 300);
    await phone.page.mouse.down();
    await phone.page.mouse.move(200, 310);
    await phone.page.mouse.up();
    await phone.map.waitUntilIdle();
    const { center } = await getViewport(phone);

    await phone.updateDevice({ position: NEARBY });
    await phone.map.waitUntilIdle();

    await expectViewport(phone, { center });
  });

  it('restores the center, zoom and bearing after a kill', async () => {
    const phone = await launchPhone();
    await rotateMap(phone, 70);
    await phone.map.jumpTo(NEARBY, 15);
    await phone.map.waitUntilIdle();

    await phone.relaunch();
    await phone.map.waitUntilIdle();

    const expected = { center: matchCoordinate(NEARBY), zoom: 15, bearingDeg: expect.closeTo(70) };
    await expectViewport(phone, expected);
  });
});

describe('notices', () => {
  it("explains the blank map outside the server's coverage", async () => {
    const phone = await launchPhone({ position: FAR_AWAY });
    await phone.tap('Show my position');
    await expect.poll(() => phone.getText('The map does not cover this area').count()).toBe(1);
  });

  it('leads to the coverage of a premium map that was chosen outside it', async () => {
    const phone = await launchPhone({ isPro: true });
    await phone.map.waitUntilIdle();
    await phone.map.jumpTo(FAR_AWAY, 12);
    await phone.tap('Map layers');
    await phone.tap(/\(sample\)/);
    await phone.waitForText('does not cover this area');

    await phone.tap('Show');

    await expect.poll(() => phone.getText('does not cover this area').count()).toBe(0);
    expect(containsCoordinate((await getViewport(phone)).bounds, ORIGIN)).toBe(true);
  });

  it('reports a server that fails in use, and draws the map unasked once it answers', async () => {
    const phone = await launchPhone();
    await phone.map.waitUntilIdle();
    await phone.page.route(`${inject('serverUrl')}/**`, (route) => route.abort());
    await phone.map.jumpTo(ORIGIN, 15);
    await phone.waitForText('The map server is not responding');

    await phone.page.unrouteAll();

    await phone.getText('The map server is not responding').waitFor({ state: 'detached' });
    await phone.map.waitUntilIdle();
    const buildingCount = await phone.map.element.evaluate(
      ({ map }) => map.queryRenderedFeatures({ layers: ['buildings'] }).length,
    );
    expect(buildingCount).toBeGreaterThan(0);
  });

  it('opens on the coverage once a server that was down at the first launch answers', async () => {
    const phone = await launchPhone({ isOnline: false });
    await phone.page.route(`${inject('serverUrl')}/**`, (route) => route.abort());
    await phone.updateDevice({ isOnline: true });
    await expectViewport(phone, { zoom: 5 });
    await phone.map.waitUntilIdle();
    await phone.relaunch();
    await phone.waitForText('The map server is not responding');

    await phone.page.unrouteAll();

    await phone.getText('The map server is not responding').waitFor({ state: 'detached' });
    await expectViewport(phone, { zoom: expect.toSatisfy((zoom) => zoom > 10) });
  });
});
