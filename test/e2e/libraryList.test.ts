import { expect, it } from 'vitest';
import { createRouteInput } from '../builders/library';
import { launchPhone } from './support/launchPhone';

async function openMyRoutes() {
  const phone = await launchPhone();
  await phone.tap('My Routes');
  for (const [name, activity, type] of [
    ['Alp', 'skiTouring', 'recorded'],
    ['Brook', 'hiking', 'planned'],
    ['Col', 'skiTouring', 'planned'],
  ]) {
    await phone.addRoute(createRouteInput({ name, activity, type }));
    await phone.rest(1);
  }
  const listNames = () =>
    phone
      .getControl(/^More actions for/)
      .evaluateAll((buttons) => buttons.map((button) => button.ariaLabel.split(' ').at(-1)));
  return { phone, listNames };
}

it('filters by activity and type', async () => {
  const { phone, listNames } = await openMyRoutes();
  for (const label of ['Activity: All', 'Ski touring', 'Type: All', 'Planned'])
    await phone.tap(label);
  await expect.poll(listNames).toEqual(['Col']);
});

it('keeps the search and the sort order across tabs', async () => {
  const { phone, listNames } = await openMyRoutes();
  await phone.fillField('Search', 'ski');
  await expect.poll(listNames).toEqual(['Col', 'Alp']);
  for (const label of ['Sort by', 'Name', 'POIs', 'Routes']) await phone.tap(label);
  await expect.poll(listNames).toEqual(['Alp', 'Col']);
});

it('withdraws an error message once the retry has succeeded', async () => {
  const { phone, listNames } = await openMyRoutes();
  await phone.tap('More actions for Col');
  await phone.tap(/^Rename/);
  await phone.fillField('Name', 'Dome');
  await phone.updateDevice({ isDiskFull: true });
  await phone.tap('Save');
  await phone.getControl('OK').waitFor();
  await phone.updateDevice({ isDiskFull: false });
  await phone.tap('Save');
  await expect.poll(listNames).toContain('Dome');
  expect(await phone.getControl('OK').count()).toBe(0);
});
