import { createRouteWalker } from '@forcella/dev/browser/routeWalker';
import { expect, inject, it } from 'vitest';
import { createTrack } from '../builders/track';
import { launchPhone } from './support/launchPhone';

/** Outside the sample region, where the map has little to draw. */
const TRACK = createTrack(
  [
    [30_000, 0, 1000],
    [30_000, 600, 1060],
  ],
  10,
);
const SERVER_FAULTS = {
  'never responds': () => {},
  'refuses the connection': (route) => route.abort('connectionrefused'),
  'is replaced by a captive portal': (route) =>
    route.fulfill({ contentType: 'text/html', body: '<html>Hotel Wi-Fi</html>' }),
};

async function startGuidance(phone) {
  await phone.updateDevice({ position: TRACK[0] });
  await phone.addRoute({ name: 'Ridge', type: 'imported', activity: 'hiking', track: TRACK });
  for (const name of ['My Routes', /^Ridge/, 'Navigate']) await phone.tap(name);
  await phone.getControl('Stop').waitFor();
  return createRouteWalker(phone, TRACK);
}

it.each(Object.entries(SERVER_FAULTS))(
  'offers to retry the tour search when the server %s',
  async (_, handleRequest) => {
    const phone = await launchPhone();
    let isFaulty = true;
    await phone.page.route(`${inject('serverUrl')}/tours*`, (route) =>
      isFaulty ? handleRequest(route) : route.continue(),
    );
    await phone.tap('Tours');
    await phone.waitForText('Tours could not be loaded');
    isFaulty = false;
    await phone.tap('Retry');
    await expect.poll(() => phone.getControl(/Ascent/).count()).toBeGreaterThan(0);
  },
);

it('warns that forks may be missed when guidance starts behind a captive portal', async () => {
  const phone = await launchPhone();
  await phone.page.route('**/tiles/junctions/**', SERVER_FAULTS['is replaced by a captive portal']);
  await startGuidance(phone);
  await expect.poll(() => phone.getText('some forks may not be announced').count()).toBe(1);
});

it('reports a full disk, and saves the whole recording once there is space', async () => {
  const phone = await launchPhone();
  const walker = await startGuidance(phone);
  await phone.updateDevice({ isDiskFull: true });
  await walker.walkTo(400);
  await phone.waitForText('Your progress cannot be saved');
  for (const name of ['Stop', 'Stop and save', 'Save']) await phone.tap(name);
  await phone.waitForText('This could not be saved');

  await phone.updateDevice({ isDiskFull: false });
  await phone.tap('Save');
  await expect
    .poll(phone.getRoutes)
    .toContainEqual(
      expect.objectContaining({ type: 'recorded', distanceM: expect.closeTo(400, -1.5) }),
    );
});

it('explains a revoked location permission, and guides on once it is granted again', async () => {
  const phone = await launchPhone();
  const walker = await startGuidance(phone);
  await walker.walkTo(200);
  await phone.updateDevice({ locationAccess: 'denied' });
  await walker.walkTo(300);
  await phone.tap('Open settings');

  await phone.updateDevice({ locationAccess: 'granted' });
  await walker.walkToEnd();
  expect(await phone.getSpokenTexts()).toContain('You have reached your destination.');
});
