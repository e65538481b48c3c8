import { createTour } from '@forcella/test/builders/tour';
import { expect, it } from 'vitest';
import { omitNearDuplicates } from './omitNearDuplicates';

const createDuplicate = (id, name, duplicateIds) => ({ ...createTour({ id, name }), duplicateIds });
const listIds = (tours, queryText) => omitNearDuplicates(tours, queryText).map(({ id }) => id);

const TOURS = [
  createDuplicate('loop', 'Horn loop from Aldein', ['ridge']),
  createTour({ id: 'lake' }),
  createDuplicate('ridge', 'Aldein - Gratweg - Horn', ['loop']),
];

it.each([undefined, 'horn'])('keeps the first near duplicate for the query %s', (queryText) => {
  expect(listIds(TOURS, queryText)).toEqual(['loop', 'lake']);
});

it.each(['grat', 'gartweg'])('keeps the near duplicate whose name matches "%s"', (queryText) => {
  expect(listIds(TOURS, queryText)).toEqual(['lake', 'ridge']);
});

it('keeps every tour whose full name is the query', () => {
  const tours = [
    createDuplicate('longer', 'Alter Gratweg', ['hike', 'ride']),
    createDuplicate('hike', 'Gratweg', ['longer', 'ride']),
    createDuplicate('ride', 'Gratweg', ['longer', 'hike']),
  ];
  expect(listIds(tours, 'gratweg')).toEqual(['hike', 'ride']);
});

it('keeps a tour whose near duplicates are omitted or on another page', () => {
  const tours = [...TOURS, createDuplicate('variant', 'Variant', ['ridge', 'absent'])];
  expect(listIds(tours)).toEqual(['loop', 'lake', 'variant']);
});
