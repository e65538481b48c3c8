import { getTourTrack } from '@forcella/core/tours/tourRecord';
import { SAMPLE_TOURS } from '@forcella/dev/fake-server/tours/createSampleTours';
import { describe, expect, inject, it } from 'vitest';
import { launchPhone } from './support/launchPhone';

const SHORT_TOUR = await (await fetch(`${inject('serverUrl')}/tours/t2`)).json();
const TOUR_ROW = /Ascent/;

async function openTours(options) {
  const phone = await launchPhone(options);
  await phone.tap('Tours');
  return phone;
}

async function applyFilters(phone, labels) {
  await phone.tap('Filters');
  for (const label of labels) await phone.tap(label);
  await phone.tap('Show tours');
}

async function openShortTour(options) {
  const phone = await openTours(options);
  await phone.fillField('Tour, place or summit', SHORT_TOUR.name);
  await phone.tap(new RegExp(SHORT_TOUR.name));
  return phone;
}

describe('acceptance check 7: tour filters', () => {
  it('shows MTB and hard in every row of that filter', async () => {
    const expectedCount = SAMPLE_TOURS.filter(
      ({ activity, difficulty }) => activity === 'mountainBiking' && difficulty === 'hard',
    ).length;
    const phone = await openTours();
    await applyFilters(phone, ['MTB', 'Hard']);
    await expect.poll(() => phone.getControl(/MTB.*Ascent.*Hard/).count()).toBe(expectedCount);
    expect(await phone.getControl(TOUR_ROW).count()).toBe(expectedCount);
  });

  it('shows the empty state until a filter chip is removed', async () => {
    const phone = await openTours();
    await applyFilters(phone, ['Nordic walking', 'Hard']);
    await phone.waitForText('No tours match – widen filters');
    await phone.tap('Remove filter: Hard');
    await expect.poll(() => phone.getControl(/Nordic walking.*Ascent/).count()).toBeGreaterThan(0);
  });
});

it('loads further pages while scrolling', async () => {
  const phone = await openTours();
  const rows = phone.getControl(TOUR_ROW);
  const scrollAndCountRows = () =>
    rows
      .last()
      .scrollIntoViewIfNeeded()
      .then(() => rows.count());
  await expect.poll(scrollAndCountRows).toBe(SAMPLE_TOURS.length);
});

it('sends only a coarse position for "Near me"', async () => {
  const phone = await openTours({ position: { lat: 46.50123, lon: 11.50456 } });
  const [request] = await Promise.all([phone.page.waitForRequest(/radius=/), phone.tap('Near me')]);
  expect(new URL(request.url()).searchParams.get('near')).toBe('46.5,11.505');
});

it('lists only the downloaded tour while offline', async () => {
  const phone = await openShortTour();
  await phone.tap('Download');
  await phone.waitForText('Tour downloaded');
  await phone.tap('Back');
  await phone.updateDevice({ isOnline: false });
  await expect
    .poll(() => phone.getControl(TOUR_ROW).allInnerTexts())
    .toEqual([expect.stringContaining(SHORT_TOUR.name)]);
});

it('lists a tour as downloaded only once its tiles are stored', async () => {
  const phone = await openTours();
  await phone.page.route('**/tiles/junctions/**', (route) => route.abort());
  await phone.tap(TOUR_ROW);
  await phone.tap(/^Tour not available offline/);
  await phone.waitForText('Directions not ready offline');
  await phone.tap('Back');
  await phone.waitForText('Partly downloaded');
  await phone.page.unroute('**/tiles/junctions/**');
  await phone.rest(120);
  await expect.poll(() => phone.getText(/^Downloaded$/).count()).toBe(1);
});

it('saves a tour to My Routes', async () => {
  const phone = await openShortTour();
  await phone.tap('Save to My Routes');
  await phone.waitForText('Saved to My Routes');
  await phone.relaunch();
  await phone.tap('My Routes');
  await expect.poll(() => phone.getText(SHORT_TOUR.name).count()).toBe(1);
});

it('guides along a tour to its end', async () => {
  const track = getTourTrack(SHORT_TOUR);
  const phone = await openShortTour({ position: track[0] });
  await phone.tap('Navigate');
  await phone.waitForText('Arrival');
  await phone.walk(track, { intervalSec: 5 });
  await phone.waitForText('You have arrived');
  expect(await phone.getSpokenTexts()).toContain('You have reached your destination.');
});
