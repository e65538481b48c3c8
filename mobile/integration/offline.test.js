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

  it('fails after its retries', async () => {
    const app = await downloadHalf();
    await failRequests(app);
    expect(app.getText()).toContain('Download failed');
  });

  it('stops requesting tiles once it has failed', async () => {
    const app = await downloadHalf();
    await failRequests(app);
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

  it('waits while the phone is offline', async () => {
    const app = await downloadHalf();
    await app.setOnline(false);
    await failRequests(app);
    expect(app.getText()).toContain('Waiting for a connection');
  });

  it('resumes when the connection returns', async () => {
    const app = await downloadHalf();
    await app.setOnline(false);
    await failRequests(app);
    await app.setOnline(true);
    await expectCompletionOfSamePack(app);
  });

  it('stays paused through a kill', async () => {
    const app = await downloadHalf();
    await app.tap(/^Pause/);
    await app.relaunchApp();
    expect(phone.packs).toMatchObject([{ isActive: false }]);
  });

  it('completes after a pause, a kill and Resume', async () => {
    const app = await downloadHalf();
    await app.tap(/^Pause/);
    await app.relaunchApp();
    await app.tap('Settings', /^Offline regions/, /^Resume/);
    await expectCompletionOfSamePack(app);
  });
});

async function openRouteInRegionOffline() {
  const track = await requestTrack('stOswin', 'chapel', 'larchHut');
  const app = await launchApp({ isPro: true, position: track[0] });
  await startRegionDownload(app, PLACES.stOswin, 11);
  await advancePack(app, 100);
  await app.setOnline(false);
  await app.addRoute({ track });
  await app.relaunchApp();
  await app.tap('My Routes', /^Ridge/);
  return { app, track };
}

it("reports a route's map as downloaded after a cold start offline", async () => {
  const { app } = await openRouteInRegionOffline();
  expect(app.getText()).toContain('Offline map downloaded');
});

it("guides with a region's junction instructions after a cold start offline", async () => {
  const { app, track } = await openRouteInRegionOffline();
  await app.tap('Navigate');
  await app.moveToBackground();
  await app.walkPath(track, { intervalSec: 5 });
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
