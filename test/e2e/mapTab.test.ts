import { expect, inject, it } from 'vitest';
import { ORIGIN } from '../builders/track';
import { launchPhone } from './support/launchPhone';

it('reports a server that fails in use, and redraws the map automatically once it responds', async () => {
  const phone = await launchPhone({ isMapDrawn: true });
  await phone.map.waitUntilIdle();
  await phone.page.route(`${inject('serverUrl')}/**`, (route) => route.abort());
  await phone.map.jumpTo(ORIGIN, 15);
  await phone.waitForText('The map server is not responding');

  await phone.page.unrouteAll();

  await phone.getText('The map server is not responding').waitFor({ state: 'detached' });
  await phone.map.waitUntilIdle();
  const buildingCount = await phone.map.element.evaluate(
    ({ map }) => map.queryRenderedFeatures({ layers: ['buildings'] }).length,
  );
  expect(buildingCount).toBeGreaterThan(0);
});
