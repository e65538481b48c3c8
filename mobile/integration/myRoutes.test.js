import { createGpxRoute, createGpxText } from '@forcella/test/builders/gpx';
import { ORIGIN } from '@forcella/test/builders/track';
import { phone } from '../jest/nativeModules';
import { getContentKey, getMomentKey, getSummaryKey } from '../src/stores/routes/routeDocuments';
import { launchApp, PURCHASE, writeExternalFile } from './support/launchApp';
import { openRoute, PLACES, readSharedGpx, requestTrack } from './support/scenarios';

const listRouteNames = (app) =>
  app.listControls(/^More actions for/).map((name) => name.replace('More actions for ', ''));

async function openList() {
  const app = await launchApp();
  await app.addRoute({ name: 'Alp', activity: 'skiTouring', type: 'recorded' });
  await app.addRoute({ name: 'Brook', activity: 'hiking', type: 'planned' });
  await app.addRoute({ name: 'Col', activity: 'skiTouring', type: 'planned' });
  await app.tap('My Routes');
  return app;
}

describe('the list', () => {
  it('filters by activity and type', async () => {
    const app = await openList();
    await app.tap('Activity: All', 'Ski touring', 'Type: All', 'Planned');
    expect(listRouteNames(app)).toEqual(['Col']);
  });

  it('lists the routes that match the search', async () => {
    const app = await openList();
    await app.fillField('Search', 'ski');
    expect(listRouteNames(app)).toEqual(['Col', 'Alp']);
  });

  it('keeps the search and the sort order across tabs', async () => {
    const app = await openList();
    await app.fillField('Search', 'ski');
    await app.tap('Sort by', 'Name', 'POIs', 'Routes');
    expect(listRouteNames(app)).toEqual(['Alp', 'Col']);
  });

  it('deletes a route after a confirmation', async () => {
    const app = await openList();
    await app.tap('More actions for Col', 'Delete');
    expect(app.getText()).toContain('Delete “Col”?');
    await app.tap('Delete');
    expect(listRouteNames(app)).toEqual(['Brook', 'Alp']);
  });
});

describe('renaming', () => {
  async function enterNewName() {
    const app = await openList();
    await app.tap('More actions for Col', /^Rename/);
    await app.fillField('Name', 'Rock & Ice');
    return app;
  }

  it('shows the new name in the list', async () => {
    const app = await enterNewName();
    await app.tap('Save');
    expect(listRouteNames(app)).toContain('Rock & Ice');
  });

  it('keeps the typed name when the user declines to discard it', async () => {
    const app = await enterNewName();
    await app.tap('Close', 'Cancel');
    expect(app.getField('Name')).toHaveDisplayValue('Rock & Ice');
  });

  it('withdraws an error message once the retry has succeeded', async () => {
    const app = await enterNewName();
    phone.isDiskFull = true;
    await app.tap('Save');
    expect(app.listControls()).toContain('OK');
    phone.isDiskFull = false;
    await app.tap('Save');
    expect(listRouteNames(app)).toContain('Rock & Ice');
    expect(app.listControls()).not.toContain('OK');
  });
});

describe('import and export', () => {
  it('imports the file that launched the app', async () => {
    phone.initialUrl = writeExternalFile('walk.gpx', createGpxText({ routes: [createGpxRoute()] }));
    const app = await launchApp();
    expect(app.listControls()).toContain('Navigate');
  });

  it('draws the route of the file that launched the app', async () => {
    phone.initialUrl = writeExternalFile('walk.gpx', createGpxText({ routes: [createGpxRoute()] }));
    const app = await launchApp();
    expect(app.map.listLayerIds()).toContain('route-line');
  });

  async function importOfflineWithoutElevations() {
    const track = (await requestTrack('stOswin', 'chapel')).map(({ lat, lon }) => ({ lat, lon }));
    const app = await launchApp({ isOnline: false });
    await app.tap('My Routes');
    const text = createGpxText({ routes: [createGpxRoute({ track })] });
    await app.pickFile('Import GPX', 'tour.gpx', text);
    return app;
  }

  it('imports a track with no elevations offline', async () => {
    const app = await importOfflineWithoutElevations();
    expect(app.getText()).toContain('No elevation data');
  });

  it('adds the missing elevations once the phone is online', async () => {
    const app = await importOfflineWithoutElevations();
    await app.setOnline(true);
    expect(app.listLabels()).toContainEqual(expect.stringMatching(/^Elevation profile/));
  });

  it('exports a POI from a long press, with coordinates pasted with decimal commas', async () => {
    const app = await launchApp();
    await app.map.longPressAt(ORIGIN);
    await app.fillField('Name', 'Bivouac');
    await app.fillField('Coordinates', '46,51 11,52');
    await app.tap('Hut', 'Save', 'My Routes', 'Export', 'Export all POIs');
    expect(readSharedGpx().waypoints).toMatchObject([
      { name: 'Bivouac', category: 'hut', lat: 46.51, lon: 11.52 },
    ]);
  });
});

