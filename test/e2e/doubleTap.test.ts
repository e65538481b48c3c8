import { expect, it } from 'vitest';
import { launchPhone } from './support/launchPhone';

it('keeps the background-location disclosure open after a double tap', async () => {
  const phone = await launchPhone({ isFirstTracking: true });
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
