import { phone } from '../jest/nativeModules';
import { launchApp } from './support/launchApp';
import { PLACES, startRegionDownload } from './support/scenarios';

it('downloads the layers that the map shows', async () => {
  const app = await launchApp({ isPro: true });
  await app.runAction(() =>
    app.stores.map.updateState({ isSlopeEnabled: true, baseMapId: 'publisher' }),
  );
  await startRegionDownload(app);
  expect(phone.packs[0].mapStyle).toContain('layers=slope,publisher');
});

it('allows a refused download once the user has freed storage', async () => {
  const app = await launchApp({ isPro: true });
  phone.freeSpaceBytes = 400e6;
  await app.tap('Settings', /^Offline regions/, 'Add region');
  await app.map.panTo(PLACES.stOswin, { zoom: 13 });
  await app.tap('Continue');
  expect(app.getText()).toContain('must stay free');

  await app.moveToBackground();
  phone.freeSpaceBytes = 4e9;
  await app.runAction(() => phone.setAppState('active'));
  await app.tap('Download');
  expect(phone.packs).toHaveLength(1);
});

describe('renaming a region', () => {
  async function enterNewName() {
    const app = await launchApp({ isPro: true });
    await startRegionDownload(app);
    await app.tap('Rename Region 1');
    await app.fillField('Name', 'Larchtal');
    return app;
  }

  it('shows the new name', async () => {
    const app = await enterNewName();
    await app.tap('Save');
    expect(app.listLabels()).toContain('Delete Larchtal');
  });

  it('keeps the typed name when the user declines to discard it', async () => {
    const app = await enterNewName();
    await app.tap('Close', 'Cancel');
    expect(app.getField('Name')).toHaveDisplayValue('Larchtal');
  });
});

it('offers Resume, and not Pause, for a download whose purchase was refunded', async () => {
  const app = await launchApp({ isPro: true });
  await startRegionDownload(app);
  phone.purchase = { state: 'notPurchased' };
  await app.runAction(phone.emitPurchasesChanged);
  expect(app.listControls(/^(Pause|Resume)/)).toEqual(['Resume']);
});
