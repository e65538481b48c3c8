import {
  addValleyRoute,
  VALLEY_ROUTE_NAME,
  waitForShadow,
} from '@forcella/dev/browser/shadowPlannerDriver';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { launchPhone } from './support/launchPhone';

const MIN_BRIGHTNESS_DIFFERENCE = 25;

async function captureMapBrightness({ map }) {
  await map.waitUntilIdle();
  return sharp(await map.element.screenshot())
    .removeAlpha()
    .greyscale()
    .raw()
    .toBuffer();
}

function getDarkerFraction(pixels, otherPixels) {
  return (
    pixels.filter((value, index) => value < otherPixels[index] - MIN_BRIGHTNESS_DIFFERENCE).length /
    pixels.length
  );
}

/** Opens the planner for a valley route at 08:00 on 15 March. */
async function openShadowPlanner() {
  const phone = await launchPhone({
    isPro: true,
    isMapDrawn: true,
    timestampMs: Date.parse('2027-03-15T08:00+01:00'),
  });
  await addValleyRoute(phone);
  await phone.tap('My Routes');
  await phone.tap(new RegExp(VALLEY_ROUTE_NAME));
  await phone.tap(/Sun and shad/);
  await phone.waitForText('Sunniest start');
  return phone;
}

describe('slope overlay', () => {
  it('colors the map', async () => {
    const phone = await launchPhone({ isPro: true, isMapDrawn: true });
    const plainMap = await captureMapBrightness(phone);

    await phone.tap('Map layers');
    await phone.tap('Slope angle');

    await phone.waitForText('50°+');
    expect(getDarkerFraction(await captureMapBrightness(phone), plainMap)).toBeGreaterThan(0.1);
  });
});

describe('Shadow planner', () => {
  it('shades less of a valley at 13:00 than at 08:00 in March', async () => {
    const phone = await openShadowPlanner();
    await waitForShadow(phone, '2027-03-15T08:00+01:00');
    const morningMap = await captureMapBrightness(phone);

    await phone.getControl('15 minutes later').click({ clickCount: 20 });
    await waitForShadow(phone, '2027-03-15T13:00+01:00');
    const middayMap = await captureMapBrightness(phone);

    expect(getDarkerFraction(morningMap, middayMap)).toBeGreaterThan(
      getDarkerFraction(middayMap, morningMap) + 0.2,
    );
  });
});
