import { addSampleRoute } from '@forcella/dev/browser/addSampleRoute';
import { readSamplePlaces } from '@forcella/dev/sample-region/readSamplePlaces';
import { describe, expect, it } from 'vitest';
import { launchPhone } from './support/launchPhone';

async function openRoute(phone) {
  await phone.tap('My Routes');
  await phone.tap(/^Outing/);
}

describe('route analysis', () => {
  it('zooms the map to a finding that is tapped', async () => {
    const phone = await launchPhone();
    const via = ['larchhornHut', 'forcella', 'larchhorn'];
    await addSampleRoute(phone, { name: 'Outing', activity: 'hiking', via });
    await openRoute(phone);
    const getZoom = () => phone.map.element.evaluate(({ map }) => map.getZoom());
    await phone.map.waitUntilIdle();
    const initialZoom = await getZoom();
    await phone.tap(/^Ladder/);
    await expect.poll(getZoom).toBeGreaterThan(initialZoom + 1);
  });

  it("names a ski tour's sanctuary for a free user, and keeps its slopes for Pro", async () => {
    const phone = await launchPhone();
    const { waterfall, horseAlp } = readSamplePlaces();
    const track = [waterfall, horseAlp];
    await phone.addRoute({ name: 'Outing', type: 'planned', activity: 'skiTouring', track });
    await openRoute(phone);
    await phone.waitForText('Wildruhezone Rossboden');
    expect(await phone.getText(/^Over 30°/).count()).toBe(0);
    await phone.tap(/^Steep slopes/);
    await phone.tap(/^Buy/);
    await phone.waitForText(/^Over 30°/);
  });
});
