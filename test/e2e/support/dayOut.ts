import { getTourTrack } from '@forcella/core/tours/tourRecord';
import { waitForRegion } from '@forcella/dev/browser/offlineRegionDriver';
import { createRouteWalker } from '@forcella/dev/browser/routeWalker';
import sharp from 'sharp';

export const MOMENT_NOTE = 'Ibex';
export const RECORDING_NAME = 'Birthday';
const PHOTO = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
  .jpeg()
  .toBuffer();

async function findAndRateTour(phone, { name }) {
  await phone.tap('Tours');
  await phone.tap('Near me');
  await phone.fillField('Tour, place or summit', name);
  await phone.tap(new RegExp(name));
  await phone.tap('4 stars');
}

async function openSunAndShade(phone) {
  await phone.tap(/^Sun and shad/);
  await phone.waitForText('Sunniest start');
  await phone.tap('Back');
}

async function downloadRegion(phone) {
  for (const name of [/^No offline map/, 'Continue', 'Download']) await phone.tap(name);
  await waitForRegion(phone, 'complete');
}

async function startGuidanceOffline(phone, { name }) {
  await phone.updateDevice({ isOnline: false });
  await phone.relaunchApp();
  for (const controlName of ['Tours', new RegExp(name), 'Navigate']) await phone.tap(controlName);
  await phone.getControl('Stop').waitFor();
  // A simulated walk could be over before the junction tiles are read.
  await phone.page.waitForFunction(() =>
    window.forcella.stores.guidance.getState().route.decisions.some(({ junction }) => junction),
  );
}

async function runWithScreenOff(phone, action) {
  await phone.updateDevice({ isScreenOn: false });
  await action();
  await phone.updateDevice({ isScreenOn: true });
}

async function addPhotoMoment(phone) {
  await phone.tap('Add a moment');
  await phone.pickFiles('Take photo', [{ name: 'photo.jpg', content: PHOTO }]);
  await phone.getControl('Remove photo').waitFor();
  await phone.fillField('Note', MOMENT_NOTE);
  await phone.tap('Save');
  await phone.getControl('Stop').waitFor();
}

async function saveAndExportRecording(phone) {
  await phone.tap('Done');
  await phone.tap('Stop and save');
  await phone.fillField('Name', RECORDING_NAME);
  await phone.tap('Save');
  await Promise.all([phone.page.waitForEvent('download'), phone.tap('Export GPX')]);
}

/** Takes a Pro user from the search for `tour` to the export of its recording. */
export async function runDayOut(phone, tour) {
  const walker = createRouteWalker(phone, getTourTrack(tour));
  await findAndRateTour(phone, tour);
  await openSunAndShade(phone);
  await downloadRegion(phone);

  await startGuidanceOffline(phone, tour);
  await runWithScreenOff(phone, async () => {
    await walker.walkTo(tour.distanceM / 3);
    await walker.leaveRoute();
    await walker.returnToRoute();
    await walker.walkTo(tour.distanceM / 2);
  });
  await addPhotoMoment(phone);
  const spokenTexts = await phone.getSpokenTexts();
  const vibrations = await phone.getVibrations();

  await phone.relaunchApp();
  await phone.tap('Resume navigation');
  await phone.getControl('Stop').waitFor();
  await runWithScreenOff(phone, walker.walkToEnd);
  spokenTexts.push(...(await phone.getSpokenTexts()));
  vibrations.push(...(await phone.getVibrations()));

  await phone.updateDevice({ isOnline: true });
  await saveAndExportRecording(phone);
  return { spokenTexts, vibrations };
}
