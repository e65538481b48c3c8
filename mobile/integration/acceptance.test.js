// The eleven acceptance checks of the specification.
import { getTilePath } from '@forcella/core/api/tileSets';
import { containsCoordinate } from '@forcella/core/geometry/bounds';
import { offsetCoordinate } from '@forcella/core/geometry/sphere';
import { getTileAddress } from '@forcella/core/geometry/tiles';
import { createGpxRoute, createGpxText, createGpxWaypoint } from '@forcella/test/builders/gpx';
import { listPackResources } from '@forcella/test/fakes/listPackResources';
import { Linking } from 'react-native';
import sharp from 'sharp';
import { phone } from '../jest/nativeModules';
import { launchApp, PURCHASE } from './support/launchApp';
import { requestFakeServer, requestJson } from './support/network';
import {
  advancePack,
  openShadowPlanner,
  PLACES,
  PLAN_POINTS,
  planRoute,
  readSharedGpx,
  recordTwoMinutes,
  savePlan,
  startRegionDownload,
} from './support/scenarios';

const EMPTY_STATE_TEXT = 'No routes yet – plan, record or import one';
const LIBRARY_ROW = /^More actions for/;

const getTileUrl = (template, coordinate, zoom) =>
  getTilePath({ path: template }, getTileAddress(coordinate, zoom));

/** Loads a tile of an overlay as MapLibre does, and resolves to the fraction that it colors. */
async function measureCoverage(app, sourceId, coordinate) {
  const response = await requestFakeServer(
    getTileUrl(app.map.getTileUrlTemplate(sourceId), coordinate, 12),
  );
  const image = sharp(Buffer.from(await response.arrayBuffer()));
  const alphaValues = await image.ensureAlpha().extractChannel('alpha').raw().toBuffer();
  return alphaValues.filter((alpha) => alpha > 127).length / alphaValues.length;
}

describe('1. empty start', () => {
  it('shows the empty state of My Routes, with Import and Plan', async () => {
    const app = await launchApp();
    await app.tap('My Routes');
    expect(app.getText()).toContain(EMPTY_STATE_TEXT);
    expect(app.listControls()).toEqual(expect.arrayContaining(['Import GPX', 'Plan a route']));
  });
});

describe('2. planning a route', () => {
  it('saves three points by hand as a planned route of 2 km', async () => {
    const app = await planRoute('Hand', PLAN_POINTS);
    expect(app.listLabels()).toContain('Distance: 2.0 km');
    await savePlan(app, 'Test');
    expect(app.listControls()).toContain('Navigate');
    await app.tap('Back', 'My Routes');
    expect(app.listControls(/^Test.*Planned/)).toHaveLength(1);
  });
});

describe('3. GPX round trip', () => {
  it('imports a track with two waypoints, and exports the same number of points', async () => {
    const route = createGpxRoute();
    const waypoints = ['Spring', 'Hut'].map((name) => createGpxWaypoint({ name }));
    const app = await launchApp();
    await app.tap('My Routes');
    await app.pickFile('Import GPX', 'tour.gpx', createGpxText({ routes: [route], waypoints }));
    await app.tap('Export GPX');
    expect(readSharedGpx().routes[0].track).toHaveLength(route.track.length);

    await app.tap('Back');
    expect(app.getText()).toMatch(/^Imported$/m);
    expect(app.listControls(LIBRARY_ROW)).toHaveLength(1);
    await app.tap('POIs');
    expect(app.listControls(LIBRARY_ROW)).toHaveLength(2);
  });
});

describe('4. invalid GPX', () => {
  async function importTextFile() {
    const app = await launchApp();
    await app.tap('My Routes');
    await app.pickFile('Import GPX', 'list.gpx', 'Boots, map, tea');
    return app;
  }

  it('refuses a text file renamed to .gpx', async () => {
    const app = await importTextFile();
    expect(app.getText()).toContain('File is not valid GPX');
  });

  it('adds nothing from a refused file', async () => {
    const app = await importTextFile();
    await app.tap('OK');
    expect(app.getText()).toContain(EMPTY_STATE_TEXT);
    await app.tap('POIs');
    expect(app.getText()).toContain('No POIs yet');
  });
});

describe('5. Pro gate', () => {
  it('opens the paywall for the slope overlay, which renders with its legend once bought', async () => {
    const app = await launchApp();
    await app.tap('Map layers', 'Slope angle');
    phone.purchase = PURCHASE;
    await app.tap('Buy for €29.99');
    expect(app.getText()).toMatch(/^10°$[^]*^50°\+$/m);
    expect(await measureCoverage(app, 'slope', PLACES.waterfall)).toBeGreaterThan(0.1);
  });
});

