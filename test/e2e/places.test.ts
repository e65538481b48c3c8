import { expandBounds, getBounds } from '@forcella/core/geometry/bounds';
import { getDistanceM } from '@forcella/core/geometry/sphere';
import { addRegion, waitForRegion } from '@forcella/dev/browser/offlineRegionDriver';
import { readSamplePlaces } from '@forcella/dev/sample-region/readSamplePlaces';
import { expect, it } from 'vitest';
import { launchPhone } from './support/launchPhone';

const { zirmHut, zirmkofel } = readSamplePlaces();

async function launchOffline() {
  const phone = await launchPhone({ position: zirmHut, isPro: true });
  await addRegion(phone, 'Zirmkofel', expandBounds(getBounds([zirmHut, zirmkofel]), 500));
  await waitForRegion(phone, 'complete');
  await phone.updateDevice({ isOnline: false });
  return phone;
}

it.each([
  ['online', () => launchPhone({ position: zirmHut })],
  ['offline', launchOffline],
])('guides to a summit three taps after its name was typed, %s', async (_, launch) => {
  const phone = await launch();
  await phone.tap('Search places');
  await phone.fillField('Search places', 'zirmkof');

  await phone.tap(/^Zirmkofel Summit/);
  await phone.tap('Route here');
  await phone.tap('Navigate');

  await phone.getControl('Stop').waitFor();
  const { track } = await phone.page.evaluate(
    () => window.forcella.stores.guidance.getState().target,
  );
  expect(getDistanceM(track.at(-1), zirmkofel)).toBeLessThan(10);
  await phone.updateDevice({ isScreenOn: false });
  await phone.walkPath(track);
  await phone.updateDevice({ isScreenOn: true });
  await phone.waitForText('You have arrived');

  await phone.tap(/Altitude$/);
  await phone.waitForText('At Zirmkofel');
  await phone.tap('Call 112');
  expect(await phone.page.evaluate(() => window.forcella.services.device.openedUrls)).toEqual([
    'tel:112',
  ]);
});

it('opens My position from the dot, and shares an old fix as old', async () => {
  const phone = await launchPhone({ position: zirmHut });
  await phone.map.waitUntilIdle();
  await phone.map.jumpTo(zirmHut, 15);
  await phone.map.tapAt(zirmHut);
  await phone.waitForText('At Zirmkofelhütte');

  await phone.updateDevice({ hasSignal: false, isOnline: false });
  await phone.holdPosition(60);
  await phone.tap('Share');

  const texts = await phone.page.evaluate(() => window.forcella.services.device.sharedTexts);
  expect(texts).toEqual([
    expect.stringMatching(/^My last known position: 46\.\d{5}, 11\.\d{5}\nAt Zirm/),
  ]);
});

it('opens the card of a tapped hut, with what is mapped of it', async () => {
  const phone = await launchPhone();
  await phone.map.waitUntilIdle();
  await phone.map.jumpTo(zirmHut, 15);

  await phone.map.tapAt(zirmHut);

  await phone.waitForText('48 beds');
  await phone.tap('Save as POI');
  expect(await phone.page.getByRole('textbox', { name: 'Name' }).inputValue()).toBe(
    'Zirmkofelhütte',
  );
});
