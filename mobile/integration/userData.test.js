import { createPoint, ORIGIN } from '@forcella/test/builders/track';
import { phone, resetPhone } from '../jest/nativeModules';
import { launchApp } from './support/launchApp';
import { CORNER_TRACK, openRoute, PLAN_POINTS, planRoute, savePlan } from './support/scenarios';

const PHOTO = Buffer.from('JPEG of an ibex');
const MOMENT = { ...ORIGIN, id: 'ibex', timestampMs: 0, note: 'Ibex', photoFileName: 'ibex.jpg' };

async function launchWithMoment() {
  const app = await launchApp();
  await app.services.photos.writePhoto('ibex.jpg', (append) => append(Uint8Array.from(PHOTO)));
  await app.addRoute({ id: 'ridge', name: 'Ridge', type: 'recorded', moments: [MOMENT] });
  return app;
}

it('restores a backup with its photo on a new phone', async () => {
  const oldApp = await launchWithMoment();
  phone.saveTarget = { uri: '/downloads/backup.zip' };
  await oldApp.tap('Settings', /^Backup/, 'Save backup');
  const archive = phone.files.get(phone.saveTarget.uri);
  await oldApp.killApp();
  resetPhone();

  const app = await launchApp();
  await app.tap('Settings', /^Backup/);
  await app.pickFile(/^Restore a backup/, 'backup.zip', archive);
  expect(app.getText()).toContain('Backup restored');
  expect(await app.stores.routes.getMoments('ridge')).toEqual([MOMENT]);
  expect(phone.files.get('/documents/photos/ibex.jpg')).toEqual(PHOTO);
});

describe('a saved moment', () => {
  async function openMoment() {
    const app = await launchWithMoment();
    await app.tap('My Routes', /^Ridge/, /^Photo/);
    return app;
  }

  it('shares its photo', async () => {
    const app = await openMoment();
    await app.tap('Share photo');
    const { url, urls = [url] } = phone.shareOptions;
    expect(phone.files.get(new URL(urls[0]).pathname)).toEqual(PHOTO);
  });

  it('shows its edited note', async () => {
    const app = await openMoment();
    await app.tap('Edit note');
    await app.fillField('Note', 'Chamois');
    await app.tap('Save');
    expect(app.getText()).toContain('Chamois');
  });
});

describe("a route's tiles", () => {
  it('are reported as ready only once they are stored', async () => {
    const app = await openRoute({ isOnline: false });
    expect(app.getText()).toContain('Directions not ready offline');
    await app.setOnline(true);
    expect(app.getText()).toContain('Directions continue offline');
  });

  it('are reported as covering only the first part of a route of 2,100 km', async () => {
    const track = Array.from({ length: 421 }, (_, index) => createPoint([(index % 2) * 5000, 0]));
    const app = await openRoute({ track });
    expect(app.getText()).toContain('Only the first part works offline');
  });

  it('can be cleared in Storage use once the route is deleted', async () => {
    const app = await launchApp();
    const countTiles = () =>
      [...phone.files.keys()].filter((path) => path.includes('/tiles/')).length;
    await app.addRoute({ id: 'ridge' });
    await app.runAction(() => app.stores.routes.deleteRoute('ridge'));
    expect(countTiles()).toBeGreaterThan(0);
    await app.tap('Settings', /^Storage use/, /^Clear cache/, 'Clear cache');
    expect(countTiles()).toBe(0);
  });
});

it('reports unreadable settings', async () => {
  phone.storage.set('document/settings', '{');
  const app = await launchApp({ isFirstTracking: true });
  await app.tap('Settings');
  expect(app.getText()).toContain('Your settings could not be read');
});

it('shows no ascent of 0 m for a route with no elevations, on its page or in the list', async () => {
  const track = CORNER_TRACK.map(({ lat, lon }) => ({ lat, lon }));
  const app = await openRoute({ track, isOnline: false });
  const pageText = app.getText();
  await app.tap('Back');
  expect(`${pageText}\n${app.getText()}`).not.toMatch(/\b0\sm\b/);
});

it("withdraws the planner's error message once saving has succeeded", async () => {
  const app = await planRoute('Hand', PLAN_POINTS);
  phone.isDiskFull = true;
  await savePlan(app, 'Col');
  expect(app.listControls()).toContain('OK');
  phone.isDiskFull = false;
  await app.tap('Save');
  expect(app.getRoutes()).toHaveLength(1);
  expect(app.listControls()).not.toContain('OK');
});