describe('6. offline region', () => {
  const OFFLINE_NOTICE = 'The map shows only in downloaded regions';

  async function panOffline(coordinate) {
    const app = await launchApp({ isPro: true });
    await startRegionDownload(app, PLACES.stOswin);
    await advancePack(app, 100);
    await app.setOnline(false);
    await app.relaunchApp();
    await app.map.panTo(coordinate, { zoom: 15 });
    return app;
  }

  function isMasked(app, coordinate) {
    return app.map.getGeoJson('offline-mask').features.some(({ geometry }) => {
      const [[southWest, , northEast]] = geometry.coordinates;
      return containsCoordinate([...southWest, ...northEast], coordinate);
    });
  }

  it("downloads the map's tiles from zoom 8 to 14", async () => {
    const app = await panOffline(PLACES.stOswin);
    const [pack] = phone.packs;
    const packUrls = listPackResources(await (await requestFakeServer(pack.mapStyle)).json(), pack);
    const [template] = app.map.getStyle().sources.base.tiles;
    const isDownloaded = (zoom) => packUrls.includes(getTileUrl(template, PLACES.stOswin, zoom));
    expect([...Array(17).keys()].filter(isDownloaded)).toEqual([8, 9, 10, 11, 12, 13, 14]);
  });

  it('shows the map with no notice inside the region', async () => {
    const app = await panOffline(PLACES.stOswin);
    expect(isMasked(app, PLACES.stOswin)).toBe(false);
    expect(app.getText()).not.toContain(OFFLINE_NOTICE);
  });

  it('shows a gray map with the notice outside the region', async () => {
    const outside = offsetCoordinate(PLACES.stOswin, 0, -2500);
    const app = await panOffline(outside);
    expect(isMasked(app, outside)).toBe(true);
    expect(app.getText()).toContain(OFFLINE_NOTICE);
  });
});

describe('7. tour filters', () => {
  async function filterTours(...labels) {
    const app = await launchApp();
    await app.tap('Tours', 'Filters', ...labels, 'Show tours');
    return app;
  }

  it('shows MTB and hard in every row of that filter', async () => {
    const { tours } = await requestJson('/tours?activity=mountainBiking&difficulty=hard');
    const rows = (await filterTours('MTB', 'Hard')).listControls(/Ascent/);
    expect(rows).not.toEqual([]);
    expect(rows).toEqual(tours.map(() => expect.stringMatching(/MTB.*Ascent.*Hard/)));
  });

  it('shows the empty state until a filter is removed', async () => {
    const app = await filterTours('Nordic walking', 'Hard');
    expect(app.getText()).toContain('No tours match – widen filters');
    await app.tap('Remove filter: Hard');
    expect(app.listControls(/Nordic walking.*Ascent/)).not.toEqual([]);
  });
});

describe('8. recording after a kill', () => {
  it('offers to resume the recording with its points', async () => {
    const app = await recordTwoMinutes();
    await app.relaunchApp();
    await app.tap('Resume recording');
    expect(app.listControls()).toContain('Pause');
    expect(app.stores.recording.getState().session.statistics.distanceM).toBeGreaterThan(108);
  });
});

describe('9. location denied', () => {
  async function recordWithoutPermission() {
    phone.grantedPermissions.clear();
    const app = await launchApp({ isFirstTracking: true });
    await app.tap('Record');
    return app;
  }

  it('explains why it is needed', async () => {
    const app = await recordWithoutPermission();
    expect(app.getText()).toContain('Forcella needs your location to record your track.');
  });

  it('has a button to the settings', async () => {
    const app = await recordWithoutPermission();
    await app.tap('Open settings');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('starts no recording', async () => {
    const app = await recordWithoutPermission();
    await app.tap('Open settings');
    expect(app.stores.recording.getState().session).toBeNull();
    expect(phone).toMatchObject({ locationWatch: null, notification: null });
  });
});

describe('10. shadow planner', () => {
  it('shades less of a valley at 13:00 than at 08:00 in March', async () => {
    const app = await openShadowPlanner();
    const measureShadow = (time) =>
      measureCoverage(app, `shadow-${Date.parse(`2027-03-15T${time}+01:00`)}`, PLACES.waterfall);
    const morningFraction = await measureShadow('08:00');
    await app.tap(...Array(20).fill('15 minutes later'));
    expect(await measureShadow('13:00')).toBeLessThan(morningFraction - 0.2);
  });
});

describe('11. language', () => {
  it('shows the tabs in Italian', async () => {
    const app = await launchApp();
    await app.tap('Settings', /^Language/, 'Italiano');
    expect(app.listControls().slice(-4)).toEqual([
      'Mappa',
      'Itinerari',
      'Percorsi',
      'Impostazioni',
    ]);
  });

  it('shows the paywall in Italian', async () => {
    const app = await launchApp();
    await app.tap('Settings', /^Language/, 'Italiano');
    await app.tap(/^Forcella Pro/);
    expect(app.listControls(/^(Acquista a|Ripristina|Usa un codice)/)).toHaveLength(3);
  });
});
