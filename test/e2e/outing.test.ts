import { expect, it } from 'vitest';
import { createTrack } from '../builders/track';
import { launchPhone } from './support/launchPhone';

/** Outside the sample region, where the map has nothing to draw. */
// prettier-ignore
const [NORTH_WAY, EAST_WAY] = [[[30_000, 0], [30_000, 200]], [[30_000, 200], [30_600, 200]]].map(
  (vertices) => createTrack(vertices, 100),
);

async function launchWithRoutes(options = {}) {
  const phone = await launchPhone({ position: NORTH_WAY[0], ...options });
  for (const [name, track] of Object.entries({ North: NORTH_WAY, East: EAST_WAY }))
    await phone.addRoute({ name, track, activity: 'hiking', type: 'imported' });
  return phone;
}

async function tapAll(phone, ...names) {
  for (const name of names) await phone.tap(name);
}

async function recordNorthWay() {
  const phone = await launchWithRoutes();
  await phone.tap('Record');
  await phone.getControl('Pause').waitFor();
  await phone.walk(NORTH_WAY);
  return phone;
}

it('asks about an unsaved recording before guidance, and keeps it apart from the new outing', async () => {
  const phone = await recordNorthWay();
  await tapAll(phone, 'Pause', 'Back', 'My Routes', /^East/, 'Navigate', 'Save it and start');
  await phone.getControl('Minimise navigation').waitFor();
  await phone.walk(EAST_WAY.slice(0, 2));
  await tapAll(phone, 'Stop', 'Stop without saving');
  await expect.poll(phone.getNotification).toBeNull();
  expect((await phone.getRoutes()).filter(({ type }) => type === 'recorded')).toMatchObject([
    { distanceM: expect.closeTo(200, -1) },
  ]);
});

it('leaves no empty guidance screen under a route that another app opened', async () => {
  const phone = await launchWithRoutes();
  await tapAll(phone, 'My Routes', /^North/, 'Navigate');
  await phone.getControl('Minimise navigation').waitFor();
  const points = EAST_WAY.slice(1).map(({ lat, lon }) => `<trkpt lat="${lat}" lon="${lon}"/>`);
  await phone.page.evaluate(
    (text) => {
      const bytes = new TextEncoder().encode(text);
      const file = { name: 'other.gpx', sizeBytes: bytes.length, readBytes: async () => bytes };
      window.forcella.services.files.openFile({ ...file, release: async () => {} });
    },
    `<gpx><trk><trkseg>${points.join('')}</trkseg></trk></gpx>`,
  );
  await tapAll(phone, 'Navigate', 'Switch route', 'Stop', 'Stop navigation', 'Back');
  await expect.poll(() => phone.getControl('My Routes').count()).toBe(1);
});

it('keeps the note and the name being entered through a kill', async () => {
  const phone = await recordNorthWay();
  await phone.tap('Add a moment');
  await phone.fillField('Note', 'Ibex on the ri');
  await phone.relaunch();
  await phone.tap('Save');
  await phone.fillField('Name', 'Evening wa');
  await phone.relaunch();
  await phone.tap('Save');
  await phone.waitForText('Ibex on the ri');
  expect(await phone.page.getByRole('textbox', { name: 'Name' }).inputValue()).toBe('Evening wa');
});

it('offers no Save for a recording of one position', async () => {
  const phone = await launchWithRoutes();
  await phone.tap('Record');
  await phone.rest(20);
  await phone.tap('Stop');
  await phone.waitForText('Nothing recorded yet');
  expect(await phone.getControl('Save').count()).toBe(0);
});

it('keeps the background-location disclosure open after a double tap', async () => {
  const phone = await launchWithRoutes({ isFirstTracking: true });
  const { x, y } = await phone.getControl('Record').boundingBox();
  // With its timers stopped, the page takes both taps as a double tap on a slow machine too.
  await phone.page.clock.install();
  await phone.page.clock.pauseAt(Date.now() + 60_000);
  await phone.page.mouse.click(x + 24, y + 24);
  await phone.getControl('OK').waitFor({ state: 'attached' });
  await phone.page.mouse.click(x + 24, y + 24);
  await phone.page.clock.resume();
  await phone.tap('OK');
  await expect.poll(() => phone.getControl('Pause').count()).toBe(1);
});
