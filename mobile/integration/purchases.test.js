import { phone } from '../jest/nativeModules';
import { launchApp, PURCHASE } from './support/launchApp';
import { openRoute, requestTrack, startGuidance } from './support/scenarios';

const PENDING = { state: 'pending' };
const NOT_PURCHASED = { state: 'notPurchased' };
const SLOPE_TAPS = ['Map layers', 'Slope angle'];
const ROUTE_FEATURES = [
  ['the shadow planner', /^Sun and shad/, 'Time in the sun by start time'],
  ['the region editor', /^No offline map/, 'New offline region'],
];

const hasSlopeOverlay = (app) => app.map.listLayerIds().includes('slope');
const openSampleRoute = async (options) =>
  openRoute({ track: await requestTrack('gorgeMouth', 'waterfall'), ...options });

async function tapSlopeOverlay(options) {
  const app = await launchApp(options);
  await app.tap(...SLOPE_TAPS);
  return app;
}

/** Taps a button of the paywall, to which the store responds with `result`. */
function requestFromStore(app, controlName, result) {
  phone.purchase = result;
  return app.tap(controlName);
}

function emitStoreUpdate(app, status) {
  phone.purchase = status;
  return app.runAction(phone.emitPurchasesChanged);
}

describe('a purchase', () => {
  it.each(ROUTE_FEATURES)('opens %s that led to the paywall', async (_, name, expectedText) => {
    const app = await openSampleRoute();
    await app.tap(name);
    await requestFromStore(app, /^Buy for/, PURCHASE);
    expect(app.getText()).toContain(expectedText);
  });

  it('opens the premium map that led to the paywall', async () => {
    const app = await launchApp();
    await app.tap('Map layers', /\(sample\)/);
    await requestFromStore(app, /^Buy for/, PURCHASE);
    expect(app.getText()).toContain('· © OpenStreetMap');
  });

  it('starts guidance that was refused offline, once the connection returns', async () => {
    const { app } = await startGuidance({ isOnline: false });
    expect(app.getText()).toContain('The store cannot be reached');
    await app.setOnline(true);
    await requestFromStore(app, /^Buy for/, PURCHASE);
    expect(app.listControls()).toContain('Stop');
  });

  it('holds after a cold start offline, where the store knows no purchase', async () => {
    const app = await launchApp({ isPro: true });
    await app.setOnline(false);
    phone.purchase = NOT_PURCHASED;
    await app.relaunchApp();
    expect(app.stores.entitlement.getState().pro).toBe(true);
  });

  it('reports a failure', async () => {
    const app = await tapSlopeOverlay();
    await requestFromStore(app, /^Buy for/, new Error('Billing unavailable'));
    expect(app.getText()).toContain('The purchase did not go through');
  });

  it('withdraws the failure once a retry succeeds', async () => {
    const app = await tapSlopeOverlay();
    await requestFromStore(app, /^Buy for/, new Error('Billing unavailable'));
    await requestFromStore(app, /^Buy for/, PENDING);
    expect(app.getText()).not.toContain('The purchase did not go through');
  });

  it('does not open the feature of an earlier, cancelled purchase', async () => {
    const app = await tapSlopeOverlay();
    await requestFromStore(app, /^Buy for/, { state: 'cancelled' });
    await app.tap('Back', 'Settings', /^Forcella Pro/);
    await requestFromStore(app, /^Buy for/, PURCHASE);
    expect(app.getText()).toContain('Forcella Pro is unlocked');
    await app.tap('Map');
    expect(hasSlopeOverlay(app)).toBe(false);
  });
});

describe('a pending payment', () => {
  const PENDING_TEXT = 'Your payment is pending';

  async function startPayment() {
    const app = await tapSlopeOverlay();
    await requestFromStore(app, /^Buy for/, PENDING);
    expect(app.getText()).toContain(PENDING_TEXT);
    return app;
  }

  it('opens the feature when it is approved', async () => {
    const app = await startPayment();
    await emitStoreUpdate(app, PURCHASE);
    expect(hasSlopeOverlay(app)).toBe(true);
  });

  it('unlocks nothing after a relaunch', async () => {
    const app = await startPayment();
    await app.relaunchApp();
    await app.tap(...SLOPE_TAPS);
    expect(app.getText()).toContain(PENDING_TEXT);
  });

  it('unlocks Pro when it was approved while the app was closed', async () => {
    const app = await startPayment();
    await app.killApp();
    phone.purchase = PURCHASE;
    await app.openApp();
    await app.tap(...SLOPE_TAPS);
    expect(hasSlopeOverlay(app)).toBe(true);
  });

  it('can be repeated after it was declined', async () => {
    const app = await startPayment();
    await emitStoreUpdate(app, NOT_PURCHASED);
    expect(app.getText()).not.toContain(PENDING_TEXT);
    await requestFromStore(app, /^Buy for/, PURCHASE);
    expect(hasSlopeOverlay(app)).toBe(true);
  });
});

describe('an earlier purchase or a code', () => {
  it.each(['Restore', 'Redeem code'])('opens the feature after %s', async (controlName) => {
    const app = await tapSlopeOverlay();
    await requestFromStore(app, controlName, PURCHASE);
    expect(hasSlopeOverlay(app)).toBe(true);
  });

  it('is reported as missing when the store account has none', async () => {
    const app = await tapSlopeOverlay();
    await requestFromStore(app, 'Restore', NOT_PURCHASED);
    expect(app.getText()).toContain('has no purchase');
  });
});

describe('a refund', () => {
  it.each(ROUTE_FEATURES)('closes %s', async (_, name) => {
    const app = await openSampleRoute({ isPro: true });
    await app.tap(name);
    await emitStoreUpdate(app, NOT_PURCHASED);
    expect(app.listControls()).toContain('Navigate');
  });

  it.each([
    ['at once', (app) => app.runAction(phone.emitPurchasesChanged)],
    ['on a return to the foreground', (app) => app.moveToBackground().then(app.openApp)],
    ['at the next launch', (app) => app.relaunchApp()],
  ])(
    'that the store reports %s removes the slope overlay and says why',
    async (_, reportRefund) => {
      const app = await tapSlopeOverlay({ isPro: true });
      phone.purchase = NOT_PURCHASED;
      await reportRefund(app);
      expect(app.getText()).toContain('Forcella Pro is no longer active');
      expect(hasSlopeOverlay(app)).toBe(false);
    },
  );

  it('does not end running guidance, even offline', async () => {
    const { app, walker } = await startGuidance({ isPro: true });
    await emitStoreUpdate(app, NOT_PURCHASED);
    await app.setOnline(false);
    await walker.walkTo(380);
    expect(app.getSpokenTexts()).toContain('In 25 metres, turn left.');
  });
});
