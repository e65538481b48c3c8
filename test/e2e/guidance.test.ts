import { writeGpx } from '@forcella/core/gpx/writeGpx';
import { runToCompletion } from '@forcella/core/tasks/slicedTask';
import { createRouteWalker } from '@forcella/dev/browser/routeWalker';
import { expect, it } from 'vitest';
import { createTrack } from '../builders/track';
import { launchPhone } from './support/launchPhone';

/** Outside the sample region, so that no mapped junction changes its one turn. */
const TRACK = createTrack(
  [
    [30_000, 0, 1000],
    [30_000, 400, 1040],
    [29_400, 400, 1100],
  ],
  10,
);

async function openImportedRoute(phoneOptions) {
  const phone = await launchPhone({ position: TRACK[0], ...phoneOptions });
  const routes = [{ name: 'Corner', activity: 'hiking', track: TRACK }];
  const content = runToCompletion(writeGpx({ routes, waypoints: [] })).join('');
  await phone.tap('My Routes');
  await phone.pickFiles('Import GPX', [{ name: 'corner.gpx', content }]);
  return { phone, walker: createRouteWalker(phone, TRACK) };
}

async function startGuidance() {
  const { phone, walker } = await openImportedRoute();
  await phone.tap('Navigate');
  await phone.waitForText('Turn left');
  return { phone, walker };
}

it('guides an imported route through a detour and a kill to a saved recording', async () => {
  const { phone, walker } = await startGuidance();
  await walker.walkTo(200);
  await walker.leaveRoute();
  await phone.waitForText('Off route');
  expect(await phone.getVibrations()).toEqual(['offRoute']);

  await walker.returnToRoute();
  await walker.walkTo(500);
  expect(await phone.getSpokenTexts()).toContain('In 25 metres, turn left.');

  await phone.relaunch();
  await phone.tap('Resume navigation');
  await phone.page.getByRole('group', { name: /^Remaining: 500\sm/ }).waitFor();
  await walker.walkToEnd();
  await phone.waitForText('You have arrived');

  await phone.tap('Done');
  await phone.tap('Stop and save');
  await phone.tap('Save');
  await expect
    .poll(phone.getRoutes)
    .toContainEqual(
      expect.objectContaining({ type: 'recorded', distanceM: expect.closeTo(1170, -2) }),
    );
  expect(await phone.getNotification()).toBeNull();
});

it('guides by voice and notification, and renders nothing, while the screen is off', async () => {
  const { phone, walker } = await startGuidance();
  await phone.updateDevice({ isScreenOn: false });
  const screenText = await phone.page.locator('body').innerText();
  await walker.walkTo(380);
  expect(await phone.getSpokenTexts()).toContain('In 25 metres, turn left.');
  expect((await phone.getNotification()).title).toMatch(/^[23]\d\sm · Turn left$/);
  expect(await phone.page.locator('body').innerText()).toBe(screenText);
});

it('continues on the tabs, with a bar that leads back', async () => {
  const { phone, walker } = await startGuidance();
  await phone.tap('Minimise navigation');
  await walker.walkTo(300);
  await phone.tap(/^Back to navigation: 100\sm · Turn left/);
  await expect.poll(() => phone.getControl('Stop').count()).toBe(1);
});

it('reverses the route with one tap after a wrong direction', async () => {
  const { phone, walker } = await startGuidance();
  await walker.walkTo(800);
  await walker.walkTo(640);
  await phone.waitForText('Wrong direction');
  await phone.tap('Reverse route');
  await expect.poll(() => phone.getText('Turn right').count()).toBe(1);
});

it('keeps no recording after Stop without saving', async () => {
  const { phone, walker } = await startGuidance();
  await walker.walkTo(100);
  await phone.tap('Stop');
  await phone.tap('Stop without saving');
  await expect.poll(phone.getNotification).toBeNull();
  expect(await phone.getRoutes()).toHaveLength(1);
});

it('asks again before Stop without saving deletes moments', async () => {
  const { phone, walker } = await startGuidance();
  await walker.walkTo(100);
  await phone.tap('Add a moment');
  await phone.fillField('Note', 'Ibex');
  for (const name of ['Save', 'Stop', 'Stop without saving']) await phone.tap(name);
  await expect.poll(() => phone.getText('Discard this recording?').count()).toBe(1);
});

it('shows the paywall to a free user who starts offline', async () => {
  const { phone } = await openImportedRoute({ isOnline: false });
  await phone.tap('Navigate');
  await phone.getControl(/^Restore/).waitFor();
  expect(await phone.getSpokenTexts()).toEqual([]);
});
