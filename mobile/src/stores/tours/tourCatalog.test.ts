import { flushPromises, launchStores } from '@forcella/test/builders/stores';
import { createTour } from '@forcella/test/builders/tour';
import { launchTourCatalog } from '@forcella/test/builders/tourCatalog';
import { createRelaunchedServices } from '@forcella/test/fakes/fakeServices';

const TOUR = createTour();

describe('downloads', () => {
  it('opens a downloaded tour after a relaunch, without a request', async () => {
    const { services, downloadTour } = await launchTourCatalog();
    await downloadTour(TOUR);
    const { getTour, requests } = await launchTourCatalog(createRelaunchedServices(services));
    expect([await getTour(TOUR.id), requests]).toEqual([TOUR, []]);
  });

  it('reports tiles that could not be downloaded', async () => {
    const { downloadTour } = await launchTourCatalog();
    expect(await downloadTour(TOUR)).toEqual({ hasAllTiles: false });
  });

  it('lists no tour that could not be stored', async () => {
    const { services, downloads, downloadTour } = await launchTourCatalog();
    services.storage.setDiskFull(true);
    await expect(downloadTour(TOUR)).rejects.toThrow();
    expect(downloads.getState()).toEqual([]);
  });

  it('frees the storage of a removed tour', async () => {
    const { services, downloads, downloadTour } = await launchTourCatalog();
    await downloadTour(TOUR);
    await downloads.removeTour(TOUR.id);
    await flushPromises();
    expect([...services.storage.entries.keys()].filter((key) => key.includes('tours/'))).toEqual(
      [],
    );
  });

  it('frees the storage of an interrupted download at the next launch', async () => {
    const { services, downloads } = await launchTourCatalog();
    void downloads.addTour(TOUR, 'en');
    await services.storage.killAfterWrites(1);
    const { storage } = (await launchStores(createRelaunchedServices(services))).services;
    expect([...storage.entries.keys()].filter((key) => key.includes('tours/'))).toEqual([]);
  });

  it.each([
    [200, 'Translated'],
    [503, TOUR.name],
  ])(
    'opens a download of another language, after status %i, as "%s"',
    async (status, expectedName) => {
      const { downloads, getTour, requests } = await launchTourCatalog();
      await downloads.addTour(TOUR, 'de');
      const tour = getTour(TOUR.id);
      await flushPromises();
      await requests[0].sendResponse({ ...TOUR, name: 'Translated' }, status);
      expect((await tour).name).toBe(expectedName);
    },
  );
});

describe('ratings', () => {
  it('keeps the last rating of each tour after a relaunch', async () => {
    const { services, ratings } = await launchTourCatalog();
    await ratings.setRating('kept', 2);
    await ratings.setRating('kept', 5);
    await ratings.setRating('removed', 3);
    await ratings.setRating('removed', null);
    const relaunched = await launchTourCatalog(createRelaunchedServices(services));
    expect([...relaunched.ratings.getState()]).toEqual([['kept', 5]]);
  });

  it('shows no rating that could not be stored', async () => {
    const { services, ratings } = await launchTourCatalog();
    services.storage.setDiskFull(true);
    await expect(ratings.setRating(TOUR.id, 4)).rejects.toThrow();
    expect(ratings.getState().size).toBe(0);
  });
});
