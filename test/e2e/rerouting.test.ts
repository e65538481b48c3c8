import { createGuidedWalker, FORKED_ROUTE } from '@forcella/dev/browser/forkedRoute';
import { createRouteWalker } from '@forcella/dev/browser/routeWalker';
import { expect, it } from 'vitest';
import { launchPhone } from './support/launchPhone';

const { route, forkM, wrongTurn } = FORKED_ROUTE;
/** From here on the detour, the nearest hut is the one behind the closed path. */
const KILLED_AT_M = 3200;

async function changePlan(phone, choice: RegExp) {
  for (const name of ['Change of plan', choice, 'Go this way']) await phone.tap(name);
  await phone.getControl('Stop').waitFor();
  return createGuidedWalker(phone);
}

it('leads a free user back, around a closed path and, after a kill, to a hut, all offline', async () => {
  const phone = await launchPhone({ position: route.track[0] });
  const getSpeech = async () => (await phone.getSpokenTexts()).join(' ');
  await phone.addRoute(route);
  await phone.tap('My Routes');
  await phone.tap(/^Oswinblick/);
  await phone.waitForText('Directions continue offline');
  await phone.tap('Navigate');
  await phone.getControl('Stop').waitFor();
  await phone.updateDevice({ isOnline: false });

  const walker = createRouteWalker(phone, route.track);
  await walker.walkTo(forkM);
  await phone.walkPath(wrongTurn);
  await phone.waitForText('Turn back');
  await phone.walkPath([...wrongTurn].reverse());
  await walker.walkTo(forkM + 150);
  expect(await getSpeech()).toMatch(/left the route\. Turn back\..*back on the route/);

  const detourWalker = await changePlan(phone, /^Path closed: detour.*km.*T2/);
  await phone.updateDevice({ isScreenOn: false });
  await detourWalker.walkTo(KILLED_AT_M);
  expect((await getSpeech()).match(/left the route/g)).toHaveLength(1);

  await phone.relaunchApp();
  await phone.tap('Resume navigation');
  await detourWalker.walkTo(KILLED_AT_M + 50);
  const hutWalker = await changePlan(phone, /^Nearest hut or shelter.*Lärchenhütte/);
  await hutWalker.walkToEnd();
  await phone.waitForText('You have arrived');
  await phone.waitForText('Lärchenhütte');

  for (const name of ['Done', 'Stop and save', 'Save']) await phone.tap(name);
  await expect
    .poll(async () => (await phone.getRoutes()).find(({ type }) => type === 'recorded')?.distanceM)
    .toBeGreaterThan(forkM + KILLED_AT_M);
});
