import { expect, it } from 'vitest';
import { createTrack } from '../builders/track';
import { launchPhone } from './support/launchPhone';

const TWO_MINUTE_WALK = createTrack([
  [0, 0, 1000],
  [0, 144, 1010],
]);

async function startRecording() {
  const phone = await launchPhone();
  await phone.tap('Record');
  await phone.getControl('Pause').waitFor();
  await phone.walk(TWO_MINUTE_WALK);
  return phone;
}

const getSession = (phone) =>
  phone.page.evaluate(() => window.forcella.stores.recording.getState().session);

it('offers to resume a recording with its points after a kill (acceptance check 8)', async () => {
  const phone = await startRecording();
  await phone.relaunch();
  await phone.tap('Resume recording');
  await phone.getControl('Pause').waitFor();
  expect((await getSession(phone)).statistics.distanceM).toBeGreaterThan(100);
});

it('explains denied location and starts no recording (acceptance check 9)', async () => {
  const phone = await launchPhone({ locationAccess: 'denied' });
  await phone.tap('Record');
  await phone.waitForText('Forcella needs your location to record your track.');
  await phone.tap('Open settings');
  expect(
    await phone.page.evaluate(() => window.forcella.services.permissions.openedSettings),
  ).toEqual(['denied']);
  expect(await getSession(phone)).toBeNull();
});

it('asks for background access only when the first recording starts', async () => {
  const phone = await launchPhone({ isFirstTracking: true });
  await phone.tap('Record');
  await phone.tap('OK');
  await phone.tap('Pause');
  await phone.tap('Resume');
  await phone.getControl('Pause').waitFor();
  expect(
    await phone.page.evaluate(() => window.forcella.services.permissions.backgroundRequestCount),
  ).toBe(1);
});

it('shows a moment in the gallery of the saved route', async () => {
  const phone = await startRecording();
  await phone.tap('Add a moment');
  await phone.fillField('Note', 'Chamois <3');
  await phone.tap('Save');
  await phone.tap('Stop');
  await phone.tap('Save');
  await phone.getControl('Navigate').waitFor();
  await phone.tap(/^Chamois/);
  await phone.waitForText(/^Moment 1 of 1 · /);
  expect(await phone.getText('Chamois <3').count()).toBe(1);
});
