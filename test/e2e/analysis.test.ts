import { addSampleRoute } from '@forcella/dev/browser/addSampleRoute';
import { describe, expect, it } from 'vitest';
import { launchPhone } from './support/launchPhone';

async function openRoute(activity, via) {
  const phone = await launchPhone();
  await addSampleRoute(phone, { name: 'Outing', activity, via });
  await phone.tap('My Routes');
  await phone.tap(/^Outing/);
  return phone;
}

describe('route analysis', () => {
  it('zooms the map to a finding that is tapped', async () => {
    const phone = await openRoute('hiking', ['larchhornHut', 'forcella', 'larchhorn']);
    const getZoom = () => phone.map.element.evaluate(({ map }) => map.getZoom());
    await phone.map.waitUntilIdle();
    const initialZoom = await getZoom();
    await phone.tap(/^Ladder/);
    await expect.poll(getZoom).toBeGreaterThan(initialZoom + 1);
  });

  it("names a ski tour's sanctuary for a free user, and keeps its slopes for Pro", async () => {
    const phone = await openRoute('skiTouring', ['waterfall', 'horseAlp']);
    await phone.waitForText('Wildruhezone Rossboden');
    expect(await phone.getText(/^Over 30°/).count()).toBe(0);
    await phone.tap(/^Steep slopes/);
    await phone.tap(/^Buy/);
    await phone.waitForText(/^Over 30°/);
  });
});
