import { getBounds, getBoundsCenter } from '@forcella/core/geometry/bounds';
import { getPlanTrack } from '@forcella/core/planner/planSummary';
import { createPoint } from '@forcella/test/builders/track';
import { launchApp } from './support/launchApp';
import { NETWORK_FAULTS } from './support/network';
import {
  advancePack,
  PLACES,
  PLAN_POINTS,
  planRoute,
  requestTrack,
  savePlan,
  startRegionDownload,
} from './support/scenarios';

const { stOswin, chapel } = PLACES;
const GRADE_PATTERN = /Up to T\d/;

it('asks for a name before it saves', async () => {
  const app = await planRoute('Hand', PLAN_POINTS);
  await savePlan(app, ' ');
  expect(app.getText()).toContain('Enter a name.');
});

describe('a trip to a place', () => {
  async function openTrip(position = stOswin) {
    const app = await launchApp({ position });
    await app.tap('Search places');
    await app.fillField('Search places', 'Lärchenhütte');
    await app.tap(/^Lärchenhütte/, 'Route here');
    return app;
  }

  it('is fitted into the map once it is routed', async () => {
    const app = await openTrip(PLACES.oswinSouth);
    const track = getPlanTrack(app.stores.planner.getState().plan);
    const { lat, lon } = getBoundsCenter(getBounds(track));
    expect(app.map.getViewState().center).toEqual([expect.closeTo(lon, 5), expect.closeTo(lat, 5)]);
  });

  it('keeps its difficulty limit in guidance', async () => {
    const app = await openTrip();
    await app.tap(/T3/, 'T2', 'Close', 'Navigate');
    expect(app.stores.guidance.getState().target.limit).toBe('T2');
  });

  it('starts with no offer to reverse it', async () => {
    const app = await openTrip();
    await app.tap('Navigate');
    expect(app.listControls()).toContain('Stop');
    expect(app.listControls()).not.toContain('Reverse route');
  });
});

it('guides along a routed plan to its end', async () => {
  const app = await planRoute('Routed', [stOswin, chapel]);
  await savePlan(app, 'Chapel');
  await app.tap('Navigate');
  await app.walkPath(await requestTrack('stOswin', 'chapel'), { intervalSec: 5 });
  expect(app.getText()).toContain('You have arrived');
});

it('keeps a segment straight until a failed request is retried', async () => {
  const app = await planRoute('Routed', [stOswin]);
  app.network.setFault(/route$/, NETWORK_FAULTS.connectionRefused);
  await app.map.tapAt(chapel);
  expect(app.getText()).toContain('the dotted line is straight');
  app.network.clearFault();
  await app.tap('Retry');
  expect(app.getText()).toMatch(GRADE_PATTERN);
});

it('follows the paths offline in a downloaded region', async () => {
  const app = await launchApp({ position: stOswin, isPro: true });
  await startRegionDownload(app, stOswin, 11);
  await advancePack(app, 100);
  await app.setOnline(false);
  await app.tap('Back', 'Map', 'Plan');
  for (const point of [stOswin, chapel]) await app.map.tapAt(point);
  expect(app.getText()).toMatch(GRADE_PATTERN);
});

it('names the point that has no path nearby', async () => {
  const app = await planRoute('Routed', [stOswin, createPoint([-1600, -250])]);
  expect(app.getText()).toContain('Point 2 has no suitable path within 500 m');
});

it('moves a point by dragging', async () => {
  const app = await planRoute('Hand', PLAN_POINTS);
  await app.map.dragMarker('Point 3', createPoint([500, 500]));
  expect(app.listLabels()).toContain('Distance: 1.5 km');
});

it('inserts a point on the line and moves it with the next tap', async () => {
  const app = await planRoute('Hand', PLAN_POINTS);
  await app.map.tapFeature(createPoint([0, 0]), ({ segmentIndex }) => segmentIndex === 0);
  await app.map.tapAt(createPoint([0, -866]));
  expect(app.listLabels()).toContain('Distance: 3.0 km');
});

it('restores the draft after a kill', async () => {
  const app = await planRoute('Hand', PLAN_POINTS);
  await app.relaunchApp();
  await app.tap('Plan');
  expect(app.listLabels()).toContain('Distance: 2.0 km');
});

it('starts empty after the plan was discarded on leaving', async () => {
  const app = await planRoute('Hand', PLAN_POINTS);
  await app.tap('Back', 'Discard', 'Plan');
  expect(app.getText()).toContain('Tap the map to set your start');
});

describe('an edit of a saved route', () => {
  async function shortenSavedRoute() {
    const app = await planRoute('Hand', PLAN_POINTS);
    await savePlan(app, 'Test');
    await app.tap(/^Edit/);
    await app.map.tapMarker('Point 3');
    await app.tap('Delete point', 'Save');
    return app;
  }

  it("shows on the route's page", async () => {
    const app = await shortenSavedRoute();
    await app.tap('Save changes');
    expect(app.listControls()).toContain('Navigate');
    expect(app.listLabels()).toContain('Distance: 1.0 km');
  });

  it('keeps the original when it is saved under a new name', async () => {
    const app = await shortenSavedRoute();
    await app.fillField('Name', 'Shorter');
    await app.tap('Save as new', 'Back', 'My Routes');
    expect(app.listControls(/^Test.*2\.0 km/)).toHaveLength(1);
  });
});
