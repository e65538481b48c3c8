import { phone } from '../jest/nativeModules';
import { launchApp } from './support/launchApp';
import {
  advancePack,
  openRoute,
  PLACES,
  requestTrack,
  startGuidance,
  startRegionDownload,
} from './support/scenarios';

describe('a pack that is half downloaded', () => {
  const PROGRESS_PATTERN = /\d+% of about/;

  async function downloadHalf() {
    const app = await launchApp({ isPro: true });
    await startRegionDownload(app);
    await advancePack(app, 50);
    return app;
  }

  /** MapLibre reports each failed request, and repeats it for ever. */
  async function failRequests(app) {
    for (let count = 0; count < 20; count++) {
      phone.failPackRequest();
      await app.holdPosition(10);
    }
  }

  async function expectCompletionOfSamePack(app) {
    expect(phone.packs).toMatchObject([{ isActive: true, completedCount: 500 }]);
    await advancePack(app, 100);
    expect(app.getText()).toContain('Available offline');
  }

  it('fails after its retries, and stops requesting tiles', async () => {
    const app = await downloadHalf();
    await failRequests(app);
    expect(app.getText()).toContain('Download failed');
    expect(phone.packs).toMatchObject([{ isActive: false }]);
  });

  it('resumes with its progress after a failure, a kill and Retry', async () => {
    const app = await downloadHalf();
    const [progressText] = app.getText().match(PROGRESS_PATTERN);
    await failRequests(app);
    await app.relaunchApp();
    await app.tap('Settings', /^Offline regions/, /^Retry/);
    expect(app.getText()).toContain(progressText);
    await expectCompletionOfSamePack(app);
  });

  it('resumes by itself after a kill', async () => {
    const app = await downloadHalf();
    await app.relaunchApp();
    await app.tap('Settings', /^Offline regions/);
    await expectCompletionOfSamePack(app);
  });

  it('waits while the phone is offline, and resumes by itself', async () => {
    const app = await downloadHalf();
    await app.setOnline(false);
    await failRequests(app);
    expect(app.getText()).toContain('Waiting for a connection');
    await app.setOnline(true);
    await expectCompletionOfSamePack(app);
  });

  it('stays paused through a kill, until Resume', async () => {
    const app = await downloadHalf();
    await app.tap(/^Pause/);
    await app.relaunchApp();
    expect(phone.packs).toMatchObject([{ isActive: false }]);
    await app.tap('Settings', /^Offline regions/, /^Resume/);
    await expectCompletionOfSamePack(app);
  });
});

it("guides with a region's junction instructions after a cold start offline", async () => {
  const track = await requestTrack('stOswin', 'chapel', 'larchHut');
  const app = await launchApp({ isPro: true, position: track[0] });
  await startRegionDownload(app, PLACES.stOswin, 11);
  await advancePack(app, 100);
  await app.setOnline(false);
  // Saved offline, the route has only the region's tiles.
  await app.addRoute({ track });
  await app.relaunchApp();
  await app.tap('My Routes', /^Ridge/);
  expect(app.getText()).toContain('Offline map downloaded');

  await app.tap('Navigate');
  await app.moveToBackground();
  await app.walkPath(track, { intervalSec: 5 });
  // Only junction tiles know the name of a path.
  expect(app.getSpokenTexts()).toContainEqual(expect.stringContaining(' onto '));
});

it("does not mask the map when a free user's guidance loses the connection", async () => {
  const { app } = await startGuidance();
  const onlineStyle = app.map.getStyle();
  await app.setOnline(false);
  expect(app.map.getStyle()).toEqual(onlineStyle);
  expect(app.map.listLayerIds()).not.toContain('offline-mask');
});

it('labels the gray map on a screen with no offline notice', async () => {
  const app = await openRoute();
  await app.setOnline(false);
  expect(app.getText()).toContain('Not available offline');
  expect(app.map.listLayerIds()).toContain('offline-mask');
});
