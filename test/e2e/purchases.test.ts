import { readSampleTrack } from '@forcella/dev/sample-region/readSampleTrack';
import { describe, expect, it } from 'vitest';
import { launchPhone } from './support/launchPhone';

const track = readSampleTrack();
const ROUTE_DETAIL_TAPS = ['My Routes', /^Hut loop/];
const SLOPE_TAPS = ['Map layers', 'Slope angle'];
const SHADOW_PLANNER_TAPS = [...ROUTE_DETAIL_TAPS, /^Sun and shad/];
const REGION_EDITOR_TAPS = [...ROUTE_DETAIL_TAPS, /^No offline map/];
const SLOPE_LEGEND = '50°+';

async function launchAndTap(controlNames, options?) {
  const phone = await launchPhone({ viewport: { width: 360, height: 640 }, ...options });
  await phone.addRoute({ name: 'Hut loop', type: 'imported', activity: 'hiking', track });
  for (const name of controlNames) await phone.tap(name);
  return phone;
}

function expectTextCount(phone, text, count = 1) {
  return expect.poll(() => phone.getText(text).count()).toBe(count);
}

describe('purchase', () => {
  it.each([
    ['a premium map', ['Map layers', /\(sample\)/], '· © OpenStreetMap'],
    ['the shadow planner', SHADOW_PLANNER_TAPS, 'Time in the sun by start time'],
    ['the region editor', REGION_EDITOR_TAPS, 'New offline region'],
  ])('opens %s that led to the paywall', async (_feature, taps, expectedText) => {
    await expectTextCount(await launchAndTap([...taps, /^Buy for/]), expectedText);
  });

  it('starts guidance that was refused offline, once the connection returns', async () => {
    const phone = await launchAndTap([...ROUTE_DETAIL_TAPS, 'Navigate'], { isOnline: false });
    await phone.waitForText('The store cannot be reached');

    await phone.updateDevice({ isOnline: true });
    await phone.tap(/^Buy for/);

    await expect.poll(() => phone.getControl(/^Stop/).count()).toBe(1);
  });

  it('opens the feature when a pending payment is approved', async () => {
    const phone = await launchAndTap([...SLOPE_TAPS, /^Buy for/], { purchaseOutcome: 'pending' });
    await phone.waitForText('Your payment is pending');

    await phone.updateDevice({ isPro: true });

    await expectTextCount(phone, SLOPE_LEGEND);
  });

  it('opens the feature after a code is redeemed', async () => {
    await expectTextCount(await launchAndTap([...SLOPE_TAPS, 'Redeem code']), SLOPE_LEGEND);
  });

  it('reports a restore that finds no purchase', async () => {
    await expectTextCount(await launchAndTap([...SLOPE_TAPS, 'Restore']), 'has no purchase');
  });

  it('does not open the feature of a cancelled purchase after a later one', async () => {
    const taps = [...SLOPE_TAPS, /^Buy for/, 'Back', 'Settings', /^Forcella Pro/, 'Redeem code'];
    const phone = await launchAndTap(taps, { purchaseOutcome: 'cancelled' });
    await phone.waitForText('Forcella Pro is unlocked');

    await phone.tap('Map');

    expect(await phone.map.getLayerIds()).not.toContain('slope');
  });
});

describe('refund', () => {
  it.each([
    ['the shadow planner', SHADOW_PLANNER_TAPS],
    ['the region editor', REGION_EDITOR_TAPS],
  ])('closes %s', async (_screen, taps) => {
    const phone = await launchAndTap(taps, { isPro: true });

    await phone.updateDevice({ isPro: false });

    await expect.poll(() => phone.getControl('Navigate').count()).toBe(1);
  });

  it('removes the slope overlay and says why', async () => {
    const phone = await launchAndTap(SLOPE_TAPS, { isPro: true });

    await phone.updateDevice({ isPro: false });

    await phone.waitForText('Forcella Pro is no longer active');
    expect(await phone.map.getLayerIds()).not.toContain('slope');
  });
});
