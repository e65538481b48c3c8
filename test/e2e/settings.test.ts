import { expect, it } from 'vitest';
import { launchPhone } from './support/launchPhone';

async function openSettings(options?) {
  const phone = await launchPhone(options);
  await phone.tap('Settings');
  return phone;
}

it('shows the tabs and the paywall in Italian (acceptance check 11)', async () => {
  const phone = await openSettings();
  await phone.tap(/^Language/);
  await phone.tap('Italiano');
  await expect
    .poll(() => phone.page.getByRole('tab').allInnerTexts())
    .toEqual(['Mappa', 'Itinerari', 'Percorsi', 'Impostazioni']);
  await phone.tap(/^Forcella Pro/);
  await expect
    .poll(() => phone.getControl(/^(Acquista a|Ripristina|Usa un codice)/).count())
    .toBe(3);
});

it('composes the feedback e-mail with the app version', async () => {
  const phone = await openSettings();
  await phone.tap(/^Send feedback/);
  const openedUrls = await phone.page.evaluate(() => window.forcella.services.device.openedUrls);
  expect(openedUrls).toEqual([
    expect.stringMatching(/^mailto:support@forcella\.example\?.*Forcella%201\.0\.0/),
  ]);
});

it('puts the error log into the feedback e-mail only when the user chooses so', async () => {
  const phone = await openSettings();
  await phone.page.evaluate(() => window.forcella.services.errorLog.logError('routes.load'));
  for (const choice of ['Write without log', 'Attach log']) {
    await phone.tap(/^Send feedback/);
    await phone.tap(choice);
  }
  const openedUrls = await phone.page.evaluate(() => window.forcella.services.device.openedUrls);
  expect(openedUrls.map((url) => url.includes('routes.load'))).toEqual([false, true]);
});

it('offers the support address to copy when no mail app exists', async () => {
  const phone = await openSettings();
  await phone.page.evaluate(() => (window.forcella.services.device.hasMailApp = false));
  await phone.tap(/^Send feedback/);
  await phone.tap('Copy address');
  expect(await phone.page.evaluate(() => window.forcella.services.device.clipboardText)).toBe(
    'support@forcella.example',
  );
});

it('withdraws the message of a failed purchase when the retry goes through', async () => {
  const phone = await openSettings({ purchaseOutcome: 'failed' });
  for (const name of [/^Forcella Pro/, /^Buy for/]) await phone.tap(name);
  await phone.waitForText('The purchase did not go through');
  await phone.updateDevice({ purchaseOutcome: 'pending' });
  await phone.tap(/^Buy for/);
  await expect.poll(() => phone.getText('The purchase did not go through').count()).toBe(0);
});

it('reports a failed purchase on the paywall', async () => {
  const phone = await openSettings({ purchaseOutcome: 'failed' });
  await phone.tap(/^Forcella Pro/);
  await phone.tap(/^Buy for/);
  await expect.poll(() => phone.getText('The purchase did not go through').count()).toBe(1);
});