describe("a route's analysis", () => {
  const openSkiTour = () =>
    openRoute({ activity: 'skiTouring', track: [PLACES.waterfall, PLACES.horseAlp] });

  it('zooms the map to a finding that is tapped', async () => {
    const track = await requestTrack('larchhornHut', 'forcella', 'larchhorn');
    const app = await openRoute({ track });
    const initialZoom = app.map.getViewState().zoom;
    await app.tap(/^Ladder/);
    expect(app.map.getViewState().zoom).toBeGreaterThan(initialZoom + 1);
  });

  it("names a ski tour's sanctuary for a free user", async () => {
    expect((await openSkiTour()).getText()).toContain('Wildruhezone Rossboden');
  });

  it("names a ski tour's steepest slope class below its title", async () => {
    const track = [PLACES.zirmHut, PLACES.zirmkofel];
    const app = await openRoute({ isPro: true, activity: 'skiTouring', track });
    expect(app.getText()).toContain('Slopes over 40°');
  });

  it("shows a ski tour's steep slopes only with Pro", async () => {
    const app = await openSkiTour();
    expect(app.getText()).not.toMatch(/^Over 30°/m);
    await app.tap(/^Steep slopes/);
    phone.purchase = PURCHASE;
    await app.tap(/^Buy/);
    expect(app.getText()).toMatch(/^Over 30°/m);
  });
});

describe('corrupt data', () => {
  async function openCorruptList(...getKeys) {
    const app = await launchApp();
    const moments = ['Ibex', 'Marmot'].map((id) => ({ ...ORIGIN, id, timestampMs: 1, note: id }));
    await app.addRoute({ name: 'Alp', moments });
    for (const getKey of getKeys)
      phone.storage.set(`document/${getKey(app.getRoutes()[0]).name}`, '{');
    await app.relaunchApp();
    await app.tap('My Routes');
    return app;
  }

  it('is reported in an otherwise empty list', async () => {
    const app = await openCorruptList(({ id }) => getSummaryKey(id));
    expect(app.getText()).toContain('1 entry could not be read');
  });

  it('is reported in a list with other routes', async () => {
    const app = await openCorruptList(({ id }) => getSummaryKey(id));
    await app.addRoute({ name: 'Brook' });
    expect(app.getText()).toContain('1 entry could not be read');
  });

  it('is back in the list after Repair when its track is intact', async () => {
    const app = await openCorruptList(({ id }) => getSummaryKey(id));
    await app.tap('Repair');
    expect(listRouteNames(app)).toEqual(['Recovered route']);
  });

  it('is no longer reported after Repair and a confirmed deletion', async () => {
    const app = await openCorruptList(({ id }) => getSummaryKey(id), getContentKey);
    await app.tap('Repair', 'Delete');
    expect(app.getText()).not.toContain('could not be read');
  });

  it("is reported on its route's page when it is a moment", async () => {
    const app = await openCorruptList(({ id }) => getMomentKey(id, 'Ibex'));
    await app.tap(/^Alp/);
    expect(app.getText()).toMatch(/Marmot.*1 moment could not be read.*Navigate/s);
  });

  it("can be deleted on its route's page", async () => {
    const app = await openCorruptList(getContentKey);
    await app.tap(/^Alp/);
    expect(app.getText()).toContain('This route cannot be opened');
    await app.tap('Delete', 'Delete');
    expect(app.getText()).toContain('No routes yet');
  });
});

it('does not offer to delete a route that the phone fails to read', async () => {
  const app = await openList();
  const failure = { status: 'corrupt', isReadFailure: true };
  jest.spyOn(app.stores.routes, 'getRoute').mockResolvedValue(failure);
  await app.tap(/^Alp/);
  expect(app.listControls(/Retry|Delete/)).toEqual(['Retry']);
});

it('opens a route on Retry after a failed read', async () => {
  const app = await openList();
  jest.spyOn(app.stores.routes, 'getRoute').mockResolvedValue({ status: 'corrupt' });
  await app.tap(/^Alp/);
  app.stores.routes.getRoute.mockRestore();
  await app.tap('Retry');
  expect(app.listControls()).toContain('Navigate');
});
