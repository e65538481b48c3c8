import { writeElevationFile } from '@forcella/test/builders/elevationFile';
import { createTemporaryDirectory } from '@forcella/test/builders/temporaryDirectory';
import { createCatalogTour } from '@forcella/test/builders/tour';
import { importFixture, writeOsmFile } from '@forcella/test/database/importFixture';
import { describe, expect, it, onTestFinished } from 'vitest';
import { elevationImportStep } from '../../elevation/elevationImportStep';
import { importRegion } from '../../import/importRegion';
import { createDatabaseTourRepository } from '../catalog/databaseTourRepository';
import { publishStagedTours, stageTours } from '../catalog/writeTours';
import { wayImportStep } from '../../ways/wayImportStep';
import { tourImportStep } from './tourImportStep';

const NETWORK = {
  nodes: [
    { point: [0, 2400], tags: { natural: 'peak', name: 'Horn', ele: '1490 m' } },
    { point: [20, 1200], tags: { tourism: 'alpine_hut', name: `L'Hütte "A" \\`, ele: '1.240' } },
  ],
  ways: [
    {
      points: [
        [0, 0],
        [0, 1200],
      ],
      tags: { highway: 'track' },
    },
    {
      points: [
        [0, 2400],
        [0, 1200],
      ],
      tags: { highway: 'path', sac_scale: 'alpine_hiking' },
    },
    {
      points: [
        [0, 1200],
        [2000, 1200],
      ],
      tags: { highway: 'path' },
    },
  ],
};

const NETWORK_WITH_STOP = {
  nodes: [NETWORK.nodes[0], { point: [0, 0], tags: { highway: 'bus_stop', name: 'Post' } }],
  ways: NETWORK.ways.map((way) => ({ ...way, tags: { highway: 'path', sac_scale: 'hiking' } })),
};

const createRoute = (name, members) => ({
  members,
  tags: { type: 'route', route: 'hiking', ...(name && { name }) },
});

async function importRoutes(relations, network = NETWORK) {
  const demPath = await writeElevationFile(
    await createTemporaryDirectory(),
    (_eastM, northM) => 1000 + northM / 5,
  );
  const region = await importFixture(
    { ...network, relations },
    [elevationImportStep, wayImportStep, tourImportStep],
    [demPath],
  );
  onTestFinished(region.removeStorage);
  const repository = createDatabaseTourRepository(region.database);
  const listNames = async () =>
    (await repository.searchTours({ filters: {}, language: 'en' })).tours
      .map(({ name }) => name)
      .sort();
  return { region, repository, listNames };
}

describe('tourImportStep', () => {
  it('builds a tour from the main members, their grades and the landmarks', async () => {
    const { repository } = await importRoutes([createRoute('Summit', [1, [3, 'alternative'], 2])]);
    expect(await repository.findTour('osm-1', 'en')).toMatchObject({
      distanceM: 2400,
      difficulty: 'hard',
      highlights: [`L'Hütte "A" \\`, 'Horn'],
      description: expect.stringMatching(/Horn \(1,490\sm\).*L'Hütte "A" \\ \(hut, 1,240\sm\)/s),
    });
  });

  it('skips unnamed and incomplete relations', async () => {
    const { listNames } = await importRoutes([
      createRoute('Whole', [1]),
      createRoute('', [1]),
      createRoute('Cut', [1, 99]),
    ]);
    expect(await listNames()).toEqual(['Whole']);
  });

  it('joins the stages of a relation of relations, and skips one that contains itself', async () => {
    const { listNames } = await importRoutes([
      createRoute('', [1]),
      createRoute('', [2]),
      createRoute('Parent', [
        [1, '', 'relation'],
        [2, '', 'relation'],
      ]),
      createRoute('Cycle', [1, [4, '', 'relation']]),
    ]);
    expect(await listNames()).toEqual(['Parent']);
  });

  it.each([
    [{ highway: 'via_ferrata' }, 'climbing'],
    [{ 'piste:type': 'skitour' }, 'skiTouring'],
  ])('leads uphill on ways with %j and no relation', async (tags, activity) => {
    const ways = [1, 0].map((index) => ({
      ...NETWORK.ways[index],
      tags: { ...tags, name: 'Nordwand' },
    }));
    const { repository } = await importRoutes([], { ways });
    expect(await repository.findTour('osm-w1', 'en')).toMatchObject({
      name: 'Nordwand',
      activity,
      distanceM: 2400,
      descentM: 0,
    });
  });

  it('lists a suggestion first, and a near duplicate only for its name', async () => {
    const { repository } = await importRoutes(
      [createRoute('Original', [1]), createRoute('Copy', [1])],
      NETWORK_WITH_STOP,
    );
    expect((await repository.searchTours({ filters: {}, language: 'en' })).tours).toMatchObject([
      { id: 'osm-hiking-n1-n2', source: 'suggested', category: 'dayTour' },
      { name: 'Original', category: 'segment' },
    ]);
    const { tours } = await repository.searchTours({ filters: { text: 'Copy' }, language: 'en' });
    expect(tours).toMatchObject([{ name: 'Copy', category: 'duplicate', duplicateIds: ['osm-1'] }]);
  });

  it('marks a segment that a suggestion covers as a duplicate', async () => {
    const { repository } = await importRoutes([createRoute('Ascent', [1, 2])], NETWORK_WITH_STOP);
    expect(await repository.findTour('osm-1', 'en')).toMatchObject({ category: 'duplicate' });
  });

  it('drops a suggestion that repeats a one-way route between two stops', async () => {
    const summitStop = { point: [250, 2400], tags: { highway: 'bus_stop', name: 'Joch' } };
    const { listNames } = await importRoutes([createRoute('Ascent', [1, 2])], {
      ...NETWORK_WITH_STOP,
      nodes: [...NETWORK_WITH_STOP.nodes, summitStop],
    });
    expect(await listNames()).toEqual(['Ascent']);
  });

  it('counts a palace as a highlight only if it is an attraction', async () => {
    const palace = { historic: 'castle', castle_type: 'palace' };
    const nodes = [
      { point: [0, 0], tags: { ...palace, name: 'Palazzo' } },
      { point: [0, 1200], tags: { ...palace, name: 'Reggia', tourism: 'attraction' } },
    ];
    const { repository } = await importRoutes([createRoute('Town', [1])], { ...NETWORK, nodes });
    expect((await repository.findTour('osm-1', 'en')).highlights).toEqual(['Reggia']);
  });

  it('replaces its earlier tours and keeps editorial ones', async () => {
    const { region, listNames } = await importRoutes([
      createRoute('Old', [1]),
      createRoute('Removed', [2]),
    ]);
    await stageTours(region.database, [createCatalogTour({ name: 'Editorial' })]);
    await publishStagedTours(region.database, 'editorial');
    await writeOsmFile(region.dataDirectory, { ...NETWORK, relations: [createRoute('New', [1])] });
    await importRegion(region);
    expect(await listNames()).toEqual(['Editorial', 'New']);
  });
});
