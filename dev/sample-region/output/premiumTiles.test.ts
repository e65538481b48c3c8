import { expect, it } from 'vitest';
import { drawLabel } from './premiumTiles';

it.each([
  [{ name: 'Kofel', ele: '2100' }, 'Kofel 2100'],
  [{ name: 'Kirche' }, 'Kirche'],
  [{ name: 'Oberlarch', place: 'village', ele: '900' }, 'Oberlarch'],
])('labels a node with the tags %j as %s', (tags, expected) => {
  expect(drawLabel({ point: { x: 0, y: 0 }, tags })).toContain(`>${expected}</text>`);
});
