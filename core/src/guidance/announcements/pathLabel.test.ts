import { createTurn } from '@forcella/test/builders/guidedRoute';
import { expect, it } from 'vitest';
import { getNewPathLabel, getPathLabel } from './pathLabel';

it.each([
  ['path', '401'],
  ['street', 'Bergweg'],
])('labels a %s as its signs do', (kind, expected) => {
  const branches = [{ angleDeg: -90, kind, isTaken: true }];
  const turn = createTurn(0, 'left', { branches, pathName: 'Bergweg', routeNumber: '401' });
  expect(getPathLabel(turn).text).toBe(expected);
});

it('gives a route number only where it changes', () => {
  const turns = ['142', '142', '107'].map((routeNumber) => createTurn(0, 'left', { routeNumber }));
  expect(turns.map((_, index) => getNewPathLabel(turns, index)?.text)).toEqual([
    '142',
    undefined,
    '107',
  ]);
});

it('does not repeat a route number after a street that carried it', () => {
  const branches = [{ angleDeg: -90, kind: 'street', isTaken: true }];
  const street = createTurn(0, 'left', { branches, pathName: 'Dorfstrasse', routeNumber: '901' });
  expect(getNewPathLabel([street, createTurn(100, 'left', { routeNumber: '901' })], 1)).toBeNull();
});

it('does not repeat a route number that is mapped with and without a space', () => {
  const turns = ['KE2', 'KE 2'].map((routeNumber) => createTurn(0, 'left', { routeNumber }));
  expect(getNewPathLabel(turns, 1)).toBeNull();
});
