import { containsCoordinate } from '@forcella/core/geometry/bounds';
import { createPoint, ORIGIN } from '@forcella/test/builders/track';
import { phone } from '../jest/nativeModules';
import { installApp, launchApp } from './support/launchApp';
import { NETWORK_FAULTS } from './support/network';
import { openShadowPlanner } from './support/scenarios';

const NEARBY = createPoint([60, -40]);
const OUTSIDE_COVERAGE = { lat: 48.2, lon: 16.4 };

const matchCenter = ({ lat, lon }) => [expect.closeTo(lon, 4), expect.closeTo(lat, 4)];

async function followPosition(options) {
  const app = await launchApp(options);
  await app.tap('Show my position');
  return app;
}

it('opens the POI that a long press added', async () => {
  const app = await launchApp();
  await app.map.longPressAt(NEARBY);
  await app.fillField('Name', 'Spring');
  await app.tap('Save');
  await app.map.tapFeature(NEARBY, ({ name }) => name === 'Spring');
  expect(app.getField('Name')).toHaveDisplayValue('Spring');
});

describe('a route after "Show on map"', () => {
  const track = [ORIGIN, createPoint([900, 1500])];

  async function showRoute() {
    const app = await launchApp();
    await app.map.panTo(createPoint([5000, 5000]), { zoom: 16 });
    await app.addRoute({ name: 'Hut loop', track });
    await app.tap('My Routes', 'More actions for Hut loop', 'Show on map');
    return app;
  }

  it('fits into the view', async () => {
    const { bounds } = (await showRoute()).map.getViewState();
    expect(track.filter((point) => !containsCoordinate(bounds, point))).toEqual([]);
  });

  it('opens on a tap', async () => {
    const app = await showRoute();
    await app.map.tapFeature(ORIGIN, ({ routeId }) => routeId !== undefined);
    expect(app.listControls()).toContain('Navigate');
  });
});

describe('the camera', () => {
  it('moves to the position on request', async () => {
    const { map } = await followPosition({ position: NEARBY });
    expect(map.getViewState()).toMatchObject({ center: matchCenter(NEARBY), zoom: 14 });
  });

  it('keeps following the position after the compass turns the map to north', async () => {
    const app = await launchApp();
    await app.map.panTo(ORIGIN, { bearing: 70 });
    await app.tap('Show my position', 'Turn the map to north');
    await app.walkPath([ORIGIN, NEARBY]);
    expect(app.map.getViewState()).toMatchObject({ center: matchCenter(NEARBY), bearing: 0 });
  });

  it('hides the compass once the map points north', async () => {
    const app = await launchApp();
    await app.map.panTo(ORIGIN, { bearing: 70 });
    await app.tap('Turn the map to north');
    expect(app.listControls()).not.toContain('Turn the map to north');
  });

  it('stops following when the user drags the map', async () => {
    const app = await followPosition();
    const center = createPoint([0, 100]);
    await app.map.panTo(center);
    await app.walkPath([ORIGIN, NEARBY]);
    expect(app.map.getViewState().center).toEqual(matchCenter(center));
  });

  it('has the same center, zoom and bearing after a kill', async () => {
    const app = await launchApp();
    await app.map.panTo(NEARBY, { zoom: 15, bearing: 70 });
    await app.moveToBackground();
    await app.relaunchApp();
    const expected = { center: matchCenter(NEARBY), zoom: 15, bearing: 70 };
    expect(app.map.getViewState()).toMatchObject(expected);
  });
});

describe('a notice', () => {
  it("explains the blank map outside the server's coverage", async () => {
    const app = await followPosition({ position: OUTSIDE_COVERAGE });
    expect(app.getText()).toContain('The map does not cover this area');
  });

  async function choosePremiumMapOutsideCoverage() {
    const app = await launchApp({ isPro: true });
    await app.map.panTo(OUTSIDE_COVERAGE, { zoom: 12 });
    await app.tap('Map layers', /\(sample\)/);
    return app;
  }

  it('says that a premium map does not cover the view', async () => {
    const app = await choosePremiumMapOutsideCoverage();
    expect(app.getText()).toContain('does not cover this area');
  });

  it('leads to the coverage of a premium map that was chosen outside it', async () => {
    const app = await choosePremiumMapOutsideCoverage();
    await app.tap('Show');
    expect(app.getText()).not.toContain('does not cover this area');
    expect(containsCoordinate(app.map.getViewState().bounds, ORIGIN)).toBe(true);
  });

  async function launchWithServerDown() {
    const app = installApp();
    app.network.setFault(/./, NETWORK_FAULTS.connectionRefused);
    await app.openApp();
    return app;
  }

  it('starts at zoom 5 while the coverage is unknown', async () => {
    const app = await launchWithServerDown();
    expect(app.map.getViewState().zoom).toBe(5);
  });

  it('reports a server that does not respond', async () => {
    const app = await launchWithServerDown();
    await app.relaunchApp();
    expect(app.getText()).toContain('The map server is not responding');
  });

  it('leads to the coverage once a server that was down at the first launch responds', async () => {
    const app = await launchWithServerDown();
    await app.relaunchApp();
    app.network.clearFault();
    await app.holdPosition(10);
    expect(app.map.getViewState().zoom).toBeGreaterThan(10);
    expect(app.getText()).not.toContain('The map server is not responding');
  });
});

it('opens the legend on the grades of the chosen map', async () => {
  const app = await launchApp();
  await app.tap('Map layers', 'MTB', 'Legend');
  expect(app.getText().match(/^S[0-6] /gm)).toHaveLength(7);
});

it('switches the legend to the grades of the other map', async () => {
  const app = await launchApp();
  await app.tap('Map layers', 'MTB', 'Legend');
  await app.tap('Hiking');
  expect(app.getText().match(/^T[1-6] /gm)).toHaveLength(6);
});

describe('the slope overlay on the recording map', () => {
  async function recordWithSlopeOverlay() {
    const app = await launchApp({ isPro: true });
    await app.tap('Map layers', 'Slope angle', 'Record');
    return app;
  }

  it('has its legend', async () => {
    expect((await recordWithSlopeOverlay()).getText()).toContain('50°+');
  });

  it('warns offline that it may be missing', async () => {
    const app = await recordWithSlopeOverlay();
    await app.setOnline(false);
    expect(app.getText()).toContain('Slope may be missing here');
  });
});

describe('the shadow planner', () => {
  it('moves the time to the sunniest start', async () => {
    const app = await openShadowPlanner();
    const [, time, percentage] = /Sunniest start\D*(\d+:\d\d) \((\d+%)\)/.exec(app.getText());
    await app.tap(/^Sunniest start/);
    expect(app.getText().split('\n')).toContain(time);
    expect(app.getText()).toMatch(new RegExp(`${percentage}.*in the sun, finish at`));
  });

  async function selectSummerTimeDate() {
    const app = await openShadowPlanner();
    await app.tap(/^Date/);
    await app.runAction(() => phone.datePicker.confirmDate(new Date('2027-03-28T12:00+02:00')));
    return app;
  }

  it('keeps the clock time on a date in summer time', async () => {
    const app = await selectSummerTimeDate();
    expect(app.map.listLayerIds()).toContain(`shadow-${Date.parse('2027-03-28T08:00+02:00')}`);
  });

  it('names the time zone of a date in summer time', async () => {
    const app = await selectSummerTimeDate();
    expect(app.getText()).toMatch(/Europe\/Rome.*UTC\+2/);
  });
});
