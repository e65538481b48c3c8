import { getTourTrack } from '@forcella/core/tours/tourRecord';
import { fireEvent, screen } from '@testing-library/react-native/pure';
import { FlatList } from 'react-native';
import { launchApp } from './support/launchApp';
import { NETWORK_FAULTS, requestJson } from './support/network';

const TOUR_ROW = /Ascent/;

async function openTours(options) {
  const app = await launchApp(options);
  await app.tap('Tours');
  return app;
}

async function openShortTour() {
  const tour = await requestJson('/tours/t2');
  const app = await openTours({ position: getTourTrack(tour)[0] });
  await app.fillField('Tour, place or summit', tour.name);
  await app.tap(new RegExp(`${tour.name}.*Ascent`));
  return { app, tour };
}

it('loads further pages at the end of the list', async () => {
  const firstPage = await requestJson('/tours');
  const secondPage = await requestJson(`/tours?cursor=${firstPage.nextCursor}`);
  const app = await openTours();
  const list = screen.UNSAFE_getByType(FlatList);
  await app.runAction(() => void fireEvent(list, 'endReached'));
  expect(list.props.data).toHaveLength(firstPage.tours.length + secondPage.tours.length);
});

it('sends only a coarse position for "Near me"', async () => {
  const app = await openTours({ position: { lat: 46.51623, lon: 11.51456 } });
  await app.tap('Near me');
  const positions = app.network.requestedUrls.flatMap((url) =>
    new URL(url).searchParams.getAll('near'),
  );
  expect(positions.at(-1)).toBe('46.515,11.515');
  expect(positions.join()).not.toMatch(/\.\d{4}/);
});

it.each(Object.keys(NETWORK_FAULTS))(
  'offers to retry the search after the fault %s',
  async (name) => {
    const app = await launchApp();
    app.network.setFault(/tours/, NETWORK_FAULTS[name]);
    await app.tap('Tours');
    await app.holdPosition(10);
    expect(app.getText()).toContain('Tours could not be loaded');
    app.network.clearFault();
    await app.tap('Retry');
    expect(app.listControls(TOUR_ROW)).not.toEqual([]);
  },
);

it("confirms a tour's download", async () => {
  const { app } = await openShortTour();
  await app.tap('Download');
  expect(app.getText()).toContain('Tour downloaded');
});

it('lists only the downloaded tour while offline', async () => {
  const { app, tour } = await openShortTour();
  await app.tap('Download');
  await app.setOnline(false);
  await app.relaunchApp();
  await app.tap('Tours');
  expect(app.listControls(TOUR_ROW)).toEqual([expect.stringContaining(tour.name)]);
});

async function downloadWithoutTiles(urlPattern) {
  const app = await openTours();
  app.network.setFault(urlPattern, NETWORK_FAULTS.connectionRefused);
  await app.tap(TOUR_ROW, /^Tour not available offline/);
  return app;
}

it('reports the directions as not ready while path tiles are missing', async () => {
  const app = await downloadWithoutTiles(/junctions/);
  expect(app.getText()).toContain('Directions not ready offline');
});

it('lists a tour as partly downloaded while path tiles are missing', async () => {
  const app = await downloadWithoutTiles(/junctions/);
  await app.tap('Back');
  expect(app.getText()).toContain('Partly downloaded');
});

it('lists a tour as downloaded once its tiles are stored', async () => {
  const app = await downloadWithoutTiles(/junctions/);
  await app.tap('Back');
  app.network.clearFault();
  await app.holdPosition(120);
  expect(app.getText()).toMatch(/^Downloaded$/m);
});

it('reports the directions as ready without place tiles, which version 1.1.0 did not store', async () => {
  const app = await downloadWithoutTiles(/tiles\/places/);
  expect(app.getText()).toContain('Directions continue offline');
});

it('lists a tour as downloaded without place tiles', async () => {
  const app = await downloadWithoutTiles(/tiles\/places/);
  await app.tap('Back');
  expect(app.getText()).toMatch(/^Downloaded$/m);
});

it('saves a tour to My Routes', async () => {
  const { app, tour } = await openShortTour();
  await app.tap('Save to My Routes');
  expect(app.getText()).toContain('Saved to My Routes');
  await app.relaunchApp();
  await app.tap('My Routes');
  expect(app.getText()).toContain(tour.name);
});

it('guides along a tour to its end', async () => {
  const { app, tour } = await openShortTour();
  await app.tap('Navigate');
  expect(app.getText()).toContain('Arrival');
  await app.walkPath(getTourTrack(tour), { intervalSec: 5 });
  expect(app.getText()).toContain('You have arrived');
  expect(app.getSpokenTexts()).toContain('You have reached your destination.');
});
