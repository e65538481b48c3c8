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

it('says when the signal is lost midway', async () => {
  const phone = await startRecording();
  await phone.updateDevice({ hasSignal: false });
  await phone.rest(40);
  await expect.poll(() => phone.getText(/^GPS signal lost/).count()).toBe(1);
});

async function saveRecordingWithNotes(notes) {
  const phone = await startRecording();
  for (const note of notes) {
    await phone.tap('Add a moment');
    await phone.fillField('Note', note);
    await phone.tap('Save');
  }
  await phone.tap('Stop');
  await phone.tap('Save');
  await phone.getControl('Navigate').waitFor();
  return phone;
}

it('shows a moment in the gallery of the saved route', async () => {
  const phone = await saveRecordingWithNotes(['Chamois <3']);
  await phone.tap(/^Chamois/);
  await phone.waitForText(/^Moment 1 of 1\s/);
  expect(await phone.getText('Chamois <3').count()).toBe(1);
});

it('deletes one moment of a saved route in the gallery', async () => {
  const phone = await saveRecordingWithNotes(['Chamois', 'Ibex']);
  for (const name of [/^Chamois/, 'Delete moment', 'Delete']) await phone.tap(name);
  await phone.waitForText(/^Moment 1 of 1\s/);
  await phone.tap('Back');
  await expect
    .poll(() => phone.getControl(/^(Chamois|Ibex)/).allInnerTexts())
    .toEqual([expect.stringContaining('Ibex')]);
});
