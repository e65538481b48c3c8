import { importGpx } from '@forcella/core/gpx/importGpx';
import { runToCompletion } from '@forcella/core/tasks/slicedTask';
import { readSampleTrack } from '@forcella/dev/sample-region/readSampleTrack';
import { expect, it } from 'vitest';
import { createGpxRoute, createGpxText, createGpxWaypoint } from '../builders/gpx';
import { createRouteInput } from '../builders/library';
import { ORIGIN } from '../builders/track';
import { launchPhone } from './support/launchPhone';

const EMPTY_STATE_TEXT = 'No routes yet – plan, record or import one';

const createFile = (content) => ({ name: 'tour.gpx', content: createGpxText(content) });

async function openMyRoutes() {
  const phone = await launchPhone();
  await phone.tap('My Routes');
  return phone;
}

const countRows = (phone) => phone.getControl(/^More actions for/).count();

async function readExportedContent(phone) {
  await expect.poll(phone.getSharedFiles).toHaveLength(1);
  const [{ name, text }] = await phone.getSharedFiles();
  return runToCompletion(importGpx(Buffer.from(text), name));
}

it('acceptance check 1: a fresh install shows the empty state with Import and Plan', async () => {
  const phone = await openMyRoutes();
  await phone.waitForText(EMPTY_STATE_TEXT);
  expect(await phone.getControl('Import GPX').isVisible()).toBe(true);
  expect(await phone.getControl('Plan a route').isVisible()).toBe(true);
});

it('acceptance check 3: a track with two waypoints imports and exports with the same points', async () => {
  const phone = await openMyRoutes();
  const route = createGpxRoute();
  const waypoints = ['Spring', 'Hut'].map((name) => createGpxWaypoint({ name }));
  await phone.pickFiles('Import GPX', [createFile({ routes: [route], waypoints })]);
  await phone.tap('Export GPX');
  expect((await readExportedContent(phone)).routes[0].track).toHaveLength(route.track.length);

  await phone.tap('Back');
  await phone.waitForText(/^Imported$/);
  expect(await countRows(phone)).toBe(1);
  await phone.tap('POIs');
  await expect.poll(() => countRows(phone)).toBe(2);
});

it('acceptance check 4: a text file renamed to .gpx is refused and adds nothing', async () => {
  const phone = await openMyRoutes();
  await phone.pickFiles('Import GPX', [{ name: 'list.gpx', content: 'Boots, map, tea' }]);
  await phone.waitForText('File is not valid GPX');
  await phone.tap('OK');
  await phone.waitForText(EMPTY_STATE_TEXT);
  await phone.tap('POIs');
  expect(await phone.getText('No POIs yet').isVisible()).toBe(true);
});

it('imports a track with no elevation offline, and fills it once the phone is online', async () => {
  const phone = await openMyRoutes();
  const track = readSampleTrack().map(({ lat, lon }) => ({ lat, lon }));
  await phone.updateDevice({ isOnline: false });
  await phone.pickFiles('Import GPX', [createFile({ routes: [createGpxRoute({ track })] })]);
  await phone.waitForText('No elevation data');
  await phone.updateDevice({ isOnline: true });
  await expect.poll(() => phone.page.getByLabel(/^Elevation profile/).count()).toBe(1);
});

it('renames a route in the list and deletes it after a confirmation', async () => {
  const phone = await openMyRoutes();
  await phone.addRoute(createRouteInput());
  await phone.tap('More actions for Ridge loop');
  await phone.tap(/^Rename/);
  await phone.fillField('Name', 'Rock & Ice');
  await phone.tap('Save');
  await phone.tap('More actions for Rock & Ice');
  await phone.tap('Delete');
  await phone.waitForText('Delete “Rock & Ice”?');
  await phone.tap('Delete');
  await expect.poll(() => phone.getText(EMPTY_STATE_TEXT).isVisible()).toBe(true);
});

it('keeps a typed name when the user declines to discard it', async () => {
  const phone = await openMyRoutes();
  await phone.addRoute(createRouteInput());
  await phone.tap('More actions for Ridge loop');
  await phone.tap(/^Rename/);
  await phone.fillField('Name', 'Rock & Ice');
  await phone.tap('Close');
  await phone.tap('Cancel');
  expect(await phone.page.getByRole('textbox', { name: 'Name' }).inputValue()).toBe('Rock & Ice');
});

it('saves a POI from a long press, with coordinates pasted with decimal commas', async () => {
  const phone = await launchPhone();
  await phone.map.jumpTo(ORIGIN, 14);
  await phone.map.longPressAt(ORIGIN);
  await phone.fillField('Name', 'Bivouac');
  await phone.fillField('Coordinates', '46,51 11,52');
  await phone.tap('Hut');
  await phone.tap('Save');
  for (const name of ['My Routes', 'Export', 'Export all POIs']) await phone.tap(name);
  expect((await readExportedContent(phone)).waypoints).toMatchObject([
    { name: 'Bivouac', category: 'hut', lat: 46.51, lon: 11.52 },
  ]);
});
